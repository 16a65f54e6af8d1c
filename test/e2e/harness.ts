/** What browser tests share: a stand-in for each worker, signed-in pages, and the axe check. */

import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { APP_BASE_PATH } from "@wardwave/core";
import { type StandIn, startStandIn } from "../stand-in";
import { type DeviceOptions, openDevice, type Session } from "../support/device";

export { expect };

const WEB_ROOT = fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url));

/** Chromium logs each refused call and dropped connection, which tests bring about on purpose. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Opens a path of the app on a device of its own. Its `origin` is the stand-in's by default. */
export type Open = (
  session: Session | null,
  path?: string,
  options?: Partial<DeviceOptions>,
) => Promise<Page>;

export const test = base.extend<{ open: Open }, { standIn: StandIn }>({
  standIn: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      // PostgreSQL uses less CPU. core-job.spec.ts covers the embedded database.
      const database = process.env.TEST_DATABASE_URL ? "postgres" : "embedded";
      const standIn = await startStandIn({ webRoot: WEB_ROOT, database });
      await use(standIn);
      await standIn.stop();
    },
    { scope: "worker" },
  ],

  async open({ browser, standIn }, use) {
    const devices: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (session, path = "/", options = {}) => {
      const device = await openDevice(browser, session, { origin: standIn.url, ...options });
      devices.push(device);
      device.on("weberror", (thrown) => errors.push(String(thrown.error().stack)));
      device.on("console", (message) => {
        const text = message.text();
        if (message.type() === "error" && !NETWORK_NOISE.test(text)) errors.push(text);
      });
      const page = await device.newPage();
      await page.goto(`${APP_BASE_PATH}${path}`);
      return page;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(errors, "errors in the browser's console").toEqual([]);
  },
});

/** Fails on any serious or critical violation that axe finds in what is on the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  // The app has no frames, so axe need not open a second page to gather their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(serious).toEqual([]);
}

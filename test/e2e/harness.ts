/** What browser tests share: a stand-in for each worker, signed-in pages, and the axe check. */

import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { APP_BASE_PATH } from "@wardwave/core";
import { type StandIn, startStandIn } from "../stand-in";
import type { Actor } from "../support/builders";

export { expect };

const WEB_ROOT = fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url));

export const SIZES = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  desk: { width: 1280, height: 800 },
};

/** Chromium logs each refused call and dropped connection, which tests bring about on purpose. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export interface OpenOptions {
  size?: keyof typeof SIZES;
  theme?: "light" | "dark";
  timezone?: string;
  userAgent?: string;
  /** A server other than the stand-in. */
  origin?: string;
}

/** Opens a path of the app on a device of its own, signed in unless `actor` is null. */
export type Open = (
  actor: Pick<Actor, "id" | "token"> | null,
  path?: string,
  options?: OpenOptions,
) => Promise<Page>;

export const test = base.extend<{ open: Open }, { standIn: StandIn }>({
  standIn: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const standIn = await startStandIn({ webRoot: WEB_ROOT });
      await use(standIn);
      await standIn.stop();
    },
    { scope: "worker" },
  ],

  async open({ browser, standIn }, use) {
    const devices: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (actor, path = "/", options = {}) => {
      const { size = "phone", timezone = "Europe/London", origin = standIn.url } = options;
      const state = { token: actor?.token ?? null, userId: actor?.id ?? null };
      const session = { name: "wardwave.session", value: JSON.stringify({ state, version: 0 }) };
      const device = await browser.newContext({
        baseURL: origin,
        viewport: SIZES[size],
        colorScheme: options.theme,
        timezoneId: timezone,
        userAgent: options.userAgent,
        reducedMotion: "reduce",
        storageState: { cookies: [], origins: [{ origin, localStorage: [session] }] },
      });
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

/** `npm run screenshots`: takes the README's pictures from a fresh demo. */

import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type Browser, chromium, type Page } from "@playwright/test";
import { readSettings } from "@wardwave/server";
import { type DeviceOptions, LAUNCH_OPTIONS, openDevice } from "@wardwave/test/support/device";
import { type Demo, startDemo } from "./demo";
import { inRepository } from "./in-repository";
import { signIn } from "./mailbox/sign-in";
import { CAST, type CastName, emailOf } from "./region/people";

interface Shot extends Omit<DeviceOptions, "origin"> {
  who: CastName;
  /** The buttons to tap, from the first screen. */
  taps?: RegExp[];
}

const PICTURES: Record<string, Shot[]> = {
  phones: [
    { who: "helen" },
    { who: "helen", taps: [/^Urgent cover$/, /^Anaesthetics · Theatre/] },
    { who: "amara" },
    { who: "amara", taps: [/Changed/], theme: "dark" },
  ],
  desk: [{ who: "helen", taps: [/^Theatres, next week/], size: "desk" }],
};

const BOARD = `body { margin: 0; padding: 24px; display: inline-flex; gap: 24px; background: #E7EBE8 }
  img { border-radius: 16px; zoom: 0.5 }`;

async function settled(page: Page): Promise<void> {
  await page.getByRole("progressbar", { name: "Loading" }).waitFor({ state: "hidden" });
  await page.waitForTimeout(1500);
}

async function shoot(browser: Browser, demo: Demo, { who, taps, ...look }: Shot): Promise<Buffer> {
  const session = await signIn(demo, emailOf(CAST[who]));
  const device = await openDevice(browser, session, { ...look, origin: demo.url, scale: 2 });
  const page = await device.newPage();
  await page.goto("/");
  for (const name of taps ?? []) await page.getByRole("button", { name }).first().click();
  await page.mouse.wheel(0, -10_000);
  await page.mouse.move(0, 0);
  await settled(page);
  return page.screenshot().finally(() => device.close());
}

const folder = await mkdtemp(join(tmpdir(), "wardwave-screenshots-"));
const demo = await startDemo({
  folder,
  settings: readSettings({ PORT: "0", LOG_LEVEL: "error" }),
  webRoot: inRepository("apps/mobile/dist"),
});
try {
  assert(LAUNCH_OPTIONS.executablePath, "Install Chromium, or set CHROMIUM_PATH.");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const [name, shots] of Object.entries(PICTURES)) {
    const images: string[] = [];
    for (const shot of shots) {
      const png = await shoot(browser, demo, shot);
      images.push(`<img src="data:image/png;base64,${png.toString("base64")}">`);
    }
    const board = await browser.newPage({ deviceScaleFactor: 1.5 });
    await board.setContent(`<!doctype html><style>${BOARD}</style>${images.join("")}`);
    const path = `docs/images/${name}.png`;
    await board.locator("body").screenshot({ path: inRepository(path) });
    console.log(`Wrote ${path}`);
  }
  await browser.close();
} finally {
  await demo.stop();
  await rm(folder, { recursive: true });
}

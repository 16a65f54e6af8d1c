/** The browser tests. They need the web app to have been built. */

import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./support/device";

export default defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: LAUNCH_OPTIONS,
  },
});

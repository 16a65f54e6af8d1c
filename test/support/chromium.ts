/** Finds a Chromium that is already installed, so that Playwright need not download one. */

import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** In order of preference. The headless shell starts fewer processes for each browser context. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const MACOS_EXECUTABLE = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  return CHROMIUM_PATH || [...candidatePaths, MACOS_EXECUTABLE].find((path) => existsSync(path));
}

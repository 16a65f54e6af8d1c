/** `npm run demo`. With `--fresh` it starts the sample region again; `--web` names a web export. */

import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { APP_BASE_PATH, countdownLabel, HOUR, millis } from "@wardwave/core";
import { readSettings } from "@wardwave/server";
import { startDemo } from "./demo";
import { inRepository } from "./in-repository";

/** Retries are quick, so that a failing sender can be watched to the end. */
const DEFAULTS = { LOG_LEVEL: "error", DEFAULT_COUNTRY: "GB", RETRY_BASE_MS: "1000" };

try {
  const { values } = parseArgs({
    options: {
      fresh: { type: "boolean" },
      web: { type: "string", default: inRepository("apps/mobile/dist") },
    },
  });
  const settings = readSettings({ ...DEFAULTS, ...process.env, DATABASE_URL: undefined });

  console.log("Starting the demo. Making the sample region takes a moment the first time.");
  const demo = await startDemo({
    settings,
    folder: inRepository(`dev/.data/${settings.PORT || `process-${process.pid}`}`),
    fresh: values.fresh,
    webRoot: resolve(values.web),
  });
  console.log(`\n  App      ${demo.url}${APP_BASE_PATH}/`);
  console.log(`  Mailbox  ${demo.mailboxUrl}/  (test logins and their codes)\n`);

  const age = Date.now() - millis(demo.madeAt);
  if (age > HOUR) {
    console.log(`This data is ${countdownLabel(age)} old. To start again: npm run demo -- --fresh`);
  }
  await new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  await demo.stop();
} catch (error) {
  console.error(`The demo stopped: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}

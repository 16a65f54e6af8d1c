/**
 * `npm test`: every suite, or those named, and then one line of totals. Without PostgreSQL or
 * Chromium it says what it skipped. Where CI is set, a skipped test is a failure.
 */

import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { findChromium } from "../support/chromium";
import { setup as providePostgres } from "../support/global-setup";
import { type Counts, SUITES, type Suite } from "./suites";

async function run({ name, folder, flags, count }: Suite, reports: string): Promise<Counts> {
  const report = join(reports, `${name}.json`);
  const runner = spawn(join(folder, "node_modules/.bin", name), flags(report), {
    cwd: folder,
    stdio: "inherit",
    env: { ...process.env, CHROMIUM_PATH: findChromium(), PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const [status] = await once(runner, "close");
  if (!existsSync(report)) return { passed: 0, failed: 1, skipped: 0 };
  const counts = count(await readFile(report, "utf8"));
  // A file that cannot be loaded fails the runner without failing a test.
  return { ...counts, failed: Math.max(counts.failed, status === 0 ? 0 : 1) };
}

const named = process.argv.slice(2);
const chosen = SUITES.filter(({ name }) => named.length === 0 || named.includes(name));
if (chosen.length < named.length) {
  console.error(`Name any of: ${SUITES.map(({ name }) => name).join(", ")}`);
  process.exit(2);
}

// Ctrl-C also reaches the runner. This process stays to remove its PostgreSQL.
let interrupted = false;
process.on("SIGINT", () => {
  interrupted = true;
});

const reports = await mkdtemp(join(tmpdir(), "wardwave-reports-"));
const removePostgres = await providePostgres();
const total: Counts = { passed: 0, failed: 0, skipped: 0 };
const summary: string[] = [];
try {
  if (!process.env.TEST_DATABASE_URL) {
    summary.push("Skipped the PostgreSQL suites: install PostgreSQL, or set TEST_DATABASE_URL.");
  }
  for (const suite of chosen) {
    if (interrupted) break;
    if (suite.name === "playwright" && !findChromium()) {
      summary.push("Skipped the browser suites: install Chromium, or set CHROMIUM_PATH.");
      total.skipped += 1;
      continue;
    }
    const started = Date.now();
    const { passed, failed, skipped } = await run(suite, reports);
    const seconds = Math.round((Date.now() - started) / 1000);
    summary.push(`${suite.name}: ${failed ? "FAILED" : "ok"} in ${seconds} s, ${skipped} skipped`);
    total.passed += passed;
    total.failed += failed;
    total.skipped += skipped;
  }
} finally {
  await Promise.all([removePostgres?.(), rm(reports, { recursive: true })]);
}

if (process.env.CI && total.skipped > 0) {
  summary.push("Nothing may be skipped in CI, so skipped tests count as failures.");
  total.failed += total.skipped;
}
console.log(["", ...summary, `${total.passed} passed, ${total.failed} failed`].join("\n"));
process.exitCode = total.failed > 0 || interrupted ? 1 : 0;

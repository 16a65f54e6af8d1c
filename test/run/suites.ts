/** The three test runners, and how to read the counts from each one's JSON report. */

import { join } from "node:path";

export interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

export interface Suite {
  name: string;
  folder: string;
  flags(report: string): string[];
  count(report: string): Counts;
}

function jestCounts(report: string): Counts {
  const { numPassedTests, numFailedTests, numPendingTests, numTodoTests } = JSON.parse(report);
  return {
    passed: numPassedTests,
    failed: numFailedTests,
    skipped: numPendingTests + numTodoTests,
  };
}

function playwrightCounts(report: string): Counts {
  const { expected, flaky, unexpected, skipped } = JSON.parse(report).stats;
  return { passed: expected + flaky, failed: unexpected, skipped };
}

const TEST = join(import.meta.dirname, "..");

export const SUITES: Suite[] = [
  {
    name: "vitest",
    folder: TEST,
    flags: (report) => ["run", "--reporter=default", "--reporter=json", `--outputFile=${report}`],
    count: jestCounts,
  },
  {
    name: "jest",
    folder: join(TEST, "../apps/mobile"),
    flags: (report) => ["--json", `--outputFile=${report}`],
    count: jestCounts,
  },
  {
    name: "playwright",
    folder: TEST,
    flags: () => ["test", "--reporter=list,json"],
    count: playwrightCounts,
  },
];

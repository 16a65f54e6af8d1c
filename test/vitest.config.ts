/** Every Vitest suite in the repository. The app's tests run under Jest, and e2e/ under Playwright. */

import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defaultExclude, defineConfig } from "vitest/config";

/** These mock a module or the timers. All other files in a worker share one module cache. */
const ISOLATED_FILES = [
  "test/platform/embedded-database.test.ts",
  "test/platform/operations.test.ts",
];

export default defineConfig({
  root: fileURLToPath(new URL("..", import.meta.url)),
  test: {
    globalSetup: "test/support/global-setup.ts",
    // Each worker runs a database or a few servers.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 90_000,
    projects: [
      { extends: true, test: { name: "isolated", include: ISOLATED_FILES } },
      {
        extends: true,
        test: {
          name: "default",
          include: ["{apps/server,dev,test,packages/!(ui)}/**/*.test.ts"],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          isolate: false,
        },
      },
    ],
  },
});

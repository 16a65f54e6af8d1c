/** Every Vitest suite in the repository. The app's tests run under Jest, and e2e/ under Playwright. */

import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  root: fileURLToPath(new URL("..", import.meta.url)),
  test: {
    include: ["{apps/server,dev,test,packages/!(ui)}/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Each worker runs a database or a few servers.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 90_000,
  },
});

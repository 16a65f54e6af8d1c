/** Every Vitest suite in the repository. The app's tests run under Jest, and e2e/ under Playwright. */

import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  root: fileURLToPath(new URL("..", import.meta.url)),
  test: {
    include: ["{apps/server,dev,test,packages/!(ui)}/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 90_000,
  },
});

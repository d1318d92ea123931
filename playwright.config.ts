import { defineConfig } from "@playwright/test";

import { PHONE_BROWSER_OPTIONS } from "./test/e2e/browser-options";

export default defineConfig({
  testDir: "test/e2e",
  outputDir: "dist/test-results",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: "list",
  use: PHONE_BROWSER_OPTIONS,
});

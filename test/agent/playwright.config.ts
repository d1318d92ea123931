import { defineConfig } from "@playwright/test";

import rootConfig from "../../playwright.config";

export default defineConfig(rootConfig, {
  testDir: ".",
  outputDir: "../../dist/agent-test-results",
});

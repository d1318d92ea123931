import { defineConfig } from "@playwright/test";

import testConfig from "../../playwright.config";
import { DEVICES } from "./devices";

export default defineConfig(testConfig, {
  testDir: ".",
  outputDir: "../../dist/screenshot-results",
  use: { deviceScaleFactor: 2 },
  projects: [
    ...Object.entries(DEVICES).map(([name, { viewport }]) => ({
      name,
      testMatch: "scenes.spec.ts",
      grep: name === "phone" ? undefined : /@main/,
      use: { viewport },
    })),
    { name: "readme", testMatch: "readme-image.spec.ts", dependencies: ["phone"] },
  ],
});

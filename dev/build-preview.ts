import { execSync } from "node:child_process";

import { EXPO_ENVIRONMENT } from "./expo-environment";

execSync("expo export --platform web --output-dir ../../dist/preview dev/preview", {
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: "inherit",
});

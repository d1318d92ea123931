// Exports the iOS and Android bytecode, and fails if a bundle contains development or test code.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const OUTPUT_DIRECTORY = "dist/phone";
const PLATFORMS = ["ios", "android"] as const;
/** Source maps give paths from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|^\/src\/.*\.test\./;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith(".hbc") })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkBundle(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // If the path format changed, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.includes("/index.tsx")) {
    throw new Error(`Expected /index.tsx among the sources of ${bundlePath}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(", ")}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${bundlePath}: ${megabytes} MB, ${sources.length} sources, none from dev/ or test/`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "npx",
  ["expo", "export", ...platformOptions, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);

const { fileMetadata } = metadataSchema.parse(readJson(`${OUTPUT_DIRECTORY}/metadata.json`));
for (const { bundle } of Object.values(fileMetadata)) {
  checkBundle(path.join(OUTPUT_DIRECTORY, bundle));
}

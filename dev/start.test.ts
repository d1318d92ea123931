import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import { addCleanup } from "../test/support/cleanup";
import { USAGE } from "./server/options";

function spawnDevelopment(...argv: string[]) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", path.join(__dirname, "start.ts"), ...argv],
    { stdio: ["ignore", "pipe", "inherit"] },
  );
  const exited = once(child, "exit");
  addCleanup(() => {
    child.kill();
    return exited;
  });
  return child;
}

async function readPreviewUrl(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const url = line.match(/^Preview +(\S+)$/)?.[1];
    if (url) return url;
  }
  throw new Error("The process exited without printing the preview URL");
}

test("prints the preview URL only when it can be opened", async () => {
  const previewUrl = await readPreviewUrl(spawnDevelopment("--port", "0").stdout);

  const response = await fetch(`${previewUrl}/status`);

  expect(await response.text()).toBe("packager-status:running");
});

test("prints the usage for --help", async () => {
  expect(await text(spawnDevelopment("--help").stdout)).toBe(`${USAGE}\n`);
});

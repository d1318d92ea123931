import { createReadStream, existsSync } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";

import type { RateLimitWindow } from "@/lib/protocol/records";

import { parseRecord, type CodexRateLimit } from "./codex-records";

/** Codex records the limits after each model response, so they are near the end of a transcript. */
const TAIL_BYTES = 1_000_000;
const MAX_TRANSCRIPT_COUNT = 10;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Reads the account's newest transcripts, which include sessions that Panehop did not start. */
export async function readRateLimits(
  homeDirectory: string | undefined,
): Promise<RateLimitWindow[]> {
  const systemDirectory = process.env.CODEX_HOME ?? path.join(homedir(), ".codex");
  const transcripts = await listTranscripts(
    path.join(homeDirectory ?? systemDirectory, "sessions"),
  );
  for (const { filePath, size } of transcripts.slice(0, MAX_TRANSCRIPT_COUNT)) {
    const tail = await text(createReadStream(filePath, { start: Math.max(0, size - TAIL_BYTES) }));
    for (const line of tail.split("\n").reverse()) {
      const payload = parseRecord(line)?.payload;
      if (payload?.type !== "token_count") continue;
      const { primary, secondary } = payload.rate_limits;
      const windows = [primary, secondary].flatMap((limit) => (limit ? [createWindow(limit)] : []));
      if (windows.length > 0) return windows;
    }
  }
  return [];
}

/** Returns the most recently written file first. */
async function listTranscripts(directory: string): Promise<{ filePath: string; size: number }[]> {
  if (!existsSync(directory)) return [];
  const names = await readdir(directory, { recursive: true });
  const filePaths = names
    .filter((name) => name.endsWith(".jsonl"))
    .map((name) => path.join(directory, name));
  const files = await Promise.all(
    filePaths.map(async (filePath) => ({ ...(await stat(filePath)), filePath })),
  );
  return files.sort((left, right) => right.mtimeMs - left.mtimeMs);
}

function createWindow(limit: CodexRateLimit): RateLimitWindow {
  const usedPercent = Math.max(0, Math.min(100, limit.used_percent));
  const resetsAt = new Date(limit.resets_at * 1000).toISOString();
  return { name: getWindowName(limit.window_minutes), usedPercent, resetsAt };
}

function getWindowName(minutes: number): string {
  const hours = Math.round(minutes / MINUTES_PER_HOUR);
  const days = Math.round(minutes / MINUTES_PER_DAY);
  if (days === 7) return "Weekly";
  if (hours >= 24) return `${days}-day`;
  return hours > 0 ? `${hours}-hour` : `${minutes}-minute`;
}

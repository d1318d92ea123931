// The stated limits that no test beside their module tries from both sides.
import { parseAccessToken } from "@/lib/client/access-token";
import { parseBaseUrl } from "@/lib/client/base-url";
import { idSchema, transcriptEntrySchema } from "@/lib/protocol/records";
import { createSessionRequestSchema } from "@/lib/protocol/requests";
import { getCacheableWindow } from "@/lib/transcript/entry-window";
import { getFirstChunk } from "@/lib/transcript/text-chunks";

import { AGENT_ID } from "./support/agent-session";
import { startRuntime } from "./support/test-runtime";
import { createTranscriptFixture } from "./support/transcript-fixture";

function createWindow(texts: string[]) {
  const createdAt = "2027-01-10T09:00:00.000Z";
  const entries = texts.map((text, index) =>
    transcriptEntrySchema.parse({ id: `${index}`, sessionId: "1", role: "agent", text, createdAt }),
  );
  return { entries, hasOlder: false };
}

test.each([
  [0, false],
  [1, true],
  [200, true],
  [201, false],
])("an id of %i characters is valid: %s", (length, expected) => {
  expect(idSchema.safeParse("a".repeat(length)).success).toBe(expected);
});

test.each([
  [2000, "token"],
  [2001, "error"],
])("a token of %i characters gives: %s", (length, expectedField) => {
  expect(parseAccessToken("a".repeat(length))).toHaveProperty(expectedField);
});

test.each([
  [2000, "baseUrl"],
  [2001, "error"],
])("an address of %i characters gives: %s", (length, expectedField) => {
  expect(parseBaseUrl("https://devbox/".padEnd(length, "a"))).toHaveProperty(expectedField);
});

test.each([
  [9, 10],
  [10, 10],
  [20, 20],
  [21, 20],
])("a font size of %i is stored as %i", (fontSize, expected) => {
  const { settings } = startRuntime().stores;

  settings.updateSettings({ fontSize });

  expect(settings.settings$.peek().fontSize).toBe(expected);
});

test.each([
  [1_000_000, true],
  [1_000_001, false],
])("a first prompt of %i bytes is valid: %s", (byteCount, expected) => {
  const firstPrompt = `é${"a".repeat(byteCount - 2)}`;
  const ids = { requestId: "1", projectId: "1", agentType: "1", accountId: "1" };

  const result = createSessionRequestSchema.safeParse({ ...ids, kind: "agent", firstPrompt });

  expect(result.success).toBe(expected);
});

test.each([
  [1_000_000, 1],
  [1_000_001, 0],
])("a draft of %i bytes gives %i pending replies", async (byteCount, expected) => {
  const { drafts, replies } = await createTranscriptFixture();
  drafts.setDraft(AGENT_ID, `é${"a".repeat(byteCount - 2)}`);

  replies.sendDraft(AGENT_ID);

  expect(replies.pending$.peek()).toHaveLength(expected);
});

test.each([
  [50, false],
  [51, true],
])("a cached transcript of %i entries omits older ones: %s", (entryCount, expected) => {
  const window = getCacheableWindow(createWindow(Array(entryCount).fill("a")));

  expect([window.entries.length, window.hasOlder]).toEqual([50, expected]);
});

test.each([
  ["20 lines", Array(20).fill("a").join("\n"), true],
  ["21 lines", Array(21).fill("a").join("\n"), false],
  ["2,000 characters", "a".repeat(2000), true],
  ["2,001 characters", "a".repeat(2001), false],
])("a preview is cut only above its limits: %s", (_name, text, isComplete) => {
  expect(getFirstChunk(text, { maxLineCount: 20, maxLength: 2000 }) === text).toBe(isComplete);
});

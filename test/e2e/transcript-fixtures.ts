import type { Page } from "@playwright/test";

import { addAgent, AGENT_ID, AGENT_TITLE } from "../support/agent-session";
import { test as baseTest, launchWithServer, openSession } from "./fixtures";

type Entry = {
  role: "user" | "agent" | "tool";
  text: string;
  tool?: { name: string; summary: string };
};

export const test = baseTest.extend<{
  /** Opens an agent's transcript: `entryCount` numbered messages, followed by `entries`. */
  openTranscript: (content: { entryCount?: number; entries?: Entry[] }) => Promise<void>;
}>({
  serverOptions: { hasSampleData: false },
  openTranscript: ({ page, server }, provide) =>
    provide(async ({ entryCount = 0, entries = [] }) => {
      addAgent(server, { entryCount });
      for (const entry of entries) server.appendEntry(AGENT_ID, entry);
      await launchWithServer(page, server);
      await openSession(page, AGENT_TITLE);
    }),
});

export function getMessage(page: Page, index: number) {
  return page.getByText(`Message ${index}`, { exact: true });
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

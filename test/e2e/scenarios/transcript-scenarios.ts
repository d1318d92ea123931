import { expect, getButton, launchWithServer, openSession } from "../fixtures";
import { getLoadingIndicator, holdFailingRequests, type Scenario } from "./scenario";

const TEST_OUTPUT = Array.from(
  { length: 60 },
  (_, index) => ` ✓ migrations/${String(index + 1).padStart(4, "0")}.test.ts (3) 12ms`,
).join("\n");

export const TRANSCRIPT_SCENARIOS: Scenario[] = [
  {
    title: "input request and dictation",
    isMain: true,
    async run({ page, server, captureScene }) {
      server.updateSession("webhook-retries", { usesFallbackAccount: false });
      await launchWithServer(page, server);
      await openSession(page, "Webhook retries");
      await captureScene("transcript", /Deliveries now retry/);
      await getButton(page, "Dictate").click();
      await captureScene("dictation-recording", "Run the tests");
      await getButton(page, "Stop").click();
      await captureScene("dictation-review", getButton(page, "Send").and(page.locator(":enabled")));
    },
  },
  {
    title: "running agent",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await openSession(page, "Migrate to Postgres 17");
      await captureScene("transcript-running", "release notes");
      await page.getByText("release notes").click();
      await captureScene("link-sheet", "Open this link?");
      await getButton(page, "Copy link").click();
      await captureScene("toast", page.getByRole("alert"));
      await getButton(page, /^Edited /).click();
      await captureScene("transcript-diff", getButton(page, "Copy diff"));
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, -600);
      await captureScene("transcript-scrolled", getButton(page, "Go to the newest message"));
    },
  },
  {
    title: "long output and the end of a session",
    async run({ page, server, captureScene }) {
      const tool = { name: "run", summary: "npm test" };
      server.appendEntry("router-upgrade", { role: "tool", tool, text: TEST_OUTPUT });
      server.updateSession("router-upgrade", { status: "error" });
      await launchWithServer(page, server);
      await openSession(page, "Upgrade the router");
      await captureScene("transcript-agent-error", /^Failed at/);
      const question = { id: "layout", question: "Which layout should stay?", options: [] };
      server.updateSession("router-upgrade", { status: "needsInput", inputRequest: question });
      await captureScene("transcript-question", question.question);
      const dialog = {
        id: "trust",
        question: "Trust this directory?",
        options: [],
        requiresTerminal: true,
      };
      server.updateSession("router-upgrade", { inputRequest: dialog });
      await captureScene("transcript-terminal-question", dialog.question);
      await getButton(page, "Ran npm test").click();
      await getButton(page, "Show all").click();
      await captureScene("transcript-entry", getButton(page, "Copy all"));
      await getButton(page, "Back").click();
      await getButton(page, "Ran npm test").click();
      server.removeSession("router-upgrade");
      await captureScene("transcript-ended", "This session has ended");
    },
  },
  {
    title: "long entry on a failing connection",
    async run({ page, server, captureScene }) {
      const tool = { name: "run", summary: "npm test" };
      server.appendEntry("router-upgrade", { role: "tool", tool, text: TEST_OUTPUT.repeat(20) });
      const failRequests = await holdFailingRequests(page, `${server.url}/**/transcript/text?*`);
      await launchWithServer(page, server);
      await openSession(page, "Upgrade the router");
      await getButton(page, "Ran npm test").last().click();
      await getButton(page, "Show all").click();
      await captureScene("transcript-entry-loading", "Loading the rest…");
      failRequests();
      await captureScene("transcript-entry-failed", /^Couldn't load the rest/);
    },
  },
  {
    title: "first message",
    async run({ page, server, captureScene }) {
      server.addSession({
        id: "refunds",
        projectId: "payments-api",
        kind: "agent",
        title: "Add refund reasons",
        agentType: "codex",
      });
      await launchWithServer(page, server);
      await openSession(page, "Add refund reasons");
      await captureScene("transcript-empty", "No messages yet");
      const failRequests = await holdFailingRequests(page, `${server.url}/sessions/*/replies`);
      await page.getByLabel("Reply", { exact: true }).fill("Add a reason field to refunds.");
      await getButton(page, "Send reply").click();
      await captureScene("transcript-reply-sending", /Sending…/);
      failRequests();
      await captureScene("transcript-reply-failed", /Not confirmed/);
    },
  },
  {
    title: "transcript on a failing connection",
    async run({ page, server, captureScene }) {
      const failRequests = await holdFailingRequests(page, `${server.url}/sessions/postgres-17/**`);
      await launchWithServer(page, server);
      await openSession(page, "Migrate to Postgres 17");
      await captureScene("transcript-loading", getLoadingIndicator(page));
      failRequests();
      await captureScene("transcript-error", "The server had a problem");
      await getButton(page, "Back").click();
      await openSession(page, "Webhook retries");
      await expect(page.getByText(/Deliveries now retry/)).toBeVisible();
      await page.context().setOffline(true);
      await captureScene("transcript-offline", "Offline");
    },
  },
];

import type { TestServer } from "../../support/test-server";
import { getButton, getTab, getTerminalRows, launchWithServer, openSession } from "../fixtures";
import type { Scenario } from "./scenario";

const LONG_TITLE = "Investigate why the nightly reconciliation job double-counts partial refunds";
const LONG_PROJECT_NAME = "internal-platform-observability-and-alerting-services";

export const SHELL_SCENARIOS: Scenario[] = [
  {
    title: "demo mode",
    isMain: true,
    async run({ page, captureScene }) {
      await page.goto("/");
      await getButton(page, "Explore a demo").click();
      await captureScene("demo-projects", "payments-api");
      await openSession(page, "dev server");
      await captureScene("demo-terminal", getTerminalRows(page).filter({ hasText: /\$/ }));
      await getButton(page, "Back").click();
      await getTab(page, "Servers").click();
      await captureScene("demo-servers", getButton(page, "Settings"));
      await getButton(page, "Add server").click();
      await captureScene("demo-server-editor", "Ready for your own server?");
    },
  },
  {
    title: "long and non-Latin titles",
    isMain: true,
    serverOptions: { hasSampleData: false },
    async run({ page, server, captureScene }) {
      addLongRecords(server);
      await launchWithServer(page, server, "Workstation under the desk in the office");
      await captureScene("long-projects", LONG_PROJECT_NAME);
      await getButton(page, /^Needs you: /).click();
      await captureScene("long-transcript", page.getByRole("group", { name: "Input request" }));
      await getButton(page, "Session menu").click();
      await captureScene("long-session-menu", "Mute alerts");
      await page.goto("/usage");
      await captureScene("long-usage", /^Resets/);
      await getTab(page, "Servers").click();
      await captureScene("long-servers", getButton(page, "Settings"));
    },
  },
  {
    title: "unknown link and render error",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await page.goto("/no-such-screen");
      await captureScene("not-found", "Nothing here");
      await page.goto("/");
      // Transcript formats the time of each message while it renders.
      await page.evaluate(() => {
        Date.prototype.getMinutes = () => {
          throw new Error("injected render error");
        };
      });
      await openSession(page, "Webhook retries");
      await captureScene("error-boundary", "Something went wrong");
    },
  },
];

function addLongRecords(server: TestServer) {
  const agent = { projectId: "long", kind: "agent", agentType: "claude-code" } as const;
  server.addProject({ id: "long", name: LONG_PROJECT_NAME });
  server.addProject({ id: "japanese", name: "決済サービス" });
  server.addSession({
    ...agent,
    id: "long",
    title: LONG_TITLE,
    status: "needsInput",
    inputRequest: {
      id: "command",
      question: "Run this command outside the sandbox, with access to the network?",
      detail: "npm run reconcile -- --from=2026-01-01 --include-partial-refunds --dry-run",
      options: [
        { id: "once", label: "Yes" },
        { id: "always", label: "Yes, and don't ask again for commands that start with npm run" },
        { id: "deny", label: "No" },
      ],
    },
  });
  server.appendEntry("long", {
    role: "user",
    text: "返金が二重に計上される原因を調べてください。",
  });
  server.addSession({ ...agent, id: "arabic", title: "إصلاح صفحة الدفع", status: "running" });
  server.addSession({ ...agent, id: "russian", title: "Обновить зависимости 🚀", status: "error" });
  server.addSession({
    id: "shell",
    projectId: "japanese",
    kind: "terminal",
    title: "開発サーバー",
  });
  server.addAccount({
    id: "long",
    label: "platform-engineering-shared@example.com",
    agentType: "claude-code",
    windows: [
      {
        name: "Weekly limit for the largest model only",
        usedPercent: 100,
        resetsAt: new Date(Date.now() + 3_600_000).toISOString(),
      },
    ],
  });
}

import { expect, getButton, getSessionRow, getTab, launchWithServer } from "../fixtures";
import { getLoadingIndicator, holdFailingRequests, type Scenario } from "./scenario";

export const PROJECT_SCENARIOS: Scenario[] = [
  {
    title: "tabs",
    isMain: true,
    async run({ page, server, captureScene }) {
      server.removeProject("dotfiles");
      server.updateSession("router-upgrade", {
        status: "needsInput",
        statusChangedAt: new Date(Date.now() - 60_000).toISOString(),
        inputRequest: { id: "layout", question: "Which layout should stay?", options: [] },
      });
      await launchWithServer(page, server);
      await captureScene("projects", getSessionRow(page, "Webhook retries"));
      await getButton(page, "New session in payments-api").click();
      await page.getByRole("radio", { name: "Claude Code" }).click();
      await page.getByRole("radio", { name: /^Personal/ }).click();
      await captureScene("new-session", "First prompt (optional)");
      await getButton(page, "Close").click();
      await getTab(page, "Usage").click();
      await captureScene("usage", /^Resets/);
      await getTab(page, "Servers").click();
      await getButton(page, "Settings").click();
      await captureScene("settings", "Font size");
    },
  },
  {
    title: "search and the session menu",
    async run({ page, server, captureScene }) {
      server.updateSession("postgres-17", { status: "finished" });
      server.updateSession("router-upgrade", { status: "error" });
      await launchWithServer(page, server);
      await getButton(page, /^dotfiles,/).click();
      await captureScene("projects-statuses", "Finished");
      await getButton(page, "Search").click();
      await page.getByRole("textbox").fill("router");
      await captureScene("projects-search", "Upgrade the router");
      await page.getByRole("textbox").fill("kubernetes");
      await captureScene("projects-search-empty", "No matches");
      await getButton(page, "Close search").click();
      await getSessionRow(page, "Migrate to Postgres 17").click();
      await getButton(page, "Session menu").click();
      await captureScene("session-menu", "Mute alerts");
      await getButton(page, "Rename").click();
      await captureScene("session-rename-sheet", "Rename session");
      await getButton(page, "Cancel").click();
      await getButton(page, "Session menu").click();
      await getButton(page, "End session").click();
      await captureScene("session-end-sheet", /^End “/);
    },
  },
  {
    title: "empty server",
    serverOptions: { hasSampleData: false },
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await captureScene("projects-empty", "No projects on this server yet.");
      await getTab(page, "Usage").click();
      await captureScene("usage-empty", "No managed accounts.");
      server.addProject({ id: "blog", name: "blog" });
      await getTab(page, "Projects").click();
      await getButton(page, "New session in blog").click();
      await page.getByRole("radio", { name: "Codex" }).click();
      await captureScene("new-session-no-account", /has no account on this server/);
      await page.getByLabel("First prompt (optional)").fill("Draft a post about the release.");
      await getButton(page, "Open a plain terminal instead").click();
      await captureScene("new-session-discard-prompt-sheet", "Discard the first prompt?");
      await page.route(`${server.url}/sessions`, (route) => route.fulfill({ status: 500 }));
      await getButton(page, "Open terminal").click();
      await captureScene("new-session-failed", "The server had a problem");
    },
  },
  {
    title: "many accounts, and no agents",
    async run({ page, server, captureScene }) {
      for (let index = 1; index <= 10; index++) {
        const account = { id: `team-${index}`, label: `Team ${index}`, windows: [] };
        server.addAccount({ ...account, agentType: "codex" });
      }
      await launchWithServer(page, server);
      await getButton(page, "New session in payments-api").click();
      await page.getByRole("radio", { name: "Codex" }).click();
      await captureScene("new-session-many-accounts", /^Show more/);
      await getButton(page, "Close").click();
      server.api.getAgentTypes = async () => [];
      await page.reload();
      await getButton(page, "New session in payments-api").click();
      await captureScene("new-session-no-agents", /^This server has no agents/);
    },
  },
  {
    title: "first load of the projects",
    async run({ page, server, captureScene }) {
      const failRequests = await holdFailingRequests(page, `${server.url}/projects`);
      await launchWithServer(page, server);
      await captureScene("projects-loading", getLoadingIndicator(page));
      failRequests();
      await captureScene("projects-error", "The server had a problem");
      await page.context().setOffline(true);
      await captureScene("projects-offline-uncached", /isn't connected to a network/);
    },
  },
  {
    title: "first load of the accounts",
    async run({ page, server, captureScene }) {
      const failRequests = await holdFailingRequests(page, `${server.url}/accounts`);
      await launchWithServer(page, server);
      await getTab(page, "Usage").click();
      await captureScene("usage-loading", getLoadingIndicator(page));
      await getTab(page, "Projects").click();
      await getButton(page, "New session in payments-api").click();
      await captureScene("new-session-loading", "New session");
      failRequests();
      await captureScene("new-session-error", "The agents couldn't be loaded.");
      await getButton(page, "Close").click();
      await getTab(page, "Usage").click();
      await captureScene("usage-error", "The server had a problem");
    },
  },
  {
    title: "cached data without a network",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await getButton(page, "New session in payments-api").click();
      await expect(page.getByRole("radio", { name: "Codex" })).toBeVisible();
      await page.context().setOffline(true);
      await captureScene("new-session-offline", "Offline");
      await getButton(page, "Close").click();
      await captureScene("projects-offline", "Offline");
      await getTab(page, "Usage").click();
      await captureScene("usage-offline", /^Resets/);
    },
  },
];

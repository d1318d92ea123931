import { getButton, getTerminalRows, launchWithServer, openSession } from "../fixtures";
import {
  createTouchscreen,
  getCellPoint,
  getTerminalFrame,
  openTerminal,
  typeText,
} from "../terminal-fixtures";
import { holdFailingRequests, type Scenario } from "./scenario";

export const TERMINAL_SCENARIOS: Scenario[] = [
  {
    title: "terminal that loses its server",
    isMain: true,
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await openTerminal(page, "dev server");
      await typeText(page, "git push");
      await captureScene("terminal", getTerminalRows(page).filter({ hasText: /push/ }));
      await server.close();
      await page.getByText("Reconnecting…").waitFor();
      await typeText(page, " origin");
      await captureScene("terminal-reconnecting", "7 keys waiting");
    },
  },
  {
    title: "selection and queued keys",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await openTerminal(page, "dev server");
      const touchscreen = await createTouchscreen(page);
      await touchscreen.press(await getCellPoint(page, "deliver.test.ts", 8));
      const copyButton = getTerminalFrame(page).getByRole("button", { name: "Copy" });
      await copyButton.waitFor();
      await touchscreen.release();
      await captureScene("terminal-selection", copyButton);
      await page.touchscreen.tap(300, 600);
      server.writeOutput("dev-server", "\r\nGET /health 200 3 ms".repeat(80));
      await getTerminalRows(page).getByText("GET /health").first().waitFor();
      await touchscreen.drag({ x: 300, y: 200 }, { x: 300, y: 500 });
      await captureScene("terminal-scrolled", getButton(page, "Scroll to bottom"));
      await page.context().setOffline(true);
      await page.getByText("Waiting for a network.").waitFor();
      await typeText(page, "ls");
      await captureScene("terminal-offline", "2 keys waiting");
      await getButton(page, "Back").click();
      await captureScene("terminal-leave-sheet", "Leave without sending?");
    },
  },
  {
    title: "terminal that does not attach",
    async run({ page, server, captureScene }) {
      const { openChannel } = server.api;
      server.api.openChannel = (listener) => ({
        ...openChannel(listener),
        attachTerminal: () => new Promise(() => {}),
      });
      await launchWithServer(page, server);
      await openSession(page, "dev server");
      await captureScene("terminal-connecting", "You can start typing.");
    },
  },
  {
    title: "history that fails to load, and locked Ctrl",
    async run({ page, server, captureScene }) {
      server.writeOutput("dev-server", "\r\nGET /health 200 3 ms".repeat(500));
      await launchWithServer(page, server);
      const failRequests = await holdFailingRequests(page, "**/history?*");
      await openTerminal(page, "dev server");
      const touchscreen = await createTouchscreen(page);
      const loadingNotice = page.getByText("Loading earlier lines…");
      while (!(await loadingNotice.isVisible())) {
        await touchscreen.drag({ x: 300, y: 150 }, { x: 300, y: 650 });
      }
      await captureScene("terminal-history-loading", loadingNotice);
      failRequests();
      await captureScene("terminal-history-failed", /^Couldn't load earlier lines/);
      await getButton(page, "Ctrl").dblclick();
      await captureScene("terminal-ctrl-locked", getButton(page, "Ctrl"));
    },
  },
  {
    title: "agent's terminal",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await openSession(page, "Webhook retries");
      await captureScene("transcript-fallback-account", /Deliveries now retry/);
      await getButton(page, "Open terminal").click();
      await page.getByTestId("terminal-dimmer").waitFor({ state: "hidden" });
      await getButton(page, "Ctrl").click();
      await captureScene("terminal-fallback-account", getTerminalRows(page).getByText(/migrate/));
      server.removeSession("webhook-retries");
      await captureScene("terminal-ended", "You can still read and copy its screen.");
    },
  },
];

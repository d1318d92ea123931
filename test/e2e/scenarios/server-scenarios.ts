import { startTestServer } from "../../support/test-server";
import { expect, fillServerForm, getButton, getTab, launchWithServer } from "../fixtures";
import type { Scenario } from "./scenario";

export const SERVER_SCENARIOS: Scenario[] = [
  {
    title: "first launch",
    isMain: true,
    async run({ page, server, captureScene }) {
      await page.goto("/");
      await captureScene("welcome", "Explore a demo");
      await getButton(page, "Add server").click();
      await captureScene("server-editor-empty", "Test connection");
      await fillServerForm(page, { url: server.url, token: "expired-token" });
      await getButton(page, "Test connection").click();
      await captureScene("server-editor-token-rejected", "Authentication failed");
    },
  },
  {
    title: "server editor results",
    async run({ page, server, captureScene }) {
      await page.goto("/");
      await getButton(page, "Add server").click();
      await getButton(page, "Save").click();
      await captureScene("server-editor-invalid", page.getByRole("alert"));
      await fillServerForm(page, server);
      await getButton(page, "Test connection").click();
      await captureScene("server-editor-passed", "Connection works");
      await server.close();
      await getButton(page, "Save").click();
      await captureScene("server-editor-unreachable", "Can't reach this server");
      await getButton(page, "Close").click();
      await captureScene("server-editor-discard-sheet", "Discard your changes?");
    },
  },
  {
    title: "two servers",
    async run({ page, server, captureScene }) {
      const otherServer = await startTestServer({ hasSampleData: false });
      try {
        await launchWithServer(page, server);
        await getTab(page, "Servers").click();
        await getButton(page, "Add server").click();
        await fillServerForm(page, otherServer, "build-box");
        await getButton(page, "Save").click();
        await captureScene("projects-other-server-waiting", "No projects on this server yet.");
        await getTab(page, "Servers").click();
        await captureScene("servers", getButton(page, "Edit build-box"));
      } finally {
        await otherServer.close();
      }
      await captureScene("servers-unreachable", /Can't reach this server/);
      await getButton(page, "Edit build-box").click();
      await captureScene("server-editor-saved", "Edit server");
      await getButton(page, "Delete server").click();
      await captureScene("server-editor-delete-sheet", "Delete “build-box”?");
    },
  },
  {
    title: "revoked token",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await expect(page.getByText("payments-api")).toBeVisible();
      await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 401 }));
      await page.reload();
      await captureScene("projects-token-rejected", "Token rejected");
      await getTab(page, "Servers").click();
      await captureScene("servers-token-rejected", /Tap to enter a new one/);
    },
  },
  {
    title: "denied permissions",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      await page.goto("/?notifications=denied&dictationError=permissionDenied");
      await getButton(page, /^Needs you: Webhook retries/).click();
      await getButton(page, "Dictate").click();
      await captureScene("dictation-permission-denied", "Microphone access is off");
      await getButton(page, "Close").click();
      await getButton(page, "Back").click();
      await getTab(page, "Servers").click();
      await getButton(page, "Settings").click();
      await captureScene("settings-notifications-denied", "Off in system settings");
    },
  },
];

import { existsSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { getButton, getTab, getTerminalRows, launchWithServer } from "../e2e/fixtures";
import { expect, test } from "./fixtures";

const APPROVAL = { commands: ["touch created && echo file-created"], needsApproval: true };

test.beforeEach(({ page, workstation }) => launchWithServer(page, workstation));

async function createAgentSession(page: Page, firstPrompt: string, account = /^Work/) {
  await getButton(page, "New session in project").click();
  await page.getByRole("radio", { name: "Codex" }).click();
  await page.getByRole("radio", { name: account }).click();
  await page.getByLabel("First prompt (optional)").fill(firstPrompt);
  await getButton(page, "Create").click();
  await expect(page.getByLabel("Reply", { exact: true })).toBeVisible();
}

function expectText(page: Page, text: string) {
  return expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

test("New Session starts Codex in the project's directory", async ({ page }) => {
  await createAgentSession(page, "Hello");
  await getButton(page, "Open terminal").click();

  await expect(getTerminalRows(page).filter({ hasText: "OpenAI Codex" })).toHaveCount(1);
  await expect(getTerminalRows(page).filter({ hasText: "/project" }).first()).toBeAttached();
});

test("a session goes from Running to Needs you to Finished", async ({ page, workstation }) => {
  const respond = workstation.model.enqueuePending();
  await createAgentSession(page, "Create a file");
  await expectText(page, "Running");

  respond(APPROVAL);
  await expectText(page, "Needs you");

  await getButton(page, "Allow").click();
  await expectText(page, "Finished");
});

test("Allow runs the command", async ({ page, workstation, hasProjectFile }) => {
  workstation.model.enqueue(APPROVAL);
  await createAgentSession(page, "Create a file");
  await expect(page.getByRole("group", { name: "Input request" })).toContainText("touch created");

  await getButton(page, "Allow").click();

  await expect.poll(() => hasProjectFile("created")).toBe(true);
});

test("Deny does not run the command", async ({ page, workstation, hasProjectFile }) => {
  workstation.model.enqueue(APPROVAL);
  await createAgentSession(page, "Create a file");

  await getButton(page, "Deny").click();

  await expectText(page, "Idle");
  expect(hasProjectFile("created")).toBe(false);
});

test("the transcript has user, tool and agent entries", async ({ page, workstation }) => {
  workstation.model.enqueue({ text: "Ready." }, APPROVAL, { text: "I created the file." });
  await createAgentSession(page, "Hello");
  await expectText(page, "Ready.");

  await page.getByLabel("Reply", { exact: true }).fill("Create a file");
  await getButton(page, "Send reply").click();
  await getButton(page, "Allow").click();

  await expectText(page, "I created the file.");
  await expect(page.getByText("Create a file", { exact: true })).toHaveCount(1);
  await getButton(page, /^Ran touch created/).click();
  await expectText(page, "file-created");
});

test("an API error shows Error and its message", async ({ page, workstation }) => {
  workstation.model.enqueue({ error: "The model is overloaded." });
  await createAgentSession(page, "Hello");

  await expectText(page, "Error");
  await expectText(page, "The model is overloaded.");
});

test("Usage shows the stub's rate-limit windows", async ({ page, startAgent }) => {
  await (await startAgent({ firstPrompt: "Hello" })).expectStatus("finished");

  await getTab(page, "Usage").click();

  const getBar = (name: RegExp) => page.getByRole("progressbar", { name });
  await expect(getBar(/^5-hour/)).toHaveAttribute("aria-valuenow", "37");
  await expect(getBar(/^Weekly/)).toHaveAttribute("aria-valuenow", "82");
});

test("a missing account runs under the system account and shows the banner", async ({
  page,
  workstation,
}) => {
  await createAgentSession(page, "Hello", /^Missing/);

  await expectText(page, "Using the system account");
  await expectText(page, "Finished");
  expect(existsSync(path.join(workstation.tmux.homeDirectory, ".codex/sessions"))).toBe(true);
});

test("a question that only the terminal can answer opens the terminal", async ({
  page,
  workstation,
}) => {
  await workstation.revokeProjectTrust();
  await createAgentSession(page, "Hello");

  await getButton(page, "Answer in the terminal").click();

  await expect(getTerminalRows(page).filter({ hasText: /trust/i }).first()).toBeAttached();
});

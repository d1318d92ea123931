import { appendFile, readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { expect, test } from "./fixtures";

test("titles a session by its first prompt", async ({ startAgent }) => {
  const agent = await startAgent({ firstPrompt: "Fix the\nflaky retry test" });
  await agent.expectSession({ kind: "agent", title: "Fix the flaky retry test" });
});

test("restores the session and its transcript after a restart", async ({
  workstation,
  startAgent,
}) => {
  workstation.model.enqueue({ commands: ["touch file"], needsApproval: true });
  const agent = await startAgent({ firstPrompt: "Create a file" });
  await agent.answer(await agent.expectApproval("touch file"), "allow");
  await agent.expectSession({ status: "finished", title: "Create a file" });
  const [session, entries] = [await agent.getSession(), await agent.getEntries()];

  await workstation.restartServer();

  expect(await agent.getSession()).toEqual({ ...session, lastActivityAt: expect.any(String) });
  expect(await agent.getEntries()).toEqual(entries);
});

test("reports an approval that opened while the dev server was stopped", async ({
  workstation,
  startAgent,
  hasProjectFile,
}) => {
  const respond = workstation.model.enqueuePending();
  const agent = await startAgent({ firstPrompt: "Create a file" });
  await agent.expectStatus("running");
  await workstation.stopServer();
  respond({ commands: ["touch later"], needsApproval: true });
  await agent.expectScreen("$ touch later");
  await workstation.startServer();

  await agent.answer(await agent.expectApproval("touch later"), "allow");

  await expect.poll(() => hasProjectFile("later")).toBe(true);
});

test("holds the first prompt until the desktop trusts a new directory", async ({
  workstation,
  startAgent,
}) => {
  await workstation.revokeProjectTrust();
  const agent = await startAgent({ firstPrompt: "Hello" });
  await agent.expectSession({ status: "needsInput", inputRequest: { requiresTerminal: true } });

  await agent.pressKeys("Enter");

  await agent.expectStatus("finished");
  expect(workstation.model.prompts).toEqual(["Hello"]);
});

test("follows a new conversation that the desktop starts", async ({ workstation, startAgent }) => {
  const agent = await startAgent({ firstPrompt: "First" });
  await agent.expectStatus("finished");
  await agent.runCommand("/clear");
  await expect.poll(() => workstation.tmux.capturePane(agent.paneId)).not.toMatch(/First|\/clear/);

  await agent.reply("Second");

  const getTexts = async () => (await agent.getEntries()).map((entry) => entry.text);
  await expect.poll(getTexts).toEqual(["First", "Done.", "Second", "Done."]);
});

test("removes the session and its state when the agent quits", async ({
  workstation,
  startAgent,
}) => {
  const agent = await startAgent({ firstPrompt: "Hello" });
  await agent.expectStatus("finished");
  await agent.runCommand("/quit");

  await expect.poll(agent.getSession).toBeUndefined();
  const stateDirectory = path.join(workstation.tmux.homeDirectory, ".local/state/panehop");
  await expect.poll(() => readdir(stateDirectory, { recursive: true })).toHaveLength(1);
});

test("leaves the account's configuration unchanged", async ({ workstation, startAgent }) => {
  const configPath = path.join(workstation.accountDirectory, "config.toml");
  const config = await readFile(configPath, "utf8");

  await (await startAgent({ firstPrompt: "Hello" })).expectStatus("finished");

  expect(await readFile(configPath, "utf8")).toBe(config);
});

test("refuses to start under an account whose hooks are off", async ({
  workstation,
  startAgent,
}) => {
  // [features] is the last table of the file.
  await appendFile(path.join(workstation.accountDirectory, "config.toml"), "\nhooks = false\n");
  await expect(startAgent()).rejects.toMatchObject({ message: expect.stringContaining("hooks") });
});

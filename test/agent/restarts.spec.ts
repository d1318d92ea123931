// Each test repeats a request after a restart, as the app does when the response was lost.
import { expect, test, type TestAgent } from "./fixtures";

async function getUserEntries(agent: TestAgent) {
  return (await agent.getEntries()).filter(({ role }) => role === "user");
}

test("creates one agent for a repeated request", async ({ workstation, api }) => {
  const projectId = (await api.getProjects()).projects[0].id;
  const fields = { requestId: "create-1", projectId, agentType: "codex", accountId: "codex:Work" };
  const { id } = await api.createSession({ ...fields, kind: "agent" });
  await workstation.restartServer();

  expect(await api.createSession({ ...fields, kind: "agent" })).toMatchObject({ id });
});

test("delivers a reply once that the agent has queued but not logged", async ({
  workstation,
  startAgent,
}) => {
  const respond = workstation.model.enqueuePending();
  const agent = await startAgent({ firstPrompt: "Think" });
  await expect.poll(() => workstation.model.prompts).toEqual(["Think"]);
  await agent.reply("Queued", "reply-1");
  await workstation.restartServer();

  await agent.reply("Queued", "reply-1");
  await agent.reply("Last");
  respond({ text: "Thought." });

  await expect
    .poll(() => getUserEntries(agent))
    .toMatchObject([{ text: "Think" }, { text: "Queued" }, { text: "Last" }]);
});

test("accepts a repeated reply while an approval is open", async ({ workstation, startAgent }) => {
  workstation.model.enqueue({ commands: ["touch file"], needsApproval: true });
  const agent = await startAgent();
  await agent.reply("Create a file", "reply-1");
  await agent.expectApproval("touch file");
  await workstation.restartServer();
  await agent.expectApproval("touch file");

  await expect(agent.reply("Create a file", "reply-1")).resolves.toBeUndefined();
});

test("restores a requestId to its own entry, not to an earlier one with the same text", async ({
  workstation,
  startAgent,
}) => {
  const agent = await startAgent({ firstPrompt: "yes" });
  await agent.expectStatus("finished");
  await agent.reply("yes", "reply-1");
  const getRequestIds = async () => (await getUserEntries(agent)).map((entry) => entry.requestId);
  await expect.poll(getRequestIds).toEqual([undefined, "reply-1"]);

  await workstation.restartServer();

  expect(await getRequestIds()).toEqual([undefined, "reply-1"]);
});

import { CODEX } from "../../dev/server/agents/codex/codex";
import { expect, test as baseTest, type TestAgent } from "./fixtures";

const CONFLICT = { code: "conflict" };

const test = baseTest.extend<{ startRequesting(...responses: string[][]): Promise<TestAgent> }>({
  /** Starts an agent whose model asks to run the commands of each response in parallel. */
  startRequesting: ({ workstation, startAgent }, provide) =>
    provide((...responses) => {
      workstation.model.enqueue(
        ...responses.map((commands) => ({ commands, needsApproval: true })),
      );
      return startAgent({ firstPrompt: "Create files" });
    }),
});

test("approves the command that it shows when two requests are open", async ({
  startRequesting,
  hasProjectFile,
}) => {
  const agent = await startRequesting(["touch one", "touch two"]);
  const { inputRequest } = await agent.expectSession({
    inputRequest: { detail: expect.any(String) },
  });
  const [allowed, denied] = inputRequest!.detail === "touch one" ? ["one", "two"] : ["two", "one"];

  await agent.answer(inputRequest!.id, "allow");

  await agent.expectApproval(`touch ${denied}`);
  await expect.poll(() => hasProjectFile(allowed)).toBe(true);
  expect(hasProjectFile(denied)).toBe(false);
});

test("approves a command that is too long for the pane", async ({
  startRequesting,
  hasProjectFile,
}) => {
  const command = `${"true\n".repeat(80)}touch long`;
  const agent = await startRequesting([command]);

  await agent.answer(await agent.expectApproval(command), "allow");

  await agent.expectStatus("finished");
  expect(hasProjectFile("long")).toBe(true);
});

test("approves an edit and records its diff", async ({ workstation, startAgent }) => {
  const patch = "*** Begin Patch\n*** Add File: notes.txt\n+hello\n*** End Patch";
  workstation.model.enqueue({ patch });
  const agent = await startAgent({ firstPrompt: "Add notes" });

  await agent.answer(await agent.expectApproval("Add File: notes.txt\n+hello"), "allow");

  await expect.poll(agent.getEntries).toContainEqual(
    expect.objectContaining({
      tool: { name: "edit", summary: "notes.txt" },
      text: expect.stringContaining("@@ -0,0 +1,1 @@\n+hello"),
    }),
  );
});

test("lets the desktop answer", async ({ workstation, startRequesting, hasProjectFile }) => {
  const agent = await startRequesting(["touch desktop"]);
  await agent.expectApproval("touch desktop");

  await (await workstation.tmux.attachDesktop(agent.paneId)).type("y");

  await agent.expectStatus("finished");
  expect(hasProjectFile("desktop")).toBe(true);
});

test("refuses an answer to a request that the desktop has replaced", async ({
  startRequesting,
  hasProjectFile,
}) => {
  const agent = await startRequesting(["touch first"], ["touch second"]);
  const staleId = await agent.expectApproval("touch first");
  await agent.pressKeys("y");
  await agent.expectScreen("$ touch second");

  await expect(agent.answer(staleId, "allow")).rejects.toMatchObject(CONFLICT);

  await agent.expectApproval("touch second");
  expect(hasProjectFile("second")).toBe(false);
});

test("refuses a reply as soon as an approval is on the screen", async ({
  startRequesting,
  hasProjectFile,
}) => {
  const agent = await startRequesting(["touch unapproved"]);
  await agent.expectScreen("Would you like to run");

  await expect(agent.reply("y")).rejects.toMatchObject(CONFLICT);

  await agent.expectApproval("touch unapproved");
  expect(hasProjectFile("unapproved")).toBe(false);
});

test("approves nothing with the key that submits a reply", async ({
  startRequesting,
  hasProjectFile,
}) => {
  const agent = await startRequesting(["touch unapproved"]);
  await agent.expectApproval("touch unapproved");

  await agent.pressKeys(CODEX.keys.submit, CODEX.keys.deny);

  await expect.poll(agent.getEntries).toContainEqual(expect.objectContaining({ text: "Denied." }));
  expect(hasProjectFile("unapproved")).toBe(false);
});

test("stops a turn that is waiting for an approval", async ({
  api,
  startRequesting,
  hasProjectFile,
}) => {
  const agent = await startRequesting(["touch stopped"]);
  await agent.expectApproval("touch stopped");

  await api.interruptSession(agent.id);

  await agent.expectStatus("idle");
  expect(hasProjectFile("stopped")).toBe(false);
});

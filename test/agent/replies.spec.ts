import { expect, test } from "./fixtures";

const CONFLICT = { code: "conflict" };

const MESSAGES = {
  "a leading !": "!touch shell",
  "a leading /": "/quit",
  "a trailing $name": "explain $skill",
  "a trailing @name": "ask @someone",
  "a single ?": "?",
  "line breaks and tmux syntax": "first;\n#{pid} $(touch shell)\n\n你好 🙂",
  "a leading ! and 200 kB": `!touch shell ${"long text ".repeat(20_000)}end`,
};

for (const [name, text] of Object.entries(MESSAGES)) {
  test(`delivers a reply with ${name} as text`, async ({ workstation, startAgent }) => {
    const agent = await startAgent();
    await agent.reply(text);
    await expect.poll(() => workstation.model.prompts).toEqual([text]);
  });
}

test("delivers a reply with a leading ! as text during a turn", async ({
  workstation,
  startAgent,
}) => {
  const respond = workstation.model.enqueuePending();
  const agent = await startAgent({ firstPrompt: "Think" });
  await agent.expectStatus("running");

  await agent.reply("!touch shell");
  respond({ text: "Thought." });

  await expect.poll(() => workstation.model.prompts).toEqual(["Think", "!touch shell"]);
});

test("delivers the first prompt before a reply that follows at once", async ({ startAgent }) => {
  const agent = await startAgent({ firstPrompt: "First" });
  await agent.reply("Second");
  const getUserTexts = async () =>
    (await agent.getEntries()).filter(({ role }) => role === "user").map(({ text }) => text);
  await expect.poll(getUserTexts).toEqual(["First", "Second"]);
});

test("gives the user entry the reply's requestId", async ({ startAgent }) => {
  const agent = await startAgent();
  await agent.reply("  two\r\nlines\n", "reply-1");
  await expect
    .poll(agent.getEntries)
    .toContainEqual(
      expect.objectContaining({ role: "user", text: "two\nlines", requestId: "reply-1" }),
    );
});

test("refuses a reply that would be appended to a desktop draft", async ({ startAgent }) => {
  const agent = await startAgent({ firstPrompt: "Hello" });
  await agent.expectStatus("finished");
  await agent.pressKeys("!echo");
  await agent.expectScreen("echo");

  await expect(agent.reply("text")).rejects.toMatchObject({
    message: expect.stringContaining("unsent text"),
  });
});

test("refuses a reply while a desktop menu is open", async ({ startAgent }) => {
  const agent = await startAgent({ firstPrompt: "Hello" });
  await agent.expectStatus("finished");
  await agent.runCommand("/permissions");
  await agent.expectScreen("1. ");

  await expect(agent.reply("2")).rejects.toMatchObject(CONFLICT);
});

test("refuses a reply after the agent has crashed", async ({ workstation, startAgent }) => {
  const agent = await startAgent({ firstPrompt: "Hello" });
  await agent.expectStatus("finished");
  process.kill(-Number(await workstation.tmux.getFormat(agent.paneId, "#{pane_pid}")), "SIGKILL");
  await agent.expectStatus("error");

  await expect(agent.reply("touch shell")).rejects.toMatchObject(CONFLICT);
});

test("stops a running turn", async ({ workstation, api, startAgent }) => {
  workstation.model.enqueuePending();
  const agent = await startAgent({ firstPrompt: "Think" });
  await agent.expectStatus("running");

  await api.interruptSession(agent.id);

  await agent.expectStatus("idle");
});

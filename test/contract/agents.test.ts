import { MAX_TEXT_BYTES } from "@/lib/protocol/limits";

import { openChannel } from "./channels";
import { AGENT_ID, SCRIPTED_SERVERS, type ScriptedServer } from "./servers";

const OPTIONS = [
  { id: "allow", label: "Allow" },
  { id: "deny", label: "Deny" },
];

// The tmux backend's agent is a real CLI, which `npm run test:agent` covers.
describe.each(SCRIPTED_SERVERS)("$name", ({ start }) => {
  let server: ScriptedServer;

  beforeEach(async () => {
    server = await start();
  });

  function askQuestion(id: string, options = OPTIONS) {
    const inputRequest = { id, question: "Run this command?", detail: "make", options };
    return server.demo.updateSession(AGENT_ID, { status: "needsInput", inputRequest });
  }

  function sendReply(text: string, requestId = "request") {
    return server.api.sendReply(AGENT_ID, { requestId, text });
  }

  function sendAnswer(inputRequestId: string, optionId = "allow") {
    return server.api.sendAnswer(AGENT_ID, { inputRequestId, optionId });
  }

  async function getEntries(sessionId = AGENT_ID) {
    return (await server.api.getTranscript(sessionId, { limit: 10 })).entries;
  }

  describe("sessions", () => {
    const agent = { requestId: "request", kind: "agent", accountId: "team" } as const;

    test("a new agent has its type, account and first prompt", async () => {
      const { api, projectId } = server;

      const session = await api.createSession({
        ...agent,
        projectId,
        agentType: "codex",
        firstPrompt: "Start",
      });

      expect(session).toMatchObject({ agentType: "codex", accountId: "team", status: "running" });
      expect(await getEntries(session.id)).toMatchObject([{ role: "user", text: "Start" }]);
    });

    test("an account of another agent type is refused", async () => {
      const { api, projectId } = server;

      await expect(
        api.createSession({ ...agent, projectId, agentType: "claude-code" }),
      ).rejects.toMatchObject({ code: "invalidRequest" });
    });

    test("an oversized first prompt is refused", async () => {
      const { api, projectId } = server;
      const firstPrompt = "x".repeat(MAX_TEXT_BYTES + 1);

      await expect(
        api.createSession({ ...agent, projectId, agentType: "codex", firstPrompt }),
      ).rejects.toMatchObject({ code: "tooLarge" });
    });

    test("a question and the fallback flag arrive in whole sessions", async () => {
      const channel = await openChannel(server.api);

      const waiting = askQuestion("question");
      const fallenBack = server.demo.updateSession(AGENT_ID, { usesFallbackAccount: true });
      await channel.ping();

      expect(channel.events).toMatchObject([{ session: waiting }, { session: fallenBack }]);
    });

    test("a removed project is announced", async () => {
      const channel = await openChannel(server.api);

      server.demo.removeProject(server.projectId);
      await channel.ping();

      expect(channel.events.at(-1)).toMatchObject({
        type: "project:removed",
        projectId: "project",
      });
    });

    test("an account lists its rate-limit windows", async () => {
      const windows = [{ name: "5 hours", usedPercent: 92.5, resetsAt: "2027-01-10T10:00:00Z" }];
      const account = { id: "work", label: "Work", agentType: "claude-code", windows };
      server.demo.addAccount(account);

      expect(await server.api.getAccounts()).toContainEqual(account);
    });

    test("an interrupt stops a running agent", async () => {
      server.demo.updateSession(AGENT_ID, { status: "running" });

      await server.api.interruptSession(AGENT_ID);

      expect(server.demo.getSession(AGENT_ID).status).toBe("idle");
    });
  });

  describe("replies", () => {
    test("a repeated requestId gives one entry, which carries that id", async () => {
      await Promise.all([sendReply("Continue"), sendReply("Continue")]);
      await sendReply("Continue");

      expect(await getEntries()).toMatchObject([
        { role: "user", text: "Continue", requestId: "request" },
      ]);
    });

    test("a reply is refused while an approval is pending, and approves nothing", async () => {
      const session = askQuestion("question");

      await expect(sendReply("yes")).rejects.toMatchObject({ code: "conflict" });

      expect(server.demo.getSession(AGENT_ID)).toEqual(session);
    });

    test("a reply is refused while a question requires the terminal", async () => {
      const inputRequest = { id: "trust", question: "Trust?", options: [], requiresTerminal: true };
      server.demo.updateSession(AGENT_ID, { status: "needsInput", inputRequest });

      await expect(sendReply("yes")).rejects.toMatchObject({
        code: "conflict",
        message: expect.stringContaining("terminal"),
      });
    });

    test("a refused reply can be sent again with its requestId", async () => {
      askQuestion("question");
      await expect(sendReply("Then deploy")).rejects.toMatchObject({ code: "conflict" });
      await sendAnswer("question");

      await sendReply("Then deploy");

      expect(await getEntries()).toMatchObject([{ text: "Then deploy" }]);
    });

    test("the retry of a delivered reply succeeds although an approval has opened", async () => {
      await sendReply("Continue");
      askQuestion("question");

      await expect(sendReply("Continue")).resolves.toBeUndefined();
    });

    test("a reply answers a free-text question", async () => {
      askQuestion("question", []);

      await sendReply("The second one");

      expect(server.demo.getSession(AGENT_ID).status).toBe("running");
    });

    test("a reply of the maximum size arrives whole, even if JSON escapes every byte", async () => {
      const text = "\x01".repeat(MAX_TEXT_BYTES);

      await sendReply(text);

      expect((await getEntries())[0]!.fullTextLength).toBe(MAX_TEXT_BYTES);
    });

    test.each([
      ["one UTF-8 byte above the maximum", `${"x".repeat(MAX_TEXT_BYTES - 1)}é`, "tooLarge"],
      ["blank", " \n", "invalidRequest"],
    ])("a reply that is %s is refused", async (_description, text, code) => {
      await expect(sendReply(text)).rejects.toMatchObject({ code });
    });
  });

  describe("answers", () => {
    test("the chosen option reaches the agent", async () => {
      askQuestion("question");

      await sendAnswer("question", "deny");

      expect(server.demo.getAnswers(AGENT_ID)).toEqual([
        { inputRequestId: "question", optionId: "deny" },
      ]);
    });

    test("an answer to a replaced question leaves the new one pending", async () => {
      askQuestion("first");
      askQuestion("second");

      await expect(sendAnswer("first")).rejects.toMatchObject({ code: "conflict" });

      expect(server.demo.getSession(AGENT_ID).inputRequest?.id).toBe("second");
    });

    test("only one of two simultaneous answers reaches the agent", async () => {
      askQuestion("question");

      await Promise.allSettled([sendAnswer("question", "allow"), sendAnswer("question", "deny")]);

      expect(server.demo.getAnswers(AGENT_ID)).toHaveLength(1);
    });

    test("an unknown option is refused", async () => {
      askQuestion("question");

      await expect(sendAnswer("question", "always")).rejects.toMatchObject({
        code: "invalidRequest",
      });
    });
  });
});

import { MAX_TITLE_LENGTH, PROTOCOL_VERSION } from "@/lib/protocol/limits";

import { waitUntil } from "../support/wait-until";
import { openChannel } from "./channels";
import { ALL_SERVERS, type ContractServer } from "./servers";

function createTerminal({ api, projectId }: ContractServer, requestId = "request") {
  return api.createSession({ requestId, projectId, kind: "terminal", title: "Build" });
}

async function findSession({ api }: ContractServer, sessionId: string) {
  return (await api.getProjects()).sessions.find((session) => session.id === sessionId);
}

describe.each(ALL_SERVERS)("$name", ({ start }) => {
  let server: ContractServer;

  beforeEach(async () => {
    server = await start();
  });

  test("reports its version and the protocol version", async () => {
    expect(await server.api.getHealth()).toEqual({
      version: expect.stringMatching(/^\d+\.\d+/),
      protocolVersion: PROTOCOL_VERSION,
      canTranscribe: expect.any(Boolean),
      keepsRequestIds: expect.any(Boolean),
    });
  });

  test("lists a project whose counts match its sessions", async () => {
    const { projects, sessions } = await server.api.getProjects();

    expect(projects).toEqual([
      {
        id: server.projectId,
        name: "project",
        sessionCount: sessions.length,
        agentCount: sessions.filter((session) => session.kind === "agent").length,
      },
    ]);
  });

  test("lists an agent type for every account", async () => {
    const { api } = server;
    const [accounts, agentTypes] = await Promise.all([api.getAccounts(), api.getAgentTypes()]);

    expect(agentTypes.map(({ id }) => id)).toEqual(
      expect.arrayContaining(accounts.map(({ agentType }) => agentType)),
    );
  });

  test("answers a ping", async () => {
    const channel = await openChannel(server.api);

    await expect(channel.ping()).resolves.toBeUndefined();
  });

  test("rejects a request on a closed channel", async () => {
    const channel = await openChannel(server.api);

    channel.close();

    await expect(channel.ping()).rejects.toMatchObject({ code: "network" });
  });

  describe("creating a session", () => {
    test("registers it under its project", async () => {
      const { id } = await createTerminal(server);

      expect(await findSession(server, id)).toMatchObject({
        projectId: server.projectId,
        kind: "terminal",
        title: "Build",
      });
    });

    test("emits the session and the project's new count", async () => {
      const [project] = (await server.api.getProjects()).projects;
      const channel = await openChannel(server.api);

      const { id } = await createTerminal(server);

      await channel.waitForEvent({ session: expect.objectContaining({ id }) });
      await channel.waitForEvent({
        project: { ...project, sessionCount: project!.sessionCount + 1 },
      });
      expect(channel.events[0]!.type).toBe("session:updated");
    });

    test("creates one session for concurrent and later repeats of a requestId", async () => {
      const { sessions } = await server.api.getProjects();

      const results = await Promise.all([createTerminal(server), createTerminal(server)]);
      results.push(await createTerminal(server));

      expect(new Set(results.map(({ id }) => id)).size).toBe(1);
      expect((await server.api.getProjects()).sessions).toHaveLength(sessions.length + 1);
    });

    test("refuses an unknown project", async () => {
      await expect(createTerminal({ ...server, projectId: "unknown" })).rejects.toMatchObject({
        code: "notFound",
      });
    });

    test("refuses an unknown account", async () => {
      const { api, projectId } = server;
      const request = { requestId: "request", projectId, agentType: "codex", accountId: "unknown" };

      await expect(api.createSession({ ...request, kind: "agent" })).rejects.toMatchObject({
        code: "invalidRequest",
      });
    });
  });

  describe("renaming a session", () => {
    test.each([
      ["surrounding spaces", "  Deploy  ", "Deploy"],
      ["shell and tmux syntax", `-t "$(id)" #{pid} 'é';`, `-t "$(id)" #{pid} 'é';`],
      ["the maximum length", "x".repeat(MAX_TITLE_LENGTH), "x".repeat(MAX_TITLE_LENGTH)],
    ])("accepts a title with %s", async (_description, title, expectedTitle) => {
      await server.api.renameSession(server.terminalId, { title });

      expect(await findSession(server, server.terminalId)).toMatchObject({ title: expectedTitle });
    });

    test.each([
      ["blank", "   "],
      ["too long", "x".repeat(MAX_TITLE_LENGTH + 1)],
    ])("refuses a title that is %s", async (_description, title) => {
      await expect(server.api.renameSession(server.terminalId, { title })).rejects.toMatchObject({
        code: "invalidRequest",
        message: expect.stringContaining("title"),
      });
    });
  });

  test("ending a session removes it and emits session:removed", async () => {
    const { id } = await createTerminal(server);
    const channel = await openChannel(server.api);

    await server.api.endSession(id);

    await channel.waitForEvent({ type: "session:removed", sessionId: id });
    expect(await findSession(server, id)).toBeUndefined();
  });

  test("a list and the events with a higher revision add up to the current list", async () => {
    const channel = await openChannel(server.api);
    const first = await createTerminal(server, "first");
    const list = await server.api.getProjects();

    const second = await createTerminal(server, "second");
    await server.api.renameSession(second.id, { title: "Renamed" });
    await server.api.endSession(first.id);

    await waitUntil(async () => {
      const sessions = new Map(list.sessions.map((session) => [session.id, session]));
      const projects = new Map(list.projects.map((project) => [project.id, project]));
      let { revision } = list;
      for (const event of channel.events) {
        if (!("revision" in event) || event.revision <= revision) continue;
        revision = event.revision;
        if (event.type === "session:updated") sessions.set(event.session.id, event.session);
        if (event.type === "session:removed") sessions.delete(event.sessionId);
        if (event.type === "project:updated") projects.set(event.project.id, event.project);
      }
      const replayed = {
        revision,
        projects: [...projects.values()],
        sessions: [...sessions.values()],
      };
      expect(replayed).toEqual(await server.api.getProjects());
    });
  });

  test("every session route reports an unknown session as notFound", async () => {
    const { api } = server;
    const channel = await openChannel(api);

    const results = await Promise.allSettled([
      api.renameSession("unknown", { title: "Title" }),
      api.endSession("unknown"),
      api.getTranscript("unknown", { limit: 1 }),
      api.sendReply("unknown", { requestId: "request", text: "Text" }),
      api.sendAnswer("unknown", { inputRequestId: "question", optionId: "allow" }),
      api.interruptSession("unknown"),
      api.getHistory("unknown", { cursor: 0, limit: 1 }),
      channel.attachTranscript("unknown"),
    ]);

    expect(results).toMatchObject(Array(8).fill({ reason: { code: "notFound" } }));
  });

  test("a terminal session refuses replies, answers and interrupts", async () => {
    const { api, terminalId } = server;

    const results = await Promise.allSettled([
      api.sendReply(terminalId, { requestId: "request", text: "echo reply" }),
      api.sendAnswer(terminalId, { inputRequestId: "question", optionId: "allow" }),
      api.interruptSession(terminalId),
    ]);

    expect(results).toMatchObject(Array(3).fill({ reason: { code: "conflict" } }));
  });
});

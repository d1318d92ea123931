import { accountSchema, sessionSchema } from "@/lib/protocol/records";

import { createDemoServer, type DemoServer } from "./demo-server";

const NEW_AGENT = {
  requestId: "request",
  projectId: "dotfiles",
  kind: "agent",
  agentType: "claude-code",
  accountId: "personal",
} as const;

let demo: DemoServer;

beforeEach(() => {
  jest.useFakeTimers();
  demo = createDemoServer();
});

afterEach(() => {
  demo.close();
  jest.useRealTimers();
});

async function getEntries(sessionId: string) {
  return (await demo.api.getTranscript(sessionId, { limit: 200 })).entries;
}

async function getCommands(sessionId: string) {
  return (await getEntries(sessionId)).map((entry) => entry.tool?.summary);
}

function sendAnswer(sessionId: string, optionId: string) {
  const inputRequestId = demo.getSession(sessionId).inputRequest!.id;
  return demo.api.sendAnswer(sessionId, { inputRequestId, optionId });
}

/** Sends a reply and plays the agent until it stops. */
async function playReply(sessionId: string, text: string) {
  await demo.api.sendReply(sessionId, { requestId: text, text });
  jest.runAllTimers();
}

describe("sample data", () => {
  test("has three projects with their counts", async () => {
    expect((await demo.api.getProjects()).projects).toMatchObject([
      { name: "payments-api", sessionCount: 3, agentCount: 2 },
      { name: "storefront", sessionCount: 2, agentCount: 1 },
      { name: "dotfiles", sessionCount: 1, agentCount: 0 },
    ]);
  });

  test("satisfies the protocol's schemas", async () => {
    const { sessions } = await demo.api.getProjects();
    const accounts = await demo.api.getAccounts();

    expect(sessionSchema.array().parse(sessions)).toEqual(sessions);
    expect(accountSchema.array().parse(accounts)).toEqual(accounts);
  });

  test("has an agent that has waited two minutes for an approval", () => {
    expect(demo.getSession("webhook-retries")).toMatchObject({
      status: "needsInput",
      statusChangedAt: new Date(Date.now() - 120_000).toISOString(),
      inputRequest: {
        detail: "npm run db:migrate",
        options: [{ label: "Allow" }, { label: "Deny" }],
      },
    });
  });

  test("shows an edit as a unified diff", async () => {
    const edit = (await getEntries("webhook-retries")).find((entry) => entry.tool?.name === "edit");

    expect(edit!.text.split("\n").slice(0, 3)).toEqual([
      "--- a/src/webhooks/deliver.ts",
      "+++ b/src/webhooks/deliver.ts",
      "@@ -1,11 +1,43 @@",
    ]);
  });

  test("keeps every reset time in the future as weeks pass", async () => {
    jest.setSystemTime(Date.now() + 20 * 24 * 3_600_000);

    const windows = (await demo.api.getAccounts()).flatMap((account) => account.windows);

    expect(Math.min(...windows.map((w) => Date.parse(w.resetsAt)))).toBeGreaterThan(Date.now());
  });
});

describe("agents", () => {
  test("a running agent finishes by itself", () => {
    jest.runAllTimers();

    expect(demo.getSession("postgres-17").status).toBe("finished");
  });

  test.each([
    ["allow", true],
    ["deny", false],
  ])("after %s, the agent finishes and the command has run: %s", async (optionId, hasRun) => {
    await sendAnswer("webhook-retries", optionId);
    jest.runAllTimers();

    expect(demo.getSession("webhook-retries").status).toBe("finished");
    expect((await getCommands("webhook-retries")).includes("npm run db:migrate")).toBe(hasRun);
  });

  test("an agent asks a free-text question", () => {
    jest.runAllTimers();

    expect(demo.getSession("router-upgrade").inputRequest).toMatchObject({
      question: "Which layout should stay?",
      options: [],
    });
  });

  test("an agent fails, and finishes after another reply", async () => {
    jest.runAllTimers();
    await playReply("router-upgrade", "Keep Shop");
    expect(demo.getSession("router-upgrade").status).toBe("error");

    await playReply("router-upgrade", "Try again");

    expect(demo.getSession("router-upgrade").status).toBe("finished");
  });

  test("an interrupted agent takes no further step", async () => {
    await demo.api.interruptSession("postgres-17");
    const entries = await getEntries("postgres-17");

    jest.runAllTimers();

    expect(await getEntries("postgres-17")).toEqual(entries);
  });

  test("a new agent works on its first prompt until it needs an approval", async () => {
    const { id } = await demo.api.createSession({ ...NEW_AGENT, firstPrompt: "Tidy up" });

    jest.runAllTimers();

    expect(demo.getSession(id)).toMatchObject({ title: "Tidy up", status: "needsInput" });
  });

  test("a finished agent starts another turn on a reply", async () => {
    jest.runAllTimers();

    await playReply("postgres-17", "Also update the changelog");

    expect(await getCommands("postgres-17")).toContain("CHANGELOG.md");
  });

  test.each([
    ["work", true],
    ["personal", false],
  ])("a session on the %s account uses the fallback: %s", async (accountId, expected) => {
    const session = await demo.api.createSession({ ...NEW_AGENT, accountId });

    expect(session.usesFallbackAccount).toBe(expected);
  });

  test("an ended agent stops its script", async () => {
    await demo.api.endSession("postgres-17");

    expect(() => jest.runAllTimers()).not.toThrow();
  });
});

describe("options", () => {
  test("close cancels every timer", () => {
    demo.close();

    expect(jest.getTimerCount()).toBe(0);
  });

  test("nothing is scheduled without autoplay", async () => {
    demo.close();
    demo = createDemoServer({ isAutoplayEnabled: false });

    await sendAnswer("webhook-retries", "allow");

    expect(jest.getTimerCount()).toBe(0);
  });

  test("there are no projects or accounts without sample data", async () => {
    const { api } = createDemoServer({ hasSampleData: false });

    expect(await api.getProjects()).toEqual({ revision: 0, projects: [], sessions: [] });
    expect(await api.getAccounts()).toEqual([]);
  });
});

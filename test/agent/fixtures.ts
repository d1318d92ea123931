import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";

import { createNetworkServerApi } from "@/lib/client/network-server-api";
import type { ServerApi } from "@/lib/protocol/server-api";

import { test as baseTest, expect } from "../e2e/fixtures";
import { startWorkstation, type Workstation } from "./workstation";

export { expect };

interface AgentFixtures {
  workstation: Workstation;
  api: ServerApi;
  /** Starts Codex through the API. */
  startAgent(options?: { firstPrompt?: string; accountId?: string }): Promise<TestAgent>;
  hasProjectFile(name: string): boolean;
}

export type TestAgent = ReturnType<typeof createTestAgent>;

export const test = baseTest.extend<AgentFixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async workstation({}, provide) {
    const workstation = await startWorkstation();
    await provide(workstation);
    await workstation.close();
  },
  api: ({ workstation }, provide) =>
    provide(
      createNetworkServerApi({
        baseUrl: workstation.url,
        getToken: async () => workstation.token,
        fetch,
        onInvalidRecord(message) {
          throw new Error(message);
        },
      }),
    ),
  startAgent: ({ api, workstation }, provide) =>
    provide(async ({ firstPrompt, accountId = "codex:Work" } = {}) => {
      const projectId = (await api.getProjects()).projects[0].id;
      const request = { requestId: randomUUID(), projectId, accountId, firstPrompt };
      const session = await api.createSession({ ...request, kind: "agent", agentType: "codex" });
      return createTestAgent(api, workstation, session.id);
    }),
  hasProjectFile: ({ workstation }, provide) =>
    provide((name) => existsSync(path.join(workstation.tmux.directory, name))),
});

function createTestAgent(api: ServerApi, { tmux }: Workstation, id: string) {
  const paneId = `%${id.split("-")[1]}`;
  const getSession = async () =>
    (await api.getProjects()).sessions.find((other) => other.id === id);
  const getEntries = async () => (await api.getTranscript(id, { limit: 200 })).entries;

  /** Waits until the session has the `expected` fields, and resolves to it. */
  async function expectSession(expected: Record<string, unknown>) {
    await expect.poll(getSession).toMatchObject(expected);
    return (await getSession())!;
  }

  return {
    id,
    paneId,
    getSession,
    getEntries,
    expectSession,
    expectStatus: (status: string) => expectSession({ status }),
    expectScreen: (text: string) => expect.poll(() => tmux.capturePane(paneId)).toContain(text),
    /** Waits until the session asks to approve `detail`, and resolves to the request's id. */
    expectApproval: async (detail: unknown) =>
      (await expectSession({ inputRequest: { detail } })).inputRequest!.id,
    reply: (text: string, requestId: string = randomUUID()) =>
      api.sendReply(id, { requestId, text }),
    answer: (inputRequestId: string, optionId: string) =>
      api.sendAnswer(id, { inputRequestId, optionId }),
    /** Runs one of Codex's own commands, as a desktop client would. */
    async runCommand(command: string) {
      await tmux.run("set-buffer", `${command} `, ";", "paste-buffer", "-p", "-t", paneId);
      await tmux.run("send-keys", "-t", paneId, "Enter");
    },
    /** Sends tmux key names, as a desktop client would type them. */
    pressKeys: (...keys: string[]) => tmux.run("send-keys", "-t", paneId, ...keys),
  };
}

import { createNetworkServerApi } from "@/lib/client/network-server-api";
import { createDemoServer, type DemoServer, type DemoServerOptions } from "@/lib/demo/demo-server";
import type { ServerApi } from "@/lib/protocol/server-api";

import { startServer } from "../../dev/server/server";
import { TEST_TOKEN } from "../../dev/server/test-token";
import { createTmuxBackend } from "../../dev/server/tmux/tmux-backend";
import { addCleanup } from "../support/cleanup";
import { startTmux } from "../support/tmux/tmux";

/** A server under test, with one project that has a terminal session at a shell prompt. */
export interface ContractServer {
  api: ServerApi;
  projectId: string;
  terminalId: string;
}

/** Also has the idle agent session `AGENT_ID`, whose side the test plays through `demo`. */
export interface ScriptedServer extends ContractServer {
  demo: DemoServer;
}

export const AGENT_ID = "agent";

async function startDemo(options?: DemoServerOptions): Promise<ScriptedServer> {
  const demo = createDemoServer({ isAutoplayEnabled: false, hasSampleData: false, ...options });
  addCleanup(demo.close);
  const projectId = "project";
  // The reserved characters check that ids are encoded in paths.
  const terminalId = "%1/shell?";
  demo.addProject({ id: projectId, name: "project" });
  demo.addSession({ id: terminalId, projectId, kind: "terminal", title: "Shell" });
  demo.addSession({ id: AGENT_ID, projectId, kind: "agent", title: "Agent", agentType: "codex" });
  demo.addAccount({ id: "team", label: "Team", agentType: "codex", windows: [] });
  return { api: demo.api, demo, projectId, terminalId };
}

async function startScriptedServer(options?: DemoServerOptions): Promise<ScriptedServer> {
  const server = await startDemo(options);
  return { ...server, api: await serveOverNetwork(server.api) };
}

async function startTmuxServer(): Promise<ContractServer> {
  const tmux = await startTmux();
  addCleanup(tmux.close);
  const terminalId = await tmux.getSessionId(await tmux.createSession());
  const { socketPath, directory } = tmux;
  const backend = await createTmuxBackend({ socketPath, directory });
  addCleanup(backend.close);
  const { projects } = await backend.api.getProjects();
  return { api: await serveOverNetwork(backend.api), projectId: projects[0]!.id, terminalId };
}

/** Returns the app's network client, connected to a dev server in front of `api`. */
async function serveOverNetwork(api: ServerApi) {
  const server = await startServer({ api, token: TEST_TOKEN, port: 0 });
  const onInvalidRecord = jest.fn();
  addCleanup(async () => {
    await server.close();
    expect(onInvalidRecord).not.toHaveBeenCalled();
  });
  const getToken = async () => TEST_TOKEN;
  return createNetworkServerApi({ baseUrl: server.url, getToken, fetch, onInvalidRecord });
}

export const SCRIPTED_SERVERS = [
  { name: "demo", start: startDemo },
  { name: "scripted backend", start: startScriptedServer },
];

export const ALL_SERVERS: { name: string; start(): Promise<ContractServer> }[] = [
  ...SCRIPTED_SERVERS,
  { name: "tmux backend", start: startTmuxServer },
];

import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ServerApi } from "@/lib/protocol/server-api";

import {
  servePane,
  startTestBackend,
  startTestTmux,
} from "../../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../../test/support/wait-until";

async function getTitlesByProject(api: ServerApi) {
  const { projects, sessions } = await api.getProjects();
  const getTitles = (projectId: string) =>
    sessions.filter((session) => session.projectId === projectId).map((session) => session.title);
  return Object.fromEntries(projects.map((project) => [project.name, getTitles(project.id)]));
}

function expectProjects(api: ServerApi, expected: Record<string, unknown[]>) {
  return waitUntil(async () => expect(await getTitlesByProject(api)).toEqual(expected));
}

async function createDirectory(...segments: string[]) {
  const directory = path.join(...segments);
  await mkdir(directory, { recursive: true });
  return directory;
}

describe("panes", () => {
  test("lists an existing pane by its command and tmux target", async () => {
    const { api } = await servePane();
    await expectProjects(api, { project: ["bash · work:0"] });
  });

  test("titles a pane by a window name that the user set", async () => {
    const { api, tmux } = await servePane();
    await tmux.run("rename-window", "-t", "work", "déploy 部署");
    await expectProjects(api, { project: ["déploy 部署 · work:0"] });
  });

  test("adds a pane that a desktop client creates", async () => {
    const { api, tmux, paneId } = await servePane();
    await tmux.run("split-window", "-t", paneId);
    await expectProjects(api, { project: ["bash · work:0.0", "bash · work:0.1"] });
  });

  test("lists a pane once when its window is in two tmux sessions", async () => {
    const { api, tmux } = await servePane();
    await tmux.run("new-session", "-d", "-t", "work", "-s", "zoo", ";", "rename-window", "shared");
    await expectProjects(api, { project: ["shared · work:0"] });
  });

  test("removes a pane whose shell exits", async () => {
    const { api, attach } = await servePane();
    await (await attach()).type("exit\r");
    await expectProjects(api, { project: [] });
  });
});

describe("projects", () => {
  test("groups a pane under the repository that contains its directory", async () => {
    const { api, tmux } = await servePane();
    await createDirectory(tmux.rootDirectory, "shop", ".git");
    const cwd = await createDirectory(tmux.rootDirectory, "shop", "src", "cart");
    await tmux.createSession({ name: "cart", cwd });
    await expectProjects(api, { project: ["bash · work:0"], shop: ["bash · cart:0"] });
  });

  test("moves a session when its shell changes directory", async () => {
    const { api, tmux, attach } = await servePane();
    await createDirectory(tmux.rootDirectory, "notes");
    await (await attach()).type("cd ../notes\r");
    await expectProjects(api, { notes: ["bash · work:0"] });
  });

  test("adds the parent directory to project names that collide", async () => {
    const tmux = await startTestTmux();
    for (const name of ["a", "b"]) {
      await tmux.createSession({
        name,
        cwd: await createDirectory(tmux.rootDirectory, name, "api"),
      });
    }
    const { api } = await startTestBackend(tmux);
    await expectProjects(api, { "a/api": ["bash · a:0"], "b/api": ["bash · b:0"] });
  });
});

describe("configured projects", () => {
  test("lists one that has no pane", async () => {
    const tmux = await startTestTmux();
    await createDirectory(tmux.rootDirectory, "docs");
    const configPath = path.join(tmux.rootDirectory, "panehop.json");
    await writeFile(configPath, JSON.stringify({ projects: ["docs"] }));

    const { api } = await startTestBackend({ ...tmux, configPath });

    await expectProjects(api, { docs: [], project: ["bash · 0:0"] });
  });
});

describe("session management", () => {
  const HOSTILE_TEXT = "#(touch marker) #{pid} $(touch marker) '\" ; kill-server ;";

  test("creates a session in a directory whose name holds tmux and shell syntax", async () => {
    const { api, tmux, paneId } = await servePane();
    const directory = await createDirectory(tmux.rootDirectory, "#{pid} 'a';");
    await tmux.run("send-keys", "-t", paneId, "cd ../#*", "Enter");
    await expectProjects(api, { "#{pid} 'a';": ["bash · work:0"] });
    const projectId = (await api.getProjects()).projects[0].id;

    const session = await api.createSession({ requestId: "r1", projectId, kind: "terminal" });

    expect(session.projectId).toBe(projectId);
    const directories = await tmux.run("list-panes", "-a", "-F", "#{pane_current_path}");
    expect(directories).toBe(`${directory}\n${directory}\n`);
  });

  test("keeps a title with tmux and shell syntax as text", async () => {
    const { api, tmux, sessionId } = await servePane();

    await api.renameSession(sessionId, { title: HOSTILE_TEXT });

    await expectProjects(api, { project: [HOSTILE_TEXT] });
    expect(existsSync(path.join(tmux.directory, "marker"))).toBe(false);
  });

  test("keeps a title after the dev server restarts", async () => {
    const { api, tmux, sessionId, close } = await servePane();
    await api.renameSession(sessionId, { title: "Migration" });
    await close();

    await expectProjects((await startTestBackend(tmux)).api, { project: ["Migration"] });
  });

  test("creates one session for a request that is repeated after a restart", async () => {
    const { api, tmux, close } = await servePane();
    const projectId = (await api.getProjects()).projects[0].id;
    const request = { requestId: HOSTILE_TEXT, projectId, kind: "terminal" } as const;
    const { id } = await api.createSession(request);
    await close();

    const session = await (await startTestBackend(tmux)).api.createSession(request);

    expect(session.id).toBe(id);
  });

  test("reports that it keeps request ids", async () => {
    const { api } = await servePane();
    expect(await api.getHealth()).toMatchObject({ keepsRequestIds: true });
  });

  test("ends only the pane of the session", async () => {
    const { api, tmux, paneId, sessionId } = await servePane();
    const otherPaneId = await tmux.run("split-window", "-t", paneId, "-P", "-F", "#{pane_id}");

    await api.endSession(sessionId);

    expect(await tmux.run("list-panes", "-a", "-F", "#{pane_id}")).toBe(otherPaneId);
  });
});

describe("tmux server", () => {
  afterEach(() => jest.restoreAllMocks());

  /** Starts the backend on a socket whose server has exited, with `env` as its environment. */
  async function startWithoutServer(env: object = {}) {
    const tmux = await startTestTmux();
    await tmux.run("kill-server");
    await waitUntil(() => expect(tmux.run("list-sessions")).rejects.toThrow("no server running"));
    const baseEnv = { PATH: process.env.PATH, HOME: tmux.homeDirectory, SHELL: "/bin/sh" };
    jest.replaceProperty(process, "env", { ...baseEnv, ...env } as never);
    return { tmux, ...(await startTestBackend(tmux)) };
  }

  test("starts a tmux server with a shell in the directory if none is running", async () => {
    const { api } = await startWithoutServer();
    await expectProjects(api, { project: [expect.stringMatching(/sh · 0:0$/)] });
  });

  test("does not pass the access token to a tmux server that it starts", async () => {
    const { tmux } = await startWithoutServer({ PANEHOP_TOKEN: "secret" });
    expect(await tmux.run("show-environment", "-g")).not.toContain("secret");
  });

  test("does not pass what npm run adds to the environment", async () => {
    const PATH = `/app/node_modules/.bin:/npm/node-gyp-bin:${process.env.PATH}`;
    const npmEnv = { npm_execpath: "npm", PATH, EDITOR: "vi", INIT_CWD: "/app" };
    const { tmux } = await startWithoutServer(npmEnv);

    expect(await tmux.run("show-environment", "-g")).not.toMatch(/^(EDITOR=|\w+=\/app\b)/m);
  });

  test("removes every session when the tmux server exits during an attachment", async () => {
    const { api, tmux, attach } = await servePane();
    await attach();
    await tmux.run("kill-server");
    await expectProjects(api, { project: [] });
  });

  test("gives a pane of a new tmux server a new session id", async () => {
    const { api, tmux, sessionId } = await servePane();
    await tmux.run("kill-server");
    await waitUntil(() => tmux.run("new-session", "-d", "exec cat"));

    await expect(api.endSession(sessionId)).rejects.toMatchObject({ code: "notFound" });
    await expectProjects(api, { project: ["cat · 0:0"] });
  });

  test("leaves no control client attached after it closes", async () => {
    const { tmux, attach, close } = await servePane();
    await attach();
    await close();
    await waitUntil(async () => expect(await tmux.run("list-clients")).toBe(""));
  });

  test("names tmux as the missing program when it is not on PATH", async () => {
    await expect(startWithoutServer({ PATH: "" })).rejects.toThrow("tmux was not found on PATH");
  });
});

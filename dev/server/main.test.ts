import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { startTestTmux } from "../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../test/support/wait-until";
import { TEST_TOKEN } from "./test-token";

const children: ChildProcess[] = [];

afterEach(() => {
  for (const child of children.splice(0)) child.kill();
});

function runMain(argv: string[], env = {}) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", path.join(__dirname, "main.ts"), ...argv],
    {
      env: { ...process.env, PANEHOP_TOKEN: "", ...env },
    },
  );
  children.push(child);
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  const exited = once(child, "close").then(([exitCode]) => ({ exitCode, output }));
  return { child, exited, getOutput: () => output };
}

/** Resolves to the address and token that the process prints. */
async function startMain(...argv: string[]) {
  const main = runMain(["--port", "0", ...argv]);
  await waitUntil(() => expect(main.getOutput()).toMatch(/Access token.*\n/));
  const [, url, token] = main.getOutput().match(/Server address +(\S+)\nAccess token +(\S+)/)!;
  return { ...main, url: url!, token: token! };
}

async function startTmuxMain() {
  const tmux = await startTestTmux();
  await tmux.createSession();
  return startMain("--tmux", "--tmux-socket", tmux.socketPath);
}

function fetchProjects(url: string, token: string) {
  return fetch(`${url}/projects`, { headers: { Authorization: `Bearer ${token}` } });
}

test("serves the sample data at the address and token that it prints", async () => {
  const { url, token } = await startMain();

  const { projects } = await (await fetchProjects(url, token)).json();

  expect(projects[0].name).toBe("payments-api");
});

test("serves tmux sessions with --tmux", async () => {
  const { url, token } = await startTmuxMain();

  const { projects } = await (await fetchProjects(url, token)).json();

  expect(projects).toMatchObject([{ name: "project", sessionCount: 1 }]);
});

test("refuses the test token with --tmux", async () => {
  const { url } = await startTmuxMain();

  expect((await fetchProjects(url, TEST_TOKEN)).status).toBe(401);
});

test.each([
  ["scripted", () => startMain()],
  ["tmux", startTmuxMain],
])("the %s backend exits with status 0 on SIGINT", async (_name, start) => {
  const { child, exited } = await start();

  child.kill("SIGINT");

  expect((await exited).exitCode).toBe(0);
});

test("names a port that is in use", async () => {
  const { port } = new URL((await startMain()).url);

  expect(await runMain(["--port", port]).exited).toEqual({
    exitCode: 1,
    output: `Port ${port} on 127.0.0.1 is in use. Stop the other process or pass --port.\n`,
  });
});

test("says that tmux is missing", async () => {
  const { socketPath, homeDirectory } = await startTestTmux();

  const { exited } = runMain(["--tmux", "--tmux-socket", socketPath], { PATH: homeDirectory });

  expect(await exited).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^tmux was not found/),
  });
});

test("prints the usage for an unknown option", async () => {
  expect(await runMain(["--verbose"]).exited).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/--verbose[^]*Options:/),
  });
});

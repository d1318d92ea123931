import { mkdir, mkdtemp, realpath, rm, symlink, writeFile } from "node:fs/promises";
import { homedir, tmpdir } from "node:os";
import path from "node:path";

import { readServerConfig } from "./server-config";

const ACCOUNT = { label: "Work", agentType: "codex", homeDirectory: "~/.codex-work" };

let directory: string;

beforeEach(async () => {
  directory = await realpath(await mkdtemp(path.join(tmpdir(), "panehop-config-")));
});

afterEach(() => rm(directory, { recursive: true }));

async function readConfig(content: object | string) {
  const configPath = path.join(directory, "panehop.json");
  await writeFile(configPath, typeof content === "string" ? content : JSON.stringify(content));
  return readServerConfig(configPath);
}

test("resolves a project relative to the file and through symbolic links", async () => {
  await mkdir(path.join(directory, "shop"));
  await symlink("shop", path.join(directory, "link"));
  const { projects } = await readConfig({ projects: ["link/"] });
  expect(projects).toEqual([path.join(directory, "shop")]);
});

test("expands ~ in a home directory, which need not exist", async () => {
  const { accounts } = await readConfig({ accounts: [ACCOUNT] });
  expect(accounts[0].homeDirectory).toBe(path.join(homedir(), ".codex-work"));
});

test.each([
  ["invalid JSON", "{ projects: [] }", /Cannot read .*panehop\.json/],
  ["a misspelled key", { project: [] }, /Unrecognized key: "project"/],
  ["a missing project", { projects: ["gone"] }, /gone is not a directory\s+→ at projects\[0\]/],
  ["an unknown agent", { accounts: [{ ...ACCOUNT, agentType: "x" }] }, /accounts\[0\]\.agentType/],
  ["a repeated label", { accounts: [ACCOUNT, { ...ACCOUNT, label: " Work " }] }, /same label/],
])("names the cause of %s", async (_name, content, message) => {
  await expect(readConfig(content)).rejects.toThrow(message);
});

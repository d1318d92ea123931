import { access, writeFile } from "node:fs/promises";
import path from "node:path";

import { attachSlowTerminal, openSlowTerminal } from "./support/terminal/slow-terminal";
import { startTestTmux } from "./support/tmux/tmux-backend";
import { waitUntil } from "./support/wait-until";

const REPORT = 'echo; echo "got $secret"';
/** The terminal driver echoes until the file `go` exists. */
const LATE_READ = `printf 'Wait: '; until [[ -e go ]]; do sleep 0.05; done
  stty -echo; touch hidden; read secret; stty echo`;

/** Opens a terminal in whose directory `./ask` runs `script`, which must read `$secret`. */
async function openWithScript(script: string) {
  const terminal = await openSlowTerminal();
  const { tmux, paneId } = terminal.pane;
  const { directory } = tmux;
  await writeFile(path.join(directory, "ask"), `#!/bin/bash\n${script}\n${REPORT}\n`, {
    mode: 0o755,
  });
  return {
    ...terminal,
    directory,
    typeOnDesktop: (keys: string) => tmux.run("send-keys", "-t", paneId, "-l", keys),
    waitUntilEchoIsOff: () =>
      waitUntil(async () => expect(await terminal.getTtySettings()).toMatch(/ -echo /)),
  };
}

/** Types a password whose first keys echo, and resolves to every text that was drawn for it. */
async function typeAheadOfLateRead(terminal: Awaited<ReturnType<typeof openWithScript>>) {
  await terminal.waitForScreen(/Wait:$/);
  terminal.takeDrawnTexts();
  terminal.type("hu");
  await terminal.waitForScreen(/Wait: hu$/);
  await writeFile(path.join(terminal.directory, "go"), "");
  await waitUntil(() => access(path.join(terminal.directory, "hidden")));
  terminal.type("nter\r");
  await terminal.waitForScreen(/got hunter/);
  return terminal.takeDrawnTexts();
}

describe("hidden input", () => {
  const MASKED_READ = `printf '\\e[?2004hPassword: '
    while IFS= read -rsn1 key && [[ $key ]]; do secret+=$key; printf '*'; done
    printf '\\e[?2004l'`;

  test.each([
    ["read -s", "read -sp 'Password: ' secret", /Password:$/],
    ["read -s with the shell's own prompt", "read -sp '$ ' secret", /ask\n\$$/],
    [
      "a prompt in raw mode",
      "stty raw -echo; printf 'Passphrase: '; secret=$(head -c 8); stty sane; secret=${secret%?}",
      /Passphrase:$/,
    ],
    ["a masked prompt", `stty -echo; ${MASKED_READ}; stty echo`, /Password:$/],
  ])("is not drawn at %s", async (_name, script, prompt) => {
    const terminal = await openWithScript(script);
    await terminal.runCommand("./ask");
    await terminal.waitForScreen(prompt);
    terminal.takeDrawnTexts();
    terminal.type("*hunter\r");
    await terminal.waitForScreen(/got \*hunter/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });

  test.each([
    ["the same prompt", "-p 'Value: '"],
    ["the same prompt in a line editor", "-e -p 'Value: '"],
    ["an empty prompt", ""],
  ])("is not drawn at %s straight after an echoing line", async (_name, options) => {
    const terminal = await openWithScript(`echo Ready; read ${options}; read -s ${options} secret`);
    await terminal.runCommand("./ask");
    await terminal.waitForScreen(options ? /Ready\nValue:$/ : /Ready$/);
    await terminal.runCommand("name");
    await terminal.waitForScreen(options ? /name\nValue:$/ : /name$/);
    await terminal.waitUntilEchoIsOff();
    terminal.takeDrawnTexts();
    terminal.type("hunter\r");
    await terminal.waitForScreen(/got hunter/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });

  test("is not drawn when it is typed in the same round trip as its command", async () => {
    const terminal = await openWithScript("read -sp 'Password: ' secret");
    terminal.type("./ask\rHUNTER");
    // An Enter that arrives while readline holds the tty stays a CR, which does not end `read`.
    await terminal.waitForScreen(/Password:/);
    terminal.type("\r");
    await terminal.waitForScreen(/got HUNTER/);
    expect(terminal.takeDrawnTexts().join()).not.toMatch(/[A-Z]/);
  });

  test("is not drawn when its first keys echo before the program turns echo off", async () => {
    const terminal = await openWithScript(LATE_READ);
    await terminal.runCommand("./ask");
    expect(await typeAheadOfLateRead(terminal)).toEqual([]);
  });

  test.each([
    ["stty -echo", ": hunter; echo got\r"],
    ["read -esp '$ '; echo got", "hunter\r"],
  ])("is not drawn at the shell's prompt after the command %s", async (command, keys) => {
    const terminal = await openSlowTerminal();
    await terminal.runCommand(command);
    await terminal.waitForScreen(/\n\$$/);
    terminal.takeDrawnTexts();
    terminal.type(keys);
    await terminal.waitForScreen(/\n(\$ )?got\n\$$/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });
});

describe("at the shell's prompt after a script", () => {
  test.each([
    ["leaves echo off", "stty -echo; exit", ": hunter; echo got\r"],
    ["runs read -es with that prompt", "read -esp '$ ' secret", "hunter\r"],
  ])("draws nothing if it %s", async (_name, script, keys) => {
    const terminal = await openWithScript(script);
    await terminal.runCommand("./ask");
    await terminal.waitForScreen(/ask\n\$$/);
    terminal.takeDrawnTexts();
    terminal.type(keys);
    await terminal.waitForScreen(/got.*\n\$$/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });
});

describe("with another tmux client", () => {
  test("draws nothing at the password prompt of a line that it submitted", async () => {
    const terminal = await openWithScript("read -sp 'Password: ' secret");
    terminal.type("./ask");
    await terminal.waitForScreen(/ask$/);
    await terminal.typeOnDesktop("\r");
    await terminal.waitForScreen(/Password:$/);
    terminal.takeDrawnTexts();
    terminal.type("hunter\r");
    await terminal.waitForScreen(/got hunter/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });

  test("does not trust the prompt that follows its command", async () => {
    const terminal = await openWithScript("read -esp '$ ' secret");
    await terminal.typeOnDesktop("PATH=.:$PATH ask\r");
    await terminal.waitForScreen(/ask\n\$$/);
    terminal.takeDrawnTexts();
    terminal.type("hunter\r");
    await terminal.waitForScreen(/got hunter/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });
});

describe("in a nested tmux", () => {
  /** Attaches, in the pane, to a second tmux server that runs `command` or a shell. */
  async function openNestedTmux(command = "") {
    const terminal = await openWithScript(LATE_READ);
    const nestedTmux = await startTestTmux();
    await nestedTmux.createSession({ command, cwd: terminal.directory });
    await terminal.runCommand(`TMUX= tmux -S ${nestedTmux.socketPath} attach`);
    return terminal;
  }

  async function openNestedShell() {
    const terminal = await openNestedTmux();
    await terminal.waitForScreen(/^\$$/);
    return terminal;
  }

  test("draws keys at the shell's prompt after one echo", async () => {
    const terminal = await openNestedShell();
    terminal.type("g");
    await terminal.waitForScreen(/^\$ g$/);
    terminal.type("it");
    expect(terminal.getPredictedText()).toBe("it");
  });

  test("draws nothing that is typed ahead of a password prompt", async () => {
    const terminal = await openNestedShell();
    await terminal.runCommand("./ask");
    expect(await typeAheadOfLateRead(terminal)).toEqual([]);
  });

  test("draws nothing that is typed ahead in a session that was already running", async () => {
    const terminal = await openNestedTmux("./ask; exec cat");
    expect(await typeAheadOfLateRead(terminal)).toEqual([]);
  });

  test("draws nothing that is typed ahead on a phone that attaches during the command", async () => {
    const first = await openNestedShell();
    await first.runCommand("./ask");
    await first.waitForScreen(/Wait:$/);
    const second = { ...first, ...(await attachSlowTerminal(first.pane)) };
    expect(await typeAheadOfLateRead(second)).toEqual([]);
  });
});

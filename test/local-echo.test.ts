import { writeFile } from "node:fs/promises";
import path from "node:path";

import { openSlowTerminal } from "./support/terminal/slow-terminal";
import { waitUntil } from "./support/wait-until";

const REPORT = 'echo; echo "got $secret"';

/** Opens a terminal in whose directory `./ask` runs `script`, which must read `$secret`. */
async function openWithScript(script: string) {
  const terminal = await openSlowTerminal();
  const { directory } = terminal.pane.tmux;
  await writeFile(path.join(directory, "ask"), `#!/bin/bash\n${script}\n${REPORT}\n`, {
    mode: 0o755,
  });
  return {
    ...terminal,
    createFile: (name: string) => writeFile(path.join(directory, name), ""),
    waitUntilEchoIsOff: () =>
      waitUntil(async () => expect(await terminal.getTtySettings()).toMatch(/ -echo /)),
  };
}

describe("at a shell prompt", () => {
  test("draws keys before they are sent back", async () => {
    const terminal = await openSlowTerminal();
    terminal.type("git pusj\x7fh");
    expect(terminal.getPredictedText()).toBe("git push");
  });

  test("keeps predictions out of the buffer and the selection", async () => {
    const terminal = await openSlowTerminal();
    terminal.type("git");
    await terminal.waitForScreen(/\$ git$/);
    terminal.type("hub");
    terminal.page.selection.selectWordAt({ rowIndex: 1, columnIndex: 3 });
    expect(terminal.page.selection.getText()).toBe("git");
  });

  test("follows the echo across a line wrap", async () => {
    const terminal = await openSlowTerminal();
    terminal.type("a".repeat(48));
    await terminal.waitForScreen(/a{48}/);
    terminal.type("b");
    expect(terminal.getPredictedText()).toBe("b");
  });

  test("removes predictions during an outage, and shows each key once after it", async () => {
    const terminal = await openSlowTerminal();
    terminal.network.setOutage(true);
    terminal.type("git");
    await waitUntil(() => expect(terminal.getPredictedText()).toBe(""));
    terminal.network.resetConnections();
    terminal.network.setOutage(false);
    await terminal.waitForScreen(/\$ git$/);
    expect(terminal.getPredictedText()).toBe("");
  });
});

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
    const terminal = await openWithScript(
      "printf 'Wait: '; until [[ -e go ]]; do sleep 0.05; done; read -s secret",
    );
    await terminal.runCommand("./ask");
    await terminal.waitForScreen(/Wait:$/);
    terminal.takeDrawnTexts();
    terminal.type("hu");
    await terminal.waitForScreen(/Wait: hu$/);
    await terminal.createFile("go");
    await terminal.waitUntilEchoIsOff();
    terminal.type("nter\r");
    await terminal.waitForScreen(/got hunter/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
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

describe("in vim", () => {
  async function openVim() {
    const terminal = await openSlowTerminal();
    await writeFile(path.join(terminal.pane.tmux.directory, "notes"), "llama\n");
    await terminal.runCommand("vim -u NONE -N -n notes");
    await terminal.waitForScreen(/^llama\n~/);
    terminal.takeDrawnTexts();
    return terminal;
  }

  async function openVimInInsertMode() {
    const terminal = await openVim();
    terminal.type("A");
    await terminal.waitForScreen(/INSERT/);
    terminal.type("s");
    await terminal.waitForScreen(/^llamas/);
    return terminal;
  }

  test("draws nothing in normal mode, even when l moves the cursor over an l", async () => {
    const terminal = await openVim();
    const { emulator } = terminal.page.viewport.getLiveScrollback();
    terminal.type("l");
    await waitUntil(() => expect(emulator.getCursor().columnIndex).toBe(1));
    terminal.type("0wbxx");
    await terminal.waitForScreen(/^ama/);
    expect(terminal.takeDrawnTexts()).toEqual([]);
  });

  test("draws keys in insert mode after one echo", async () => {
    const terminal = await openVimInInsertMode();
    terminal.type(" eat");
    expect(terminal.getPredictedText()).toBe(" eat");
  });

  test("draws nothing that is typed straight after Esc", async () => {
    const terminal = await openVimInInsertMode();
    terminal.type(" eat\x1b0xx");
    await terminal.waitForScreen(/^amas eat/);
    expect(terminal.takeDrawnTexts().join()).not.toMatch(/[0x]/);
  });
});

import { writeFile } from "node:fs/promises";
import path from "node:path";

import { openSlowTerminal } from "./support/terminal/slow-terminal";
import { waitUntil } from "./support/wait-until";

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

describe("in vim", () => {
  async function openVim(options = "") {
    const terminal = await openSlowTerminal();
    await writeFile(path.join(terminal.pane.tmux.directory, "notes"), "llama\n");
    await terminal.runCommand(`vim -u NONE -N -n ${options} notes`);
    await terminal.waitForScreen(/^llama\n~/);
    terminal.takeDrawnTexts();
    return terminal;
  }

  async function openVimInInsertMode(options?: string) {
    const terminal = await openVim(options);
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

  test("draws nothing that is typed straight after a jk that is mapped to Esc", async () => {
    const terminal = await openVimInInsertMode("-c 'imap jk <Esc>' -c 'set notimeout'");
    terminal.type(" eatjk0xx");
    await terminal.waitForScreen(/^amas eat/);
    expect(terminal.takeDrawnTexts().join()).not.toMatch(/[k0x]/);
  });
});

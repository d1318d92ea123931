import {
  createEchoTerminal,
  createTrustedTerminal,
  LINE_END,
  PROMPT,
  ROUND_TRIP_MS,
} from "../../../../test/support/terminal/local-echo";
import { ECHO_TIMEOUT_MARGIN_MS, MIN_ROUND_TRIP_MS } from "./local-echo";

const ECHO_TIMEOUT_MS = 2 * ROUND_TRIP_MS + ECHO_TIMEOUT_MARGIN_MS;

jest.useFakeTimers();

describe("starting to predict", () => {
  test("draws nothing at a new prompt before an echo", () => {
    const terminal = createEchoTerminal();
    terminal.print(PROMPT);
    terminal.type("git");
    expect(terminal.getTypedText()).toBe("");
  });

  test("draws the pending keys after one echo", () => {
    const terminal = createEchoTerminal();
    terminal.print(PROMPT);
    terminal.type("git");
    terminal.print("g");
    expect(terminal.getTypedText()).toBe("it");
  });

  test.each(["$ ", "dev@box:~# ", "box% ", "~/api main ❯ ", "➜  api ", "~> ", "日本語 $ "])(
    "draws the first key at the prompt %j once it has echoed",
    (text) => {
      const terminal = createTrustedTerminal({ prompt: `\x1b[?2004h${text}` });
      terminal.type("g");
      expect(terminal.getTypedText()).toBe("g");
    },
  );

  test.each([
    ["completion", "\t\r"],
    ["a history entry", "\x1b[A\r"],
    ["Ctrl-C", "\x03"],
  ])("draws the first key at the prompt that follows %s", (_name, keys) => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("l");
    terminal.type(keys);
    terminal.print(LINE_END + PROMPT);
    terminal.type("g");
    expect(terminal.getTypedText()).toBe("g");
  });

  test.each(["git push", "ls src/lib", "git add . -n", "vim deploy.sh"])(
    "draws the first key at the prompt that follows %j",
    (command) => {
      const terminal = createTrustedTerminal();
      terminal.typeWithEcho(command);
      terminal.type("\r");
      terminal.print(LINE_END + PROMPT);
      terminal.type("g");
      expect(terminal.getTypedText()).toBe("g");
    },
  );

  test("draws the first key after zsh, which ends bracketed paste before the line feed", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("ls");
    terminal.type("\r");
    terminal.print(`\x1b[?2004l\r\r\n${PROMPT}`);
    terminal.type("g");
    expect(terminal.getTypedText()).toBe("g");
  });

  test("resumes at the next echo after a jk that is not mapped", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("dij");
    terminal.type("kstra");
    terminal.print("k");
    terminal.print("s");
    expect(terminal.getTypedText()).toBe("tra");
  });

  test("waits for one echo on every line of a shell without bracketed paste", () => {
    const terminal = createTrustedTerminal({ prompt: "$ " });
    terminal.type("git");
    expect(terminal.getTypedText()).toBe("");
    terminal.print("g");
    expect(terminal.getTypedText()).toBe("it");
  });

  test("waits until a repeated character has one possible source", () => {
    const terminal = createEchoTerminal();
    terminal.print(PROMPT);
    terminal.type("test");
    terminal.print("t");
    expect(terminal.getTypedText()).toBe("");
    terminal.print("e");
    expect(terminal.getTypedText()).toBe("st");
  });

  test("resumes after the next echo that follows a completion", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("gi");
    terminal.type("\t");
    terminal.print("t ");
    terminal.type("push");
    terminal.print("p");
    expect(terminal.getTypedText()).toBe("ush");
  });

  test.each([
    ["fast", MIN_ROUND_TRIP_MS - 1],
    ["not live", undefined],
  ])("draws nothing while the link is %s", (_name, roundTripMs) => {
    const { localEcho } = createTrustedTerminal();
    localEcho.recordInput("g", roundTripMs);
    expect(localEcho.getPrediction()).toBeUndefined();
  });
});

describe("drawing", () => {
  test("underlines only the keys that are not confirmed", () => {
    const terminal = createTrustedTerminal();
    terminal.type("git push");
    terminal.print("git pu");
    expect(terminal.getTypedText()).toBe("sh");
  });

  test("moves the cursor past the predicted text", () => {
    const terminal = createTrustedTerminal();
    terminal.type("git");
    expect(terminal.localEcho.getPrediction()?.cursor).toEqual({ rowIndex: 1, columnIndex: 5 });
  });

  test("keeps the keys before Enter until they are confirmed", () => {
    const terminal = createTrustedTerminal();
    terminal.type("ls\r");
    expect(terminal.getTypedText()).toBe("ls");
  });

  test("covers a confirmed character on Backspace", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("gti");
    terminal.type("\x7f\x7fi");
    expect(terminal.getVisibleRow()).toBe("$ gi");
  });

  test("covers the late echo of a character that is already erased", () => {
    const terminal = createTrustedTerminal();
    terminal.type("gt\x7f");
    terminal.print("gt");
    expect(terminal.getVisibleRow()).toBe("$ g");
  });

  test("never erases the prompt", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("g");
    terminal.type("\x7f\x7f\x7f");
    expect(terminal.getVisibleRow()).toBe("$");
  });

  test("gives a wide character two columns", () => {
    const terminal = createTrustedTerminal();
    terminal.type("日a");
    expect(terminal.localEcho.getPrediction()?.cells).toMatchObject([
      { text: "日", columnIndex: 2, columnCount: 2 },
      { text: "a", columnIndex: 4, columnCount: 1 },
    ]);
  });

  test("erases both columns of a wide character", () => {
    const terminal = createTrustedTerminal();
    terminal.typeWithEcho("日本");
    terminal.type("\x7f");
    expect(terminal.localEcho.getPrediction()?.cursor.columnIndex).toBe(4);
  });

  test("stops at a character whose width varies between terminals", () => {
    const terminal = createTrustedTerminal();
    terminal.type("a❤️b");
    expect(terminal.getTypedText()).toBe("a");
  });

  test("wraps to the next row", () => {
    const terminal = createTrustedTerminal({ columnCount: 8 });
    terminal.type("git push");
    expect([terminal.getVisibleRow(1), terminal.getVisibleRow(2)]).toEqual(["$ git pu", "sh"]);
  });

  test("draws wrapped text only once the screen has scrolled to its row", () => {
    const terminal = createTrustedTerminal({ columnCount: 8, rowCount: 2 });
    terminal.type("git push");
    expect(terminal.getTypedText()).toBe("git pu");
    terminal.print("git pu \r");
    expect(terminal.getVisibleRow()).toBe("sh");
  });

  test("shifts the text after a cursor in mid-line, and leaves a right prompt", () => {
    const terminal = createEchoTerminal();
    terminal.print(`${PROMPT}g push    9:41\r$ `);
    terminal.type("log");
    terminal.print("lg push\r$ l");
    expect(terminal.getVisibleRow()).toBe("$ logg push 9:41");
  });

  test("overwrites a suggestion without shifting it", () => {
    const terminal = createTrustedTerminal();
    terminal.type("git");
    terminal.print("g\x1b[90mit push\x1b[m\x1b[7D");
    expect(terminal.getVisibleRow()).toBe("$ git push");
  });

  test("survives a repaint of the same line", () => {
    const terminal = createTrustedTerminal();
    terminal.type("git");
    terminal.print("\r\x1b[K$ \x1b[31mg\x1b[m");
    expect(terminal.getTypedText()).toBe("it");
  });
});

describe("removing a prediction", () => {
  test.each([
    ["a different character", "G"],
    ["a repaint with another prompt", "\r\x1b[Kmain $ "],
    ["output that scrolls the line", "[1]+ Done\r\n".repeat(9)],
    ["the alternate screen", "\x1b[?1049h"],
  ])("removes it on %s", (_name, output) => {
    const terminal = createTrustedTerminal();
    terminal.type("git");
    terminal.print(output);
    expect(terminal.localEcho.getPrediction()).toBeUndefined();
  });

  test("removes it on a snapshot", () => {
    const terminal = createTrustedTerminal();
    terminal.type("git");
    terminal.receiveSnapshot();
    expect(terminal.localEcho.getPrediction()).toBeUndefined();
  });

  test("removes it when no echo arrives, even while typing continues", () => {
    const terminal = createTrustedTerminal();
    terminal.type("g");
    jest.advanceTimersByTime(ECHO_TIMEOUT_MS - 1);
    terminal.type("i");
    jest.advanceTimersByTime(1);
    expect(terminal.localEcho.getPrediction()).toBeUndefined();
    expect(terminal.onExpire).toHaveBeenCalledTimes(1);
  });

  test("stops trusting a prompt at which a first key did not echo", () => {
    const terminal = createTrustedTerminal();
    terminal.type("g\r");
    terminal.print(LINE_END + PROMPT);
    terminal.type("g");
    expect(terminal.getTypedText()).toBe("");
  });

  test("resumes at the first echo after an outage", () => {
    const terminal = createTrustedTerminal();
    terminal.localEcho.recordInput("git", undefined);
    jest.advanceTimersByTime(10 * ECHO_TIMEOUT_MS);
    terminal.print("git");
    terminal.type("hub");
    terminal.print("h");
    expect(terminal.getTypedText()).toBe("ub");
  });
});

import { createCursorLineReader } from "@/lib/terminal/local-echo/cursor-line";
import { createLocalEcho } from "@/lib/terminal/local-echo/local-echo";
import type { Prediction } from "@/lib/terminal/local-echo/prediction";

import { createXterm } from "../../../web/terminal/src/xterm";

export const ROUND_TRIP_MS = 300;
/** What bash prints when it starts to read a line, and when it accepts one. */
export const PROMPT = "\x1b[?2004h$ ";
export const LINE_END = "\r\n\x1b[?2004l\r";

/** Returns the underlined text. */
export function getTypedText(prediction: Prediction | undefined) {
  return (prediction?.cells ?? []).map(({ text, isTyped }) => (isTyped ? text : "")).join("");
}

/** Runs local echo over xterm.js. It needs fake timers, which make `print` synchronous. */
export function createEchoTerminal({ columnCount = 40, rowCount = 5 } = {}) {
  const terminal = createXterm({ columnCount, rowCount }, 1000);
  const readLine = createCursorLineReader(terminal, () => terminal.buffer.normal.baseY);
  const onExpire = jest.fn();
  const localEcho = createLocalEcho(readLine(), onExpire);

  function print(text: string) {
    terminal.write(text);
    jest.advanceTimersByTime(1);
    localEcho.recordOutput(readLine());
  }

  const type = (data: string) => localEcho.recordInput(data, ROUND_TRIP_MS);

  return {
    localEcho,
    onExpire,
    print,
    type,
    /** Types each character and prints its echo. */
    typeWithEcho(text: string) {
      for (const character of text) {
        type(character);
        print(character);
      }
    },
    receiveSnapshot: () => localEcho.recordSnapshot(readLine()),
    getTypedText: () => getTypedText(localEcho.getPrediction()),
    /** Returns a row as the user sees it, with the overlay drawn over it. */
    getVisibleRow(y = terminal.buffer.active.cursorY) {
      const rowIndex = terminal.buffer.active.baseY + y;
      const cells = Array.from(terminal.buffer.active.getLine(rowIndex)!.translateToString());
      for (const cell of localEcho.getPrediction()?.cells ?? []) {
        if (cell.rowIndex === rowIndex) cells[cell.columnIndex] = cell.text;
      }
      return cells.join("").trimEnd();
    },
  };
}

/** Returns a terminal at the second prompt of a shell, after one command has echoed at the first. */
export function createTrustedTerminal({ prompt = PROMPT, ...size } = {}) {
  const terminal = createEchoTerminal(size);
  terminal.print(prompt);
  terminal.typeWithEcho("cd");
  terminal.type("\r");
  terminal.print(LINE_END + prompt);
  return terminal;
}

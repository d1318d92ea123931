import { randomUUID } from "node:crypto";

import type { ServerApi } from "@/lib/protocol/server-api";
import type { TerminalFrame, TerminalSnapshot } from "@/lib/protocol/terminal";

import { createXterm } from "../../../web/terminal/src/xterm";

const SCROLLBACK_ROW_COUNT = 1000;

export type TestPhone = Awaited<ReturnType<typeof attachPhone>>;

/** Attaches to a session as the app does, and renders its frames in a headless xterm.js. */
export async function attachPhone(
  api: ServerApi,
  sessionId: string,
  { columnCount = 50, rowCount = 20 } = {},
) {
  const snapshots: TerminalSnapshot[] = [];
  let terminal = createXterm({ columnCount, rowCount }, SCROLLBACK_ROW_COUNT);
  let sequence = 0;

  function handleFrame(frame: TerminalFrame) {
    if (frame.type === "snapshot") {
      snapshots.push(frame);
      terminal = createXterm(frame, SCROLLBACK_ROW_COUNT);
    }
    terminal.write(frame.data);
  }

  /** Resolves to the emulator once it has parsed every frame so far. */
  async function getTerminal() {
    const current = terminal;
    await new Promise<void>((resolve) => current.write("", resolve));
    return current;
  }

  const channel = api.openChannel({ onOpen() {}, onEvent() {}, onClose() {} });
  const request = { sessionId, inputStreamId: randomUUID(), columnCount, rowCount };
  const attachment = await channel.attachTerminal(request, handleFrame);

  return {
    snapshots,
    getTerminal,
    /** Resolves to the screen in the format of `capture-pane -p`. */
    async getScreen() {
      const { buffer, rows } = await getTerminal();
      const getRow = (y: number) =>
        buffer.active.getLine(buffer.active.baseY + y)!.translateToString();
      return Array.from({ length: rows }, (_, y) => `${getRow(y).trimEnd()}\n`).join("");
    },
    type: (data: string) => attachment.sendInput({ sequence: ++sequence, kind: "keys", data }),
    paste: (data: string) => attachment.sendInput({ sequence: ++sequence, kind: "paste", data }),
    resize: attachment.resize,
    detach: attachment.detach,
  };
}

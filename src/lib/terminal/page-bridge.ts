import { fromByteArray } from "base64-js";

import type { TerminalFrame } from "@/lib/protocol/terminal";

import type { PageCommand } from "./page-commands";
import { type PageEvent, parsePageEvent } from "./page-events";

/** The app's end of the messages to and from one load of the terminal page. */
export interface PageBridge {
  /** Holds the command until the page is ready. */
  sendCommand(command: PageCommand): void;
  /** Resolves when the page has rendered the frame, or the bridge is closed. */
  sendFrame(frame: TerminalFrame): Promise<void>;
  /** Throws if `message` is not a valid event. */
  receiveMessage(message: string): PageEvent;
  close(): void;
}

export function createPageBridge(postMessage: (message: string) => void): PageBridge {
  const unrenderedFrames = new Map<number, () => void>();
  /** Undefined from the time that the page is ready until the bridge is closed. */
  let pendingCommands: PageCommand[] | undefined = [];
  let nextFrameId = 1;

  function sendCommand(command: PageCommand): void {
    if (pendingCommands) pendingCommands.push(command);
    else postMessage(JSON.stringify(command));
  }

  return {
    sendCommand,
    sendFrame: (frame) =>
      new Promise((resolve) => {
        const frameId = nextFrameId++;
        unrenderedFrames.set(frameId, resolve);
        sendCommand({ ...frame, frameId, data: fromByteArray(frame.data) });
      }),
    receiveMessage(message) {
      const event = parsePageEvent(message);
      if (event.type === "ready") {
        const commands = pendingCommands ?? [];
        pendingCommands = undefined;
        for (const command of commands) sendCommand(command);
      } else if (event.type === "rendered") {
        unrenderedFrames.get(event.frameId)?.();
        unrenderedFrames.delete(event.frameId);
      }
      return event;
    },
    close() {
      pendingCommands = [];
      for (const resolve of unrenderedFrames.values()) resolve();
      unrenderedFrames.clear();
    },
  };
}

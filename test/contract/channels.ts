import type { ServerEvent } from "@/lib/protocol/events";
import type { ServerApi } from "@/lib/protocol/server-api";
import type { TerminalAttachRequest, TerminalFrame } from "@/lib/protocol/terminal";

import { addCleanup } from "../support/cleanup";
import { waitUntil } from "../support/wait-until";
import type { ContractServer } from "./servers";

/** Resolves to an open channel that records its events. */
export async function openChannel(api: ServerApi) {
  const events: ServerEvent[] = [];
  let channel!: ReturnType<ServerApi["openChannel"]>;
  await new Promise<void>((onOpen, onClose) => {
    channel = api.openChannel({ onOpen, onClose, onEvent: (event) => events.push(event) });
  });
  addCleanup(channel.close);
  return {
    ...channel,
    events,
    waitForEvent: (expected: object) =>
      waitUntil(() => expect(events).toContainEqual(expect.objectContaining(expected))),
  };
}

/** Attaches to the server's terminal on a new channel, and records and acknowledges its frames. */
export async function attachTerminal(
  { api, terminalId }: ContractServer,
  request: Partial<TerminalAttachRequest> = {},
) {
  const channel = await openChannel(api);
  const frames: TerminalFrame[] = [];
  const attaching = channel.attachTerminal(
    { sessionId: terminalId, inputStreamId: "phone", columnCount: 60, rowCount: 20, ...request },
    (frame) => {
      frames.push(frame);
      void attaching.then(({ acknowledgeOutput }) => acknowledgeOutput(frame.offset));
    },
  );
  const attachment = await attaching;

  /** The last snapshot and the output since, with escape sequences. */
  function getText() {
    const startIndex = frames.findLastIndex((frame) => frame.type === "snapshot");
    return Buffer.concat(frames.slice(Math.max(0, startIndex)).map(({ data }) => data)).toString();
  }

  return {
    ...attachment,
    channel,
    frames,
    getText,
    getSnapshot: () => frames.findLast((frame) => frame.type === "snapshot"),
    sendKeys: (sequence: number, data: string) =>
      attachment.sendInput({ sequence, kind: "keys", data }),
    waitForText: (text: string | RegExp) => waitUntil(() => expect(getText()).toMatch(text)),
  };
}

import type { TerminalInput } from "@/lib/protocol/terminal";
import { type InputMessage, MAX_INPUT_PART_LENGTH } from "@/lib/protocol/terminal-messages";

const MIN_PART_LENGTH = 2048;
/** Parts grow while they are acknowledged within this time, which bounds the wait of a ping. */
const TARGET_PART_DURATION_MS = 1200;

/**
 * Sends long input in parts, one at a time. In one message, a large paste on a slow link would
 * block pings until the connection timed out, and be resent indefinitely.
 */
export function createInputSender(
  sendMessage: (message: InputMessage) => Promise<void>,
): (input: TerminalInput) => Promise<void> {
  /** Settles when the last delayed input has been sent. Undefined while no input is delayed. */
  let lastDelayedSend: Promise<unknown> | undefined;

  async function sendParts(input: TerminalInput): Promise<void> {
    let data = input.data;
    let partLength = MIN_PART_LENGTH;
    while (data.length > partLength) {
      const end = isLowSurrogate(data.charCodeAt(partLength)) ? partLength - 1 : partLength;
      const startedAt = Date.now();
      await sendMessage({ ...input, data: data.slice(0, end), isPartial: true });
      data = data.slice(end);
      partLength =
        Date.now() - startedAt < TARGET_PART_DURATION_MS
          ? Math.min(partLength * 2, MAX_INPUT_PART_LENGTH)
          : Math.max(partLength / 2, MIN_PART_LENGTH);
    }
    await sendMessage({ ...input, data });
  }

  return (input) => {
    if (!lastDelayedSend && input.data.length <= MIN_PART_LENGTH) return sendMessage(input);
    const result = (lastDelayedSend ?? Promise.resolve()).then(() => sendParts(input));
    const settlement = Promise.allSettled([result]).then(() => {
      if (lastDelayedSend === settlement) lastDelayedSend = undefined;
    });
    lastDelayedSend = settlement;
    return result;
  };
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

import { getByteLength } from "@/lib/protocol/limits";
import type { TerminalInput } from "@/lib/protocol/terminal";

import { splitKeys } from "../input/key-encoding";

interface QueuedInput extends Omit<TerminalInput, "sequence"> {
  byteCount: number;
  /** Assigned at the first transmission. From then on the server may have applied the input. */
  sequence?: number;
  isInFlight: boolean;
}

/** Holds input from the keystroke until the server acknowledges it. */
export interface InputQueue {
  getByteCount(): number;
  getKeyCount(): number;
  push(kind: TerminalInput["kind"], data: string): void;
  /** Returns the input that the current attachment has not carried yet, and marks it in flight. */
  takeUnsentInputs(): TerminalInput[];
  acknowledge(sequence: number): void;
  /** Removes input that the server refused. */
  remove(sequence: number): void;
  /** Prepares for a new attachment. Returns true if input was dropped that may not have arrived. */
  resume(lastInputSequence: number | null): boolean;
  clear(): void;
}

export function createInputQueue(): InputQueue {
  let inputs: QueuedInput[] = [];
  let lastAssignedSequence = 0;
  let lastAcknowledgedSequence = 0;

  function removeThrough(lastSequence: number): void {
    inputs = inputs.filter(({ sequence }) => sequence === undefined || sequence > lastSequence);
  }

  return {
    getByteCount: () => inputs.reduce((total, input) => total + input.byteCount, 0),
    getKeyCount: () => inputs.reduce((total, input) => total + splitKeys(input.data).length, 0),
    push(kind, data) {
      const byteCount = getByteLength(data);
      const last = inputs.at(-1);
      // Merging turns a full queue into one message instead of thousands.
      if (kind === "keys" && last?.kind === "keys" && last.sequence === undefined) {
        last.data += data;
        last.byteCount += byteCount;
      } else {
        inputs.push({ kind, data, byteCount, isInFlight: false });
      }
    },
    takeUnsentInputs: () =>
      inputs
        .filter((input) => !input.isInFlight)
        .map((input) => {
          input.isInFlight = true;
          input.sequence ??= ++lastAssignedSequence;
          return { sequence: input.sequence, kind: input.kind, data: input.data };
        }),
    acknowledge(sequence) {
      lastAcknowledgedSequence = Math.max(lastAcknowledgedSequence, sequence);
      removeThrough(sequence);
    },
    remove(sequence) {
      inputs = inputs.filter((input) => input.sequence !== sequence);
    },
    resume(lastInputSequence) {
      const previousCount = inputs.length;
      // A sequence below an acknowledged one means that the server lost the stream and began anew.
      const isStreamLost =
        lastInputSequence === null || lastInputSequence < lastAcknowledgedSequence;
      removeThrough(isStreamLost ? lastAssignedSequence : lastInputSequence);
      for (const input of inputs) input.isInFlight = false;
      lastAcknowledgedSequence = lastInputSequence ?? 0;
      // A sequence is never reused, because discarded input may still arrive on an old socket.
      lastAssignedSequence = Math.max(lastAssignedSequence, lastAcknowledgedSequence);
      return isStreamLost && inputs.length < previousCount;
    },
    clear() {
      inputs = [];
    },
  };
}

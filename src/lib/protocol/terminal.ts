import { z } from "zod";

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from "./limits";
import { countSchema, idSchema } from "./records";
import { textSchema } from "./requests";

export const terminalSizeSchema = z.object({
  columnCount: z.int().min(1).max(MAX_COLUMN_COUNT),
  rowCount: z.int().min(1).max(MAX_ROW_COUNT),
});

export const terminalAttachRequestSchema = terminalSizeSchema.extend({
  sessionId: idSchema,
  /** Chosen by the client and kept across reconnections. It scopes `sequence` and `offset`. */
  inputStreamId: idSchema,
  /** The offset of the last frame that the client received. Omitted to request a snapshot. */
  offset: countSchema.optional(),
  /** The client's estimate, which flow control uses until the server has measured its own. */
  roundTripMs: z.number().nonnegative().optional(),
});

export const terminalInputSchema = z.object({
  /** Rises within an input stream, with gaps. The server ignores one not above the last applied. */
  sequence: z.int().positive(),
  kind: z.enum(["keys", "paste"]),
  data: textSchema,
});

export type TerminalSize = z.infer<typeof terminalSizeSchema>;
export type TerminalAttachRequest = z.infer<typeof terminalAttachRequestSchema>;
export type TerminalInput = z.infer<typeof terminalInputSchema>;

/** Replaces the client's buffer. It is also sent whenever the size of the terminal changes. */
export interface TerminalSnapshot extends TerminalSize {
  type: "snapshot";
  offset: number;
  /** Redraws the screen and its modes on a terminal that has just been reset. */
  data: Uint8Array;
  /**
   * The index of the first row that `data` draws, where row 0 is the oldest row of the session.
   * An index is stable until the next snapshot. Omitted if the server keeps no history.
   */
  historyCursor?: number;
  /** The name of the program in the foreground, such as "tmux". Local echo depends on it. */
  foregroundCommand?: string;
}

interface TerminalOutput {
  type: "output";
  /** The position in the session's output stream just after `data`. */
  offset: number;
  data: Uint8Array;
}

export type TerminalFrame = TerminalSnapshot | TerminalOutput;

export interface TerminalAttachment {
  /** The last sequence applied from this input stream, or null if the stream is new to the server. */
  lastInputSequence: number | null;
  /** Resolves when the server has applied the input. Input also reclaims the terminal's size. */
  sendInput(input: TerminalInput): Promise<void>;
  resize(size: TerminalSize): void;
  /** Reports that the frames up to `offset` are rendered, for flow control. */
  acknowledgeOutput(offset: number): void;
  detach(): void;
}

export function isSameSize(first: TerminalSize | undefined, second: TerminalSize): boolean {
  return first?.columnCount === second.columnCount && first.rowCount === second.rowCount;
}

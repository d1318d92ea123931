import { z } from "zod";

import { countSchema } from "./records";
import { terminalAttachRequestSchema, terminalInputSchema } from "./terminal";

// The Socket.IO payloads of a terminal. docs/protocol-terminal.md describes them.

export const TERMINAL_COMPRESSION = "deflate-raw";
/** In UTF-16 code units. With JSON escapes, a part stays under Socket.IO's default limit of 1 MB. */
export const MAX_INPUT_PART_LENGTH = 131_072;

export const attachMessageSchema = terminalAttachRequestSchema.extend({
  attachmentId: z.int(),
  compression: z.string().optional(),
});

export const inputMessageSchema = terminalInputSchema.extend({
  /** True if `data` continues in the next message, which has the same `sequence`. */
  isPartial: z.boolean().optional(),
});

/** A base64 string or a binary attachment, which Node delivers as a Buffer. */
export const frameDataSchema = z.custom<string | ArrayBuffer | Uint8Array>(
  (data) => typeof data === "string" || (typeof data === "object" && data && "byteLength" in data),
  { error: "data must be a base64 string or binary" },
);

/** The size has no upper limit here, because a desktop client may have set it. */
export const snapshotMessageSchema = z.object({
  offset: countSchema,
  columnCount: z.int().positive(),
  rowCount: z.int().positive(),
  historyCursor: countSchema.optional(),
  foregroundCommand: z.string().optional(),
  data: frameDataSchema,
});

export type AttachMessage = z.infer<typeof attachMessageSchema>;
export type InputMessage = z.infer<typeof inputMessageSchema>;
export type FrameData = z.infer<typeof frameDataSchema>;

import { z } from "zod";

import {
  getByteLength,
  MAX_HISTORY_PAGE_SIZE,
  MAX_TEXT_BYTES,
  MAX_TITLE_LENGTH,
  MAX_TRANSCRIPT_PAGE_SIZE,
} from "./limits";
import { idSchema } from "./records";

export const textSchema = z
  .string()
  .min(1)
  .refine((text) => getByteLength(text) <= MAX_TEXT_BYTES, {
    error: `text must be at most ${MAX_TEXT_BYTES} bytes`,
    params: { isTooLarge: true },
  });

const promptSchema = textSchema.refine((text) => /\S/.test(text), {
  error: "text must not be blank",
});

const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

const newSessionSchema = z.object({
  requestId: idSchema,
  projectId: idSchema,
  title: titleSchema.optional(),
});

export const createSessionRequestSchema = z.discriminatedUnion("kind", [
  newSessionSchema.extend({ kind: z.literal("terminal") }),
  newSessionSchema.extend({
    kind: z.literal("agent"),
    agentType: idSchema,
    accountId: idSchema,
    firstPrompt: promptSchema.optional(),
  }),
]);

export const renameRequestSchema = z.object({ title: titleSchema });

export const replyRequestSchema = z.object({ requestId: idSchema, text: promptSchema });

export const answerRequestSchema = z.object({ inputRequestId: idSchema, optionId: idSchema });

/** `before` and `after` are entry ids, both exclusive. With neither, the newest page is returned. */
export const transcriptQuerySchema = z
  .object({
    before: idSchema.optional(),
    after: idSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_TRANSCRIPT_PAGE_SIZE),
  })
  .refine((query) => query.before === undefined || query.after === undefined, {
    error: "before and after must not be combined",
  });

/** Selects the part of an entry's whole text that starts at `offset`, in UTF-16 code units. */
export const entryTextQuerySchema = z.object({
  entryId: idSchema,
  offset: z.coerce.number().int().nonnegative(),
});

/** Selects up to `limit` rows that end just above the row whose index is `cursor`. */
export const historyQuerySchema = z.object({
  cursor: z.coerce.number().int().nonnegative(),
  limit: z.coerce.number().int().min(1).max(MAX_HISTORY_PAGE_SIZE),
});

export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;
export type RenameRequest = z.infer<typeof renameRequestSchema>;
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
export type AnswerRequest = z.infer<typeof answerRequestSchema>;
export type TranscriptQuery = z.infer<typeof transcriptQuerySchema>;
export type EntryTextQuery = z.infer<typeof entryTextQuerySchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

import { z } from "zod";

export const idSchema = z.string().min(1).max(200);
const timestampSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().nonnegative();

export const healthSchema = z.object({
  version: z.string(),
  protocolVersion: z.int(),
  canTranscribe: z.boolean().default(false),
  /** True if a repeated `requestId` is recognised after a restart too. */
  keepsRequestIds: z.boolean().optional(),
});

export const projectSchema = z.object({
  id: idSchema,
  name: z.string(),
  sessionCount: countSchema,
  agentCount: countSchema,
});

const sessionStatusSchema = z.enum(["idle", "running", "needsInput", "finished", "error"]);

const inputRequestSchema = z.object({
  id: idSchema,
  question: z.string(),
  /** The command or other text that the question is about. */
  detail: z.string().optional(),
  /** The first option is the primary one. Empty if the question takes a free-text reply. */
  options: z.array(z.object({ id: idSchema, label: z.string() })),
  /** True if only the terminal can answer the question. `options` is then empty, and a reply is refused. */
  requiresTerminal: z.boolean().optional(),
});

export const sessionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(["terminal", "agent"]),
  title: z.string(),
  agentType: idSchema.optional(),
  accountId: idSchema.optional(),
  status: sessionStatusSchema,
  /** Identifies one status transition: every transition has a different value. */
  statusChangedAt: timestampSchema,
  inputRequest: inputRequestSchema.optional(),
  usesFallbackAccount: z.boolean(),
  lastActivityAt: timestampSchema,
});

export const transcriptEntrySchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  role: z.enum(["user", "agent", "tool"]),
  /** Plain text for a user, Markdown for an agent, and output or a unified diff for a tool. */
  text: z.string(),
  /** Set if `text` is only the start: the length of the whole text, in UTF-16 code units. */
  fullTextLength: countSchema.optional(),
  createdAt: timestampSchema,
  /** `name` is "read", "edit", "run", "search" or any other tool name. */
  tool: z.object({ name: z.string(), summary: z.string() }).optional(),
  /** The `requestId` of the reply that created this entry. */
  requestId: idSchema.optional(),
});

const rateLimitWindowSchema = z.object({
  name: z.string(),
  usedPercent: z.number().min(0).max(100),
  resetsAt: timestampSchema,
});

export const accountSchema = z.object({
  id: idSchema,
  label: z.string(),
  agentType: idSchema,
  windows: z.array(rateLimitWindowSchema),
});

export const agentTypeSchema = z.object({ id: idSchema, displayName: z.string() });

export const historyLineSchema = z.object({
  /** One screen row with SGR sequences. It starts from default attributes and has no line break. */
  text: z.string(),
  /** True if this row continues the previous row. */
  isWrapped: z.boolean().optional(),
});

export type Health = z.infer<typeof healthSchema>;
export type Project = z.infer<typeof projectSchema>;
export type SessionStatus = z.infer<typeof sessionStatusSchema>;
export type InputRequest = z.infer<typeof inputRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type TranscriptEntry = z.infer<typeof transcriptEntrySchema>;
export type RateLimitWindow = z.infer<typeof rateLimitWindowSchema>;
export type Account = z.infer<typeof accountSchema>;
export type AgentType = z.infer<typeof agentTypeSchema>;
export type HistoryLine = z.infer<typeof historyLineSchema>;

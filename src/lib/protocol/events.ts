import { z } from "zod";

import {
  countSchema,
  idSchema,
  projectSchema,
  sessionSchema,
  transcriptEntrySchema,
} from "./records";
import { EVENTS } from "./routes";

/** `type` is the Socket.IO event name, and the other fields are its payload. */
export const serverEventSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal(EVENTS.sessionUpdated),
    revision: countSchema,
    session: sessionSchema,
  }),
  z.object({ type: z.literal(EVENTS.sessionRemoved), revision: countSchema, sessionId: idSchema }),
  z.object({
    type: z.literal(EVENTS.projectUpdated),
    revision: countSchema,
    project: projectSchema,
  }),
  z.object({ type: z.literal(EVENTS.projectRemoved), revision: countSchema, projectId: idSchema }),
  z.object({ type: z.literal(EVENTS.transcriptAppended), entry: transcriptEntrySchema }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;

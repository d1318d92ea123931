// The page parses its script at every opening, and full zod would be a third of it. The app imports
// only the type from this module, which keeps a second copy of zod out of the phone bundles.
import * as z from "zod/mini";

const screenShape = { columnCount: z.int(), rowCount: z.int() };

const historyPageSchema = z.object({
  lines: z.array(z.object({ text: z.string(), isWrapped: z.optional(z.boolean()) })),
  nextCursor: z.optional(z.int()),
});

/** From the app to the page. `data` is base64. */
const pageCommandSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("snapshot"),
    frameId: z.int(),
    ...screenShape,
    historyCursor: z.optional(z.int()),
    foregroundCommand: z.optional(z.string()),
    data: z.string(),
  }),
  z.object({ type: z.literal("output"), frameId: z.int(), data: z.string() }),
  /** Input that the link accepted, as text, for local echo. Only a live link has `roundTripMs`. */
  z.object({ type: z.literal("input"), data: z.string(), roundTripMs: z.optional(z.number()) }),
  z.object({
    type: z.literal("restoreScreen"),
    screen: z.object({ ...screenShape, text: z.string() }),
  }),
  z.object({ type: z.literal("setFontSize"), fontSize: z.number() }),
  /** The height that a notice covers. The last rows move above it, and the grid keeps its size. */
  z.object({ type: z.literal("setBottomInset"), height: z.number() }),
  z.object({ type: z.literal("scrollToBottom") }),
  z.object({ type: z.literal("endSession") }),
  /** `page` is null if the request failed. */
  z.object({ type: z.literal("history"), requestId: z.int(), page: z.nullable(historyPageSchema) }),
]);

export type PageCommand = z.infer<typeof pageCommandSchema>;

export function parsePageCommand(message: string): PageCommand {
  return pageCommandSchema.parse(JSON.parse(message));
}

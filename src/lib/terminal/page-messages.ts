// The namespace import lets the page's bundler drop the rest of zod. Metro would resolve
// "zod/mini" to CommonJS, and bundle a second copy.
import * as z from "zod";

const screenShape = { columnCount: z.int(), rowCount: z.int() };

const savedScreenSchema = z.object({ ...screenShape, text: z.string() });

const viewStateSchema = z.object({
  isScrolled: z.boolean(),
  historyStatus: z.enum(["idle", "loading", "failed", "outdated"]),
});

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
    data: z.string(),
  }),
  z.object({ type: z.literal("output"), frameId: z.int(), data: z.string() }),
  /** Input that the link accepted, as text, for local echo. Only a live link has `roundTripMs`. */
  z.object({ type: z.literal("input"), data: z.string(), roundTripMs: z.optional(z.number()) }),
  z.object({ type: z.literal("restoreScreen"), screen: savedScreenSchema }),
  z.object({ type: z.literal("setFontSize"), fontSize: z.number() }),
  z.object({ type: z.literal("scrollToBottom") }),
  /** `page` is null if the request failed. */
  z.object({ type: z.literal("history"), requestId: z.int(), page: z.nullable(historyPageSchema) }),
]);

/** From the page to the app. */
const pageEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("rendered"), frameId: z.int(), isApplicationCursorMode: z.boolean() }),
  z.object({ type: z.literal("screenSaved"), screen: savedScreenSchema }),
  z.object({ type: z.literal("viewChanged"), view: viewStateSchema }),
  z.object({
    type: z.literal("historyRequested"),
    requestId: z.int(),
    cursor: z.int(),
    limit: z.int(),
  }),
  z.object({ type: z.literal("tapped") }),
  z.object({ type: z.literal("linkTapped"), url: z.string().check(z.regex(/^https?:\/\//i)) }),
  z.object({ type: z.literal("selectionStarted") }),
  z.object({ type: z.literal("copyRequested"), text: z.string() }),
  z.object({ type: z.literal("pinched"), fontSize: z.int() }),
  z.object({
    type: z.literal("wheel"),
    direction: z.enum(["up", "down"]),
    stepCount: z.int(),
    columnIndex: z.int(),
    rowIndex: z.int(),
    isSgrEncoding: z.boolean(),
  }),
]);

/** The visible rows of a terminal. `text` draws them, with their colours, on an empty screen. */
export type SavedScreen = z.infer<typeof savedScreenSchema>;
export type ViewState = z.infer<typeof viewStateSchema>;
export type PageCommand = z.infer<typeof pageCommandSchema>;
export type PageEvent = z.infer<typeof pageEventSchema>;

export function parsePageCommand(message: string): PageCommand {
  return pageCommandSchema.parse(JSON.parse(message));
}

export function parsePageEvent(message: string): PageEvent {
  return pageEventSchema.parse(JSON.parse(message));
}

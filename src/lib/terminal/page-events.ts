import { z } from "zod";

const savedScreenSchema = z.object({ columnCount: z.int(), rowCount: z.int(), text: z.string() });

const viewStateSchema = z.object({
  isScrolled: z.boolean(),
  historyStatus: z.enum(["idle", "loading", "failed", "outdated"]),
});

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
  z.object({ type: z.literal("linkTapped"), url: z.string().regex(/^https?:\/\//i) }),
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
export type PageEvent = z.infer<typeof pageEventSchema>;

export function parsePageEvent(message: string): PageEvent {
  return pageEventSchema.parse(JSON.parse(message));
}

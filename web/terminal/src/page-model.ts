import { toByteArray } from "base64-js";

import type { HistoryPage } from "@/lib/protocol/server-api";
import type { TerminalSize } from "@/lib/protocol/terminal";
import { MIN_FONT_SIZE } from "@/lib/terminal/grid";
import { createLocalEcho, type LocalEcho } from "@/lib/terminal/local-echo/local-echo";
import type { PageCommand } from "@/lib/terminal/page-commands";
import type { PageEvent } from "@/lib/terminal/page-events";

import { createEmulator } from "./emulator";
import { createHistoryLoader, type HistoryLoader } from "./history-loader";
import { createScrollback, type HistoryFetcher, type Scrollback } from "./scrollback";
import { createSelection, type Selection } from "./selection";
import { createViewport, type Viewport } from "./viewport";

/** The app's copy of the screen may be this old. A shorter interval costs CPU during a flood. */
const SAVE_INTERVAL_MS = 250;
/** Hides the cursor, and turns mouse reporting off so that a swipe scrolls the history. */
const END_SESSION_SEQUENCE = "\x1b[?25l\x1b[?1000l";

export type EventPoster = (event: PageEvent) => void;

interface Frame {
  frameId: number;
  data: string;
  foregroundCommand?: string;
}

export interface PageModel {
  viewport: Viewport;
  selection: Selection;
  historyLoader: HistoryLoader;
  localEcho: LocalEcho;
  handleCommand(command: PageCommand): Promise<void>;
  dispose(): void;
}

/** The page's state and logic, without the DOM. */
export function createPageModel(postEvent: EventPoster): PageModel {
  // The scrollback that output goes to. The viewport receives it once its snapshot is parsed.
  let latest = createScrollback(createEmulator({ columnCount: 1, rowCount: 1 }));
  const viewport = createViewport(latest, MIN_FONT_SIZE);
  const selection = createSelection(viewport);
  const historyLoader = createHistoryLoader(viewport);
  const localEcho = createLocalEcho(latest.emulator.readCursorLine(), viewport.update);
  const historyRequests = new Map<number, (page: HistoryPage | null) => void>();
  let nextRequestId = 1;
  let reportedView = "";
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const fetchHistory: HistoryFetcher = (query) =>
    new Promise((resolve) => {
      const requestId = nextRequestId++;
      historyRequests.set(requestId, resolve);
      postEvent({ type: "historyRequested", requestId, ...query });
    });

  /** A new emulator starts with a clean parser, and leaves the old rows to a scrolled view. */
  function startScrollback(size: TerminalSize, historyCursor?: number): Scrollback {
    const { columnCount, rowCount } = size;
    const emulator = createEmulator({ columnCount, rowCount }, historyCursor);
    latest = createScrollback(emulator, historyCursor === undefined ? undefined : fetchHistory);
    return latest;
  }

  async function writeData(
    scrollback: Scrollback,
    data: Uint8Array,
    foregroundCommand?: string,
  ): Promise<void> {
    await scrollback.emulator.write(data);
    if (scrollback !== latest) return;
    const line = scrollback.emulator.readCursorLine();
    if (scrollback === viewport.getLiveScrollback()) localEcho.recordOutput(line);
    else localEcho.recordSnapshot(line, foregroundCommand);
    viewport.setLiveScrollback(scrollback);
  }

  async function writeFrame(
    scrollback: Scrollback,
    { frameId, data, foregroundCommand }: Frame,
  ): Promise<void> {
    await writeData(scrollback, toByteArray(data), foregroundCommand);
    const { isApplicationCursorMode } = scrollback.emulator.getModes();
    postEvent({ type: "rendered", frameId, isApplicationCursorMode });
    saveTimer ??= setTimeout(saveScreen, SAVE_INTERVAL_MS);
  }

  function saveScreen(): void {
    saveTimer = undefined;
    postEvent({ type: "screenSaved", screen: viewport.getLiveScrollback().emulator.saveScreen() });
  }

  async function handleCommand(command: PageCommand): Promise<void> {
    switch (command.type) {
      case "snapshot":
        return writeFrame(startScrollback(command, command.historyCursor), command);
      case "output":
        return writeFrame(latest, command);
      case "input":
        localEcho.recordInput(command.data, command.roundTripMs);
        return viewport.update();
      case "restoreScreen": {
        const { screen } = command;
        return writeData(startScrollback(screen), new TextEncoder().encode(screen.text));
      }
      case "setFontSize":
        return viewport.setFontSize(command.fontSize);
      case "setBottomInset":
        return viewport.setBottomInset(command.height);
      case "endSession":
        return writeData(latest, new TextEncoder().encode(END_SESSION_SEQUENCE));
      case "scrollToBottom":
        selection.clear();
        return viewport.scrollToBottom();
      case "history":
        historyRequests.get(command.requestId)?.(command.page);
        historyRequests.delete(command.requestId);
    }
  }

  viewport.subscribe(() => {
    const view = { isScrolled: viewport.isScrolled(), historyStatus: historyLoader.getStatus() };
    if (JSON.stringify(view) === reportedView) return;
    reportedView = JSON.stringify(view);
    postEvent({ type: "viewChanged", view });
  });

  return {
    viewport,
    selection,
    historyLoader,
    localEcho,
    handleCommand,
    dispose() {
      clearTimeout(saveTimer);
      localEcho.dispose();
    },
  };
}

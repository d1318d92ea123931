import type { TerminalWebViewHandle } from "@/adapters/terminal-web-view";
import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import type { LruMap } from "@/lib/lru-map";
import type { HistoryQuery } from "@/lib/protocol/requests";
import type { TerminalFrame } from "@/lib/protocol/terminal";
import { createPageBridge, type PageBridge } from "@/lib/terminal/page-bridge";
import type { PageCommand } from "@/lib/terminal/page-commands";
import type { PageEvent, SavedScreen, ViewState } from "@/lib/terminal/page-events";
import type { ServerContext } from "@/state/server/server-context";
import { createValue, type ReadonlyValue } from "@/state/value";

const INITIAL_VIEW: ViewState = { isScrolled: false, historyStatus: "idle" };

/** The page in a terminal's WebView, across reloads. */
export interface TerminalPageStore {
  /** Changes when the WebView must be mounted again. */
  loadCount$: ReadonlyValue<number>;
  view$: ReadonlyValue<ViewState>;
  subscribeToEvents: (listener: (event: PageEvent) => void) => Unsubscribe;
  setWebView: (webView: TerminalWebViewHandle | null) => void;
  receiveMessage: (message: string) => void;
  /** Replaces a page whose content process has ended. */
  reload: () => void;
  sendCommand: (command: PageCommand) => void;
  sendFrame: (frame: TerminalFrame) => Promise<void>;
  setFontSize: (fontSize: number) => void;
  setBottomInset: (height: number) => void;
}

interface TerminalPageOptions {
  context: ServerContext;
  sessionId: string;
  savedScreens: LruMap<SavedScreen>;
  /** The new page has only the saved screen, and needs a snapshot. */
  onReload: () => void;
}

export function createTerminalPageStore(options: TerminalPageOptions): TerminalPageStore {
  const { context, sessionId, savedScreens } = options;
  const events = createEmitter<PageEvent>();
  const loadCount$ = createValue(1);
  const view$ = createValue(INITIAL_VIEW);
  let webView: TerminalWebViewHandle | null = null;
  let fontSize: number | undefined;
  let bottomInset = 0;
  let bridge = openBridge();

  function openBridge(): PageBridge {
    const nextBridge = createPageBridge((message) => webView?.postMessage(message));
    const screen = savedScreens.get(sessionId);
    if (fontSize !== undefined) nextBridge.sendCommand({ type: "setFontSize", fontSize });
    if (bottomInset > 0) nextBridge.sendCommand({ type: "setBottomInset", height: bottomInset });
    if (screen) nextBridge.sendCommand({ type: "restoreScreen", screen });
    return nextBridge;
  }

  async function answerHistoryRequest(requestId: number, query: HistoryQuery): Promise<void> {
    const requestBridge = bridge;
    // The page reports the failure through `view$`, if the missing rows come into view.
    const page = await context.request((api) => api.getHistory(sessionId, query)).catch(() => null);
    requestBridge.sendCommand({ type: "history", requestId, page });
  }

  function handleEvent(event: PageEvent): void {
    if (event.type === "viewChanged") view$.set(event.view);
    if (event.type === "screenSaved") savedScreens.set(sessionId, event.screen);
    if (event.type === "historyRequested") {
      void answerHistoryRequest(event.requestId, { cursor: event.cursor, limit: event.limit });
    }
    events.emit(event);
  }

  return {
    loadCount$,
    view$,
    subscribeToEvents: events.subscribe,
    setWebView(handle) {
      webView = handle;
    },
    receiveMessage(message) {
      try {
        handleEvent(bridge.receiveMessage(message));
      } catch (error) {
        context.toasts.showError(error);
      }
    },
    reload() {
      bridge.close();
      bridge = openBridge();
      view$.set(INITIAL_VIEW);
      loadCount$.set(loadCount$.peek() + 1);
      options.onReload();
    },
    sendCommand: (command) => bridge.sendCommand(command),
    sendFrame: (frame) => bridge.sendFrame(frame),
    setFontSize(nextFontSize) {
      fontSize = nextFontSize;
      bridge.sendCommand({ type: "setFontSize", fontSize });
    },
    setBottomInset(height) {
      bottomInset = height;
      bridge.sendCommand({ type: "setBottomInset", height });
    },
  };
}

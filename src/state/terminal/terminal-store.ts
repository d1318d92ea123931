import type { Unsubscribe } from "@/lib/emitter";
import type { LruMap } from "@/lib/lru-map";
import { type Dimensions, getGridSize } from "@/lib/terminal/grid";
import { createTerminalLink, type TerminalLinkStatus } from "@/lib/terminal/link/terminal-link";
import type { SavedScreen } from "@/lib/terminal/page-events";
import type { ServerContext } from "@/state/server/server-context";
import { createValue, type ReadonlyValue } from "@/state/value";

import { createTerminalInputStore, type TerminalInputStore } from "./terminal-input-store";
import { createTerminalPageStore, type TerminalPageStore } from "./terminal-page-store";

/** The keyboard changes the layout on every frame of its animation. The server gets the last one. */
const RESIZE_DELAY_MS = 150;
/** How long input that is in flight when the screen is left has to be acknowledged. */
export const INPUT_WARNING_DELAY_MS = 4000;

/** One open terminal screen. */
export interface TerminalStore {
  /** Unique to this store. It also names the input stream. */
  id: string;
  linkStatus$: ReadonlyValue<TerminalLinkStatus>;
  page: TerminalPageStore;
  input: TerminalInputStore;
  setLayout: (view: Dimensions, fontSize: number) => void;
  /** Keeps the terminal attached while the app is in the foreground, until every caller unsubscribes. */
  activate: () => Unsubscribe;
  discardQueuedInput: () => void;
}

export function createTerminalStore(
  context: ServerContext,
  sessionId: string,
  savedScreens: LruMap<SavedScreen>,
): TerminalStore {
  const { adapters, connection, toasts } = context;
  const id = adapters.createUuid();
  const link = createTerminalLink({
    connection,
    sessionId,
    inputStreamId: id,
    onFrame: (frame) => page.sendFrame(frame),
    onInputLost: () => toasts.showToast("Your last keys may not have arrived. Check the screen."),
  });
  const page = createTerminalPageStore({
    context,
    sessionId,
    savedScreens,
    onReload: link.requestSnapshot,
  });
  const input = createTerminalInputStore({ link, page, toasts });
  const linkStatus$ = createValue(link.getStatus());
  link.subscribeToStatus((status) => {
    linkStatus$.set(status);
    if (status.state === "ended") page.sendCommand({ type: "endSession" });
  });

  let layout: { view: Dimensions; fontSize: number } | undefined;
  let activationCount = 0;
  let resizeTimer: ReturnType<typeof setTimeout> | undefined;

  function updateAttachment(): void {
    clearTimeout(resizeTimer);
    if (layout && activationCount > 0 && adapters.lifecycle.isForeground()) {
      link.attach(getGridSize(layout.view, layout.fontSize));
    } else {
      link.detach();
    }
  }

  /** A lost connection has the state `live` until a probe times out, so the screen cannot always ask first. */
  function scheduleInputWarning(): void {
    if (!link.hasPendingInput()) return;
    setTimeout(() => {
      if (activationCount > 0 || !link.hasPendingInput()) return;
      toasts.showToast("Your last keys may not have arrived. Check the terminal.");
    }, INPUT_WARNING_DELAY_MS);
  }

  return {
    id,
    linkStatus$,
    page,
    input,
    setLayout(view, fontSize) {
      if (fontSize !== layout?.fontSize) page.setFontSize(fontSize);
      layout = { view, fontSize };
      if (link.getStatus().state === "detached") return updateAttachment();
      clearTimeout(resizeTimer);
      resizeTimer = setTimeout(updateAttachment, RESIZE_DELAY_MS);
    },
    activate() {
      activationCount++;
      updateAttachment();
      // Each activation needs a listener of its own, because an emitter holds a function once.
      const unsubscribe = adapters.lifecycle.subscribe(() => updateAttachment());
      return () => {
        unsubscribe();
        activationCount--;
        updateAttachment();
        scheduleInputWarning();
      };
    },
    discardQueuedInput() {
      link.discardQueuedInput();
      input.resetField();
    },
  };
}

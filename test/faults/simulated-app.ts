import type { Adapters } from "@/adapters/adapters";
import { parsePageCommand } from "@/lib/terminal/page-commands";
import { createRuntime } from "@/state/runtime";
import type { ServerStore } from "@/state/server/server-store";

import { createPageModel } from "../../web/terminal/src/page-model";
import { getVisibleLines } from "../support/terminal/terminal-page";

export const VIEW_SIZE = { width: 390, height: 510 };
export const FONT_SIZE = 13;

/** One process of the app, without views. After `kill`, it reaches neither storage nor a server. */
export function launchApp(adapters: Adapters, onToast: (message: string) => void) {
  let isAlive = true;
  const runtime = createRuntime({
    ...adapters,
    fetch: (input, init) => (isAlive ? adapters.fetch(input, init) : new Promise(() => {})),
    storage: {
      ...adapters.storage,
      openStore(storeId) {
        const store = adapters.storage.openStore(storeId);
        return {
          ...store,
          set: (key, value) => isAlive && store.set(key, value),
          remove: (key) => isAlive && store.remove(key),
        };
      },
    },
  });
  const stores = runtime.stores$.peek();
  // `message$` does not change when a toast repeats.
  stores.toasts.showToast = (message) => isAlive && onToast(message);

  return {
    ...stores,
    kill() {
      isAlive = false;
      runtime.dispose();
    },
  };
}

/** Does what the Transcript screen and the Terminal screen above it do with their stores. */
export function openSessionScreens(server: ServerStore, sessionId: string) {
  const closeTranscript = server.transcripts.openTranscript(sessionId);
  const transcript = server.transcripts.getTranscript(sessionId)!;
  const terminal = server.terminals.createTerminal(sessionId);
  let page = loadPage();
  terminal.setLayout(VIEW_SIZE, FONT_SIZE);
  const deactivate = terminal.activate();

  function loadPage() {
    let isLoaded = true;
    const postEvent = (event: object) =>
      isLoaded && terminal.page.receiveMessage(JSON.stringify(event));
    const model = createPageModel(postEvent);
    model.viewport.setSize(VIEW_SIZE);
    terminal.page.setWebView({
      postMessage: (message) => void model.handleCommand(parsePageCommand(message)),
    });
    postEvent({ type: "ready" });
    return {
      model,
      unload() {
        isLoaded = false;
        terminal.page.setWebView(null);
        model.dispose();
      },
    };
  }

  return {
    server,
    sessionId,
    transcript,
    terminal,
    getTerminalLines: () => getVisibleLines(page.model),
    reloadPage() {
      page.unload();
      terminal.page.reload();
      page = loadPage();
    },
    close() {
      deactivate();
      page.unload();
      closeTranscript();
    },
  };
}

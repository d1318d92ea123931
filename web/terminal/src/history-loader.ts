import type { ViewState } from "@/lib/terminal/page-events";

import type { Viewport } from "./viewport";

export interface HistoryLoader {
  /** Is "idle" whenever every visible row is present, so that prefetching shows no indicator. */
  getStatus(): ViewState["historyStatus"];
  /** Allows the next request after a failure. */
  retry(): void;
}

/** Fetches history around a scrolled view, one request at a time. */
export function createHistoryLoader(viewport: Viewport): HistoryLoader {
  let state: "idle" | "loading" | "failed" = "idle";

  /** True if the server has reflowed or cleared its history since the snapshot that is displayed. */
  function isOutdated(): boolean {
    const displayed = viewport.getScrollback().emulator;
    const live = viewport.getLiveScrollback().emulator;
    return (
      live.size.columnCount !== displayed.size.columnCount ||
      live.getScreenIndex() + live.size.rowCount <= displayed.getScreenIndex()
    );
  }

  async function loadPage(): Promise<void> {
    state = "loading";
    const result = await viewport.getScrollback().loadPageNear(viewport.getVisibleRange());
    state = result === "failed" ? "failed" : "idle";
    if (result !== "complete") viewport.update();
  }

  viewport.subscribe(() => {
    if (state === "idle" && viewport.isScrolled() && !isOutdated()) void loadPage();
  });

  return {
    getStatus() {
      if (viewport.getScrollback().isRangeLoaded(viewport.getVisibleRange())) return "idle";
      if (isOutdated()) return "outdated";
      return state === "failed" ? "failed" : "loading";
    },
    retry() {
      if (state === "failed") state = "idle";
    },
  };
}

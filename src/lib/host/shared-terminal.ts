import { ApiError } from "@/lib/protocol/api-error";
import { isSameSize, type TerminalFrame, type TerminalSize } from "@/lib/protocol/terminal";
import { createTaskQueue } from "@/lib/task-queue";

import type { BackendTerminal, TerminalListener } from "./backend";
import { createOutputLog } from "./output-log";

/** One client's view of a terminal. */
export interface Viewer {
  readonly inputStreamId: string;
  readonly channelId: number;
  readonly onFrame: (frame: TerminalFrame) => void;
  size: TerminalSize;
  /** Only a `live` viewer receives output. A `stale` one is waiting for a snapshot. */
  state: "attaching" | "stale" | "live";
}

/** One backend terminal and its viewers. Asynchronous operations run in the order of their calls. */
export interface SharedTerminal {
  findViewer(inputStreamId: string): Viewer | undefined;
  hasViewers(): boolean;
  /** Replaces the viewer of the same input stream at once, and resolves after the first frame. */
  addViewer(viewer: Viewer, offset: number | undefined): Promise<void>;
  removeViewer(viewer: Viewer): void;
  resize(viewer: Viewer, size: TerminalSize): void;
  /** Runs `write` at the viewer's size. */
  runInput(viewer: Viewer, write: (terminal: BackendTerminal) => Promise<void>): Promise<void>;
  close(): void;
}

export function createSharedTerminal(
  openTerminal: (listener: TerminalListener) => Promise<BackendTerminal>,
  reportError: (error: unknown) => void,
): SharedTerminal {
  const viewers = new Map<string, Viewer>();
  const log = createOutputLog();
  const enqueue = createTaskQueue();
  let backendTerminal: BackendTerminal | undefined;
  let screenSize: TerminalSize | undefined;
  let sizeOwnerId: string | undefined;
  let isSnapshotScheduled = false;
  let isClosed = false;

  const listener: TerminalListener = {
    onOutput(data) {
      log.append(data);
      const frame = { type: "output", offset: log.getEndOffset(), data } as const;
      for (const viewer of getViewers("live")) viewer.onFrame(frame);
      // Retries a capture that failed, which would otherwise leave its viewers frozen.
      scheduleSnapshot();
    },
    onInvalidate() {
      log.clear();
      screenSize = undefined;
      for (const viewer of getViewers("live")) viewer.state = "stale";
      scheduleSnapshot();
    },
  };

  function getViewers(state: Viewer["state"]): Viewer[] {
    return Array.from(viewers.values()).filter((viewer) => viewer.state === state);
  }

  function runTask(task: (terminal: BackendTerminal) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (isClosed) throw new ApiError("notFound", "the terminal is closed");
      backendTerminal ??= await openTerminal(listener);
      await task(backendTerminal);
    });
  }

  function runInBackground(task: (terminal: BackendTerminal) => Promise<void>): void {
    enqueue(async () => {
      if (backendTerminal && !isClosed) await task(backendTerminal);
    }).catch((error: unknown) => {
      // An operation that was running when its session ended is expected to fail.
      if (!isClosed) reportError(error);
    });
  }

  function scheduleSnapshot(): void {
    if (isSnapshotScheduled || getViewers("stale").length === 0) return;
    isSnapshotScheduled = true;
    runInBackground((terminal) => {
      isSnapshotScheduled = false;
      return sendSnapshot(terminal);
    });
  }

  async function sendSnapshot(terminal: BackendTerminal): Promise<void> {
    if (getViewers("stale").length === 0) return;
    await terminal.captureScreen((screen) => {
      screenSize = { columnCount: screen.columnCount, rowCount: screen.rowCount };
      for (const viewer of getViewers("stale")) {
        viewer.state = "live";
        viewer.onFrame({ ...screen, type: "snapshot", offset: log.getEndOffset() });
      }
    });
  }

  async function acquireSize(terminal: BackendTerminal, viewer: Viewer): Promise<void> {
    if (!viewers.has(viewer.inputStreamId)) return;
    sizeOwnerId = viewer.inputStreamId;
    await terminal.setSize(viewer.size);
  }

  async function transferSize(terminal: BackendTerminal): Promise<void> {
    if (sizeOwnerId === undefined || viewers.has(sizeOwnerId)) return;
    const newestViewer = Array.from(viewers.values()).pop();
    if (newestViewer) return acquireSize(terminal, newestViewer);
    sizeOwnerId = undefined;
    await terminal.releaseSize();
  }

  return {
    findViewer: (inputStreamId) => viewers.get(inputStreamId),
    hasViewers: () => viewers.size > 0,
    addViewer(viewer, offset) {
      // Attaching again for a snapshot must not take the size from a desktop client.
      const isSizeUnchanged = isSameSize(viewers.get(viewer.inputStreamId)?.size, viewer.size);
      viewers.set(viewer.inputStreamId, viewer);
      return runTask(async (terminal) => {
        if (!isSizeUnchanged) await acquireSize(terminal, viewer);
        if (viewers.get(viewer.inputStreamId) !== viewer) return;
        const data = offset === undefined ? undefined : log.read(offset);
        viewer.state = data ? "live" : "stale";
        if (data?.length) viewer.onFrame({ type: "output", offset: log.getEndOffset(), data });
        await sendSnapshot(terminal);
      });
    },
    removeViewer(viewer) {
      viewers.delete(viewer.inputStreamId);
      runInBackground(transferSize);
    },
    resize(viewer, size) {
      viewer.size = size;
      runInBackground((terminal) => acquireSize(terminal, viewer));
    },
    runInput: (viewer, write) =>
      runTask(async (terminal) => {
        const hasSize = sizeOwnerId === viewer.inputStreamId && isSameSize(screenSize, viewer.size);
        if (!hasSize) await acquireSize(terminal, viewer);
        await write(terminal);
      }),
    close() {
      isClosed = true;
      viewers.clear();
      // Queued, because openTerminal may still be pending.
      enqueue(async () => backendTerminal?.close()).catch(reportError);
    },
  };
}

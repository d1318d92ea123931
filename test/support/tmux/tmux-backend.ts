import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { createTmuxBackend } from "../../../dev/server/tmux/tmux-backend";
import { addCleanup } from "../cleanup";
import { waitUntil } from "../wait-until";
import { startTmux } from "./tmux";
import { attachPhone } from "./tmux-phone";

export async function startTestTmux(options?: Parameters<typeof startTmux>[0]) {
  const tmux = await startTmux(options);
  addCleanup(tmux.close);
  return tmux;
}

export async function startTestBackend(options: Parameters<typeof createTmuxBackend>[0]) {
  const backend = await createTmuxBackend(options);
  addCleanup(backend.close);
  return backend;
}

/**
 * Serves a private tmux server with one 50 × 20 pane, until the end of the test. The pane runs a
 * shell, unless `isRaw` is set: then it shows what `print` writes, and records its input.
 */
export async function servePane({ isRaw = false, historyLimit = 50_000 } = {}) {
  const tmux = await startTestTmux({ historyLimit });
  const inputPath = path.join(tmux.rootDirectory, "input");
  const command = isRaw ? `stty raw -echo; exec cat > ${inputPath}` : "";
  const paneId = await tmux.createSession({ name: "work", command, columnCount: 50, rowCount: 20 });
  const readInput = () => readFile(inputPath, "utf8");
  if (isRaw) await waitUntil(readInput);
  const [sessionId, ttyPath] = await Promise.all([
    tmux.getSessionId(paneId),
    tmux.getFormat(paneId, "#{pane_tty}"),
  ]);
  const { socketPath, directory } = tmux;
  const { api, close } = await startTestBackend({ socketPath, directory });

  return {
    tmux,
    api,
    close,
    paneId,
    sessionId,
    readInput,
    print: (data: string | Uint8Array) => writeFile(ttyPath, data),
    capture: (...options: string[]) => tmux.capturePane(paneId, ...options),
    getSize: () => tmux.getFormat(paneId, "#{pane_width}x#{pane_height}"),
    attach: (size?: Parameters<typeof attachPhone>[2]) => attachPhone(api, sessionId, size),
  };
}

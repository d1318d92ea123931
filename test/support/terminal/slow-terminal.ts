import { execFileSync } from "node:child_process";
import { constants, open } from "node:fs/promises";

import { createConnection } from "@/lib/client/connection";
import { createNetworkServerApi } from "@/lib/client/network-server-api";
import { createTerminalLink } from "@/lib/terminal/link/terminal-link";
import { createPageBridge } from "@/lib/terminal/page-bridge";
import { parsePageCommand } from "@/lib/terminal/page-commands";

import { startLinkSimulator } from "../../../dev/link-simulator/link-simulator";
import { startServer } from "../../../dev/server/server";
import { TEST_TOKEN } from "../../../dev/server/test-token";
import { createPageModel } from "../../../web/terminal/src/page-model";
import { addCleanup } from "../cleanup";
import { servePane } from "../tmux/tmux-backend";
import { waitUntil } from "../wait-until";
import { getTypedText } from "./local-echo";
import { getVisibleLines } from "./terminal-page";

const PROFILE = { roundTripMs: 150, bitsPerSecond: 400_000 };

/** Opens bash in a private tmux, and returns at the second prompt, where the first key is predicted. */
export async function openSlowTerminal() {
  const terminal = await attachSlowTerminal(await servePane());
  await terminal.waitForScreen(/^\$$/);
  await terminal.runCommand("cd .");
  await terminal.waitForScreen(/\n\$$/);
  return terminal;
}

/** Connects the app's client and page to `pane` through a slow link. */
export async function attachSlowTerminal(pane: Awaited<ReturnType<typeof servePane>>) {
  const server = await startServer({ api: pane.api, token: TEST_TOKEN, port: 0 });
  addCleanup(server.close);
  const network = await startLinkSimulator(server.url, PROFILE);
  addCleanup(network.close);
  const getToken = async () => TEST_TOKEN;
  const connection = createConnection(
    createNetworkServerApi({ baseUrl: network.url, getToken, fetch, onInvalidRecord: jest.fn() }),
  );
  addCleanup(connection.stop);

  const page = createPageModel((event) => bridge.receiveMessage(JSON.stringify(event)));
  addCleanup(page.dispose);
  const bridge = createPageBridge((message) => void page.handleCommand(parsePageCommand(message)));
  bridge.receiveMessage(JSON.stringify({ type: "ready" }));
  page.viewport.setSize({ width: 1000, height: 1000 });
  const drawnTexts = new Set<string>();
  const getPredictedText = () => getTypedText(page.localEcho.getPrediction());
  page.viewport.subscribe(() => getPredictedText() && drawnTexts.add(getPredictedText()));

  const link = createTerminalLink({
    connection,
    sessionId: pane.sessionId,
    inputStreamId: "phone",
    onFrame: bridge.sendFrame,
    onInputLost: jest.fn(),
  });
  addCleanup(link.detach);

  /** Sends each character as a key of its own, without waiting. */
  function type(text: string) {
    for (const data of text) {
      link.sendInput("keys", data);
      const { state, roundTripMs } = link.getStatus();
      bridge.sendCommand({ type: "input", data, ...(state === "live" && { roundTripMs }) });
    }
  }

  const getScreenText = () => getVisibleLines(page).join("\n");
  const waitForScreen = (pattern: RegExp) =>
    waitUntil(() => expect(getScreenText()).toMatch(pattern));

  /** Types `command`, and submits it once it has echoed. */
  async function runCommand(command: string) {
    for (const part of [command.slice(0, 1), command.slice(1)]) {
      const expected = getScreenText().replace(/\s/g, "") + part.replace(/\s/g, "");
      type(part);
      await waitUntil(() => expect(getScreenText().replace(/\s/g, "")).toBe(expected));
    }
    type("\r");
  }

  connection.start();
  await waitUntil(() => expect(connection.getStatus().state).toBe("connected"));
  link.attach({ columnCount: 50, rowCount: 20 });

  return {
    pane,
    network,
    page,
    type,
    runCommand,
    waitForScreen,
    async getTtySettings() {
      const ttyPath = await pane.tmux.getFormat(pane.paneId, "#{pane_tty}");
      const tty = await open(ttyPath, constants.O_RDONLY | constants.O_NOCTTY);
      try {
        return execFileSync("stty", ["-a"], { stdio: [tty.fd], encoding: "utf8" });
      } finally {
        await tty.close();
      }
    },
    getPredictedText,
    /** Returns every text that was underlined, however briefly, since the previous call. */
    takeDrawnTexts() {
      const texts = [...drawnTexts];
      drawnTexts.clear();
      return texts;
    },
  };
}

import { createConnection } from "@/lib/client/connection";
import { createDemoServer } from "@/lib/demo/demo-server";
import { createToastStore } from "@/state/toast-store";

import { createFakePhone } from "../../../test/fakes/fake-phone";
import { addCleanup } from "../../../test/support/cleanup";
import { INPUT_WARNING_DELAY_MS } from "./terminal-store";
import { createTerminalsStore, PRELOAD_TIMEOUT_MS } from "./terminals-store";

const SESSION_ID = "dotfiles-shell";
const FULL_VIEW = { width: 390, height: 680 };
const SAVED_SCREEN = { columnCount: 47, rowCount: 40, text: "saved" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = () => jest.advanceTimersByTimeAsync(1000);

/** Connects to the demo server, and records what the terminal asks of it in `calls`. */
async function createFixture() {
  const phone = createFakePhone();
  const server = createDemoServer({ isAutoplayEnabled: false });
  const connection = createConnection(server.api);
  addCleanup(server.close);
  addCleanup(connection.stop);
  connection.start();
  await advanceTime();

  const calls: string[] = [];
  const network = { isSilent: false };
  const toasts = createToastStore();
  const channel = connection.getChannel()!;
  const { attachTerminal } = channel;
  channel.attachTerminal = async (request, onFrame) => {
    calls.push(`attach ${request.columnCount}x${request.rowCount}`);
    const attachment = await attachTerminal(request, onFrame);
    return {
      ...attachment,
      sendInput: (input) =>
        network.isSilent ? new Promise(() => {}) : attachment.sendInput(input),
      resize(size) {
        calls.push(`resize ${size.columnCount}x${size.rowCount}`);
        attachment.resize(size);
      },
      detach() {
        calls.push("detach");
        attachment.detach();
      },
    };
  };
  const terminals = createTerminalsStore({
    adapters: phone.adapters,
    connection,
    toasts,
    request: (send) => send(server.api),
  });
  return { phone, network, terminals, toasts, calls };
}

async function openTerminal() {
  const fixture = await createFixture();
  const terminal = fixture.terminals.createTerminal(SESSION_ID);
  const deactivate = terminal.activate();
  terminal.setLayout(FULL_VIEW, 13);
  await advanceTime();
  return { ...fixture, terminal, deactivate };
}

/** Reports the page as ready, and returns the live list of the commands that it receives. */
function loadPage({ page }) {
  const commands = [];
  page.setWebView({ postMessage: (message) => commands.push(JSON.parse(message)) });
  page.receiveMessage(JSON.stringify({ type: "ready" }));
  return commands;
}

function saveScreen(terminals, sessionId: string) {
  const event = { type: "screenSaved", screen: SAVED_SCREEN };
  terminals.createTerminal(sessionId).page.receiveMessage(JSON.stringify(event));
}

describe("attachment", () => {
  test("attaches at its final size before the page has loaded", async () => {
    const { terminal, calls } = await openTerminal();

    expect(calls).toEqual(["attach 47x40"]);
    expect(terminal.linkStatus$.peek().state).toBe("live");
  });

  test("gives the page the frames that arrived while it was loading", async () => {
    const { terminal } = await openTerminal();

    const commands = loadPage(terminal);

    expect(commands.map(({ type }) => type)).toEqual(["setFontSize", "snapshot"]);
  });

  test("sends one resize for all the frames of a keyboard animation", async () => {
    const { terminal, calls } = await openTerminal();

    for (let height = 660; height >= 340; height -= 20) {
      terminal.setLayout({ ...FULL_VIEW, height }, 13);
      await jest.advanceTimersByTimeAsync(16);
    }
    await advanceTime();

    expect(calls).toEqual(["attach 47x40", "resize 47x20"]);
  });

  test("detaches in the background and attaches again in the foreground", async () => {
    const { phone, calls } = await openTerminal();

    phone.setForeground(false);
    phone.setForeground(true);
    await advanceTime();

    expect(calls).toEqual(["attach 47x40", "detach", "attach 47x40"]);
  });

  test("stays detached after it is left during a resize", async () => {
    const { phone, terminal, deactivate, calls } = await openTerminal();
    terminal.setLayout({ ...FULL_VIEW, height: 340 }, 13);

    deactivate();
    phone.setForeground(true);
    await advanceTime();

    expect(calls).toEqual(["attach 47x40", "detach"]);
  });
});

describe("preloading", () => {
  async function preloadTerminal() {
    const fixture = await createFixture();
    fixture.terminals.preloadTerminal(SESSION_ID, FULL_VIEW, 13);
    await advanceTime();
    return fixture;
  }

  function mountScreen(terminals, view = FULL_VIEW) {
    const terminal = terminals.createTerminal(SESSION_ID);
    const deactivate = terminal.activate();
    terminal.setLayout(view, 13);
    return deactivate;
  }

  test("attaches before a screen exists", async () => {
    const { calls } = await preloadTerminal();

    expect(calls).toEqual(["attach 47x40"]);
  });

  test("hands its attachment to the screen", async () => {
    const { terminals, calls } = await preloadTerminal();

    mountScreen(terminals);
    await jest.advanceTimersByTimeAsync(PRELOAD_TIMEOUT_MS);

    expect(calls).toEqual(["attach 47x40"]);
  });

  test("resizes once if the measured size differs from the estimate", async () => {
    const { terminals, calls } = await preloadTerminal();

    mountScreen(terminals, { ...FULL_VIEW, height: 650 });
    await advanceTime();

    expect(calls).toEqual(["attach 47x40", "resize 47x38"]);
  });

  test("detaches as soon as the screen is left", async () => {
    const { terminals, calls } = await preloadTerminal();
    const deactivate = mountScreen(terminals);

    deactivate();

    expect(calls).toEqual(["attach 47x40", "detach"]);
  });

  test("detaches if no screen follows", async () => {
    const { calls } = await preloadTerminal();

    await jest.advanceTimersByTimeAsync(PRELOAD_TIMEOUT_MS);

    expect(calls).toEqual(["attach 47x40", "detach"]);
  });

  test("leaves the channel to a terminal that is open", async () => {
    const { terminals, calls } = await openTerminal();

    terminals.preloadTerminal("dev-server", FULL_VIEW, 13);
    await advanceTime();

    expect(calls).toEqual(["attach 47x40"]);
  });
});

describe("leaving with unacknowledged keys", () => {
  async function typeAndLeave({ terminal, deactivate }) {
    terminal.input.sendKey({ text: "a" });
    deactivate();
    await jest.advanceTimersByTimeAsync(INPUT_WARNING_DELAY_MS);
  }

  test("warns if the connection was lost without a close", async () => {
    const fixture = await openTerminal();
    fixture.network.isSilent = true;

    await typeAndLeave(fixture);

    expect(fixture.toasts.message$.peek()).toContain("keys may not have arrived");
  });

  test("does not warn if they are acknowledged afterwards", async () => {
    const fixture = await openTerminal();

    await typeAndLeave(fixture);

    expect(fixture.toasts.message$.peek()).toBeUndefined();
  });
});

describe("saved screens", () => {
  test("keeps only the recent screens of 100 sessions", async () => {
    const { terminals } = await createFixture();
    const sessionIds = Array.from({ length: 100 }, (_, index) => `session-${index}`);

    for (const sessionId of sessionIds) saveScreen(terminals, sessionId);

    const restoredIds = sessionIds.filter(
      (id) => loadPage(terminals.createTerminal(id)).length > 0,
    );
    expect(restoredIds).toEqual(sessionIds.slice(-32));
  });

  test("drops the screens with the profile", async () => {
    const { terminals } = await createFixture();
    saveScreen(terminals, SESSION_ID);

    terminals.dispose();

    expect(loadPage(terminals.createTerminal(SESSION_ID))).toEqual([]);
  });
});

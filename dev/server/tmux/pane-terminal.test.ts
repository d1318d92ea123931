import { ApiError } from "@/lib/protocol/api-error";

import { servePane, startTestTmux } from "../../../test/support/tmux/tmux-backend";
import type { TestPhone } from "../../../test/support/tmux/tmux-phone";
import { waitUntil } from "../../../test/support/wait-until";
import { listPanes } from "./pane-list";
import { createPaneTerminal } from "./pane-terminal";
import { createTmuxCli } from "./tmux-cli";

function expectText(phone: TestPhone, text: string | RegExp) {
  return waitUntil(async () => expect(await phone.getScreen()).toMatch(text));
}

test("shows the phone's input on a desktop client", async () => {
  const { attach, tmux, paneId } = await servePane();
  // Both clients keep the pane's size, because bash redraws its line when a resize reaches it.
  const desktop = await tmux.attachDesktop(paneId, { columnCount: 50, rowCount: 20 });
  await (await attach()).type("echo $((6*7))\r");
  await waitUntil(async () => expect(await desktop.captureScreen()).toMatch(/^42\b/m));
});

test("shows no output of another pane in the same tmux session", async () => {
  const { attach, tmux, paneId } = await servePane();
  const phone = await attach();
  const otherPaneId = (
    await tmux.run("new-window", "-d", "-t", "work:", "-P", "-F", "#{pane_id}", "seq 300000; cat")
  ).trim();
  await waitUntil(async () => expect(await tmux.capturePane(otherPaneId)).toContain("300000"));

  await phone.type("x");

  await expectText(phone, "$ x");
  expect(await phone.getScreen()).toBe(await tmux.capturePane(paneId));
  expect(phone.snapshots).toHaveLength(1);
});

test("keeps streaming after a desktop client detaches all other clients", async () => {
  const { attach, tmux, paneId } = await servePane();
  const phone = await attach();
  await tmux.run("detach-client", "-s", "work");
  await tmux.run("send-keys", "-t", paneId, "after");
  await expectText(phone, "$ after");
});

test("follows a pane that moves to another tmux session", async () => {
  const { attach, tmux, paneId } = await servePane();
  await tmux.run("new-window", "-d", "-t", "work:");
  await tmux.createSession({ name: "other" });
  const phone = await attach();

  await tmux.run("move-window", "-s", paneId, "-t", "other:");
  await tmux.run("send-keys", "-t", paneId, "moved");

  await expectText(phone, "$ moved");
});

test("interrupts a flood while a desktop client keeps it running", async () => {
  const { attach, tmux, paneId, capture } = await servePane();
  await tmux.attachDesktop(paneId);
  const phone = await attach();
  await phone.type("yes flood\r");
  await expectText(phone, /^flood\nflood/);

  await phone.type("\x03");

  await expectText(phone, /^\$$/m);
  await waitUntil(async () => expect(await phone.getScreen()).toBe(await capture()));
});

test("recovers with a snapshot when tmux drops output for a stalled client", async () => {
  const { attach, tmux, paneId, capture } = await servePane();
  const phone = await attach();
  const [clientName] = (await tmux.run("list-clients", "-F", "#{client_name}")).split("\n");

  const pause = ["refresh-client", "-t", clientName, "-A", `${paneId}:pause`];
  await tmux.run(...pause, ";", "send-keys", "-t", paneId, "echo dropped", "Enter");

  await expectText(phone, /^dropped$/m);
  await waitUntil(async () => expect(await phone.getScreen()).toBe(await capture()));
});

test("does not open a newer tmux server's pane that has the id of a polled one", async () => {
  const [oldServer, newServer] = await Promise.all([startTestTmux(), startTestTmux()]);
  await Promise.all([oldServer.createSession(), newServer.createSession()]);
  const [pane] = await listPanes(createTmuxCli(oldServer.socketPath));
  const terminal = createPaneTerminal({
    tmux: createTmuxCli(newServer.socketPath),
    pane,
    listener: { onOutput: jest.fn(), onInvalidate: jest.fn() },
    getTmuxSessionId: () => Promise.reject(new ApiError("notFound", "the session has ended")),
    reportError: jest.fn(),
    onClose: jest.fn(),
  });
  await expect(terminal.captureScreen(jest.fn())).rejects.toMatchObject({ code: "notFound" });
});

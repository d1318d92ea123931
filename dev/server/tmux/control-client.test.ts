import { EventEmitter } from "node:events";

import { startTestTmux } from "../../../test/support/tmux/tmux-backend";
import { attachControlClient } from "./control-client";
import { createTmuxCli } from "./tmux-cli";

/** A scripted process stands in for tmux, which falls behind only under load. */
async function attachToScriptedTmux() {
  const child = Object.assign(new EventEmitter(), {
    stdin: { write() {} },
    stdout: new EventEmitter(),
  });
  const lateFlags: boolean[] = [];
  const tmux = { spawnClient: () => child, runExclusive: (task) => task() };
  const attachment = attachControlClient(tmux as never, "$0", {
    onOutput: (_paneId, _data, isLate) => lateFlags.push(isLate),
    onNotification() {},
    onExit() {},
  });
  const print = (...lines: string[]) =>
    child.stdout.emit("data", Buffer.from(`${lines.join("\n")}\n`));
  print("%session-changed $0 work");
  return { client: await attachment, lateFlags, print };
}

function formatOutput(ageMs: number, text = "flood ".repeat(400)) {
  return `%extended-output %1 ${ageMs} : ${text}`;
}

test("reports output as late when tmux has a long backlog", async () => {
  const { lateFlags, print } = await attachToScriptedTmux();
  print(formatOutput(100), formatOutput(5000));
  expect(lateFlags).toEqual([false, true]);
});

test("reports a short backlog as late while a reply is queued behind it", async () => {
  const { client, lateFlags, print } = await attachToScriptedTmux();
  void client.run([["list-panes"]]);
  print(formatOutput(0), formatOutput(100));
  expect(lateFlags).toEqual([false, true]);
});

test("does not report a delayed echo as late", async () => {
  const { lateFlags, print } = await attachToScriptedTmux();
  print(formatOutput(500, "a"));
  expect(lateFlags).toEqual([false]);
});

test("answers the next request after an error cancels the rest of a command line", async () => {
  const { client, print } = await attachToScriptedTmux();
  const failed = client.run([["kill-pane"], ["list-panes"]]);
  const next = client.run([["list-panes"]]);

  print("%begin 1 1 1", "can't find pane", "%error 1 1 1", "%begin 1 2 1", "%0", "%end 1 2 1");

  await expect(failed).rejects.toThrow("can't find pane");
  await expect(next).resolves.toEqual([["%0"]]);
});

test("does not crash tmux by connecting a client while another one detaches", async () => {
  const server = await startTestTmux();
  const paneId = await server.createSession();
  const tmux = createTmuxCli(server.socketPath);
  const listener = { onOutput() {}, onNotification() {}, onExit() {} };

  let client = await attachControlClient(tmux, "$0", listener);
  for (let index = 0; index < 100; index++) {
    const attachment = attachControlClient(tmux, "$0", listener);
    client.close();
    client = await attachment;
  }
  client.close();

  expect(await server.capturePane(paneId)).toContain("$");
});

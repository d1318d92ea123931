import { io } from "socket.io-client";

import { createConnection } from "@/lib/client/connection";
import { createNetworkServerApi } from "@/lib/client/network-server-api";
import { createDemoServer } from "@/lib/demo/demo-server";
import { MAX_TEXT_BYTES } from "@/lib/protocol/limits";
import { createTerminalLink } from "@/lib/terminal/link/terminal-link";

import { addCleanup } from "../../../test/support/cleanup";
import { waitUntil } from "../../../test/support/wait-until";
import { startLinkSimulator } from "../../link-simulator/link-simulator";
import { startServer } from "../server";
import { TEST_TOKEN } from "../test-token";

const SIZE = { columnCount: 50, rowCount: 40 };

async function startDemoServer() {
  const demo = createDemoServer({ isAutoplayEnabled: false, hasSampleData: false });
  demo.addProject({ id: "project", name: "Project" });
  for (const id of ["first", "second"]) {
    demo.addSession({ id, projectId: "project", kind: "terminal", title: id });
  }
  const server = await startServer({ api: demo.api, token: TEST_TOKEN, port: 0 });
  addCleanup(demo.close);
  addCleanup(server.close);
  return { demo, url: server.url };
}

describe("with the app's client", () => {
  async function createLiveFixture(profile) {
    const { demo, url } = await startDemoServer();
    const simulator = await startLinkSimulator(url, profile);
    const getToken = async () => TEST_TOKEN;
    const connection = createConnection(
      createNetworkServerApi({ baseUrl: simulator.url, getToken, fetch, onInvalidRecord() {} }),
    );
    addCleanup(simulator.close);
    addCleanup(connection.stop);
    connection.start();

    async function openTerminal(sessionId) {
      const frames = [];
      const link = createTerminalLink({
        connection,
        sessionId,
        inputStreamId: "stream",
        onFrame: async (frame) => void frames.push(frame),
        onInputLost() {},
      });
      addCleanup(link.detach);
      link.attach(SIZE);
      await waitUntil(() => expect(frames).not.toEqual([]));
      const getText = () => Buffer.concat(frames.map(({ data }) => data)).toString();
      return { link, frames, getText };
    }

    const getInput = () => demo.getInputs("first").map(({ data }) => data);
    return {
      demo,
      simulator,
      connection,
      openTerminal,
      getInput,
      ...(await openTerminal("first")),
    };
  }

  test("resumes after a reset with each line once", async () => {
    const { demo, simulator, connection, getText } = await createLiveFixture();

    for (const line of ["<1>", "<2>", "<3>"]) {
      demo.writeOutput("first", line);
      simulator.resetConnections();
      connection.setNetworkAvailable(true);
      await waitUntil(() => expect(getText()).toContain(line));
    }

    expect(getText().match(/<\d>/g)).toEqual(["<1>", "<2>", "<3>"]);
  });

  test("delivers keys once when packets stop without a close", async () => {
    const { simulator, link, getInput } = await createLiveFixture();
    link.sendInput("keys", "a");
    await waitUntil(() => expect(getInput()).toContain("a"));
    simulator.setOutage(true);
    link.sendInput("keys", "b");
    await waitUntil(() => expect(link.getStatus().state).toBe("reconnecting"));
    link.sendInput("keys", "c");

    simulator.setOutage(false);
    await waitUntil(() => expect(getInput()).toContain("c"));

    expect(getInput()).toEqual(["a", "b", "c"]);
  });

  test("applies a paste of 1 MB as one input, before the next key", async () => {
    const { link, getInput } = await createLiveFixture();
    const text = "\0".repeat(MAX_TEXT_BYTES);

    link.sendInput("paste", text);
    link.sendInput("keys", "a");
    await waitUntil(() => expect(getInput().length).toBe(2));

    expect(getInput().map((data) => data.length)).toEqual([MAX_TEXT_BYTES, 1]);
  });

  test("never shows the previous session's output in the next one", async () => {
    const { demo, link, openTerminal } = await createLiveFixture({
      roundTripMs: 100,
      bitsPerSecond: Infinity,
    });

    demo.writeOutput("first", "output of the first");
    link.detach();
    const second = await openTerminal("second");

    expect(second.getText()).not.toContain("output of the first");
  });

  test("ends a flood on a slow link with a snapshot of the last screen", async () => {
    const { demo, frames, getText } = await createLiveFixture({
      roundTripMs: 200,
      bitsPerSecond: 400_000,
    });

    demo.writeOutput("first", `${"flood\r\n".repeat(100_000)}the end`);
    await waitUntil(() => expect(getText()).toContain("the end"));

    expect(frames.at(-1).type).toBe("snapshot");
  });
});

describe("with a plain Socket.IO client", () => {
  const REQUEST = { attachmentId: 1, sessionId: "first", inputStreamId: "stream", ...SIZE };

  async function connect(terminal) {
    const { demo, url } = await startDemoServer();
    const socket = io(url, { auth: { token: TEST_TOKEN, terminal }, forceNew: true });
    addCleanup(() => socket.disconnect());
    const receive = (event) => new Promise((resolve) => socket.once(event, resolve));
    return { demo, socket, receive };
  }

  test("sends uncompressed frames unless compression is offered", async () => {
    const { demo, receive } = await connect(REQUEST);
    await receive("terminal:snapshot");
    const output = receive("terminal:output");

    demo.writeOutput("first", "plain");

    expect(await output).toBe(btoa("plain"));
  });

  test.each([
    [{ columnCount: 501 }, "invalidRequest"],
    [{ sessionId: "missing" }, "notFound"],
  ])("refuses an attach request with %j as %s", async (fields, code) => {
    const { receive } = await connect({ ...REQUEST, ...fields });

    expect(await receive("terminal:attached")).toMatchObject({ attachmentId: 1, error: { code } });
  });

  test("refuses input without an attachment", async () => {
    const { socket } = await connect();

    const input = { sequence: 1, kind: "keys", data: "a" };

    expect(await socket.emitWithAck("terminal:input", input)).toMatchObject({
      error: { code: "conflict" },
    });
  });

  test("refuses parts that add up to more than 1 MB", async () => {
    const { socket, receive } = await connect(REQUEST);
    await receive("terminal:attached");
    const part = { sequence: 1, kind: "paste", data: "a".repeat(600_000), isPartial: true };
    await socket.emitWithAck("terminal:input", part);

    expect(await socket.emitWithAck("terminal:input", part)).toMatchObject({
      error: { code: "tooLarge" },
    });
  });
});

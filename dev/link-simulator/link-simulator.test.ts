import { createSocket } from "node:dgram";
import { once } from "node:events";
import { connect, createServer } from "node:net";

import { addCleanup } from "../../test/support/cleanup";
import { startLinkSimulator } from "./link-simulator";

async function startLink(port) {
  const link = await startLinkSimulator(port);
  addCleanup(link.close);
  return link;
}

async function connectToTcpEchoServer() {
  const server = createServer((socket) => socket.on("error", () => {}).pipe(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => once(server.close(), "close"));
  const link = await startLink(server.address().port);
  const client = connect(link.tcpPort, "127.0.0.1").on("error", () => {});
  addCleanup(() => client.destroy());
  return { link, client };
}

/** The server answers each datagram with the source port that it saw. */
async function connectToUdpServer() {
  const server = createSocket("udp4", (_data, { port, address }) =>
    server.send(String(port).padStart(5), port, address),
  );
  await once(server.bind(0, "127.0.0.1"), "listening");
  const client = createSocket("udp4").bind(0, "127.0.0.1");
  addCleanup(() => server.close());
  addCleanup(() => client.close());
  const link = await startLink(server.address().port);
  async function getSourcePort() {
    client.send("ping", link.udpPort, "127.0.0.1");
    return String((await once(client, "message"))[0]);
  }
  return { link, getSourcePort };
}

test("delivers TCP data in order, across segments and an outage", async () => {
  const { link, client } = await connectToTcpEchoServer();
  const text = Array.from({ length: 2000 }, (_, index) => index).join();

  link.setOutage(true);
  client.end(text);
  link.setOutage(false);

  expect(Buffer.concat(await client.toArray()).toString()).toBe(text);
});

test("closes the client's socket on a reset", async () => {
  const { link, client } = await connectToTcpEchoServer();
  client.write("a");
  await once(client, "data");

  link.resetConnections();
  await new Promise((resolve) => client.on("close", resolve));

  expect(client.destroyed).toBe(true);
});

test("counts datagrams in both directions, with their headers", async () => {
  const { link, getSourcePort } = await connectToUdpServer();

  await getSourcePort();

  expect(link.getByteCount()).toBe(28 + 4 + 28 + 5);
});

test("shows the server another UDP source port after a change of address", async () => {
  const { link, getSourcePort } = await connectToUdpServer();
  const firstPort = await getSourcePort();

  link.changeClientAddress();

  expect(await getSourcePort()).not.toBe(firstPort);
});

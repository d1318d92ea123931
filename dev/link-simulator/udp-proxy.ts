import { createSocket, type RemoteInfo, type Socket } from "node:dgram";
import { once } from "node:events";

import type { PacketQueue } from "./packet-queue";

/** IPv4 and UDP. */
const HEADER_BYTES = 28;

export interface UdpProxy {
  port: number;
  /** Replaces the source port that the target sees. Datagrams to the old one are lost. */
  changeSourcePort(): void;
  close(): void;
}

/** Forwards the datagrams of one client. */
export async function startUdpProxy(
  targetPort: number,
  uplink: PacketQueue,
  downlink: PacketQueue,
): Promise<UdpProxy> {
  const clientSocket = createSocket("udp4");
  let targetSocket = openTargetSocket();
  let client: RemoteInfo | undefined;

  function send(queue: PacketQueue, data: Buffer, deliver: () => void): void {
    queue.send({ byteCount: HEADER_BYTES + data.length, isReliable: false, deliver });
  }

  function openTargetSocket(): Socket {
    return createSocket("udp4", (data) =>
      send(downlink, data, () => client && clientSocket.send(data, client.port, client.address)),
    ).bind(0, "127.0.0.1");
  }

  clientSocket.on("message", (data, sender) => {
    client = sender;
    send(uplink, data, () => targetSocket.send(data, targetPort, "127.0.0.1"));
  });
  await once(clientSocket.bind(0, "127.0.0.1"), "listening");

  return {
    port: clientSocket.address().port,
    changeSourcePort() {
      targetSocket.close();
      targetSocket = openTargetSocket();
    },
    close() {
      clientSocket.close();
      targetSocket.close();
    },
  };
}

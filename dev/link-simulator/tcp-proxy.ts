import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import type { PacketQueue } from "./packet-queue";

/** IPv4 and TCP with timestamps, in a 1,500-byte MTU. */
const HEADER_BYTES = 52;
const SYN_BYTES = 60;
const MAX_SEGMENT_BYTES = 1448;
/** A receiver acknowledges every second segment, or a single one after this time, as Linux does. */
const DELAYED_ACK_MS = 40;

export interface TcpProxy {
  port: number;
  /** Ends every connection. Both sides see it at once, and data in transit is lost. */
  resetConnections(): void;
  /** Stops forwarding on every connection, without telling either side. */
  abandonConnections(): void;
  close(): Promise<void>;
}

interface Endpoint {
  socket: Socket;
  /** Carries what this endpoint sends. */
  queue: PacketQueue;
  ackTimer?: ReturnType<typeof setTimeout>;
}

export async function startTcpProxy(
  targetPort: number,
  uplink: PacketQueue,
  downlink: PacketQueue,
): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let generation = 0;

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (clientSocket) => {
    const ownGeneration = generation;
    const isObsolete = (): boolean => generation !== ownGeneration;
    const send = (queue: PacketQueue, byteCount: number, deliver?: () => void): void =>
      queue.send({ byteCount, isReliable: true, isObsolete, deliver });

    function cancelAck(endpoint: Endpoint): void {
      clearTimeout(endpoint.ackTimer);
      endpoint.ackTimer = undefined;
    }

    function sendAck(endpoint: Endpoint): void {
      cancelAck(endpoint);
      send(endpoint.queue, HEADER_BYTES);
    }

    function forwardData(source: Endpoint, destination: Endpoint): void {
      source.socket.on("data", (data: Buffer) => {
        cancelAck(source);
        for (let start = 0; start < data.length; start += MAX_SEGMENT_BYTES) {
          const segment = data.subarray(start, start + MAX_SEGMENT_BYTES);
          send(source.queue, HEADER_BYTES + segment.length, () => {
            destination.socket.write(segment);
            if (destination.ackTimer) sendAck(destination);
            else destination.ackTimer = setTimeout(() => sendAck(destination), DELAYED_ACK_MS);
          });
        }
      });
      const sendFin = (): void => send(source.queue, HEADER_BYTES, () => destination.socket.end());
      source.socket.on("end", sendFin).on("error", sendFin);
    }

    trackSocket(clientSocket);
    // The client's data stays unread until SYN and SYN-ACK have crossed the link.
    send(uplink, SYN_BYTES, () =>
      send(downlink, SYN_BYTES, () => {
        if (clientSocket.destroyed) return;
        const options = { host: "127.0.0.1", port: targetPort, noDelay: true, allowHalfOpen: true };
        const client: Endpoint = { socket: clientSocket, queue: uplink };
        const target: Endpoint = { socket: trackSocket(connect(options)), queue: downlink };
        sendAck(client);
        forwardData(client, target);
        forwardData(target, client);
      }),
    );
  });

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on("error", () => socket.destroy()).on("close", () => sockets.delete(socket));
  }

  function resetConnections(): void {
    generation++;
    for (const socket of sockets) socket.destroy();
  }

  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    resetConnections,
    abandonConnections() {
      generation++;
    },
    async close() {
      resetConnections();
      await once(server.close(), "close");
    },
  };
}

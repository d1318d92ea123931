import { createPacketQueue, type LinkProfile } from "./packet-queue";
import { startTcpProxy } from "./tcp-proxy";
import { startUdpProxy } from "./udp-proxy";

const UNLIMITED_PROFILE: LinkProfile = { roundTripMs: 0, bitsPerSecond: Infinity };

/** A slow or failing network in front of one loopback port. It models no loss or slow start. */
export interface LinkSimulator {
  tcpPort: number;
  udpPort: number;
  /** The TCP port as an HTTP base URL. */
  url: string;
  /** Packets stop without a close. Afterwards TCP data arrives late, and UDP data is lost. */
  setOutage(isOutage: boolean): void;
  /** Closes every TCP connection at both ends, and loses the data in transit. */
  resetConnections(): void;
  /** The client moves to another network: its TCP connections go silent, and its UDP port changes. */
  changeClientAddress(): void;
  /** Both directions, with IP, TCP and UDP headers, handshakes and TCP acknowledgements. */
  getByteCount(): number;
  close(): Promise<void>;
}

/** `target` is a port on 127.0.0.1, or a URL with that port. */
export async function startLinkSimulator(
  target: number | string,
  profile = UNLIMITED_PROFILE,
): Promise<LinkSimulator> {
  const targetPort = typeof target === "number" ? target : Number(new URL(target).port);
  const uplink = createPacketQueue(profile);
  const downlink = createPacketQueue(profile);
  const tcpProxy = await startTcpProxy(targetPort, uplink, downlink);
  const udpProxy = await startUdpProxy(targetPort, uplink, downlink);

  return {
    tcpPort: tcpProxy.port,
    udpPort: udpProxy.port,
    url: `http://127.0.0.1:${tcpProxy.port}`,
    setOutage(isOutage) {
      uplink.setOutage(isOutage);
      downlink.setOutage(isOutage);
    },
    resetConnections: tcpProxy.resetConnections,
    changeClientAddress() {
      tcpProxy.abandonConnections();
      udpProxy.changeSourcePort();
    },
    getByteCount: () => uplink.getByteCount() + downlink.getByteCount(),
    async close() {
      uplink.close();
      downlink.close();
      udpProxy.close();
      await tcpProxy.close();
    },
  };
}

export interface LinkProfile {
  roundTripMs: number;
  /** In each direction. `Infinity` removes the limit. */
  bitsPerSecond: number;
}

export interface Packet {
  /** With IP and transport headers. */
  byteCount: number;
  /** If true, the packet is sent again after an outage instead of being lost, as TCP does. */
  isReliable: boolean;
  /** True once the packet's connection is gone, so that it is not sent again. */
  isObsolete?(): boolean;
  deliver?(): void;
}

/** One direction of a link: an unbounded FIFO queue at the bottleneck, then a fixed delay. */
export interface PacketQueue {
  send(packet: Packet): void;
  setOutage(isOutage: boolean): void;
  getByteCount(): number;
  close(): void;
}

export function createPacketQueue({ roundTripMs, bitsPerSecond }: LinkProfile): PacketQueue {
  let inTransit: { packet: Packet; arrivesAt: number }[] = [];
  /** Defined during an outage. */
  let stalledPackets: Packet[] | undefined;
  let busyUntil = 0;
  let byteCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function send(packet: Packet): void {
    if (packet.isObsolete?.()) return;
    if (stalledPackets) {
      if (packet.isReliable) stalledPackets.push(packet);
      return;
    }
    byteCount += packet.byteCount;
    busyUntil = Math.max(busyUntil, performance.now()) + (packet.byteCount * 8000) / bitsPerSecond;
    inTransit.push({ packet, arrivesAt: busyUntil + roundTripMs / 2 });
    if (inTransit.length === 1) scheduleDelivery();
  }

  function scheduleDelivery(): void {
    clearTimeout(timer);
    if (!inTransit[0]) return;
    timer = setTimeout(deliverArrivedPackets, inTransit[0].arrivesAt - performance.now());
  }

  function deliverArrivedPackets(): void {
    while (inTransit[0] && inTransit[0].arrivesAt <= performance.now()) {
      const packet = inTransit.shift()?.packet;
      if (!packet?.isObsolete?.()) packet?.deliver?.();
    }
    scheduleDelivery();
  }

  function setOutage(isOutage: boolean): void {
    if (isOutage === (stalledPackets !== undefined)) return;
    const packets = stalledPackets ?? inTransit.map(({ packet }) => packet);
    stalledPackets = isOutage ? [] : undefined;
    inTransit = [];
    busyUntil = 0;
    clearTimeout(timer);
    for (const packet of packets) send(packet);
  }

  return { send, setOutage, getByteCount: () => byteCount, close: () => setOutage(true) };
}

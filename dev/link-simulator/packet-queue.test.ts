import { createPacketQueue } from "./packet-queue";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** One byte takes 1 ms at the bottleneck, and then 50 ms to arrive. */
function createFixture() {
  const queue = createPacketQueue({ roundTripMs: 100, bitsPerSecond: 8000 });
  const startedAt = performance.now();
  const arrivalTimes = [];
  const deliver = () => arrivalTimes.push(performance.now() - startedAt);
  const send = (byteCount, isReliable = true) => queue.send({ byteCount, isReliable, deliver });
  return { queue, send, arrivalTimes };
}

test("delays each packet by its queueing time and half the round trip", () => {
  const { send, arrivalTimes } = createFixture();

  send(10);
  send(30);
  jest.runAllTimers();

  expect(arrivalTimes).toEqual([60, 90]);
});

test("sends a reliable packet again when an outage ends", () => {
  const { queue, send, arrivalTimes } = createFixture();

  send(10);
  queue.setOutage(true);
  jest.advanceTimersByTime(1000);
  queue.setOutage(false);
  jest.runAllTimers();

  expect(arrivalTimes).toEqual([1060]);
});

test("loses an unreliable packet in an outage", () => {
  const { queue, send, arrivalTimes } = createFixture();

  queue.setOutage(true);
  send(10, false);
  queue.setOutage(false);
  jest.runAllTimers();

  expect(arrivalTimes).toEqual([]);
});

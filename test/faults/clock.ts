import { setImmediate as yieldToEventLoop } from "node:timers/promises";

const TICK_MS = 20;
/** A long wait is mostly idle, so it takes fewer and longer ticks. */
const LONG_WAIT_MS = 1000;
const LONG_WAIT_TICK_MS = 100;

/** Simulates the timers of the app, the servers and the links. Sockets stay real. */
export function useSimulatedClock() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
}

/** Advances the simulated clock in ticks, and runs the pending socket callbacks after each. */
export async function advanceTime(durationMs: number) {
  const tickMs = durationMs < LONG_WAIT_MS ? TICK_MS : LONG_WAIT_TICK_MS;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += tickMs) {
    jest.advanceTimersByTime(tickMs);
    await yieldToEventLoop();
  }
}

/** Advances the simulated clock until `promise` settles. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await advanceTime(TICK_MS);
  return promise;
}

import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;

/** Retries `assert` until it stops throwing, and resolves to its result. */
export async function waitUntil<Result>(assert: () => Result | Promise<Result>) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}

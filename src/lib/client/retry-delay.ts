const INITIAL_RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const FINAL_RETRY_DELAY_MS = 30_000;

/** `attemptIndex` is 0 for the first retry. */
export function getRetryDelayMs(attemptIndex: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptIndex] ?? FINAL_RETRY_DELAY_MS;
}

import { createLruMap } from "@/lib/lru-map";

export const MAX_REQUEST_ID_COUNT = 10_000;

type RunOnce<Result> = (key: string, task: () => Promise<Result>) => Promise<Result>;

/** A repeated key shares the first call's result, also while it is pending. A failure is retried. */
export function createRequestCache<Result>(): RunOnce<Result> {
  const results = createLruMap<Promise<Result>>(MAX_REQUEST_ID_COUNT);
  return (key, task) => {
    const result =
      results.get(key) ??
      task().catch((error: unknown) => {
        results.delete(key);
        throw error;
      });
    results.set(key, result);
    return result;
  };
}

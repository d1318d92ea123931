export interface LruMap<Value> {
  get(key: string): Value | undefined;
  /** Evicts the least recently set key when the map exceeds its capacity. */
  set(key: string, value: Value): void;
  delete(key: string): void;
  clear(): void;
}

export function createLruMap<Value>(capacity: number): LruMap<Value> {
  const values = new Map<string, Value>();
  return {
    get: (key) => values.get(key),
    set(key, value) {
      values.delete(key);
      values.set(key, value);
      for (const oldestKey of values.keys()) {
        if (values.size <= capacity) break;
        values.delete(oldestKey);
      }
    },
    delete(key) {
      values.delete(key);
    },
    clear: () => values.clear(),
  };
}

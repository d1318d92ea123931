/** The time in which the app must warn about the keys of a terminal that the user has left. */
const WARNING_TIMEOUT_MS = 15_000;

interface TerminalView {
  typedKeys: string[];
  closedAt?: number;
}

/** The keys that the user typed in each view of a terminal, and those that may be lost. */
export function createKeyLog(getReceivedKeys: () => string[]) {
  const views: TerminalView[] = [];
  const excusedKeys = new Set<string>();

  return {
    views,
    excusedKeys,
    openView: () => void views.push({ typedKeys: [] }),
    closeView: () => void (views.at(-1)!.closedAt = Date.now()),
    recordKey: (key: string) => void views.at(-1)!.typedKeys.push(key),
    /** A warning covers the keys after the last one that arrived, and never an earlier gap. */
    excuseOutstandingKeys() {
      const receivedKeys = new Set(getReceivedKeys());
      for (const { typedKeys, closedAt = Date.now() } of views) {
        if (Date.now() - closedAt > WARNING_TIMEOUT_MS) continue;
        const lastReceivedIndex = typedKeys.findLastIndex((key) => receivedKeys.has(key));
        for (const key of typedKeys.slice(lastReceivedIndex + 1)) excusedKeys.add(key);
      }
    },
  };
}

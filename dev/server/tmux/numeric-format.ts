import type { TmuxCommand } from "./tmux-cli";

export interface NumericFormat<Key extends string> {
  getCommand(paneId: string): TmuxCommand;
  parse(line: string | undefined): Record<Key, number>;
}

/** Reads numeric tmux format variables. `variables` maps each result key to a variable's name. */
export function createNumericFormat<Key extends string>(
  variables: Record<Key, string>,
): NumericFormat<Key> {
  const keys = Object.keys(variables) as Key[];
  const format = ["#{pane_id}", ...keys.map((key) => `#{${variables[key]}}`)].join(",");
  return {
    getCommand: (paneId) => ["display-message", "-p", "-t", paneId, format],
    parse(line = "") {
      const [paneId, ...values] = line.split(",");
      // display-message succeeds with empty values when its target does not exist.
      if (!paneId) throw new Error("the tmux pane no longer exists");
      const entries = keys.map((key, index) => [key, Number(values[index])]);
      return Object.fromEntries(entries) as Record<Key, number>;
    },
  };
}

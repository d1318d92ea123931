import type { LegendListRef } from "@legendapp/list/react-native";
import { useRef, useState, type RefObject } from "react";

interface ExpandedRows {
  expandedKeys: string[];
  toggleRow: (key: string) => void;
  /** Pass it to the list's `onItemSizeChanged`. It scrolls a row that has just expanded into view. */
  handleRowResize: (event: { index: number; itemKey: string }) => void;
}

/** The list holds this state, because a row is unmounted when it scrolls out of view. */
export function useExpandedRows(listRef: RefObject<LegendListRef | null>): ExpandedRows {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const expandingKeyRef = useRef<string>(undefined);

  return {
    expandedKeys,
    toggleRow(key) {
      if (expandedKeys.includes(key)) {
        return setExpandedKeys(expandedKeys.filter((other) => other !== key));
      }
      expandingKeyRef.current = key;
      setExpandedKeys([...expandedKeys, key]);
    },
    handleRowResize({ index, itemKey }) {
      if (itemKey !== expandingKeyRef.current) return;
      expandingKeyRef.current = undefined;
      const list = listRef.current;
      // A list that follows its end is about to push the row's first line out of view.
      if (list?.getState().isFollowingEnd) void list.scrollToIndex({ index, animated: false });
      else void list?.scrollIndexIntoView({ index, animated: false });
    },
  };
}

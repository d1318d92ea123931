import type { LegendListRef } from "@legendapp/list/react-native";
import { useRef, useState, type RefObject } from "react";

interface ExpandedRows {
  expandedKeys: string[];
  toggleRow: (key: string) => void;
  /** Pass it to the list's `onItemSizeChanged`. It scrolls once a toggled row has its new size. */
  handleRowResize: (event: { index: number; itemKey: string }) => void;
}

/** The list holds this state, because a row is unmounted when it scrolls out of view. */
export function useExpandedRows(listRef: RefObject<LegendListRef | null>): ExpandedRows {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const toggleRef = useRef<{ key: string; isExpanding: boolean }>(undefined);
  /** The row whose expansion stopped the list from following its end. Collapsing it resumes that. */
  const pausingKeyRef = useRef<string>(undefined);

  return {
    expandedKeys,
    toggleRow(key) {
      const isExpanding = !expandedKeys.includes(key);
      toggleRef.current = { key, isExpanding };
      setExpandedKeys(
        isExpanding ? [...expandedKeys, key] : expandedKeys.filter((other) => other !== key),
      );
    },
    handleRowResize({ index, itemKey }) {
      const list = listRef.current;
      const toggle = toggleRef.current;
      if (!list || toggle?.key !== itemKey) return;
      toggleRef.current = undefined;
      if (toggle.isExpanding && list.getState().isFollowingEnd) {
        // Following the end would push the row's first line out of view.
        pausingKeyRef.current = itemKey;
        void list.scrollToIndex({ index, animated: false });
      } else if (toggle.isExpanding) {
        void list.scrollIndexIntoView({ index, animated: false });
      } else if (pausingKeyRef.current === itemKey) {
        pausingKeyRef.current = undefined;
        void list.scrollToEnd({ animated: false });
      }
    },
  };
}

import { LegendList, type LegendListProps } from "@legendapp/list/react-native";
import { useState, type ReactNode } from "react";
import { Platform, RefreshControl } from "react-native";

import { colors, spacing } from "@/constants/theme";

type ListProps<Item> = Pick<
  LegendListProps<Item>,
  | "estimatedHeaderSize"
  | "estimatedItemSize"
  | "extraData"
  | "getItemType"
  | "keyExtractor"
  | "ListHeaderComponent"
> & {
  data: readonly Item[];
  renderItem: (info: { item: Item }) => ReactNode;
  /** Enables pull to refresh. It must not reject. */
  onRefresh?: () => Promise<void>;
};

/** A virtualised list inside the screen margins. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <LegendList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={false}
      recycleItems
      refreshControl={
        onRefresh && (
          <RefreshControl
            colors={[colors.text]}
            onRefresh={handleRefresh}
            progressBackgroundColor={colors.selected}
            refreshing={isRefreshing}
            tintColor={colors.textSecondary}
          />
        )
      }
      style={LIST_STYLE}
      tabIndex={0}
      {...LIST_KEYBOARD_PROPS}
      {...props}
    />
  );
}

/** Only LegendList's native scroll view accepts these props. */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardDismissMode: "on-drag", keyboardShouldPersistTaps: "handled" } as const,
});

// Plain objects, because a Unistyles style does not reach LegendList.
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg,
  paddingBottom: spacing.lg,
};

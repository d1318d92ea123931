import { useSelector } from "@legendapp/state/react";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import Folder from "lucide-react-native/icons/folder";
import Gauge from "lucide-react-native/icons/gauge";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radius, sizes, spacing } from "@/constants/theme";
import { useIsCompactLandscape } from "@/hooks/use-is-compact-landscape";
import { useStores } from "@/hooks/use-stores";

const TABS = [
  { routeName: "index", label: "Projects", icon: Folder },
  { routeName: "usage", label: "Usage", icon: Gauge },
  { routeName: "servers", label: "Servers", icon: Server },
];

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { waitingSessions$ } = useStores();
  const waitingCount = useSelector(() => waitingSessions$.get().length);
  const isCompact = useIsCompactLandscape();

  return (
    <View style={styles.bar(insets.bottom)}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "text" : "textSecondary";
          const badgeCount = routeName === "index" ? waitingCount : 0;
          return (
            <Touchable
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
              aria-selected={isSelected}
              key={routeName}
              onPress={() => navigation.navigate(routeName)}
              role="tab"
              style={[styles.tab, isCompact && styles.compactTab]}
            >
              <View>
                <Icon color={color} size={22} source={icon} />
                {badgeCount > 0 && (
                  <View style={styles.badgeSlot}>
                    <View style={styles.badge}>
                      <Text
                        allowFontScaling={false}
                        color="textInverse"
                        numberOfLines={1}
                        style={styles.label}
                        variant="heading"
                      >
                        {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                      </Text>
                    </View>
                  </View>
                )}
              </View>
              <Text
                color={color}
                maxFontSizeMultiplier={1.3}
                style={!isCompact && styles.label}
                variant="badge"
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: (bottomInset: number) => ({
    alignItems: "center",
    paddingBottom: Math.max(bottomInset - spacing.sm, 0),
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  }),
  tabs: { width: "100%", maxWidth: sizes.maxContentWidth, flexDirection: "row" },
  tab: { flex: 1, minHeight: 54, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
  compactTab: { minHeight: sizes.touchTarget, flexDirection: "row", gap: spacing.lg },
  label: { fontSize: 11, lineHeight: 16 },
  // Wider than the icon, which would otherwise limit the width of the count.
  badgeSlot: { position: "absolute", top: -4, left: 16, width: 40, alignItems: "flex-start" },
  badge: {
    minWidth: 17,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.warning,
  },
});

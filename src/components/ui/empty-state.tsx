import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing, type ColorName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { describeError } from "@/lib/client/error-description";

import type { Action } from "./banner";
import { Button } from "./button";
import type { IconSource } from "./icon";
import { IconWell } from "./icon-well";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconSource;
  iconColor?: ColorName;
  title: string;
  detail?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  iconColor = "textSecondary",
  title,
  detail,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconWell color={iconColor} size={56} source={icon} />
      <Text role="heading" style={[styles.text, styles.spaced]} variant="title">
        {title}
      </Text>
      {detail && (
        <Text color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} variant="secondary" />}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const description = describeError(error);
  useAnnouncement(description.title);
  return (
    <EmptyState
      {...description}
      action={{ label: "Retry", onPress: onRetry }}
      icon={CircleX}
      iconColor="danger"
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  text: { maxWidth: 320, textAlign: "center" },
  spaced: { marginTop: spacing.sm },
  action: { minWidth: 140, marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});

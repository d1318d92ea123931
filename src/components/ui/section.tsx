import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Text } from "./text";

interface SectionProps {
  label: string;
  /** Help text below the content. */
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  children?: ReactNode;
}

export function Section({ label, hint, error, children }: SectionProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.section}>
      <Text color="textSecondary" style={styles.caption} variant="caption">
        {label}
      </Text>
      {children}
      {error ? (
        <Text color="danger" role="alert" style={styles.caption} variant="caption">
          {error}
        </Text>
      ) : (
        hint && (
          <Text color="textSecondary" style={styles.caption} variant="caption">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xxs },
});

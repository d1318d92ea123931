import Square from "lucide-react-native/icons/square";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radius, sizes, spacing } from "@/constants/theme";
import { useIsInputProtected } from "@/hooks/use-is-input-protected";
import { useNow } from "@/hooks/use-now";
import { useServer } from "@/hooks/use-server";
import { formatElapsedTime } from "@/lib/format";
import type { Session } from "@/lib/protocol/records";

import { PulsingDots } from "./PulsingDots";

/** Stop is not in the reply box, where the second tap of a double tap on Send would press it. */
export function RunningBar({ session }: { session: Session }): ReactNode {
  const { request, toasts } = useServer();
  // Stop appears where a request's options were, so a double tap on an option must not reach it.
  const isProtected = useIsInputProtected();
  const [isStopping, setIsStopping] = useState(false);
  const elapsedTime = formatElapsedTime(session.statusChangedAt, useNow());

  function handleStop(): void {
    playSelectionHaptic();
    setIsStopping(true);
    request((api) => api.interruptSession(session.id))
      .catch(toasts.showError)
      .finally(() => setIsStopping(false));
  }

  return (
    <View style={styles.bar}>
      <PulsingDots />
      <Text color="textSecondary" numberOfLines={1} style={styles.label} variant="metadata">
        {elapsedTime === "now" ? "Working…" : `Working for ${elapsedTime}`}
      </Text>
      <Touchable
        aria-busy={isStopping}
        aria-label="Stop agent"
        disabled={isProtected || isStopping}
        onPress={handleStop}
        style={styles.target}
      >
        <View style={styles.face}>
          {isStopping ? <Spinner size={12} /> : <Icon size={12} source={Square} />}
          <Text variant="badge">Stop</Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: -6,
    paddingLeft: 6,
  },
  label: { flex: 1 },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  face: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.softFill,
  },
});

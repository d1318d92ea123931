import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HeaderSubtitle } from "@/components/ui/header";
import { useConnectionState, useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";

import { CONNECTION_STATE_LABELS, ConnectionDot } from "./ConnectionDot";

/** A header subtitle: the connection's dot beside `text`, which defaults to the server's name. */
export function ConnectionSubtitle({ text }: { text?: string }): ReactNode {
  const { profiles } = useStores();
  const { profileId } = useServer();
  const state = useConnectionState();
  const label = useSelector(() => text ?? profiles.getProfile(profileId)?.name ?? "");

  return (
    <View
      accessible
      aria-label={`${label}, ${CONNECTION_STATE_LABELS[state]}`}
      role="status"
      style={styles.subtitle}
    >
      <ConnectionDot state={state} />
      <HeaderSubtitle text={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
});

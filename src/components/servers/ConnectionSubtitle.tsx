import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HeaderSubtitle } from "@/components/ui/header";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";

import { CONNECTION_STATE_LABELS, ConnectionDot } from "./ConnectionDot";
import { isOffline } from "./offline-status";

interface ConnectionSubtitleProps {
  /** Defaults to the server's name. */
  text?: string;
  /** True if the screen reports a lost connection as "Reconnecting…" instead of "Offline". */
  showsRetries?: boolean;
}

/** A header subtitle: the connection's dot beside `text`. */
export function ConnectionSubtitle({ text, showsRetries }: ConnectionSubtitleProps): ReactNode {
  const { profiles } = useStores();
  const { profileId, status$ } = useServer();
  const state = useSelector(() => {
    const status = status$.get();
    return isOffline(status) && !showsRetries ? "disconnected" : status.state;
  });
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

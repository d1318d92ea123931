import { useSelector } from "@legendapp/state/react";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { applyOpacity, colors, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useStores } from "@/hooks/use-stores";
import type { ConnectionStatus } from "@/lib/client/connection";
import { describeError } from "@/lib/client/error-description";
import { formatTimeAgo } from "@/lib/format";
import type { Profile } from "@/lib/profile";

import { CONNECTION_STATE_LABELS, ConnectionDot } from "./ConnectionDot";
import { openServerEditor } from "./server-editor-route";

export function ServerCard({ profile }: { profile: Profile }): ReactNode {
  const { profiles, servers } = useStores();
  const isActive = useSelector(() => profiles.getActiveProfile()?.id === profile.id);
  const status = useSelector(() => servers.getServer(profile.id)?.status$.get());
  const now = useNow();
  if (!status) return null;

  const isTokenRejected = status.state === "authFailed";
  const summary = describeStatus(status, profile, now);

  function handlePress(): void {
    playSelectionHaptic();
    if (isTokenRejected) openServerEditor(profile.id);
    else if (isActive) servers.getServer(profile.id)?.connection.retryNow();
    else profiles.setActiveProfile(profile.id);
  }

  return (
    <Card style={[styles.card, isActive && styles.activeCard]}>
      <Touchable
        aria-label={`${profile.name}, ${isActive ? "active, " : ""}${summary}`}
        onPress={handlePress}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <ConnectionDot state={status.state} />
          <Text numberOfLines={1} style={styles.name} variant="heading">
            {profile.name}
          </Text>
          {isActive && (
            <Badge
              color="success"
              icon={<Icon color="success" size={13} source={Check} />}
              label="Active"
            />
          )}
        </View>
        <Text color="textSecondary" numberOfLines={1} style={styles.detail} variant="metadata">
          {profile.baseUrl}
        </Text>
        <Text
          color={isTokenRejected ? "danger" : "textSecondary"}
          style={styles.detail}
          variant="caption"
        >
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={`Edit ${profile.name}`}
        onPress={() => openServerEditor(profile.id)}
        variant="plainMuted"
      />
    </Card>
  );
}

function describeStatus({ state, error }: ConnectionStatus, profile: Profile, now: number): string {
  const label = CONNECTION_STATE_LABELS[state];
  if (state === "authFailed") return `${label}. Tap to enter a new one.`;
  if (state === "connected") return `${label} · version ${profile.serverVersion}`;

  const timeAgo = profile.lastConnectedAt && formatTimeAgo(profile.lastConnectedAt, now);
  const lastConnected = timeAgo
    ? `Last connected ${timeAgo === "now" ? "just now" : timeAgo}`
    : "Not connected yet";
  if (error) return `${describeError(error).title}\n${lastConnected}`;
  return state === "disconnected" ? lastConnected : label;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  activeCard: { borderColor: applyOpacity(colors.success, 0.32) },
  content: { flex: 1, gap: spacing.xxs, paddingLeft: 14, paddingVertical: spacing.md },
  titleRow: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flexShrink: 1 },
  detail: { paddingLeft: spacing.lg },
});

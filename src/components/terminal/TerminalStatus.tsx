import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Power from "lucide-react-native/icons/power";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { RowCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { TextPair } from "@/components/ui/text-pair";
import { FADE_IN, FADE_OUT } from "@/components/ui/transitions";
import { sizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHasElapsed } from "@/hooks/use-has-elapsed";
import { useIsNetworkAvailable } from "@/hooks/use-is-network-available";
import { useNow } from "@/hooks/use-now";
import { useConnectionState, useServer } from "@/hooks/use-server";
import type { ConnectionStatus } from "@/lib/client/connection";
import { formatCount, formatTimeAgo } from "@/lib/format";
import type { TerminalStore } from "@/state/terminal/terminal-store";

import { Panel } from "./Panel";

/** On a fast link the terminal is live before this, and nothing flashes. */
const CONNECTING_DELAY_MS = 500;

/** Says why the terminal is not live, and how many keys are waiting. It never shows the keys. */
export function TerminalStatus({ terminal }: { terminal: TerminalStore }): ReactNode {
  const { state, queuedKeyCount } = useSelector(terminal.linkStatus$.get);
  const isTokenRejected = useConnectionState() === "authFailed";

  if (state === "attaching") return <ConnectingCard />;
  if (state !== "reconnecting" || (isTokenRejected && queuedKeyCount === 0)) return null;
  return (
    <FloatingCard>
      {!isTokenRejected && <ReconnectingRow />}
      {queuedKeyCount > 0 && (
        <NoticeRow
          detail="They'll be sent when you're back."
          title={`${formatCount(queuedKeyCount, "key")} waiting`}
        >
          <Button label="Discard" onPress={terminal.discardQueuedInput} variant="plainDanger" />
        </NoticeRow>
      )}
    </FloatingCard>
  );
}

function ConnectingCard(): ReactNode {
  const isVisible = useHasElapsed(CONNECTING_DELAY_MS);

  if (!isVisible) return null;
  return (
    <FloatingCard>
      <NoticeRow
        detail="You can start typing."
        icon={<Spinner color="textSecondary" />}
        title="Connecting…"
      />
    </FloatingCard>
  );
}

function FloatingCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.card}>
      <RowCard>{children}</RowCard>
    </Animated.View>
  );
}

/** Replaces the key bar, so that it covers none of the last screen. */
export function EndedFooter(): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement("This session has ended");
  return (
    <Panel color="surfaceLow" style={styles.footer(insets.bottom)}>
      <NoticeRow
        detail="You can still read and copy its screen."
        icon={<Icon color="textSecondary" source={Power} />}
        title="This session has ended"
      >
        <Button label="Close" onPress={() => router.dismissTo("/")} variant="plain" />
      </NoticeRow>
    </Panel>
  );
}

function ReconnectingRow(): ReactNode {
  const { connection, status$ } = useServer();
  const status = useSelector(status$.get);
  const now = useNow(1000);
  const isOnline = useIsNetworkAvailable();
  const title = isOnline ? "Reconnecting…" : "Offline";
  useAnnouncement(title);

  return (
    <NoticeRow
      detail={isOnline ? describeRetry(status, now) : "Waiting for a network."}
      icon={
        isOnline ? <Spinner color="warning" /> : <Icon color="textSecondary" source={WifiOff} />
      }
      title={title}
    >
      <Button label="Retry" onPress={connection.retryNow} variant="plain" />
    </NoticeRow>
  );
}

interface NoticeRowProps {
  icon?: ReactNode;
  title: string;
  detail: string;
  children?: ReactNode;
}

function NoticeRow({ icon, title, detail, children }: NoticeRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon}
      <TextPair detail={detail} style={styles.message} title={title} titleVariant="heading" />
      {children}
    </View>
  );
}

function describeRetry({ lastReceivedAt, nextRetryAt }: ConnectionStatus, now: number): string {
  const retry =
    nextRetryAt === undefined
      ? "Trying now."
      : `Next try in ${Math.max(1, Math.floor((nextRetryAt - now) / 1000))} s.`;
  if (lastReceivedAt === undefined) return retry;
  const secondCount = Math.max(1, Math.round((now - lastReceivedAt) / 1000));
  const elapsedTime =
    secondCount <= 60 ? `${secondCount} s ago` : formatTimeAgo(lastReceivedAt, now);
  // On a narrow screen, the line breaks between the sentences.
  return `Last heard ${elapsedTime}. ${retry.replaceAll(" ", "\u00a0")}`;
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: 480 },
  footer: (paddingBottom: number) => ({ paddingBottom }),
  row: {
    minHeight: sizes.row + spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    columnGap: 10,
  },
  message: { marginRight: -10, paddingVertical: spacing.sm },
});

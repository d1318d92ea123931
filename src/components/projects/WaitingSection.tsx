import { useSelector } from "@legendapp/state/react";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { PagedRowCard } from "@/components/ui/paged-row-card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useOpenSession } from "@/hooks/use-open-session";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import { formatElapsedTime } from "@/lib/format";
import type { WaitingSession } from "@/state/server/waiting-sessions";

const INITIAL_ROW_COUNT = 4;
const ESTIMATED_ROW_HEIGHT = 80;
/** A detail can be a whole diff, and a screen reader reads all of the row's label. */
const MAX_DETAIL_LENGTH = 200;
/** Keeps a right-to-left server name from reversing the whole line. */
const LEFT_TO_RIGHT_MARK = "\u200e";

/** The sessions of all profiles that need input. It renders nothing if there is none. */
export function WaitingSection({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { waitingSessions$ } = useStores();
  const waitingSessions = useSelector(waitingSessions$.get);
  if (waitingSessions.length === 0) return null;

  return (
    <View style={style}>
      <Section label="Needs you">
        <PagedRowCard
          initialCount={INITIAL_ROW_COUNT}
          items={waitingSessions}
          renderItem={({ profileId, session }) => (
            <WaitingRow
              key={`${profileId}:${session.id}`}
              profileId={profileId}
              session={session}
            />
          )}
          tone="warning"
        />
      </Section>
    </View>
  );
}

/** Returns the approximate height of the section when it mounts. */
export function estimateWaitingSectionHeight(sessionCount: number): number {
  return Math.min(sessionCount, INITIAL_ROW_COUNT) * ESTIMATED_ROW_HEIGHT;
}

function WaitingRow({ profileId, session }: WaitingSession): ReactNode {
  const { profiles } = useStores();
  const isActiveServer = useServer().profileId === profileId;
  const serverName = useSelector(() => profiles.getProfile(profileId)?.name);
  const openSession = useOpenSession();
  const waitTime = formatElapsedTime(session.statusChangedAt, useNow());

  const { question = "Waiting for your reply", detail } = session.inputRequest ?? {};
  const summary = [
    isActiveServer ? undefined : serverName,
    detail ? `${question} ${detail.slice(0, MAX_DETAIL_LENGTH).replace(/\s+/g, " ")}` : question,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Touchable
      aria-label={`Needs you: ${session.title}, ${summary}, ${waitTime}`}
      feedback="fill"
      onPress={() => openSession(profileId, session)}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text numberOfLines={1} style={styles.title} variant="heading">
            {session.title}
          </Text>
          <Text color="warning" variant="metadata">
            {waitTime}
          </Text>
        </View>
        <Text color="textSecondary" numberOfLines={2} variant="caption">
          {isActiveServer ? summary : LEFT_TO_RIGHT_MARK + summary}
        </Text>
      </View>
      <Icon color="textSecondary" source={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, textAlign: "left" },
});

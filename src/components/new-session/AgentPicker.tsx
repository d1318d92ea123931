import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RowCard } from "@/components/ui/card";
import { PagedRowCard } from "@/components/ui/paged-row-card";
import { RadioRow } from "@/components/ui/radio-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { UsedPercent } from "@/components/usage/UsedPercent";
import { colors, radius, sizes, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useAgentName, useIsConnected, useServer } from "@/hooks/use-server";
import type { Account } from "@/lib/protocol/records";
import { getHighestPercent } from "@/lib/usage";

const INITIAL_ACCOUNT_COUNT = 6;

interface AgentPickerProps {
  /** Empty until one is chosen. */
  agentType: string;
  accountId: string;
  isDisabled: boolean;
  onSelectAgentType: (agentType: string) => void;
  onSelectAccount: (accountId: string) => void;
}

/** The agent types, then the accounts of the chosen type. */
export function AgentPicker({
  agentType,
  accountId,
  isDisabled,
  onSelectAgentType,
  onSelectAccount,
}: AgentPickerProps): ReactNode {
  const { accounts } = useServer();
  const list = useSelector(accounts.list$.get);
  const hasFailed = useSelector(() => accounts.error$.get() !== undefined);
  const isConnected = useIsConnected();
  const agentName = useAgentName(agentType);
  const now = useNow();

  function renderAccount(account: Account): ReactNode {
    const percent = getHighestPercent(account, now);
    return (
      <RadioRow
        isDisabled={isDisabled}
        isSelected={account.id === accountId}
        key={account.id}
        label={account.label}
        onSelect={() => onSelectAccount(account.id)}
        {...(percent !== undefined && {
          trailing: <UsedPercent percent={percent} />,
          trailingLabel: `${percent}% used`,
        })}
      />
    );
  }

  if (!list?.agentTypes.length) {
    const isLoading = !list && isConnected && !hasFailed;
    const message = list
      ? "This server has no agents set up. You can still open a plain terminal."
      : "The agents couldn't be loaded.";
    return (
      <Section label="Agent">
        <Placeholder isLoading={isLoading} text={isLoading ? "Loading agents…" : message} />
      </Section>
    );
  }

  const matchingAccounts = list.accounts.filter((account) => account.agentType === agentType);
  return (
    <>
      <Section label="Agent">
        <RowCard aria-label="Agent" role="radiogroup">
          {list.agentTypes.map(({ id, displayName }) => (
            <RadioRow
              isDisabled={isDisabled}
              isSelected={id === agentType}
              key={id}
              label={displayName}
              onSelect={() => onSelectAgentType(id)}
            />
          ))}
        </RowCard>
      </Section>
      <Section label="Account">
        {matchingAccounts.length === 0 ? (
          <Placeholder
            text={
              agentType
                ? `${agentName} has no account on this server. Add one there, or choose another agent.`
                : "Choose an agent to see its accounts."
            }
          />
        ) : (
          <PagedRowCard
            aria-label="Account"
            initialCount={INITIAL_ACCOUNT_COUNT}
            items={matchingAccounts}
            key={agentType}
            renderItem={renderAccount}
            role="radiogroup"
          />
        )}
      </Section>
    </>
  );
}

function Placeholder({ text, isLoading }: { text: string; isLoading?: boolean }): ReactNode {
  return (
    <View style={styles.placeholder}>
      {isLoading && <Spinner color="textSecondary" size={16} />}
      <Text color="textSecondary" style={styles.placeholderText} variant="caption">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  placeholderText: { flex: 1 },
});

import { useSelector } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { useCallback, type ReactNode } from "react";

import { ConnectionBanner } from "@/components/servers/ConnectionBanner";
import { ConnectionSubtitle } from "@/components/servers/ConnectionSubtitle";
import { FirstLoadState } from "@/components/servers/FirstLoadState";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useServer } from "@/hooks/use-server";
import type { Account } from "@/lib/protocol/records";

import { AccountCard } from "./AccountCard";
import { UsageSkeleton } from "./UsageSkeleton";

/** The server sends no event for usage, so the screen polls while it is visible. */
const POLL_INTERVAL_MS = 60_000;
const ESTIMATED_CARD_HEIGHT = 200;

export function UsageScreen(): ReactNode {
  const { accounts } = useServer();
  const list = useSelector(accounts.list$.get);
  useRefreshWhileVisible();

  return (
    <Screen>
      <Header subtitle={<ConnectionSubtitle />} title="Usage" />
      {list ? (
        <>
          <ConnectionBanner refresher={accounts} syncedAt={list.syncedAt} />
          <AccountList accounts={list.accounts} />
        </>
      ) : (
        <FirstLoadState refresher={accounts} skeleton={<UsageSkeleton />} />
      )}
    </Screen>
  );
}

function AccountList({ accounts }: { accounts: Account[] }): ReactNode {
  const server = useServer();

  function refreshAccounts(): Promise<void> {
    server.connection.retryNow();
    return server.accounts.refresh();
  }

  if (accounts.length === 0) {
    return (
      <EmptyState
        action={{ label: "Refresh", onPress: refreshAccounts }}
        detail="Add an account on your server to see its rate limits here."
        icon={Gauge}
        title="No managed accounts."
      />
    );
  }
  return (
    <List
      data={accounts}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      keyExtractor={(account) => account.id}
      onRefresh={refreshAccounts}
      renderItem={({ item }) => <AccountCard account={item} />}
    />
  );
}

function useRefreshWhileVisible(): void {
  const { accounts, adapters, status$ } = useServer();
  useFocusEffect(
    useCallback(() => {
      // Without a connection there is nothing to do: the store refreshes itself on connect.
      function refreshAccounts(): void {
        const isConnected = status$.peek().state === "connected";
        if (isConnected && adapters.lifecycle.isForeground()) void accounts.refresh();
      }

      refreshAccounts();
      const timer = setInterval(refreshAccounts, POLL_INTERVAL_MS);
      const unsubscribe = adapters.lifecycle.subscribe(refreshAccounts);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [accounts, adapters, status$]),
  );
}

import { addEventListener, configure, type NetInfoState } from "@react-native-community/netinfo";

import type { NetworkMonitor } from "@/adapters/system";

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo on iOS sends a reachability request to a Google host every 60 seconds.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousNetworkKey: string | undefined;
      return addEventListener((state) => {
        const networkKey = getNetworkKey(state);
        if (networkKey === previousNetworkKey) return;
        previousNetworkKey = networkKey;
        // isInternetReachable is not used, because it is false on a LAN without internet access.
        listener(state.isConnected !== false);
      });
    },
  };
}

/** NetInfo also emits for changes that keep the network, such as signal strength. */
function getNetworkKey({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details && "ipAddress" in details ? details.ipAddress : null;
  return JSON.stringify([type, isConnected, ipAddress]);
}

import { useEffect, useState } from "react";

import { useAdapters } from "./use-stores";

export function useIsNetworkAvailable(): boolean {
  const { network } = useAdapters();
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => network.subscribe(setIsAvailable), [network]);
  return isAvailable;
}

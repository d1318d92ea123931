import { useSelector } from "@legendapp/state/react";

import { useStores } from "./use-stores";

/** Returns the route at which the app starts: Projects, or Welcome if there is no profile. */
export function useStartRoute(): "/" | "/welcome" {
  const { profiles } = useStores();
  return useSelector(() => (profiles.profiles$.get().length > 0 ? "/" : "/welcome"));
}

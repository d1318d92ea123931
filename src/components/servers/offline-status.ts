import type { ConnectionStatus } from "@/lib/client/connection";

/** True while screens say "Offline". The first attempt to connect does not count until it fails. */
export function isOffline({ state, error }: ConnectionStatus): boolean {
  if (state === "connecting") return error !== undefined;
  return state === "disconnected" || state === "reconnecting";
}

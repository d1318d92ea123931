import KeyRound from "lucide-react-native/icons/key-round";

import type { Action } from "@/components/ui/banner";
import type { IconSource } from "@/components/ui/icon";

import { openTokenPrompt } from "./server-editor-route";

interface TokenRejection {
  icon: IconSource;
  title: string;
  detail: string;
  action: Action;
}

/** Returns the props of the banner or empty state for a profile whose token was rejected. */
export function describeTokenRejection(profileId: string): TokenRejection {
  return {
    icon: KeyRound,
    title: "Token rejected",
    detail: "Enter a new one to reconnect.",
    action: { label: "Enter token", onPress: () => openTokenPrompt(profileId) },
  };
}

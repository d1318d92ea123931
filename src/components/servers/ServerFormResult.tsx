import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/lib/client/error-description";
import { hasErrorCode } from "@/lib/protocol/api-error";
import { KeychainError } from "@/state/server/servers-store";

import type { ServerFormState } from "./use-server-form";

const KEYCHAIN_ERROR_DESCRIPTION = {
  title: "Couldn't use the keychain",
  detail: "Nothing was changed. Unlock your phone and try again.",
};

export function ServerFormResult({ state }: { state: ServerFormState }): ReactNode {
  const { adapters, toasts } = useStores();

  if (state.type === "passed") {
    return (
      <Banner
        detail={`Server version ${state.version}`}
        icon={CircleCheck}
        title="Connection works"
        tone="success"
      />
    );
  }
  if (state.type !== "failed") return null;

  const { title, detail } =
    state.error instanceof KeychainError ? KEYCHAIN_ERROR_DESCRIPTION : describeError(state.error);
  // iOS reports a denied Local Network permission as an ordinary network failure.
  if (Platform.OS === "ios" && hasErrorCode(state.error, "network")) {
    return (
      <Banner
        action={{
          label: "Settings",
          onPress: () => adapters.links.openSystemSettings().catch(toasts.showError),
        }}
        detail={`${detail} For a server on your Wi-Fi, allow Local Network access.`}
        icon={CircleX}
        title={title}
        tone="danger"
      />
    );
  }
  return <Banner detail={detail} icon={CircleX} title={title} tone="danger" />;
}

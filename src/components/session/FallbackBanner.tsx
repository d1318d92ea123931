import { useSelector } from "@legendapp/state/react";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { ScreenBanner } from "@/components/ui/banner";
import { useServer } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

/** Renders nothing unless the session has fallen back to the system account. */
export function FallbackBanner({ session }: { session: Session | undefined }): ReactNode {
  const { accounts } = useServer();
  const label = useSelector(
    () => accounts.list$.get()?.accounts.find(({ id }) => id === session?.accountId)?.label,
  );

  if (!session?.usesFallbackAccount) return null;
  return (
    <ScreenBanner
      detail={`${label ? `Your “${label}”` : "The chosen"} account wasn't available.`}
      icon={TriangleAlert}
      title="Using the system account"
      tone="warning"
    />
  );
}

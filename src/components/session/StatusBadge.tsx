import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import LoaderCircle from "lucide-react-native/icons/loader-circle";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Icon, type IconSource } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import type { ColorName } from "@/constants/theme";
import { useIsConnected } from "@/hooks/use-server";
import type { SessionStatus } from "@/lib/protocol/records";

const ICON_SIZE = 13;

const APPEARANCE_BY_STATUS: Record<
  SessionStatus,
  { label: string; color: ColorName; icon: IconSource }
> = {
  idle: { label: "Idle", color: "textSecondary", icon: CircleDashed },
  running: { label: "Running", color: "info", icon: LoaderCircle },
  needsInput: { label: "Needs you", color: "warning", icon: CircleAlert },
  finished: { label: "Finished", color: "success", icon: CircleCheck },
  error: { label: "Error", color: "danger", icon: CircleX },
};

export function StatusBadge({ status }: { status: SessionStatus }): ReactNode {
  const { label, color, icon } = APPEARANCE_BY_STATUS[status];
  const isSpinning = useIsConnected() && status === "running";
  return (
    <Badge
      color={color}
      icon={
        isSpinning ? (
          <Spinner color={color} size={ICON_SIZE} />
        ) : (
          <Icon color={color} size={ICON_SIZE} source={icon} />
        )
      }
      label={label}
    />
  );
}

export function getStatusLabel(status: SessionStatus): string {
  return APPEARANCE_BY_STATUS[status].label;
}

import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { getUsageTone } from "@/lib/usage";

export function UsedPercent({ percent }: { percent: number }): ReactNode {
  return (
    <Text color={getUsageTone(percent)} variant="code">
      {`${percent}% used`}
    </Text>
  );
}

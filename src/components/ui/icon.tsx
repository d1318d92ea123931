import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { colors, type ColorName } from "@/constants/theme";

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({ source: Source, size = 18, color = "text" }: IconProps): ReactNode {
  return <Source aria-hidden color={colors[color]} size={size} />;
}

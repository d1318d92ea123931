import type { CSSProperties, ReactNode } from "react";

import { colors, radius, spacing } from "@/constants/theme";

import { LEAVE_APP_MESSAGE } from "./preview-lifecycle";

/** Sends the app in the page's iframe to the background, where its notifications can be seen. */
export function LeaveAppButton(): ReactNode {
  return (
    <button onClick={() => frames[0]?.postMessage(LEAVE_APP_MESSAGE)} style={style}>
      Leave the app
    </button>
  );
}

const style: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.md,
  background: colors.softFill,
  color: colors.text,
  font: "inherit",
  cursor: "pointer",
};

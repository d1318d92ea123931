import { type ReactNode, useSyncExternalStore } from "react";

import type { StickyCtrl } from "@/lib/terminal/input/sticky-ctrl";

import { Key } from "./Key";

const STATE_DESCRIPTIONS = {
  off: "Off",
  latched: "On for the next key",
  locked: "Locked",
} as const;

interface CtrlKeyProps {
  ctrl: StickyCtrl;
  /** Called when Ctrl turns on. */
  onActivate: () => void;
}

export function CtrlKey({ ctrl, onActivate }: CtrlKeyProps): ReactNode {
  const state = useSyncExternalStore(ctrl.subscribe, ctrl.getState);

  function handlePress(): void {
    ctrl.handleTap();
    if (state === "off") onActivate();
  }

  return (
    <Key
      accessibilityActions={[{ name: "lock", label: "Lock Ctrl" }]}
      accessibilityValue={{ text: STATE_DESCRIPTIONS[state] }}
      face="Ctrl"
      label="Ctrl"
      onAccessibilityAction={ctrl.lock}
      onPress={handlePress}
      variant={state === "off" ? "primary" : state}
    />
  );
}

import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import { ConfirmationSheet } from "./confirmation-sheet";

interface LeaveGuardProps {
  isEnabled: boolean;
  title: string;
  detail: string;
  /** Called when the user confirms, before the screen is left. */
  onDiscard?: () => void;
}

/** Asks before the screen is left by any means: a button, a swipe or Android's back action. */
export function LeaveGuard({ isEnabled, title, detail, onDiscard }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    // `useOpenSession` pops to the tabs first. Its session opens over this screen, which loses nothing.
    if (action.type !== "POP_TO_TOP") setPendingAction(action);
  });

  // Closes the sheet if nothing is left to discard, for example after queued keys are sent.
  if (pendingAction && !isEnabled) setPendingAction(undefined);
  if (!pendingAction) return null;
  return (
    <ConfirmationSheet
      confirmLabel="Discard"
      detail={detail}
      onCancel={() => setPendingAction(undefined)}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(pendingAction);
      }}
      title={title}
    />
  );
}

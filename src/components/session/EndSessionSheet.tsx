import { useState, type ReactNode } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useServer } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

export function EndSessionSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactNode {
  const { request, toasts } = useServer();
  const [isEnding, setIsEnding] = useState(false);

  async function endSession(): Promise<void> {
    setIsEnding(true);
    await request((api) => api.endSession(session.id)).then(onClose, toasts.showError);
    setIsEnding(false);
  }

  return (
    <ConfirmationSheet
      confirmLabel="End session"
      detail="Whatever is running in it will stop, for everyone who has it open. This can't be undone."
      isLoading={isEnding}
      onCancel={onClose}
      onConfirm={endSession}
      title={`End “${session.title}”?`}
    />
  );
}

import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";
import type { Session } from "@/lib/protocol/records";

import { SessionMenu } from "./SessionMenu";

/** The header button that opens a session's menu. It renders nothing once the session is gone. */
export function SessionMenuButton({ session }: { session: Session | undefined }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!session) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="Session menu" onPress={() => setIsOpen(true)} />
      {isOpen && <SessionMenu onClose={() => setIsOpen(false)} session={session} />}
    </>
  );
}

import { useSelector } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { type TextInput, useWindowDimensions, View } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { DictationSheet } from "@/components/dictation/DictationSheet";
import { ConnectionBanner } from "@/components/servers/ConnectionBanner";
import { FallbackBanner } from "@/components/session/FallbackBanner";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen } from "@/components/ui/screen";
import { useMarkSessionOpen } from "@/hooks/use-mark-session-open";
import { useRouteParam } from "@/hooks/use-route-param";
import { useConnectionState, useServer, useSession } from "@/hooks/use-server";
import { formatCount } from "@/lib/format";
import type { TerminalStore } from "@/state/terminal/terminal-store";

import { KeyBar } from "./KeyBar";
import { TerminalHeader } from "./TerminalHeader";
import { TerminalInput } from "./TerminalInput";
import { EndedFooter, TerminalStatus } from "./TerminalStatus";
import { TerminalView } from "./TerminalView";

/** In a shorter window, such as a phone on its side, the header makes way for the keyboard. */
const MIN_HEIGHT_WITH_HEADER = 600;

export function TerminalScreen(): ReactNode {
  const sessionId = useRouteParam("sessionId") ?? "";
  const { terminals } = useServer();
  // Editing the server's address replaces `terminals` while this screen is in the stack.
  const terminal = useMemo(() => terminals.createTerminal(sessionId), [terminals, sessionId]);
  return <SessionTerminal key={terminal.id} sessionId={sessionId} terminal={terminal} />;
}

interface SessionTerminalProps {
  sessionId: string;
  terminal: TerminalStore;
}

function SessionTerminal({ sessionId, terminal }: SessionTerminalProps): ReactNode {
  const session = useSession(sessionId);
  const connectionState = useConnectionState();
  const isEnded = useSelector(() => terminal.linkStatus$.get().state === "ended");
  const queuedKeyCount = useSelector(() => terminal.linkStatus$.get().queuedKeyCount);
  const [isDictating, setIsDictating] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isHeaderHidden = useWindowDimensions().height < MIN_HEIGHT_WITH_HEADER && isKeyboardVisible;
  useFocusEffect(terminal.activate);
  useMarkSessionOpen(sessionId);

  function showKeyboard(): void {
    // Android's back action hides the keyboard and leaves the field focused.
    if (inputRef.current?.isFocused()) KeyboardController.setFocusTo("current");
    else inputRef.current?.focus();
  }

  return (
    <Screen isFullWidth>
      <View style={isHeaderHidden && styles.hidden}>
        <TerminalHeader session={session} />
        {connectionState === "authFailed" && <ConnectionBanner />}
        <FallbackBanner session={session} />
      </View>
      <TerminalView onTap={showKeyboard} terminal={terminal}>
        <TerminalStatus terminal={terminal} />
      </TerminalView>
      {isEnded ? (
        <EndedFooter />
      ) : (
        <>
          <TerminalInput input={terminal.input} ref={inputRef} />
          <KeyBar
            input={terminal.input}
            onDictate={() => setIsDictating(true)}
            onShowKeyboard={showKeyboard}
          />
        </>
      )}
      {isDictating && (
        <DictationSheet onClose={() => setIsDictating(false)} onSend={terminal.input.submitText} />
      )}
      <LeaveGuard
        detail={`${formatCount(queuedKeyCount, "key")} you typed will be discarded.`}
        isEnabled={queuedKeyCount > 0}
        onDiscard={terminal.discardQueuedInput}
        title="Leave without sending?"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});

import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Keyboard from "lucide-react-native/icons/keyboard";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Mic from "lucide-react-native/icons/mic";
import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { KeyboardSpacer } from "@/components/ui/keyboard-spacer";
import { sizes, spacing } from "@/constants/theme";
import { useIsCompactLandscape } from "@/hooks/use-is-compact-landscape";
import { useStores } from "@/hooks/use-stores";
import type { TerminalInputStore } from "@/state/terminal/terminal-input-store";

import { CtrlKey } from "./CtrlKey";
import { Key } from "./Key";
import { Panel } from "./Panel";

interface KeyBarProps {
  input: TerminalInputStore;
  onShowKeyboard: () => void;
  onDictate: () => void;
}

interface KeyRowProps extends KeyBarProps {
  /** The row has seven keys instead of eight, so that each is still a full touch target. */
  isNarrow: boolean;
}

/** Sits on the keyboard, or on the bottom inset while the keyboard is hidden. */
export function KeyBar(props: KeyBarProps): ReactNode {
  const isSingleRow = useIsCompactLandscape();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isNarrow = width < getMinimumWidth(isSingleRow ? 2 * ROW_KEY_COUNT : ROW_KEY_COUNT);

  return (
    <Panel aria-label="Terminal keys" color="surfaceLow" role="toolbar">
      {isSingleRow ? (
        <ScrollView
          contentContainerStyle={styles.singleRow}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <PrimaryKeys {...props} isNarrow={isNarrow} />
          <SecondaryKeys {...props} isNarrow={isNarrow} />
        </ScrollView>
      ) : (
        <View style={styles.rows}>
          <SecondaryKeys {...props} isNarrow={isNarrow} />
          <PrimaryKeys {...props} isNarrow={isNarrow} />
        </View>
      )}
      <KeyboardSpacer />
    </Panel>
  );
}

function PrimaryKeys({ input, onShowKeyboard, isNarrow }: KeyRowProps): ReactNode {
  const { ctrl, sendKey } = input;
  return (
    <View style={styles.row}>
      <Key face="Esc" label="Esc" onPress={() => sendKey({ name: "escape" })} />
      {ARROW_KEYS.map(({ arrow, icon, label }) => (
        <Key face={icon} isRepeating key={arrow} label={label} onPress={() => sendKey({ arrow })} />
      ))}
      <Key face="Tab" label="Tab" onPress={() => sendKey({ name: "tab" })} />
      {!isNarrow && <Key face="|" label="Pipe" onPress={() => sendKey({ text: "|" })} />}
      <CtrlKey ctrl={ctrl} onActivate={onShowKeyboard} />
    </View>
  );
}

function SecondaryKeys({ input, onShowKeyboard, onDictate, isNarrow }: KeyRowProps): ReactNode {
  const { pasteText, sendKey } = input;
  const { adapters, toasts } = useStores();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [isShowingMore, setIsShowingMore] = useState(false);

  async function pasteClipboard(): Promise<void> {
    const text = await adapters.clipboard.getText();
    if (text === "") toasts.showToast("There's no text to paste.");
    else pasteText(text);
  }

  const shiftTab = {
    face: "⇧Tab",
    label: "Shift-Tab",
    onPress: () => sendKey({ name: "shiftTab" }),
  };
  const interrupt = { face: "^C", label: "Ctrl-C", onPress: () => sendKey({ name: "interrupt" }) };
  const pipe = { face: "|", label: "Pipe", onPress: () => sendKey({ text: "|" }) };
  const slash = { face: "/", label: "Slash", onPress: () => sendKey({ text: "/" }) };
  const hyphen = { face: "-", label: "Hyphen", onPress: () => sendKey({ text: "-" }) };
  const paste = {
    face: ClipboardPaste,
    label: "Paste",
    onPress: () => pasteClipboard().catch(toasts.showError),
  };
  const narrowKeys = isShowingMore ? [shiftTab, slash, hyphen] : [interrupt, pipe, paste];
  const keys = isNarrow ? narrowKeys : [shiftTab, interrupt, slash, hyphen, paste];

  return (
    <View style={styles.row}>
      {isNarrow && (
        <Key
          aria-expanded={isShowingMore}
          face={Ellipsis}
          label="More keys"
          onPress={() => setIsShowingMore(!isShowingMore)}
          variant={isShowingMore ? "latched" : "secondary"}
        />
      )}
      {keys.map((key) => (
        <Key key={key.label} variant="secondary" {...key} />
      ))}
      <Key face={Mic} label="Dictate" onPress={onDictate} variant="secondary" />
      <Key
        face={isKeyboardVisible ? KeyboardOff : Keyboard}
        label={isKeyboardVisible ? "Hide keyboard" : "Show keyboard"}
        onPress={isKeyboardVisible ? () => KeyboardController.dismiss() : onShowKeyboard}
        variant="secondary"
      />
      <Key
        face={CornerDownLeft}
        label="Enter"
        onPress={() => sendKey({ name: "enter" })}
        variant="secondary"
      />
    </View>
  );
}

function getMinimumWidth(keyCount: number): number {
  return keyCount * sizes.touchTarget + 2 * spacing.xs;
}

const ROW_KEY_COUNT = 8;

const ARROW_KEYS = [
  { arrow: "left", icon: ArrowLeft, label: "Left arrow" },
  { arrow: "up", icon: ArrowUp, label: "Up arrow" },
  { arrow: "down", icon: ArrowDown, label: "Down arrow" },
  { arrow: "right", icon: ArrowRight, label: "Right arrow" },
] as const;

const styles = StyleSheet.create({
  rows: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    padding: spacing.xs,
  },
  singleRow: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
  },
  row: { flexGrow: 1, flexDirection: "row" },
});

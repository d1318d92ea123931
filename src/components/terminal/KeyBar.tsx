import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Keyboard from "lucide-react-native/icons/keyboard";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { KeyboardSpacer } from "@/components/ui/keyboard-spacer";
import { colors, sizes, spacing } from "@/constants/theme";
import { useIsCompactLandscape } from "@/hooks/use-is-compact-landscape";
import { useStores } from "@/hooks/use-stores";
import type { TerminalInputStore } from "@/state/terminal/terminal-input-store";

import { CtrlKey } from "./CtrlKey";
import { Key } from "./Key";

interface KeyBarProps {
  input: TerminalInputStore;
  onShowKeyboard: () => void;
  onDictate: () => void;
}

/** Sits on the keyboard, or on the bottom inset while the keyboard is hidden. */
export function KeyBar(props: KeyBarProps): ReactNode {
  const isSingleRow = useIsCompactLandscape();

  return (
    <View aria-label="Terminal keys" role="toolbar" style={styles.bar}>
      {isSingleRow ? (
        <ScrollView
          contentContainerStyle={styles.singleRow}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <PrimaryKeys {...props} />
          <SecondaryKeys {...props} />
        </ScrollView>
      ) : (
        <View style={styles.rows}>
          <SecondaryKeys {...props} />
          <PrimaryKeys {...props} />
        </View>
      )}
      <KeyboardSpacer />
    </View>
  );
}

function PrimaryKeys({ input: { ctrl, sendKey }, onShowKeyboard }: KeyBarProps): ReactNode {
  return (
    <View style={styles.row}>
      <Key face="Esc" label="Esc" onPress={() => sendKey({ name: "escape" })} />
      {ARROW_KEYS.map(({ arrow, icon, label }) => (
        <Key face={icon} isRepeating key={arrow} label={label} onPress={() => sendKey({ arrow })} />
      ))}
      <Key face="Tab" label="Tab" onPress={() => sendKey({ name: "tab" })} />
      <Key face="|" label="Pipe" onPress={() => sendKey({ text: "|" })} />
      <CtrlKey ctrl={ctrl} onActivate={onShowKeyboard} />
    </View>
  );
}

function SecondaryKeys({ input, onShowKeyboard, onDictate }: KeyBarProps): ReactNode {
  const { pasteText, sendKey } = input;
  const { adapters, toasts } = useStores();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  async function pasteClipboard(): Promise<void> {
    const text = await adapters.clipboard.getText();
    if (text === "") toasts.showToast("There's no text to paste.");
    else pasteText(text);
  }

  return (
    <View style={styles.row}>
      <Key
        face="⇧Tab"
        label="Shift-Tab"
        onPress={() => sendKey({ name: "shiftTab" })}
        variant="secondary"
      />
      <Key
        face="^C"
        label="Ctrl-C"
        onPress={() => sendKey({ name: "interrupt" })}
        variant="secondary"
      />
      <Key face="/" label="Slash" onPress={() => sendKey({ text: "/" })} variant="secondary" />
      <Key face="-" label="Hyphen" onPress={() => sendKey({ text: "-" })} variant="secondary" />
      <Key
        face={ClipboardPaste}
        label="Paste"
        onPress={() => pasteClipboard().catch(toasts.showError)}
        variant="secondary"
      />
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

const KEY_COUNT = 16;

const ARROW_KEYS = [
  { arrow: "left", icon: ArrowLeft, label: "Left arrow" },
  { arrow: "up", icon: ArrowUp, label: "Up arrow" },
  { arrow: "down", icon: ArrowDown, label: "Down arrow" },
  { arrow: "right", icon: ArrowRight, label: "Right arrow" },
] as const;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surfaceLow },
  rows: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    padding: spacing.xs,
  },
  singleRow: {
    flexGrow: 1,
    minWidth: KEY_COUNT * sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  row: { flexGrow: 1, flexDirection: "row" },
});

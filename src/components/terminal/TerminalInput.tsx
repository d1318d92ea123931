import { useSelector } from "@legendapp/state/react";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors } from "@/constants/theme";
import { isCaretAmongSentinels } from "@/lib/terminal/input/input-field";
import type { TerminalInputStore } from "@/state/terminal/terminal-input-store";

interface TerminalInputProps {
  ref: Ref<TextInput>;
  input: TerminalInputStore;
}

/** An invisible field that owns the keyboard. It is multiline, so that Enter is a text change too. */
export function TerminalInput({ ref, input }: TerminalInputProps): ReactNode {
  const value = useSelector(input.fieldValue$.get);
  // A selection that is always controlled would interrupt an IME's conversion.
  const [isCaretMisplaced, setIsCaretMisplaced] = useState(true);

  return (
    <TextInput
      aria-label="Terminal input"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      importantForAutofill="no"
      keyboardAppearance="dark"
      multiline
      onChangeText={input.handleFieldChange}
      onSelectionChange={({ nativeEvent }) => {
        const { start } = nativeEvent.selection;
        setIsCaretMisplaced(isCaretAmongSentinels(input.fieldValue$.peek(), start));
      }}
      ref={ref}
      selection={isCaretMisplaced ? { start: value.length, end: value.length } : undefined}
      smartInsertDelete={false}
      spellCheck={false}
      style={styles.input}
      value={value}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 1,
    height: 1,
    marginTop: -1,
    padding: 0,
    color: colors.transparent,
    outlineWidth: 0,
  },
});

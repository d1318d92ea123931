import { useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { applyOpacity, colors, fonts, radius, sizes, spacing, typography } from "@/constants/theme";

import { TEXT_INPUT_APPEARANCE } from "./text-input-appearance";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  hasError?: boolean;
  isMonospace?: boolean;
  /** Buttons at the end of the field. */
  trailing?: ReactNode;
  /** Inside a sheet, pass the `SheetTextInput` adapter. */
  Input?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hasError = false,
  isMonospace = false,
  trailing,
  Input = TextInput,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.error]}>
      <Input
        aria-label={label}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={() => setIsFocused(true)}
        style={[INPUT_STYLE, isMonospace && MONOSPACE_STYLE, props.multiline && MULTILINE_STYLE]}
        {...TEXT_INPUT_APPEARANCE}
        {...props}
      />
      {trailing}
    </View>
  );
}

// Plain objects, because a Unistyles style does not reach the sheet's text input.
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.control - 2,
  paddingHorizontal: 14,
  paddingVertical: spacing.md,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;
const MONOSPACE_STYLE = { fontFamily: fonts.mono, fontSize: 14 };
const MULTILINE_STYLE = {
  minHeight: 108,
  maxHeight: 180,
  lineHeight: typography.body.lineHeight,
  textAlignVertical: "top",
} as const;

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    // Translucent, so that the field stands out from a sheet as it does from a screen.
    backgroundColor: colors.softFill,
  },
  focused: { borderColor: colors.borderStrong },
  error: { borderColor: applyOpacity(colors.danger, 0.6) },
});

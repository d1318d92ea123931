import { Platform, type TextInputProps } from "react-native";

import { applyOpacity, colors } from "@/constants/theme";

/** The colour props of every visible text input. */
export const TEXT_INPUT_APPEARANCE = {
  cursorColor: colors.info,
  keyboardAppearance: "dark",
  placeholderTextColor: colors.textSecondary,
  // Android fills the selection with exactly this colour. iOS lightens it, and uses it for the caret.
  selectionColor: Platform.OS === "android" ? applyOpacity(colors.info, 0.35) : colors.info,
  selectionHandleColor: colors.info,
} satisfies TextInputProps;

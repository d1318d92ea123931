import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, spacing } from "@/constants/theme";

/** In a shorter window, stacked buttons and the keyboard would leave no room for a field. */
const MIN_STACKED_FOOTER_HEIGHT = 500;

interface FormLayoutProps {
  children: ReactNode;
  /** The form's buttons. They stay above the keyboard. */
  footer: ReactNode;
  /** The result of the last action, shown above the buttons. */
  result?: ReactNode;
}

export function FormLayout({ children, footer, result }: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < MIN_STACKED_FOOTER_HEIGHT;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.layout(insets.bottom)}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.sm}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {result}
          <View style={[styles.buttons, isShort && styles.buttonRow]}>{footer}</View>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: (paddingBottom: number) => ({ flex: 1, paddingBottom }),
  fields: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  buttons: { gap: 10 },
  buttonRow: { flexDirection: "row", justifyContent: "flex-end" },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
});

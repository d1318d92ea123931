import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { use, useEffect, useId, type ReactNode } from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, sizes, spacing } from "@/constants/theme";
import { ServerStoreContext } from "@/hooks/use-server";

import { useRegisterSheet } from "./sheet-host";
import { Text } from "./text";
import { FADE_OUT } from "./transitions";

interface SheetProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  onClose: () => void;
  /** If false, a swipe, a tap on the backdrop and Android's back action do nothing. */
  isDismissible?: boolean;
  /** Rendered in a portal one commit later, so a text field must keep its state in a child. */
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  accessory,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactNode {
  const portalName = useId();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A portal's children inherit the host's context, which has no server.
  const server = use(ServerStoreContext);

  useRegisterSheet();
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isDismissible, onClose]);

  return (
    <Portal name={portalName}>
      <Animated.View
        aria-label={title}
        aria-modal
        exiting={FADE_OUT}
        onAccessibilityEscape={isDismissible ? onClose : undefined}
        role="dialog"
        style={styles.overlay}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={isDismissible ? DismissingBackdrop : Backdrop}
          backgroundComponent={Background}
          enablePanDownToClose={isDismissible}
          handleComponent={Handle}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          topInset={insets.top}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content(insets.bottom)}>
              <View style={styles.titleRow}>
                <Text numberOfLines={2} role="heading" style={styles.title} variant="title">
                  {title}
                </Text>
                {accessory}
              </View>
              <ServerStoreContext value={server}>{children}</ServerStoreContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const MAX_SHEET_WIDTH = sizes.maxContentWidth * 0.7;
const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.6 };

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} accessibilityLabel="Dismiss" />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} accessible={false} pressBehavior="none" />
  );
}

function Background(): ReactNode {
  return <View style={styles.background} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0 },
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  content: (bottomInset: number) => ({
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: bottomInset + spacing.lg,
  }),
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});

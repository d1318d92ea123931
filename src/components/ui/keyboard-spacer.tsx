import type { ReactNode } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * The last view of a screen: as tall as the keyboard, or as the bottom inset while that is hidden.
 * `KeyboardAvoidingView` measures its position instead, which fails on iOS while the screen is
 * being pushed (kirillzyusko/react-native-keyboard-controller#1594).
 */
export function KeyboardSpacer(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottomInset, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}

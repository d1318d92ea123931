import { render, screen } from "@testing-library/react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { KeyboardSpacer } from "./keyboard-spacer";

function renderSpacer({ keyboardHeight }) {
  useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: -keyboardHeight } });
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <KeyboardSpacer />
    </SafeAreaInsetsContext>,
  );
}

test("covers the bottom inset while the keyboard is hidden", () => {
  renderSpacer({ keyboardHeight: 0 });

  expect(screen.root).toHaveStyle({ height: 34 });
});

test("does not add the bottom inset to the keyboard, which already covers it", () => {
  renderSpacer({ keyboardHeight: 336 });

  expect(screen.root).toHaveStyle({ height: 336 });
});

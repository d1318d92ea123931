import { useSelector } from "@legendapp/state/react";
import { PortalHost } from "@rn-primitives/portal";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Toast } from "@/components/ui/toast";
import { colors } from "@/constants/theme";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { useStores } from "@/hooks/use-stores";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** Not a native modal, which on iOS would cover the sheets and toasts. */
const FORM_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export function RootStack(): ReactNode {
  const { profiles } = useStores();
  const hasProfile = useSelector(() => profiles.profiles$.get().length > 0);
  useNotificationTaps();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasProfile}>
              <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
              <Stack.Screen name="terminal" options={{ fullScreenGestureEnabled: false }} />
              <Stack.Screen name="transcript" />
              <Stack.Screen name="transcript-entry" />
              <Stack.Screen name="new-session" options={FORM_OPTIONS} />
              <Stack.Screen name="settings" />
            </Stack.Protected>
            <Stack.Protected guard={!hasProfile}>
              <Stack.Screen name="welcome" options={{ animation: "fade" }} />
            </Stack.Protected>
            <Stack.Screen name="server-editor" options={FORM_OPTIONS} />
          </Stack>
          <PortalHost />
          <Toast />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

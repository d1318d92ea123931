import { useSelector } from "@legendapp/state/react";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { SheetHost } from "@/components/ui/sheet-host";
import { Toast } from "@/components/ui/toast";
import { colors } from "@/constants/theme";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { useStores } from "@/hooks/use-stores";

import { useStatusAnnouncements } from "./use-status-announcements";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootStack(): ReactNode {
  const { profiles } = useStores();
  const hasProfile = useSelector(() => profiles.profiles$.get().length > 0);
  const isMotionReduced = useReducedMotion();
  // Not a native modal, which on iOS would cover the sheets and toasts.
  const formOptions = {
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
    gestureEnabled: false,
  } as const;
  useNotificationTaps();
  useStatusAnnouncements();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <SheetHost>
            <Stack
              screenOptions={{
                headerShown: false,
                animation: isMotionReduced ? "fade" : "default",
              }}
            >
              <Stack.Protected guard={hasProfile}>
                <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
                <Stack.Screen name="terminal" options={{ fullScreenGestureEnabled: false }} />
                <Stack.Screen name="transcript" />
                <Stack.Screen name="transcript-entry" />
                <Stack.Screen name="new-session" options={formOptions} />
                <Stack.Screen name="settings" />
              </Stack.Protected>
              <Stack.Protected guard={!hasProfile}>
                <Stack.Screen name="welcome" options={{ animation: "fade" }} />
              </Stack.Protected>
              <Stack.Screen name="server-editor" options={formOptions} />
            </Stack>
          </SheetHost>
          <Toast />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

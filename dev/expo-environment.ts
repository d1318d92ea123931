/** The environment of every Expo command that serves or builds the preview. */
export const EXPO_ENVIRONMENT = {
  // Fast Refresh and the Markdown parser do not work with lazily loaded bundles.
  EXPO_NO_METRO_LAZY: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Skips the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: "1",
};

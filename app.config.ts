// Lets this file, and the plugins that it lists, import TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { colors } from "./src/constants/theme";
import { PRIVATE_ADDRESS_RANGES, PRIVATE_HOST_SUFFIXES } from "./src/lib/client/private-hosts";

const APPLICATION_ID = "app.panehop.mobile";

const MICROPHONE_USAGE =
  "Panehop uses the microphone when you dictate. You review the text before it is sent.";

/** App Transport Security allows http:// for exactly the hosts that the address validator accepts. */
const CLEARTEXT_EXCEPTIONS = Object.fromEntries([
  ...PRIVATE_ADDRESS_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
  ...PRIVATE_HOST_SUFFIXES.map((suffix) => [
    suffix,
    { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
  ]),
]);

const UNUSED_ANDROID_PERMISSIONS = [
  // From the project template and expo-file-system.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From expo-secure-store's biometric prompt.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // From expo-notifications' push and launcher badge libraries.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Panehop",
  slug: "panehop",
  scheme: "panehop",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: colors.background,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: CLEARTEXT_EXCEPTIONS,
      },
      NSLocalNetworkUsageDescription:
        "Panehop connects to the servers that you add, which can be on your local network.",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: colors.surface,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "./plugins/with-ios-unused-capabilities-removed.ts",
    "./plugins/with-ios-private-storage.ts",
    "./plugins/with-android-keep-alive-service.ts",
    "./plugins/with-android-network-security.ts",
    "./plugins/with-android-socket-redirects-disabled.ts",
    "./plugins/with-android-telemetry-disabled.ts",
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { backgroundColor: colors.background, image: "./assets/splash-icon.png", imageWidth: 96 },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: colors.warning }],
    "expo-background-task",
    ["expo-audio", { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_USAGE,
        speechRecognitionPermission: "Panehop turns your dictation into text on this device.",
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/** "specialUse" is the only applicable service type that has no time limit. */
const SERVICE = {
  $: {
    "android:name": SERVICE_NAME,
    "android:exported": "false" as const,
    "android:foregroundServiceType": "specialUse",
  },
  property: [
    {
      $: {
        "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
        "android:value":
          "Keeps the connection to a self-hosted server open while a coding agent runs, to alert the user without a push service.",
      },
    },
  ],
};

/** Declares the service type and the permissions that react-native-background-actions omits. */
export default function withAndroidKeepAliveService(config: ExpoConfig): ExpoConfig {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, [
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
    "android.permission.WAKE_LOCK",
  ]);
  return withAndroidManifest(configWithPermissions, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    application.service = [...otherServices, SERVICE];
    return mod;
  });
}

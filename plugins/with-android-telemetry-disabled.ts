import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const META_DATA = {
  "android.webkit.WebView.MetricsOptOut": "true",
  "android.webkit.WebView.EnableSafeBrowsing": "false",
  // expo-notifications links firebase-messaging even though only local notifications are used.
  firebase_messaging_auto_init_enabled: "false",
};

/** Stops the system WebView and Firebase from contacting Google on the app's behalf. */
export default function withAndroidTelemetryDisabled(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return mod;
  });
}

import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";
import { Platform } from "react-native";

import { DictationError, type Dictation } from "../dictation";
import { startRecognition } from "./phone-speech-recognition";

/** Below this level, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** Recognises speech on the phone, and fails where the system would use its vendor's servers. */
export const phoneDeviceDictation: Dictation = {
  async startRecording(options) {
    const { locale, isInstalled } = await getRecognitionLocale();
    if (!isInstalled) throw new DictationError("modelMissing", `locale ${locale} is not installed`);

    // iOS's speech permission covers recognition on Apple's servers, so it is never requested.
    const { granted } = await speech.requestMicrophonePermissionsAsync();
    if (!granted) throw new DictationError("permissionDenied", "microphone permission is denied");
    return startRecognition(locale, options);
  },

  async downloadModel() {
    const { locale } = await getRecognitionLocale();
    const { status } = await speech
      .androidTriggerOfflineModelDownload({ locale })
      .catch((error: unknown) => {
        throw new DictationError("modelDownloadFailed", String(error));
      });
    return status === "download_success";
  },
};

async function getRecognitionLocale(): Promise<{ locale: string; isInstalled: boolean }> {
  const isOutdated = Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL;
  if (isOutdated || !speech.supportsOnDeviceRecognition()) {
    throw new DictationError("unsupportedDevice", "on-device recognition is not supported");
  }

  const { locales, installedLocales } = await speech.getSupportedLocales({});
  const locale = findLocale(installedLocales) ?? findLocale(locales);
  if (!locale) {
    const { languageTag } = getLocales()[0];
    throw new DictationError("unsupportedLanguage", `locale ${languageTag} is not supported`);
  }
  return { locale, isInstalled: installedLocales.includes(locale) };
}

function findLocale(locales: string[]): string | undefined {
  const { languageTag, languageCode, languageRegionCode, regionCode } = getLocales()[0];
  const tags = [languageTag, `${languageCode}-${languageRegionCode ?? regionCode}`];
  const exactLocale = tags.find((tag) => locales.includes(tag));
  // iOS reports on-device support for the phone's own locale only, and uses Apple's servers for a
  // locale that lacks it. Android's on-device recogniser is safe with any region of the language.
  if (exactLocale || Platform.OS === "ios") return exactLocale;
  return locales.find((locale) => locale.startsWith(`${languageCode}-`));
}

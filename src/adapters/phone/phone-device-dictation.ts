import { requireNativeModule } from "expo";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";
import { Platform } from "react-native";

import { DictationError, type Dictation } from "../dictation";
import { startRecognition } from "./phone-speech-recognition";

/** Below this level, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** Implemented for iOS in modules/speech-locales. */
interface SpeechLocalesModule {
  getOnDeviceLocales: (languageCode: string) => Promise<string[]>;
}

interface OnDeviceLocales {
  /** Includes the locales whose model can be downloaded. */
  locales: string[];
  installedLocales: string[];
}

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
  const { locales, installedLocales } =
    Platform.OS === "ios" ? await getIosLocales() : await getAndroidLocales();
  const locale = findLocale(installedLocales) ?? findLocale(locales);
  if (!locale) {
    const { languageTag } = getLocales()[0];
    throw new DictationError("unsupportedLanguage", `locale ${languageTag} is not supported`);
  }
  return { locale, isInstalled: installedLocales.includes(locale) };
}

/**
 * expo-speech-recognition also lists the locales that lack an on-device model, and would use
 * Apple's servers for them.
 */
async function getIosLocales(): Promise<OnDeviceLocales> {
  const speechLocales = requireNativeModule<SpeechLocalesModule>("SpeechLocales");
  const locales = await speechLocales.getOnDeviceLocales(getLocales()[0].languageCode ?? "");
  return { locales, installedLocales: locales };
}

async function getAndroidLocales(): Promise<OnDeviceLocales> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL || !speech.supportsOnDeviceRecognition()) {
    throw new DictationError("unsupportedDevice", "on-device recognition is not supported");
  }
  return speech.getSupportedLocales({});
}

/** Prefers the phone's region, and otherwise takes any region of its language. */
function findLocale(locales: string[]): string | undefined {
  const { languageTag, languageCode, languageRegionCode, regionCode } = getLocales()[0];
  const tags = [languageTag, `${languageCode}-${languageRegionCode ?? regionCode}`];
  return (
    tags.find((tag) => locales.includes(tag)) ??
    locales.find((locale) => locale.startsWith(`${languageCode}-`))
  );
}

import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Languages from "lucide-react-native/icons/languages";
import MicOff from "lucide-react-native/icons/mic-off";
import Smartphone from "lucide-react-native/icons/smartphone";

import { DictationError, type DictationErrorCode } from "@/adapters/dictation";
import type { IconSource } from "@/components/ui/icon";
import { describeError } from "@/lib/client/error-description";
import type { DictationState } from "@/state/dictation-store";

export type RecoveryAction =
  | "record"
  | "retry"
  | "retryUpload"
  | "openSettings"
  | "download"
  | "useServer";

export interface Notice {
  icon: IconSource;
  title: string;
  detail: string;
  recoveryAction: RecoveryAction;
}

const NOTICE_BY_ERROR_CODE: Record<DictationErrorCode, Notice> = {
  permissionDenied: {
    icon: MicOff,
    title: "Microphone access is off",
    detail: "Panehop needs the microphone to hear you, and only listens while this sheet is open.",
    recoveryAction: "openSettings",
  },
  unsupportedDevice: {
    icon: Smartphone,
    title: "Not available on this phone",
    detail:
      "This phone can't recognise speech by itself, and Panehop never sends your voice to Apple or Google.",
    recoveryAction: "useServer",
  },
  unsupportedLanguage: {
    icon: Languages,
    title: "Not available in your language",
    detail:
      "This phone can't recognise its language by itself, and Panehop never sends your voice to Apple or Google.",
    recoveryAction: "useServer",
  },
  recognizerDisabled: {
    icon: MicOff,
    title: "Speech recognition is off",
    detail: "Allow speech recognition, and turn on dictation in your phone's keyboard settings.",
    recoveryAction: "openSettings",
  },
  recognizerFailed: {
    icon: CircleX,
    title: "Speech recognition stopped",
    detail: "Your phone's speech service had a problem before it heard any words.",
    recoveryAction: "retry",
  },
  modelMissing: {
    icon: Download,
    title: "Download your language",
    detail:
      "Android downloads it once, from your phone's speech provider. Your voice stays on this phone.",
    recoveryAction: "download",
  },
  modelDownloadFailed: {
    icon: CircleX,
    title: "The download failed",
    detail: "Check your connection and free space. Your language may not be available offline.",
    recoveryAction: "download",
  },
  microphoneUnavailable: {
    icon: MicOff,
    title: "The microphone isn't available",
    detail: "A call or another app may be using it.",
    recoveryAction: "retry",
  },
  noSpeech: {
    icon: MicOff,
    title: "No speech heard",
    detail: "Hold the phone closer and speak again.",
    recoveryAction: "retry",
  },
};

/** Returns undefined for a state that shows the recorder or the review instead. */
export function getNotice(state: DictationState): Notice | undefined {
  switch (state.type) {
    case "failed":
      if (state.error instanceof DictationError) return NOTICE_BY_ERROR_CODE[state.error.code];
      return { ...describeError(state.error), icon: CircleX, recoveryAction: "retry" };
    case "uploadFailed": {
      const { title, detail } = describeError(state.error);
      return {
        icon: CloudOff,
        title,
        detail: `${detail}\nYour recording is kept until you discard it.`,
        recoveryAction: "retryUpload",
      };
    }
    case "modelDownloading":
      return {
        icon: Download,
        title: "Downloading your language",
        detail: "This can take a few minutes. It continues if you close this sheet.",
        recoveryAction: "download",
      };
    case "modelScheduled":
      return {
        icon: Download,
        title: "Android is handling the download",
        detail: "It may wait for Wi-Fi. Try again once it has finished.",
        recoveryAction: "retry",
      };
    case "modelInstalled":
      return {
        icon: CircleCheck,
        title: "Your language is ready",
        detail: "Dictation now works on this phone, also offline.",
        recoveryAction: "record",
      };
    default:
      return undefined;
  }
}

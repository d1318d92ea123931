import {
  DictationError,
  type DictationErrorCode,
  type DictationSources,
} from "@/adapters/dictation";

import { createFakeDictation } from "../../test/fakes/fake-dictation";

/** Opening the preview with, for example, ?dictationError=permissionDenied makes recording fail. */
export function createPreviewDictation(): DictationSources {
  const code = new URLSearchParams(location.search).get(
    "dictationError",
  ) as DictationErrorCode | null;
  if (code === null) {
    return { device: createFakeDictation(), server: createFakeDictation({ isUploading: true }) };
  }
  const error = new DictationError(code, `the preview has ?dictationError=${code}`);
  const failingDictation = { startRecording: () => Promise.reject(error) };
  return { device: failingDictation, server: failingDictation };
}

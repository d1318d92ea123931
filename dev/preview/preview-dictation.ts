import { DictationError, type Dictation } from "@/adapters/dictation";

import { createFakeDictation } from "../../test/fakes/fake-dictation";

const deniedDictation: Dictation = {
  startRecording: () =>
    Promise.reject(new DictationError("permissionDenied", "the preview has ?microphone=denied")),
};

/** Opening the preview with ?microphone=denied shows the app without permission. */
export function createPreviewDictation(): Dictation {
  const isDenied = new URLSearchParams(location.search).get("microphone") === "denied";
  return isDenied ? deniedDictation : createFakeDictation();
}

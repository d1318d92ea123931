import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const KEEP_AWAKE_TAG = "dictation";

/** Speech does not reset the idle timer, and a locked screen ends a recording. */
export function preventScreenLock(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
}

import { router } from "expo-router";

/** Opens the editor for `profileId`, or for a new profile. */
export function openServerEditor(profileId?: string): void {
  router.navigate({ pathname: "/server-editor", params: profileId ? { profileId } : {} });
}

/** Opens the editor for a rejected token. Save then returns to the calling screen. */
export function openTokenPrompt(profileId: string): void {
  router.navigate({ pathname: "/server-editor", params: { profileId, purpose: "token" } });
}

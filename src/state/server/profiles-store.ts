import { z } from "zod";

import { profileSchema, type Profile } from "@/lib/profile";
import type { Persistence } from "@/state/persistence";
import type { ReadonlyValue } from "@/state/value";

const PROFILES_KEY = "profiles";

/** One damaged profile does not invalidate the others. */
const profileListSchema = z
  .array(profileSchema.nullable().catch(null))
  .transform((profiles) => profiles.filter((profile) => profile !== null));

export interface ProfilesStore {
  profiles$: ReadonlyValue<Profile[]>;
  /** True if no profile has been saved since the app was installed. */
  isNewInstallation: boolean;
  /** Tracked. */
  getProfile: (profileId: string | undefined) => Profile | undefined;
  /** Tracked. Undefined only if there is no profile. */
  getActiveProfile: () => Profile | undefined;
  setActiveProfile: (profileId: string) => void;
  addProfile: (profile: Profile) => void;
  updateProfile: (profileId: string, changes: Partial<Profile>) => void;
  removeProfile: (profileId: string) => void;
}

export function createProfilesStore(persistence: Persistence): ProfilesStore {
  const profiles$ = persistence.createStoredValue(PROFILES_KEY, profileListSchema, []);
  const activeProfileId$ = persistence.createStoredValue(
    "activeProfileId",
    z.string().optional(),
    undefined,
  );

  function getProfile(profileId: string | undefined): Profile | undefined {
    return profiles$.get().find(({ id }) => id === profileId);
  }

  return {
    profiles$,
    isNewInstallation: !persistence.getKeys().includes(PROFILES_KEY),
    getProfile,
    getActiveProfile: () => getProfile(activeProfileId$.get()) ?? profiles$.get()[0],
    setActiveProfile: activeProfileId$.set,
    addProfile: (profile) => profiles$.set([...profiles$.peek(), profile]),
    updateProfile: (profileId, changes) =>
      profiles$.set(
        profiles$
          .peek()
          .map((profile) => (profile.id === profileId ? { ...profile, ...changes } : profile)),
      ),
    removeProfile: (profileId) =>
      profiles$.set(profiles$.peek().filter(({ id }) => id !== profileId)),
  };
}

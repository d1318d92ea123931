import { z } from "zod";

import { parseAccessToken } from "./client/access-token";
import { parseBaseUrl } from "./client/base-url";

const MAX_PROFILE_NAME_LENGTH = 40;

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  baseUrl: z.string(),
  keychainKey: z.string(),
  lastConnectedAt: z.number().optional(),
  serverVersion: z.string().optional(),
});

export type Profile = z.infer<typeof profileSchema>;

export interface ProfileInput {
  name: string;
  baseUrl: string;
  /** Empty to keep the saved token. */
  token: string;
}

interface ProfileInputRules {
  otherProfiles: Profile[];
  isTokenRequired: boolean;
}

/** Validates and normalises the Server Editor's fields. Messages never contain the token. */
export function createProfileInputSchema({
  otherProfiles,
  isTokenRequired,
}: ProfileInputRules): z.ZodType<ProfileInput, ProfileInput> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, "Enter a name.")
      .refine(
        (name) => Array.from(name).length <= MAX_PROFILE_NAME_LENGTH,
        `Use at most ${MAX_PROFILE_NAME_LENGTH} characters.`,
      ),
    baseUrl: z.string().transform((input, context) => {
      const result = parseBaseUrl(input);
      if ("error" in result) {
        context.addIssue(result.error);
        return z.NEVER;
      }
      const duplicate = otherProfiles.find(({ baseUrl }) => baseUrl === result.baseUrl);
      if (duplicate) context.addIssue(`“${duplicate.name}” already uses this address.`);
      return result.baseUrl;
    }),
    token: z.string().transform((input, context) => {
      if (!isTokenRequired && input.trim() === "") return "";
      const result = parseAccessToken(input);
      if ("token" in result) return result.token;
      context.addIssue(result.error);
      return z.NEVER;
    }),
  });
}

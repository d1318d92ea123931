import { zodResolver } from "@hookform/resolvers/zod";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import { useForm, useFormState, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { useStores } from "@/hooks/use-stores";
import { createProfileInputSchema, type Profile, type ProfileInput } from "@/lib/profile";

export type ServerFormState =
  | { type: "editing" | "testing" | "saving" | "deleting" | "saved" | "deleted" }
  | { type: "passed"; version: string }
  | { type: "failed"; error: unknown };

interface ServerFormModel {
  form: UseFormReturn<ProfileInput>;
  state: ServerFormState;
  isDirty: boolean;
  isTokenRequired: boolean;
  testServer: () => Promise<void>;
  saveServer: () => Promise<void>;
  deleteServer: () => Promise<void>;
}

export function useServerForm(profile: Profile | undefined): ServerFormModel {
  const { profiles, servers } = useStores();
  const [state, setState] = useState<ServerFormState>({ type: "editing" });
  const otherProfiles = useSelector(profiles.profiles$.get).filter(({ id }) => id !== profile?.id);
  const isTokenRequired = useSelector(
    () => !profile || servers.getServer(profile.id)?.status$.get().state === "authFailed",
  );
  const form = useForm<ProfileInput>({
    defaultValues: { name: profile?.name ?? "", baseUrl: profile?.baseUrl ?? "", token: "" },
    resolver: zodResolver(createProfileInputSchema({ otherProfiles, isTokenRequired })),
  });
  const { isDirty } = useFormState({ control: form.control });

  // A result describes the values that were tested, so an edit clears it.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === "change")
            setState((current) =>
              "error" in current || "version" in current ? { type: "editing" } : current,
            );
        },
      }),
    [form],
  );

  async function runAction(
    pendingState: ServerFormState,
    action: () => Promise<ServerFormState>,
  ): Promise<void> {
    Keyboard.dismiss();
    setState(pendingState);
    setState(await action().catch((error: unknown) => ({ type: "failed", error }) as const));
  }

  return {
    form,
    state,
    isDirty,
    isTokenRequired,
    testServer: form.handleSubmit((input) =>
      runAction({ type: "testing" }, async () => {
        const { version } = await servers.testServer(input, profile);
        return { type: "passed", version };
      }),
    ),
    saveServer: form.handleSubmit((input) =>
      runAction({ type: "saving" }, async () => {
        await servers.saveServer(input, profile);
        return { type: "saved" };
      }),
    ),
    deleteServer: () =>
      runAction({ type: "deleting" }, async () => {
        if (profile) await servers.deleteServer(profile);
        return { type: "deleted" };
      }),
  };
}

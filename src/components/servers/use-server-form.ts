import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useRef, useState } from "react";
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
    resolver: standardSchemaResolver(createProfileInputSchema({ otherProfiles, isTokenRequired })),
  });
  const { isDirty } = useFormState({ control: form.control });
  const actionControllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => actionControllerRef.current?.abort(), []);

  // A result describes the values that were tested, so an edit clears it.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (!name) return;
          setState((current) =>
            "error" in current || "version" in current ? { type: "editing" } : current,
          );
        },
      }),
    [form],
  );

  /** A connection test can take seconds. A later action, or leaving the form, cancels its effect. */
  async function runAction(
    pendingState: ServerFormState,
    action: (signal: AbortSignal) => Promise<ServerFormState>,
  ): Promise<void> {
    const controller = new AbortController();
    actionControllerRef.current?.abort();
    actionControllerRef.current = controller;
    Keyboard.dismiss();
    setState(pendingState);
    const result = await action(controller.signal).catch(
      (error: unknown) => ({ type: "failed", error }) as const,
    );
    if (!controller.signal.aborted) setState(result);
  }

  return {
    form,
    state,
    isDirty,
    isTokenRequired,
    testServer: () =>
      form.handleSubmit((input) =>
        runAction({ type: "testing" }, async () => {
          const { version } = await servers.testServer(input, profile);
          return { type: "passed", version };
        }),
      )(),
    saveServer: () =>
      form.handleSubmit((input) =>
        runAction({ type: "saving" }, async (signal) => {
          await servers.saveServer(input, profile, signal);
          return { type: "saved" };
        }),
      )(),
    deleteServer: () =>
      runAction({ type: "deleting" }, async () => {
        if (profile) await servers.deleteServer(profile);
        return { type: "deleted" };
      }),
  };
}

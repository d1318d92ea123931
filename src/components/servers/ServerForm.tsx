import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ButtonStack } from "@/components/ui/button-stack";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { FormField } from "@/components/ui/form-field";
import { FormLayout } from "@/components/ui/form-layout";
import { IconButton } from "@/components/ui/icon-button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { useRouteParam } from "@/hooks/use-route-param";
import { useStores } from "@/hooks/use-stores";
import type { Profile } from "@/lib/profile";
import { hasErrorCode } from "@/lib/protocol/api-error";

import { ServerFormResult } from "./ServerFormResult";
import { useServerForm } from "./use-server-form";

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;

interface ServerFormProps {
  profile: Profile | undefined;
  isDeleteRequested: boolean;
  onCancelDelete: () => void;
}

export function ServerForm({
  profile,
  isDeleteRequested,
  onCancelDelete,
}: ServerFormProps): ReactNode {
  const { adapters, profiles, toasts } = useStores();
  const { form, state, isDirty, isTokenRequired, testServer, saveServer, deleteServer } =
    useServerForm(profile);
  const [isTokenVisible, setIsTokenVisible] = useState(false);
  const isTokenPrompt = useRouteParam("purpose") === "token";
  const isFinished = state.type === "saved" || state.type === "deleted";
  const isBusy = isFinished || ["testing", "saving", "deleting"].includes(state.type);

  // Navigation waits for the render that disables LeaveGuard.
  useEffect(() => {
    if (state.type === "saved" && isTokenPrompt) router.back();
    else if (state.type === "saved") router.dismissTo("/");
    else if (state.type === "deleted")
      router.dismissTo(profiles.getActiveProfile() ? "/servers" : "/welcome");
  }, [isTokenPrompt, profiles, state.type]);

  async function pasteToken(): Promise<void> {
    const text = (await adapters.clipboard.getText()).trim();
    if (text) form.setValue("token", text, { shouldDirty: true, shouldValidate: true });
    else toasts.showToast("There's no text to paste.");
  }

  return (
    <FormLayout
      footer={
        <>
          <ServerFormResult state={state} />
          <ButtonStack>
            <Button
              isDisabled={isBusy && state.type !== "testing"}
              isLoading={state.type === "testing"}
              label="Test connection"
              onPress={testServer}
              variant="secondary"
            />
            <Button
              isDisabled={isBusy && state.type !== "saving"}
              isLoading={state.type === "saving"}
              label="Save"
              onPress={saveServer}
            />
          </ButtonStack>
        </>
      }
    >
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        editable={!isBusy}
        label="Name"
        name="name"
        onSubmitEditing={() => form.setFocus("baseUrl")}
        placeholder="My workstation"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        editable={!isBusy}
        hint="Use https://, or http:// on your own network."
        inputMode="url"
        isMonospace
        label="Server address"
        name="baseUrl"
        onSubmitEditing={() => form.setFocus("token")}
        placeholder="https://dev.example.com"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        editable={!isBusy}
        hasError={state.type === "failed" && hasErrorCode(state.error, "unauthorized")}
        hint={
          profile && isTokenRequired
            ? "The saved token no longer works. Enter a new one."
            : "Kept only in this phone's keychain."
        }
        isMonospace
        label="Access token"
        name="token"
        onSubmitEditing={saveServer}
        placeholder={isTokenRequired ? undefined : "Unchanged"}
        returnKeyType="done"
        secureTextEntry={!isTokenVisible}
        trailing={
          <>
            <IconButton
              icon={ClipboardPaste}
              isDisabled={isBusy}
              label="Paste"
              onPress={() => pasteToken().catch(toasts.showError)}
              variant="plainMuted"
            />
            <IconButton
              icon={isTokenVisible ? EyeOff : Eye}
              label={isTokenVisible ? "Hide token" : "Show token"}
              onPress={() => setIsTokenVisible(!isTokenVisible)}
              variant="plainMuted"
            />
          </>
        }
      />
      <LeaveGuard
        detail="What you entered hasn't been saved."
        isEnabled={isDirty && !isFinished}
        title="Discard your changes?"
      />
      {profile && isDeleteRequested && (
        <ConfirmationSheet
          confirmLabel="Delete"
          detail="Its token, drafts and saved data will be removed from this phone. Sessions on the server keep running."
          onCancel={onCancelDelete}
          onConfirm={() => {
            onCancelDelete();
            void deleteServer();
          }}
          title={`Delete “${profile.name}”?`}
        />
      )}
    </FormLayout>
  );
}

import { useSelector } from "@legendapp/state/react";
import CircleX from "lucide-react-native/icons/circle-x";
import FolderX from "lucide-react-native/icons/folder-x";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { ConnectionBanner } from "@/components/servers/ConnectionBanner";
import { Banner, ScreenBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ButtonStack } from "@/components/ui/button-stack";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { FormField } from "@/components/ui/form-field";
import { FormLayout } from "@/components/ui/form-layout";
import { CloseButton, Header } from "@/components/ui/header";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen } from "@/components/ui/screen";
import { useOpenSession } from "@/hooks/use-open-session";
import { useRouteParam } from "@/hooks/use-route-param";
import { useIsConnected, useProjectName, useServer } from "@/hooks/use-server";
import { describeError } from "@/lib/client/error-description";
import type { Session } from "@/lib/protocol/records";

import { AgentPicker } from "./AgentPicker";
import { useNewSessionForm } from "./use-new-session-form";

export function NewSessionScreen(): ReactNode {
  const { accounts, profileId } = useServer();
  const projectId = useRouteParam("projectId") ?? "";
  const projectName = useProjectName(projectId);
  const isConnected = useIsConnected();
  const isTerminalOnly = useSelector(() => accounts.list$.get()?.agentTypes.length === 0);
  const openSession = useOpenSession();
  const form = useNewSessionForm(projectId);
  const { state, values } = form;
  const [isTerminalRequested, setIsTerminalRequested] = useState(false);

  const creatingKind = state.type === "creating" ? state.kind : undefined;
  const isBusy = state.type === "creating" || state.type === "created";
  const canCreate = isConnected && projectName !== undefined && !isBusy;
  const hasPrompt = values.firstPrompt.trim() !== "";
  // A prompt that was typed while the agents were loading stays in view.
  const hasPromptField = !isTerminalOnly || hasPrompt;

  // The usage beside each account decides the choice, so it must be current.
  useEffect(() => void accounts.refresh(), [accounts]);

  // Navigation waits for the render that disables LeaveGuard.
  const openCreatedSession = useEffectEvent((session: Session) => openSession(profileId, session));
  useEffect(() => {
    if (state.type === "created") openCreatedSession(state.session);
  }, [state]);

  function createTerminal(): void {
    setIsTerminalRequested(false);
    void form.createSession("terminal");
  }

  return (
    <Screen>
      <Header leading={<CloseButton />} subtitle={projectName} title="New session" />
      {projectName === undefined ? (
        <ScreenBanner
          detail="It's no longer on the server. Choose another one."
          icon={FolderX}
          title="This project is gone"
          tone="warning"
        />
      ) : (
        <ConnectionBanner refresher={accounts} />
      )}
      <FormLayout
        footer={
          <>
            {state.type === "failed" && (
              <Banner {...describeError(state.error)} icon={CircleX} tone="danger" />
            )}
            <ButtonStack>
              {!isTerminalOnly && (
                <Button
                  isDisabled={!(canCreate && form.hasAccount) && creatingKind !== "agent"}
                  isLoading={creatingKind === "agent"}
                  label="Create"
                  onPress={() => form.createSession("agent")}
                />
              )}
              <Button
                isDisabled={!canCreate && creatingKind !== "terminal"}
                isLoading={creatingKind === "terminal"}
                label={isTerminalOnly ? "Open a plain terminal" : "Open a plain terminal instead"}
                onPress={hasPrompt ? () => setIsTerminalRequested(true) : createTerminal}
                variant={isTerminalOnly ? "primary" : "plainMuted"}
              />
            </ButtonStack>
          </>
        }
      >
        <AgentPicker
          accountId={values.accountId}
          agentType={values.agentType}
          isDisabled={isBusy}
          onSelectAccount={form.selectAccount}
          onSelectAgentType={form.selectAgentType}
        />
        <FormField
          control={form.control}
          editable={!isBusy}
          label="Title (optional)"
          name="title"
          onSubmitEditing={form.focusFirstPrompt}
          placeholder="What is it about?"
          returnKeyType={hasPromptField ? "next" : "done"}
          submitBehavior={hasPromptField ? "submit" : "blurAndSubmit"}
        />
        {hasPromptField && (
          <FormField
            control={form.control}
            editable={!isBusy}
            label="First prompt (optional)"
            multiline
            name="firstPrompt"
            placeholder="What should it start on?"
          />
        )}
      </FormLayout>
      <LeaveGuard
        detail={
          isBusy
            ? "The server may still create it, and it will then appear in Projects."
            : "What you typed hasn't been saved."
        }
        isEnabled={(hasPrompt || values.title.trim() !== "") && state.type !== "created"}
        title="Discard this session?"
      />
      {isTerminalRequested && (
        <ConfirmationSheet
          confirmLabel="Open terminal"
          detail="A plain terminal has no agent to receive it."
          onCancel={() => setIsTerminalRequested(false)}
          onConfirm={createTerminal}
          title="Discard the first prompt?"
        />
      )}
    </Screen>
  );
}

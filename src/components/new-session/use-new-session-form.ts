import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";

import { useServer } from "@/hooks/use-server";
import { getByteLength, MAX_TEXT_BYTES, MAX_TITLE_LENGTH } from "@/lib/protocol/limits";
import type { Session } from "@/lib/protocol/records";
import type { CreateSessionRequest } from "@/lib/protocol/requests";

const formSchema = z.object({
  agentType: z.string(),
  accountId: z.string(),
  title: z
    .string()
    .overwrite((title) => title.replace(/\s+/g, " ").trim())
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  firstPrompt: z
    .string()
    .overwrite((prompt) => prompt.replace(/\r\n?/g, "\n").trim())
    .refine(
      (prompt) => getByteLength(prompt) <= MAX_TEXT_BYTES,
      `Use at most ${MAX_TEXT_BYTES / 1_000_000} MB of text.`,
    ),
});

type FormValues = z.infer<typeof formSchema>;

type NewSessionState =
  | { type: "editing" }
  | { type: "creating"; kind: Session["kind"] }
  | { type: "created"; session: Session }
  | { type: "failed"; error: unknown };

interface NewSessionFormModel {
  control: Control<FormValues>;
  values: FormValues;
  state: NewSessionState;
  /** False also if the server has since removed the chosen account. */
  hasAccount: boolean;
  selectAgentType: (agentType: string) => void;
  selectAccount: (accountId: string) => void;
  focusFirstPrompt: () => void;
  createSession: (kind: Session["kind"]) => Promise<void>;
}

export function useNewSessionForm(projectId: string): NewSessionFormModel {
  const { accounts, adapters, projects } = useServer();
  const [state, setState] = useState<NewSessionState>({ type: "editing" });
  const [requestIds] = useState(() => new Map<string, string>());
  const { control, handleSubmit, setFocus, setValue, subscribe } = useForm<FormValues>({
    defaultValues: { agentType: "", accountId: "", title: "", firstPrompt: "" },
    resolver: standardSchemaResolver(formSchema),
  });
  const values = useWatch({ control, compute: (formValues: FormValues) => formValues });
  const hasAccount = useSelector(accounts.list$.get)?.accounts.some(
    ({ id, agentType }) => id === values.accountId && agentType === values.agentType,
  );

  // A failure describes the values that were sent, so an edit clears it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name)
            setState((current) => (current.type === "failed" ? { type: "editing" } : current));
        },
      }),
    [subscribe],
  );

  /**
   * A repeated request keeps its id, so the server creates one session. An edited request gets a
   * new id, because the server would answer the old id with the old session and ignore the edit.
   */
  function createRequest(kind: Session["kind"], input: FormValues): CreateSessionRequest {
    const { agentType, accountId, title, firstPrompt } = input;
    const fields =
      kind === "agent"
        ? { kind, agentType, accountId, firstPrompt: firstPrompt || undefined }
        : { kind };
    const key = JSON.stringify([title, fields]);
    const requestId = requestIds.get(key) ?? adapters.createUuid();
    requestIds.set(key, requestId);
    return { ...fields, requestId, projectId, title: title || undefined };
  }

  async function submitForm(kind: Session["kind"], input: FormValues): Promise<void> {
    Keyboard.dismiss();
    setState({ type: "creating", kind });
    // A double tap gets two responses for one session, which must be opened once.
    await projects.createSession(createRequest(kind, input)).then(
      (session) =>
        setState((current) =>
          current.type === "created" ? current : { type: "created", session },
        ),
      (error: unknown) => setState({ type: "failed", error }),
    );
  }

  return {
    control,
    values,
    state,
    hasAccount: hasAccount ?? false,
    selectAgentType(agentType) {
      setValue("agentType", agentType);
      setValue("accountId", "");
    },
    selectAccount: (accountId) => setValue("accountId", accountId),
    focusFirstPrompt: () => setFocus("firstPrompt"),
    createSession: (kind) => handleSubmit((input) => submitForm(kind, input))(),
  };
}

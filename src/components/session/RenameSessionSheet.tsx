import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { FormField } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useServer } from "@/hooks/use-server";
import { useAdapters } from "@/hooks/use-stores";
import { describeError } from "@/lib/client/error-description";
import { MAX_TITLE_LENGTH } from "@/lib/protocol/limits";
import type { Session } from "@/lib/protocol/records";

const renameFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, "Enter a title.")
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
});

interface RenameSessionSheetProps {
  session: Session;
  onClose: () => void;
}

export function RenameSessionSheet(props: RenameSessionSheetProps): ReactNode {
  return (
    <Sheet onClose={props.onClose} title="Rename session">
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ session, onClose }: RenameSessionSheetProps): ReactNode {
  const { request } = useServer();
  const { SheetTextInput } = useAdapters();
  const { control, handleSubmit, setError } = useForm<z.infer<typeof renameFormSchema>>({
    defaultValues: { title: session.title },
    resolver: standardSchemaResolver(renameFormSchema),
  });
  const { isSubmitting } = useFormState({ control });

  const renameSession = handleSubmit((values) =>
    request((api) => api.renameSession(session.id, values)).then(onClose, (error: unknown) => {
      const { title, detail } = describeError(error);
      setError("title", { message: `${title}. ${detail}` });
    }),
  );

  return (
    <>
      <FormField
        autoFocus
        control={control}
        Input={SheetTextInput}
        label="Title"
        name="title"
        onSubmitEditing={renameSession}
        returnKeyType="done"
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} variant="secondary" />
        <Button isLoading={isSubmitting} label="Save" onPress={renameSession} />
      </ButtonRow>
    </>
  );
}

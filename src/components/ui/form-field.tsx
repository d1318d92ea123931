import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { Section } from "./section";
import { TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

/** A text field of a react-hook-form form, with its label, hint and error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  hasError,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Section error={fieldState.error?.message} hint={hint} label={props.label}>
      <TextField
        hasError={hasError || fieldState.invalid}
        onBlur={onBlur}
        onChangeText={onChange}
        ref={ref}
        value={value}
        {...props}
      />
    </Section>
  );
}

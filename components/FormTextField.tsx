import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useController,
} from "react-hook-form";
import { ApiError } from "@/models/errors";
import type { Validator } from "@/utils/validation";
import { TextField, type TextFieldProps } from "./TextField";
import { showErrorToast } from "./Toast";

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  validate?: Validator;
}

/** A TextField for the value `name` of a react-hook-form. */
export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  validate,
  ...rest
}: FormTextFieldProps<Values>): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};

/** Shows the server's refusal under the input that it names, or in a toast when `form` has none. */
export const showFormError = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void => {
  const fieldError = error instanceof ApiError ? error.body.fieldErrors?.[0] : undefined;
  const name = fieldError?.field as Path<Values> | undefined;
  if (name && typeof form.getValues(name) === "string") {
    form.setError(name, { message: fieldError?.message }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
};

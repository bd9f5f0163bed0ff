import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components";
import { validateName } from "@/utils/validation";

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export const DisplayNameField = (props: DisplayNameFieldProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      name="displayName"
      validate={validateName}
      label={t("signIn.displayName")}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
};

import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type FormTextFieldProps, IconButton } from "@/components";

export const PasswordField = <Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "signIn.hidePassword" : "signIn.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
};

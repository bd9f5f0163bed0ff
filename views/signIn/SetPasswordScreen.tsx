import { useNavigation } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRequestCode, useSetPassword } from "@/api/account";
import {
  Button,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  goBack,
  showErrorToast,
  showSuccessToast,
} from "@/components";
import { i18n } from "@/i18n";
import { useSessionStore } from "@/stores/session";
import type { Validator } from "@/utils/validation";
import { CodeScreen } from "./CodeScreen";
import { PasswordField } from "./PasswordField";
import { StepHeading } from "./StepHeading";

const MIN_PASSWORD_CHARACTERS = 8;
const MAX_PASSWORD_BYTES = 72;

const validatePassword: Validator = (text) => {
  const password = text.normalize("NFC");
  if (Array.from(password).length < MIN_PASSWORD_CHARACTERS) {
    return i18n.t("common.validation.tooShort", { min: MIN_PASSWORD_CHARACTERS });
  }
  const { length } = new TextEncoder().encode(password);
  return length > MAX_PASSWORD_BYTES
    ? i18n.t("signIn.passwordTooLong", { length, max: MAX_PASSWORD_BYTES })
    : undefined;
};

/** Sets, changes or resets the password; all three need a fresh emailed code. */
export const SetPasswordScreen = (): ReactElement => {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.user?.email ?? "");
  const requestCode = useRequestCode();
  const navigation = useNavigation();
  const setPassword = useSetPassword();
  const form = useForm({ defaultValues: { password: "" } });
  const [isCodeSent, setIsCodeSent] = useState(false);

  const submitForm = form.handleSubmit(() =>
    requestCode.mutateAsync(email).then(() => setIsCodeSent(true), showErrorToast),
  );

  const savePassword = async (code: string): Promise<void> => {
    await setPassword.mutateAsync({ code, password: form.getValues("password") });
    showSuccessToast(t("signIn.passwordSaved"));
    if (navigation.isFocused()) {
      goBack();
    }
  };

  if (isCodeSent) {
    return (
      <CodeScreen
        email={email}
        submitTitle={t("signIn.savePassword")}
        busyTitle={t("common.saving")}
        onSubmit={savePassword}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <Screen>
      <ScreenScrollView>
        <StepHeading
          icon={KeyRound}
          title={t("signIn.passwordTitle")}
          message={t("signIn.passwordHint")}
        />
        <PasswordField
          control={form.control}
          name="password"
          validate={validatePassword}
          label={t("signIn.newPassword")}
          hint={t("signIn.passwordRule")}
          autoFocus
          autoComplete="new-password"
          onSubmitEditing={() => void submitForm()}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={t("signIn.sendCode")}
          busyTitle={t("signIn.sendingCode")}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </Screen>
  );
};

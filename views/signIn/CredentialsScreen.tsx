import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRequestCode, useSignIn } from "@/api/account";
import {
  Button,
  Column,
  FormTextField,
  Row,
  ScreenFooter,
  ScreenScrollView,
  Text,
  TextButton,
  showFormError,
  useTheme,
} from "@/components";
import { hasErrorCode } from "@/models/errors";
import { getErrorMessage } from "@/utils/errorMessage";
import { validateEmail } from "@/utils/validation";
import { BrandHeader } from "./BrandHeader";
import { PasswordField } from "./PasswordField";

interface CredentialsScreenProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onClose?: () => void;
}

export const CredentialsScreen = ({
  initialEmail,
  onCodeSent,
  onClose,
}: CredentialsScreenProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: initialEmail, password: "" } });
  const [usesPassword, setUsesPassword] = useState(false);

  const submitForm = form.handleSubmit(async ({ email, password }) => {
    try {
      if (usesPassword) {
        await signIn.mutateAsync({ email, password });
        onClose?.();
      } else {
        await requestCode.mutateAsync(email);
        onCodeSent(email.trim());
      }
    } catch (error) {
      if (hasErrorCode(error, "wrong_credentials")) {
        form.setError("password", { message: getErrorMessage(error) });
      } else {
        showFormError(form, error);
      }
    }
  });

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      <ScreenScrollView bounces={false}>
        <BrandHeader onClose={onClose} />
        <Text variant="section" role="heading">
          {t("signIn.title")}
        </Text>
        <FormTextField
          control={form.control}
          name="email"
          validate={validateEmail}
          label={t("signIn.email")}
          hint={usesPassword ? undefined : t("signIn.emailHint")}
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={usesPassword ? "next" : "send"}
          submitBehavior={usesPassword ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => (usesPassword ? form.setFocus("password") : void submitForm())}
        />
        {usesPassword && (
          <PasswordField
            control={form.control}
            name="password"
            label={t("signIn.password")}
            autoComplete="current-password"
            onSubmitEditing={() => void submitForm()}
          />
        )}
        <Row>
          <TextButton
            title={t(usesPassword ? "signIn.useCode" : "signIn.usePassword")}
            onPress={() => setUsesPassword(!usesPassword)}
          />
        </Row>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={t(usesPassword ? "signIn.submit" : "signIn.sendCode")}
          busyTitle={t(usesPassword ? "signIn.submitting" : "signIn.sendingCode")}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </Column>
  );
};

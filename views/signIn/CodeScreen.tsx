import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRequestCode } from "@/api/account";
import {
  Button,
  InputError,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  TextButton,
  showErrorToast,
  showSuccessToast,
} from "@/components";
import { hasErrorCode } from "@/models/errors";
import { getErrorMessage } from "@/utils/errorMessage";
import { useBackButton } from "@/utils/useBackButton";
import { useNow } from "@/utils/useNow";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import { StepHeading } from "./StepHeading";

const RESEND_DELAY_SECONDS = 30;

const isCodeError = (error: unknown): boolean =>
  hasErrorCode(error, "wrong_code") || hasErrorCode(error, "code_expired");

interface CodeScreenProps {
  email: string;
  submitTitle: string;
  busyTitle: string;
  onSubmit: (code: string) => Promise<unknown>;
  onBack: () => void;
}

/** Takes the code that was just sent to `email`. */
export const CodeScreen = ({
  email,
  submitTitle,
  busyTitle,
  onSubmit,
  onBack,
}: CodeScreenProps): ReactElement => {
  const { t } = useTranslation();
  const now = useNow(1000);
  const requestCode = useRequestCode();
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (error) => {
      if (!isCodeError(error)) {
        showErrorToast(error);
      }
    },
  });
  const [code, setCode] = useState("");
  const [sentAt, setSentAt] = useState(now);
  useBackButton(onBack, useIsFocused());

  const resendSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);
  const isCodeRefused = isCodeError(submission.error) && submission.variables === code;

  const handleResend = (): void =>
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode("");
        setSentAt(now);
        showSuccessToast(t("signIn.resent"));
      },
      onError: showErrorToast,
    });

  return (
    <Screen onBack={onBack}>
      <ScreenScrollView>
        <StepHeading
          icon={MailCheck}
          title={t("signIn.codeTitle")}
          message={t("signIn.codeSent", { email })}
        />
        <CodeInput
          key={sentAt}
          code={code}
          hasError={isCodeRefused}
          onChange={setCode}
          onComplete={submission.mutate}
        />
        {isCodeRefused && <InputError message={getErrorMessage(submission.error)} />}
        <Row>
          <TextButton
            title={
              resendSeconds > 0
                ? t("signIn.resendIn", { seconds: resendSeconds })
                : t("signIn.resend")
            }
            disabled={resendSeconds > 0 || requestCode.isPending}
            onPress={handleResend}
          />
        </Row>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={submitTitle}
          busyTitle={busyTitle}
          isBusy={submission.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submission.mutate(code)}
        />
      </ScreenFooter>
    </Screen>
  );
};

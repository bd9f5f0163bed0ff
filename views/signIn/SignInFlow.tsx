import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignIn } from "@/api/account";
import { CodeScreen } from "./CodeScreen";
import { CredentialsScreen } from "./CredentialsScreen";

interface SignInFlowProps {
  initialEmail?: string;
  /** Called after the sign-in and by a close button, which is shown only with this callback. */
  onClose?: () => void;
}

export const SignInFlow = ({ initialEmail = "", onClose }: SignInFlowProps): ReactElement => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleCodeSent = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return isCodeSent ? (
    <CodeScreen
      email={email}
      submitTitle={t("signIn.submit")}
      busyTitle={t("signIn.submitting")}
      onSubmit={(code) => signIn.mutateAsync({ email, code }).then(onClose)}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <CredentialsScreen initialEmail={email} onCodeSent={handleCodeSent} onClose={onClose} />
  );
};

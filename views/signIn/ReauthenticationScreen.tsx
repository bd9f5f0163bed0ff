import type { ReactElement } from "react";
import { goBack } from "@/components";
import { useSessionStore } from "@/stores/session";
import { SignInFlow } from "./SignInFlow";

/** Renews a revoked or expired session and keeps the cached data of the account. */
export const ReauthenticationScreen = (): ReactElement => {
  const email = useSessionStore((state) => state.user?.email);

  return <SignInFlow initialEmail={email} onClose={goBack} />;
};

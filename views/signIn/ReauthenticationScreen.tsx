import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect } from "react";
import { goBack } from "@/components";
import { useSessionStore } from "@/stores/session";
import { SignInFlow } from "./SignInFlow";

/** Renews a revoked or expired session and keeps the cached data of the account. */
export const ReauthenticationScreen = (): ReactElement => {
  const email = useSessionStore((state) => state.user?.email);
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  // A sheet is drawn above every screen, so the one whose request failed would cover the form.
  useEffect(() => dismissSheets(), [dismissSheets]);

  return <SignInFlow initialEmail={email} onClose={goBack} />;
};

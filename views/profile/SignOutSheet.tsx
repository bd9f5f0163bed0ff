import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "@/api/account";
import { ConfirmSheet } from "@/components";
import { PendingScansNotice } from "./PendingScansNotice";

export const SignOutSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      icon={LogOut}
      title={t("profile.signOutTitle")}
      message={t("profile.signOutMessage")}
      confirmTitle={t("profile.signOut")}
      busyTitle={t("profile.signingOut")}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      <PendingScansNotice consequence={t("profile.signOutScans")} />
    </ConfirmSheet>
  );
};

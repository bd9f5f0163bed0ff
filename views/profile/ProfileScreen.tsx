import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "@/api/account";
import { ConfirmSheet, ListGroup, ListRow, Screen, ScreenScrollView } from "@/components";

export const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen kind="tab" title={t("common.tabs.profile")}>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title={t("signIn.password")}
            onPress={() => router.push("/password")}
          />
          <ListRow
            icon={LogOut}
            title={t("profile.signOut")}
            onPress={() => setIsSignOutOpen(true)}
          />
        </ListGroup>
      </ScreenScrollView>
      {isSignOutOpen && (
        <ConfirmSheet
          icon={LogOut}
          title={t("profile.signOutTitle")}
          message={t("profile.signOutMessage")}
          confirmTitle={t("profile.signOut")}
          busyTitle={t("profile.signingOut")}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsSignOutOpen(false)}
        />
      )}
    </Screen>
  );
};

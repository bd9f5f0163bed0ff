import Constants from "expo-constants";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import House from "lucide-react-native/icons/house";
import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { buildImageUri } from "@/api/images";
import type { User } from "@/api/schema";
import {
  Avatar,
  Card,
  Column,
  FieldCoverImage,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
  radii,
} from "@/components";
import { LANGUAGE_NAMES } from "@/i18n/languageNames";
import { useLanguage } from "@/stores/preferences";
import { useSessionStore } from "@/stores/session";
import { HomePositionSheet } from "@/views/discover/HomePositionSheet";
import { useHomePosition } from "@/views/discover/useUserPosition";
import { EditProfileSheet } from "./EditProfileSheet";
import { SignOutSheet } from "./SignOutSheet";

const ProfileCard = ({ user }: { user: User }): ReactElement => (
  <Card gap="md" style={{ overflow: "hidden" }}>
    <FieldCoverImage layout="banner" />
    <Card style={{ alignSelf: "flex-start", padding: 0, borderRadius: radii.pill }}>
      <Avatar name={user.displayName} imageUri={buildImageUri(user.avatarUrl)} size={64} />
    </Card>
    <Column style={{ maxWidth: "72%" }}>
      <Text variant="cardTitle" color="onCover">
        {user.displayName}
      </Text>
      <Text variant="caption" color="onCover">
        {user.email}
      </Text>
    </Column>
  </Card>
);

export const ProfileScreen = (): ReactElement | null => {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const homePosition = useHomePosition();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<"edit" | "homePosition" | "signOut" | null>(null);

  const closeSheet = (): void => setOpenSheet(null);

  if (!user) {
    return null;
  }
  const enabledCount = [user.notifyApprovals, user.notifyTeam, user.notifyEvents].filter(
    Boolean,
  ).length;

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.profile")}
      actions={
        <IconButton icon={Pencil} label={t("profile.edit")} onPress={() => setOpenSheet("edit")} />
      }
    >
      <ScreenScrollView>
        <ProfileCard user={user} />
        <ListGroup>
          <ListRow
            icon={House}
            title={t("discover.home.title")}
            subtitle={
              homePosition
                ? `${homePosition.lat.toFixed(2)}, ${homePosition.lng.toFixed(2)}`
                : t("discover.home.notSet")
            }
            onPress={() => setOpenSheet("homePosition")}
          />
          <ListRow
            icon={Bell}
            title={t("notifications.title")}
            subtitle={t("profile.notificationSummary", { enabledCount })}
            onPress={() => router.navigate("/settings")}
          />
          <ListRow
            icon={Languages}
            title={t("notifications.settings.language")}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => router.navigate("/settings")}
          />
          <ListRow
            icon={KeyRound}
            title={t("signIn.password")}
            subtitle={t(user.hasPassword ? "profile.changePassword" : "profile.noPassword")}
            onPress={() => router.navigate("/password")}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={LogOut}
            title={t("profile.signOut")}
            onPress={() => setOpenSheet("signOut")}
          />
          <ListRow
            icon={Trash}
            titleColor="error"
            title={t("profile.deletion.title")}
            onPress={() => router.navigate("/delete-account")}
          />
        </ListGroup>
        <Text variant="caption" align="center">
          Enedra {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
      {openSheet === "edit" && <EditProfileSheet user={user} onClose={closeSheet} />}
      {openSheet === "homePosition" && <HomePositionSheet onClose={closeSheet} />}
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
};

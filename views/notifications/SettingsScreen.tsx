import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUpdateUser } from "@/api/account";
import type { NotificationKind } from "@/api/schema";
import {
  Column,
  ListGroup,
  OptionRow,
  Screen,
  ScreenScrollView,
  Section,
  SwitchRow,
  Text,
  showErrorToast,
} from "@/components";
import { LANGUAGE_NAMES } from "@/i18n/languageNames";
import { setLanguage, useLanguage } from "@/stores/preferences";
import { useSessionStore } from "@/stores/session";
import { NotificationPermissionCard } from "./NotificationPermissionCard";

const LOCALES = ["en", "el"] as const;

interface NotificationToggleProps {
  kind: NotificationKind;
  property: "notifyApprovals" | "notifyTeam" | "notifyEvents";
}

const NotificationToggle = ({ kind, property }: NotificationToggleProps): ReactElement => {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const updateUser = useUpdateUser();
  const settings = updateUser.isPending ? updateUser.variables : user;

  return (
    <SwitchRow
      title={t(`notifications.channels.${kind}`)}
      subtitle={t(`notifications.settings.captions.${kind}`)}
      value={Boolean(settings?.[property])}
      onChange={(value) => updateUser.mutate({ [property]: value }, { onError: showErrorToast })}
    />
  );
};

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Screen title={t("notifications.settings.title")}>
      <ScreenScrollView>
        <Section title={t("notifications.title")}>
          <NotificationPermissionCard isPersistent />
          <ListGroup>
            <NotificationToggle kind="approval" property="notifyApprovals" />
            <NotificationToggle kind="team_request" property="notifyTeam" />
            <NotificationToggle kind="new_event" property="notifyEvents" />
          </ListGroup>
          <Text variant="caption">{t("notifications.settings.hint")}</Text>
        </Section>
        <Section title={t("notifications.settings.language")}>
          <Column role="radiogroup">
            <ListGroup>
              {LOCALES.map((locale) => (
                <OptionRow
                  key={locale}
                  role="radio"
                  title={LANGUAGE_NAMES[locale]}
                  isSelected={locale === language}
                  onPress={() => setLanguage(locale)}
                />
              ))}
            </ListGroup>
          </Column>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
};

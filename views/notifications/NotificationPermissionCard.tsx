import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconCircle,
  Row,
  Text,
  TextButton,
  showErrorToast,
} from "@/components";
import { useDeviceServices } from "@/device/services";
import { useNotificationPermissionStore, useNotificationStore } from "@/stores/notifications";

interface NotificationPermissionCardProps {
  /** Offers no "Not now", and also shows after the card was dismissed on another screen. */
  isPersistent?: boolean;
}

/** Explains notifications before the system prompt. It renders nothing once they are allowed. */
export const NotificationPermissionCard = ({
  isPersistent = false,
}: NotificationPermissionCardProps): ReactElement | null => {
  const { t } = useTranslation();
  const { notifications, openSettings } = useDeviceServices();
  const permission = useNotificationPermissionStore((state) => state.permission);
  const isDismissed = useNotificationStore((state) => state.isPermissionCardDismissed);
  const isDenied = permission === "denied";

  const requestPermission = async (): Promise<void> =>
    useNotificationPermissionStore.setState({
      permission: await notifications.requestPermission(),
    });

  if (!permission || permission === "granted" || (isDismissed && !isPersistent)) {
    return null;
  }
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconCircle icon={isDenied ? BellOff : BellRing} color={isDenied ? "warning" : "accent"} />
        <Column flex>
          <Text variant="rowTitle">{t(`notifications.permission.${permission}.title`)}</Text>
          <Text variant="caption">{t(`notifications.permission.${permission}.message`)}</Text>
        </Column>
      </Row>
      <Row wrap gap="lg" justify="center">
        {!isPersistent && (
          <TextButton
            title={t("notifications.permission.dismiss")}
            color="textSecondary"
            onPress={() => useNotificationStore.setState({ isPermissionCardDismissed: true })}
          />
        )}
        <Button
          flex
          variant={isDenied ? "raised" : "primary"}
          title={t(isDenied ? "common.openSettings" : "notifications.permission.allow")}
          onPress={() =>
            void (isDenied ? openSettings() : requestPermission()).catch(showErrorToast)
          }
        />
      </Row>
    </Card>
  );
};

import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Crown from "lucide-react-native/icons/crown";
import Megaphone from "lucide-react-native/icons/megaphone";
import QrCode from "lucide-react-native/icons/qr-code";
import Radar from "lucide-react-native/icons/radar";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Notification, NotificationType } from "@/api/schema";
import {
  type ColorName,
  Column,
  IconCircle,
  Pressable,
  Row,
  Text,
  radii,
  spacing,
  typography,
  useTheme,
} from "@/components";
import { formatTime } from "@/utils/athensTime";

// Partial, because a newer server can send a type that this version does not know.
const iconsByType: Partial<Record<NotificationType, { icon: LucideIcon; color: ColorName }>> = {
  registration_approved: { icon: Check, color: "success" },
  registration_promoted: { icon: Check, color: "success" },
  registration_rejected: { icon: X, color: "error" },
  registration_reopened: { icon: Clock, color: "warning" },
  registered_by_team: { icon: Users, color: "info" },
  booking_code_reissued: { icon: QrCode, color: "warning" },
  event_changed: { icon: CalendarClock, color: "warning" },
  event_cancelled: { icon: CalendarX, color: "error" },
  event_announcement: { icon: Megaphone, color: "info" },
  event_published: { icon: Radar, color: "accent" },
  team_invitation: { icon: UserPlus, color: "info" },
  join_requested: { icon: UserPlus, color: "info" },
  join_approved: { icon: UserCheck, color: "success" },
  join_declined: { icon: UserX, color: "error" },
  captaincy_received: { icon: Crown, color: "accent" },
};

/** Event Detail shows the whole announcement. */
const ANNOUNCEMENT_LINE_COUNT = 5;

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export const NotificationRow = ({
  notification: { payload, title, body, createdAt, readAt },
  onPress,
}: NotificationRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Pressable onPress={onPress}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <IconCircle icon={Bell} size={36} {...iconsByType[payload.type]} />
        <Column flex>
          <Row gap="sm" align="flex-start">
            <Text flex variant="rowTitle" weight={readAt ? "regular" : "semibold"}>
              {title}
            </Text>
            <Row gap="sm" style={styles.status}>
              <Text variant="caption">{formatTime(createdAt)}</Text>
              {!readAt && (
                <View
                  role="img"
                  aria-label={t("notifications.unread")}
                  style={[styles.unreadMark, { backgroundColor: colors.accent }]}
                />
              )}
            </Row>
          </Row>
          <Text
            variant="caption"
            color={readAt ? "textSecondary" : "text"}
            numberOfLines={
              payload.type === "event_announcement" ? ANNOUNCEMENT_LINE_COUNT : undefined
            }
          >
            {body}
          </Text>
        </Column>
      </Row>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  status: { minHeight: typography.rowTitle.lineHeight },
  unreadMark: { width: 8, height: 8, borderRadius: radii.pill },
});

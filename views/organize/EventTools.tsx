import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Gauge from "lucide-react-native/icons/gauge";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Badge, Card, Icon, ListGroup, ListRow, Pressable, Row, Text, spacing } from "@/components";
import { useEventSharing } from "@/views/eventDetail/useEventSharing";

const openTool = (event: Event, routeName: string): void =>
  router.navigate(`/events/${event.id}/${routeName}`);

interface QuickActionProps {
  icon: LucideIcon;
  title: string;
  onPress: () => void;
}

const QuickAction = ({ icon, title, onPress }: QuickActionProps): ReactElement => (
  <Pressable onPress={onPress} style={{ flexGrow: 1, flexBasis: 88 }}>
    <Card gap="xs" align="center" style={{ paddingHorizontal: 0, paddingVertical: spacing.md }}>
      <Icon icon={icon} color="accent" />
      <Text variant="badge">{title}</Text>
    </Card>
  </Pressable>
);

export const EventQuickActions = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const { shareEvent } = useEventSharing(event);

  return (
    <Row wrap gap="sm">
      <QuickAction icon={Pencil} title={t("common.edit")} onPress={() => openTool(event, "edit")} />
      <QuickAction
        icon={CopyPlus}
        title={t("organize.duplicate")}
        onPress={() => openTool(event, "duplicate")}
      />
      <QuickAction icon={Share} title={t("common.share")} onPress={shareEvent} />
    </Row>
  );
};

export const EventToolList = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const { occupiedCount, capacity, pendingCount } = event;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={UsersRound}
          title={t("organize.registrations")}
          onPress={() => openTool(event, "registrations")}
        >
          <Row wrap gap="sm">
            <Text variant="caption">{t("organize.occupancy", { occupiedCount, capacity })}</Text>
            {pendingCount > 0 && (
              <Badge
                color="warning"
                icon={Clock}
                title={t("organize.pendingCount", { pendingCount })}
              />
            )}
          </Row>
        </ListRow>
        {event.status === "published" && (
          <ListRow
            icon={Megaphone}
            title={t("organize.announcements")}
            onPress={() => openTool(event, "announcements")}
          />
        )}
        <ListRow
          icon={KeyRound}
          title={t("organize.bookingCodes")}
          onPress={() => openTool(event, "booking-codes")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Gauge}
          title={t("organize.checkIns")}
          onPress={() => openTool(event, "check-ins")}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("organize.staff")}
          onPress={() => openTool(event, "staff")}
        />
        <ListRow
          icon={Lock}
          title={t("organize.incidents")}
          onPress={() => openTool(event, "incidents")}
        />
      </ListGroup>
    </>
  );
};

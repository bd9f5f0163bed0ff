import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { PlayerRegistration } from "@/api/schema";
import { Badge, Column, ListRow, Row, Text, spacing } from "@/components";
import { getInvalidationReason, getTicketValidity } from "@/models/registration";
import { useFormatter } from "@/utils/formatter";
import { RegistrationBadge, getRegistrationColor } from "@/views/event/RegistrationBadge";

interface TicketRowProps {
  registration: PlayerRegistration;
  now: number;
}

export const TicketRow = ({ registration, now }: TicketRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatAge, formatPattern } = useFormatter();
  const { event } = registration;
  const validity = getTicketValidity(registration, now);
  const isEventCancelled = validity === "event_cancelled";

  const getSubtitle = (): string => {
    if (validity === "pending") {
      return registration.waitlistPosition
        ? t("tickets.eventFull")
        : t("tickets.sentAge", { age: formatAge(registration.createdAt, now) });
    }
    const reason = getInvalidationReason(registration);
    return reason ? t("registration.quote", { text: reason }) : event.field.name;
  };

  return (
    <ListRow
      title={event.title}
      edgeColor={isEventCancelled ? "error" : getRegistrationColor(registration)}
      leading={
        <Column align="center" style={styles.date}>
          <Text variant="badge" color="textSecondary">
            {formatPattern(event.arrivalAt, "MMM")}
          </Text>
          <Text variant="cardTitle">{formatPattern(event.arrivalAt, "D")}</Text>
        </Column>
      }
      trailing={null}
      onPress={() =>
        router.navigate(
          validity === "valid" ? `/tickets/${registration.id}` : `/events/${event.id}`,
        )
      }
    >
      <Row wrap justify="space-between" style={styles.status}>
        <Text variant="caption" numberOfLines={2}>
          {getSubtitle()}
        </Text>
        {isEventCancelled ? (
          <Badge color="error" icon={CalendarX} title={t("tickets.eventCancelled")} />
        ) : (
          <RegistrationBadge {...registration} />
        )}
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  date: { minWidth: 36 },
  status: { columnGap: spacing.sm, rowGap: spacing.xs },
});

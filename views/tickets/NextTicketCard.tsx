import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlayerRegistration } from "@/api/schema";
import { ListGroupItem, Pressable, Row, spacing } from "@/components";
import { formatTime, getDayOffset } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { EventBanner } from "@/views/event/EventBanner";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { ShowTicketButton } from "./ShowTicketButton";

interface NextTicketCardProps {
  registration: PlayerRegistration;
  now: number;
}

export const NextTicketCard = ({ registration, now }: NextTicketCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDayName, formatShortDate } = useFormatter();
  const { event } = registration;
  const dayOffset = getDayOffset(now, event.arrivalAt);
  const isWithinWeek = dayOffset >= 0 && dayOffset < 7;
  const overline = t("tickets.arrival", {
    day: isWithinWeek ? formatDayName(event.arrivalAt, now) : formatShortDate(event.arrivalAt),
    time: formatTime(event.arrivalAt),
  });

  return (
    <ListGroupItem isFirst isLast>
      <Pressable onPress={() => router.navigate(`/events/${event.id}`)}>
        <EventBanner event={event} overline={overline} />
      </Pressable>
      <Row
        wrap
        gap="sm"
        justify="space-between"
        style={{ paddingHorizontal: 14, paddingVertical: spacing.md }}
      >
        <RegistrationBadge {...registration} />
        <ShowTicketButton registrationId={registration.id} />
      </Row>
    </ListGroupItem>
  );
};

import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMyRegistrations } from "@/api/tickets";
import { Icon, Pressable, Row, Text, radii, spacing } from "@/components";
import { findNextTicket } from "@/models/registration";
import { formatTime, getDayOffset } from "@/utils/athensTime";
import { useNow } from "@/utils/useNow";
import { EventBanner } from "@/views/event/EventBanner";

/** The soonest event for which the player holds a valid ticket. It opens that ticket. */
export const NextGameCard = (): ReactElement | null => {
  const { t } = useTranslation();
  const now = useNow();
  const registration = findNextTicket(useMyRegistrations().data, now);

  if (!registration) {
    return null;
  }
  const { event } = registration;
  const dayCount = Math.max(getDayOffset(now, event.arrivalAt), 0);

  return (
    <Pressable
      onPress={() => router.navigate(`/tickets/${registration.id}`)}
      style={{ overflow: "hidden", borderRadius: radii.group }}
    >
      <EventBanner
        event={event}
        overline={t("discover.nextGame", { count: dayCount })}
        subtitle={t("discover.arrival", {
          time: formatTime(event.arrivalAt),
          fieldName: event.field.name,
        })}
      >
        <Row gap="sm" style={{ marginTop: spacing.sm }}>
          <Icon icon={QrCode} color="onCover" size={16} />
          <Text variant="label" color="onCover">
            {t("tickets.show")}
          </Text>
        </Row>
      </EventBanner>
    </Pressable>
  );
};

import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Notice, TextButton } from "@/components";
import { findOverlappingEvents } from "@/models/registration";
import { useTicketStore } from "@/stores/tickets";
import { useFormatter } from "@/utils/formatter";

export const OverlapWarning = ({ event }: { event: Event }): ReactElement[] => {
  const { t } = useTranslation();
  const { formatShortDate, formatTimeRange } = useFormatter();
  const registrations = useTicketStore((state) => state.registrations);

  return findOverlappingEvents(event, registrations ?? []).map(
    ({ id, title, arrivalAt, endAt }) => (
      <Notice
        key={id}
        icon={CalendarClock}
        color="warning"
        title={t("registration.overlap.title")}
        message={t("registration.overlap.message", {
          title,
          time: `${formatShortDate(arrivalAt)}, ${formatTimeRange(arrivalAt, endAt)}`,
        })}
        action={
          <TextButton
            color="warning"
            title={t("registration.overlap.open")}
            onPress={() => router.navigate(`/events/${id}`)}
          />
        }
      />
    ),
  );
};

import { useTranslation } from "react-i18next";
import { buildApiUrl } from "@/api/client";
import type { EventSummary } from "@/api/schema";
import { showErrorToast } from "@/components";
import { useDeviceServices } from "@/device/services";
import { SCHEDULE_PHASES } from "@/models/schedule";
import { formatTime } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";

interface EventSharing {
  shareEvent: () => void;
  addToCalendar: () => void;
}

export const useEventSharing = (event: EventSummary): EventSharing => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const services = useDeviceServices();
  const link = buildApiUrl(`/share/events/${event.id}`);

  return {
    shareEvent: () => {
      const summary = [event.title, formatLongDate(event.arrivalAt), event.field.name].join(" · ");
      services.shareText(`${summary}\n${link}`).catch(showErrorToast);
    },
    addToCalendar: () => {
      const phaseLines = SCHEDULE_PHASES.map(
        (phase) => `${formatTime(event[phase])} ${t(`event.phases.${phase}`)}`,
      );
      const entry = {
        title: event.title,
        startDate: new Date(event.arrivalAt),
        endDate: new Date(event.endAt),
        location: `${event.field.name}, ${event.field.region}`,
        notes: [...phaseLines, link].join("\n"),
      };
      services.addToCalendar(entry).catch(showErrorToast);
    },
  };
};

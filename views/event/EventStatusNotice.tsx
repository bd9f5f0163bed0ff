import CalendarX from "lucide-react-native/icons/calendar-x";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Notice } from "@/components";
import { getEventStatus } from "@/models/event";
import { useNow } from "@/utils/useNow";

/** Says that `event` is a draft, cancelled or finished. */
export const EventStatusNotice = ({ event }: { event: Event }): ReactElement | null => {
  const { t } = useTranslation();
  const now = useNow();

  switch (getEventStatus(event, now)) {
    case "draft":
      return (
        <Notice
          icon={EyeOff}
          title={t("event.statuses.draft")}
          message={t("eventDetail.draftHint")}
        />
      );
    case "cancelled":
      return (
        <Notice
          icon={CalendarX}
          color="error"
          title={t("eventDetail.cancelled")}
          message={event.cancellationReason}
        />
      );
    case "finished":
      return <Notice icon={Flag} title={t("eventDetail.finished")} />;
    case "published":
      return null;
  }
};

import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup, ListSkeleton, Notice, Section, TextButton } from "@/components";
import { getErrorMessage } from "@/utils/errorMessage";
import { useFormatter } from "@/utils/formatter";
import { useOpenEvents } from "@/views/discover/useOpenEvents";
import { EventRow } from "@/views/event/EventRow";

const INITIAL_EVENT_COUNT = 3;
const EVENT_COUNT_STEP = 10;

const UpcomingEventList = ({ fieldId }: { fieldId: string }): ReactElement => {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormatter();
  const { data: events, error, refetch, hasNextPage, fetchNextPage } = useOpenEvents({ fieldId });
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);

  if (!events) {
    return error ? (
      <Notice
        icon={CircleAlert}
        message={getErrorMessage(error)}
        action={<TextButton title={t("common.retry")} onPress={() => void refetch()} />}
      />
    ) : (
      <ListSkeleton rowCount={2} imageSize={68} />
    );
  }
  if (events.length === 0) {
    return <Notice icon={CalendarDays} message={t("field.noUpcomingEvents")} />;
  }

  const showMoreEvents = (): void => {
    setVisibleCount(visibleCount + EVENT_COUNT_STEP);
    if (hasNextPage && visibleCount + EVENT_COUNT_STEP > events.length) {
      void fetchNextPage();
    }
  };

  return (
    <ListGroup>
      {events.slice(0, visibleCount).map((event) => {
        const date = `${formatPattern(event.date, "ddd")} ${formatShortDate(event.date)}`;
        const partNames = event.fieldParts.map(({ name }) => name).join(", ");
        return <EventRow key={event.id} event={event} subtitle={`${date} · ${partNames}`} />;
      })}
      {(hasNextPage || events.length > visibleCount) && (
        <TextButton title={t("field.showMoreEvents")} onPress={showMoreEvents} />
      )}
    </ListGroup>
  );
};

interface UpcomingEventsSectionProps {
  fieldId: string;
  isOwner: boolean;
}

export const UpcomingEventsSection = ({
  fieldId,
  isOwner,
}: UpcomingEventsSectionProps): ReactElement => {
  const { t } = useTranslation();
  const openWizard = (): void => router.navigate({ pathname: "/events/new", params: { fieldId } });

  return (
    <Section
      title={t("field.upcomingEvents")}
      action={
        isOwner && <TextButton icon={Plus} title={t("organize.newEvent")} onPress={openWizard} />
      }
    >
      <UpcomingEventList fieldId={fieldId} />
    </Section>
  );
};

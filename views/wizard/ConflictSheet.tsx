import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FieldPartBooking } from "@/api/schema";
import { Button, Column, ListGroup, Sheet, SheetHeading, Text } from "@/components";
import { getOverlap, listOverlaps } from "@/models/bookingConflicts";
import type { TimeRange } from "@/models/schedule";
import { createTimeAxis } from "@/models/timeAxis";
import { useFormatter } from "@/utils/formatter";
import { BookingChart, type ChartRow } from "./BookingChart";
import { ConflictSuggestions, type ConflictSuggestionsProps } from "./ConflictSuggestions";

/** One other event, with the names of all its parts that conflict. */
interface ConflictingEvent extends TimeRange {
  eventId: string;
  title: string;
  partNames: string[];
}

const groupByEvent = (conflicts: FieldPartBooking[]): ConflictingEvent[] => {
  const eventsById = new Map<string, ConflictingEvent>();
  for (const conflict of conflicts) {
    const partNames = eventsById.get(conflict.eventId)?.partNames ?? [];
    eventsById.set(conflict.eventId, {
      ...conflict,
      partNames: [...partNames, conflict.fieldPartName],
    });
  }
  return [...eventsById.values()];
};

const ConflictDescription = ({
  event,
  timeRange,
}: {
  event: ConflictingEvent;
  timeRange: TimeRange;
}): ReactElement => {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate, formatTimeRange } = useFormatter();
  const overlap = getOverlap(event, timeRange);

  return (
    <Column accessible>
      <Text weight="semibold" align="center">
        {event.title}
      </Text>
      <Text color="textSecondary" align="center">
        {event.partNames.join(", ")} · {formatShortDate(event.arrivalAt)},{" "}
        {formatTimeRange(event.arrivalAt, event.endAt)}
      </Text>
      {overlap && (
        <Text color="error" align="center">
          {t("wizard.conflict.overlap", {
            duration: formatDuration(Date.parse(overlap.endAt) - Date.parse(overlap.arrivalAt)),
          })}
        </Text>
      )}
    </Column>
  );
};

interface ConflictSheetProps extends ConflictSuggestionsProps {
  /** Given when the event is on the server as a draft. */
  onKeepDraft?: () => void;
}

export const ConflictSheet = ({
  onKeepDraft,
  ...suggestionProps
}: ConflictSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const { wizard, timeRange, conflicts, onClose } = suggestionProps;
  const events = groupByEvent(conflicts);
  const overlaps = listOverlaps(events, timeRange);
  const title = t("wizard.conflict.title", {
    count: new Set(conflicts.map((conflict) => conflict.fieldPartId)).size,
    part: conflicts[0]?.fieldPartName,
  });
  const chartRows: ChartRow[] = [
    {
      label: t("wizard.bookings.booked"),
      description: events.map((event) => formatTimeRange(event.arrivalAt, event.endAt)).join(", "),
      bars: events.map((range) => ({ kind: "booking", range })),
      overlaps,
    },
    {
      label: t("wizard.conflict.yourEvent"),
      description: formatTimeRange(timeRange.arrivalAt, timeRange.endAt),
      bars: [{ kind: "event", range: timeRange }],
      overlaps,
    },
  ];

  const dismissSheet = (): void => {
    onClose();
    onKeepDraft?.();
  };

  return (
    <Sheet title={title} hidesTitle onClose={onClose}>
      <Column gap="sm">
        <SheetHeading icon={CalendarX} color="error" title={title} />
        {events.map((event) => (
          <ConflictDescription key={event.eventId} event={event} timeRange={timeRange} />
        ))}
      </Column>
      <ListGroup>
        <BookingChart
          axis={createTimeAxis(wizard.values.schedule.date, timeRange, events)}
          rows={chartRows}
        />
      </ListGroup>
      <ConflictSuggestions {...suggestionProps} />
      <Button
        variant="secondary"
        title={t(onKeepDraft ? "wizard.conflict.keepDraft" : "common.back")}
        onPress={dismissSheet}
      />
    </Sheet>
  );
};

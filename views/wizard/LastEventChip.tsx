import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEvent, useMyEvents } from "@/api/events";
import type { Event } from "@/api/schema";
import { Chip } from "@/components";

interface SelectionProps {
  isSelected: boolean;
  onSelect: (event: Event) => void;
}

const EventChip = ({
  eventId,
  isSelected,
  onSelect,
}: SelectionProps & { eventId: string }): ReactElement | null => {
  const { t } = useTranslation();
  const { data: event } = useEvent(eventId);

  return event ? (
    <Chip
      role="radio"
      title={t("wizard.rules.sources.lastEvent")}
      isSelected={isSelected}
      onPress={() => onSelect(event)}
    />
  ) : null;
};

/** Offers the organizer's latest event that is not a draft or `ownEventId`, once it has loaded. */
export const LastEventChip = ({
  ownEventId,
  ...selection
}: SelectionProps & { ownEventId?: string }): ReactElement | null => {
  const upcomingEvents = useMyEvents("upcoming").data ?? [];
  const pastEvents = useMyEvents("past").data ?? [];
  const latestFirst = [...upcomingEvents].reverse().concat(pastEvents);
  const lastEvent = latestFirst.find(({ id }) => id !== ownEventId);

  return lastEvent ? <EventChip eventId={lastEvent.id} {...selection} /> : null;
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TeamEvent } from "@/api/schema";
import { useTeamEvents } from "@/api/teamRegistrations";
import {
  ErrorState,
  ListGroup,
  ListSkeleton,
  OptionRow,
  Sheet,
  Text,
  TextButton,
} from "@/components";
import { useFormatter } from "@/utils/formatter";

interface EventLinkSheetProps {
  teamId: string;
  selectedEventId?: string;
  onSelect: (event: TeamEvent | null) => void;
  onClose: () => void;
}

/** Chooses which of the team's events, if any, an incident is linked to. */
export const EventLinkSheet = ({
  teamId,
  selectedEventId,
  onSelect,
  onClose,
}: EventLinkSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const eventsQuery = useTeamEvents(teamId);

  return (
    <Sheet title={t("incident.form.event")} onClose={onClose}>
      <Text color="textSecondary">{t("incident.form.eventHint")}</Text>
      <ListGroup>
        <OptionRow
          role="radio"
          title={t("incident.form.noEvent")}
          isSelected={!selectedEventId}
          onPress={() => onSelect(null)}
        />
        {eventsQuery.data?.map((event) => (
          <OptionRow
            key={event.id}
            role="radio"
            title={event.title}
            subtitle={formatLongDate(event.arrivalAt)}
            isSelected={event.id === selectedEventId}
            onPress={() => onSelect(event)}
          />
        ))}
      </ListGroup>
      {eventsQuery.isPending && <ListSkeleton rowCount={2} />}
      {eventsQuery.isLoadingError && <ErrorState query={eventsQuery} />}
      {eventsQuery.hasNextPage && (
        <TextButton
          title={t("incident.form.olderEvents")}
          onPress={() => void eventsQuery.fetchNextPage()}
        />
      )}
    </Sheet>
  );
};

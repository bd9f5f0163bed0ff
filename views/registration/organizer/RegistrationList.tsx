import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFetchRegistrationReferences, useRegistrationList } from "@/api/registrationList";
import type { Event, OrganizerRegistration, RegistrationReference } from "@/api/schema";
import {
  Column,
  QueryList,
  ScreenFooter,
  SearchField,
  Text,
  showErrorToast,
  spacing,
} from "@/components";
import { getEventStatus } from "@/models/event";
import { isDecidable } from "@/models/registration";
import { useNow } from "@/utils/useNow";
import { EventStatusNotice } from "@/views/event/EventStatusNotice";
import { CapacityBar } from "./CapacityBar";
import { DecisionButtons } from "./DecisionButtons";
import { DecisionSheets } from "./DecisionSheets";
import { EmptyRegistrationList } from "./EmptyRegistrationList";
import { RegistrationRow } from "./RegistrationRow";
import { SelectionHeader } from "./SelectionHeader";
import { StatusFilter } from "./StatusFilter";
import { useDecisionFlow } from "./useDecisionFlow";
import { useRegistrationFilter } from "./useRegistrationFilter";
import { useSelection } from "./useSelection";

type Predicate = (registration: RegistrationReference) => boolean;

const getTeamKey = (registration: OrganizerRegistration): string => registration.teamId ?? "";

interface RegistrationListProps {
  event: Event;
  refetchEvent: () => Promise<unknown>;
}

export const RegistrationList = ({ event, refetchEvent }: RegistrationListProps): ReactElement => {
  const { t } = useTranslation();
  const now = useNow();
  const canDecide = getEventStatus(event, now) === "published";
  const { filter, searchText, setSearchText, setStatus, clearFilter } = useRegistrationFilter(
    canDecide && event.pendingCount > 0 ? "pending" : undefined,
  );
  const listQuery = useRegistrationList(event.id, filter);
  const fetchReferences = useFetchRegistrationReferences(event.id);
  const selection = useSelection();
  const flow = useDecisionFlow(event.id, (decision) =>
    selection.removeRegistrations(decision.registrations),
  );

  const loadedRows = listQuery.data?.items ?? [];
  const hasTeams = loadedRows[0]?.teamId !== undefined;
  const selectedCount = selection.registrations.length;
  const canSelect = canDecide && (!filter.status || isDecidable(filter.status));

  const selectMatches = (isMatch: Predicate): void => {
    const addMatches = (rows: RegistrationReference[]): void =>
      selection.addRegistrations(rows.filter((row) => isDecidable(row.status) && isMatch(row)));
    if (listQuery.hasNextPage) {
      fetchReferences.mutate(filter, { onSuccess: addMatches, onError: showErrorToast });
    } else {
      addMatches(loadedRows);
    }
  };

  const renderSelectionHeader = (
    heading: ReactElement,
    selectTitle: string,
    isMatch: Predicate,
  ): ReactElement => (
    <SelectionHeader
      selectTitle={selectTitle}
      canSelect={canSelect}
      hasSelection={selection.registrations.some(isMatch)}
      disabled={fetchReferences.isPending || listQuery.isPlaceholderData}
      onSelect={() => selectMatches(isMatch)}
      onClear={() => selection.removeRegistrations(selection.registrations.filter(isMatch))}
    >
      {heading}
    </SelectionHeader>
  );

  const renderTeamHeader = ({ teamId, teamName }: OrganizerRegistration): ReactElement =>
    renderSelectionHeader(
      <Text variant="rowTitle" role="heading">
        {teamName ?? t("registration.list.noTeam")}
      </Text>,
      t("registration.list.selectGroup"),
      (registration) => registration.teamId === teamId,
    );

  const header = (
    <>
      <EventStatusNotice event={event} />
      <CapacityBar event={event} />
      <SearchField
        placeholder={t("registration.list.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Column style={{ marginTop: -spacing.xs, marginBottom: -spacing.sm }}>
        <StatusFilter
          value={filter.status}
          counts={listQuery.data?.statusCounts}
          onChange={(status) => {
            fetchReferences.reset();
            selection.clearSelection();
            setStatus(status);
          }}
        />
        {canSelect && loadedRows.length + selectedCount > 0 ? (
          renderSelectionHeader(
            <Text variant="caption" aria-live="polite">
              {t("registration.list.selected", { count: selectedCount })}
            </Text>,
            t("registration.list.selectAll"),
            () => true,
          )
        ) : (
          <Column style={{ height: spacing.sm }} />
        )}
      </Column>
    </>
  );

  return (
    <>
      <QueryList
        query={{
          ...listQuery,
          data: listQuery.data?.items,
          refetch: () => Promise.all([listQuery.refetch(), refetchEvent()]),
        }}
        header={header}
        getGroupKey={getTeamKey}
        renderGroupHeader={hasTeams ? renderTeamHeader : undefined}
        renderItem={(registration) => (
          <RegistrationRow
            registration={registration}
            now={now}
            showsStatus={!filter.status}
            hasCheckboxColumn={canSelect}
            isSelected={selection.isSelected(registration)}
            onToggle={() => selection.toggleRegistration(registration)}
            onOpen={() => flow.setOpenSheet({ name: "player", registration })}
          />
        )}
        emptyState={
          <EmptyRegistrationList event={event} filter={filter} onClearFilter={clearFilter} />
        }
      />
      {canDecide && selectedCount > 0 && (
        <ScreenFooter>
          <DecisionButtons
            showsCount
            registrations={selection.registrations}
            busyStatus={flow.busyStatus}
            onDecide={flow.requestDecision}
          />
        </ScreenFooter>
      )}
      <DecisionSheets eventId={event.id} canDecide={canDecide} flow={flow} />
    </>
  );
};

import SearchX from "lucide-react-native/icons/search-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Attendee } from "@/api/schema";
import { Column, EmptyState, QueryList, type QueryState, SearchField, spacing } from "@/components";
import { searchAttendees } from "@/models/attendeeIndex";
import type { Attendance } from "./useAttendance";

interface AttendeeListProps {
  query: QueryState<Attendance>;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  autoFocus?: boolean;
  filterAttendee?: (attendee: Attendee) => boolean;
  renderAttendee: (attendee: Attendee) => ReactElement;
  header?: ReactNode;
  /** Shown when `filterAttendee` leaves nobody. */
  emptyFilterState?: ReactElement;
}

/** A search field above the matching attendees. It works without a connection. */
export const AttendeeList = ({
  query,
  searchText,
  onSearchTextChange,
  autoFocus,
  filterAttendee = () => true,
  renderAttendee,
  header,
  emptyFilterState,
}: AttendeeListProps): ReactElement => {
  const { t } = useTranslation();
  const matches = query.data && searchAttendees(query.data.index, searchText);

  const emptySearchState = query.data?.attendeeCount ? (
    <EmptyState
      icon={SearchX}
      title={t("checkIn.search.noMatch")}
      message={t("checkIn.search.noMatchHint")}
    />
  ) : (
    <EmptyState
      icon={UsersRound}
      title={t("checkIn.search.noAttendees")}
      message={t("checkIn.search.noAttendeesHint")}
    />
  );

  return (
    <>
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField
          placeholder={t("checkIn.search.placeholder")}
          value={searchText}
          onChangeText={onSearchTextChange}
          autoFocus={autoFocus}
        />
      </Column>
      <QueryList
        query={{ ...query, data: matches?.filter(filterAttendee) }}
        header={header}
        renderItem={renderAttendee}
        emptyState={matches?.length && emptyFilterState ? emptyFilterState : emptySearchState}
      />
    </>
  );
};

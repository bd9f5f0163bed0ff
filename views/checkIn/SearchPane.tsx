import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type QueryState, Screen } from "@/components";
import { searchAttendees } from "@/models/attendeeIndex";
import { formatBookingCode, parseBookingCode } from "@/models/bookingCode";
import { useBackButton } from "@/utils/useBackButton";
import { AttendeeList } from "./AttendeeList";
import { AttendeeRow } from "./AttendeeRow";
import type { Attendance } from "./useAttendance";

interface SearchPaneProps {
  query: QueryState<Attendance> & { data: Attendance };
  subtitle: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onSelect: (bookingCode: string) => void;
  onBack: () => void;
}

/** Finds a ticket by typed code or by name. It shows `children` while the search is empty. */
export const SearchPane = ({
  query,
  subtitle,
  searchText,
  onSearchTextChange,
  onSelect,
  onBack,
  children,
}: PropsWithChildren<SearchPaneProps>): ReactElement => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { index, checkInsByCode } = query.data;
  const typedCode = parseBookingCode(searchText);

  useBackButton(onBack, isFocused);

  const handleSearchTextChange = (text: string): void => {
    const code = parseBookingCode(text);
    onSearchTextChange(text);
    if (code && index.byCode.has(code)) {
      onSelect(code);
    }
  };

  return (
    <Screen title={t("checkIn.scanner.title")} subtitle={subtitle} onBack={onBack}>
      <AttendeeList
        query={query}
        autoFocus
        searchText={searchText}
        onSearchTextChange={handleSearchTextChange}
        header={
          <>
            {searchText === "" && children}
            {/* A name of ten letters can have the form of a code, so this waits for a tap. */}
            {typedCode && searchAttendees(index, searchText).length === 0 && (
              <Button
                title={t("checkIn.search.checkCode", { code: formatBookingCode(typedCode) })}
                onPress={() => onSelect(typedCode)}
              />
            )}
          </>
        }
        renderAttendee={(attendee) => (
          <AttendeeRow
            attendee={attendee}
            checkIn={checkInsByCode.get(attendee.bookingCode)}
            onPress={() => onSelect(attendee.bookingCode)}
          />
        )}
      />
    </Screen>
  );
};

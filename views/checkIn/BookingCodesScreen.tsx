import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Screen, Text } from "@/components";
import { formatBookingCode } from "@/models/bookingCode";
import { AttendeeAvatar } from "./AttendeeHeader";
import { AttendeeList } from "./AttendeeList";
import { BookingCodeSheet } from "./BookingCodeSheet";
import { getAttendeeName } from "./checkInText";
import { useAttendance } from "./useAttendance";

export const BookingCodesScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useAttendance(eventId);
  const [searchText, setSearchText] = useState("");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedAttendee = selectedId ? query.data?.index.byId.get(selectedId) : undefined;

  return (
    <Screen title={t("organize.bookingCodes")} subtitle={query.data?.event.title}>
      <AttendeeList
        query={query}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        renderAttendee={(attendee) => (
          <ListRow
            leading={<AttendeeAvatar attendee={attendee} />}
            title={getAttendeeName(t, attendee)}
            subtitle={attendee.teamName}
            onPress={() => setSelectedId(attendee.id)}
          >
            <Text weight="semibold" color="accent" style={{ letterSpacing: 1 }}>
              {formatBookingCode(attendee.bookingCode)}
            </Text>
          </ListRow>
        )}
      />
      {query.data && selectedAttendee && (
        <BookingCodeSheet
          event={query.data.event}
          attendee={selectedAttendee}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
};

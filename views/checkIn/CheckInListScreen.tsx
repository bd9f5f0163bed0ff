import CircleCheck from "lucide-react-native/icons/circle-check";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Attendee } from "@/api/schema";
import {
  Card,
  Chip,
  ChipRow,
  type ColorName,
  EmptyState,
  ProgressBar,
  Screen,
  Text,
} from "@/components";
import type { LocalCheckIn } from "@/models/checkIn";
import { findFlaggedReading } from "@/models/chrono";
import { AttendeeList } from "./AttendeeList";
import { AttendeeRow } from "./AttendeeRow";
import { AttendeeSheet } from "./AttendeeSheet";
import { ScanQueueStatus } from "./ScanQueueStatus";
import { type Attendance, useAttendance } from "./useAttendance";

const FILTER_NAMES = ["all", "flagged", "checkedIn", "absent"] as const;

type FilterName = (typeof FILTER_NAMES)[number];

interface Filter {
  dotColor?: ColorName;
  matchesCheckIn: (checkIn?: LocalCheckIn) => boolean;
  countMatches: (attendance: Attendance) => number;
}

const filters: Record<FilterName, Filter> = {
  all: { matchesCheckIn: () => true, countMatches: ({ attendeeCount }) => attendeeCount },
  flagged: {
    dotColor: "warning",
    matchesCheckIn: (checkIn) => Boolean(checkIn && findFlaggedReading(checkIn.readings)),
    countMatches: ({ flaggedCount }) => flaggedCount,
  },
  checkedIn: {
    dotColor: "info",
    matchesCheckIn: Boolean,
    countMatches: ({ checkedInCount }) => checkedInCount,
  },
  absent: {
    dotColor: "textSecondary",
    matchesCheckIn: (checkIn) => !checkIn,
    countMatches: ({ attendeeCount, checkedInCount }) => attendeeCount - checkedInCount,
  },
};

interface AttendanceSummaryProps {
  attendance: Attendance;
  filterName: FilterName;
  onFilterChange: (filterName: FilterName) => void;
}

const AttendanceSummary = ({
  attendance,
  filterName,
  onFilterChange,
}: AttendanceSummaryProps): ReactElement | null => {
  const { t } = useTranslation();
  const { checkedInCount, attendeeCount } = attendance;

  if (attendeeCount === 0) {
    return null;
  }
  return (
    <>
      <Card>
        <Text variant="rowTitle">{t("checkIn.progress", { checkedInCount, attendeeCount })}</Text>
        <ProgressBar fraction={checkedInCount / attendeeCount} />
      </Card>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            title={`${t(`checkIn.list.filters.${name}`)} ${filters[name].countMatches(attendance)}`}
            dotColor={filters[name].dotColor}
            isSelected={name === filterName}
            onPress={() => onFilterChange(name)}
          />
        ))}
      </ChipRow>
    </>
  );
};

export const CheckInListScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useAttendance(eventId);
  const [searchText, setSearchText] = useState("");
  const [filterName, setFilterName] = useState<FilterName>("all");
  const [selectedAttendee, setSelectedAttendee] = useState<Attendee | null>(null);
  const attendance = query.data;

  const findCheckIn = ({ bookingCode }: Attendee): LocalCheckIn | undefined =>
    attendance?.checkInsByCode.get(bookingCode);
  const closeSheet = (): void => setSelectedAttendee(null);

  return (
    <Screen title={t("organize.checkIns")} subtitle={attendance?.event.title}>
      <AttendeeList
        query={query}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        header={
          <>
            <ScanQueueStatus />
            {attendance && (
              <AttendanceSummary
                attendance={attendance}
                filterName={filterName}
                onFilterChange={setFilterName}
              />
            )}
          </>
        }
        filterAttendee={(attendee) => filters[filterName].matchesCheckIn(findCheckIn(attendee))}
        renderAttendee={(attendee) => (
          <AttendeeRow
            attendee={attendee}
            checkIn={findCheckIn(attendee)}
            onPress={() => setSelectedAttendee(attendee)}
          />
        )}
        emptyFilterState={
          filterName === "all" ? undefined : (
            <EmptyState
              icon={filterName === "checkedIn" ? ScanLine : CircleCheck}
              title={t(`checkIn.list.emptyTitles.${filterName}`)}
              action={{ title: t("checkIn.list.showAll"), onPress: () => setFilterName("all") }}
            />
          )
        }
      />
      {attendance && selectedAttendee && (
        <AttendeeSheet
          attendance={attendance}
          attendee={selectedAttendee}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMyEvents } from "@/api/events";
import type { EventGroup, EventSummary, Field } from "@/api/schema";
import {
  Badge,
  Chip,
  ChipRow,
  EmptyState,
  ListSkeleton,
  QueryList,
  type QueryState,
  ErrorState,
  ScreenScrollView,
  Text,
} from "@/components";
import { formatEventLocation } from "@/models/event";
import { DownloadedEventList } from "@/views/checkIn/DownloadedEventList";
import { DayHeader } from "@/views/event/DayHeader";
import { EventRow } from "@/views/event/EventRow";

const EVENT_GROUPS: EventGroup[] = ["upcoming", "draft", "past", "staff"];

const ManagedEventStatus = ({
  event,
  group,
}: {
  event: EventSummary;
  group: EventGroup;
}): ReactElement => {
  const { t } = useTranslation();

  if (event.status !== "published") {
    return (
      <Badge
        color={event.status === "cancelled" ? "error" : "textSecondary"}
        title={t(`event.statuses.${event.status}`)}
      />
    );
  }
  if (group === "staff") {
    return <Badge color="accent" icon={ScanLine} title={t("organize.scanner")} />;
  }
  if (event.pendingCount > 0) {
    return (
      <Badge
        color="warning"
        icon={Clock}
        title={t("organize.pendingCount", { pendingCount: event.pendingCount })}
      />
    );
  }
  return (
    <Text variant="caption">
      {t("organize.occupancy", { occupiedCount: event.occupiedCount, capacity: event.capacity })}
    </Text>
  );
};

interface ManagedEventListProps {
  fieldsQuery: QueryState<Field[]>;
  emptyAction: ComponentProps<typeof EmptyState>["action"];
}

export const ManagedEventList = ({
  fieldsQuery,
  emptyAction,
}: ManagedEventListProps): ReactElement => {
  const { t } = useTranslation();
  const hasField = Boolean(fieldsQuery.data?.length);
  const isStaff = Boolean(useMyEvents("staff").data?.length);
  const [selectedGroup, setSelectedGroup] = useState<EventGroup>();
  const groups = EVENT_GROUPS.filter((option) => (option === "staff" ? isStaff : hasField));
  const group = groups.find((option) => option === selectedGroup) ?? groups[0] ?? "upcoming";
  const eventsQuery = useMyEvents(group);

  if (!fieldsQuery.data) {
    return (
      <ScreenScrollView>
        <DownloadedEventList />
        {fieldsQuery.error ? <ErrorState query={fieldsQuery} /> : <ListSkeleton imageSize={68} />}
      </ScreenScrollView>
    );
  }
  return (
    <QueryList
      query={eventsQuery}
      header={
        <>
          {groups.length > 0 && (
            <ChipRow>
              {groups.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  title={t(`organize.groups.${option}`)}
                  isSelected={option === group}
                  onPress={() => setSelectedGroup(option)}
                />
              ))}
            </ChipRow>
          )}
          {!eventsQuery.data && <DownloadedEventList />}
        </>
      }
      getGroupKey={(event) => event.date}
      renderGroupHeader={(event) => <DayHeader date={event.date} />}
      renderItem={(event) => (
        <EventRow
          event={event}
          subtitle={formatEventLocation(event)}
          status={<ManagedEventStatus event={event} group={group} />}
          onPress={() =>
            router.navigate(`/events/${event.id}/${group === "staff" ? "scanner" : "manage"}`)
          }
        />
      )}
      skeleton={<ListSkeleton imageSize={68} />}
      emptyState={
        hasField ? (
          <EmptyState
            icon={CalendarPlus}
            title={t(`organize.emptyTitles.${group}`)}
            message={t("organize.emptyMessage")}
            action={emptyAction}
          />
        ) : (
          <EmptyState
            icon={Flag}
            title={t("organize.introTitle")}
            message={t("organize.introMessage")}
            action={emptyAction}
          />
        )
      }
    />
  );
};

import { router } from "expo-router";
import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ListSkeleton, QueryList, Screen, goBack } from "@/components";
import { useOpenEvents } from "@/views/discover/useOpenEvents";
import { DayHeader } from "@/views/event/DayHeader";
import { EventRow } from "@/views/event/EventRow";

/** The first step of Team Register when it starts from Team Detail. */
export const EventPickerScreen = ({ teamId }: { teamId: string }): ReactElement => {
  const { t } = useTranslation();
  const eventsQuery = useOpenEvents({});

  return (
    <Screen title={t("team.register.title")} subtitle={t("team.register.pickEvent")}>
      <QueryList
        query={eventsQuery}
        getGroupKey={({ date }) => date}
        renderGroupHeader={({ date }) => <DayHeader date={date} />}
        renderItem={(event) => (
          <EventRow
            event={event}
            onPress={() => router.navigate(`/teams/${teamId}/register/${event.id}?origin=team`)}
          />
        )}
        skeleton={<ListSkeleton imageSize={68} />}
        emptyState={
          <EmptyState
            icon={Radar}
            title={t("team.register.noEvents")}
            message={t("team.register.noEventsHint")}
            action={{ title: t("team.register.backToTeam"), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
};

import Radar from "lucide-react-native/icons/radar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDiscoverEvents } from "@/api/discover";
import { EmptyState, QueryList, Screen } from "@/components";
import { DayHeader } from "@/views/event/DayHeader";
import { EventRow } from "@/views/event/EventRow";

export const DiscoverScreen = (): ReactElement => {
  const { t } = useTranslation();
  const eventsQuery = useDiscoverEvents();

  return (
    <Screen kind="tab" title={t("common.tabs.discover")}>
      <QueryList
        query={eventsQuery}
        getGroupKey={(event) => event.date}
        renderGroupHeader={(event) => <DayHeader date={event.date} />}
        renderItem={(event) => <EventRow event={event} />}
        emptyState={<EmptyState icon={Radar} title={t("discover.emptyTitle")} />}
      />
    </Screen>
  );
};

import Radar from "lucide-react-native/icons/radar";
import { type ReactElement, useState } from "react";
import { invalidateResources } from "@/api/queryClient";
import type { EventSummary } from "@/api/schema";
import { EmptyState, ListSkeleton, QueryList } from "@/components";
import { useDiscoverStore } from "@/stores/discoverFilters";
import { DayHeader } from "@/views/event/DayHeader";
import { EventRow } from "@/views/event/EventRow";
import { HomePositionSheet } from "./HomePositionSheet";
import { LocationPrompt } from "./LocationPrompt";
import { NextGameCard } from "./NextGameCard";
import type { DiscoverSearch } from "./useDiscoverSearch";
import { useEmptyResult } from "./useEmptyResult";
import { useFieldCaptions } from "./useFieldCaptions";
import { useOpenEvents } from "./useOpenEvents";

const getEventDate = (event: EventSummary): string => event.date;

export const DiscoverList = ({ search }: { search: DiscoverSearch }): ReactElement => {
  const { appendDistance } = useFieldCaptions();
  const eventsQuery = useOpenEvents(search.params);
  const emptyResult = useEmptyResult(search);
  const isPromptDismissed = useDiscoverStore((state) => state.isLocationPromptDismissed);
  const [isHomeSheetOpen, setIsHomeSheetOpen] = useState(false);
  const { radiusKm, startDate, endDate, fieldId } = search.params;

  return (
    <>
      <QueryList
        // Another filter starts at the top of its list.
        key={[radiusKm, startDate, endDate, fieldId].join()}
        query={{ ...eventsQuery, refetch: () => invalidateResources("events", "registrations") }}
        header={
          <>
            <NextGameCard />
            {!search.position && !isPromptDismissed && (
              <LocationPrompt onSetHome={() => setIsHomeSheetOpen(true)} />
            )}
          </>
        }
        getGroupKey={getEventDate}
        renderGroupHeader={(event) => <DayHeader date={event.date} />}
        renderItem={(event) => (
          <EventRow event={event} subtitle={appendDistance(event.field.name, event.field)} />
        )}
        skeleton={<ListSkeleton imageSize={68} />}
        emptyState={<EmptyState icon={Radar} {...emptyResult} />}
      />
      {isHomeSheetOpen && <HomePositionSheet onClose={() => setIsHomeSheetOpen(false)} />}
    </>
  );
};

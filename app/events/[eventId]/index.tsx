import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EventDetailScreen } from "@/views/eventDetail/EventDetailScreen";

export default function EventDetailRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventDetailScreen eventId={eventId} />;
}

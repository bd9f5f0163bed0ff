import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EventStaffScreen } from "@/views/checkIn/EventStaffScreen";

export default function EventStaffRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventStaffScreen eventId={eventId} />;
}

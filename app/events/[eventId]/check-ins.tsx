import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CheckInListScreen } from "@/views/checkIn/CheckInListScreen";

export default function CheckInListRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <CheckInListScreen eventId={eventId} />;
}

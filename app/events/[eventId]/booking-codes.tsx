import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BookingCodesScreen } from "@/views/checkIn/BookingCodesScreen";

export default function BookingCodesRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <BookingCodesScreen eventId={eventId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScannerScreen } from "@/views/checkIn/ScannerScreen";

export default function ScannerRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ScannerScreen eventId={eventId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { IncidentLogScreen } from "@/views/incident/IncidentListScreens";

export default function IncidentLogRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <IncidentLogScreen eventId={eventId} />;
}

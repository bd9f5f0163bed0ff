import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewIncidentScreen } from "@/views/incident/IncidentFormScreens";

export default function NewEventIncidentRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <NewIncidentScreen scope={{ eventId }} />;
}

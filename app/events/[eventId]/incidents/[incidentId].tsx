import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditIncidentScreen } from "@/views/incident/IncidentFormScreens";

export default function EditEventIncidentRoute(): ReactElement {
  const { eventId, incidentId } = useLocalSearchParams<{ eventId: string; incidentId: string }>();
  return <EditIncidentScreen scope={{ eventId }} incidentId={incidentId} />;
}

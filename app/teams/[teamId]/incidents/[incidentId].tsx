import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditIncidentScreen } from "@/views/incident/IncidentFormScreens";

export default function EditTeamIncidentRoute(): ReactElement {
  const { teamId, incidentId } = useLocalSearchParams<{ teamId: string; incidentId: string }>();
  return <EditIncidentScreen scope={{ teamId }} incidentId={incidentId} />;
}

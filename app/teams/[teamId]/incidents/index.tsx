import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TeamIncidentsScreen } from "@/views/incident/IncidentListScreens";

export default function TeamIncidentsRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <TeamIncidentsScreen teamId={teamId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewIncidentScreen } from "@/views/incident/IncidentFormScreens";

export default function NewTeamIncidentRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <NewIncidentScreen scope={{ teamId }} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditTeamScreen } from "@/views/team/TeamFormScreens";

export default function EditTeamRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <EditTeamScreen teamId={teamId} />;
}

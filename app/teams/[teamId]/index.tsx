import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TeamDetailScreen } from "@/views/team/TeamDetailScreen";

export default function TeamDetailRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <TeamDetailScreen teamId={teamId} />;
}

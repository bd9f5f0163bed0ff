import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TeamRegisterScreen } from "@/views/team/TeamRegisterScreen";

export default function TeamRegisterRoute(): ReactElement {
  const { teamId, eventId, origin } = useLocalSearchParams<{
    teamId: string;
    eventId: string;
    origin?: "team";
  }>();
  return <TeamRegisterScreen teamId={teamId} eventId={eventId} origin={origin} />;
}

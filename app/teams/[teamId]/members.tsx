import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MembersScreen } from "@/views/team/MembersScreen";

export default function MembersRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <MembersScreen teamId={teamId} />;
}

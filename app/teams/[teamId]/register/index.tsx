import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EventPickerScreen } from "@/views/team/EventPickerScreen";

export default function EventPickerRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <EventPickerScreen teamId={teamId} />;
}

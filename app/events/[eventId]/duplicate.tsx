import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DuplicateEventScreen } from "@/views/wizard/DuplicateEventScreen";

export default function DuplicateEventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <DuplicateEventScreen eventId={eventId} />;
}

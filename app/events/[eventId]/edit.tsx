import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditEventScreen } from "@/views/wizard/EditEventScreen";

export default function EditEventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditEventScreen eventId={eventId} />;
}

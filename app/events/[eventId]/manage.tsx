import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ManageEventScreen } from "@/views/organize/ManageEventScreen";

export default function ManageEventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <ManageEventScreen eventId={eventId} />;
}

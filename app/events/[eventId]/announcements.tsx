import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnnouncementsScreen } from "@/views/registration/AnnouncementsScreen";

export default function AnnouncementsRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <AnnouncementsScreen eventId={eventId} />;
}

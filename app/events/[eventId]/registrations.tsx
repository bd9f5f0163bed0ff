import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RegistrationsScreen } from "@/views/registration/organizer/RegistrationsScreen";

export default function RegistrationsRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RegistrationsScreen eventId={eventId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TicketScreen } from "@/views/tickets/TicketScreen";

export default function TicketRoute(): ReactElement {
  const { registrationId } = useLocalSearchParams<{ registrationId: string }>();
  return <TicketScreen registrationId={registrationId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewEventScreen } from "@/views/wizard/NewEventScreen";

export default function NewEventRoute(): ReactElement {
  const { fieldId } = useLocalSearchParams<{ fieldId?: string }>();
  return <NewEventScreen fieldId={fieldId} />;
}

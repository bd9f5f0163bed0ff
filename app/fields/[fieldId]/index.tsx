import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FieldDetailScreen } from "@/views/field/FieldDetailScreen";

export default function FieldDetailRoute(): ReactElement {
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  return <FieldDetailScreen fieldId={fieldId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FieldMapScreen } from "@/views/field/FieldMapScreen";

export default function FieldMapRoute(): ReactElement {
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  return <FieldMapScreen fieldId={fieldId} />;
}

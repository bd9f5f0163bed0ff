import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditFieldScreen } from "@/views/field/editor/EditFieldScreen";

export default function EditFieldRoute(): ReactElement {
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  return <EditFieldScreen fieldId={fieldId} />;
}

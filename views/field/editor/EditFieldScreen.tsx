import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components";
import { useSessionStore } from "@/stores/session";
import { FieldLoader } from "@/views/field/FieldLoader";
import { FieldEditor } from "./FieldEditor";

export const EditFieldScreen = ({ fieldId }: { fieldId: string }): ReactElement => {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.user?.id);

  // A form filled from a cached field would undo the changes made on another phone.
  return (
    <FieldLoader fieldId={fieldId} waitsForRefetch>
      {(field) =>
        field.ownerId === userId ? (
          <FieldEditor field={field} />
        ) : (
          <Screen title={field.name}>
            <EmptyState icon={Lock} title={t("field.editor.notOwner")} />
          </Screen>
        )
      }
    </FieldLoader>
  );
};

import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteField } from "@/api/fields";
import { Button, ConfirmSheet, Notice, showSuccessToast } from "@/components";
import { getErrorMessage } from "@/utils/errorMessage";

export const DeleteFieldButton = ({ fieldId }: { fieldId: string }): ReactElement => {
  const { t } = useTranslation();
  const deleteField = useDeleteField(fieldId);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = (): void =>
    deleteField.mutate(undefined, {
      onSuccess: () => {
        showSuccessToast(t("field.editor.deleted"));
        router.dismissTo("/organize");
      },
    });

  const closeSheet = (): void => {
    setIsConfirming(false);
    deleteField.reset();
  };

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        title={t("field.editor.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          title={t("field.editor.deleteTitle")}
          message={t("field.editor.deleteMessage")}
          confirmTitle={t("field.editor.delete")}
          busyTitle={t("common.deleting")}
          isBusy={deleteField.isPending}
          onConfirm={handleConfirm}
          onClose={closeSheet}
        >
          {deleteField.error && (
            <Notice icon={CircleAlert} color="error" message={getErrorMessage(deleteField.error)} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};

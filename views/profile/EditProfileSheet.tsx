import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useUpdateUser } from "@/api/account";
import { buildImageUri, useSetAvatar } from "@/api/images";
import type { User } from "@/api/schema";
import { Button, ImageField, Sheet, showFormError } from "@/components";
import { getErrorMessage } from "@/utils/errorMessage";
import { DisplayNameField } from "@/views/signIn/DisplayNameField";

interface EditProfileSheetProps {
  user: User;
  onClose: () => void;
}

export const EditProfileSheet = ({ user, onClose }: EditProfileSheetProps): ReactElement => {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const setAvatar = useSetAvatar();
  const form = useForm({ defaultValues: { displayName: user.displayName } });

  const submitForm = form.handleSubmit((values) =>
    updateUser.mutate(values, {
      onSuccess: onClose,
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Sheet title={t("profile.edit")} onClose={onClose}>
      <ImageField
        kind="avatar"
        name={user.displayName}
        imageUri={buildImageUri(user.avatarUrl)}
        uploadProgress={setAvatar.uploadProgress}
        error={setAvatar.error ? getErrorMessage(setAvatar.error) : undefined}
        onChange={setAvatar.mutate}
      />
      <DisplayNameField control={form.control} onSubmitEditing={() => void submitForm()} />
      <Button
        title={t("common.save")}
        busyTitle={t("common.saving")}
        isBusy={updateUser.isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
};

import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAddStaffMember } from "@/api/eventStaff";
import { Button, DiscardGuard, FormTextField, showFormError, showSuccessToast } from "@/components";
import { validateEmail } from "@/utils/validation";

export const AddStaffForm = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const addMember = useAddStaffMember(eventId);
  const form = useForm({ defaultValues: { email: "" } });

  const submitForm = form.handleSubmit(({ email }) =>
    addMember.mutate(email, {
      onSuccess: () => {
        form.reset();
        showSuccessToast(t("checkIn.staff.added"));
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        validate={validateEmail}
        label={t("checkIn.staff.email")}
        hint={t("checkIn.staff.emailHint")}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        icon={UserRoundPlus}
        title={t("checkIn.staff.add")}
        busyTitle={t("checkIn.staff.adding")}
        isBusy={addMember.isPending}
        onPress={() => void submitForm()}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  );
};

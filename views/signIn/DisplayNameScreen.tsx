import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSignOut, useUpdateUser } from "@/api/account";
import { Button, Screen, ScreenFooter, ScreenScrollView, showFormError } from "@/components";
import { DisplayNameField } from "./DisplayNameField";
import { StepHeading } from "./StepHeading";

export const DisplayNameScreen = (): ReactElement => {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const signOut = useSignOut();
  const form = useForm({ defaultValues: { displayName: "" } });

  const submitForm = form.handleSubmit((values) =>
    updateUser.mutate(values, { onError: (error) => showFormError(form, error) }),
  );

  return (
    <Screen onBack={() => signOut.mutate()}>
      <ScreenScrollView>
        <StepHeading
          icon={UserRound}
          title={t("signIn.nameTitle")}
          message={t("signIn.nameHint")}
        />
        <DisplayNameField
          control={form.control}
          autoFocus
          onSubmitEditing={() => void submitForm()}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={t("signIn.saveName")}
          busyTitle={t("common.saving")}
          isBusy={updateUser.isPending}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </Screen>
  );
};

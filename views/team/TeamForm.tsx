import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSetTeamLogo } from "@/api/images";
import type { Team } from "@/api/schema";
import { useSaveTeam } from "@/api/teams";
import {
  Button,
  DiscardGuard,
  FormTextField,
  ImageField,
  ScreenFooter,
  ScreenScrollView,
  Section,
  showFormError,
  showSuccessToast,
} from "@/components";
import { TEAM_LINK_TYPES } from "@/models/teamLink";
import { getErrorMessage } from "@/utils/errorMessage";
import { useDismissTo } from "@/utils/useDismissTo";
import {
  buildFormValues,
  buildTeamInput,
  createLinkValidator,
  validateDescription,
  validateTeamName,
} from "./teamFormValues";

/** Edits `team`, or creates a team without it. `children` follow the inputs. */
export const TeamForm = ({ team, children }: PropsWithChildren<{ team?: Team }>): ReactElement => {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => buildFormValues(team));
  // A new team exists before its logo is uploaded, so a retry must update it.
  const [teamId, setTeamId] = useState(team?.id);
  const saveTeam = useSaveTeam(teamId);
  const dismissTo = useDismissTo();
  const setLogo = useSetTeamLogo();
  const form = useForm({ defaultValues });
  const [name, logoUri] = useWatch({ control: form.control, name: ["name", "logoUri"] });

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const { id } = await saveTeam.mutateAsync(buildTeamInput(values));
      setTeamId(id);
      if (values.logoUri !== defaultValues.logoUri) {
        await setLogo.mutateAsync({ teamId: id, imageUri: values.logoUri });
      }
      showSuccessToast(t("team.form.saved"));
      dismissTo(`/teams/${id}`);
    } catch (error) {
      showFormError(form, error);
    }
  });

  const handleLogoChange = (imageUri: string | null): void => {
    setLogo.reset();
    form.setValue("logoUri", imageUri, { shouldDirty: true });
  };

  return (
    <>
      <ScreenScrollView>
        <ImageField
          kind="logo"
          name={name}
          imageUri={logoUri ?? undefined}
          uploadProgress={setLogo.uploadProgress}
          error={
            setLogo.error
              ? t("team.form.logoFailed", { cause: getErrorMessage(setLogo.error) })
              : undefined
          }
          onChange={handleLogoChange}
        />
        <FormTextField
          control={form.control}
          name="name"
          validate={validateTeamName}
          label={t("team.form.name")}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("description")}
        />
        <FormTextField
          control={form.control}
          name="description"
          validate={validateDescription}
          label={t("team.form.description")}
          placeholder={t("team.form.descriptionExample")}
          multiline
        />
        <Section title={t("team.form.links")} caption={t("team.form.optional")}>
          {TEAM_LINK_TYPES.map((type) => (
            <FormTextField
              key={type}
              control={form.control}
              name={type}
              validate={createLinkValidator(type)}
              label={t(`team.linkTypes.${type}`)}
              placeholder={type === "web" ? "example.com" : t("team.form.profileExample")}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          ))}
        </Section>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          flex
          title={teamId ? t("common.save") : t("team.form.create")}
          busyTitle={t("common.saving")}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  );
};

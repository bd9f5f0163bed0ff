import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TeamInvitationResult } from "@/api/schema";
import { useInviteMembers } from "@/api/teamMembers";
import { Button, FormTextField, Sheet, Text, TextButton, showSuccessToast } from "@/components";
import { ApiError } from "@/models/errors";
import { getErrorMessage } from "@/utils/errorMessage";
import { parseEmailList } from "@/utils/parseEmailList";

/** Returns the element of `emails` that the server's stricter rule refused, if that is the `error`. */
const findRefusedEmail = (emails: string[], error: Error): string | undefined => {
  const field = error instanceof ApiError ? error.body.fieldErrors?.[0]?.field : undefined;
  return emails.find((_, index) => field === `emails.${index}`);
};

/** Opens the invitation sheet, and keeps its text when it is dismissed. */
export const AddByEmailButton = ({ teamId }: { teamId: string }): ReactElement => {
  const { t } = useTranslation();
  const inviteMembers = useInviteMembers(teamId);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { text: "" } });
  const { emails } = parseEmailList(useWatch({ control: form.control, name: "text" }));

  const describeInvalidEntries = (entries: string[]): string =>
    t("team.invite.invalid", { count: entries.length, entries: entries.join(", ") });

  const validateText = (text: string): string | undefined => {
    const parsed = parseEmailList(text);
    if (parsed.invalidEntries.length > 0) {
      return describeInvalidEntries(parsed.invalidEntries);
    }
    return parsed.emails.length === 0 ? t("common.validation.email") : undefined;
  };

  const handleSuccess = ({ invitedMembers, existingMembers }: TeamInvitationResult): void => {
    const messages = [
      invitedMembers.length > 0 && t("team.invite.sent", { count: invitedMembers.length }),
      existingMembers.length > 0 && t("team.invite.existing", { count: existingMembers.length }),
    ];
    showSuccessToast(messages.filter(Boolean).join(" · "));
    setIsOpen(false);
    form.reset();
  };

  const handleError = (error: Error): void => {
    const refusedEmail = findRefusedEmail(emails, error);
    const message = refusedEmail ? describeInvalidEntries([refusedEmail]) : getErrorMessage(error);
    form.setError("text", { message });
  };

  const submitForm = form.handleSubmit(() =>
    inviteMembers.mutate(emails, { onSuccess: handleSuccess, onError: handleError }),
  );

  return (
    <>
      <TextButton icon={UserPlus} title={t("team.invite.title")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("team.invite.title")} onClose={() => setIsOpen(false)}>
          <Text color="textSecondary">{t("team.invite.message")}</Text>
          <FormTextField
            control={form.control}
            name="text"
            validate={validateText}
            label={t("team.invite.label")}
            hint={t("team.invite.hint")}
            placeholder="maria@example.com, petros@example.com"
            multiline
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            title={
              emails.length > 1
                ? t("team.invite.sendMany", { emailCount: emails.length })
                : t("team.invite.send")
            }
            busyTitle={t("team.join.busy")}
            isBusy={inviteMembers.isPending}
            onPress={() => void submitForm()}
          />
        </Sheet>
      )}
    </>
  );
};

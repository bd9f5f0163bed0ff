import * as Haptics from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { FieldPartBooking } from "@/api/schema";
import { showErrorToast, showSuccessToast } from "@/components";
import { ApiError } from "@/models/errors";
import { buildEventInput } from "@/models/eventForm";
import { useDismissTo } from "@/utils/useDismissTo";
import type { WizardState } from "./useEventWizard";

export type SubmitAction = "saveDraft" | "saveChanges" | "publish";

export interface WizardSubmission {
  pendingAction: SubmitAction | null;
  isPublishRefused: boolean;
  submitForm: (action: SubmitAction) => Promise<void>;
}

/** Saves `wizard` and opens the event's management screen, or reports why that failed. */
export const useWizardSubmission = (
  { form, values, validSchedule, saveEvent }: WizardState,
  onConflict: (conflicts: FieldPartBooking[]) => void,
): WizardSubmission => {
  const { t } = useTranslation();
  const dismissTo = useDismissTo();
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  const [isPublishRefused, setIsPublishRefused] = useState(false);

  const reportError = (error: unknown): void => {
    const body = error instanceof ApiError ? error.body : undefined;
    if (body?.conflicts) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      onConflict(body.conflicts);
    } else {
      showErrorToast(body?.fieldErrors?.[0]?.message ?? error);
    }
  };

  const sendForm = async (action: SubmitAction): Promise<void> => {
    if (!validSchedule) {
      return;
    }
    try {
      const event = await saveEvent(buildEventInput(values, validSchedule), action === "publish");
      showSuccessToast(t(`wizard.outcomes.${action}`));
      dismissTo(`/events/${event.id}/manage`);
    } catch (error) {
      // After a NetworkError, the server may have published the event.
      setIsPublishRefused(action === "publish" && error instanceof ApiError);
      reportError(error);
    }
  };

  const submitForm = async (action: SubmitAction): Promise<void> => {
    setPendingAction(action);
    await form.handleSubmit(() => sendForm(action))();
    setPendingAction(null);
  };

  return { pendingAction, isPublishRefused, submitForm };
};

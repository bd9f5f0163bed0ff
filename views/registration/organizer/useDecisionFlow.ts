import * as Haptics from "expo-haptics";
import { useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  type Decision,
  type DecisionSummary,
  useDecideRegistrations,
} from "@/api/registrationDecisions";
import type { OrganizerRegistration } from "@/api/schema";
import { showFormError, showSuccessToast } from "@/components";
import { hasErrorCode } from "@/models/errors";
import type { DecisionStatus } from "@/models/registration";

type OpenSheet =
  | { name: "player"; registration: OrganizerRegistration }
  | { name: "rejection"; decision: Decision }
  | { name: "summary"; summary: DecisionSummary }
  | { name: "full"; message: string }
  | null;

export interface DecisionFlow {
  openSheet: OpenSheet;
  setOpenSheet: (sheet: OpenSheet) => void;
  rejectionForm: UseFormReturn<{ reason: string }>;
  /** The status of the decision that is being sent. */
  busyStatus: DecisionStatus | undefined;
  /** Asks for the confirmation of a rejection, and sends any other decision. */
  requestDecision: (decision: Decision) => void;
  sendDecision: (decision: Decision) => void;
}

/** Holds the state of a decision from the button press to its result. DecisionSheets renders it. */
export const useDecisionFlow = (
  eventId: string,
  onDecided: (decision: Decision) => void,
): DecisionFlow => {
  const { t } = useTranslation();
  const decide = useDecideRegistrations(eventId);
  const rejectionForm = useForm({ defaultValues: { reason: "" } });
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const [reasonRecipientIds, setReasonRecipientIds] = useState<string[]>([]);

  const handleSuccess = (summary: DecisionSummary, decision: Decision): void => {
    onDecided(decision);
    rejectionForm.reset();
    if (decision.registrations.length === 1 && summary.updatedRegistrations.length === 1) {
      showSuccessToast(t(`registration.decisions.${decision.status}.result`, { count: 1 }));
      setOpenSheet(null);
    } else {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      setOpenSheet({ name: "summary", summary });
    }
  };

  const handleError = (error: Error): void => {
    if (hasErrorCode(error, "event_full")) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      setOpenSheet({ name: "full", message: error.message });
    } else {
      showFormError(rejectionForm, error);
    }
  };

  const sendDecision = (decision: Decision): void =>
    decide.mutate(decision, { onSuccess: handleSuccess, onError: handleError });

  /** Keeps a typed reason only for the players that it was written for. */
  const openRejectionSheet = (decision: Decision): void => {
    const registrationIds = decision.registrations.map(({ id }) => id);
    if (registrationIds.join() !== reasonRecipientIds.join()) {
      rejectionForm.reset();
      setReasonRecipientIds(registrationIds);
    }
    setOpenSheet({ name: "rejection", decision });
  };

  return {
    openSheet,
    setOpenSheet,
    rejectionForm,
    busyStatus: decide.isPending ? decide.variables.status : undefined,
    requestDecision: (decision) =>
      decision.status === "rejected" ? openRejectionSheet(decision) : sendDecision(decision),
    sendDecision,
  };
};

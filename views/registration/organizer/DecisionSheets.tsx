import { router } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Decision } from "@/api/registrationDecisions";
import { ConfirmSheet, FormTextField } from "@/components";
import { createLengthValidator } from "@/utils/validation";
import { DecisionButtons } from "./DecisionButtons";
import { DecisionSummarySheet } from "./DecisionSummarySheet";
import { PlayerSheet } from "./PlayerSheet";
import type { DecisionFlow } from "./useDecisionFlow";

const validateReason = createLengthValidator(0, 500);

interface RejectionSheetProps {
  flow: DecisionFlow;
  decision: Decision;
}

const RejectionSheet = ({ flow, decision }: RejectionSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = flow.rejectionForm;
  const approvedCount = decision.registrations.filter(({ status }) => status === "approved").length;
  const submitRejection = handleSubmit(({ reason }) => flow.sendDecision({ ...decision, reason }));

  return (
    <ConfirmSheet
      icon={UserRoundX}
      title={t("registration.rejection.title", { count: decision.registrations.length })}
      message={t("registration.rejection.message", { count: approvedCount })}
      confirmTitle={t("registration.decisions.rejected.action")}
      busyTitle={t("registration.decisions.rejected.busy")}
      isBusy={flow.busyStatus === "rejected"}
      onConfirm={() => void submitRejection()}
      onClose={() => flow.setOpenSheet(null)}
    >
      <FormTextField
        control={control}
        name="reason"
        validate={validateReason}
        label={t("registration.rejection.reason")}
        placeholder={t("registration.rejection.reasonExample")}
        hint={t("registration.rejection.reasonHint")}
      />
    </ConfirmSheet>
  );
};

interface DecisionSheetsProps {
  eventId: string;
  canDecide: boolean;
  flow: DecisionFlow;
}

export const DecisionSheets = ({
  eventId,
  canDecide,
  flow,
}: DecisionSheetsProps): ReactElement | null => {
  const { t } = useTranslation();
  const { openSheet, busyStatus } = flow;

  const closeSheet = (): void => flow.setOpenSheet(null);
  const openEventEditor = (): void => {
    closeSheet();
    router.navigate(`/events/${eventId}/edit`);
  };

  switch (openSheet?.name) {
    case "player":
      return (
        <PlayerSheet registration={openSheet.registration} onClose={closeSheet}>
          {canDecide && (
            <DecisionButtons
              registrations={[openSheet.registration]}
              busyStatus={busyStatus}
              onDecide={flow.requestDecision}
            />
          )}
        </PlayerSheet>
      );
    case "rejection":
      return <RejectionSheet flow={flow} decision={openSheet.decision} />;
    case "summary":
      return (
        <DecisionSummarySheet
          summary={openSheet.summary}
          isUndoing={busyStatus === "pending"}
          onUndo={() =>
            flow.sendDecision({
              registrations: openSheet.summary.updatedRegistrations,
              status: "pending",
            })
          }
          onRaiseCapacity={openEventEditor}
          onClose={closeSheet}
        />
      );
    case "full":
      return (
        <ConfirmSheet
          icon={UsersRound}
          isDestructive={false}
          title={t("registration.summary.full")}
          message={openSheet.message}
          confirmTitle={t("registration.summary.raiseCapacity")}
          onConfirm={openEventEditor}
          onClose={closeSheet}
        />
      );
    case undefined:
      return null;
  }
};

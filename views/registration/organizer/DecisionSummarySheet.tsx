import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DecisionSummary } from "@/api/registrationDecisions";
import { Button, Notice, Sheet, SheetHeading } from "@/components";

interface DecisionSummarySheetProps {
  summary: DecisionSummary;
  isUndoing: boolean;
  onUndo: () => void;
  onRaiseCapacity: () => void;
  onClose: () => void;
}

export const DecisionSummarySheet = ({
  summary: { status, updatedRegistrations, overCapacityCount, conflictCount },
  isUndoing,
  onUndo,
  onRaiseCapacity,
  onClose,
}: DecisionSummarySheetProps): ReactElement => {
  const { t } = useTranslation();
  const updatedCount = updatedRegistrations.length;
  const title = t(`registration.decisions.${status}.result`, { count: updatedCount });
  const hasFailures = overCapacityCount + conflictCount > 0;

  return (
    <Sheet title={title} hidesTitle onClose={onClose}>
      <SheetHeading
        icon={hasFailures ? CircleAlert : CircleCheck}
        color={hasFailures ? "warning" : "success"}
        title={title}
        message={updatedCount > 0 && t(`registration.decisions.${status}.consequence`)}
      />
      {overCapacityCount > 0 && (
        <Notice
          icon={UsersRound}
          color="warning"
          title={t("registration.summary.overCapacity", { count: overCapacityCount })}
          message={t("registration.summary.overCapacityHint")}
        />
      )}
      {conflictCount > 0 && (
        <Notice
          icon={RefreshCw}
          title={t("registration.summary.conflicts", { count: conflictCount })}
          message={t("registration.summary.conflictsHint")}
        />
      )}
      <Button title={t("common.done")} onPress={onClose} />
      {overCapacityCount > 0 && (
        <Button
          variant="secondary"
          title={t("registration.summary.raiseCapacity")}
          onPress={onRaiseCapacity}
        />
      )}
      {status === "rejected" && updatedCount > 0 && (
        <Button
          variant="secondary"
          title={t("registration.decisions.pending.action")}
          busyTitle={t("registration.decisions.pending.busy")}
          isBusy={isUndoing}
          onPress={onUndo}
        />
      )}
    </Sheet>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ScreenFooter } from "@/components";
import { useDoubleTapGuard } from "@/utils/useDoubleTapGuard";
import type { WizardState } from "./useEventWizard";
import type { SubmitAction, WizardSubmission } from "./useWizardSubmission";

export type WizardStep = "duplicate" | "details" | "rules";

interface WizardFooterProps {
  step: WizardStep;
  wizard: WizardState;
  submission: WizardSubmission;
  onNext: () => void;
}

export const WizardFooter = ({
  step,
  wizard: { validSchedule, isInPast, publishedEvent },
  submission: { pendingAction, submitForm },
  onNext,
}: WizardFooterProps): ReactElement => {
  const { t } = useTranslation();
  // Publish appears where Next or Duplicate was, and Save draft where Edit details was.
  const isNewStep = useDoubleTapGuard(step);

  const canSaveDraft = validSchedule !== null && !isNewStep;
  const canContinue = canSaveDraft && !isInPast;

  const renderSubmitButton = (
    action: SubmitAction,
    variant: "primary" | "secondary",
  ): ReactElement => (
    <Button
      flex={variant === "primary"}
      variant={variant}
      title={t(`wizard.${action}`)}
      busyTitle={t(action === "publish" ? "wizard.publishing" : "common.saving")}
      isBusy={pendingAction === action}
      disabled={action === "saveDraft" ? !canSaveDraft : !canContinue}
      onPress={() => void submitForm(action)}
    />
  );

  if (pendingAction) {
    return <ScreenFooter>{renderSubmitButton(pendingAction, "primary")}</ScreenFooter>;
  }
  if (step === "duplicate") {
    return (
      <ScreenFooter>
        <Button variant="secondary" title={t("wizard.editDetails")} onPress={onNext} />
        {renderSubmitButton("publish", "primary")}
      </ScreenFooter>
    );
  }
  if (step === "details") {
    return (
      <ScreenFooter>
        {renderSubmitButton(publishedEvent ? "saveChanges" : "saveDraft", "secondary")}
        <Button flex title={t("common.next")} disabled={!canContinue} onPress={onNext} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {!publishedEvent && renderSubmitButton("saveDraft", "secondary")}
      {renderSubmitButton(publishedEvent ? "saveChanges" : "publish", "primary")}
    </ScreenFooter>
  );
};

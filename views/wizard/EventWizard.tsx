import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { Event, FieldPartBooking } from "@/api/schema";
import { Column, ProgressBar, Row, Screen, ScreenScrollView, spacing } from "@/components";
import { ConflictSheet } from "./ConflictSheet";
import { DateSheet } from "./DateSheet";
import { DetailsStep } from "./DetailsStep";
import { DuplicateStep } from "./DuplicateStep";
import { LeaveGuard } from "./LeaveGuard";
import { RulesStep } from "./RulesStep";
import { WizardFooter, type WizardStep } from "./WizardFooter";
import { WizardNotices } from "./WizardNotices";
import { type WizardOptions, useEventWizard } from "./useEventWizard";
import { useWizardSubmission } from "./useWizardSubmission";

const StepProgress = ({ step }: { step: WizardStep }): ReactElement => (
  <Row gap="xs" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
    <Column flex>
      <ProgressBar fraction={1} />
    </Column>
    <Column flex>
      <ProgressBar fraction={step === "rules" ? 1 : 0} />
    </Column>
  </Row>
);

interface EventWizardProps extends WizardOptions {
  title: string;
  /** The duplicated event. The wizard then opens on a step from which the copy can be published. */
  sourceEvent?: Event;
}

export const EventWizard = ({ title, sourceEvent, ...options }: EventWizardProps): ReactElement => {
  const { t } = useTranslation();
  const wizard = useEventWizard(options);
  // Restored input may be invalid, and only the "details" step validates its text inputs.
  const [step, setStep] = useState<WizardStep>(
    sourceEvent && !wizard.isRestored ? "duplicate" : "details",
  );
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [sheetConflicts, setSheetConflicts] = useState<FieldPartBooking[] | null>(null);
  const submission = useWizardSubmission(wizard, setSheetConflicts);

  const isStoredAsDraft =
    submission.isPublishRefused && wizard.eventId !== undefined && !wizard.hasChanges;

  const openPreviousStep = step === "rules" ? (): void => setStep("details") : undefined;
  const openNextStep = wizard.form.handleSubmit(() => {
    Keyboard.dismiss();
    setStep(step === "duplicate" ? "details" : "rules");
  });
  const stepProps = {
    wizard,
    onPickDate: () => setIsDateSheetOpen(true),
    onResolveConflicts: () => setSheetConflicts(wizard.conflicts),
  };

  return (
    <Screen
      kind={openPreviousStep ? "stack" : "modal"}
      title={title}
      subtitle={t(`wizard.steps.${step}`)}
      onBack={openPreviousStep}
    >
      {step !== "duplicate" && <StepProgress step={step} />}
      <ScreenScrollView key={step} onRefresh={wizard.bookingsQuery.refetch}>
        <WizardNotices
          wizard={wizard}
          canStartOver={step !== "rules"}
          isStoredAsDraft={isStoredAsDraft}
        />
        {step === "duplicate" && sourceEvent && (
          <DuplicateStep sourceEvent={sourceEvent} {...stepProps} />
        )}
        {step === "details" && <DetailsStep {...stepProps} />}
        {step === "rules" && <RulesStep wizard={wizard} />}
      </ScreenScrollView>
      <WizardFooter
        step={step}
        wizard={wizard}
        submission={submission}
        onNext={() => void openNextStep()}
      />
      {sheetConflicts && wizard.timeRange && (
        <ConflictSheet
          wizard={wizard}
          timeRange={wizard.timeRange}
          conflicts={sheetConflicts}
          onPickDate={stepProps.onPickDate}
          onKeepDraft={isStoredAsDraft ? () => void submission.submitForm("saveDraft") : undefined}
          onClose={() => setSheetConflicts(null)}
        />
      )}
      {isDateSheetOpen && <DateSheet wizard={wizard} onClose={() => setIsDateSheetOpen(false)} />}
      <LeaveGuard
        hasChanges={wizard.hasChanges}
        onPreviousStep={openPreviousStep}
        onDiscard={wizard.discardChanges}
      />
    </Screen>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Calendar, Sheet } from "@/components";
import { getAthensDate } from "@/utils/athensTime";
import type { WizardState } from "./useEventWizard";

interface DateSheetProps {
  wizard: WizardState;
  onClose: () => void;
}

export const DateSheet = ({
  wizard: { form, values, now },
  onClose,
}: DateSheetProps): ReactElement => {
  const { t } = useTranslation();

  const selectDate = (date: string): void => {
    form.setValue("schedule", { ...values.schedule, date });
    onClose();
  };

  return (
    <Sheet title={t("wizard.details.date")} onClose={onClose}>
      <Calendar date={values.schedule.date} minDate={getAthensDate(now)} onChange={selectDate} />
    </Sheet>
  );
};

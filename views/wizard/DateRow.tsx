import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconCircle, InputError, ListRow } from "@/components";
import { useFormatter } from "@/utils/formatter";
import type { WizardState } from "./useEventWizard";

interface DateRowProps {
  wizard: WizardState;
  onPress: () => void;
}

export const DateRow = ({ wizard: { values, isInPast }, onPress }: DateRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();

  return (
    <ListRow
      leading={<IconCircle icon={CalendarDays} color={isInPast ? "error" : "accent"} />}
      title={formatLongDate(values.schedule.date)}
      subtitle={isInPast ? undefined : t("wizard.details.date")}
      onPress={onPress}
    >
      {isInPast && <InputError message={t("wizard.details.inPast")} />}
    </ListRow>
  );
};

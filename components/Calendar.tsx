import dayjs from "dayjs";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import DateTimePicker from "react-native-ui-datepicker";
import { Icon } from "./Icon";
import { MIN_TOUCH_SIZE, radii, typography, useTheme } from "./theme";

/** Every date is YYYY-MM-DD. */
interface CalendarProps {
  date?: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

const arrowStyle = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: "center",
  justifyContent: "center",
} as const;

export const Calendar = ({ onChange, ...dates }: CalendarProps): ReactElement => {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const label = { ...typography.body, color: colors.text };
  const headerLabel = { ...typography.rowTitle, color: colors.text };
  const selectedCell = { backgroundColor: colors.accent, borderRadius: radii.input };
  const selectedLabel = { ...typography.rowTitle, color: colors.onAccent };

  return (
    <DateTimePicker
      {...dates}
      mode="single"
      locale={i18n.language}
      firstDayOfWeek={1}
      weekdaysFormat="short"
      onChange={({ date }) => onChange(dayjs(date).format("YYYY-MM-DD"))}
      components={{ IconPrev: <Icon icon={ChevronLeft} />, IconNext: <Icon icon={ChevronRight} /> }}
      styles={{
        button_prev: arrowStyle,
        button_next: arrowStyle,
        month_selector_label: headerLabel,
        year_selector_label: headerLabel,
        weekday_label: { ...typography.badge, color: colors.textSecondary },
        day_label: label,
        month_label: label,
        year_label: label,
        today: { backgroundColor: colors.surface, borderRadius: radii.input },
        disabled: { opacity: 0.3 },
        selected: selectedCell,
        selected_month: selectedCell,
        selected_year: selectedCell,
        selected_label: selectedLabel,
        selected_month_label: selectedLabel,
        selected_year_label: selectedLabel,
      }}
    />
  );
};

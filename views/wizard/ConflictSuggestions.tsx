import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FieldPart, FieldPartBooking } from "@/api/schema";
import { ListGroup, ListRow, showSuccessToast } from "@/components";
import { type TimeSuggestion, suggestFreeParts, suggestFreeTime } from "@/models/bookingConflicts";
import type { TimeRange } from "@/models/schedule";
import { useFormatter } from "@/utils/formatter";
import type { WizardState } from "./useEventWizard";

export interface ConflictSuggestionsProps {
  wizard: WizardState;
  timeRange: TimeRange;
  conflicts: FieldPartBooking[];
  onPickDate: () => void;
  onClose: () => void;
}

/** The changes that end the conflict. A tap applies one to the form; it does not publish. */
export const ConflictSuggestions = ({
  wizard: { form, values, field, selectedParts, bookingsQuery, now },
  timeRange,
  conflicts,
  onPickDate,
  onClose,
}: ConflictSuggestionsProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatter();
  // The server may have named a conflict that the loaded bookings lack.
  const bookings = [...conflicts, ...(bookingsQuery.data ?? [])];
  const freeParts = suggestFreeParts(bookings, values.fieldPartIds, timeRange, field.parts);
  const freeTime = suggestFreeTime(bookings, values.fieldPartIds, values.schedule, now);
  const addsPart = freeParts.some((part) => !values.fieldPartIds.includes(part.id));

  const describeSlot = (
    range: TimeRange,
    parts: FieldPart[],
  ): { range: string; parts: string } => ({
    range: formatTimeRange(range.arrivalAt, range.endAt),
    parts: parts.map((part) => part.name).join(", "),
  });

  const applyFreeParts = (): void => {
    form.setValue(
      "fieldPartIds",
      freeParts.map((part) => part.id),
    );
    showSuccessToast(t("wizard.conflict.applied", describeSlot(timeRange, freeParts)));
    onClose();
  };

  const applyFreeTime = ({ scheduleForm, range }: TimeSuggestion): void => {
    form.setValue("schedule", scheduleForm);
    showSuccessToast(t("wizard.conflict.applied", describeSlot(range, selectedParts)));
    onClose();
  };

  const pickAnotherDate = (): void => {
    onClose();
    onPickDate();
  };

  if (!bookingsQuery.data || (freeParts.length === 0 && !freeTime)) {
    return (
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t("wizard.conflict.changeDate")}
          subtitle={t(
            bookingsQuery.data ? "wizard.conflict.noSuggestion" : "wizard.bookings.checkFailed",
          )}
          onPress={pickAnotherDate}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {freeParts.length > 0 && (
        <ListRow
          icon={MapIcon}
          title={t(
            addsPart ? "wizard.conflict.useParts" : "wizard.conflict.useOnlyParts",
            describeSlot(timeRange, freeParts),
          )}
          subtitle={t("wizard.conflict.freeDuring", describeSlot(timeRange, freeParts))}
          onPress={applyFreeParts}
        />
      )}
      {freeTime && (
        <ListRow
          icon={Clock}
          title={t(
            freeTime.shiftMinutes > 0
              ? "wizard.conflict.startLater"
              : "wizard.conflict.startEarlier",
            {
              duration: formatDuration(Math.abs(freeTime.shiftMinutes) * 60_000),
            },
          )}
          subtitle={t("wizard.conflict.slot", describeSlot(freeTime.range, selectedParts))}
          onPress={() => applyFreeTime(freeTime)}
        />
      )}
    </ListGroup>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Event } from "@/api/schema";
import { Chip, ChipRow, Column, ListGroup, radii } from "@/components";
import { parseCapacity, parseFeeCents } from "@/models/eventForm";
import { getNextWeeklyDate } from "@/models/scheduleForm";
import { addDays } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { EventBanner } from "@/views/event/EventBanner";
import { DateRow } from "./DateRow";
import type { DetailsStepProps } from "./DetailsStep";
import { FieldPartsSection } from "./FieldPartsSection";
import { ScheduleSection } from "./ScheduleSection";

const WEEKLY_DAY_OFFSETS = [0, 7, 14, 21];

/** The date, parts and times of a copy of `sourceEvent`; its other properties need no review. */
export const DuplicateStep = ({
  sourceEvent,
  wizard,
  onPickDate,
  onResolveConflicts,
}: DetailsStepProps & { sourceEvent: Event }): ReactElement => {
  const { t } = useTranslation();
  const { formatFee, formatShortDate } = useFormatter();
  const { form, values, field, selectedParts, now } = wizard;
  const firstDate = getNextWeeklyDate(sourceEvent.date, now);
  const weeklyDates = WEEKLY_DAY_OFFSETS.map((dayOffset) => addDays(firstDate, dayOffset));
  const capacityText = t("wizard.details.capacitySummary", {
    count: parseCapacity(values.capacity),
  });

  return (
    <>
      <View style={{ overflow: "hidden", borderRadius: radii.group }}>
        <EventBanner
          event={{
            ...sourceEvent,
            title: values.title,
            fieldId: field.id,
            field,
            fieldParts: selectedParts,
          }}
          overline={`${capacityText} · ${formatFee(parseFeeCents(values.fee))}`}
        />
      </View>
      <Column gap="xs">
        <ListGroup>
          <DateRow wizard={wizard} onPress={onPickDate} />
        </ListGroup>
        <ChipRow>
          {weeklyDates.map((date) => (
            <Chip
              key={date}
              role="radio"
              title={formatShortDate(date)}
              isSelected={date === values.schedule.date}
              onPress={() => form.setValue("schedule", { ...values.schedule, date })}
            />
          ))}
        </ChipRow>
      </Column>
      <FieldPartsSection wizard={wizard} onResolveConflicts={onResolveConflicts} />
      <ScheduleSection wizard={wizard} />
    </>
  );
};

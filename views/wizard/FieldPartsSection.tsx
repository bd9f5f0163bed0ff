import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FieldPart } from "@/api/schema";
import { Chip, InputError, ListGroup, Row, Section, spacing } from "@/components";
import { listOverlaps } from "@/models/bookingConflicts";
import { createTimeAxis, getWidthFraction } from "@/models/timeAxis";
import { useFormatter } from "@/utils/formatter";
import { AvailabilityStatus } from "./AvailabilityStatus";
import { BookingChart, type ChartBar, type ChartRow } from "./BookingChart";
import type { WizardState } from "./useEventWizard";

/** The chart of a field with more parts leaves out those that are neither selected nor booked. */
const MAX_FULL_CHART_PART_COUNT = 6;

const PartBookingsChart = ({ wizard }: { wizard: WizardState }): ReactElement => {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const { values, field, timeRange, bookingsQuery } = wizard;
  const axis = createTimeAxis(values.schedule.date, timeRange, bookingsQuery.data ?? []);
  const visibleBookings =
    bookingsQuery.data?.filter((booking) => getWidthFraction(axis, booking) > 0) ?? [];

  const buildRow = (part: FieldPart): ChartRow => {
    const bookings = visibleBookings.filter((booking) => booking.fieldPartId === part.id);
    const eventRange = values.fieldPartIds.includes(part.id) ? timeRange : null;
    const entries = eventRange
      ? [...bookings, { ...eventRange, title: t("wizard.bookings.thisEvent") }]
      : bookings;
    const bars: ChartBar[] = bookings.map((range) => ({
      kind: "booking",
      range,
      title: t("wizard.bookings.booked"),
    }));
    if (eventRange) {
      bars.push({ kind: "event", range: eventRange, title: t("wizard.bookings.thisEvent") });
    }
    return {
      label: part.name,
      description: entries
        .map(({ title, arrivalAt, endAt }) => `${title} ${formatTimeRange(arrivalAt, endAt)}`)
        .join(", "),
      bars,
      overlaps: eventRange ? listOverlaps(bookings, eventRange) : [],
    };
  };

  const rows = field.parts
    .map(buildRow)
    .filter((row) => field.parts.length <= MAX_FULL_CHART_PART_COUNT || row.bars.length > 0);
  return <BookingChart axis={axis} rows={rows} />;
};

interface FieldPartsSectionProps {
  wizard: WizardState;
  onResolveConflicts: () => void;
}

export const FieldPartsSection = ({
  wizard,
  onResolveConflicts,
}: FieldPartsSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { form, field } = wizard;
  const { fieldPartIds, schedule } = wizard.values;

  const togglePart = (partId: string): void =>
    form.setValue(
      "fieldPartIds",
      fieldPartIds.includes(partId)
        ? fieldPartIds.filter((id) => id !== partId)
        : [...fieldPartIds, partId],
    );

  return (
    <Section title={t("wizard.details.parts")} caption={formatLongDate(schedule.date)}>
      <Row wrap style={{ columnGap: spacing.sm, marginVertical: -spacing.xs }}>
        {field.parts.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            icon={fieldPartIds.includes(id) ? Check : undefined}
            isSelected={fieldPartIds.includes(id)}
            onPress={() => togglePart(id)}
          />
        ))}
      </Row>
      {fieldPartIds.length === 0 && <InputError message={t("wizard.details.noParts")} />}
      <ListGroup>
        <PartBookingsChart wizard={wizard} />
        <AvailabilityStatus wizard={wizard} onResolve={onResolveConflicts} />
      </ListGroup>
    </Section>
  );
};

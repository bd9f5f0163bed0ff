import type { ReactElement } from "react";
import { Row, Text, spacing } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";

/** The heading of the events on `date` (YYYY-MM-DD). */
export const DayHeader = ({ date }: { date: string }): ReactElement => {
  const { formatDayName, formatPattern, formatShortDate } = useFormatter();
  const dayName = formatDayName(date, useNow());
  const weekday = formatPattern(date, "dddd");

  return (
    <Row
      accessible
      role="heading"
      gap="sm"
      align="baseline"
      style={{ paddingTop: spacing.sm, paddingBottom: 10 }}
    >
      <Text variant="rowTitle">{dayName}</Text>
      <Text color="textSecondary">
        {dayName === weekday ? formatShortDate(date) : `${weekday} ${formatShortDate(date)}`}
      </Text>
    </Row>
  );
};

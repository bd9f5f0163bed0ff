import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type ColorName, Column, Row, Text, radii, useTheme } from "@/components";
import type { TimeRange } from "@/models/schedule";
import { type TimeAxis, getAxisFraction } from "@/models/timeAxis";
import { addDays } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { formatTwoDigits } from "@/utils/parseTime";

/** A bar narrower than this fraction of the axis has no room for a title. */
const MIN_TITLED_FRACTION = 0.3;

const barColors = {
  booking: { background: "border", foreground: "text" },
  event: { background: "accent", foreground: "onAccent" },
  overlap: { background: "error", foreground: "background" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ChartBar {
  kind: keyof typeof barColors;
  range: TimeRange;
  title?: string;
}

export interface ChartRow {
  label: string;
  /** Read by screen readers in place of the bars. */
  description: string;
  /** Later bars cover earlier ones. */
  bars: ChartBar[];
  /** Drawn over `bars`, which then lose the titles that an overlap would cover. */
  overlaps: TimeRange[];
}

const Bar = ({ axis, kind, range, title }: ChartBar & { axis: TimeAxis }): ReactElement => {
  const { colors } = useTheme();
  const { background, foreground } = barColors[kind];
  const startFraction = getAxisFraction(axis, range.arrivalAt);
  const widthFraction = getAxisFraction(axis, range.endAt) - startFraction;

  return (
    <View
      style={[
        styles.bar,
        {
          left: `${startFraction * 100}%`,
          width: `${widthFraction * 100}%`,
          backgroundColor: colors[background],
        },
      ]}
    >
      {widthFraction >= MIN_TITLED_FRACTION && (
        <Text variant="badge" color={foreground} align="center" numberOfLines={1}>
          {title}
        </Text>
      )}
    </View>
  );
};

const Ticks = ({ axis }: { axis: TimeAxis }): ReactElement => {
  const { formatPattern } = useFormatter();
  const showsWeekdays = axis.endHour - axis.startHour >= 24;

  return (
    <Row flex justify="space-between">
      {axis.tickHours.map((hour) => (
        <Column key={hour} align="center">
          <Text variant="badge" weight="regular" color="textSecondary">
            {formatTwoDigits(hour % 24)}
          </Text>
          {showsWeekdays && (
            <Text variant="badge" weight="regular" color="textSecondary">
              {formatPattern(addDays(axis.date, Math.floor(hour / 24)), "ddd")}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
};

export const BookingChart = ({
  axis,
  rows,
}: {
  axis: TimeAxis;
  rows: ChartRow[];
}): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column style={styles.chart}>
      {rows.map(({ label, description, bars, overlaps }, rowIndex) => (
        <Row key={rowIndex} accessible role="img" aria-label={`${label}: ${description}`} gap="sm">
          <Text variant="caption" color="text" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.background }]}>
            {bars.map((bar, barIndex) => (
              <Bar
                key={barIndex}
                axis={axis}
                {...bar}
                title={overlaps.length === 0 ? bar.title : undefined}
              />
            ))}
            {overlaps.map((range, overlapIndex) => (
              <Bar
                key={overlapIndex}
                axis={axis}
                kind="overlap"
                range={range}
                title={t("wizard.bookings.overlap")}
              />
            ))}
          </View>
        </Row>
      ))}
      <Row aria-hidden gap="sm">
        <View style={styles.label} />
        <Ticks axis={axis} />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 6, paddingHorizontal: 14, paddingTop: 14, paddingBottom: 10 },
  label: { width: 80, flexShrink: 0 },
  track: { flex: 1, height: 28, overflow: "hidden", borderRadius: radii.badge },
  bar: {
    position: "absolute",
    top: 0,
    bottom: 0,
    justifyContent: "center",
    borderRadius: radii.badge,
  },
});

import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Column, Icon, Row, Text, radii, useTheme } from "@/components";
import type { TimeRange } from "@/models/schedule";
import { type TimeAxis, getAxisFraction, getWidthFraction } from "@/models/timeAxis";
import { addDays } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { formatTwoDigits } from "@/utils/parseTime";

// The fractions of the axis that a bar needs for its content on a 320-point screen.
const MIN_TITLE_FRACTION = 0.35;
const MIN_ICON_FRACTION = 0.1;
const TICK_WIDTH = 28;

export interface ChartBar {
  kind: "booking" | "event";
  range: TimeRange;
  title?: string;
}

export interface ChartRow {
  label: string;
  /** Read by screen readers in place of the bars. */
  description: string;
  bars: ChartBar[];
  /** Drawn over `bars`, which then have no titles, since an overlap could cover them. */
  overlaps: TimeRange[];
}

const getBarPosition = (axis: TimeAxis, range: TimeRange): ViewStyle => ({
  left: `${getAxisFraction(axis, range.arrivalAt) * 100}%`,
  width: `${getWidthFraction(axis, range) * 100}%`,
});

const Bar = ({ axis, kind, range, title }: ChartBar & { axis: TimeAxis }): ReactElement => {
  const { colors } = useTheme();
  const colorStyle =
    kind === "event"
      ? { backgroundColor: colors.accent }
      : { backgroundColor: colors.border, borderColor: colors.textSecondary, borderWidth: 1 };

  return (
    <View style={[styles.bar, styles.rounded, getBarPosition(axis, range), colorStyle]}>
      {getWidthFraction(axis, range) >= MIN_TITLE_FRACTION && (
        <Text variant="badge" color={kind === "event" ? "onAccent" : "text"} numberOfLines={1}>
          {title}
        </Text>
      )}
    </View>
  );
};

const Overlap = ({ axis, range }: { axis: TimeAxis; range: TimeRange }): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, getBarPosition(axis, range), { backgroundColor: colors.error }]}>
      {getWidthFraction(axis, range) >= MIN_ICON_FRACTION && (
        <Icon icon={TriangleAlert} color="background" size={14} />
      )}
    </View>
  );
};

const Ticks = ({ axis }: { axis: TimeAxis }): ReactElement => {
  const { formatPattern } = useFormatter();
  const showsWeekdays = axis.endHour - axis.startHour >= 24;

  return (
    <Row flex justify="space-between" style={styles.ticks}>
      {axis.tickHours.map((hour) => (
        <Column key={hour} align="center" style={styles.tick}>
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

interface BookingChartProps {
  axis: TimeAxis;
  rows: ChartRow[];
}

export const BookingChart = ({ axis, rows }: BookingChartProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column style={styles.chart}>
      {rows.map(({ label, description, bars, overlaps }, rowIndex) => (
        <Row key={rowIndex} accessible role="img" aria-label={`${label}: ${description}`} gap="sm">
          <Text variant="caption" color="text" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <View style={[styles.track, styles.rounded, { backgroundColor: colors.background }]}>
            {bars.map((bar, index) => (
              <Bar
                key={index}
                axis={axis}
                {...bar}
                title={overlaps.length === 0 ? bar.title : undefined}
              />
            ))}
            {overlaps.map((range, index) => (
              <Overlap key={index} axis={axis} range={range} />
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
  chart: { gap: 6, padding: 14, paddingRight: 18, paddingBottom: 10 },
  label: { width: 80, flexShrink: 0 },
  track: { flex: 1, height: 28, overflow: "hidden" },
  bar: { position: "absolute", top: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
  rounded: { borderRadius: radii.badge },
  ticks: { marginHorizontal: -TICK_WIDTH / 2 },
  tick: { minWidth: TICK_WIDTH },
});

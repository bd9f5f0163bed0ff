import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { WeatherDay } from "@/api/schema";
import { ListGroup, Row, Text, radii, useTheme } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { RainProbability } from "./RainProbability";
import { WeatherIcon } from "./WeatherIcon";
import { formatTemperature } from "./weatherText";

interface TemperatureBarProps {
  day: WeatherDay;
  /** The temperatures of all days, whose extremes are the ends of the track. */
  temperatures: number[];
}

const TemperatureBar = ({ day, temperatures }: TemperatureBarProps): ReactElement => {
  const { colors } = useTheme();
  const { minTemperatureC: min, maxTemperatureC: max } = day;

  return (
    <Row aria-hidden style={[styles.bar, styles.track, { backgroundColor: colors.border }]}>
      {min !== undefined && max !== undefined && (
        <>
          <View style={{ flexGrow: min - Math.min(...temperatures) }} />
          <View style={[styles.bar, { flexGrow: max - min, backgroundColor: colors.accent }]} />
          <View style={{ flexGrow: Math.max(...temperatures) - max }} />
        </>
      )}
    </Row>
  );
};

interface DailyForecastListProps {
  days: WeatherDay[];
  today: string;
}

export const DailyForecastList = ({ days, today }: DailyForecastListProps): ReactElement => {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const temperatures = days
    .flatMap((day) => [day.minTemperatureC, day.maxTemperatureC])
    .filter((temperature) => temperature !== undefined);

  return (
    <View role="list" aria-label={t("weather.dailyForecast")}>
      <ListGroup>
        {days.map((day) => (
          <Row key={day.date} accessible role="listitem" gap="sm" style={styles.row}>
            <Text weight="semibold" style={styles.dayName}>
              {day.date === today ? t("common.today") : formatPattern(day.date, "ddd D")}
            </Text>
            <WeatherIcon condition={day.condition} />
            <View style={styles.rain}>
              <RainProbability percent={day.rainProbabilityPercent} />
            </View>
            <Text color="textSecondary" align="right" style={styles.temperature}>
              {formatTemperature(day.minTemperatureC)}
            </Text>
            <TemperatureBar day={day} temperatures={temperatures} />
            <Text weight="semibold" align="right" style={styles.temperature}>
              {formatTemperature(day.maxTemperatureC)}
            </Text>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9 },
  dayName: { minWidth: 60 },
  rain: { minWidth: 46 },
  temperature: { minWidth: 28 },
  track: { flex: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
});

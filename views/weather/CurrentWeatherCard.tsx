import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { FieldWeather, WeatherPoint } from "@/api/schema";
import { Column, ListGroup, Row, Text, spacing } from "@/components";
import { listRemainingHours } from "@/models/weather";
import { formatTime } from "@/utils/athensTime";
import { RainProbability } from "./RainProbability";
import { WeatherIcon } from "./WeatherIcon";
import { formatPercent, formatTemperature } from "./weatherText";

const CurrentConditions = ({ point }: { point: WeatherPoint }): ReactElement => {
  const { t } = useTranslation();
  const { windKmh, humidityPercent } = point;
  const details = [
    windKmh !== undefined && t("weather.wind", { speed: Math.round(windKmh) }),
    humidityPercent !== undefined &&
      t("weather.humidity", { percent: formatPercent(humidityPercent) }),
  ];

  return (
    <Row accessible gap="md" style={styles.current}>
      <WeatherIcon condition={point.condition} isNight={point.isNight} size={42} />
      <Text variant="display">{formatTemperature(point.temperatureC)}</Text>
      <Column flex>
        <Text weight="semibold">{t(`weather.conditions.${point.condition}`)}</Text>
        <Text variant="caption">{details.filter(Boolean).join(" · ")}</Text>
      </Column>
    </Row>
  );
};

interface CurrentWeatherCardProps {
  weather: FieldWeather;
  now: number;
}

/** The current conditions above the next 24 hours. */
export const CurrentWeatherCard = ({ weather, now }: CurrentWeatherCardProps): ReactElement => {
  const { t } = useTranslation();
  const hours = listRemainingHours(weather, now);

  return (
    <ListGroup>
      <CurrentConditions point={weather.current} />
      {hours.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row role="list" aria-label={t("weather.hourlyForecast")} style={styles.hours}>
            {hours.map((hour) => (
              <Column key={hour.time} accessible role="listitem" gap="xs" style={styles.hour}>
                <Text variant="caption">
                  {Date.parse(hour.time) <= now ? t("weather.now") : formatTime(hour.time)}
                </Text>
                <WeatherIcon condition={hour.condition} isNight={hour.isNight} />
                <Text weight="semibold">{formatTemperature(hour.temperatureC)}</Text>
                <RainProbability percent={hour.rainProbabilityPercent} />
              </Column>
            ))}
          </Row>
        </ScrollView>
      )}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  current: { paddingHorizontal: 14, paddingVertical: spacing.md },
  hours: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  hour: { alignItems: "center", minWidth: 54, paddingHorizontal: spacing.xs },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Event, WeatherDay } from "@/api/schema";
import { Card, Pressable, Row, SkeletonBlock, Text, radii, spacing } from "@/components";
import { getFirstForecastDate } from "@/models/weather";
import { useFormatter } from "@/utils/formatter";
import { WeatherIcon } from "./WeatherIcon";
import { fireDangerColors } from "./fireDangerColors";
import { useEventWeather } from "./useEventWeather";
import { formatPercent, formatTemperature } from "./weatherText";

const DaySummary = ({ day }: { day: WeatherDay }): ReactElement => {
  const { t } = useTranslation();
  const band = day.fireDanger?.band;

  return (
    <>
      <Row wrap style={styles.summary}>
        <WeatherIcon condition={day.condition} size={22} />
        <Text variant="section">{formatTemperature(day.maxTemperatureC)}</Text>
        {day.rainProbabilityPercent !== undefined && (
          <Text variant="caption">
            {t("weather.rainProbability", { percent: formatPercent(day.rainProbabilityPercent) })}
          </Text>
        )}
      </Row>
      <Row align="flex-start" style={styles.summary}>
        {band && <View style={[styles.dot, { backgroundColor: fireDangerColors[band].fill }]} />}
        <Text variant="caption" color="text">
          {t(`weather.bandSummaries.${band ?? "unavailable"}`)}
        </Text>
      </Row>
    </>
  );
};

/** The forecast for the day of `event`. It opens the whole forecast on Field Detail. */
export const EventWeatherCard = ({ event }: { event: Event }): ReactElement | null => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const weather = useEventWeather(event);

  if (weather.status === "hidden") {
    return null;
  }
  return (
    <Card flex>
      <Pressable onPress={() => router.navigate(`/fields/${event.fieldId}`)} style={styles.content}>
        <Text variant="caption">{t("weather.gameDay")}</Text>
        {weather.status === "loading" && <SkeletonBlock height={46} />}
        {weather.status === "unavailable" && (
          <Text weight="semibold">{t("weather.unavailable")}</Text>
        )}
        {weather.status === "tooEarly" && (
          <>
            <Text weight="semibold">{t("weather.tooEarly")}</Text>
            <Text variant="caption">
              {t("weather.availableFrom", {
                date: formatShortDate(getFirstForecastDate(event.date)),
              })}
            </Text>
          </>
        )}
        {weather.status === "available" && (
          <>
            <DaySummary day={weather.days[0]} />
            {weather.ageLabel && <Text variant="caption">{weather.ageLabel}</Text>}
            <Text variant="badge" weight="regular" color="textSecondary">
              {t("weather.shortCredit")}
            </Text>
          </>
        )}
      </Pressable>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs },
  summary: { columnGap: 6 },
  dot: { width: 9, height: 9, marginTop: 5, borderRadius: radii.pill },
});

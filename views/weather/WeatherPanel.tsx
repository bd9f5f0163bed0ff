import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFieldWeather } from "@/api/weather";
import { Column, Notice, Skeleton, SkeletonBlock, TextButton } from "@/components";
import { listRemainingDays } from "@/models/weather";
import { getAthensDate } from "@/utils/athensTime";
import { useNow } from "@/utils/useNow";
import { CurrentWeatherCard } from "./CurrentWeatherCard";
import { DailyForecastList } from "./DailyForecastList";
import { FireDangerCard } from "./FireDangerCard";
import { OpenMeteoCredit } from "./WeatherLinks";
import { useWeatherAgeLabel } from "./useWeatherAgeLabel";

export const WeatherPanel = ({ fieldId }: { fieldId: string }): ReactElement => {
  const { t } = useTranslation();
  const now = useNow();
  const weatherQuery = useFieldWeather(fieldId);
  const ageLabel = useWeatherAgeLabel(weatherQuery);
  const weather = weatherQuery.data;
  const days = weather ? listRemainingDays(weather, now) : [];
  const retryButton = (
    <TextButton
      title={t("common.retry")}
      disabled={weatherQuery.isFetching}
      onPress={() => void weatherQuery.refetch()}
    />
  );

  if (weatherQuery.isPending || (days.length === 0 && weatherQuery.isFetching)) {
    return (
      <Skeleton>
        <SkeletonBlock height={184} />
        <SkeletonBlock height={140} />
      </Skeleton>
    );
  }
  if (!weather || days.length === 0) {
    return <Notice icon={CloudOff} title={t("weather.unavailable")} action={retryButton} />;
  }
  return (
    <Column gap="md">
      {ageLabel && <Notice icon={Clock} message={ageLabel} action={retryButton} />}
      <CurrentWeatherCard weather={weather} now={now} />
      <FireDangerCard weather={weather} />
      <Column>
        <DailyForecastList days={days} today={getAthensDate(now)} />
        <OpenMeteoCredit />
      </Column>
    </Column>
  );
};

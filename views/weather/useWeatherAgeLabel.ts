import { useTranslation } from "react-i18next";
import type { FieldWeather } from "@/api/schema";
import type { QueryState } from "@/components";
import { isWeatherExpired } from "@/models/weather";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";

/** Returns "Updated 3 hours ago" when the forecast has expired or its refetch failed. */
export const useWeatherAgeLabel = ({ data, error }: QueryState<FieldWeather>): string | null => {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();

  return data && (error || isWeatherExpired(data, now))
    ? t("weather.updated", { age: formatAge(data.fetchedAt, now) })
    : null;
};

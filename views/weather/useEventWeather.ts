import type { Event, WeatherDay } from "@/api/schema";
import { useFieldWeather } from "@/api/weather";
import { getFirstForecastDate, listEventDays } from "@/models/weather";
import { getAthensDate } from "@/utils/athensTime";
import { useNow } from "@/utils/useNow";
import { useWeatherAgeLabel } from "./useWeatherAgeLabel";

type EventWeather =
  | { status: "hidden" | "tooEarly" | "loading" | "unavailable" }
  | { status: "available"; days: [WeatherDay, ...WeatherDay[]]; ageLabel: string | null };

/** Returns the forecast of the remaining days of `event`, or the reason that there is none. */
export const useEventWeather = (event: Event): EventWeather => {
  const now = useNow();
  const isOver = event.status === "cancelled" || now >= Date.parse(event.endAt);
  const isInForecastRange = getFirstForecastDate(event.date) <= getAthensDate(now);
  const weatherQuery = useFieldWeather(event.fieldId, !isOver && isInForecastRange);
  const ageLabel = useWeatherAgeLabel(weatherQuery);
  const weather = weatherQuery.data;
  const [firstDay, ...laterDays] = weather ? listEventDays(weather, event, now) : [];

  if (isOver) {
    return { status: "hidden" };
  }
  if (firstDay) {
    return { status: "available", days: [firstDay, ...laterDays], ageLabel };
  }
  // A current forecast that was fetched before midnight ends one day sooner.
  if (!isInForecastRange || (weather && !ageLabel)) {
    return { status: "tooEarly" };
  }
  return { status: weatherQuery.isPending || weatherQuery.isFetching ? "loading" : "unavailable" };
};

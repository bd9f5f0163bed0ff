import type { Event, FieldWeather, WeatherDay, WeatherPoint } from "@/api/schema";
import { addDays, getAthensDate } from "@/utils/athensTime";

const HOUR_MS = 3_600_000;
const FORECAST_DAY_COUNT = 10;

export const isWeatherExpired = (weather: FieldWeather, now: number): boolean =>
  now - Date.parse(weather.fetchedAt) >= HOUR_MS;

/** Returns the hours from the current one, which a cached `weather` may be behind. */
export const listRemainingHours = (weather: FieldWeather, now: number): WeatherPoint[] =>
  weather.hours.filter((hour) => Date.parse(hour.time) + HOUR_MS > now);

export const listRemainingDays = (weather: FieldWeather, now: number): WeatherDay[] =>
  weather.days.filter((day) => day.date >= getAthensDate(now));

/** Returns the first date on which the forecast covers `date`. Both are YYYY-MM-DD. */
export const getFirstForecastDate = (date: string): string => addDays(date, 1 - FORECAST_DAY_COUNT);

/** Returns the remaining days that `event` covers. An end at midnight does not cover the next day. */
export const listEventDays = (weather: FieldWeather, event: Event, now: number): WeatherDay[] => {
  const lastDate = getAthensDate(Date.parse(event.endAt) - 1);
  return listRemainingDays(weather, now).filter(
    ({ date }) => date >= event.date && date <= lastDate,
  );
};

export const hasHighFireDanger = ({ fireDanger }: WeatherDay): boolean =>
  fireDanger?.band === "high" || fireDanger?.band === "very_high";

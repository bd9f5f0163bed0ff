import "dayjs/locale/el";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type Instant, formatTime, getAthensWallClock, getDayOffset } from "./athensTime";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

// A Greek month after a day number is genitive, and dayjs has only the nominative.
const GREEK_GENITIVE_MONTHS = [
  "Ιανουαρίου",
  "Φεβρουαρίου",
  "Μαρτίου",
  "Απριλίου",
  "Μαΐου",
  "Ιουνίου",
  "Ιουλίου",
  "Αυγούστου",
  "Σεπτεμβρίου",
  "Οκτωβρίου",
  "Νοεμβρίου",
  "Δεκεμβρίου",
];

/** Formats in one language and in Athens time. A YYYY-MM-DD date is also a valid `instant`. */
export interface Formatter {
  /** Formats with a dayjs `pattern`. */
  formatPattern: (instant: Instant, pattern: string) => string;
  /** "Sunday 10 January", with the year when it is not the current one. */
  formatLongDate: (instant: Instant) => string;
  /** "10 Jan", with the year when it is not the current one. */
  formatShortDate: (instant: Instant) => string;
  /** "10 Jan, 08:30" */
  formatDateTime: (instant: Instant) => string;
  /** "Today", "Tomorrow" or the weekday. */
  formatDayName: (instant: Instant, now: Instant) => string;
  /** "22:00–06:00 +1 day" */
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** "4 h 30 min" */
  formatDuration: (durationMs: number) => string;
  /** "12 min ago" */
  formatAge: (instant: Instant, now: number) => string;
  /** "€12.50" or "Free" */
  formatFee: (feeCents: number) => string;
  /** "24 km" */
  formatDistance: (distanceKm: number) => string;
}

export const createFormatter = (t: TFunction, language: string): Formatter => {
  // The date picker changes the global dayjs locale, so each call names its own.
  const formatPattern = (instant: Instant, pattern: string): string =>
    getAthensWallClock(instant).locale(language).format(pattern);

  const formatDate = (instant: Instant, pattern: string): string => {
    const isCurrentYear =
      getAthensWallClock(instant).year() === getAthensWallClock(Date.now()).year();
    return formatPattern(instant, isCurrentYear ? pattern : `${pattern} YYYY`);
  };

  return {
    formatPattern,
    formatLongDate: (instant) => {
      const greekMonth = GREEK_GENITIVE_MONTHS[getAthensWallClock(instant).month()];
      return formatDate(instant, language === "el" ? `dddd D [${greekMonth}]` : "dddd D MMMM");
    },
    formatShortDate: (instant) => formatDate(instant, "D MMM"),
    formatDateTime: (instant) => `${formatDate(instant, "D MMM")}, ${formatTime(instant)}`,
    formatDayName: (instant, now) =>
      [t("common.today"), t("common.tomorrow")][getDayOffset(now, instant)] ??
      formatPattern(instant, "dddd"),
    formatTimeRange: (start, end) => {
      const range = `${formatTime(start)}–${formatTime(end)}`;
      const dayOffset = getDayOffset(start, end);
      return dayOffset > 0 ? `${range} ${t("common.dayOffset", { count: dayOffset })}` : range;
    },
    formatDuration: (durationMs) => {
      const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
      const hours = t("common.hours", { value: Math.floor(totalMinutes / 60) });
      const minutes = t("common.minutes", { value: totalMinutes % 60 });
      if (totalMinutes < 60) {
        return minutes;
      }
      return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    formatAge: (instant, now) => {
      const ageMs = now - new Date(instant).getTime();
      if (ageMs >= DAY_MS) {
        return t("common.daysAgo", { count: Math.floor(ageMs / DAY_MS) });
      }
      if (ageMs >= HOUR_MS) {
        return t("common.hoursAgo", { count: Math.floor(ageMs / HOUR_MS) });
      }
      if (ageMs >= MINUTE_MS) {
        return t("common.minutesAgo", { count: Math.floor(ageMs / MINUTE_MS) });
      }
      return t("common.justNow");
    },
    formatFee: (feeCents) =>
      feeCents === 0 ? t("common.free") : `€${(feeCents / 100).toFixed(2)}`,
    formatDistance: (distanceKm) =>
      t("common.kilometers", { value: Math.max(1, Math.round(distanceKm)) }),
  };
};

export const useFormatter = (): Formatter => {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
};

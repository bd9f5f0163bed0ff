import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** An RFC 3339 string or milliseconds since the Unix epoch. */
export type Instant = string | number;

const DATE_FORMAT = "YYYY-MM-DD";
const SUMMER_OFFSET_HOURS = 3;
const WINTER_OFFSET_HOURS = 2;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a 31-day month, when the EU changes its clocks. */
const getClockChangeMs = (year: number, monthIndex: number): number => {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
};

// dayjs's timezone plugin needs Intl.DateTimeFormat.formatToParts, which Hermes gets wrong on iOS.
const getOffsetHours = (time: Dayjs): number => {
  const isSummer =
    time.valueOf() >= getClockChangeMs(time.year(), MARCH_INDEX) &&
    time.valueOf() < getClockChangeMs(time.year(), OCTOBER_INDEX);
  return isSummer ? SUMMER_OFFSET_HOURS : WINTER_OFFSET_HOURS;
};

/** Returns a UTC-mode Dayjs whose date and time are those of a clock in Athens at `instant`. */
export const getAthensWallClock = (instant: Instant): Dayjs => {
  const time = dayjs.utc(instant);
  return time.add(getOffsetHours(time), "hour");
};

/** Returns the Athens date of `instant` as YYYY-MM-DD. */
export const getAthensDate = (instant: Instant): string =>
  getAthensWallClock(instant).format(DATE_FORMAT);

/** Returns the Athens time of `instant` as HH:mm. */
export const formatTime = (instant: Instant): string => getAthensWallClock(instant).format("HH:mm");

/**
 * Returns the RFC 3339 instant of `time` (HH:mm) on `date` (YYYY-MM-DD) in Athens. A time that
 * occurs twice gives its first occurrence, and one that the spring clock change skips gives null.
 */
export const convertAthensTimeToInstant = (date: string, time: string): string | null => {
  for (const offsetHours of [SUMMER_OFFSET_HOURS, WINTER_OFFSET_HOURS]) {
    const candidate = dayjs.utc(`${date}T${time}`).subtract(offsetHours, "hour");
    if (getOffsetHours(candidate) === offsetHours) {
      return candidate.toISOString();
    }
  }
  return null;
};

/** Adds `dayCount` to `date` (YYYY-MM-DD). */
export const addDays = (date: string, dayCount: number): string =>
  dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);

/** Returns how many Athens dates `to` is after `from`. */
export const getDayOffset = (from: Instant, to: Instant): number =>
  dayjs.utc(getAthensDate(to)).diff(dayjs.utc(getAthensDate(from)), "day");

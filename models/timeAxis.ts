import { type TimeRange, getMinuteOffset } from "./schedule";

const DEFAULT_START_HOUR = 6;
const DEFAULT_END_HOUR = 22;
const INTERVAL_COUNT = 4;

/** The horizontal axis of a booking chart. Hours count from 00:00 on `date` and may exceed 24. */
export interface TimeAxis {
  date: string;
  startHour: number;
  endHour: number;
  tickHours: number[];
}

const getHourOffset = (date: string, instant: string): number =>
  getMinuteOffset(date, instant) / 60;

/** Returns an axis that covers the daytime, all of `eventRange`, and `bookings` within `date`. */
export const createTimeAxis = (
  date: string,
  eventRange: TimeRange | null,
  bookings: readonly TimeRange[],
): TimeAxis => {
  const listHours = (range: TimeRange): number[] => [
    getHourOffset(date, range.arrivalAt),
    getHourOffset(date, range.endAt),
  ];
  const bookingHours = bookings
    .filter(
      ({ arrivalAt, endAt }) =>
        getHourOffset(date, arrivalAt) < 24 && getHourOffset(date, endAt) > 0,
    )
    .flatMap(listHours)
    .map((hour) => Math.min(Math.max(hour, 0), 24));
  const hours = [...bookingHours, ...(eventRange ? listHours(eventRange) : [])];
  const startHour = Math.floor(Math.min(DEFAULT_START_HOUR, ...hours));
  const stepHours = Math.ceil((Math.max(DEFAULT_END_HOUR, ...hours) - startHour) / INTERVAL_COUNT);

  return {
    date,
    startHour,
    endHour: startHour + INTERVAL_COUNT * stepHours,
    tickHours: Array.from(
      { length: INTERVAL_COUNT + 1 },
      (_, index) => startHour + index * stepHours,
    ),
  };
};

/** Returns the position of `instant` on `axis`, clamped from 0 to 1. */
export const getAxisFraction = ({ date, startHour, endHour }: TimeAxis, instant: string): number =>
  Math.min(Math.max((getHourOffset(date, instant) - startHour) / (endHour - startHour), 0), 1);

/** Returns the fraction of `axis` that `range` covers. */
export const getWidthFraction = (axis: TimeAxis, range: TimeRange): number =>
  getAxisFraction(axis, range.endAt) - getAxisFraction(axis, range.arrivalAt);

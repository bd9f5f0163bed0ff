export type TimeError = "invalid" | "ambiguous" | "outOfRange";

type ParsedTime =
  { minuteOfDay: number; error?: never } | { minuteOfDay?: never; error: TimeError };

/** Hours, then optional minutes with or without a separator, then an optional period of the day. */
const TIME =
  /^(\d{1,2}?)(?:(?: ?[:.,h] ?| )(\d{1,2})(?::00)?|(\d{2})|[:.,h])? ?([ap]\.?m|[πμ]\.?μ)?\.?$/;

/** Parses a time of day such as "9", "930", "9.30", "09:30" or "9:30 pm". "9.3" is ambiguous. */
export const parseTime = (text: string): ParsedTime => {
  const match = TIME.exec(text.trim().replace(/\s+/g, " ").toLowerCase());
  if (!match) {
    return { error: "invalid" };
  }
  const [, hourText, separatedMinuteText, adjacentMinuteText, period] = match;
  if (separatedMinuteText?.length === 1) {
    return { error: "ambiguous" };
  }
  const hour = Number(hourText);
  const minute = Number(separatedMinuteText ?? adjacentMinuteText ?? 0);
  if (hour > (period ? 12 : 23) || minute > 59) {
    return { error: "outOfRange" };
  }
  if (!period) {
    return { minuteOfDay: hour * 60 + minute };
  }
  const isAfterNoon = period.startsWith("p") || period.startsWith("μ");
  return { minuteOfDay: ((hour % 12) + (isAfterNoon ? 12 : 0)) * 60 + minute };
};

export const formatTwoDigits = (value: number): string => String(value).padStart(2, "0");

/** Returns `minuteOfDay`, from 0 to 1439, as HH:mm. */
export const formatMinuteOfDay = (minuteOfDay: number): string =>
  `${formatTwoDigits(Math.floor(minuteOfDay / 60))}:${formatTwoDigits(minuteOfDay % 60)}`;

/** Returns `text` as HH:mm, or unchanged when it is not a time. */
export const normalizeTime = (text: string): string => {
  const { minuteOfDay, error } = parseTime(text);
  return error ? text : formatMinuteOfDay(minuteOfDay);
};

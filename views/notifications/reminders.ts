import type { TFunction } from "i18next";
import type { PlayerRegistration } from "@/api/schema";
import type { ScheduledNotification } from "@/device/notifications";
import { formatEventLocation } from "@/models/event";
import { addDays, convertAthensTimeToInstant, formatTime } from "@/utils/athensTime";

const EVENING_TIME = "20:00";
const DEPARTURE_OFFSET_MS = 2 * 3_600_000;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

const buildTicketReminders = (
  t: TFunction,
  { id, event }: PlayerRegistration,
): ScheduledNotification[] => {
  const buildReminder = (
    name: "previousEvening" | "departure",
    displayAt: number,
  ): ScheduledNotification => ({
    id: `${name}-${id}`,
    channel: "reminder",
    title: t(`notifications.reminders.${name}`, { title: event.title }),
    body: t("notifications.reminders.body", {
      time: formatTime(event.arrivalAt),
      location: formatEventLocation(event),
    }),
    target: { path: `/tickets/${id}` },
    displayAt,
  });
  const previousEvening = convertAthensTimeToInstant(addDays(event.date, -1), EVENING_TIME);

  return [
    ...(previousEvening ? [buildReminder("previousEvening", Date.parse(previousEvening))] : []),
    buildReminder("departure", Date.parse(event.arrivalAt) - DEPARTURE_OFFSET_MS),
  ];
};

/** Returns the reminders after `now` for the valid tickets among `registrations`, soonest first. */
export const buildReminders = (
  t: TFunction,
  registrations: PlayerRegistration[],
  now: number,
): ScheduledNotification[] =>
  registrations
    .filter(({ status, event }) => status === "approved" && event.status === "published")
    .flatMap((registration) => buildTicketReminders(t, registration))
    .filter(({ displayAt }) => displayAt > now)
    .sort((first, second) => first.displayAt - second.displayAt)
    .slice(0, MAX_REMINDER_COUNT);

import type { Notification } from "@/api/schema";
import { buildEvent, buildRegistration } from "./builders";

export const buildNotification = (overrides: Partial<Notification> = {}): Notification => ({
  id: "notification-1",
  userId: "user-1",
  kind: "approval",
  payload: { type: "event_changed", eventId: "event-1", registrationId: "registration-1" },
  title: "Event changed",
  body: "Arrival: 08:30 → 09:30",
  createdAt: "2027-01-09T09:00:00Z",
  ...overrides,
});

export const buildApprovedTicket = (eventOverrides = {}) => ({
  ...buildRegistration({ status: "approved", bookingCode: "K7MXP4TR9H" }),
  event: buildEvent(eventOverrides),
});

import { buildNotification } from "@/test/notificationBuilders";
import { getNotificationTarget } from "./notificationTarget";

const eventIds = { eventId: "event-1", registrationId: "registration-1" };

test.each([
  ["registration_approved", "/tickets/registration-1", eventIds],
  ["registration_promoted", "/tickets/registration-1", eventIds],
  ["booking_code_reissued", "/tickets/registration-1", eventIds],
  ["registration_approved", "/events/event-1", { eventId: "event-1" }],
  ["registration_rejected", "/events/event-1", eventIds],
  ["registered_by_team", "/events/event-1", { ...eventIds, teamId: "team-1" }],
  ["team_invitation", "/teams/team-1", { teamId: "team-1" }],
  ["join_requested", "/teams/team-1/members", { teamId: "team-1" }],
])("%s opens %s", (type, expectedPath, ids) => {
  const notification = buildNotification({ payload: { type, ...ids } });

  expect(getNotificationTarget(notification).path).toBe(expectedPath);
});

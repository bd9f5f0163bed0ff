import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";
import { clearSession } from "@/api/account";
import { buildEvent, buildUser } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { buildApprovedTicket, buildNotification } from "@/test/notificationBuilders";
import { renderApp } from "@/test/renderApp";

const EVENT_ROUTE = "GET /events/{eventId}";
const registrationUpdate = { type: "registration.updated", eventId: "event-1" };

const advanceTime = (durationMs, action = () => undefined) =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });

const emitMessage = (services, message, durationMs = 10) =>
  advanceTime(durationMs, () => services.notifications.emitMessage(message));

const renderWithTicket = async (url, options = {}) => {
  const api = new FakeApi()
    .setResponse(EVENT_ROUTE, buildEvent())
    .setResponse("GET /me/registrations", { items: [buildApprovedTicket()] })
    .setResponse("GET /me/notifications", { items: [] });
  const result = await renderApp(url, { api, ...options });
  await advanceTime(10);
  return result;
};

const getSchedule = (services) => services.notifications.replaceSchedule.mock.lastCall[0];

test("2,000 messages cause one refetch at once and one after the burst", async () => {
  const { api, services } = await renderWithTicket("/settings");
  const countRequests = () => api.listRequests("GET /me/registrations").length;
  const initialCount = countRequests();

  await advanceTime(10, async () => {
    for (let index = 0; index < 2000; index++) {
      services.notifications.emitMessage(registrationUpdate);
      await Promise.resolve();
    }
  });
  expect(countRequests()).toBe(initialCount + 1);

  await advanceTime(5000);
  expect(countRequests()).toBe(initialCount + 2);
});

test("a change during the first fetch of a screen is not lost", async () => {
  const api = new FakeApi().setResponse(
    EVENT_ROUTE,
    () => new Promise((resolve) => setTimeout(() => resolve(buildEvent()), 100)),
  );
  const { services } = await renderApp("/events/event-1", { api });
  await advanceTime(10);
  api.setResponse(EVENT_ROUTE, buildEvent({ title: "Night Raid" }));

  await emitMessage(services, { type: "event.updated", eventId: "event-1" }, 200);

  expect(screen.getByRole("heading", { name: "Night Raid" })).toBeOnTheScreen();
});

test("a broadcast about an unrelated event refetches no tickets", async () => {
  const { api, services } = await renderWithTicket("/settings");

  await emitMessage(services, { type: "event.cancelled", eventId: "event-2" }, 5000);

  expect(api.listRequests("GET /me/registrations")).toHaveLength(1);
});

test("a notification that was missed is displayed after reconnecting", async () => {
  const { api, services } = await renderWithTicket("/settings");
  api.setResponse("GET /me/notifications", { items: [buildNotification()] });

  await emitMessage(services, { type: "subscription.started" });

  expect(services.notifications.displayNotification).toHaveBeenCalledWith({
    id: "notification-1",
    channel: "approval",
    title: "Event changed",
    body: "Arrival: 08:30 → 09:30",
    target: { path: "/events/event-1", notificationId: "notification-1" },
  });
});

test.each([
  ["the foreground", (value) => focusManager.setFocused(value)],
  ["the network", (value) => onlineManager.setOnline(value)],
])("returning to %s replaces the connection", async (_, setAvailable) => {
  const { services } = await renderWithTicket("/settings");
  const { register, unregister } = services.notifications.pushGateway;

  await advanceTime(10, () => setAvailable(false));
  await advanceTime(10, () => setAvailable(true));

  expect(unregister).toHaveBeenCalledTimes(1);
  expect(register.mock.calls).toEqual([["test-token"], ["test-token"]]);
});

const launchFromNotification = () => {
  const services = createFakeServices();
  services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener({ path: "/events/event-1", notificationId: "notification-1" });
    return jest.fn();
  });

  return renderWithTicket("/", { services });
};

test("the tap that launched the app opens its screen", async () => {
  await launchFromNotification();

  expect(screen).toHavePathname("/events/event-1");
});

test("the tap that launched the app marks its notification as read", async () => {
  const { api } = await launchFromNotification();

  expect(api.listRequests("POST /notifications/{notificationId}/read")).toHaveLength(1);
});

test("reminders follow an edit of the event", async () => {
  const { api, services } = await renderWithTicket("/settings");
  const movedTicket = buildApprovedTicket({ arrivalAt: "2027-01-17T07:00:00Z" });
  api.setResponse("GET /me/registrations", { items: [movedTicket] });

  await emitMessage(services, { type: "event.updated", eventId: "event-1" });

  expect(getSchedule(services).at(-1).displayAt).toBe(Date.parse("2027-01-17T05:00:00Z"));
});

test("the approvals toggle also turns reminders off", async () => {
  const user = buildUser({ notifyApprovals: false });

  const { services } = await renderWithTicket("/settings", { user });

  expect(getSchedule(services)).toEqual([]);
});

test("signing out clears the notifications of the account", async () => {
  const { services } = await renderWithTicket("/settings");

  await advanceTime(10, () => clearSession(services.tokenStorage));

  expect(services.notifications.clearAllNotifications).toHaveBeenCalled();
});

test("signing out disconnects", async () => {
  const { services } = await renderWithTicket("/settings");

  await advanceTime(10, () => clearSession(services.tokenStorage));

  expect(services.notifications.pushGateway.unregister).toHaveBeenCalled();
});

test("closing the app keeps the reminders", async () => {
  const { services, unmount } = await renderWithTicket("/settings");

  unmount();

  expect(getSchedule(services)).toHaveLength(2);
  expect(services.notifications.clearAllNotifications).not.toHaveBeenCalled();
});

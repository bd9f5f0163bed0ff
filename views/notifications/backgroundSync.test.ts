import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureApiClient } from "@/api/client";
import { resetStores } from "@/stores";
import { useTokenStore } from "@/stores/session";
import { useTicketStore } from "@/stores/tickets";
import { buildUser } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { buildApprovedTicket, buildNotification } from "@/test/notificationBuilders";
import { runBackgroundSync } from "./backgroundSync";

jest.useFakeTimers({ now: new Date("2027-01-09T10:00:00Z") });

const storeState = (name, state) =>
  AsyncStorage.setItem(name, JSON.stringify({ state, version: 1 }));

/** Prepares a process with empty stores, as after a background launch. */
const prepareLaunch = async ({ user = buildUser(), unreadIds = [], tickets = [] } = {}) => {
  resetStores("account");
  useTokenStore.setState({ token: null });
  await storeState("session", { user });
  await storeState("notifications", { unreadIds });
  const api = new FakeApi().setResponse("GET /me/registrations", { items: tickets });
  const services = createFakeServices();
  globalThis.fetch = api.fetch;
  configureApiClient(services);
  return {
    api,
    service: services.notifications,
    syncPage: (page) => {
      api.setResponse("GET /me/notifications", page);
      return runBackgroundSync(services);
    },
    listDisplayedIds: () =>
      services.notifications.displayNotification.mock.calls.map(([{ id }]) => id),
  };
};

const buildPage = (...ids) => ({ items: ids.map((id) => buildNotification({ id })) });

test("a new notification is displayed once", async () => {
  const { syncPage, listDisplayedIds } = await prepareLaunch({ unreadIds: ["old"] });

  await syncPage(buildPage("new", "old"));
  await syncPage(buildPage("new", "old"));

  expect(listDisplayedIds()).toEqual(["new"]);
});

test("the first sync after sign-in displays nothing", async () => {
  const { syncPage, listDisplayedIds } = await prepareLaunch({ unreadIds: null });

  await syncPage(buildPage("old"));

  expect(listDisplayedIds()).toEqual([]);
});

test("the newest five are displayed, oldest first", async () => {
  const { syncPage, listDisplayedIds } = await prepareLaunch();

  await syncPage(buildPage("7", "6", "5", "4", "3", "2", "1"));

  expect(listDisplayedIds()).toEqual(["3", "4", "5", "6", "7"]);
});

test("an old notification that moves up from the second page is not displayed", async () => {
  const { syncPage, listDisplayedIds } = await prepareLaunch({ unreadIds: ["recent"] });
  await syncPage({ ...buildPage("recent"), nextCursor: "cursor" });

  await syncPage({ items: [buildNotification({ id: "old", createdAt: "2027-01-02T09:00:00Z" })] });

  expect(listDisplayedIds()).toEqual([]);
});

test("a notification that was read elsewhere is dismissed", async () => {
  const { service, syncPage } = await prepareLaunch({ unreadIds: ["read", "unread"] });

  await syncPage(buildPage("unread"));

  expect(service.dismissNotification.mock.calls).toEqual([["read"]]);
});

test("the reminders of an event that was cancelled are removed", async () => {
  const tickets = [buildApprovedTicket({ status: "cancelled" })];
  const { service, syncPage } = await prepareLaunch({ tickets });

  await syncPage(buildPage());

  expect(service.replaceSchedule.mock.calls).toEqual([[[]]]);
});

test("a response that arrives after sign-out is ignored", async () => {
  const { service, syncPage } = await prepareLaunch({ tickets: [buildApprovedTicket()] });

  await syncPage(() => {
    useTokenStore.setState({ token: null });
    return buildPage("new");
  });

  expect(service.displayNotification).not.toHaveBeenCalled();
  expect(service.replaceSchedule).not.toHaveBeenCalled();
});

test("a ticket approved while the app is closed is cached without the notification permission", async () => {
  const { service, syncPage } = await prepareLaunch({ tickets: [buildApprovedTicket()] });
  service.getPermission.mockResolvedValue("denied");

  await syncPage(buildPage());

  expect(useTicketStore.getState().registrations).toEqual([buildApprovedTicket()]);
});

test("a signed-out phone sends no request", async () => {
  const { api, syncPage } = await prepareLaunch({ user: null });

  await syncPage(buildPage("new"));

  expect(api.listRequests("GET /me/notifications")).toEqual([]);
});

import { createAccount, publishEvent, registerPlayer, sendRequest } from "./support/api";
import { expect, openApp, pressButton, test } from "./support/fixtures";
import { getSystemNotifications, openAppWithPermission } from "./support/notifications";
import { decideRegistrations } from "./support/registrations";

const createPendingRegistration = async () => {
  const [organizer, player] = await Promise.all([createAccount(), createAccount()]);
  // Other tests publish events, and one may notify the player before the toggle is off.
  await sendRequest(player, "PATCH /me", { notifyEvents: false });
  const event = await publishEvent(organizer);
  const registration = await registerPlayer(player, event);
  await sendRequest(player, "POST /me/notifications/read");
  return {
    player,
    event,
    registration,
    approveRegistration: () => decideRegistrations(organizer, [registration], "approved"),
    cancelEvent: () =>
      sendRequest(organizer, `POST /events/${event.id}/cancel`, { reason: "Fire ban" }),
  };
};

const countUnread = async (player) =>
  (await sendRequest(player, "GET /me/notifications?unreadOnly=true")).items.length;

test("a tap on an approval opens the ticket and marks the notification as read", async ({
  page,
}) => {
  const { player, registration, approveRegistration } = await createPendingRegistration();
  await openAppWithPermission(page, player, "/");

  await approveRegistration();
  await getSystemNotifications(page).click();

  await expect(page).toHaveURL(`/tickets/${registration.id}`);
  await expect.poll(() => countUnread(player)).toBe(0);
});

test("a tap on a notification closes the open sheet", async ({ page }) => {
  const { player, approveRegistration } = await createPendingRegistration();
  await openAppWithPermission(page, player, "/");
  await pressButton(page, "Any distance");
  await page.getByRole("dialog").waitFor();

  await approveRegistration();
  await getSystemNotifications(page).click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the list updates live, and all of it can be marked as read", async ({ page }) => {
  const { player, approveRegistration, cancelEvent } = await createPendingRegistration();
  const unreadMarks = page.getByRole("img", { name: "Unread" });
  const listResponse = page.waitForResponse("**/me/notifications?limit=*");
  await openApp(page, player, "/notifications");
  await listResponse;

  await approveRegistration();
  await cancelEvent();
  await expect(unreadMarks).toHaveCount(2);
  await pressButton(page, "Mark all as read");

  await expect(unreadMarks).toHaveCount(0);
  await expect(page.getByText("Event cancelled")).toBeVisible();
});

test("a change that was missed while disconnected appears after reconnecting", async ({ page }) => {
  const { player, event, cancelEvent } = await createPendingRegistration();
  let isReachable = false;
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await openApp(page, player, `/events/${event.id}`);
  await expect(page.getByRole("heading", { name: event.title })).toBeVisible();
  await cancelEvent();

  isReachable = true;

  await expect(page.getByText("Fire ban")).toBeVisible();
});

test("a scripted message displays a notification without a socket", async ({ page }) => {
  const { player, approveRegistration } = await createPendingRegistration();
  const script = [1000, 2000, 4000, 8000].map((delayMs) => ({
    delayMs,
    message: { type: "notification.created" },
  }));
  const sockets = [];
  page.on("websocket", (socket) => sockets.push(socket));
  await openAppWithPermission(page, player, "/", { "preview.pushScript": JSON.stringify(script) });

  await approveRegistration();

  await expect(getSystemNotifications(page)).toContainText("Registration approved");
  expect(sockets).toEqual([]);
});

test("the language setting also becomes the language of the account's mail", async ({ page }) => {
  const player = await createAccount();
  await openApp(page, player, "/settings");

  await page.getByRole("radio", { name: "Ελληνικά" }).click();

  await expect(page.getByRole("heading", { name: "Ρυθμίσεις" })).toBeVisible();
  await expect.poll(() => sendRequest(player, "GET /me")).toMatchObject({ locale: "el" });
});

import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";
import { setLanguage } from "@/stores/preferences";
import { FakeApi } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { buildNotification } from "@/test/notificationBuilders";
import { renderApp } from "@/test/renderApp";

const renderList = (items, permission = "granted") => {
  const api = new FakeApi().setResponse("GET /me/notifications", { items });
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  return renderApp("/notifications", { api, services });
};

test("only an unread notification has the unread mark", async () => {
  await renderList([
    buildNotification(),
    buildNotification({ id: "notification-2", readAt: "2027-01-09T09:30:00Z" }),
  ]);

  expect(await screen.findAllByText("Event changed")).toHaveLength(2);
  expect(screen.getAllByLabelText("Unread")).toHaveLength(1);
});

test("a language change refetches the texts of the list", async () => {
  const { api } = await renderList([buildNotification()]);
  await screen.findByText("Event changed");
  api.setResponse("GET /me/notifications", { items: [buildNotification({ title: "Αλλαγή" })] });

  await act(async () => setLanguage("el"));

  expect(await screen.findByText("Αλλαγή")).toBeOnTheScreen();
});

test("a language change while offline keeps the list", async () => {
  await renderList([buildNotification()]);
  await screen.findByText("Event changed");
  onlineManager.setOnline(false);

  await act(async () => setLanguage("el"));
  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(screen.getByText("Event changed")).toBeOnTheScreen();
});

test("the system prompt appears only after the explanation is accepted", async () => {
  const { services } = await renderList([], "undetermined");
  const allowButton = await screen.findByText("Turn on alerts");
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(allowButton);

  await waitFor(() => expect(screen.queryByText("Turn on alerts")).not.toBeOnTheScreen());
  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test("a dismissed explanation stays available in the settings", async () => {
  await renderList([], "undetermined");

  fireEvent.press(await screen.findByText("Not now"));
  expect(screen.queryByText("Turn on alerts")).not.toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText("Settings"));
  expect(await screen.findByText("Turn on alerts")).toBeOnTheScreen();
});

test("a denied permission can be granted in the system settings", async () => {
  const { services } = await renderList([], "denied");

  fireEvent.press(await screen.findByText("Open Settings"));
  services.notifications.getPermission.mockResolvedValue("granted");
  await act(async () => focusManager.setFocused(true));

  expect(services.openSettings).toHaveBeenCalled();
  expect(screen.queryByText("Open Settings")).not.toBeOnTheScreen();
});

test("a toggle that is changed offline says so and keeps its value", async () => {
  await renderApp("/settings");
  onlineManager.setOnline(false);

  fireEvent(await screen.findByLabelText("New events"), "valueChange", false);

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  const valueProperty = Platform.OS === "android" ? "on" : "value";
  await waitFor(() => expect(screen.getByLabelText("New events")).toHaveProp(valueProperty, true));
});

test("a second toggle is sent only after the response to the first", async () => {
  const api = new FakeApi().setResponse("PATCH /me", () => new Promise(() => undefined));
  await renderApp("/settings", { api });

  fireEvent(screen.getByLabelText("New events"), "valueChange", false);
  fireEvent(screen.getByLabelText("Team requests"), "valueChange", false);
  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(api.listRequests("PATCH /me")).toHaveLength(1);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { act, fireEvent, screen } from "expo-router/testing-library";
import QRCode from "react-native-qrcode-svg";
import { clearSession } from "@/api/account";
import { queryClient } from "@/api/queryClient";
import { resetStores } from "@/stores";
import { useTicketStore } from "@/stores/tickets";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { APPROVED, buildPlayerRegistration } from "@/test/registrationBuilders";
import { renderApp } from "@/test/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const ticket = buildPlayerRegistration(APPROVED);

const renderTicket = async (registration, now?) => {
  const api = new FakeApi().setResponse("GET /me/registrations", { items: [registration] });
  const result = await renderApp("/tickets/registration-1", { api, now });
  await screen.findByText("Schedule and rules");
  return result;
};

/** Syncs the wallet on 15 December, then discards everything but its value in AsyncStorage. */
const syncAndTerminateApp = async () => {
  const api = new FakeApi().setResponse("GET /me/registrations", { items: [ticket] });
  const { unmount } = await renderApp("/tickets", { api, now: "2026-12-15T10:00:00Z" });
  await screen.findByText("Show ticket");
  unmount();
  const storedValue = await AsyncStorage.getItem("tickets");
  resetStores("account");
  queryClient.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem("tickets", storedValue);
};

const respondUnauthorized = () => buildErrorResponse(401, "unauthorized", "Sign in again.");
const failRequest = () => Promise.reject(new Error("network request failed"));

test.each([
  ["a failed refetch", failRequest, "2026-12-15T11:00:30Z", /updated 1 hour ago/],
  ["a 401", respondUnauthorized, "2026-12-15T11:00:30Z", "Your session has ended"],
  ["30 days offline", failRequest, "2027-01-14T10:00:30Z", /updated 30 days ago/],
])(
  "the ticket, schedule and rules open after a cold start with %s",
  async (_, response, now, expectedNotice) => {
    await syncAndTerminateApp();
    const api = new FakeApi()
      .setResponse("GET /me", response)
      .setResponse("GET /me/registrations", response)
      .setResponse("GET /events/{eventId}", response);
    await renderApp("/tickets", { api, now });
    await screen.findByText(expectedNotice);

    fireEvent.press(screen.getByText("Show ticket"));
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("reg:registration-1:K7MXP4TR9H");

    fireEvent.press(screen.getByText("Schedule and rules"));
    expect(await screen.findByRole("listitem", { name: /Briefing/ })).toHaveTextContent(/09:00/);
    expect(screen.getByText("1.49")).toBeOnTheScreen();
  },
);

test("a sync stores every page", async () => {
  const secondTicket = buildPlayerRegistration({ id: "registration-2" }, { title: "Night Raid" });
  const api = new FakeApi().setResponse("GET /me/registrations", ({ query }) =>
    query.cursor ? { items: [secondTicket] } : { items: [ticket], nextCursor: "page-2" },
  );

  await renderApp("/tickets", { api });

  await screen.findByText("Night Raid");
  expect(useTicketStore.getState().registrations).toEqual([ticket, secondTicket]);
});

test("a sync that answers after a sign-out stores nothing", async () => {
  const api = new FakeApi().setResponse(
    "GET /me/registrations",
    () => new Promise((resolve) => setTimeout(resolve, 5000, { items: [ticket] })),
  );
  const { services } = await renderApp("/tickets", { api });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await act(() => clearSession(services.tokenStorage));
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(api.listRequests("GET /me/registrations")).toHaveLength(1);
  expect(useTicketStore.getState().registrations).toBeNull();
});

test("the ticket of a cancelled event shows the reason and no QR code", async () => {
  await renderTicket(
    buildPlayerRegistration(APPROVED, { status: "cancelled", cancellationReason: "Fire ban" }),
  );

  expect(screen.getByText("Fire ban")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Ticket QR code")).toBeNull();
});

test("the screen is bright only while the QR code is in view", async () => {
  const { services } = await renderTicket(ticket);
  const releaseScreen = services.keepScreenBright.mock.results[0].value;
  expect(releaseScreen).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Schedule and rules"));

  await screen.findByText("Weapon limits");
  expect(releaseScreen).toHaveBeenCalled();
});

test("pressing the booking code copies it", async () => {
  await renderTicket(ticket);

  fireEvent.press(screen.getByText("K7MXP 4TR9H"));

  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("K7MXP4TR9H");
});

test("a player with a ticket is offered the notification permission for its reminders", async () => {
  const api = new FakeApi().setResponse("GET /me/registrations", { items: [ticket] });
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue("undetermined");

  await renderApp("/tickets", { api, services });

  expect(await screen.findByText("Turn on alerts")).toBeOnTheScreen();
});

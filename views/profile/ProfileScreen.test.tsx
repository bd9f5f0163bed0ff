import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { recordScan } from "@/stores/scanQueue";
import { useTicketStore } from "@/stores/tickets";
import { buildUser } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { buildPlayerRegistration } from "@/test/registrationBuilders";
import { renderApp } from "@/test/renderApp";

test("a saved display name shows on the profile", async () => {
  const api = new FakeApi().setResponse("PATCH /me", ({ body }) => buildUser(body));
  await renderApp("/profile", { api });
  fireEvent.press(screen.getByLabelText("Edit profile"));

  fireEvent.changeText(await screen.findByLabelText("Display name"), "Νίκος");
  fireEvent.press(screen.getByText("Save"));

  expect(await screen.findByText("Νίκος")).toBeOnTheScreen();
});

test("a saved display name reaches the stored tickets", async () => {
  const api = new FakeApi().setResponse("PATCH /me", ({ body }) => buildUser(body));
  await renderApp("/profile", { api });
  fireEvent.press(screen.getByLabelText("Edit profile"));
  fireEvent.changeText(await screen.findByLabelText("Display name"), "Νίκος");
  const renamedTicket = buildPlayerRegistration({ displayName: "Νίκος" });
  api.setResponse("GET /me/registrations", { items: [renamedTicket] });

  fireEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(useTicketStore.getState().registrations).toEqual([renamedTicket]));
});

test("the home position has two decimals", async () => {
  await renderApp("/profile", { user: buildUser({ homeLat: 38, homeLng: 23.7 }) });

  expect(screen.getByText("38.00, 23.70")).toBeOnTheScreen();
});

test("sign-out warns about an unsynced scan", async () => {
  await renderApp("/profile");
  await act(() => recordScan({ id: "scan-1", kind: "checkIn", eventId: "event-1" }));

  fireEvent.press(screen.getByText("Sign out"));

  expect(await screen.findByText("1 scan has not synced")).toBeOnTheScreen();
});

test("sign-out deletes the token when the server is unreachable", async () => {
  const { services } = await renderApp("/profile");
  fireEvent.press(screen.getByText("Sign out"));
  await screen.findByText("Sign out?");

  fireEvent.press(screen.getAllByText("Sign out").at(-1));

  await screen.findByText("Sign in or create an account");
  expect(services.tokenStorage.deleteToken).toHaveBeenCalled();
});

test("a blocker disables account deletion", async () => {
  const api = new FakeApi().setResponse("GET /me/deletion-blockers", {
    items: [{ kind: "team", id: "team-1", name: "Attica Wolves" }],
  });

  await renderApp("/delete-account", { api });

  await screen.findByText("Attica Wolves");
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

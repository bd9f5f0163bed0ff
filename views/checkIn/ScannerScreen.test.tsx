import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { invalidateResources } from "@/api/queryClient";
import { buildTicketPayload } from "@/models/bookingCode";
import {
  buildAttendee,
  buildAttendeeList,
  buildCheckIn,
  createCheckInApi,
} from "@/test/checkInBuilders";
import { createFakeServices } from "@/test/fakeServices";
import { renderApp } from "@/test/renderApp";

jest.mock("expo-haptics");

const ATTENDEES_ROUTE = "GET /events/{eventId}/attendees";
const UPLOAD_ROUTE = "POST /events/{eventId}/check-ins";

const giorgos = buildAttendee();
const eleni = buildAttendee({
  id: "0198c0de-7a11-7000-8000-000000000002",
  bookingCode: "AAAAA22222",
  displayName: "Eleni Markou",
});

const openScanner = (api = createCheckInApi(), services = undefined) =>
  renderApp("/events/event-1/scanner", { api, services });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const scanPayload = async (payload) =>
  fireEvent(await screen.findByTestId("camera"), "scan", payload);

const scanTicket = ({ id, bookingCode }) => scanPayload(buildTicketPayload(id, bookingCode));

const submitReading = async (velocity) => {
  fireEvent.changeText(await screen.findByLabelText(/^Chrono /), velocity);
  fireEvent.press(screen.getByText(/^Check in/));
  await advanceTime(0);
};

test("a scan is confirmed while its upload has no answer", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  await openScanner(createCheckInApi().setResponse(UPLOAD_ROUTE, () => response));

  await scanTicket(giorgos);
  await submitReading("350");

  expect(screen.getByText("Checked in: Γιώργος Βλάχος")).toBeOnTheScreen();
  expect(screen.getByText("1 waiting to sync")).toBeOnTheScreen();
  await act(async () => sendResponse(buildCheckIn()));
});

test("a failed upload is retried without a change of connectivity", async () => {
  const { api } = await openScanner();
  await scanTicket(giorgos);
  await submitReading("350");
  await screen.findByText("1 waiting to sync");

  api.setResponse(UPLOAD_ROUTE, ({ body }) => buildCheckIn({ id: body.id }));
  await advanceTime(11_000);

  expect(screen.queryByText("1 waiting to sync")).toBeNull();
});

test("a scan, its upload and the refetch do not rewrite the attendee list", async () => {
  const { api } = await openScanner();
  await scanTicket(giorgos);
  api.setResponse(ATTENDEES_ROUTE, buildAttendeeList(undefined));
  api.setResponse(UPLOAD_ROUTE, ({ body }) => buildCheckIn({ id: body.id }));
  await advanceTime(1000);
  AsyncStorage.multiSet.mockClear();

  await submitReading("350");
  await act(() => invalidateResources("checkIns"));

  const writtenKeys = AsyncStorage.multiSet.mock.calls.flatMap(([entries]) =>
    entries.map(([key]) => key),
  );
  expect(writtenKeys).toContainEqual(expect.stringMatching(/^scanQueue\//));
  expect(writtenKeys).not.toContainEqual(expect.stringMatching(/^attendeeLists\//));
});

test("a failed write is shown and keeps the form", async () => {
  await openScanner();
  await scanTicket(giorgos);
  await advanceTime(5000);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk is full"));

  await submitReading("350");

  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Chrono FPS")).toHaveDisplayValue("350");
});

test("the form shows the energy while typing", async () => {
  await openScanner();
  await scanTicket(giorgos);

  fireEvent.press(await screen.findByText("0.30"));
  fireEvent.changeText(screen.getByLabelText("Chrono FPS"), "400");

  expect(await screen.findByText(/^2\.23\sJ$/)).toBeOnTheScreen();
});

test("an FPS value typed with the unit set to m/s names the range", async () => {
  await openScanner();
  await scanTicket(giorgos);
  fireEvent.press(await screen.findByLabelText("FPS, switch to m/s"));

  await submitReading("350");

  expect(screen.getByText("Enter a value from 16 to 300.")).toBeOnTheScreen();
});

test("the unit beside the velocity is the one that it is read in", async () => {
  await openScanner();
  await scanTicket(giorgos);

  fireEvent.press(await screen.findByText("FPS"));
  fireEvent.changeText(screen.getByLabelText("Chrono m/s"), "120");

  await screen.findByText("394 FPS");
  expect(screen.getByLabelText(/switch to/)).toHaveTextContent("m/s");
});

test("switching the unit clears the range error of the previous one", async () => {
  await openScanner();
  await scanTicket(giorgos);
  fireEvent.press(await screen.findByText("FPS"));
  await submitReading("350");

  fireEvent.press(screen.getByText("m/s"));

  expect(screen.queryByText("Enter a value from 16 to 300.")).toBeNull();
});

test("a re-test offers the player's uncommon BB weight as a chip", async () => {
  await openScanner(createCheckInApi([buildCheckIn({ bbWeightG: 0.32 })]));
  await screen.findByText("1 of 1 checked in");
  await scanTicket(giorgos);

  fireEvent.press(await screen.findByText("Add re-test"));

  expect(await screen.findByRole("radio", { name: "0.32" })).toBeChecked();
});

test("a flagged check-in has the warning haptic", async () => {
  await openScanner();
  await scanTicket(giorgos);

  await submitReading("420");

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith("warning");
});

test("the next form keeps the role and the BB weight", async () => {
  await openScanner(
    createCheckInApi().setResponse(ATTENDEES_ROUTE, buildAttendeeList([giorgos, eleni])),
  );
  await scanTicket(giorgos);
  fireEvent.press(await screen.findByText("DMR"));
  fireEvent.press(screen.getByText("0.28"));
  await submitReading("300");

  await scanTicket(eleni);

  expect(await screen.findByRole("radio", { name: "DMR" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "0.28" })).toBeChecked();
});

test("a ticket that stays in view is not scanned again", async () => {
  await openScanner();
  await scanTicket(giorgos);
  await submitReading("350");

  await scanTicket(giorgos);
  await advanceTime(1000);

  expect(screen.queryByText("Already checked in")).toBeNull();
});

test("a ticket checked in on another phone shows when and by whom", async () => {
  await openScanner(createCheckInApi([buildCheckIn()]));
  await screen.findByText("1 of 1 checked in");

  await scanTicket(giorgos);

  expect(await screen.findByText("At 10:30 by Maria Dimou")).toBeOnTheScreen();
});

test("a QR code that is not a ticket is named as such", async () => {
  await openScanner();

  await scanPayload("https://example.com/menu");

  expect(await screen.findByText("Not an Enedra ticket")).toBeOnTheScreen();
});

test("a player approved after the download gets the form when online", async () => {
  const { api } = await openScanner();
  await screen.findByText("0 of 1 checked in");
  api.setResponse(ATTENDEES_ROUTE, buildAttendeeList([giorgos, eleni]));

  await scanTicket(eleni);

  expect(await screen.findByText("Eleni Markou")).toBeOnTheScreen();
});

test("an unlisted ticket can be recorded when the list cannot be refreshed", async () => {
  const { api } = await openScanner();
  await advanceTime(1000);
  api.setResponse(ATTENDEES_ROUTE, () => Promise.reject(new Error("timeout")));
  await scanTicket(eleni);

  fireEvent.press(await screen.findByText("Record anyway"));
  await submitReading("350");

  expect(screen.getByText("1 waiting to sync")).toBeOnTheScreen();
});

test("with the camera denied, a code typed in Greek capitals opens the form", async () => {
  const services = createFakeServices();
  services.scanner.requestPermission.mockResolvedValue("denied");
  await openScanner(createCheckInApi(), services);

  fireEvent.changeText(await screen.findByLabelText("Name, team or code"), "Κ7ΜΧΡ-4ΤR9Η");

  expect(await screen.findByLabelText("Chrono FPS")).toBeOnTheScreen();
});

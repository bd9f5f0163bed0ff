import { act, fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { buildEvent } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const renderEvent = async (event, now?) => {
  const api = new FakeApi().setResponse("GET /events/{eventId}", event);
  const result = await renderApp("/events/event-1", { api, now });
  await screen.findByText("Schedule");
  return result;
};

test("on game day the current phase is marked", async () => {
  await renderEvent(buildEvent(), "2027-01-17T07:35:00Z");

  expect(screen.getByRole("listitem", { name: /Chrono check/ })).toHaveTextContent(/Now/);
});

test("on game day the next phase has a countdown", async () => {
  await renderEvent(buildEvent(), "2027-01-17T07:35:00Z");

  expect(screen.getByRole("listitem", { name: /Game start/ })).toHaveTextContent(/in 25 min/);
});

test("a phase on the next day follows a day break", async () => {
  await renderEvent(buildEvent({ endAt: "2027-01-18T04:00:00Z" }));

  expect(screen.getByText("Monday 18 January · +1 day")).toBeOnTheScreen();
});

test("a weapon category without a rule reads Not allowed", async () => {
  await renderEvent(buildEvent());

  expect(screen.getByLabelText("Sniper: Not allowed")).toBeOnTheScreen();
});

test("a cancelled event shows the reason", async () => {
  await renderEvent(buildEvent({ status: "cancelled", cancellationReason: "Fire ban" }));

  expect(screen.getByText("Fire ban")).toBeOnTheScreen();
});

test("the calendar entry of 09:00 in Athens starts at 06:00Z on a phone in New York", async () => {
  const { services } = await renderEvent(buildEvent({ arrivalAt: "2027-07-10T09:00:00+03:00" }));

  fireEvent.press(screen.getByText("Add to calendar"));

  expect(services.addToCalendar).toHaveBeenCalledWith(
    expect.objectContaining({ startDate: new Date("2027-07-10T06:00:00Z") }),
  );
});

test("Share sends a link on the server", async () => {
  const { services } = await renderEvent(buildEvent());

  fireEvent.press(screen.getByLabelText("Share"));

  expect(services.shareText).toHaveBeenCalledWith(
    "Operation Pine Ridge · Sunday 17 January · Parnitha Woods\nhttps://api.example.com/share/events/event-1",
  );
});

test("pull-to-refresh shows the changed event", async () => {
  const { api } = await renderEvent(buildEvent());
  api.setResponse("GET /events/{eventId}", buildEvent({ title: "Operation Cold Front" }));

  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(await screen.findByText("Operation Cold Front")).toBeOnTheScreen();
});

test("an unknown event shows the not-found state", async () => {
  const api = new FakeApi().setResponse(
    "GET /events/{eventId}",
    buildErrorResponse(404, "not_found", ""),
  );

  await renderApp("/events/event-1", { api });

  expect(await screen.findByText("We couldn't find this")).toBeOnTheScreen();
});

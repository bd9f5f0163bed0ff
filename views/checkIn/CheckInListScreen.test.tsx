import { fireEvent, screen } from "expo-router/testing-library";
import { buildCheckIn, createCheckInApi } from "@/test/checkInBuilders";
import { renderApp } from "@/test/renderApp";

const openList = (api) => renderApp("/events/event-1/check-ins", { api });

test("the Flagged filter leaves out a player within the limit", async () => {
  await openList(createCheckInApi([buildCheckIn()]));

  fireEvent.press(await screen.findByText("Flagged 0"));

  expect(await screen.findByText("No flagged players")).toBeOnTheScreen();
});

test("undoing a check-in lowers the count", async () => {
  const undoneCheckIn = buildCheckIn({ revision: 2, undoneAt: "2027-01-17T09:00:00Z" });
  await openList(
    createCheckInApi([buildCheckIn()]).setResponse(
      "POST /events/{eventId}/check-ins/{checkInId}/undo",
      undoneCheckIn,
    ),
  );
  fireEvent.press(await screen.findByText("Checked in 10:30"));
  fireEvent.press(await screen.findByText("Undo check-in"));
  await screen.findByText("Undo this check-in?");

  fireEvent.press(screen.getAllByText("Undo check-in").at(-1));

  expect(await screen.findByText("0 of 1 checked in")).toBeOnTheScreen();
});

test("a staff member is not offered to undo", async () => {
  await openList(createCheckInApi([buildCheckIn()], { isOrganizer: false }));

  fireEvent.press(await screen.findByText("Checked in 10:30"));

  await screen.findByText("Add re-test");
  expect(screen.queryByText("Undo check-in")).toBeNull();
});

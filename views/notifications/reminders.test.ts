import { i18n } from "@/i18n";
import { buildApprovedTicket } from "@/test/notificationBuilders";
import { buildReminders } from "./reminders";

const NOW = "2027-01-09T10:00:00Z";

const listDisplayTimes = (tickets, now = NOW) =>
  buildReminders(i18n.t, tickets, Date.parse(now)).map(({ displayAt }) =>
    new Date(displayAt).toISOString(),
  );

test("a ticket has reminders at 20:00 on the previous day and 2 hours before arrival", () => {
  expect(buildReminders(i18n.t, [buildApprovedTicket()], Date.parse(NOW))).toMatchObject([
    { title: "Tomorrow: Operation Pine Ridge", displayAt: Date.parse("2027-01-16T18:00:00Z") },
    {
      title: "In 2 hours: Operation Pine Ridge",
      body: "Arrive at 08:30 · Parnitha Woods · North Forest",
      target: { path: "/tickets/registration-1" },
      displayAt: Date.parse("2027-01-17T04:30:00Z"),
    },
  ]);
});

test("reminders keep their Athens times across the clock change", () => {
  const ticket = buildApprovedTicket({ date: "2027-03-28", arrivalAt: "2027-03-28T06:00:00Z" });

  expect(listDisplayTimes([ticket])).toEqual([
    "2027-03-27T18:00:00.000Z",
    "2027-03-28T04:00:00.000Z",
  ]);
});

test("a reminder whose time has passed is omitted", () => {
  expect(listDisplayTimes([buildApprovedTicket()], "2027-01-16T18:00:00Z")).toEqual([
    "2027-01-17T04:30:00.000Z",
  ]);
});

test.each(["pending", "rejected", "cancelled", "checked_in"])(
  "a %s registration has no reminder",
  (status) => {
    expect(listDisplayTimes([{ ...buildApprovedTicket(), status }])).toEqual([]);
  },
);

test("the soonest reminders are kept at the limit of iOS", () => {
  const laterTicket = buildApprovedTicket({
    date: "2027-02-07",
    arrivalAt: "2027-02-07T07:00:00Z",
  });

  const displayTimes = listDisplayTimes([...Array(40).fill(laterTicket), buildApprovedTicket()]);

  expect(displayTimes).toHaveLength(60);
  expect(displayTimes[0]).toBe("2027-01-16T18:00:00.000Z");
});

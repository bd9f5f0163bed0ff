import { buildAttendeeIndex, searchAttendees } from "./attendeeIndex";

const index = buildAttendeeIndex([
  { id: "kostas", bookingCode: "AAAAA22222", displayName: "Κώστας Λάζος", teamName: "Λύκοι" },
  { id: "giorgos", bookingCode: "K7MXP4TR9H", displayName: "Γιώργος Βλάχος" },
  { id: "anna", bookingCode: "BBBBB33333", displayName: "άννα Δήμου" },
]);

test.each([
  ["γιωργος", ["giorgos"]],
  ["ΚΩΣ", ["kostas"]],
  ["βλαχος  γιωρ", ["giorgos"]],
  ["λυκοι", ["kostas"]],
  ["k7mxp 4t", ["giorgos"]],
  ["Κ7ΜΧΡ-4ΤR9Η", ["giorgos"]],
  ["k7", []],
  ["", ["anna", "giorgos", "kostas"]],
])("the query %j finds %j", (query, expectedIds) => {
  expect(searchAttendees(index, query).map(({ id }) => id)).toEqual(expectedIds);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { APPROVED, buildPlayerRegistration } from "@/test/registrationBuilders";
import { replaceStoredRegistrations, storeRegistration, useTicketStore } from "./tickets";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const buildTickets = (length, eventOverrides) =>
  Array.from({ length }, (_, index) =>
    buildPlayerRegistration({ ...APPROVED, id: `registration-${index}` }, eventOverrides),
  );

const ring = Array(501).fill([23.123456789012344, 38.123456789012344]);
const largestEvent = {
  fieldParts: Array(50).fill({ id: "part-1", name: "Δάσος", polygon: { coordinates: [ring] } }),
  announcements: Array(100).fill({ id: "announcement-1", text: "α".repeat(4000) }),
};

const readStoredBytes = async () => Buffer.byteLength(await AsyncStorage.getItem("tickets"));

test("50 ordinary tickets are stored unchanged", () => {
  const tickets = buildTickets(50, { announcements: [{ text: "First" }, { text: "Second" }] });

  replaceStoredRegistrations(tickets);

  expect(useTicketStore.getState().registrations).toEqual(tickets);
});

test("10 tickets of the largest events keep their code and rules within Android's limit", async () => {
  const tickets = buildTickets(10, largestEvent);
  const { startAt, weaponRules } = tickets[0].event;

  replaceStoredRegistrations(tickets);

  expect(await readStoredBytes()).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  expect(useTicketStore.getState().registrations).toMatchObject(
    Array(10).fill({ ...APPROVED, event: { startAt, weaponRules } }),
  );
});

test("the stored value stays within Android's limit for any ticket count", async () => {
  replaceStoredRegistrations(buildTickets(300, { description: "α".repeat(4000) }));

  expect(await readStoredBytes()).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test("a new registration is inserted in the order of game start", () => {
  const later = buildPlayerRegistration({ id: "later" });
  const sooner = buildPlayerRegistration({ id: "sooner" }, { startAt: "2027-01-10T08:00:00Z" });
  replaceStoredRegistrations([later]);

  storeRegistration(sooner);

  expect(useTicketStore.getState().registrations).toEqual([sooner, later]);
});

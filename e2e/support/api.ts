import { randomUUID } from "node:crypto";
import type { Event, Field, Registration, Session } from "@/api/schema";
import { addDays, convertAthensTimeToInstant, getAthensDate } from "@/utils/athensTime";
import { API_URL } from "./environment";

/** Sends `route`, such as "POST /fields", and returns the JSON body. A refusal throws. */
export const sendRequest = async (
  account: Pick<Session, "token"> | null,
  route: string,
  body?: unknown,
) => {
  const [method, path] = route.split(" ");
  const response = await fetch(API_URL + path, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${account?.token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
};

export const generateEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

export const readSignInCode = async (email: string) =>
  (await fetch(`${API_URL}/dev/sign-in-code?email=${email}`)).text();

export const createAccount = async (
  displayName = "Nikos Pappas",
  email = generateEmail(),
): Promise<Session> => {
  await sendRequest(null, "POST /auth/code/request", { email });
  const { token } = await sendRequest(null, "POST /auth/code/verify", {
    email,
    code: await readSignInCode(email),
  });
  return { token, user: await sendRequest({ token }, "PATCH /me", { displayName }) };
};

/** Loads the demo data on first use. Tests share it, so they must not change it. */
export const getDemoAccount = async (
  role: "player" | "captain" | "organizer",
): Promise<Session> => {
  const token = await (
    await fetch(`${API_URL}/dev/demo-tokens/${role}`, { method: "POST" })
  ).text();
  return { token, user: await sendRequest({ token }, "GET /me") };
};

export const findDemoEvent = async (title: string, group = "upcoming"): Promise<Event> => {
  const { items } = await sendRequest(
    await getDemoAccount("organizer"),
    `GET /me/events?group=${group}`,
  );
  return items.find((event) => event.title === title);
};

export const createField = (owner: Session, overrides = {}): Promise<Field> =>
  sendRequest(owner, "POST /fields", {
    name: "Parnitha Woods",
    region: "Attica",
    // Crete, so that events of other tests stay outside the Discover radius of Athens.
    lat: 35.2,
    lng: 24.9,
    parts: [{ name: "North Forest" }, { name: "Village" }],
    ...overrides,
  });

/** Returns the Athens date `dayCount` days from today. */
export const getFutureDate = (dayCount: number) => addDays(getAthensDate(Date.now()), dayCount);

export const buildSchedule = (
  date: string,
  times = ["09:00", "09:15", "09:30", "10:00", "14:30", "15:00"],
) => {
  const [arrivalAt, briefingAt, chronoAt, startAt, debriefAt, endAt] = times.map((time) =>
    convertAthensTimeToInstant(date, time),
  );
  return { arrivalAt, briefingAt, chronoAt, startAt, debriefAt, endAt };
};

/** Creates a draft a week from today, 09:00 to 15:00, on the first part of `field` or of a new field. */
export const createDraft = async (
  organizer: Session,
  { field = undefined, ...overrides } = {},
): Promise<Event> => {
  const { id, parts } = field ?? (await createField(organizer));
  return sendRequest(organizer, "POST /events", {
    title: "Sunday Skirmish",
    fieldId: id,
    fieldPartIds: [parts[0].id],
    ...buildSchedule(getFutureDate(7)),
    capacity: 40,
    feeCents: 1500,
    approvalMode: "manual",
    weaponRules: [
      { category: "pistol", maxFps: 330, minEngagementM: 0 },
      { category: "ar", maxFps: 400, minEngagementM: 10 },
    ],
    grenadeRules: [{ kind: "grenade", type: "spring", allowed: true }],
    ...overrides,
  });
};

export const publishEvent = async (organizer: Session, options = {}): Promise<Event> =>
  sendRequest(organizer, `POST /events/${(await createDraft(organizer, options)).id}/publish`);

export const registerPlayer = (player: Session, event: Event): Promise<Registration> =>
  sendRequest(player, `POST /events/${event.id}/registrations`);

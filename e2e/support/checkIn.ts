import { type Page, expect } from "@playwright/test";
import { randomUUID } from "node:crypto";
import type { CheckIn, Event, Registration, Session } from "@/api/schema";
import { buildTicketPayload } from "@/models/bookingCode";
import {
  buildSchedule,
  createAccount,
  getFutureDate,
  publishEvent,
  registerPlayer,
  sendRequest,
} from "./api";
import { openApp, pressSheetButton } from "./fixtures";

/** Publishes an auto-mode event for tomorrow, with one approved player for each of `playerNames`. */
export const createEventWithTickets = async (playerNames = ["Nikos Pappas"], overrides = {}) => {
  const organizer = await createAccount("Dimitris Alexiou");
  const event = await publishEvent(organizer, {
    approvalMode: "auto",
    ...buildSchedule(getFutureDate(1)),
    ...overrides,
  });
  const players = await Promise.all(playerNames.map((name) => createAccount(name)));
  const tickets = await Promise.all(players.map((player) => registerPlayer(player, event)));
  return { organizer, event, players, tickets };
};

export const createCheckIn = (account: Session, ticket: Registration, overrides = {}) =>
  sendRequest(account, `POST /events/${ticket.eventId}/check-ins`, {
    id: randomUUID(),
    bookingCode: ticket.bookingCode,
    role: "ar",
    fps: 350,
    bbWeightG: 0.2,
    scannedAt: new Date().toISOString(),
    ...overrides,
  });

export const listCheckIns = async (account: Session, event: Event): Promise<CheckIn[]> =>
  (await sendRequest(account, `GET /events/${event.id}/check-ins`)).items;

/** Opens the scanner and waits for its list. */
export const openScanner = async (page: Page, account: Session, event: Event) => {
  await openApp(page, account, `/events/${event.id}/scanner`);
  await page.getByLabel("QR payload").waitFor();
};

export const scanPayload = async (page: Page, payload: string) => {
  await page.getByLabel("QR payload").fill(payload);
  await page.getByLabel("QR payload").press("Enter");
};

export const scanTicket = (page: Page, { id, bookingCode }: Registration) =>
  scanPayload(page, buildTicketPayload(id, bookingCode));

/** Types into the velocity input, which takes the focus without a tap. */
export const typeVelocity = async (page: Page, text: string) => {
  await expect(page.getByLabel("Chrono FPS")).toBeFocused();
  await page.keyboard.type(text);
};

export const submitReading = async (page: Page, fps: string, buttonName = "Check in") => {
  await typeVelocity(page, fps);
  await pressSheetButton(page, buttonName);
  await page.getByRole("dialog").waitFor({ state: "detached" });
};

/** Waits until the scanner treats the last QR code as having left the view. */
export const waitForRescanDelay = (page: Page) => page.waitForTimeout(1200);

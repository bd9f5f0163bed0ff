import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import type { Event, Registration, Session } from "@/api/schema";
import { createAccount, registerPlayer, sendRequest } from "./api";

/** Registers a new account for each of `displayNames`, in their order. */
export const registerNewPlayers = async (event: Event, displayNames: string[]) => {
  const registrations: Registration[] = [];
  for (const displayName of displayNames) {
    registrations.push(await registerPlayer(await createAccount(displayName), event));
  }
  return registrations;
};

export const decideRegistrations = (
  organizer: Session,
  registrations: Registration[],
  status: "approved" | "rejected",
  reason?: string,
) =>
  sendRequest(organizer, `POST /events/${registrations[0].eventId}/registration-decisions`, {
    registrationIds: registrations.map(({ id }) => id),
    status,
    reason,
  });

/** Returns the content of the QR code in a screenshot of `page`. */
export const decodeVisibleQrCode = async (page: Page) => {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const options = { inversionAttempts: "dontInvert" } as const;
  return jsQR(new Uint8ClampedArray(data), width, height, options)?.data;
};

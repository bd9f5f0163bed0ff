import type { Page } from "@playwright/test";
import type { EventSummary, Session } from "@/api/schema";
import { event } from "@/i18n/en/event";
import { getAthensWallClock } from "@/utils/athensTime";
import { getFutureDate, sendRequest } from "./api";

/** Returns the date on which a new event opens: the first Sunday after today. */
export const getDefaultEventDate = () => getFutureDate(7 - getAthensWallClock(Date.now()).day());

/** Types the six `times`, from arrival to end, into the English wizard. */
export const fillSchedule = async (page: Page, times: string[]) => {
  for (const [index, phaseName] of Object.values(event.phases).entries()) {
    await page.getByLabel(`${phaseName} time`, { exact: true }).fill(times[index]);
  }
};

export const listOwnEvents = async (organizer: Session, group: string): Promise<EventSummary[]> =>
  (await sendRequest(organizer, `GET /me/events?group=${group}`)).items;

import type { Attendee } from "@/api/schema";
import { normalizeSearchText } from "@/utils/text";
import { normalizeBookingCode } from "./bookingCode";

/** A shorter query would match many codes by chance. */
const MIN_CODE_QUERY_LENGTH = 3;

export interface AttendeeIndex {
  /** Sorted by name. */
  entries: readonly { attendee: Attendee; searchText: string }[];
  byCode: ReadonlyMap<string, Attendee>;
  byId: ReadonlyMap<string, Attendee>;
}

const compareCodeUnits = (first: string, second: string): number => {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
};

export const buildAttendeeIndex = (attendees: readonly Attendee[]): AttendeeIndex => ({
  entries: attendees
    .map((attendee) => {
      const { displayName, email, teamName } = attendee;
      return {
        attendee,
        searchText: normalizeSearchText([displayName, email, teamName].join(" ")),
      };
    })
    // searchText has no accents or case, so code unit order is alphabetical.
    .sort((first, second) => compareCodeUnits(first.searchText, second.searchText)),
  byCode: new Map(attendees.map((attendee) => [attendee.bookingCode, attendee])),
  byId: new Map(attendees.map((attendee) => [attendee.id, attendee])),
});

/** Returns the attendees whose name and team contain every word of `query`, or whose code contains it. */
export const searchAttendees = (index: AttendeeIndex, query: string): Attendee[] => {
  const words = normalizeSearchText(query).split(" ");
  const codeQuery = normalizeBookingCode(query);
  const includesCodes = codeQuery.length >= MIN_CODE_QUERY_LENGTH;

  return index.entries
    .filter(
      ({ attendee, searchText }) =>
        words.every((word) => searchText.includes(word)) ||
        (includesCodes && attendee.bookingCode.includes(codeQuery)),
    )
    .map(({ attendee }) => attendee);
};

/** Capitals and digits without 0, O, 1 and I. */
const BOOKING_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{10}$/;
const TICKET_PAYLOAD_PATTERN = /^reg:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(\w+)$/;

/** Greek capitals, and the Latin capitals that look the same, in the same order. */
const GREEK_HOMOGLYPHS = "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ";
const LATIN_HOMOGLYPHS = "ABEZHIKMNOPTYX";

export interface TicketPayload {
  registrationId: string;
  bookingCode: string;
}

/** Splits `code` into two groups of five: "K7MXP 4TR9H". */
export const formatBookingCode = (code: string): string => `${code.slice(0, 5)} ${code.slice(5)}`;

/** Converts `text` to Latin capitals without accents, white space, dashes and zero-width marks. */
export const normalizeBookingCode = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\s\u200b-\u2015-]/g, "")
    .toUpperCase()
    .replace(/[Α-Ω]/g, (letter) => LATIN_HOMOGLYPHS[GREEK_HOMOGLYPHS.indexOf(letter)] ?? letter);

/** Returns the booking code that was typed or pasted as `text`, or undefined when it is not one. */
export const parseBookingCode = (text: string): string | undefined => {
  const code = normalizeBookingCode(text);
  return BOOKING_CODE_PATTERN.test(code) ? code : undefined;
};

/** Returns the content of a ticket's QR code. */
export const buildTicketPayload = (registrationId: string, bookingCode: string): string =>
  `reg:${registrationId}:${bookingCode}`;

/** Returns undefined when `payload` is not the content of a ticket's QR code. */
export const parseTicketPayload = (payload: string): TicketPayload | undefined => {
  const [, registrationId, bookingCode] = TICKET_PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  return registrationId && bookingCode && BOOKING_CODE_PATTERN.test(bookingCode)
    ? { registrationId, bookingCode }
    : undefined;
};

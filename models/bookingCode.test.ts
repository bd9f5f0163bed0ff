import * as fc from "fast-check";
import {
  buildTicketPayload,
  formatBookingCode,
  parseBookingCode,
  parseTicketPayload,
} from "./bookingCode";

const REGISTRATION_ID = "0198c0de-7a11-7000-8000-000000000001";
const FUZZ_OPTIONS = { seed: 5, numRuns: 500 };
const bookingCodes = fc.stringMatching(/^[A-HJ-NP-Z2-9]{10}$/);

test("a booking code is shown in two groups", () => {
  expect(formatBookingCode("K7MXP4TR9H")).toBe("K7MXP 4TR9H");
});

describe("parseBookingCode", () => {
  test.each(["k7mxp 4tr9h", "Κ7ΜΧΡ-4ΤR9Η", "κ7μχρ 4τr9ή", " K7MXP\u00a0–\u200b4TR9H\n"])(
    "reads %j",
    (text) => {
      expect(parseBookingCode(text)).toBe("K7MXP4TR9H");
    },
  );

  test("maps every Greek capital that has a Latin homoglyph", () => {
    expect(parseBookingCode("ΑΒΕΖΗΚΜΝΡΤ")).toBe("ABEZHKMNPT");
    expect(parseBookingCode("ΥΧ23456789")).toBe("YX23456789");
  });

  test.each(["", "K7MXP4TR9", "K7MXP4TR9HH", "K7MXP4TR90", "K7MXP4TR9Ω"])("refuses %j", (text) => {
    expect(parseBookingCode(text)).toBeUndefined();
  });

  test("reads every formatted code in lower case", () => {
    const property = fc.property(bookingCodes, (code) => {
      expect(parseBookingCode(formatBookingCode(code).toLowerCase())).toBe(code);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test("returns a valid code or nothing when one character is arbitrary", () => {
    const characters = fc.string({ unit: "binary", maxLength: 1 });
    const property = fc.property(bookingCodes, characters, (code, character) => {
      expect(parseBookingCode(character + code.slice(1)) ?? code).toMatch(/^[A-HJ-NP-Z2-9]{10}$/);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});

describe("parseTicketPayload", () => {
  test("the payload has the specified format", () => {
    expect(buildTicketPayload(REGISTRATION_ID, "K7MXP4TR9H")).toBe(
      `reg:${REGISTRATION_ID}:K7MXP4TR9H`,
    );
  });

  test("reads every built payload", () => {
    const property = fc.property(fc.uuid(), bookingCodes, (registrationId, bookingCode) => {
      const payload = buildTicketPayload(registrationId, bookingCode);
      expect(parseTicketPayload(payload)).toEqual({ registrationId, bookingCode });
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test.each([
    "",
    "https://example.com/menu",
    "K7MXP4TR9H",
    "reg:42:K7MXP4TR9H",
    `reg:${REGISTRATION_ID}:K7MXP4TR90`,
    `reg:${REGISTRATION_ID}:K7MXP4TR9H:extra`,
  ])("refuses %j", (payload) => {
    expect(parseTicketPayload(payload)).toBeUndefined();
  });

  test("refuses a payload with text inserted at any inner index", () => {
    const payload = buildTicketPayload(REGISTRATION_ID, "K7MXP4TR9H");
    const indexes = fc.integer({ min: 1, max: payload.length - 1 });
    const insertions = fc.string({ unit: "binary", minLength: 1 });
    const property = fc.property(indexes, insertions, (index, insertion) => {
      const corruptedPayload = payload.slice(0, index) + insertion + payload.slice(index);
      expect(parseTicketPayload(corruptedPayload)).toBeUndefined();
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});

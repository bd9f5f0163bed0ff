import fc from "fast-check";
import { normalizeTime, parseTime } from "./parseTime";

fc.configureGlobal({ seed: 20270109, numRuns: 2000 });

test.each([
  ["9.30", "09:30"],
  ["9:30", "09:30"],
  ["9,30", "09:30"],
  ["930", "09:30"],
  ["0930", "09:30"],
  ["9", "09:00"],
  ["21", "21:00"],
  ["0", "00:00"],
  ["9.", "09:00"],
  [" 9 : 30\u00a0", "09:30"],
  ["09:30:00", "09:30"],
  ["9:30 PM", "21:30"],
  ["9 μ.μ.", "21:00"],
  ["9πμ", "09:00"],
  ["12 am", "00:00"],
  ["12:15 p.m.", "12:15"],
])("%j is %s", (text, expectedTime) => {
  expect(normalizeTime(text)).toBe(expectedTime);
});

test.each([
  ["9.3", "ambiguous"],
  ["25:00", "outOfRange"],
  ["24:00", "outOfRange"],
  ["960", "outOfRange"],
  ["93", "outOfRange"],
  ["13 pm", "outOfRange"],
  ["", "invalid"],
  ["-9", "invalid"],
  ["09300", "invalid"],
  ["9:30:15", "invalid"],
  ["noon", "invalid"],
])("%j is refused as %s", (text, expectedError) => {
  expect(parseTime(text)).toEqual({ error: expectedError });
});

test("every spelling of a time gives that time", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 23 }),
      fc.integer({ min: 0, max: 59 }),
      fc.constantFrom(1, 2),
      fc.constantFrom("", ":", ".", ",", " ", "h"),
      (hour, minute, hourWidth, separator) => {
        const text = `${hour}`.padStart(hourWidth, "0") + separator + `${minute}`.padStart(2, "0");

        expect(parseTime(text)).toEqual({ minuteOfDay: hour * 60 + minute });
      },
    ),
  );
});

test("any text gives an error or a whole minute of the day", () => {
  const keypadText = fc.string({ unit: fc.constantFrom(..."0123456789:., apm"), maxLength: 7 });

  fc.assert(
    fc.property(fc.oneof(keypadText, fc.string({ unit: "binary" })), (text) => {
      const { minuteOfDay, error } = parseTime(text);

      return (
        Boolean(error) || (Number.isInteger(minuteOfDay) && minuteOfDay >= 0 && minuteOfDay < 1440)
      );
    }),
  );
});

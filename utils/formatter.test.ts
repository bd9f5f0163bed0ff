import { i18n } from "@/i18n";
import { createFormatter } from "./formatter";

const english = createFormatter(i18n.getFixedT("en"), "en");
const greek = createFormatter(i18n.getFixedT("el"), "el");

jest.useFakeTimers({ now: new Date("2027-01-09T10:00:00Z") });

test("a Greek month after a day is genitive", () => {
  expect(greek.formatLongDate("2027-05-09")).toBe("Κυριακή 9 Μαΐου");
});

test("a date in another year has its year", () => {
  expect(english.formatShortDate("2026-12-20")).toBe("20 Dec 2026");
});

test("tomorrow starts at midnight in Athens", () => {
  expect(english.formatDayName("2027-01-09T22:00:00Z", Date.now())).toBe("Tomorrow");
});

test("a range that ends on the next day is marked", () => {
  expect(english.formatTimeRange("2027-01-17T20:00:00Z", "2027-01-18T04:00:00Z")).toBe(
    "22:00–06:00 +1 day",
  );
});

test.each([
  [20, "20 min"],
  [120, "2 h"],
  [270, "4 h 30 min"],
])("a duration of %i minutes is %s", (minutes, expectedText) => {
  expect(english.formatDuration(minutes * 60_000)).toBe(expectedText);
});

test("a fee has a decimal point in Greek too", () => {
  expect(greek.formatFee(1250)).toBe("€12.50");
});

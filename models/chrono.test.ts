import vectors from "@/server/api/test-vectors/chrono.json";
import { parseNumber } from "@/utils/parseNumber";
import {
  BB_WEIGHT_FORMAT,
  evaluateMeasurement,
  findFlaggedReading,
  parseFps,
  selectSummaryReading,
} from "./chrono";

test.each(vectors)("$name", ({ rules, measurements, expectedIsOverLimit }) => {
  const readings = measurements.map((measurement) => evaluateMeasurement(measurement, rules));

  expect(findFlaggedReading(readings) !== undefined).toBe(expectedIsOverLimit);
});

test.each([
  ["398,6", "fps", 399],
  ["350 FPS", "fps", 350],
  ["120", "mps", 394],
  ["42", "fps", undefined],
  ["4200", "fps", undefined],
  ["350", "mps", undefined],
])("the velocity %j in %s is %s FPS", (text, unit, expectedFps) => {
  expect(parseFps(text, unit)).toBe(expectedFps);
});

test.each([
  ["0,25", { value: 0.25 }],
  [".25", { value: 0.25 }],
  ["0.11", { error: "outOfRange" }],
  ["0.49", { error: "outOfRange" }],
])("the BB weight %j gives %j", (text, expected) => {
  expect(parseNumber(text, BB_WEIGHT_FORMAT)).toEqual(expected);
});

test("the summary is the re-test of the initial role and not a later sidearm", () => {
  const readings = [
    { role: "ar", fps: 420, isOverLimit: true },
    { role: "ar", fps: 390, isOverLimit: false },
    { role: "pistol", fps: 290, isOverLimit: false },
  ];

  expect(selectSummaryReading(readings)).toBe(readings[1]);
});

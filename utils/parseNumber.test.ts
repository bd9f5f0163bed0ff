import { parseNumber } from "./parseNumber";

const decimalFormat = { min: 0, max: 500, maxDecimalCount: 2 };
const integerFormat = { min: 1, max: 10_000, maxDecimalCount: 0 };

test.each([
  ["8,50", { value: 8.5 }],
  ["8.5", { value: 8.5 }],
  ["8,5 €", { value: 8.5 }],
  ["€8", { value: 8 }],
  [".25", { value: 0.25 }],
  ["8,", { value: 8 }],
  [" ", { error: "empty" }],
  ["1.000", { error: "ambiguous" }],
  ["500,01", { error: "outOfRange" }],
  ["-1", { error: "outOfRange" }],
  ["0,125", { error: "tooPrecise" }],
  ["1,2,3", { error: "invalid" }],
  ["2 50", { error: "invalid" }],
  ["1e2", { error: "invalid" }],
])("the decimal %j parses as %j", (text, expected) => {
  expect(parseNumber(text, decimalFormat)).toEqual(expected);
});

test.each([
  ["2.500", { value: 2500 }],
  ["2,500", { value: 2500 }],
  ["2 500", { value: 2500 }],
  ["2.5", { error: "notInteger" }],
])("the integer %j parses as %j", (text, expected) => {
  expect(parseNumber(text, integerFormat)).toEqual(expected);
});

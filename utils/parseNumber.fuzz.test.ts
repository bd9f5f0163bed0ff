import fc from "fast-check";
import { parseNumber } from "./parseNumber";

fc.configureGlobal({ seed: 20270109, numRuns: 2000 });

const decimalFormat = { min: 0, max: 500, maxDecimalCount: 2 };
const integerFormat = { min: 1, max: 10_000, maxDecimalCount: 0 };

test.each(["el-GR", "en-GB"])("every price formatted for %s gives that price", (locale) => {
  const { format } = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), (cents) => {
      expect(parseNumber(format(cents / 100), decimalFormat)).toEqual({ value: cents / 100 });
    }),
  );
});

test.each(["el-GR", "en-GB", "fr-FR"])(
  "every integer grouped for %s gives that integer",
  (locale) => {
    const { format } = new Intl.NumberFormat(locale);

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), (value) => {
        expect(parseNumber(format(value), integerFormat)).toEqual({ value });
      }),
    );
  },
);

test.each([decimalFormat, integerFormat])(
  "any text gives an error or a value within %j",
  (format) => {
    const keypadText = fc.string({ unit: fc.constantFrom(..."0123456789.,- €e"), maxLength: 8 });

    fc.assert(
      fc.property(fc.oneof(keypadText, fc.string({ unit: "binary" })), (text) => {
        const { value, error } = parseNumber(text, format);
        const [, decimals = ""] = String(value).split(".");

        return (
          Boolean(error) ||
          (value >= format.min && value <= format.max && decimals.length <= format.maxDecimalCount)
        );
      }),
    );
  },
);

type NumberError = "empty" | "invalid" | "ambiguous" | "tooPrecise" | "notInteger" | "outOfRange";

export type ParsedNumber = { value: number; error?: never } | { value?: never; error: NumberError };

export interface NumberFormat {
  min: number;
  max: number;
  maxDecimalCount: number;
}

/** A number with an optional euro sign before it and an optional unit after it. */
const NUMBER_WITH_UNIT =
  /^€?(-?[\d.,]*\d[.,]?)(?:€|eur|euro|ευρώ|ευρω|fps|m\/s|j|gr?|γρ\.?|m|μ\.?)?$/;
/** As in "2 50", which could mean 2.50 or 250. */
const SPACE_OUTSIDE_THOUSANDS = /\d\s+(?!\d{3}(?!\d))\d/;
const THOUSANDS_GROUPS = /^-?[1-9]\d{0,2}(?:[.,]\d{3})+$/;

/**
 * Parses `text` with a comma or a point as the decimal separator. "2.500" is 2500 when
 * `maxDecimalCount` is 0, and ambiguous otherwise.
 */
export const parseNumber = (
  text: string,
  { min, max, maxDecimalCount }: NumberFormat,
): ParsedNumber => {
  const compactText = text.replace(/\s/g, "").toLowerCase();
  if (compactText === "") {
    return { error: "empty" };
  }
  const numberText = NUMBER_WITH_UNIT.exec(compactText)?.[1];
  if (!numberText || SPACE_OUTSIDE_THOUSANDS.test(text)) {
    return { error: "invalid" };
  }
  const hasThousandsGroups = THOUSANDS_GROUPS.test(numberText);
  if (hasThousandsGroups && maxDecimalCount > 0) {
    return { error: "ambiguous" };
  }
  const value = Number(numberText.replace(/[.,]/g, hasThousandsGroups ? "" : "."));
  if (Number.isNaN(value)) {
    return { error: "invalid" };
  }
  if (value < min || value > max) {
    return { error: "outOfRange" };
  }
  if (Number(value.toFixed(maxDecimalCount)) !== value) {
    return { error: maxDecimalCount === 0 ? "notInteger" : "tooPrecise" };
  }
  return { value };
};

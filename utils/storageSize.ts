/** Android cannot read an AsyncStorage value over 2 MB. */
export const MAX_STORED_BYTES = 1_500_000;

/** Returns the size of `value` as JSON in UTF-8. */
export const countBytes = (value: unknown): number =>
  new TextEncoder().encode(JSON.stringify(value)).length;

import { useEffect, useState } from "react";

export const SEARCH_DEBOUNCE_MS = 250;

/** Returns the latest `value` that has stayed unchanged for `delayMs`. */
export const useDebouncedValue = <Value>(value: Value, delayMs: number): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
};

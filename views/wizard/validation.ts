import type { NumberFormat } from "@/utils/parseNumber";
import { type Validator, createNumberValidator } from "@/utils/validation";

export const createOptionalNumberValidator =
  (format: NumberFormat): Validator =>
  (text) =>
    text.trim() === "" ? undefined : createNumberValidator(format)(text);

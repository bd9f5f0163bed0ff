import { i18n } from "@/i18n";
import { type NumberFormat, parseNumber } from "./parseNumber";
import { countCharacters } from "./text";

/** Returns the message to show under an input, or undefined when `text` is valid. */
export type Validator = (text: string) => string | undefined;

export const createLengthValidator =
  (min: number, max: number): Validator =>
  (text) => {
    const length = countCharacters(text);
    if (length < min) {
      return length === 0
        ? i18n.t("common.validation.empty")
        : i18n.t("common.validation.tooShort", { min });
    }
    return length > max ? i18n.t("common.validation.tooLong", { max, length }) : undefined;
  };

export const createNumberValidator =
  (format: NumberFormat): Validator =>
  (text) => {
    const { error } = parseNumber(text, format);
    return error && i18n.t(`common.validation.${error}`, { ...format });
  };

export const createOptionalNumberValidator =
  (format: NumberFormat): Validator =>
  (text) =>
    text.trim() === "" ? undefined : createNumberValidator(format)(text);

/** Checks only the shape of an address; the server has the complete rule. */
export const validateEmail: Validator = (text) =>
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) ? undefined : i18n.t("common.validation.email");

export const validateName = createLengthValidator(1, 80);

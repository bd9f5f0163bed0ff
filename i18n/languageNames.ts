import type { Locale } from "@/api/schema";

/** Each name is in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: "English", el: "Ελληνικά" };

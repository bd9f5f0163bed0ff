import type { registration as english } from "@/i18n/en/registration";

export const registration: typeof english = {};

import type { wizard as english } from "@/i18n/en/wizard";

export const wizard: typeof english = {};

import type { incident as english } from "@/i18n/en/incident";

export const incident: typeof english = {};

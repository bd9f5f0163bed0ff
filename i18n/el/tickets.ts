import type { tickets as english } from "@/i18n/en/tickets";

export const tickets: typeof english = {};

import type { weather as english } from "@/i18n/en/weather";

export const weather: typeof english = {};

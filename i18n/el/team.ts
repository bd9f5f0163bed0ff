import type { team as english } from "@/i18n/en/team";

export const team: typeof english = {};

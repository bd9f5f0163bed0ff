import type { field as english } from "@/i18n/en/field";

export const field: typeof english = {};

import type { WeaponCategory, WeaponRule } from "@/api/schema";
import { type NumberFormat, parseNumber } from "@/utils/parseNumber";
import { REFERENCE_BB_WEIGHT_G, calculateJoules } from "./rules";

/** The limits of one category as typed. An empty `maxJoules` is derived, an empty `magCapacity` unlimited. */
export type WeaponRuleForm = Record<Exclude<keyof WeaponRule, "category">, string>;

export const WEAPON_RULE_FORMATS: Record<keyof WeaponRuleForm, NumberFormat> = {
  // A chronograph shows decimals; the limit is rounded.
  maxFps: { min: 100, max: 700, maxDecimalCount: 2 },
  maxJoules: { min: 0.01, max: 20, maxDecimalCount: 2 },
  minEngagementM: { min: 0, max: 200, maxDecimalCount: 0 },
  magCapacity: { min: 1, max: 10_000, maxDecimalCount: 0 },
};

export const deriveJoules = (fps: number): number =>
  calculateJoules(Math.round(fps), REFERENCE_BB_WEIGHT_G);

export const createWeaponRuleForm = (rule: WeaponRule): WeaponRuleForm => ({
  maxFps: String(rule.maxFps),
  maxJoules: rule.maxJoules === deriveJoules(rule.maxFps) ? "" : rule.maxJoules.toFixed(2),
  minEngagementM: String(rule.minEngagementM),
  magCapacity: String(rule.magCapacity ?? ""),
});

/** Converts a `form` that has been validated against WEAPON_RULE_FORMATS. */
export const buildWeaponRule = (category: WeaponCategory, form: WeaponRuleForm): WeaponRule => {
  const parseLimit = (name: keyof WeaponRuleForm): number | undefined =>
    parseNumber(form[name], WEAPON_RULE_FORMATS[name]).value;
  const maxFps = Math.round(parseLimit("maxFps") ?? 0);

  return {
    category,
    maxFps,
    maxJoules: parseLimit("maxJoules") ?? deriveJoules(maxFps),
    minEngagementM: parseLimit("minEngagementM") ?? 0,
    magCapacity: parseLimit("magCapacity"),
  };
};

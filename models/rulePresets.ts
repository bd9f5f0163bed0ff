import type { Event, GrenadeKind, GrenadeRule, WeaponCategory, WeaponRule } from "@/api/schema";
import { GRENADE_KINDS, GRENADE_TYPES, WEAPON_CATEGORIES } from "./rules";
import { deriveJoules } from "./weaponRuleForm";

export type EventRules = Pick<Event, "weaponRules" | "grenadeRules">;

export const PRESET_NAMES = ["outdoor", "cqb", "milsim"] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

type WeaponLimits = [maxFps: number, minEngagementM: number, magCapacity?: number];

const OUTDOOR_LIMITS: Record<WeaponCategory, WeaponLimits> = {
  pistol: [330, 0],
  smg: [330, 0],
  ar: [350, 5],
  dmr: [450, 20, 120],
  lmg: [350, 5, 2500],
  mmg: [400, 15, 2500],
  hmg: [400, 20, 3500],
  sniper: [500, 30, 50],
};

const CQB_LIMITS: Partial<typeof OUTDOOR_LIMITS> = {
  pistol: [330, 0, 30],
  smg: [330, 0, 120],
  ar: [330, 0, 120],
};

const MILSIM_LIMITS: typeof OUTDOOR_LIMITS = {
  pistol: [330, 0, 30],
  smg: [330, 0, 60],
  ar: [350, 5, 60],
  dmr: [450, 20, 60],
  lmg: [400, 15, 1500],
  mmg: [400, 15, 3000],
  hmg: [450, 25, 3500],
  sniper: [550, 30, 30],
};

const createWeaponRule = (
  category: WeaponCategory,
  [maxFps, minEngagementM, magCapacity]: WeaponLimits,
): WeaponRule => ({
  category,
  maxFps,
  maxJoules: deriveJoules(maxFps),
  minEngagementM,
  magCapacity,
});

/** Returns the limits with which a category starts when the organizer allows it. */
export const createDefaultWeaponRule = (category: WeaponCategory): WeaponRule =>
  createWeaponRule(category, OUTDOOR_LIMITS[category]);

/** Returns all six grenade rules in display order; one that `rules` lacks is not allowed. */
export const completeGrenadeRules = (rules: readonly GrenadeRule[]): GrenadeRule[] =>
  GRENADE_KINDS.flatMap((kind) =>
    GRENADE_TYPES.map(
      (type) =>
        rules.find((rule) => rule.kind === kind && rule.type === type) ?? {
          kind,
          type,
          allowed: false,
        },
    ),
  );

const createPreset = (
  limitsByCategory: Partial<typeof OUTDOOR_LIMITS>,
  allowedKinds: readonly GrenadeKind[],
): EventRules => ({
  weaponRules: WEAPON_CATEGORIES.flatMap((category) => {
    const limits = limitsByCategory[category];
    return limits ? [createWeaponRule(category, limits)] : [];
  }),
  grenadeRules: completeGrenadeRules([]).map((rule) => ({
    ...rule,
    allowed: allowedKinds.includes(rule.kind) && rule.type !== "pyro",
  })),
});

export const RULE_PRESETS: Record<PresetName, EventRules> = {
  outdoor: createPreset(OUTDOOR_LIMITS, GRENADE_KINDS),
  cqb: createPreset(CQB_LIMITS, ["grenade"]),
  milsim: createPreset(MILSIM_LIMITS, GRENADE_KINDS),
};

/** Returns the same text for equal rules, whatever the order of their elements and properties. */
const serializeRules = ({ weaponRules, grenadeRules }: EventRules): string =>
  [...weaponRules, ...completeGrenadeRules(grenadeRules)]
    .map((rule) => JSON.stringify(rule, Object.keys(rule).sort()))
    .sort()
    .join();

export const findPresetName = (rules: EventRules): PresetName | undefined =>
  PRESET_NAMES.find((name) => serializeRules(RULE_PRESETS[name]) === serializeRules(rules));

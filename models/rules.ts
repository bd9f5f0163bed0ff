import type { GrenadeKind, GrenadeType, WeaponCategory } from "@/api/schema";

export const WEAPON_CATEGORIES: readonly WeaponCategory[] = [
  "pistol",
  "smg",
  "ar",
  "dmr",
  "lmg",
  "mmg",
  "hmg",
  "sniper",
];
export const GRENADE_KINDS: readonly GrenadeKind[] = ["grenade", "launcher"];
export const GRENADE_TYPES: readonly GrenadeType[] = ["spring", "gas", "pyro"];

/** The BB weight at which `maxJoules` is derived from `maxFps`. */
export const REFERENCE_BB_WEIGHT_G = 0.2;
export const METERS_PER_FOOT = 0.3048;

/** Returns the muzzle energy of a BB of `bbWeightG` grams, rounded to 2 decimals. */
export const calculateJoules = (fps: number, bbWeightG: number): number => {
  const metersPerSecond = fps * METERS_PER_FOOT;
  const joules = 0.5 * (bbWeightG / 1000) * metersPerSecond * metersPerSecond;
  return Math.round(joules * 100) / 100;
};

import type { ChronoReading, WeaponRule } from "@/api/schema";
import { type NumberFormat, parseNumber } from "@/utils/parseNumber";
import { METERS_PER_FOOT, calculateJoules } from "./rules";

export type ChronoMeasurement = Pick<ChronoReading, "role" | "fps" | "bbWeightG">;
export type ChronoResult = Omit<ChronoReading, "id" | "measuredAt">;
export type VelocityUnit = "fps" | "mps";

export const BB_WEIGHT_FORMAT: NumberFormat = { min: 0.12, max: 0.48, maxDecimalCount: 2 };

/** Both ranges lie within the server's 50 to 1,000 FPS. */
export const VELOCITY_FORMATS: Record<VelocityUnit, NumberFormat> = {
  fps: { min: 50, max: 1000, maxDecimalCount: 2 },
  mps: { min: 16, max: 300, maxDecimalCount: 2 },
};

/** Returns the velocity `text`, typed in `unit`, as whole FPS, or undefined when it is invalid. */
export const parseFps = (text: string, unit: VelocityUnit): number | undefined => {
  const { value } = parseNumber(text, VELOCITY_FORMATS[unit]);
  return value && Math.round(unit === "mps" ? value / METERS_PER_FOOT : value);
};

/** Compares `measurement` with the rule of its role. A role without a rule is over the limit. */
export const evaluateMeasurement = (
  { role, fps, bbWeightG }: ChronoMeasurement,
  rules: readonly WeaponRule[],
): ChronoResult => {
  const rule = rules.find(({ category }) => category === role);
  const joules = calculateJoules(fps, bbWeightG);
  return {
    role,
    fps,
    bbWeightG,
    joules,
    maxFps: rule?.maxFps,
    maxJoules: rule?.maxJoules,
    isOverLimit: !rule || fps > rule.maxFps || joules > rule.maxJoules,
  };
};

/** Returns a reading that is over the limit and is the latest of its role in `readings`. */
export const findFlaggedReading = (readings: readonly ChronoResult[]): ChronoResult | undefined => {
  const latestByRole = new Map(readings.map((reading) => [reading.role, reading]));
  return [...latestByRole.values()].find((reading) => reading.isOverLimit);
};

/** Returns the flagged reading, or else the latest one of the role that the player checked in with. */
export const selectSummaryReading = (readings: readonly ChronoResult[]): ChronoResult | undefined =>
  findFlaggedReading(readings) ?? readings.filter(({ role }) => role === readings[0]?.role).at(-1);

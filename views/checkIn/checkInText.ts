import type { TFunction } from "i18next";
import type { Attendee, CheckIn } from "@/api/schema";
import { formatBookingCode } from "@/models/bookingCode";
import type { ChronoMeasurement, ChronoResult } from "@/models/chrono";
import { calculateJoules } from "@/models/rules";
import { formatTime } from "@/utils/athensTime";

/** Joins `parts` so that a line breaks only between them. */
const joinNonBreakingParts = (parts: string[]): string =>
  parts.map((part) => part.replace(/ /g, "\u00a0")).join(" · ");

export const getAttendeeName = (t: TFunction, attendee: Attendee): string =>
  attendee.displayName ?? attendee.email ?? t("checkIn.unnamedPlayer");

/** "Attica Wolves · K7MXP 4TR9H" */
export const formatTeamAndCode = ({ teamName, bookingCode }: Attendee): string => {
  const code = joinNonBreakingParts([formatBookingCode(bookingCode)]);
  return teamName ? `${teamName} · ${code}` : code;
};

/** "AR · 350 FPS · 0.20 g · 1.14 J" */
export const formatMeasurement = (
  t: TFunction,
  { role, fps, bbWeightG }: ChronoMeasurement,
): string =>
  joinNonBreakingParts([
    t(`event.weaponCategories.${role}`),
    `${fps} FPS`,
    `${bbWeightG.toFixed(2)} g`,
    `${calculateJoules(fps, bbWeightG).toFixed(2)} J`,
  ]);

/** "Limit 400 FPS, 1.49 J", or the statement that a role without limits is not allowed. */
export const formatLimits = (
  t: TFunction,
  { maxFps, maxJoules }: Pick<ChronoResult, "maxFps" | "maxJoules"> = {},
): string =>
  maxJoules === undefined
    ? t("checkIn.chrono.roleNotAllowed")
    : t("checkIn.chrono.limits", { maxFps, maxJoules: maxJoules.toFixed(2) });

/** "At 10:32 by Maria Dimou" */
export const formatScanOrigin = (
  t: TFunction,
  { scannedAt, scannedByName }: Pick<CheckIn, "scannedAt" | "scannedByName">,
): string =>
  t(scannedByName ? "checkIn.scannedAtBy" : "checkIn.scannedAt", {
    time: formatTime(scannedAt),
    name: scannedByName,
  });

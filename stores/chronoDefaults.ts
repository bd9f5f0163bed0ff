import type { WeaponCategory } from "@/api/schema";
import type { VelocityUnit } from "@/models/chrono";
import { REFERENCE_BB_WEIGHT_G } from "@/models/rules";
import { createPersistedStore } from "./persistedStore";

interface ChronoDefaults {
  role: WeaponCategory;
  bbWeightG: number;
  velocityUnit: VelocityUnit;
}

/** The values with which the chrono form opens: those of the last check-in. */
export const useChronoDefaults = createPersistedStore<ChronoDefaults>({
  name: "chronoDefaults",
  version: 1,
  scope: "device",
  initialState: { role: "ar", bbWeightG: REFERENCE_BB_WEIGHT_G, velocityUnit: "fps" },
});

import type { FireDangerBand } from "@/api/schema";
import type { ColorName } from "@/components";

/** From low to very high. `fill` is for the gauge and dots; `text` has the contrast for a label. */
export const fireDangerColors: Record<FireDangerBand, { fill: string; text: ColorName }> = {
  low: { fill: "#22c55e", text: "success" },
  moderate: { fill: "#eab308", text: "warning" },
  high: { fill: "#f97316", text: "error" },
  very_high: { fill: "#dc2626", text: "error" },
};

import type { LucideIcon } from "lucide-react-native";
import Gauge from "lucide-react-native/icons/gauge";
import Info from "lucide-react-native/icons/info";
import Shield from "lucide-react-native/icons/shield";
import SquareParking from "lucide-react-native/icons/square-parking";
import Swords from "lucide-react-native/icons/swords";
import Toilet from "lucide-react-native/icons/toilet";
import type { HotspotType } from "@/api/schema";

// The colours on a map are the same in both themes, because they must also suit satellite tiles.
export const BOUNDARY_COLOR = "#65a30d";
export const INVALID_COLOR = "#ef4444";
export const PIN_COLOR = "#3f6212";
export const PIN_FOREGROUND_COLOR = "#ffffff";
const PART_COLORS = ["#65a30d", "#0ea5e9", "#f97316", "#a855f7", "#ec4899", "#14b8a6"] as const;

export const getPartColor = (index: number): string =>
  PART_COLORS[index % PART_COLORS.length] ?? PART_COLORS[0];

/** Returns `hexColor` (#rrggbb) at 30% opacity. */
export const getFillColor = (hexColor: string): string => `${hexColor}4d`;

export const hotspotStyles: Record<HotspotType, { icon: LucideIcon; color: string }> = {
  parking: { icon: SquareParking, color: "#075985" },
  safe_zone: { icon: Shield, color: "#166534" },
  chrono: { icon: Gauge, color: "#6d28d9" },
  play_area: { icon: Swords, color: "#b91c1c" },
  toilet: { icon: Toilet, color: "#92400e" },
  other: { icon: Info, color: "#52525b" },
};

export const HOTSPOT_TYPES = Object.keys(hotspotStyles) as HotspotType[];

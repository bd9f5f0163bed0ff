import { useTranslation } from "react-i18next";
import type { DiscoverField } from "@/api/schema";
import { type Position, calculateDistanceKm } from "@/models/position";
import { useFormatter } from "@/utils/formatter";
import { useUserPosition } from "./useUserPosition";

/** Each function omits the distance when the user has no position. */
interface FieldCaptions {
  /** "Parnitha Woods · 24 km" */
  appendDistance: (text: string, target: Position) => string;
  /** "Attica · 24 km · 3 games" */
  describeField: (field: DiscoverField) => string;
}

export const useFieldCaptions = (): FieldCaptions => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = useUserPosition();

  const appendDistance = (text: string, target: Position): string =>
    position ? `${text} · ${formatDistance(calculateDistanceKm(position, target))}` : text;

  return {
    appendDistance,
    describeField: (field) => {
      const eventCount = t("discover.eventCount", { count: field.eventCount });
      return `${appendDistance(field.region, field)} · ${eventCount}`;
    },
  };
};

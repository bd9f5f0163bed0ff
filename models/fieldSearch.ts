import type { DiscoverField } from "@/api/schema";
import { normalizeSearchText } from "@/utils/text";
import { type Position, calculateDistanceKm } from "./position";

/** Returns the fields whose name and region contain every word of `text`, nearest to `position` first. */
export const searchFields = (
  fields: readonly DiscoverField[],
  text: string,
  position: Position | null,
): DiscoverField[] => {
  const words = normalizeSearchText(text).split(" ");
  const matches = fields.filter((field) => {
    const fieldText = normalizeSearchText(`${field.name} ${field.region}`);
    return words.every((word) => fieldText.includes(word));
  });
  return position
    ? matches.sort(
        (first, second) =>
          calculateDistanceKm(position, first) - calculateDistanceKm(position, second),
      )
    : matches;
};

import type { TFunction } from "i18next";
import type { HotspotInput } from "@/api/schema";
import type { Vertices } from "@/models/polygon";
import { calculateAreaM2 } from "@/models/polygonArea";

/** Returns hectares in English and stremmata in Greek. */
export const formatArea = (t: TFunction, vertices: Vertices): string => {
  const areaM2 = calculateAreaM2(vertices);
  return t("field.area", { hectares: areaM2 / 10_000, stremmata: areaM2 / 1000 });
};

/** "5 corners · 4.2 ha", or undefined for fewer than 3 `vertices`. */
export const formatOutlineSummary = (t: TFunction, vertices: Vertices): string | undefined =>
  vertices.length < 3
    ? undefined
    : t("field.drawing.outlineSummary", {
        vertexCount: vertices.length,
        area: formatArea(t, vertices),
      });

export const getHotspotTitle = (
  t: TFunction,
  hotspot: Pick<HotspotInput, "name" | "type">,
): string => hotspot.name.trim() || t(`field.hotspotTypes.${hotspot.type}`);

export const getPartTitle = (t: TFunction, name: string, index: number): string =>
  name.trim() || t("field.editor.partNumber", { number: index + 1 });

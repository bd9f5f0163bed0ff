import type { TFunction } from "i18next";
import type { MapMarker, MapPolygon } from "@/device/map";
import { type FieldLayout, listOutlineVertices } from "@/models/fieldLayout";
import { findInteriorPosition } from "@/models/polygonArea";
import { getHotspotTitle, getPartTitle } from "@/views/field/fieldText";
import { LabelSymbol, PinSymbol } from "./MapSymbols";
import { BOUNDARY_COLOR, getFillColor, getPartColor, hotspotStyles } from "./mapStyles";

export const buildFieldPolygons = ({ boundary, parts }: FieldLayout): MapPolygon[] => [
  {
    id: "boundary",
    vertices: boundary,
    strokeColor: BOUNDARY_COLOR,
    fillColor: `${BOUNDARY_COLOR}1a`,
    isDashed: true,
  },
  ...parts.map(({ vertices }, index) => ({
    id: `part:${index}`,
    vertices,
    strokeColor: getPartColor(index),
    fillColor: getFillColor(getPartColor(index)),
  })),
];

/** Returns the part labels, the hotspots and, for a field without any outline, its position. */
export const buildFieldMarkers = (t: TFunction, layout: FieldLayout): MapMarker[] => {
  const { position, parts, hotspots } = layout;
  const positionMarkers =
    position && listOutlineVertices(layout).length === 0
      ? [
          {
            id: "position",
            position,
            label: t("field.drawing.positionTitle"),
            content: <PinSymbol size={38} />,
          },
        ]
      : [];
  const partMarkers = parts.flatMap(({ name, vertices }, index) => {
    const label = getPartTitle(t, name, index);
    const labelPosition = findInteriorPosition(vertices);
    const content = <LabelSymbol text={label} />;
    return labelPosition
      ? { id: `part:${index}:${label}`, position: labelPosition, label, content }
      : [];
  });
  const hotspotMarkers = hotspots.map((hotspot, index) => ({
    id: `hotspot:${index}:${hotspot.type}`,
    position: { lat: hotspot.lat, lng: hotspot.lng },
    label: getHotspotTitle(t, hotspot),
    content: <PinSymbol {...hotspotStyles[hotspot.type]} />,
  }));
  return [...positionMarkers, ...partMarkers, ...hotspotMarkers];
};

import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Polygon as SvgPolygon } from "react-native-svg";
import type { FieldPart, FieldSummary, Polygon } from "@/api/schema";
import { convertToRadians } from "@/models/position";
import { selectByHash } from "@/utils/text";
import { buildContourMapPath } from "./contours";

interface CoverPalette {
  background: string;
  foreground: string;
}

export const brandPalette: CoverPalette = { background: "#1f3310", foreground: "#bef264" };

const palettes: [CoverPalette, ...CoverPalette[]] = [
  brandPalette,
  { background: "#0c2f3a", foreground: "#7dd3fc" },
  { background: "#3a2410", foreground: "#fdba74" },
  { background: "#0d3329", foreground: "#6ee7b7" },
  { background: "#272145", foreground: "#c4b5fd" },
  { background: "#33300f", foreground: "#fde68a" },
];

export const getCoverPalette = (fieldId: string): CoverPalette => selectByHash(palettes, fieldId);

/** The side, in viewBox units, of the square around the origin that the field fills. */
const OUTLINE_SIZE = 108;

const layouts = {
  thumbnail: {
    viewBox: "-82 -82 164 164",
    contourPath: buildContourMapPath(6, 21),
    strokeWidth: 2.4,
  },
  // The viewBox is taller than any banner, so the width alone sets the scale.
  banner: {
    viewBox: "-316 -300 390 600",
    contourPath: buildContourMapPath(18, 20),
    strokeWidth: 1.2,
  },
};

const innerContourPath = buildContourMapPath(3, 14);

/** Returns a function that converts a polygon to SVG points, with `polygons` filling OUTLINE_SIZE. */
const createProjection = (polygons: Polygon[], lat: number): ((polygon: Polygon) => string) => {
  const projectRing = (polygon: Polygon): { x: number; y: number }[] =>
    polygon.coordinates.flat().map(([vertexLng = 0, vertexLat = 0]) => ({
      x: vertexLng * Math.cos(convertToRadians(lat)),
      y: -vertexLat,
    }));
  const points = polygons.flatMap(projectRing);
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = OUTLINE_SIZE / Math.max(right - left, bottom - top);

  return (polygon) =>
    projectRing(polygon)
      .map(({ x, y }) => `${(x - (left + right) / 2) * scale},${(y - (top + bottom) / 2) * scale}`)
      .join(" ");
};

interface FieldCoverImageProps {
  /** Without a field, the cover has the brand's colours. */
  field?: Pick<FieldSummary, "id" | "lat" | "boundary">;
  /** The parts to fill. */
  bookedParts?: readonly FieldPart[];
  layout: keyof typeof layouts;
}

/** Fills its parent with the boundary of `field` inside contour lines. */
export const FieldCoverImage = memo(function FieldCoverImage({
  field,
  bookedParts = [],
  layout,
}: FieldCoverImageProps): ReactElement {
  const { background, foreground } = field ? getCoverPalette(field.id) : brandPalette;
  const { viewBox, contourPath, strokeWidth } = layouts[layout];
  const partPolygons = bookedParts.flatMap((part) => part.polygon ?? []);
  const polygons = field?.boundary ? [field.boundary, ...partPolygons] : partPolygons;
  const projectPolygon = createProjection(polygons, field?.lat ?? 0);
  const stroke = { stroke: foreground, strokeWidth, strokeLinejoin: "round" } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMaxYMid slice">
        <Path d={contourPath} fill="none" {...stroke} strokeOpacity={0.15} />
        {polygons.length === 0 && (
          <Path d={innerContourPath} fill={background} {...stroke} strokeOpacity={0.7} />
        )}
        {field?.boundary && (
          <SvgPolygon points={projectPolygon(field.boundary)} fill={background} />
        )}
        {polygons.map((polygon, index) => (
          <SvgPolygon
            key={index}
            points={projectPolygon(polygon)}
            fill={foreground}
            fillOpacity={polygon === field?.boundary ? 0.12 : 0.72}
            {...stroke}
          />
        ))}
      </Svg>
    </View>
  );
});

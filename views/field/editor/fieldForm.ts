import type { UseFormReturn } from "react-hook-form";
import type { Field, FieldInput } from "@/api/schema";
import { type FieldLayout, buildFieldLayout } from "@/models/fieldLayout";
import { convertToPolygon } from "@/models/polygon";
import type { Position } from "@/models/position";
import { formatCoordinates, parseCoordinates } from "@/utils/coordinates";

export interface FieldFormValues extends Omit<FieldLayout, "position"> {
  name: string;
  region: string;
  /** The position as it was typed or pasted. */
  coordinates: string;
}

export type FieldForm = UseFormReturn<FieldFormValues>;

/** The value of the form that is being edited on the map. A hotspot past the last index is new. */
export type MapEditTarget =
  { kind: "position" | "boundary" } | { kind: "part" | "hotspot"; index: number };

export const buildFormValues = (field?: Field): FieldFormValues => {
  if (!field) {
    return { name: "", region: "", coordinates: "", boundary: [], parts: [], hotspots: [] };
  }
  const { boundary, parts, hotspots } = buildFieldLayout(field);
  const coordinates = formatCoordinates(field);
  return { name: field.name, region: field.region, coordinates, boundary, parts, hotspots };
};

/** `values` must have passed the validation of the form. */
export const buildFieldInput = (values: FieldFormValues): FieldInput => {
  const { position, error } = parseCoordinates(values.coordinates);
  if (!position) {
    throw new Error(`values.coordinates failed to parse: ${error}`);
  }
  return {
    name: values.name,
    region: values.region,
    ...position,
    boundary: convertToPolygon(values.boundary),
    parts: values.parts.map(({ partId, name, vertices }) => ({
      id: partId,
      name,
      polygon: convertToPolygon(vertices),
    })),
    hotspots: values.hotspots,
  };
};

export const setFormPosition = (form: FieldForm, position: Position): void =>
  form.setValue("coordinates", formatCoordinates(position), {
    shouldDirty: true,
    shouldValidate: true,
  });

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HotspotInput } from "@/api/schema";
import { type FieldLayout, fitFieldRegion } from "@/models/fieldLayout";
import type { Vertices } from "@/models/polygon";
import type { Position } from "@/models/position";
import { getPartTitle } from "@/views/field/fieldText";
import { BOUNDARY_COLOR, getPartColor } from "@/views/field/map/mapStyles";
import { HotspotEditor } from "./HotspotEditor";
import { PolygonEditor } from "./PolygonEditor";
import { PositionPicker } from "./PositionPicker";
import { type FieldForm, type MapEditTarget, setFormPosition } from "./fieldForm";

interface MapEditorProps {
  form: FieldForm;
  /** The current values of `form`. */
  layout: FieldLayout;
  target: MapEditTarget;
  onClose: () => void;
}

/** Opens the editor for `target` and writes its result to `form`. */
export const MapEditor = ({ form, layout, target, onClose }: MapEditorProps): ReactElement => {
  const { t } = useTranslation();
  const { boundary, parts, hotspots } = layout;
  const frameProps = { initialRegion: fitFieldRegion(layout), onClose };

  const savePosition = (position: Position): void => {
    setFormPosition(form, position);
    onClose();
  };

  const saveVertices = (
    path: "boundary" | `parts.${number}.vertices`,
    vertices: Vertices,
  ): void => {
    form.setValue(path, vertices, { shouldDirty: true });
    onClose();
  };

  const saveHotspots = (nextHotspots: HotspotInput[]): void => {
    form.setValue("hotspots", nextHotspots, { shouldDirty: true });
    onClose();
  };

  switch (target.kind) {
    case "position":
      return <PositionPicker layout={layout} onFinish={savePosition} onClose={onClose} />;
    case "boundary":
      return (
        <PolygonEditor
          {...frameProps}
          title={t("field.boundary")}
          color={BOUNDARY_COLOR}
          initialVertices={boundary}
          backgroundLayout={{ ...layout, boundary: [] }}
          onFinish={(vertices) => saveVertices("boundary", vertices)}
        />
      );
    case "part": {
      const { name = "", vertices: initialVertices = [] } = parts[target.index] ?? {};
      const backgroundParts = parts.map((part, index) =>
        index === target.index ? { ...part, vertices: [] } : part,
      );
      return (
        <PolygonEditor
          {...frameProps}
          title={getPartTitle(t, name, target.index)}
          color={getPartColor(target.index)}
          initialVertices={initialVertices}
          backgroundLayout={{ ...layout, parts: backgroundParts }}
          onFinish={(vertices) => saveVertices(`parts.${target.index}.vertices`, vertices)}
        />
      );
    }
    case "hotspot": {
      const [before, after] = [hotspots.slice(0, target.index), hotspots.slice(target.index + 1)];
      return (
        <HotspotEditor
          {...frameProps}
          hotspot={hotspots[target.index]}
          backgroundLayout={{ ...layout, hotspots: [...before, ...after] }}
          onFinish={(hotspot) => saveHotspots([...before, hotspot, ...after])}
          onRemove={() => saveHotspots([...before, ...after])}
        />
      );
    }
  }
};

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FieldLayout, fitFieldRegion } from "@/models/fieldLayout";
import type { Position } from "@/models/position";
import { formatCoordinates } from "@/utils/coordinates";
import { PinSymbol } from "@/views/field/map/MapSymbols";
import { MapEditorFrame } from "./MapEditorFrame";

interface PositionPickerProps {
  layout: FieldLayout;
  onFinish: (position: Position) => void;
  onClose: () => void;
}

export const PositionPicker = ({
  layout,
  onFinish,
  onClose,
}: PositionPickerProps): ReactElement => {
  const { t } = useTranslation();
  const [position, setPosition] = useState(layout.position);
  const title = t("field.drawing.positionTitle");
  const marker = { id: "edited", label: title, content: <PinSymbol size={44} /> };

  return (
    <MapEditorFrame
      title={title}
      subtitle={position && formatCoordinates(position)}
      hint={t("field.drawing.positionHint")}
      backgroundLayout={{ ...layout, position: undefined }}
      initialRegion={fitFieldRegion(layout)}
      markers={position ? [{ ...marker, position, onDragEnd: setPosition }] : []}
      onPosition={setPosition}
      hasChanges={JSON.stringify(position) !== JSON.stringify(layout.position)}
      canFinish={position !== undefined}
      onFinish={() => position && onFinish(position)}
      onClose={onClose}
    />
  );
};

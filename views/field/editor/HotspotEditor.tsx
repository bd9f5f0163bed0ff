import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { HotspotInput } from "@/api/schema";
import { Chip, ChipRow, Column, IconButton, TextField, spacing } from "@/components";
import type { FieldLayout } from "@/models/fieldLayout";
import type { MapRegion } from "@/models/mapRegion";
import type { Position } from "@/models/position";
import { createLengthValidator } from "@/utils/validation";
import { getHotspotTitle } from "@/views/field/fieldText";
import { PinSymbol } from "@/views/field/map/MapSymbols";
import { HOTSPOT_TYPES, hotspotStyles } from "@/views/field/map/mapStyles";
import { MapEditorFrame } from "./MapEditorFrame";

const validateHotspotName = createLengthValidator(0, 80);

interface HotspotDraft extends Pick<HotspotInput, "name" | "type"> {
  position?: Position;
}

interface HotspotEditorProps {
  /** Undefined for a new hotspot. */
  hotspot?: HotspotInput;
  backgroundLayout: FieldLayout;
  initialRegion: MapRegion;
  onFinish: (hotspot: HotspotInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

export const HotspotEditor = ({
  hotspot,
  onFinish,
  onRemove,
  ...frameProps
}: HotspotEditorProps): ReactElement => {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<HotspotDraft>>({});
  const {
    name = hotspot?.name ?? "",
    type = hotspot?.type ?? "parking",
    position = hotspot,
  } = changes;
  const nameError = validateHotspotName(name);

  const applyChange = (change: Partial<HotspotDraft>): void =>
    setChanges((previousChanges) => ({ ...previousChanges, ...change }));
  const moveHotspot = (nextPosition: Position): void => applyChange({ position: nextPosition });

  const marker = {
    id: `edited:${type}`,
    label: getHotspotTitle(t, { name, type }),
    content: <PinSymbol {...hotspotStyles[type]} size={44} />,
    onDragEnd: moveHotspot,
  };

  return (
    <MapEditorFrame
      {...frameProps}
      title={t("field.drawing.hotspotTitle")}
      subtitle={t(`field.hotspotTypes.${type}`)}
      hint={t("field.drawing.hotspotHint")}
      markers={position ? [{ ...marker, position }] : []}
      onPosition={moveHotspot}
      inputs={
        <Column gap="xs" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
          <ChipRow>
            {HOTSPOT_TYPES.map((option) => (
              <Chip
                key={option}
                role="radio"
                icon={hotspotStyles[option].icon}
                title={t(`field.hotspotTypes.${option}`)}
                isSelected={option === type}
                onPress={() => applyChange({ type: option })}
              />
            ))}
          </ChipRow>
          <TextField
            label={t("field.drawing.hotspotName")}
            hidesLabel
            placeholder={t("field.drawing.hotspotName")}
            value={name}
            error={nameError}
            returnKeyType="done"
            onChangeText={(text) => applyChange({ name: text })}
          />
        </Column>
      }
      footerButtons={
        hotspot && (
          <IconButton
            variant="destructive"
            icon={Trash}
            label={t("common.remove")}
            onPress={onRemove}
          />
        )
      }
      hasChanges={Object.keys(changes).length > 0}
      canFinish={position !== undefined && !nameError}
      onFinish={() => position && onFinish({ name, type, lat: position.lat, lng: position.lng })}
    />
  );
};

import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HotspotInput } from "@/api/schema";
import { ListGroup, ListRow, Section, Text, TextButton } from "@/components";
import { getHotspotTitle } from "@/views/field/fieldText";
import { PinSymbol } from "@/views/field/map/MapSymbols";
import { hotspotStyles } from "@/views/field/map/mapStyles";

const MAX_HOTSPOT_COUNT = 200;

interface HotspotsSectionProps {
  hotspots: HotspotInput[];
  /** Receives `hotspots.length` for a new hotspot. */
  onEditHotspot: (index: number) => void;
}

export const HotspotsSection = ({
  hotspots,
  onEditHotspot,
}: HotspotsSectionProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Section
      title={t("field.hotspots")}
      action={
        <TextButton
          icon={Plus}
          title={t("field.editor.addHotspot")}
          disabled={hotspots.length >= MAX_HOTSPOT_COUNT}
          onPress={() => onEditHotspot(hotspots.length)}
        />
      }
    >
      {hotspots.length === 0 ? (
        <Text variant="caption">{t("field.editor.hotspotsHint")}</Text>
      ) : (
        <ListGroup>
          {hotspots.map((hotspot, index) => (
            <ListRow
              key={index}
              leading={<PinSymbol {...hotspotStyles[hotspot.type]} size={34} />}
              title={getHotspotTitle(t, hotspot)}
              subtitle={hotspot.name.trim() && t(`field.hotspotTypes.${hotspot.type}`)}
              onPress={() => onEditHotspot(index)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
};

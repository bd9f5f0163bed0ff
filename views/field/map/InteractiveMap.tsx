import MapIcon from "lucide-react-native/icons/map";
import Satellite from "lucide-react-native/icons/satellite";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, IconButton, spacing } from "@/components";
import type { MapViewProps } from "@/device/map";
import { useDeviceServices } from "@/device/services";

interface InteractiveMapProps extends Omit<MapViewProps, "isInteractive" | "showsSatellite"> {
  startsWithSatellite?: boolean;
  /** Buttons under the satellite toggle. */
  controls?: ReactNode;
}

/** A map with a satellite toggle that fills the free height of its screen. */
export const InteractiveMap = ({
  startsWithSatellite = false,
  controls,
  ...mapProps
}: InteractiveMapProps): ReactElement => {
  const { t } = useTranslation();
  const { MapView, hasTiles } = useDeviceServices().map;
  const [showsSatellite, setShowsSatellite] = useState(startsWithSatellite);

  return (
    <Column flex>
      <MapView {...mapProps} showsSatellite={showsSatellite} />
      <Column gap="sm" align="flex-end" style={styles.controls}>
        {hasTiles && (
          <IconButton
            variant="raised"
            icon={showsSatellite ? MapIcon : Satellite}
            label={t(showsSatellite ? "field.hideSatellite" : "field.showSatellite")}
            onPress={() => setShowsSatellite(!showsSatellite)}
          />
        )}
        {controls}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  controls: { position: "absolute", top: spacing.md, right: spacing.md, pointerEvents: "box-none" },
});

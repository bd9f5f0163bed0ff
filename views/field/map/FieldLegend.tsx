import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row, Text, spacing } from "@/components";
import type { FieldLayout } from "@/models/fieldLayout";
import { PinSymbol } from "./MapSymbols";
import {
  BOUNDARY_COLOR,
  HOTSPOT_TYPES,
  getFillColor,
  getPartColor,
  hotspotStyles,
} from "./mapStyles";

export const PartSwatch = ({ index }: { index: number }): ReactElement => {
  const color = getPartColor(index);

  return (
    <View style={[styles.swatch, { borderColor: color, backgroundColor: getFillColor(color) }]} />
  );
};

const LegendItem = ({ title, children }: PropsWithChildren<{ title: string }>): ReactElement => (
  <Row style={styles.item}>
    {children}
    <Text variant="caption" color="text">
      {title}
    </Text>
  </Row>
);

export const FieldLegend = ({ layout }: { layout: FieldLayout }): ReactElement | null => {
  const { t } = useTranslation();
  const { boundary, parts, hotspots } = layout;
  const usedTypes = HOTSPOT_TYPES.filter((type) =>
    hotspots.some((hotspot) => hotspot.type === type),
  );

  if (boundary.length + parts.length + hotspots.length === 0) {
    return null;
  }
  return (
    <Row wrap style={styles.legend}>
      {boundary.length > 0 && (
        <LegendItem title={t("field.boundary")}>
          <View style={[styles.swatch, styles.boundary]} />
        </LegendItem>
      )}
      {parts.map(({ name }, index) => (
        <LegendItem key={index} title={name}>
          <PartSwatch index={index} />
        </LegendItem>
      ))}
      {usedTypes.map((type) => (
        <LegendItem key={type} title={t(`field.hotspotTypes.${type}`)}>
          <PinSymbol {...hotspotStyles[type]} size={24} />
        </LegendItem>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: 6 },
  item: { gap: 6, maxWidth: "100%", minHeight: 24 },
  swatch: { width: 16, height: 16, borderWidth: 2, borderRadius: 4 },
  boundary: { borderColor: BOUNDARY_COLOR, borderStyle: "dashed" },
});

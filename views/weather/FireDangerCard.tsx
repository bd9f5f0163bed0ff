import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FieldWeather } from "@/api/schema";
import { Badge, Card, Column, Icon, Row, Text, radii, useTheme } from "@/components";
import { CivilProtectionLink } from "./WeatherLinks";
import { fireDangerColors } from "./fireDangerColors";

const THUMB_SIZE = 16;

const FireDangerGauge = ({ score }: { score: number }): ReactElement => {
  const { colors } = useTheme();

  return (
    <Row aria-hidden style={styles.gauge}>
      {Object.values(fireDangerColors).map(({ fill }) => (
        <View key={fill} style={[styles.band, { backgroundColor: fill }]} />
      ))}
      <View style={styles.thumbTrack}>
        <View
          style={[
            styles.thumb,
            { left: `${score}%`, borderColor: colors.text, backgroundColor: colors.surfaceRaised },
          ]}
        />
      </View>
    </Row>
  );
};

export const FireDangerCard = ({ weather }: { weather: FieldWeather }): ReactElement => {
  const { t } = useTranslation();
  const { fireDanger, recentRainMm } = weather;

  return (
    <Card style={{ paddingBottom: 2 }}>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <Icon icon={Flame} />
          <Text variant="rowTitle">{t("weather.fireDanger")}</Text>
        </Row>
        {fireDanger ? (
          <Badge
            color={fireDangerColors[fireDanger.band].text}
            title={`${t(`weather.bands.${fireDanger.band}`)} · ${fireDanger.score}`}
          />
        ) : (
          <Badge color="textSecondary" title={t("weather.bands.unavailable")} />
        )}
      </Row>
      {fireDanger && <FireDangerGauge score={fireDanger.score} />}
      <Column>
        {recentRainMm !== undefined && (
          <Text variant="caption">
            {t("weather.recentRain", { amount: Math.round(recentRainMm) })}
          </Text>
        )}
        <Text variant="caption">{t("weather.estimateHint")}</Text>
        <CivilProtectionLink />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  gauge: { gap: 3, height: THUMB_SIZE },
  band: { flex: 1, height: 8, borderRadius: radii.pill },
  thumbTrack: { position: "absolute", left: 0, right: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 3, borderRadius: radii.pill },
});

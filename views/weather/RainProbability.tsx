import Droplet from "lucide-react-native/icons/droplet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components";
import { formatPercent } from "./weatherText";

const LIKELY_RAIN_PERCENT = 50;

export const RainProbability = ({ percent }: { percent?: number }): ReactElement => {
  const { t } = useTranslation();
  const color = (percent ?? 0) >= LIKELY_RAIN_PERCENT ? "info" : "textSecondary";

  return (
    <Row
      role="img"
      aria-label={t("weather.rainProbability", { percent: formatPercent(percent) })}
      style={{ gap: 2 }}
    >
      <Icon icon={Droplet} color={color} size={10} />
      <Text variant="badge" color={color}>
        {formatPercent(percent)}
      </Text>
    </Row>
  );
};

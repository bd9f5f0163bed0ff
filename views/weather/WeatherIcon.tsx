import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDrizzle from "lucide-react-native/icons/cloud-drizzle";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudMoon from "lucide-react-native/icons/cloud-moon";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { WeatherCondition } from "@/api/schema";
import { type ColorName, Icon } from "@/components";

interface Appearance {
  icon: LucideIcon;
  color: ColorName;
}

const dayAppearances: Record<WeatherCondition, Appearance> = {
  clear: { icon: Sun, color: "warning" },
  partly_cloudy: { icon: CloudSun, color: "warning" },
  overcast: { icon: Cloud, color: "textSecondary" },
  fog: { icon: CloudFog, color: "textSecondary" },
  drizzle: { icon: CloudDrizzle, color: "info" },
  rain: { icon: CloudRain, color: "info" },
  snow: { icon: CloudSnow, color: "info" },
  thunderstorm: { icon: CloudLightning, color: "waitlist" },
  unknown: { icon: Thermometer, color: "textSecondary" },
};

const nightAppearances: Record<WeatherCondition, Appearance> = {
  ...dayAppearances,
  clear: { icon: Moon, color: "textSecondary" },
  partly_cloudy: { icon: CloudMoon, color: "textSecondary" },
};

interface WeatherIconProps {
  condition: WeatherCondition;
  isNight?: boolean;
  size?: number;
}

export const WeatherIcon = ({ condition, isNight, size }: WeatherIconProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View role="img" aria-label={t(`weather.conditions.${condition}`)}>
      <Icon {...(isNight ? nightAppearances : dayAppearances)[condition]} size={size} />
    </View>
  );
};

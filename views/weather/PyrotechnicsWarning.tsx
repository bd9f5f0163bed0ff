import ExternalLink from "lucide-react-native/icons/external-link";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Icon, Notice, Pressable } from "@/components";
import { hasHighFireDanger } from "@/models/weather";
import { useFormatter } from "@/utils/formatter";
import { openCivilProtectionMap } from "./WeatherLinks";
import { useEventWeather } from "./useEventWeather";

/** Warns when `event` allows pyrotechnics and any of its days has a high or very high fire danger. */
export const PyrotechnicsWarning = ({ event }: { event: Event }): ReactElement | null => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const weather = useEventWeather(event);
  const allowsPyrotechnics = event.grenadeRules.some(
    (rule) => rule.type === "pyro" && rule.allowed,
  );
  const dangerousDay = weather.status === "available" && weather.days.find(hasHighFireDanger);

  if (!allowsPyrotechnics || !dangerousDay) {
    return null;
  }
  return (
    <Pressable role="link" onPress={openCivilProtectionMap}>
      <Notice
        icon={Flame}
        color="error"
        title={t("weather.pyrotechnicsTitle")}
        message={t("weather.pyrotechnicsMessage", { date: formatShortDate(dangerousDay.date) })}
        action={<Icon icon={ExternalLink} color="error" size={16} />}
      />
    </Pressable>
  );
};

import CircleCheck from "lucide-react-native/icons/circle-check";
import Gauge from "lucide-react-native/icons/gauge";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WeaponRule } from "@/api/schema";
import { Notice } from "@/components";
import type { ChronoResult } from "@/models/chrono";
import { formatLimits } from "./checkInText";

interface LimitNoticeProps {
  /** Undefined when the selected role is not allowed. */
  rule?: WeaponRule;
  result?: ChronoResult;
}

export const LimitNotice = ({ rule, result }: LimitNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const limits = formatLimits(t, rule);

  if (!rule) {
    return <Notice icon={TriangleAlert} color="warning" title={limits} />;
  }
  if (!result) {
    return <Notice icon={Gauge} message={limits} />;
  }
  return result.isOverLimit ? (
    <Notice
      icon={TriangleAlert}
      color="warning"
      title={t("checkIn.chrono.overRoleLimit", {
        role: t(`event.weaponCategories.${rule.category}`),
      })}
      message={limits}
    />
  ) : (
    <Notice icon={CircleCheck} color="success" message={limits} />
  );
};

import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Registration, RegistrationStatus } from "@/api/schema";
import { Badge, type ColorName } from "@/components";

type RegistrationState = Pick<Registration, "status" | "waitlistPosition">;

const appearances: Record<RegistrationStatus, { color: ColorName; icon: LucideIcon }> = {
  pending: { color: "warning", icon: Clock },
  approved: { color: "success", icon: Check },
  rejected: { color: "error", icon: X },
  cancelled: { color: "textSecondary", icon: Ban },
  checked_in: { color: "info", icon: CheckCheck },
};

export const getRegistrationColor = ({ status, waitlistPosition }: RegistrationState): ColorName =>
  waitlistPosition ? "waitlist" : appearances[status].color;

export const RegistrationBadge = ({
  status,
  waitlistPosition,
}: RegistrationState): ReactElement => {
  const { t } = useTranslation();

  return waitlistPosition ? (
    <Badge
      color="waitlist"
      icon={ListOrdered}
      title={t("event.waitlistPosition", { position: waitlistPosition })}
    />
  ) : (
    <Badge {...appearances[status]} title={t(`event.registrationStatuses.${status}`)} />
  );
};

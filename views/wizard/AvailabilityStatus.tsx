import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type ColorName, Icon, MIN_TOUCH_SIZE, Row, Text, TextButton } from "@/components";
import type { WizardState } from "./useEventWizard";

interface StatusLineProps {
  icon: LucideIcon;
  color?: ColorName;
  message: string;
}

// Every status has the same height, so that the inputs below stay in position while a time is typed.
const StatusLine = ({
  icon,
  color = "textSecondary",
  message,
  children,
}: PropsWithChildren<StatusLineProps>): ReactElement => (
  <Row gap="sm" aria-live="polite" style={{ minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 }}>
    <Icon icon={icon} color={color} size={16} />
    <Text flex variant="label" color={color} numberOfLines={2}>
      {message}
    </Text>
    {children}
  </Row>
);

interface AvailabilityStatusProps {
  wizard: WizardState;
  onResolve: () => void;
}

export const AvailabilityStatus = ({
  wizard,
  onResolve,
}: AvailabilityStatusProps): ReactElement => {
  const { t } = useTranslation();
  const { timeRange, selectedParts, conflicts, bookingsQuery } = wizard;
  const [firstConflict] = conflicts;

  if (!timeRange || selectedParts.length === 0) {
    return <StatusLine icon={CircleDashed} message={t("wizard.bookings.incomplete")} />;
  }
  if (firstConflict) {
    const count = new Set(conflicts.map((conflict) => conflict.eventId)).size;
    return (
      <StatusLine
        icon={CalendarX}
        color="error"
        message={t("wizard.bookings.overlaps", { count, title: firstConflict.title })}
      >
        <TextButton title={t("wizard.bookings.resolve")} onPress={onResolve} />
      </StatusLine>
    );
  }
  if (bookingsQuery.isError) {
    return (
      <StatusLine icon={WifiOff} color="warning" message={t("wizard.bookings.checkFailed")}>
        <TextButton title={t("common.retry")} onPress={() => void bookingsQuery.refetch()} />
      </StatusLine>
    );
  }
  return bookingsQuery.isPending ? (
    <StatusLine icon={CircleDashed} message={t("wizard.bookings.checking")} />
  ) : (
    <StatusLine icon={CircleCheck} color="success" message={t("wizard.bookings.available")} />
  );
};

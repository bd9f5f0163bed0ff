import CheckCheck from "lucide-react-native/icons/check-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row, spacing } from "@/components";
import type { LocalCheckIn } from "@/models/checkIn";
import { findFlaggedReading } from "@/models/chrono";
import { formatTime } from "@/utils/athensTime";

export const OverLimitBadge = (): ReactElement => {
  const { t } = useTranslation();

  return <Badge color="warning" icon={TriangleAlert} title={t("checkIn.chrono.overLimit")} />;
};

export const CheckInBadges = ({ checkIn }: { checkIn: LocalCheckIn }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
      {findFlaggedReading(checkIn.readings) ? (
        <OverLimitBadge />
      ) : (
        <Badge
          color="info"
          icon={CheckCheck}
          title={t("checkIn.checkedInAt", { time: formatTime(checkIn.scannedAt) })}
        />
      )}
      {checkIn.hasPendingScans && (
        <Badge color="textSecondary" icon={CloudUpload} title={t("checkIn.queue.pending")} />
      )}
    </Row>
  );
};

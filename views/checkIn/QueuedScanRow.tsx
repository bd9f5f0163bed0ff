import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Row, Text, TextButton, showErrorToast, spacing } from "@/components";
import { formatBookingCode } from "@/models/bookingCode";
import type { QueuedScan, ScanKind } from "@/models/checkIn";
import { requeueScan } from "@/stores/scanQueue";
import { useFormatter } from "@/utils/formatter";
import { formatMeasurement, formatScanOrigin } from "./checkInText";

/** The kind as which the server accepts a scan that it refused with one of these codes. */
const ACCEPTED_KINDS: Partial<Record<string, ScanKind>> = {
  already_checked_in: "retest",
  not_checked_in: "checkIn",
};

interface QueuedScanRowProps {
  scan: QueuedScan;
  onDiscard: () => void;
}

export const QueuedScanRow = ({ scan, onDiscard }: QueuedScanRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { rejection } = scan;
  const acceptedKind = rejection && ACCEPTED_KINDS[rejection.code];

  return (
    <ListRow title={scan.playerName} edgeColor={rejection ? "error" : "warning"}>
      <Text>{formatMeasurement(t, scan)}</Text>
      <Text variant="caption" numberOfLines={1}>
        {scan.eventTitle}
      </Text>
      <Text variant="caption">
        {formatDateTime(scan.scannedAt)} · {formatBookingCode(scan.bookingCode)}
      </Text>
      {rejection && (
        <>
          <Text variant="label" color="error" style={{ marginTop: spacing.sm }}>
            {rejection.existingCheckIn
              ? `${t("checkIn.alreadyCheckedIn")} · ${formatScanOrigin(t, rejection.existingCheckIn)}`
              : rejection.message}
          </Text>
          <Row wrap style={{ columnGap: spacing.xl, marginBottom: -spacing.sm }}>
            <TextButton
              icon={RefreshCw}
              title={t(acceptedKind ? `checkIn.queue.requeueAs.${acceptedKind}` : "common.retry")}
              onPress={() =>
                void requeueScan(scan, acceptedKind ?? scan.kind).catch(showErrorToast)
              }
            />
            <TextButton
              icon={Trash2}
              color="textSecondary"
              title={t("checkIn.queue.discard")}
              onPress={onDiscard}
            />
          </Row>
        </>
      )}
    </ListRow>
  );
};

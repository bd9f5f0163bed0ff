import type { TFunction } from "i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components";
import type { SavedScan } from "./ChronoForm";
import { formatMeasurement } from "./checkInText";

export const formatSavedScan = (t: TFunction, { kind, playerName, result }: SavedScan): string =>
  t(`checkIn.chrono.${result.isOverLimit ? "savedFlagged" : "saved"}.${kind}`, {
    name: playerName,
  });

export const SavedScanNotice = ({ scan }: { scan: SavedScan }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Notice
      icon={scan.result.isOverLimit ? TriangleAlert : CircleCheck}
      color={scan.result.isOverLimit ? "warning" : "success"}
      title={formatSavedScan(t, scan)}
      message={formatMeasurement(t, scan.result)}
    />
  );
};

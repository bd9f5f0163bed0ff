import CheckCheck from "lucide-react-native/icons/check-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Gauge from "lucide-react-native/icons/gauge";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components";
import type { LocalCheckIn } from "@/models/checkIn";
import { ReadingList } from "./ReadingList";
import { formatScanOrigin } from "./checkInText";

interface CheckInDetailsProps {
  checkIn: LocalCheckIn;
  isOrganizer: boolean;
  onRetest: () => void;
  onUndo: () => void;
}

export const CheckInDetails = ({
  checkIn,
  isOrganizer,
  onRetest,
  onUndo,
}: CheckInDetailsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        icon={CheckCheck}
        color="info"
        title={t("checkIn.alreadyCheckedIn")}
        message={formatScanOrigin(t, checkIn)}
      />
      <ReadingList readings={checkIn.readings} />
      {checkIn.hasPendingScans && (
        <Notice
          icon={CloudUpload}
          message={t(isOrganizer ? "checkIn.undo.afterSync" : "checkIn.queue.pending")}
        />
      )}
      <Button icon={Gauge} title={t("checkIn.addRetest")} onPress={onRetest} />
      {isOrganizer && !checkIn.hasPendingScans && (
        <Button
          variant="destructive"
          icon={Undo2}
          title={t("checkIn.undo.action")}
          onPress={onUndo}
        />
      )}
    </>
  );
};

import { router } from "expo-router";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useScanUpload } from "@/api/scanUpload";
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Notice,
  QueryList,
  Screen,
  SectionHeader,
  goBack,
  showErrorToast,
} from "@/components";
import type { QueuedScan } from "@/models/checkIn";
import { hasErrorCode } from "@/models/errors";
import { discardScan, useScanQueue } from "@/stores/scanQueue";
import { getErrorMessage } from "@/utils/errorMessage";
import { QueuedScanRow } from "./QueuedScanRow";

const getScanState = (scan: QueuedScan): "rejected" | "pending" =>
  scan.rejection ? "rejected" : "pending";

const UploadErrorNotice = ({ error }: { error: Error }): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        icon={CloudOff}
        title={getErrorMessage(error)}
        message={t("checkIn.queue.safeHint")}
      />
      {hasErrorCode(error, "unauthorized") && (
        <Button title={t("checkIn.queue.signIn")} onPress={() => router.navigate("/sign-in")} />
      )}
    </>
  );
};

/** The rejected and pending scans of the account, at all events. */
export const ScanQueueScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { pendingScans, rejectedScans } = useScanQueue();
  const { error, refetch, dataUpdatedAt } = useScanUpload();
  const [scanToDiscard, setScanToDiscard] = useState<QueuedScan | null>(null);

  const closeSheet = (): void => setScanToDiscard(null);

  return (
    <Screen title={t("checkIn.queue.title")}>
      <QueryList
        query={{ data: [...rejectedScans, ...pendingScans], dataUpdatedAt, error: null, refetch }}
        header={error && pendingScans.length > 0 && <UploadErrorNotice error={error} />}
        getGroupKey={getScanState}
        renderGroupHeader={(scan) => (
          <SectionHeader title={t(`checkIn.queue.${getScanState(scan)}`)} />
        )}
        renderItem={(scan) => (
          <QueuedScanRow scan={scan} onDiscard={() => setScanToDiscard(scan)} />
        )}
        emptyState={
          <EmptyState
            icon={CloudCheck}
            title={t("checkIn.queue.empty")}
            message={t("checkIn.queue.emptyHint")}
            action={{ title: t("common.done"), onPress: goBack }}
          />
        }
      />
      {scanToDiscard && (
        <ConfirmSheet
          icon={Trash2}
          title={t("checkIn.queue.discardTitle")}
          message={t("checkIn.queue.discardMessage", { name: scanToDiscard.playerName })}
          confirmTitle={t("checkIn.queue.discard")}
          onConfirm={() => void discardScan(scanToDiscard).then(closeSheet, showErrorToast)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

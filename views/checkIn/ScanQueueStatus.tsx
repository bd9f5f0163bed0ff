import { onlineManager } from "@tanstack/react-query";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useScanUpload } from "@/api/scanUpload";
import { Badge, MIN_TOUCH_SIZE, Pressable, Row } from "@/components";
import { hasErrorCode } from "@/models/errors";
import { useScanQueue } from "@/stores/scanQueue";

const subscribeToConnectivity = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

/** The numbers of pending and rejected scans, as a link to them. An empty queue shows nothing. */
export const ScanQueueStatus = (): ReactElement | null => {
  const { t } = useTranslation();
  const { pendingScans, rejectedScans } = useScanQueue();
  const { error } = useScanUpload();
  const isOnline = useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());

  if (pendingScans.length + rejectedScans.length === 0) {
    return null;
  }
  return (
    <Pressable onPress={() => router.navigate("/scan-queue")}>
      <Row wrap gap="xs" justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
        {pendingScans.length > 0 && (
          <Badge
            color="warning"
            icon={isOnline ? CloudUpload : CloudOff}
            title={t(`checkIn.queue.${isOnline ? "pendingCount" : "offlinePendingCount"}`, {
              pendingCount: pendingScans.length,
            })}
          />
        )}
        {hasErrorCode(error, "unauthorized") && (
          <Badge color="error" icon={KeyRound} title={t("checkIn.queue.signIn")} />
        )}
        {rejectedScans.length > 0 && (
          <Badge
            color="error"
            icon={CircleAlert}
            title={t("checkIn.queue.rejectedCount", { count: rejectedScans.length })}
          />
        )}
      </Row>
    </Pressable>
  );
};

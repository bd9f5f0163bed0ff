import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { QueuedScan } from "@/models/checkIn";
import { ApiError } from "@/models/errors";
import { storeCheckIns } from "@/stores/attendeeLists";
import { getUserId } from "@/stores/recordStore";
import { readScanQueue, scanStore, usePendingScanCount } from "@/stores/scanQueue";
import { coalesceCalls } from "@/utils/coalesceCalls";
import { sendRequest } from "./client";
import type { CheckIn } from "./schema";

const RETRY_INTERVAL_MS = 10_000;

const UPLOAD_PATHS = {
  checkIn: "/events/{eventId}/check-ins",
  retest: "/events/{eventId}/chrono-readings",
} as const;

const isPermanentRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);

const sendScan = (scan: QueuedScan): Promise<CheckIn> => {
  const { id, bookingCode, role, fps, bbWeightG, scannedAt } = scan;
  return sendRequest((client) =>
    client.POST(UPLOAD_PATHS[scan.kind], {
      params: { path: { eventId: scan.eventId } },
      body: { id, bookingCode, role, fps, bbWeightG, scannedAt },
    }),
  );
};

const uploadScan = async (userId: string | undefined, scan: QueuedScan): Promise<void> => {
  try {
    await storeCheckIns(userId, [await sendScan(scan)]);
    await scanStore.deleteRecords(userId, [scan.id]);
  } catch (error) {
    if (!isPermanentRefusal(error)) {
      throw error;
    }
    const { code, message, existingCheckIn } = error.body;
    await storeCheckIns(userId, existingCheckIn ? [existingCheckIn] : []);
    await scanStore.saveRecords(userId, [
      { ...scan, rejection: { code, message, existingCheckIn } },
    ]);
  }
};

/** Uploads the pending scans in order. It rejects at the first failure that a retry can fix. */
export const uploadPendingScans = coalesceCalls(async () => {
  const userId = getUserId();
  const readNextScan = async (): Promise<QueuedScan | undefined> =>
    (await readScanQueue()).pendingScans[0];

  let scan = await readNextScan();
  while (scan && userId === getUserId()) {
    await uploadScan(userId, scan);
    scan = await readNextScan();
  }
});

/** Uploads the queue after a scan, a reconnection or a sign-in, and retries while scans remain. */
export const useScanUpload = (): UseQueryResult<null> =>
  useQuery({
    queryKey: ["checkIns", "upload"],
    queryFn: () => uploadPendingScans().then(() => null),
    enabled: usePendingScanCount() > 0,
    refetchInterval: RETRY_INTERVAL_MS,
    // A query without data would clear its error during each retry.
    initialData: null,
  });

import { useMemo } from "react";
import type { QueuedScan, ScanKind } from "@/models/checkIn";
import { useChronoDefaults } from "./chronoDefaults";
import { createRecordStore, getUserId } from "./recordStore";

interface ScanQueue {
  /** In upload order. */
  pendingScans: QueuedScan[];
  rejectedScans: QueuedScan[];
}

export const scanStore = createRecordStore<QueuedScan>({
  name: "scanQueue",
  version: 1,
  survivesSignOut: true,
});

const buildScanQueue = (records: ReadonlyMap<string, QueuedScan>): ScanQueue => {
  const scans = [...records.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  return {
    pendingScans: scans.filter((scan) => !scan.rejection),
    rejectedScans: scans.filter((scan) => scan.rejection),
  };
};

export const readScanQueue = async (): Promise<ScanQueue> =>
  buildScanQueue(await scanStore.readRecords());

export const useScanQueue = (): ScanQueue => {
  const { records } = scanStore.useStore();
  return useMemo(() => buildScanQueue(records), [records]);
};

/** Returns the number of scans of the signed-in account that wait for their upload. */
export const usePendingScanCount = (): number => useScanQueue().pendingScans.length;

/** Resolves when `scan` is on disk, and rejects with the queue unchanged when the write fails. */
const enqueueScan = async (scan: Omit<QueuedScan, "sequenceNumber">): Promise<void> => {
  const { pendingScans } = await readScanQueue();
  const sequenceNumber = (pendingScans.at(-1)?.sequenceNumber ?? 0) + 1;
  await scanStore.saveRecords(getUserId(), [{ ...scan, sequenceNumber }]);
};

/** Queues a new scan. The role and BB weight of a check-in become the defaults of the next one. */
export const recordScan = async (scan: Omit<QueuedScan, "sequenceNumber">): Promise<void> => {
  await enqueueScan(scan);
  if (scan.kind === "checkIn") {
    useChronoDefaults.setState({ role: scan.role, bbWeightG: scan.bbWeightG });
  }
};

/** Moves the rejected `scan` to the end of the queue, to be uploaded as `kind`. */
export const requeueScan = (scan: QueuedScan, kind: ScanKind): Promise<void> =>
  enqueueScan({ ...scan, kind, rejection: undefined });

export const discardScan = (scan: QueuedScan): Promise<void> =>
  scanStore.deleteRecords(getUserId(), [scan.id]);

/** Calls `listener` whenever the server refuses a scan. Returns the function that removes it. */
export const subscribeToRejections = (listener: () => void): (() => void) =>
  scanStore.useStore.subscribe((state, previousState) => {
    const countRejections = ({ records }: typeof state): number =>
      buildScanQueue(records).rejectedScans.length;
    if (previousState.isLoaded && countRejections(state) > countRejections(previousState)) {
      listener();
    }
  });

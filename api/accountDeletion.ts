import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useDeviceServices } from "@/device/services";
import { discardScan, readScanQueue } from "@/stores/scanQueue";
import { clearSession } from "./account";
import { sendRequest } from "./client";
import type { DeletionBlocker } from "./schema";

/** `isEnabled` going from false to true refetches, for the return from resolving a blocker. */
export const useDeletionBlockers = (isEnabled: boolean): UseQueryResult<DeletionBlocker[]> =>
  useQuery({
    queryKey: ["me", "deletionBlockers"],
    queryFn: () => sendRequest((client) => client.GET("/me/deletion-blockers")),
    select: (list) => list.items,
    enabled: isEnabled,
  });

export const useDeleteAccount = (): UseMutationResult<void, Error, void> => {
  const { tokenStorage } = useDeviceServices();
  return useMutation({
    mutationFn: async () => {
      await sendRequest((client) => client.DELETE("/me"));
      // The scan queue outlives a sign-out, but no later sign-in can upload this one.
      const { pendingScans, rejectedScans } = await readScanQueue();
      await Promise.all([...pendingScans, ...rejectedScans].map(discardScan));
      await clearSession(tokenStorage);
    },
  });
};

import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, queryClient } from "./queryClient";
import type { Incident, IncidentInput } from "./schema";
import { useCreationId } from "./useCreationId";

/** Selects the incidents of a captain's team or of an organizer's event. */
export type IncidentScope = { teamId: string } | { eventId: string };

const invalidateIncidentLists = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ["incidents", "list"] });

export const useIncidents = (scope: IncidentScope): UseInfiniteQueryResult<Incident[]> =>
  useInfiniteQuery({
    queryKey: ["incidents", "list", scope],
    queryFn: ({ pageParam: cursor }) => {
      const query = { cursor, limit: 20 };
      return sendRequest((client) =>
        "teamId" in scope
          ? client.GET("/teams/{teamId}/incidents", { params: { path: scope, query } })
          : client.GET("/events/{eventId}/incidents", { params: { path: scope, query } }),
      );
    },
    ...cursorPagination,
    select: flattenPages,
  });

export const useIncident = (incidentId: string): UseQueryResult<Incident> =>
  useQuery({
    queryKey: ["incidents", incidentId],
    queryFn: () =>
      sendRequest((client) =>
        client.GET("/incidents/{incidentId}", { params: { path: { incidentId } } }),
      ),
    // Offline, a cached copy would fill the form with the text from before the last save.
    gcTime: 0,
  });

/** Updates the incident `incidentId`, or creates one in `scope` when it is undefined. */
export const useSaveIncident = (
  scope: IncidentScope,
  incidentId?: string,
): UseMutationResult<Incident, Error, IncidentInput> => {
  const creationId = useCreationId();
  return useMutation({
    mutationFn: (input) =>
      sendRequest((client) => {
        if (incidentId) {
          return client.PUT("/incidents/{incidentId}", {
            params: { path: { incidentId } },
            body: input,
          });
        }
        const body = { ...input, id: creationId };
        return "teamId" in scope
          ? client.POST("/teams/{teamId}/incidents", { params: { path: scope }, body })
          : client.POST("/events/{eventId}/incidents", { params: { path: scope }, body });
      }),
    onSuccess: invalidateIncidentLists,
  });
};

export const useDeleteIncident = (incidentId: string): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.DELETE("/incidents/{incidentId}", { params: { path: { incidentId } } }),
      ),
    onSuccess: invalidateIncidentLists,
  });

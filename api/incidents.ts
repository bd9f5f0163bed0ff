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

export const useIncidents = (path: IncidentScope): UseInfiniteQueryResult<Incident[]> =>
  useInfiniteQuery({
    queryKey: ["incidents", "list", path],
    queryFn: ({ pageParam: cursor }) => {
      const query = { cursor, limit: 20 };
      return sendRequest((client) =>
        "teamId" in path
          ? client.GET("/teams/{teamId}/incidents", { params: { path, query } })
          : client.GET("/events/{eventId}/incidents", { params: { path, query } }),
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
    // It fills a form, which must not start from an outdated copy.
    gcTime: 0,
  });

/** Updates the incident `incidentId`, or creates one in `path` when it is undefined. */
export const useSaveIncident = (
  path: IncidentScope,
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
        return "teamId" in path
          ? client.POST("/teams/{teamId}/incidents", { params: { path }, body })
          : client.POST("/events/{eventId}/incidents", { params: { path }, body });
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

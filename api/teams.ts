import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import type { QueryState } from "@/components";
import { hasErrorCode } from "@/models/errors";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources } from "./queryClient";
import type { Team, TeamInput, TeamSummary } from "./schema";
import { useCreationId } from "./useCreationId";

/** Includes registrations, which show the name of their team. */
export const invalidateTeams = (): Promise<void> => invalidateResources("teams", "registrations");

export const useMyTeams = (): UseInfiniteQueryResult<TeamSummary[]> =>
  useInfiniteQuery({
    queryKey: ["teams", "mine"],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) => client.GET("/me/teams", { params: { query: { cursor } } })),
    ...cursorPagination,
    select: flattenPages,
  });

export const useTeamSearch = (search: string): UseInfiniteQueryResult<TeamSummary[]> =>
  useInfiniteQuery({
    queryKey: ["teams", "search", search],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/teams", {
          params: { query: { search: search || undefined, cursor, limit: 30 } },
        }),
      ),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Past searches would displace other queries from the offline cache.
    gcTime: 0,
  });

/** Returns the team, without the cached copy of one that has been deleted. */
export const useTeam = (teamId: string): QueryState<Team> & { isFetchedAfterMount: boolean } => {
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = useQuery({
    queryKey: ["teams", teamId],
    queryFn: () =>
      sendRequest((client) => client.GET("/teams/{teamId}", { params: { path: { teamId } } })),
  });
  return {
    data: hasErrorCode(error, "not_found") ? undefined : data,
    dataUpdatedAt,
    error,
    refetch,
    isFetchedAfterMount,
  };
};

/** Updates the team `teamId`, or creates one when it is undefined. */
export const useSaveTeam = (teamId?: string): UseMutationResult<Team, Error, TeamInput> => {
  const creationId = useCreationId();
  return useMutation({
    mutationFn: (body) =>
      sendRequest((client) =>
        teamId
          ? client.PUT("/teams/{teamId}", { params: { path: { teamId } }, body })
          : client.POST("/teams", { body: { ...body, id: creationId } }),
      ),
    onSuccess: invalidateTeams,
  });
};

export const useDeleteTeam = (teamId: string): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) => client.DELETE("/teams/{teamId}", { params: { path: { teamId } } })),
    // The caller leaves the screen before the refetch of the deleted team answers 404.
    onSuccess: () => void invalidateTeams(),
  });

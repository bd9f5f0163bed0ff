import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources } from "./queryClient";
import type {
  TeamEvent,
  TeamRegistrationInput,
  TeamRegistrationResult,
  TeamRoster,
} from "./schema";

/** Lists the events that the team registered for, latest first. */
export const useTeamEvents = (teamId: string): UseInfiniteQueryResult<TeamEvent[]> =>
  useInfiniteQuery({
    queryKey: ["teams", "events", teamId],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/teams/{teamId}/events", { params: { path: { teamId }, query: { cursor } } }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });

/** Lists a roster for each team that the user captains. */
export const useTeamRosters = (eventId: string): UseQueryResult<TeamRoster[]> =>
  useQuery({
    queryKey: ["teams", "rosters", eventId],
    queryFn: () =>
      sendRequest((client) =>
        client.GET("/events/{eventId}/team-registrations", { params: { path: { eventId } } }),
      ),
    select: ({ items }) => items,
  });

export const useRegisterTeam = (
  eventId: string,
): UseMutationResult<TeamRegistrationResult, Error, TeamRegistrationInput> =>
  useMutation({
    mutationFn: (body) =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/team-registrations", {
          params: { path: { eventId } },
          body,
        }),
      ),
    // The summary is built from the response, so it does not wait for the refetch.
    onSuccess: () => void invalidateResources("teams", "registrations", "events"),
  });

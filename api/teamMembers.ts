import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { invalidateResources, queryClient } from "./queryClient";
import type {
  JoinRequest,
  JoinRequestDecision,
  Team,
  TeamInvitationResult,
  TeamMember,
} from "./schema";
import { invalidateTeams } from "./teams";

/** The end of an invitation cancels registrations, which frees capacity. */
const invalidateTeamsAndEvents = (): Promise<void> =>
  invalidateResources("teams", "registrations", "events");

/** Accepts the invitation of the team, or asks to join when there is none. */
export const useJoinTeam = (teamId: string): UseMutationResult<Team, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.POST("/teams/{teamId}/join", { params: { path: { teamId } } }),
      ),
    onSuccess: invalidateTeams,
  });

/** Leaves the team, declines its invitation or withdraws the join request. */
export const useLeaveTeam = (teamId: string): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.POST("/teams/{teamId}/leave", { params: { path: { teamId } } }),
      ),
    onSuccess: invalidateTeamsAndEvents,
  });

export const useDecideJoinRequest = ({
  id: joinRequestId,
  teamId,
}: JoinRequest): UseMutationResult<unknown, Error, JoinRequestDecision> =>
  useMutation({
    mutationFn: (body) =>
      sendRequest((client) =>
        client.POST("/teams/{teamId}/join-requests/{joinRequestId}/decision", {
          params: { path: { teamId, joinRequestId } },
          body,
        }),
      ),
    // A refusal can mean that the request was withdrawn, so it refetches too.
    onSettled: invalidateTeams,
  });

export const useInviteMembers = (
  teamId: string,
): UseMutationResult<TeamInvitationResult, Error, string[]> =>
  useMutation({
    mutationFn: (emails) =>
      sendRequest((client) =>
        client.POST("/teams/{teamId}/invitations", {
          params: { path: { teamId } },
          body: { emails },
        }),
      ),
    onSuccess: invalidateTeams,
  });

export const useRemoveMember = ({
  id: memberId,
  teamId,
}: TeamMember): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.DELETE("/teams/{teamId}/members/{memberId}", {
          params: { path: { teamId, memberId } },
        }),
      ),
    onSuccess: invalidateTeamsAndEvents,
  });

export const useTransferCaptaincy = ({
  id: memberId,
  teamId,
}: TeamMember): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.PUT("/teams/{teamId}/captain", { params: { path: { teamId } }, body: { memberId } }),
      ),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: ["incidents"] });
      return invalidateTeams();
    },
  });

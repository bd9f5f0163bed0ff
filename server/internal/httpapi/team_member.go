package httpapi

import (
	"context"
	"slices"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/team"
)

func (h *Handlers) JoinTeam(
	ctx context.Context, request api.JoinTeamRequestObject,
) (api.JoinTeamResponseObject, error) {
	detail, err := h.Teams.JoinTeam(ctx, getUser(ctx), request.TeamID)
	if err != nil {
		return nil, err
	}
	return api.JoinTeam200JSONResponse(convertTeam(detail)), nil
}

func (h *Handlers) LeaveTeam(
	ctx context.Context, request api.LeaveTeamRequestObject,
) (api.LeaveTeamResponseObject, error) {
	err := h.Teams.LeaveTeam(ctx, getUser(ctx), request.TeamID)
	return api.LeaveTeam204Response{}, err
}

func (h *Handlers) DecideJoinRequest(
	ctx context.Context, request api.DecideJoinRequestRequestObject,
) (api.DecideJoinRequestResponseObject, error) {
	status := model.JoinRequestStatus(request.Body.Status)
	err := h.Teams.DecideJoinRequest(ctx, getUser(ctx).ID, request.TeamID, request.JoinRequestID, status)
	return api.DecideJoinRequest204Response{}, err
}

func (h *Handlers) InviteTeamMember(
	ctx context.Context, request api.InviteTeamMemberRequestObject,
) (api.InviteTeamMemberResponseObject, error) {
	result, err := h.Teams.InviteMembers(ctx, getUser(ctx).ID, request.TeamID, []string{request.Body.Email})
	if err != nil {
		return nil, err
	}
	member := slices.Concat(result.Invited, result.Existing)[0]
	return api.InviteTeamMember201JSONResponse(convertTeamMember(member)), nil
}

func (h *Handlers) InviteTeamMembers(
	ctx context.Context, request api.InviteTeamMembersRequestObject,
) (api.InviteTeamMembersResponseObject, error) {
	result, err := h.Teams.InviteMembers(ctx, getUser(ctx).ID, request.TeamID, request.Body.Emails)
	if err != nil {
		return nil, err
	}
	return api.InviteTeamMembers200JSONResponse{
		InvitedMembers:  convertSlice(result.Invited, convertTeamMember),
		ExistingMembers: convertSlice(result.Existing, convertTeamMember),
	}, nil
}

func (h *Handlers) RemoveTeamMember(
	ctx context.Context, request api.RemoveTeamMemberRequestObject,
) (api.RemoveTeamMemberResponseObject, error) {
	err := h.Teams.RemoveMember(ctx, getUser(ctx).ID, request.TeamID, request.MemberID)
	return api.RemoveTeamMember204Response{}, err
}

func (h *Handlers) TransferCaptaincy(
	ctx context.Context, request api.TransferCaptaincyRequestObject,
) (api.TransferCaptaincyResponseObject, error) {
	err := h.Teams.TransferCaptaincy(ctx, getUser(ctx).ID, request.TeamID, request.Body.MemberID)
	return api.TransferCaptaincy204Response{}, err
}

func convertTeamMember(member team.Member) api.TeamMember {
	return api.TeamMember{
		ID:          member.ID,
		TeamID:      member.TeamID,
		UserID:      member.UserID,
		DisplayName: member.DisplayName,
		AvatarURL:   buildImageURL(member.AvatarImageID),
		Email:       member.Email,
		Status:      api.TeamMemberStatus(member.Status),
		Role:        api.TeamMemberRole(member.Role),
		AddedAt:     member.AddedAt,
	}
}

func convertJoinRequest(request team.JoinRequest) api.JoinRequest {
	return api.JoinRequest{
		ID:          request.ID,
		TeamID:      request.TeamID,
		UserID:      request.UserID,
		DisplayName: request.DisplayName,
		AvatarURL:   buildImageURL(request.AvatarImageID),
		CreatedAt:   request.CreatedAt,
	}
}

package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
	"enedra/server/internal/team"
)

func (h *Handlers) ListTeams(
	ctx context.Context, request api.ListTeamsRequestObject,
) (api.ListTeamsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Teams.SearchTeams(ctx, getUser(ctx), lo.FromPtr(request.Params.Search), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListTeams200JSONResponse{Items: convertSlice(page.Items, convertTeamSummary), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) ListMyTeams(
	ctx context.Context, request api.ListMyTeamsRequestObject,
) (api.ListMyTeamsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Teams.ListUserTeams(ctx, getUser(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListMyTeams200JSONResponse{Items: convertSlice(page.Items, convertTeamSummary), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) CreateTeam(
	ctx context.Context, request api.CreateTeamRequestObject,
) (api.CreateTeamResponseObject, error) {
	detail, err := h.Teams.CreateTeam(ctx, getUser(ctx), convertTeamInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateTeam201JSONResponse(convertTeam(detail)), nil
}

func (h *Handlers) GetTeam(
	ctx context.Context, request api.GetTeamRequestObject,
) (api.GetTeamResponseObject, error) {
	detail, err := h.Teams.GetTeam(ctx, getUser(ctx), request.TeamID)
	if err != nil {
		return nil, err
	}
	return api.GetTeam200JSONResponse(convertTeam(detail)), nil
}

func (h *Handlers) UpdateTeam(
	ctx context.Context, request api.UpdateTeamRequestObject,
) (api.UpdateTeamResponseObject, error) {
	detail, err := h.Teams.UpdateTeam(ctx, getUser(ctx), request.TeamID, convertTeamInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateTeam200JSONResponse(convertTeam(detail)), nil
}

func (h *Handlers) DeleteTeam(
	ctx context.Context, request api.DeleteTeamRequestObject,
) (api.DeleteTeamResponseObject, error) {
	err := h.Teams.DeleteTeam(ctx, getUser(ctx).ID, request.TeamID)
	return api.DeleteTeam204Response{}, err
}

func convertTeamInput(input api.TeamInput) team.Input {
	return team.Input{
		ID:          lo.FromPtr(input.ID),
		Name:        input.Name,
		Description: input.Description,
		Links: convertSlice(input.Links, func(link api.TeamLink) model.TeamLink {
			return model.TeamLink{Type: string(link.Type), URL: link.URL}
		}),
	}
}

func convertTeamSummary(summary team.Summary) api.TeamSummary {
	return api.TeamSummary{
		ID:               summary.ID,
		Name:             summary.Name,
		LogoURL:          buildImageURL(summary.LogoImageID),
		CaptainID:        *summary.CaptainID,
		CaptainName:      summary.CaptainName,
		MemberCount:      summary.MemberCount,
		JoinRequestCount: summary.JoinRequestCount,
		ViewerRole:       api.TeamViewerRole(summary.ViewerRole),
		CreatedAt:        summary.CreatedAt,
	}
}

func convertTeam(detail team.Detail) api.Team {
	return api.Team{
		TeamSummary: convertTeamSummary(detail.Summary),
		Description: detail.Description,
		Links: convertSlice(detail.Links, func(link model.TeamLink) api.TeamLink {
			return api.TeamLink{Type: api.TeamLinkType(link.Type), URL: link.URL}
		}),
		Members:      convertSlice(detail.Members, convertTeamMember),
		JoinRequests: convertSlice(detail.JoinRequests, convertJoinRequest),
	}
}

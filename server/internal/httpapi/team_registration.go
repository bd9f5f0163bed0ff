package httpapi

import (
	"context"

	"enedra/server/api"
	"enedra/server/internal/pagination"
	"enedra/server/internal/team"
)

func (h *Handlers) RegisterTeam(
	ctx context.Context, request api.RegisterTeamRequestObject,
) (api.RegisterTeamResponseObject, error) {
	result, err := h.Teams.RegisterTeam(ctx, getUser(ctx).ID, request.EventID, request.Body.TeamID, request.Body.MemberIds)
	if err != nil {
		return nil, err
	}
	return api.RegisterTeam201JSONResponse{
		CreatedRegistrations: convertSlice(result.Created, convertTeamRegistration),
		SkippedMembers: convertSlice(result.Skipped, func(skipped team.SkippedMember) api.SkippedTeamMember {
			return api.SkippedTeamMember{MemberID: skipped.MemberID, Reason: (*api.SkippedTeamMemberReason)(skipped.Reason)}
		}),
	}, nil
}

func (h *Handlers) ListTeamRosters(
	ctx context.Context, request api.ListTeamRostersRequestObject,
) (api.ListTeamRostersResponseObject, error) {
	rosters, err := h.Teams.ListRosters(ctx, getUser(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	return api.ListTeamRosters200JSONResponse{Items: convertSlice(rosters, convertTeamRoster)}, nil
}

func (h *Handlers) ListTeamEvents(
	ctx context.Context, request api.ListTeamEventsRequestObject,
) (api.ListTeamEventsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Teams.ListTeamEvents(ctx, getUser(ctx).ID, request.TeamID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListTeamEvents200JSONResponse{Items: convertSlice(page.Items, convertTeamEvent), NextCursor: page.NextCursor}, nil
}

func convertTeamRoster(roster team.Roster) api.TeamRoster {
	return api.TeamRoster{Team: convertTeamSummary(roster.Team), Members: convertSlice(roster.Members, convertTeamRosterMember)}
}

func convertTeamRosterMember(member team.RosterMember) api.TeamRosterMember {
	converted := api.TeamRosterMember{
		TeamMember:             convertTeamMember(member.Member),
		IsRegisteredSeparately: member.IsRegisteredSeparately,
	}
	if member.Registration != nil {
		converted.Registration = new(convertTeamRegistration(*member.Registration))
	}
	return converted
}

func convertTeamRegistration(registration team.Registration) api.TeamRegistration {
	return api.TeamRegistration{
		ID:               registration.ID,
		MemberID:         registration.MemberID,
		Status:           api.RegistrationStatus(registration.Status),
		WaitlistPosition: registration.WaitlistPosition,
	}
}

func convertTeamEvent(event team.Event) api.TeamEvent {
	return api.TeamEvent{
		ID:            event.ID,
		Title:         event.Title,
		Status:        api.EventStatus(event.Status),
		ArrivalAt:     event.ArrivalAt,
		OccupiedCount: event.OccupiedCount,
		PendingCount:  event.PendingCount,
	}
}

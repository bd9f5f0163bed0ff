package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/incident"
	"enedra/server/internal/pagination"
)

func (h *Handlers) ListTeamIncidents(
	ctx context.Context, request api.ListTeamIncidentsRequestObject,
) (api.ListTeamIncidentsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Incidents.ListTeamIncidents(ctx, getUser(ctx).ID, request.TeamID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListTeamIncidents200JSONResponse{Items: convertSlice(page.Items, convertIncident), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) ListEventIncidents(
	ctx context.Context, request api.ListEventIncidentsRequestObject,
) (api.ListEventIncidentsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Incidents.ListEventIncidents(ctx, getUser(ctx).ID, request.EventID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListEventIncidents200JSONResponse{Items: convertSlice(page.Items, convertIncident), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) CreateTeamIncident(
	ctx context.Context, request api.CreateTeamIncidentRequestObject,
) (api.CreateTeamIncidentResponseObject, error) {
	detail, err := h.Incidents.CreateTeamIncident(ctx, getUser(ctx).ID, request.TeamID, convertIncidentInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateTeamIncident201JSONResponse(convertIncident(detail)), nil
}

func (h *Handlers) CreateEventIncident(
	ctx context.Context, request api.CreateEventIncidentRequestObject,
) (api.CreateEventIncidentResponseObject, error) {
	detail, err := h.Incidents.CreateEventIncident(ctx, getUser(ctx).ID, request.EventID, convertIncidentInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateEventIncident201JSONResponse(convertIncident(detail)), nil
}

func (h *Handlers) GetIncident(
	ctx context.Context, request api.GetIncidentRequestObject,
) (api.GetIncidentResponseObject, error) {
	detail, err := h.Incidents.GetIncident(ctx, getUser(ctx).ID, request.IncidentID)
	if err != nil {
		return nil, err
	}
	return api.GetIncident200JSONResponse(convertIncident(detail)), nil
}

func (h *Handlers) UpdateIncident(
	ctx context.Context, request api.UpdateIncidentRequestObject,
) (api.UpdateIncidentResponseObject, error) {
	detail, err := h.Incidents.UpdateIncident(ctx, getUser(ctx).ID, request.IncidentID, convertIncidentInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateIncident200JSONResponse(convertIncident(detail)), nil
}

func (h *Handlers) DeleteIncident(
	ctx context.Context, request api.DeleteIncidentRequestObject,
) (api.DeleteIncidentResponseObject, error) {
	err := h.Incidents.DeleteIncident(ctx, getUser(ctx).ID, request.IncidentID)
	return api.DeleteIncident204Response{}, err
}

func convertIncidentInput(input api.IncidentInput) incident.Input {
	return incident.Input{
		ID:         lo.FromPtr(input.ID),
		OccurredAt: input.OccurredAt,
		Severity:   string(input.Severity),
		Text:       input.Text,
		EventID:    input.EventID,
	}
}

func convertIncident(detail incident.Detail) api.Incident {
	return api.Incident{
		ID:         detail.ID,
		EventID:    detail.EventID,
		EventTitle: detail.EventTitle,
		TeamID:     detail.TeamID,
		TeamName:   detail.TeamName,
		AuthorID:   detail.AuthorID,
		AuthorName: detail.AuthorName,
		OccurredAt: detail.OccurredAt,
		Severity:   api.IncidentSeverity(detail.Severity),
		Text:       detail.Text,
		Visibility: api.IncidentVisibility(detail.Visibility),
		IsEditable: detail.IsEditable,
		CreatedAt:  detail.CreatedAt,
	}
}

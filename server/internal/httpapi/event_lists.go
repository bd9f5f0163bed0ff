package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/internal/event"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

func (h *Handlers) ListEvents(
	ctx context.Context, request api.ListEventsRequestObject,
) (api.ListEventsResponseObject, error) {
	filter, err := convertDiscoverFilter(request.Params)
	if err != nil {
		return nil, err
	}
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Events.DiscoverEvents(ctx, getUser(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListEvents200JSONResponse(convertEventSummaryPage(page)), nil
}

func (h *Handlers) ListMyEvents(
	ctx context.Context, request api.ListMyEventsRequestObject,
) (api.ListMyEventsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Events.ListManagedEvents(ctx, getUser(ctx), event.Group(request.Params.Group), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListMyEvents200JSONResponse(convertEventSummaryPage(page)), nil
}

func (h *Handlers) ListMyRegistrations(
	ctx context.Context, request api.ListMyRegistrationsRequestObject,
) (api.ListMyRegistrationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Events.ListRegisteredEvents(ctx, getUser(ctx), request.Params.EndsAfter, pageRequest)
	if err != nil {
		return nil, err
	}
	items := convertSlice(page.Items, func(detail event.Detail) api.PlayerRegistration {
		registeredEvent := convertEvent(detail)
		return api.PlayerRegistration{Registration: *registeredEvent.MyRegistration, Event: registeredEvent}
	})
	return api.ListMyRegistrations200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func convertDiscoverFilter(params api.ListEventsParams) (event.DiscoverFilter, error) {
	if (params.Lat == nil) != (params.Lng == nil) {
		return event.DiscoverFilter{}, apperror.New(apperror.InvalidInput, "lat and lng must be set together")
	}
	filter := event.DiscoverFilter{
		RadiusKm: lo.FromPtrOr(params.RadiusKm, event.DefaultRadiusKm),
		Dates:    convertDateRange(params.StartDate, params.EndDate),
		FieldID:  params.FieldID,
	}
	if params.Lat != nil {
		filter.Center = &model.Position{Lat: *params.Lat, Lng: *params.Lng}
	}
	return filter, nil
}

func convertEventSummaryPage(page pagination.Page[event.Summary]) api.EventSummaryList {
	return api.EventSummaryList{Items: convertSlice(page.Items, convertEventSummary), NextCursor: page.NextCursor}
}

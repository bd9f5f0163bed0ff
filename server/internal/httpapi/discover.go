package httpapi

import (
	"context"

	"enedra/server/api"
	"enedra/server/internal/event"
)

func (h *Handlers) ListDiscoverFields(
	ctx context.Context, request api.ListDiscoverFieldsRequestObject,
) (api.ListDiscoverFieldsResponseObject, error) {
	params := request.Params
	filter, err := convertDiscoverFilter(api.ListEventsParams{
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
		StartDate: params.StartDate, EndDate: params.EndDate, FieldID: params.FieldID,
	})
	if err != nil {
		return nil, err
	}
	fields, err := h.Events.DiscoverFields(ctx, filter)
	if err != nil {
		return nil, err
	}
	return api.ListDiscoverFields200JSONResponse{Items: convertSlice(fields, convertDiscoverField)}, nil
}

func convertDiscoverField(field event.DiscoverField) api.DiscoverField {
	return api.DiscoverField{
		ID: field.ID, Name: field.Name, Region: field.Region, Lat: field.Lat, Lng: field.Lng, EventCount: field.EventCount,
	}
}

package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
)

func (h *Handlers) CreateField(
	ctx context.Context, request api.CreateFieldRequestObject,
) (api.CreateFieldResponseObject, error) {
	field, err := h.Fields.CreateField(ctx, getUser(ctx).ID, convertFieldInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateField201JSONResponse(convertField(field)), nil
}

func (h *Handlers) GetField(
	ctx context.Context, request api.GetFieldRequestObject,
) (api.GetFieldResponseObject, error) {
	field, err := h.Fields.GetField(ctx, request.FieldID)
	if err != nil {
		return nil, err
	}
	return api.GetField200JSONResponse(convertField(field)), nil
}

func (h *Handlers) UpdateField(
	ctx context.Context, request api.UpdateFieldRequestObject,
) (api.UpdateFieldResponseObject, error) {
	field, err := h.Fields.UpdateField(ctx, getUser(ctx).ID, request.FieldID, convertFieldInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateField200JSONResponse(convertField(field)), nil
}

func (h *Handlers) DeleteField(
	ctx context.Context, request api.DeleteFieldRequestObject,
) (api.DeleteFieldResponseObject, error) {
	return api.DeleteField204Response{}, h.Fields.DeleteField(ctx, getUser(ctx).ID, request.FieldID)
}

func (h *Handlers) ListMyFields(
	ctx context.Context, request api.ListMyFieldsRequestObject,
) (api.ListMyFieldsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Fields.ListOwnedFields(ctx, getUser(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListMyFields200JSONResponse{Items: convertSlice(page.Items, convertField), NextCursor: page.NextCursor}, nil
}

func convertFieldInput(input api.FieldInput) model.Field {
	return model.Field{
		ID:       lo.FromPtr(input.ID),
		Name:     input.Name,
		Region:   input.Region,
		Lat:      input.Lat,
		Lng:      input.Lng,
		Boundary: input.Boundary,
		Parts: convertSlice(input.Parts, func(part api.FieldPartInput) model.FieldPart {
			return model.FieldPart{ID: lo.FromPtr(part.ID), Name: part.Name, Polygon: part.Polygon}
		}),
		Hotspots: convertSlice(input.Hotspots, func(hotspot api.HotspotInput) model.Hotspot {
			return model.Hotspot{Name: hotspot.Name, Type: string(hotspot.Type), Lat: hotspot.Lat, Lng: hotspot.Lng}
		}),
	}
}

func convertField(field model.Field) api.Field {
	return api.Field{
		FieldSummary: api.FieldSummary{
			ID: field.ID, Name: field.Name, Region: field.Region, Lat: field.Lat, Lng: field.Lng, Boundary: field.Boundary,
		},
		OwnerID:  field.OwnerID,
		Parts:    convertSlice(field.Parts, convertFieldPart),
		Hotspots: convertSlice(field.Hotspots, convertHotspot),
	}
}

func convertFieldPart(part model.FieldPart) api.FieldPart {
	return api.FieldPart{ID: part.ID, Name: part.Name, Polygon: part.Polygon}
}

func convertHotspot(hotspot model.Hotspot) api.Hotspot {
	return api.Hotspot{
		ID: hotspot.ID,
		HotspotInput: api.HotspotInput{
			Name: hotspot.Name, Type: api.HotspotType(hotspot.Type), Lat: hotspot.Lat, Lng: hotspot.Lng,
		},
	}
}

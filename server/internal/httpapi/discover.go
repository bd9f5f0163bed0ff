package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"enedra/server/api"
	"enedra/server/internal/event"
)

func (h *Handlers) ListDiscoverFields(
	ctx context.Context, request api.ListDiscoverFieldsRequestObject,
) (api.ListDiscoverFieldsResponseObject, error) {
	fieldList, err := h.Events.DiscoverFields(ctx, convertDateRange(request.Params.StartDate, request.Params.EndDate))
	if err != nil {
		return nil, err
	}
	return api.ListDiscoverFields200JSONResponse{Items: fieldList}, nil
}

func convertDateRange(startDate, endDate *types.Date) event.DateRange {
	return event.DateRange{StartDate: convertDate(startDate), EndDate: convertDate(endDate)}
}

package httpapi

import (
	"context"

	"enedra/server/api"
)

func (h *Handlers) CreateEvent(
	ctx context.Context, request api.CreateEventRequestObject,
) (api.CreateEventResponseObject, error) {
	detail, err := h.Events.CreateDraft(ctx, getUser(ctx), convertEventInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateEvent201JSONResponse(convertEvent(detail)), nil
}

func (h *Handlers) GetEvent(
	ctx context.Context, request api.GetEventRequestObject,
) (api.GetEventResponseObject, error) {
	detail, err := h.Events.GetEvent(ctx, getUser(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	return api.GetEvent200JSONResponse(convertEvent(detail)), nil
}

func (h *Handlers) UpdateEvent(
	ctx context.Context, request api.UpdateEventRequestObject,
) (api.UpdateEventResponseObject, error) {
	detail, err := h.Events.UpdateEvent(ctx, getUser(ctx), request.EventID, convertEventInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateEvent200JSONResponse(convertEvent(detail)), nil
}

func (h *Handlers) PublishEvent(
	ctx context.Context, request api.PublishEventRequestObject,
) (api.PublishEventResponseObject, error) {
	detail, err := h.Events.PublishEvent(ctx, getUser(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	return api.PublishEvent200JSONResponse(convertEvent(detail)), nil
}

func (h *Handlers) CancelEvent(
	ctx context.Context, request api.CancelEventRequestObject,
) (api.CancelEventResponseObject, error) {
	detail, err := h.Events.CancelEvent(ctx, getUser(ctx), request.EventID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.CancelEvent200JSONResponse(convertEvent(detail)), nil
}

func (h *Handlers) DeleteEvent(
	ctx context.Context, request api.DeleteEventRequestObject,
) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, h.Events.DeleteEvent(ctx, getUser(ctx).ID, request.EventID)
}

func (h *Handlers) ListFieldBookings(
	ctx context.Context, request api.ListFieldBookingsRequestObject,
) (api.ListFieldBookingsResponseObject, error) {
	startDate, endDate := convertDate(request.Params.StartDate), convertDate(request.Params.EndDate)
	bookings, err := h.Events.ListBookings(ctx, request.FieldID, startDate, endDate)
	if err != nil {
		return nil, err
	}
	return api.ListFieldBookings200JSONResponse{Items: convertSlice(bookings, convertBooking)}, nil
}

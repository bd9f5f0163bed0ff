package httpapi

import (
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/checkin"
)

func (h *Handlers) GetAttendeeList(
	ctx context.Context, request api.GetAttendeeListRequestObject,
) (api.GetAttendeeListResponseObject, error) {
	user := getUser(ctx)
	list, err := h.CheckIns.GetAttendeeList(ctx, user, request.EventID)
	if err != nil {
		return nil, err
	}
	response := api.GetAttendeeList200JSONResponse{
		Digest: list.Digest,
		Event: api.AttendeeListEvent{
			ID:          list.Event.ID,
			Title:       list.Event.Title,
			Status:      api.EventStatus(list.Event.Status),
			ArrivalAt:   list.Event.ArrivalAt,
			EndAt:       list.Event.EndAt,
			IsOrganizer: list.Event.IsOrganizer(user.ID),
			WeaponRules: convertSlice(list.WeaponRules, convertWeaponRule),
		},
	}
	if list.Digest != lo.FromPtr(request.Params.KnownDigest) {
		response.Items = new(convertSlice(list.Attendees, convertAttendee))
	}
	return response, nil
}

func (h *Handlers) ReissueBookingCode(
	ctx context.Context, request api.ReissueBookingCodeRequestObject,
) (api.ReissueBookingCodeResponseObject, error) {
	attendee, err := h.CheckIns.ReissueBookingCode(ctx, getUser(ctx).ID, request.EventID, request.RegistrationID)
	if err != nil {
		return nil, err
	}
	return api.ReissueBookingCode200JSONResponse(convertAttendee(attendee)), nil
}

func convertAttendee(attendee checkin.Attendee) api.Attendee {
	return api.Attendee{
		ID:          attendee.ID,
		BookingCode: attendee.BookingCode,
		DisplayName: attendee.DisplayName,
		Email:       attendee.Email,
		TeamName:    attendee.TeamName,
	}
}

package httpapi

import (
	"context"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

func (h *Handlers) CreateRegistration(
	ctx context.Context, request api.CreateRegistrationRequestObject,
) (api.CreateRegistrationResponseObject, error) {
	detail, err := h.Registrations.RegisterPlayer(ctx, getUser(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	return api.CreateRegistration201JSONResponse(convertRegistrationForPlayer(detail)), nil
}

func (h *Handlers) CancelRegistration(
	ctx context.Context, request api.CancelRegistrationRequestObject,
) (api.CancelRegistrationResponseObject, error) {
	detail, err := h.Registrations.CancelRegistration(ctx, getUser(ctx), request.RegistrationID)
	if err != nil {
		return nil, err
	}
	return api.CancelRegistration200JSONResponse(convertRegistrationForPlayer(detail)), nil
}

func (h *Handlers) DecideRegistrations(
	ctx context.Context, request api.DecideRegistrationsRequestObject,
) (api.DecideRegistrationsResponseObject, error) {
	result, err := h.Registrations.DecideRegistrations(ctx, getUser(ctx).ID, request.EventID, registration.Decision{
		RegistrationIDs: request.Body.RegistrationIds,
		Status:          model.RegistrationStatus(request.Body.Status),
		Reason:          request.Body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return api.DecideRegistrations200JSONResponse{
		UpdatedRegistrations: convertSlice(result.Updated, convertRegistrationForOrganizer),
		FailedDecisions: convertSlice(result.Failed, func(failure registration.FailedDecision) api.FailedDecision {
			return api.FailedDecision{RegistrationID: failure.RegistrationID, Code: api.FailedDecisionCode(failure.Code.Name)}
		}),
	}, nil
}

func (h *Handlers) CreateAnnouncement(
	ctx context.Context, request api.CreateAnnouncementRequestObject,
) (api.CreateAnnouncementResponseObject, error) {
	announcement, err := h.Registrations.CreateAnnouncement(ctx, getUser(ctx).ID, request.EventID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.CreateAnnouncement201JSONResponse(convertAnnouncement(announcement)), nil
}

// convertRegistrationForPlayer omits the booking code until the registration is approved.
func convertRegistrationForPlayer(detail registration.Detail) api.Registration {
	converted := convertRegistrationForOrganizer(detail)
	if !detail.Status.OccupiesCapacity() {
		converted.BookingCode = nil
	}
	return converted
}

func convertRegistrationForOrganizer(detail registration.Detail) api.Registration {
	return api.Registration{
		ID:               detail.ID,
		EventID:          detail.EventID,
		UserID:           detail.UserID,
		Email:            detail.Email,
		DisplayName:      detail.DisplayName,
		TeamID:           detail.TeamID,
		TeamName:         detail.TeamName,
		Status:           api.RegistrationStatus(detail.Status),
		BookingCode:      &detail.BookingCode,
		WaitlistPosition: detail.WaitlistPosition,
		RejectionReason:  detail.RejectionReason,
		StatusChanges:    convertSlice(detail.StatusChanges, convertStatusChange),
		CreatedAt:        detail.CreatedAt,
		DecidedAt:        detail.DecidedAt,
	}
}

func convertStatusChange(change model.RegistrationStatusChange) api.RegistrationStatusChange {
	return api.RegistrationStatusChange{Status: api.RegistrationStatus(change.Status), ChangedAt: change.ChangedAt.UTC()}
}

func convertAnnouncement(announcement model.Announcement) api.Announcement {
	return api.Announcement{ID: announcement.ID, Text: announcement.Text, CreatedAt: announcement.CreatedAt}
}

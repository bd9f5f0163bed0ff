package httpapi

import (
	"bytes"
	"context"

	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/model"
	"enedra/server/internal/pagination"
	"enedra/server/internal/registration"
)

func (h *Handlers) ListRegistrations(
	ctx context.Context, request api.ListRegistrationsRequestObject,
) (api.ListRegistrationsResponseObject, error) {
	result, err := h.Registrations.ListRegistrations(ctx, getUser(ctx).ID, request.EventID, registration.ListRequest{
		Filter:   convertRegistrationFilter(request.Params.Status, request.Params.Search),
		Cursor:   request.Params.Cursor,
		PageSize: lo.FromPtrOr(request.Params.Limit, pagination.MaxPageSize),
	})
	if err != nil {
		return nil, err
	}
	return api.ListRegistrations200JSONResponse{
		Items:      convertSlice(result.Items, convertRegistrationListItem),
		NextCursor: result.NextCursor,
		StatusCounts: api.RegistrationStatusCounts{
			Pending:   result.StatusCounts[model.RegistrationPending],
			Approved:  result.StatusCounts[model.RegistrationApproved],
			Rejected:  result.StatusCounts[model.RegistrationRejected],
			Cancelled: result.StatusCounts[model.RegistrationCancelled],
			CheckedIn: result.StatusCounts[model.RegistrationCheckedIn],
		},
	}, nil
}

func (h *Handlers) ListRegistrationReferences(
	ctx context.Context, request api.ListRegistrationReferencesRequestObject,
) (api.ListRegistrationReferencesResponseObject, error) {
	filter := convertRegistrationFilter(request.Params.Status, request.Params.Search)
	registrations, err := h.Registrations.ListDecidableRegistrations(ctx, getUser(ctx).ID, request.EventID, filter)
	if err != nil {
		return nil, err
	}
	items := convertSlice(registrations, convertRegistrationReference)
	return api.ListRegistrationReferences200JSONResponse{Items: items}, nil
}

func (h *Handlers) ExportRegistrations(
	ctx context.Context, request api.ExportRegistrationsRequestObject,
) (api.ExportRegistrationsResponseObject, error) {
	content, err := h.Registrations.ExportRegistrations(ctx, getUser(ctx).ID, request.EventID, getClient(ctx).Locale)
	if err != nil {
		return nil, err
	}
	return api.ExportRegistrations200TextCsvResponse{Body: bytes.NewReader(content)}, nil
}

func convertRegistrationFilter(status *api.RegistrationStatus, search *string) registration.Filter {
	return registration.Filter{Status: (*model.RegistrationStatus)(status), Search: lo.FromPtr(search)}
}

func convertRegistrationListItem(item registration.ListItem) api.OrganizerRegistration {
	return api.OrganizerRegistration{
		Registration:        convertRegistrationForOrganizer(item.Detail),
		AvatarURL:           buildImageURL(item.AvatarImageID),
		EarlierCheckInCount: item.EarlierCheckInCount,
	}
}

func convertRegistrationReference(registration model.Registration) api.RegistrationReference {
	return api.RegistrationReference{
		ID:        registration.ID,
		TeamID:    registration.TeamID,
		Status:    api.RegistrationStatus(registration.Status),
		CreatedAt: registration.CreatedAt,
	}
}

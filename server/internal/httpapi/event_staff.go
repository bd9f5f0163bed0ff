package httpapi

import (
	"context"

	"enedra/server/api"
	"enedra/server/internal/model"
)

func (h *Handlers) ListEventStaff(
	ctx context.Context, request api.ListEventStaffRequestObject,
) (api.ListEventStaffResponseObject, error) {
	members, err := h.CheckIns.ListStaff(ctx, getUser(ctx).ID, request.EventID)
	if err != nil {
		return nil, err
	}
	return api.ListEventStaff200JSONResponse{Items: convertSlice(members, convertStaffMember)}, nil
}

func (h *Handlers) AddEventStaffMember(
	ctx context.Context, request api.AddEventStaffMemberRequestObject,
) (api.AddEventStaffMemberResponseObject, error) {
	member, err := h.CheckIns.AddStaffMember(ctx, getUser(ctx), request.EventID, request.Body.Email)
	if err != nil {
		return nil, err
	}
	return api.AddEventStaffMember201JSONResponse(convertStaffMember(member)), nil
}

func (h *Handlers) RemoveEventStaffMember(
	ctx context.Context, request api.RemoveEventStaffMemberRequestObject,
) (api.RemoveEventStaffMemberResponseObject, error) {
	err := h.CheckIns.RemoveStaffMember(ctx, getUser(ctx).ID, request.EventID, request.StaffMemberID)
	return api.RemoveEventStaffMember204Response{}, err
}

func convertStaffMember(member model.EventStaffMember) api.EventStaffMember {
	return api.EventStaffMember{ID: member.ID, Email: member.Email, AddedAt: member.AddedAt}
}

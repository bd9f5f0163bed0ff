package httpapi

import (
	"context"

	"enedra/server/api"
	"enedra/server/internal/accountdeletion"
)

func (h *Handlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.AccountDeletion.DeleteAccount(ctx, getUser(ctx))
}

func (h *Handlers) ListDeletionBlockers(
	ctx context.Context, _ api.ListDeletionBlockersRequestObject,
) (api.ListDeletionBlockersResponseObject, error) {
	blockers, err := h.AccountDeletion.ListBlockers(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	items := convertSlice(blockers, func(blocker accountdeletion.Blocker) api.DeletionBlocker {
		return api.DeletionBlocker{Kind: api.DeletionBlockerKind(blocker.Kind), ID: blocker.ID, Name: blocker.Name}
	})
	return api.ListDeletionBlockers200JSONResponse{Items: items}, nil
}

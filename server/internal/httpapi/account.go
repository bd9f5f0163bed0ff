package httpapi

import (
	"context"

	"github.com/google/uuid"

	"enedra/server/api"
	"enedra/server/internal/account"
	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

func (h *Handlers) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Accounts.RequestCode(ctx, getClient(ctx), request.Body.Email)
}

func (h *Handlers) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	result, err := h.Accounts.SignInWithCode(ctx, getClient(ctx), request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: result.Token, User: convertUser(result.User)}, nil
}

func (h *Handlers) SignInWithPassword(
	ctx context.Context, request api.SignInWithPasswordRequestObject,
) (api.SignInWithPasswordResponseObject, error) {
	result, err := h.Accounts.SignInWithPassword(ctx, getClient(ctx), request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.SignInWithPassword200JSONResponse{Token: result.Token, User: convertUser(result.User)}, nil
}

func (h *Handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getPrincipal(ctx))
}

func (h *Handlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse(convertUser(getUser(ctx))), nil
}

func (h *Handlers) UpdateMe(
	ctx context.Context, request api.UpdateMeRequestObject,
) (api.UpdateMeResponseObject, error) {
	update, err := convertUserUpdate(*request.Body)
	if err != nil {
		return nil, err
	}
	user, err := h.Accounts.UpdateUser(ctx, getUser(ctx).ID, update)
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(convertUser(user)), nil
}

func (h *Handlers) SetPassword(
	ctx context.Context, request api.SetPasswordRequestObject,
) (api.SetPasswordResponseObject, error) {
	err := h.Accounts.SetPassword(ctx, getClient(ctx), getPrincipal(ctx), request.Body.Code, request.Body.Password)
	return api.SetPassword204Response{}, err
}

func convertUserUpdate(body api.UserUpdate) (account.UserUpdate, error) {
	if body.HomeLat.IsSpecified() != body.HomeLng.IsSpecified() || body.HomeLat.IsNull() != body.HomeLng.IsNull() {
		return account.UserUpdate{}, apperror.New(apperror.InvalidInput, "homeLat and homeLng must be set together")
	}
	update := account.UserUpdate{
		DisplayName:        body.DisplayName,
		Locale:             (*i18n.Locale)(body.Locale),
		NotifyApprovals:    body.NotifyApprovals,
		NotifyTeam:         body.NotifyTeam,
		NotifyEvents:       body.NotifyEvents,
		ClearsHomePosition: body.HomeLat.IsNull(),
	}
	if body.HomeLat.IsSpecified() && !body.HomeLat.IsNull() {
		update.HomePosition = &model.Position{Lat: body.HomeLat.MustGet(), Lng: body.HomeLng.MustGet()}
	}
	return update, nil
}

func convertUser(user model.User) api.User {
	return api.User{
		ID:              user.ID,
		Email:           user.Email,
		DisplayName:     user.DisplayName,
		Locale:          api.Locale(user.Locale),
		AvatarURL:       buildImageURL(user.AvatarImageID),
		HasPassword:     len(user.PasswordHash) > 0,
		NotifyApprovals: user.NotifyApprovals,
		NotifyTeam:      user.NotifyTeam,
		NotifyEvents:    user.NotifyEvents,
		HomeLat:         user.HomeLat,
		HomeLng:         user.HomeLng,
		CreatedAt:       user.CreatedAt,
	}
}

func buildImageURL(imageID *uuid.UUID) *string {
	if imageID == nil {
		return nil
	}
	return new("/images/" + imageID.String())
}

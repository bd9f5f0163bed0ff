package httpapi

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v3"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

const imageFieldName = "image"

func (h *Handlers) registerImageRoutes(router *fiber.App) {
	router.Get("/images/:imageId", h.getImage)
	router.Put("/teams/:teamId/logo", h.uploadTeamLogo)
	router.Put("/me/avatar", h.uploadAvatar)
}

func (h *Handlers) getImage(c fiber.Ctx) error {
	image, err := h.Images.GetImage(c.Context(), getPathID(c, "imageId"))
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, image.ContentType)
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	return c.Send(image.Data)
}

func (h *Handlers) uploadTeamLogo(c fiber.Ctx) error {
	logo, err := h.readUploadedImage(c)
	if err != nil {
		return err
	}
	detail, err := h.Teams.SetLogo(c.Context(), getUser(c.Context()), getPathID(c, "teamId"), &logo)
	if err != nil {
		return err
	}
	return c.JSON(convertTeam(detail))
}

func (h *Handlers) DeleteTeamLogo(
	ctx context.Context, request api.DeleteTeamLogoRequestObject,
) (api.DeleteTeamLogoResponseObject, error) {
	detail, err := h.Teams.SetLogo(ctx, getUser(ctx), request.TeamID, nil)
	if err != nil {
		return nil, err
	}
	return api.DeleteTeamLogo200JSONResponse(convertTeam(detail)), nil
}

func (h *Handlers) uploadAvatar(c fiber.Ctx) error {
	avatar, err := h.readUploadedImage(c)
	if err != nil {
		return err
	}
	user, err := h.Images.SetAvatar(c.Context(), getUser(c.Context()).ID, &avatar)
	if err != nil {
		return err
	}
	return c.JSON(convertUser(user))
}

func (h *Handlers) DeleteAvatar(
	ctx context.Context, _ api.DeleteAvatarRequestObject,
) (api.DeleteAvatarResponseObject, error) {
	user, err := h.Images.SetAvatar(ctx, getUser(ctx).ID, nil)
	if err != nil {
		return nil, err
	}
	return api.DeleteAvatar200JSONResponse(convertUser(user)), nil
}

func (h *Handlers) readUploadedImage(c fiber.Ctx) (model.Image, error) {
	header, err := c.FormFile(imageFieldName)
	if err != nil {
		return model.Image{}, apperror.NewFieldError(imageFieldName, "required", nil)
	}
	if header.Size > maxUploadBytes {
		return model.Image{}, newBodyTooLargeError(maxUploadBytes)
	}
	file, err := header.Open()
	if err != nil {
		return model.Image{}, err
	}
	defer func() { _ = file.Close() }()
	upload, err := io.ReadAll(file)
	if err != nil {
		return model.Image{}, err
	}
	return h.Images.ConvertUpload(c.Context(), upload)
}

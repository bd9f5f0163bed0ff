package httpapi

import (
	"context"
	"errors"

	"github.com/gofiber/fiber/v3"

	"enedra/server/api"
	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
)

// writeError answers with err in the language of the request.
func writeError(c fiber.Ctx, err error) error {
	appError := convertToAppError(err)
	locale := i18n.MatchLocale(c.Get(fiber.HeaderAcceptLanguage))
	body := api.Error{
		Code:    appError.Code.Name,
		Message: i18n.Translate(locale, "error."+appError.Code.Name, appError.Params),
		Detail:  appError.Detail,
	}
	if len(appError.FieldErrors) > 0 {
		fieldErrors := convertSlice(appError.FieldErrors, func(fieldError apperror.FieldError) api.FieldError {
			message := i18n.Translate(locale, "validation."+fieldError.Reason, fieldError.Params)
			return api.FieldError{Field: fieldError.Field, Message: message}
		})
		body.FieldErrors, body.Message = &fieldErrors, fieldErrors[0].Message
	}
	if len(appError.Conflicts) > 0 {
		body.Conflicts = new(convertSlice(appError.Conflicts, convertBooking))
	}
	if appError.ExistingCheckIn != nil {
		body.ExistingCheckIn = new(convertCheckIn(*appError.ExistingCheckIn))
	}
	return c.Status(appError.Code.HTTPStatus).JSON(body)
}

func convertToAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	fiberError, isFiberError := errors.AsType[*fiber.Error](err)
	switch {
	case isFiberError && fiberError.Code == fiber.StatusRequestEntityTooLarge:
		return newBodyTooLargeError(maxUploadBytes)
	case isFiberError && fiberError.Code == fiber.StatusNotFound:
		return apperror.New(apperror.NotFound, "%s", fiberError.Message)
	case isFiberError && fiberError.Code < fiber.StatusInternalServerError:
		return apperror.New(apperror.InvalidInput, "%s", fiberError.Message)
	case errors.Is(err, context.DeadlineExceeded):
		return apperror.New(apperror.Unavailable, "request exceeded the timeout of %s", requestTimeout)
	default:
		return apperror.New(apperror.Internal, "unexpected error; the server log has the cause")
	}
}

func newBodyTooLargeError(limitBytes int) *apperror.Error {
	return apperror.New(apperror.BodyTooLarge, "request body exceeds %d bytes", limitBytes).
		WithParams(i18n.Params{"Limit": limitBytes / mebibyte})
}

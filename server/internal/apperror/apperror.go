// Package apperror defines the one error type that services return for a refused request.
package apperror

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// Code identifies the cause of a refusal. Its text for users is the message "error.<Name>".
type Code struct {
	Name       string
	HTTPStatus int
}

// Error is a refused request.
type Error struct {
	Code Code
	// Detail is technical English for developers.
	Detail string
	// Params fills the placeholders of the message of Code.
	Params      i18n.Params
	FieldErrors []FieldError
	// Conflicts lists the overlapping bookings when Code is BookingConflict.
	Conflicts []model.FieldPartBooking
	// ExistingCheckIn is the earlier check-in of the ticket when Code is AlreadyCheckedIn.
	ExistingCheckIn *model.CheckIn
}

// FieldError is one invalid value of a request.
type FieldError struct {
	// Field is the dotted JSON path or the parameter name, such as "parts.0.name".
	Field string
	// Reason selects the message "validation.<Reason>".
	Reason string
	Params i18n.Params
}

// New returns an Error whose Detail is formatted as by fmt.Sprintf.
func New(code Code, detailFormat string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(detailFormat, args...)}
}

// NewFieldError returns an InvalidInput error about one field.
func NewFieldError(field, reason string, params i18n.Params) *Error {
	err := New(InvalidInput, "%s is invalid: %s", field, reason)
	err.FieldErrors = []FieldError{{Field: field, Reason: reason, Params: params}}
	return err
}

// WrapNotFound converts gorm.ErrRecordNotFound to a NotFound error that names entity and id.
// It returns any other err, including nil, unchanged.
func WrapNotFound(err error, entity string, id fmt.Stringer) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return NewNotFound(entity, id)
	}
	return err
}

// NewNotFound returns the error for an entity that does not exist or is hidden from the caller.
func NewNotFound(entity string, id fmt.Stringer) *Error {
	return New(NotFound, "%s %s does not exist", entity, id)
}

// WithParams sets e.Params and returns e.
func (e *Error) WithParams(params i18n.Params) *Error {
	e.Params = params
	return e
}

func (e *Error) Error() string {
	return e.Code.Name + ": " + e.Detail
}

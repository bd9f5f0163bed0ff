// Package model defines the GORM structs of the tables and the rules that need no database.
package model

import (
	"time"

	"github.com/google/uuid"

	"enedra/server/internal/i18n"
)

// User is an account.
type User struct {
	ID              uuid.UUID
	Email           string
	DisplayName     string
	Locale          i18n.Locale
	PasswordHash    []byte
	AvatarImageID   *uuid.UUID
	NotifyApprovals bool
	NotifyTeam      bool
	NotifyEvents    bool
	HomeLat         *float64
	HomeLng         *float64
	CreatedAt       time.Time
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is the latest one-time code sent to an email.
type SignInCode struct {
	Email             string `gorm:"primaryKey"`
	CodeHash          []byte
	WrongAttemptCount int
	ExpiresAt         time.Time
}

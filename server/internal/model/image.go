package model

import (
	"time"

	"github.com/google/uuid"
)

// Image is a team logo or an avatar. A row never changes: a new upload gets a new ID.
type Image struct {
	ID          uuid.UUID
	ContentType string
	Data        []byte
	CreatedAt   time.Time
}

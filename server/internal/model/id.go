package model

import "github.com/google/uuid"

// NewID returns a version 7 UUID, so rows with equal timestamps sort in creation order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

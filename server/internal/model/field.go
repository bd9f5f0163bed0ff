package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Position is a point in WGS 84 degrees.
type Position struct {
	Lat float64
	Lng float64
}

// Polygon is an encoded GeoJSON polygon, or nil.
type Polygon = json.RawMessage

// Field is a site on which its owner organizes events.
type Field struct {
	ID         uuid.UUID
	OwnerID    *uuid.UUID
	Name       string
	Region     string
	Lat        float64
	Lng        float64
	Boundary   Polygon
	Parts      []FieldPart
	Hotspots   []Hotspot
	CreatedAt  time.Time
	ArchivedAt *time.Time
}

// FieldPart is the unit that an event books.
type FieldPart struct {
	ID         uuid.UUID
	FieldID    uuid.UUID
	Name       string
	Polygon    Polygon
	SortIndex  int
	ArchivedAt *time.Time
}

// Hotspot is a marked point on a field.
type Hotspot struct {
	ID        uuid.UUID
	FieldID   uuid.UUID
	Name      string
	Type      string
	Lat       float64
	Lng       float64
	SortIndex int
}

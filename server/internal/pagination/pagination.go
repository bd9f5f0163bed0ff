// Package pagination implements keyset pagination over a (timestamp, id) order.
package pagination

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
)

// MaxPageSize is the largest page, and the page size of a request that names none.
const MaxPageSize = 100

// Cursor is the sort key of the last row of the previous page.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Request selects one page.
type Request struct {
	// After is nil for the first page.
	After *Cursor
	Size  int
}

// Page is one page of rows.
type Page[Row any] struct {
	Items []Row
	// NextCursor is nil on the last page.
	NextCursor *string
}

// ParseRequest reads the optional cursor and limit query parameters.
func ParseRequest(encodedCursor *string, limit *int) (Request, error) {
	request := Request{Size: MaxPageSize}
	if limit != nil {
		request.Size = *limit
	}
	if encodedCursor == nil {
		return request, nil
	}
	cursor, err := decodeCursor(*encodedCursor)
	if err != nil {
		return Request{}, apperror.NewFieldError("cursor", "invalid", nil)
	}
	request.After = &cursor
	return request, nil
}

// OrderAscending returns a GORM scope that selects the page and one more row, oldest first.
// timeColumn and idColumn are SQL and must be constants.
func (r Request) OrderAscending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return r.buildScope("("+timeColumn+", "+idColumn+") > (?, ?)", timeColumn+", "+idColumn)
}

// OrderDescending is OrderAscending with the newest row first.
func (r Request) OrderDescending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return r.buildScope("("+timeColumn+", "+idColumn+") < (?, ?)", timeColumn+" DESC, "+idColumn+" DESC")
}

func (r Request) buildScope(afterCondition, order string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if r.After != nil {
			query = query.Where(afterCondition, r.After.Time, r.After.ID)
		}
		return query.Order(order).Limit(r.Size + 1)
	}
}

// NewPage builds the page from rows, which has request.Size + 1 rows when another page follows.
func NewPage[Row any](rows []Row, request Request, getCursor func(Row) Cursor) Page[Row] {
	if len(rows) <= request.Size {
		return Page[Row]{Items: rows}
	}
	items := rows[:request.Size]
	return Page[Row]{Items: items, NextCursor: new(encodeCursor(getCursor(items[len(items)-1])))}
}

func encodeCursor(cursor Cursor) string {
	text := cursor.Time.Format(time.RFC3339Nano) + " " + cursor.ID.String()
	return base64.RawURLEncoding.EncodeToString([]byte(text))
}

func decodeCursor(encodedCursor string) (Cursor, error) {
	text, err := base64.RawURLEncoding.DecodeString(encodedCursor)
	if err != nil {
		return Cursor{}, err
	}
	timeText, idText, _ := strings.Cut(string(text), " ")
	sortTime, err := time.Parse(time.RFC3339Nano, timeText)
	if err != nil {
		return Cursor{}, err
	}
	id, err := uuid.Parse(idText)
	return Cursor{Time: sortTime, ID: id}, err
}

package event

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// fieldListCacheSize holds the list of each day in the next four months.
const fieldListCacheSize = 128

// discoverField is the schema DiscoverField of openapi.yaml.
type discoverField struct {
	ID         uuid.UUID `json:"id"`
	Name       string    `json:"name"`
	Region     string    `json:"region"`
	Lat        float64   `json:"lat"`
	Lng        float64   `json:"lng"`
	EventCount int       `json:"eventCount"`
}

// fieldListKey holds every value that a result of DiscoverFields depends on, so a cached result is
// never stale, whichever replica made a change.
type fieldListKey struct {
	// Revision changes when an event or a field does.
	Revision uuid.UUID
	// NextStartAt changes when an open event starts.
	NextStartAt time.Time
	StartDate   time.Time
	EndDate     time.Time
}

type fieldListCache = lru.Cache[fieldListKey, json.RawMessage]

func newFieldListCache() *fieldListCache {
	return lo.Must(lru.New[fieldListKey, json.RawMessage](fieldListCacheSize))
}

// DiscoverFields returns every field that has an open event in dates, by name, as a JSON array.
// The list is the same for all users, so it is computed and encoded once per fieldListKey.
func (s *Service) DiscoverFields(ctx context.Context, dates DateRange) (json.RawMessage, error) {
	db := s.db.WithContext(ctx)
	// The key is read first, so the list that is stored under it is at least as new.
	key, err := s.readFieldListKey(db, dates)
	if err != nil {
		return nil, err
	}
	if fieldList, isCached := s.fieldLists.Get(key); isCached {
		return fieldList, nil
	}
	fieldList, err := s.buildFieldList(db, dates)
	if err != nil {
		return nil, err
	}
	s.fieldLists.Add(key, fieldList)
	return fieldList, nil
}

func (s *Service) readFieldListKey(db *gorm.DB, dates DateRange) (fieldListKey, error) {
	var key fieldListKey
	nextStartQuery := s.selectOpenEvents(db, DateRange{}).Select("min(start_at)")
	err := db.Table("discover_revision").Select("revision, (?) AS next_start_at", nextStartQuery).Take(&key).Error
	key.StartDate, key.EndDate = lo.FromPtr(dates.StartDate), lo.FromPtr(dates.EndDate)
	return key, err
}

func (s *Service) buildFieldList(db *gorm.DB, dates DateRange) (json.RawMessage, error) {
	countQuery := s.selectOpenEvents(db, dates).Select("count(*) AS event_count").Where("field_id = fields.id")
	fields := []discoverField{}
	err := db.Table("fields").Select("id, name, region, lat, lng, event_count").
		Joins("JOIN LATERAL (?) AS counts ON event_count > 0", countQuery).Order("name, id").Find(&fields).Error
	if err != nil {
		return nil, err
	}
	return json.Marshal(fields)
}

package database

import (
	"context"
	"reflect"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer is GORM's "serializer:json" with a decoder that is several times faster on
// polygons and forecasts.
type jsonSerializer struct {
	schema.JSONSerializer
}

// Scan implements schema.SerializerInterface. columnValue is nil for NULL.
func (jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	fieldValue := field.ReflectValueOf(ctx, row)
	fieldValue.SetZero()
	if columnValue == nil {
		return nil
	}
	return json.Unmarshal(columnValue.([]byte), fieldValue.Addr().Interface())
}

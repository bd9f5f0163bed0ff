package apperror

import "net/http"

// Codes of the field package.
var (
	FieldHasEvents     = Code{"field_has_events", http.StatusConflict}
	FieldPartHasEvents = Code{"field_part_has_events", http.StatusConflict}
)

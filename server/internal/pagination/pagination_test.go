package pagination

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzDecodedCursorSurvivesEncoding(f *testing.F) {
	f.Add(encodeCursor(Cursor{Time: time.Date(2027, time.January, 17, 7, 0, 0, 1000, time.UTC), ID: uuid.Max}))
	f.Add("")
	f.Add("\x00 not base64")
	f.Fuzz(func(t *testing.T, encodedCursor string) {
		cursor, err := decodeCursor(encodedCursor)
		if err != nil {
			return
		}

		decodedAgain, err := decodeCursor(encodeCursor(cursor))

		require.NoError(t, err)
		assert.Equal(t, cursor.ID, decodedAgain.ID)
		assert.WithinDuration(t, cursor.Time, decodedAgain.Time, 0)
	})
}

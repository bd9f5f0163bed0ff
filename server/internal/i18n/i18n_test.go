package i18n

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, locale Locale) []string {
	t.Helper()
	paths, err := fs.Glob(localeFiles, "locales/*."+string(locale)+".json")
	require.NoError(t, err)
	messages := map[string]any{}
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		require.NoError(t, json.Unmarshal(content, &messages))
	}
	return slices.Sorted(maps.Keys(messages))
}

func TestEveryMessageExistsInBothLocales(t *testing.T) {
	assert.Equal(t, listMessageIDs(t, English), listMessageIDs(t, Greek))
}

func TestMatchLocale(t *testing.T) {
	for acceptLanguage, expected := range map[string]Locale{
		"":                English,
		"el":              Greek,
		"el-GR,en;q=0.8":  Greek,
		"de":              English,
		"not a header;;=": English,
	} {
		assert.Equal(t, expected, MatchLocale(acceptLanguage), "Accept-Language %q", acceptLanguage)
	}
}

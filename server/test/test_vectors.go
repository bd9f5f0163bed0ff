package test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadTestVectors reads a file of cases that the app's tests also run. The caller is a package in internal.
func ReadTestVectors[Vector any](t *testing.T, fileName string) []Vector {
	t.Helper()
	content, err := os.ReadFile("../../api/test-vectors/" + fileName)
	require.NoError(t, err)
	var vectors []Vector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

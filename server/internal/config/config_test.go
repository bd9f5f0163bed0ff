package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres:///enedra",
	"JWT_SECRET=" + strings.Repeat("s", 32),
	"HTTP_ADDRESS=127.0.0.1:8080",
	"SMTP_HOST=localhost",
	"SMTP_PORT=587",
	"SMTP_TLS=starttls",
	"MAIL_FROM=Enedra <no-reply@example.com>",
}

func TestParseNeedsOnlyTheRequiredVariables(t *testing.T) {
	parsed, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, 587, parsed.SMTP.Port)
}

func TestParseNamesTheMissingVariable(t *testing.T) {
	for index, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		t.Run(name, func(t *testing.T) {
			_, err := config.Parse(slices.Delete(slices.Clone(requiredVariables), index, index+1))

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestParseRejectsShortJWTSecret(t *testing.T) {
	_, err := config.Parse(append(slices.Clone(requiredVariables), "JWT_SECRET=short"))

	assert.EqualError(t, err, "JWT_SECRET has 5 bytes, expected at least 32")
}

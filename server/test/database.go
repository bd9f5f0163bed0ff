// Package test provides the fakes, databases and HTTP client that tests and the dev server share.
package test

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/database"
	"enedra/server/migrations"
)

// getAdminPool connects to DATABASE_URL, whose role creates and drops the other databases.
var getAdminPool = sync.OnceValues(func() (*sql.DB, error) {
	pool, err := sql.Open("pgx", getAdminURL())
	if err == nil {
		err = pool.Ping()
	}
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL: set DATABASE_URL to postgres://user:password@host/postgres "+
			"for a role that may create databases (%s)", strings.Join(strings.Fields(err.Error()), " "))
	}
	return pool, nil
})

// getTemplateName returns a migrated database that tests copy. Its name is a hash of the migrations.
var getTemplateName = sync.OnceValues(func() (string, error) {
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	templateName := "enedra_template_" + migrationsHash
	return templateName, createTemplate(templateName)
})

// CreateDatabase creates the empty database name unless it exists, and returns its URL.
func CreateDatabase(name string) (string, error) {
	if err := execAsAdmin("CREATE DATABASE " + quoteName(name)); err != nil && !isDuplicateDatabase(err) {
		return "", err
	}
	return buildDatabaseURL(name)
}

// DropDatabase drops the database name if it exists. PostgreSQL waits 5 seconds for its connections to close.
func DropDatabase(name string) error {
	return execAsAdmin("DROP DATABASE IF EXISTS " + quoteName(name))
}

// CreateMigratedDatabase returns the URL of a database that is dropped when t ends.
func CreateMigratedDatabase(t *testing.T) string {
	t.Helper()
	templateName, err := getTemplateName()
	if err != nil {
		t.Fatal(err)
	}
	name := generateDatabaseName()
	require.NoError(t, execAsAdmin("CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName)))
	t.Cleanup(func() { require.NoError(t, DropDatabase(name)) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// DisconnectDatabase closes every connection to databaseURL and refuses new ones until restore is called.
func DisconnectDatabase(t *testing.T, databaseURL string) (restore func()) {
	t.Helper()
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	alterStatement := "ALTER DATABASE " + quoteName(config.Database) + " ALLOW_CONNECTIONS "
	require.NoError(t, execAsAdmin(alterStatement+"false"))
	require.NoError(t, execAsAdmin("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "+
		"WHERE datname = $1 AND usename = current_user", config.Database))
	return func() { require.NoError(t, execAsAdmin(alterStatement+"true")) }
}

// createTemplate migrates under a temporary name, so a concurrent test process never copies a
// partly migrated template.
func createTemplate(templateName string) (err error) {
	temporaryName := generateDatabaseName()
	databaseURL, err := CreateDatabase(temporaryName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, DropDatabase(temporaryName)) }()
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	if err := database.Close(db); err != nil {
		return err
	}
	err = execAsAdmin("ALTER DATABASE " + quoteName(temporaryName) + " RENAME TO " + quoteName(templateName))
	if isDuplicateDatabase(err) {
		return nil
	}
	return err
}

func hashMigrations() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}

func execAsAdmin(statement string, args ...any) error {
	pool, err := getAdminPool()
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(context.Background(), statement, args...)
	return err
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getAdminURL())
	if err != nil {
		return "", err
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func generateDatabaseName() string {
	return "enedra_test_" + strings.ToLower(rand.Text())
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}

// isDuplicateDatabase also matches the unique violation that a concurrent creation reports.
func isDuplicateDatabase(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == pgerrcode.DuplicateDatabase || pgError.Code == pgerrcode.UniqueViolation)
}

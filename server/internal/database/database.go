// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"enedra/server/migrations"
)

// MaxConnectionCount is the size of the pool. Four replicas fit in PostgreSQL's default max_connections.
const MaxConnectionCount = 20

// RowLock locks the selected rows until the transaction ends. Unlike FOR UPDATE, it does not block
// inserts that reference those rows.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Open applies pending migrations to the database at databaseURL and returns a connection pool.
func Open(databaseURL string, poolOptions ...stdlib.OptionOpenDB) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := applyMigrations(config); err != nil {
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*config, append(poolOptions, stdlib.OptionAfterConnect(scanTimestampsAsUTC))...)
	pool.SetMaxOpenConns(MaxConnectionCount)
	pool.SetMaxIdleConns(MaxConnectionCount)
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include emails and hashes.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		ClauseBuilders:         map[string]clause.ClauseBuilder{"LIMIT": writeLiteralLimit},
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// applyMigrations uses a pool of its own, because golang-migrate closes the pool that it is given.
func applyMigrations(config *pgx.ConnConfig) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*config), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// writeLiteralLimit replaces GORM's "LIMIT $1", for which PostgreSQL plans a prepared statement again
// on every execution. Planning a list takes as long as running it.
func writeLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit := limitClause.Expression.(clause.Limit)
	rowCount := "ALL"
	if limit.Limit != nil && *limit.Limit >= 0 {
		rowCount = strconv.Itoa(*limit.Limit)
	}
	clause.Expr{SQL: fmt.Sprintf("LIMIT %s OFFSET %d", rowCount, limit.Offset)}.Build(builder)
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

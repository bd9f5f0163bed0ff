package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsDuplicateID reports whether err comes from inserting a row whose primary key exists in table.
func IsDuplicateID(err error, table string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.ConstraintName == table+"_pkey"
}

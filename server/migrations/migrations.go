// Package migrations embeds the SQL migrations that the server applies at start.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming format.
//
//go:embed *.sql
var Files embed.FS

// Package migrations embeds the SQL schema migrations, in golang-migrate's format.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS

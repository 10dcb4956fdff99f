// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the driver named by driverName.
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"buvard/server/internal/config"
)

const (
	driverName  = "pgx"
	maxIdleTime = 5 * time.Minute
)

// Open connects to the database. GORM reads now for its timestamps. The caller closes the pool.
func Open(ctx context.Context, settings config.Database, now func() time.Time) (*gorm.DB, *sql.DB, error) {
	pool, err := openPool(ctx, settings.URL)
	if err != nil {
		return nil, nil, err
	}
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                now,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		// GORM's logger would print query values, which are children's text. Callers log errors.
		Logger: logger.Discard,
	})
	if err != nil {
		pool.Close()
		return nil, nil, fmt.Errorf("open GORM: %w", err)
	}
	return db, pool, nil
}

func openPool(ctx context.Context, databaseURL string) (*sql.DB, error) {
	pool, err := sql.Open(driverName, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return pool, nil
}

package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maintenanceDatabase = "postgres"
	// unknownDatabaseCode is PostgreSQL's invalid_catalog_name.
	unknownDatabaseCode = "3D000"
)

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if refusal, isRefusal := errors.AsType[*pgconn.PgError](err); !isRefusal || refusal.Code != unknownDatabaseCode {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}

	name := settings.Database
	settings.Database = maintenanceDatabase
	if connection, err = pgx.ConnectConfig(ctx, settings); err != nil {
		return fmt.Errorf("connect to database %s: %w", maintenanceDatabase, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s, which needs a role with CREATEDB: %w", name, err)
	}
	return nil
}

package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/database"
	"buvard/server/migrations"
)

const (
	defaultDatabaseURL  = "postgres://localhost:5432/postgres?sslmode=disable"
	maintenanceDatabase = "postgres"
)

// prepareTemplate returns the name of a migrated database, which every test process shares.
var prepareTemplate = sync.OnceValues(createTemplateIfMissing)

// CreateDatabase returns the URL of a new, migrated database, which is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err, "tests need PostgreSQL and a role with CREATEDB: set BUVARD_TEST_DATABASE_URL")

	name := "buvard_test_" + strings.ToLower(rand.Text())
	require.NoError(t, runStatement("CREATE DATABASE "+name+" TEMPLATE "+template))
	t.Cleanup(func() { require.NoError(t, runStatement("DROP DATABASE "+name)) })

	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

func createTemplateIfMissing() (string, error) {
	ctx := context.Background()
	connection, err := connectToMaintenanceDatabase(ctx)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)

	name, err := computeTemplateName(connection.Config().User)
	if err != nil {
		return "", err
	}
	// Packages are tested in parallel processes. Closing the connection releases the lock.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
}

// createTemplate migrates under another name, so that a failure leaves no half-migrated template.
func createTemplate(ctx context.Context, name string) error {
	draftName := name + "_draft"
	draftURL, err := buildDatabaseURL(draftName)
	if err != nil {
		return err
	}
	if err := runStatement("DROP DATABASE IF EXISTS " + draftName); err != nil {
		return err
	}
	if err := runStatement("CREATE DATABASE " + draftName + " TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return err
	}
	if err := database.Migrate(ctx, draftURL); err != nil {
		return err
	}
	return runStatement("ALTER DATABASE " + draftName + " RENAME TO " + name)
}

// computeTemplateName depends on the migrations, and on the role because only its owner may copy it.
func computeTemplateName(role string) (string, error) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(role))
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("buvard_template_%.8x", hash.Sum(nil)), nil
}

func runStatement(statement string) error {
	ctx := context.Background()
	connection, err := connectToMaintenanceDatabase(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func connectToMaintenanceDatabase(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := buildDatabaseURL(maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	return pgx.Connect(ctx, databaseURL)
}

// buildDatabaseURL returns the URL of the database with that name on the test PostgreSQL server.
func buildDatabaseURL(name string) (string, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("BUVARD_TEST_DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", err
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// Package servertest runs the whole server inside a test, on a PostgreSQL database of its own, and
// checks every response against the contract. Import it from an external test package (foo_test).
package servertest

import (
	"context"
	"io/fs"
	"log/slog"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/app"
	"buvard/server/internal/config"
)

const (
	pollInterval = 10 * time.Millisecond
	// waitTimeout only ends a test that hangs, so it allows for a very loaded machine.
	waitTimeout = 2 * time.Minute
)

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
}

// Server is a running server and the means to drive it.
type Server struct {
	*app.Server
	Clock *Clock
	// Mailbox receives the server's mail, unless an option replaces the Mailer.
	Mailbox *Mailbox

	t testing.TB
}

// Option changes the settings or the dependencies of a Server before it starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// Start returns a server with the production dependencies, but for its clock and its mailer.
// Cron tasks run only through RunCronTask. Tests that use Start may run in parallel.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "8",
		"JWT_SECRET":               "a-secret-of-32-bytes-for-the-tests",
		"MEDIA_DIRECTORY":          t.TempDir(),
		"BCRYPT_COST":              "4",
		"CRON_ENABLED":             "false",
	})
	require.NoError(t, err)
	dependencies, err := app.NewDependencies(settings)
	require.NoError(t, err)

	server := &Server{Clock: &Clock{now: StartTime}, Mailbox: &Mailbox{}, t: t}
	dependencies.Now, dependencies.Mailer = server.Clock.Now, server.Mailbox
	for _, option := range options {
		option(&settings, &dependencies)
	}
	server.Server, err = app.StartServer(context.Background(), settings, dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Stop()) })
	return server
}

// RunCronTask runs the cron task with that name once, at the time of Clock.
func (server *Server) RunCronTask(name string) {
	server.t.Helper()
	require.NoError(server.t, server.Jobs.RunCronTask(server.t.Context(), name))
}

// WaitForJobs returns once every job has succeeded or used its last attempt. It skips retry delays.
func (server *Server) WaitForJobs() {
	server.t.Helper()
	WaitUntil(server.t, "every job has finished", func() bool {
		require.NoError(server.t, server.DB.Exec(`
			UPDATE river_job SET state = 'available', scheduled_at = now()
			WHERE state IN ('retryable', 'scheduled') OR (state = 'available' AND scheduled_at > now())`).Error)
		return server.CountRows("river_job", "finalized_at IS NULL") == 0
	})
}

// CountRows returns how many rows of table meet an SQL condition, such as "owner_id = ?" or "true".
func (server *Server) CountRows(table, condition string, arguments ...any) int {
	server.t.Helper()
	var rowCount int64
	require.NoError(server.t, server.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// ListMediaFiles returns the path of every stored file, relative to the media directory.
func (server *Server) ListMediaFiles() []string {
	server.t.Helper()
	paths, err := fs.Glob(os.DirFS(server.Config.MediaDirectory), "*/*")
	require.NoError(server.t, err)
	return paths
}

// WaitUntil polls condition, in the calling goroutine, until it holds.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

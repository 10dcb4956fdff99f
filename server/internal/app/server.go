// Package app wires the features into one server. Both entry points call RunServer.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"buvard/server/internal/auth"
	"buvard/server/internal/config"
	"buvard/server/internal/database"
	"buvard/server/internal/edit"
	"buvard/server/internal/feature"
	"buvard/server/internal/jobs"
	"buvard/server/internal/media"
	"buvard/server/internal/ratelimit"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 10 MB upload arrive over a slow mobile connection.
	readTimeout     = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Server is a wired server whose job queue is running.
type Server struct {
	feature.Environment
	Media        *media.Store
	Config       config.Config
	Dependencies Dependencies

	pool *sql.DB
}

// RunServer serves until ctx ends, then lets the running requests and jobs finish.
func RunServer(ctx context.Context, settings config.Config, dependencies Dependencies) error {
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	server, err := StartServer(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	slog.Info("server is listening", "address", listener.Addr().String())
	return errors.Join(serveHTTP(ctx, listener, server.Router), server.Stop())
}

// StartServer connects to a migrated database, mounts every feature and starts the job queue.
// It does not listen. The caller must call Stop.
func StartServer(ctx context.Context, settings config.Config, dependencies Dependencies) (*Server, error) {
	db, pool, err := database.Open(ctx, settings.Database, dependencies.Now)
	if err != nil {
		return nil, err
	}
	limits := ratelimit.Factory{Multiplier: settings.RateLimitMultiplier, Now: dependencies.Now}
	server := &Server{
		Environment: feature.Environment{
			Router: newRouter(settings, dependencies.ResponseHeaders),
			DB:     db,
			Auth:   auth.NewAuthenticator(db, settings.JWTSecret, dependencies.Now, limits),
			Edits:  edit.NewApplier(db, dependencies.Now),
			Jobs:   jobs.NewQueue(),
			Limits: limits,
			Now:    dependencies.Now,
		},
		Config:       settings,
		Dependencies: dependencies,
		pool:         pool,
	}
	if err := server.start(ctx); err != nil {
		pool.Close()
		return nil, err
	}
	return server, nil
}

func (server *Server) start(ctx context.Context) error {
	var err error
	if server.Media, err = media.NewStore(server.DB, server.Config.MediaDirectory); err != nil {
		return err
	}
	server.mountFeatures()
	return server.Jobs.Start(ctx, server.pool, server.Config.Database.URL, server.Config.Jobs)
}

// Stop ends the job queue and closes the database connections.
func (server *Server) Stop() error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Jobs.Stop(ctx), server.pool.Close())
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
	}
	failure := make(chan error, 1)
	go func() { failure <- httpServer.Serve(listener) }()

	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
		slog.Info("server is shutting down")
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	}
}

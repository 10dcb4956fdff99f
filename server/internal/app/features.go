package app

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"buvard/server/internal/account"
	"buvard/server/internal/apierror"
	"buvard/server/internal/media"
	"buvard/server/internal/parentlink"
	"buvard/server/internal/planner"
	"buvard/server/internal/progress"
	"buvard/server/internal/scan"
)

func (server *Server) mountFeatures() {
	server.Router.GET("/healthz", server.getHealth)
	server.Jobs.AddCronTask("delete_expired_sessions", "10 3 * * *", server.Auth.DeleteExpiredSessions)
	server.Jobs.AddCronTask("delete_old_edit_ids", "15 3 * * *", server.Edits.DeleteOldEditIDs)

	account.Mount(server.Environment, account.Options{
		BcryptCost: server.Config.BcryptCost,
		Media:      server.Media,
		Mailer:     server.Dependencies.Mailer,
	})
	media.Mount(server.Environment, server.Media)
	planner.Mount(server.Environment)
	scan.Mount(server.Environment, scan.Options{
		Extractor:   server.Dependencies.Extractor,
		Media:       server.Media,
		Concurrency: server.Config.ScanConcurrency,
	})
	progress.Mount(server.Environment)
	parentlink.Mount(server.Environment, server.Dependencies.Mailer)
	server.mountChapter()
	server.mountPredictiveTest()
	server.mountLibrary()
	server.mountModeration()
}

func (server *Server) getHealth(c echo.Context) error {
	if err := server.pool.PingContext(c.Request().Context()); err != nil {
		return apierror.New(http.StatusServiceUnavailable, "unavailable", "the database is unreachable")
	}
	return c.NoContent(http.StatusNoContent)
}

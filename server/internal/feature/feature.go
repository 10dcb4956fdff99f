// Package feature defines what the server gives to each feature that it mounts.
package feature

import (
	"time"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/jobs"
	"buvard/server/internal/ratelimit"
)

// Environment holds the services that every feature shares.
type Environment struct {
	Router *echo.Echo
	DB     *gorm.DB
	Auth   *auth.Authenticator
	Edits  *edit.Applier
	Jobs   *jobs.Queue
	Limits ratelimit.Factory
	// Now is the server's clock. Features read no other, in Go or in SQL.
	Now func() time.Time
}

// GetDB returns the database, bound to the lifetime of the request.
func (environment Environment) GetDB(c echo.Context) *gorm.DB {
	return environment.DB.WithContext(c.Request().Context())
}

package auth

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v4"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

const (
	tokenContextKey  = "auth.token"
	callerContextKey = "auth.caller"
)

var errUnauthorized = apierror.New(http.StatusUnauthorized, "unauthorized", "the bearer token is missing, invalid or ended")

// caller is a profile joined with the session that it is using.
type caller struct {
	model.Profile
	SessionID         uuid.UUID
	SessionLastUsedAt time.Time
}

// GetCaller returns the signed-in profile. The route must use RequireRole.
func GetCaller(c echo.Context) model.Profile {
	return c.Get(callerContextKey).(caller).Profile
}

// GetSessionID returns the id of the caller's AuthSession. The route must use RequireRole.
func GetSessionID(c echo.Context) uuid.UUID {
	return c.Get(callerContextKey).(caller).SessionID
}

// RequireRole admits only a signed-in caller who has one of roles.
func (authenticator *Authenticator) RequireRole(roles ...apitypes.Role) echo.MiddlewareFunc {
	verifyToken := echojwt.WithConfig(echojwt.Config{
		SigningKey:    authenticator.secret,
		SigningMethod: echojwt.AlgorithmHS256,
		ContextKey:    tokenContextKey,
		NewClaimsFunc: func(echo.Context) jwt.Claims { return new(jwt.RegisteredClaims) },
		ErrorHandler:  func(echo.Context, error) error { return errUnauthorized },
	})
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return verifyToken(func(c echo.Context) error {
			claims := c.Get(tokenContextKey).(*jwt.Token).Claims.(*jwt.RegisteredClaims)
			if err := authenticator.accountLimiter.Allow(claims.Subject); err != nil {
				return err
			}
			signedIn, err := authenticator.resumeSession(c.Request().Context(), claims)
			if err != nil {
				return err
			}
			if !slices.Contains(roles, signedIn.Role) {
				return apierror.Forbidden("role %s may not call this operation", signedIn.Role)
			}
			c.Set(callerContextKey, signedIn)
			return next(c)
		})
	}
}

// resumeSession loads the account that claims name, and postpones the expiry of its session.
func (authenticator *Authenticator) resumeSession(ctx context.Context, claims *jwt.RegisteredClaims) (caller, error) {
	db, now := authenticator.db.WithContext(ctx), authenticator.now()
	var found caller
	result := db.Raw(`
		SELECT profiles.*, auth_sessions.id AS session_id, last_used_at AS session_last_used_at
		FROM auth_sessions JOIN profiles ON profiles.id = auth_sessions.owner_id
		WHERE auth_sessions.id = ? AND auth_subject = ? AND last_used_at > ? AND deletion_requested_at IS NULL`,
		claims.ID, claims.Subject, now.Add(-sessionIdleTimeout)).Find(&found)
	if result.Error != nil {
		return caller{}, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return caller{}, errUnauthorized
	}
	if now.Sub(found.SessionLastUsedAt) < lastUsedPrecision {
		return found, nil
	}
	return found, db.Model(&model.AuthSession{}).Where("id = ?", found.SessionID).Update("last_used_at", now).Error
}

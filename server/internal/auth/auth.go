// Package auth issues session tokens and identifies the caller of each request.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/model"
	"buvard/server/internal/ratelimit"
)

const (
	// sessionIdleTimeout ends a session that nobody uses. A session in regular use never expires.
	sessionIdleTimeout = 180 * 24 * time.Hour
	// lastUsedPrecision keeps most requests from writing to their session.
	lastUsedPrecision = 24 * time.Hour
)

var accountRequestRule = ratelimit.Rule{Count: 2000, Window: time.Minute}

// Authenticator starts sessions and checks their tokens.
type Authenticator struct {
	db             *gorm.DB
	secret         []byte
	now            func() time.Time
	accountLimiter *ratelimit.Limiter
}

// NewAuthenticator returns an Authenticator that signs tokens with secret.
func NewAuthenticator(db *gorm.DB, secret string, now func() time.Time, limits ratelimit.Factory) *Authenticator {
	return &Authenticator{db: db, secret: []byte(secret), now: now, accountLimiter: limits.NewLimiter(accountRequestRule)}
}

// StartSession stores a new AuthSession for profile and returns the token that names it.
func (authenticator *Authenticator) StartSession(tx *gorm.DB, profile model.Profile) (string, error) {
	session := model.AuthSession{ID: uuid.New(), OwnerID: profile.ID, LastUsedAt: authenticator.now()}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: profile.AuthSubject}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(authenticator.secret)
}

// DeleteExpiredSessions removes the sessions that have been idle for too long.
func (authenticator *Authenticator) DeleteExpiredSessions(ctx context.Context) error {
	return authenticator.db.WithContext(ctx).
		Delete(&model.AuthSession{}, "last_used_at <= ?", authenticator.now().Add(-sessionIdleTimeout)).Error
}

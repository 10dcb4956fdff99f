// Package parentlink links a parent to a student through a single-use code, and shows the parent
// that student's aggregates and nothing else.
package parentlink

import (
	"context"
	"net/http"
	"time"

	"github.com/riverqueue/river"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
	"buvard/server/internal/mail"
	"buvard/server/internal/model"
	"buvard/server/internal/ratelimit"
)

const (
	codeLifetime = 48 * time.Hour
	// maxLinkCount bounds a student's open codes and linked parents together.
	maxLinkCount = 6
	// endedLinkRetention is how long after its code's expiry an unused or revoked link is kept.
	endedLinkRetention = 30 * 24 * time.Hour
)

var (
	codesPerStudent       = ratelimit.Rule{Count: 30, Window: time.Hour}
	mailsPerStudent       = ratelimit.Rule{Count: 10, Window: 24 * time.Hour}
	redemptionsPerParent  = ratelimit.Rule{Count: 10, Window: 15 * time.Minute}
	redemptionsPerAddress = ratelimit.Rule{Count: 200, Window: time.Hour}
)

// errCodeInvalid is the same for an unknown, used, revoked or expired code, so that it reveals nothing.
var errCodeInvalid = apierror.New(http.StatusUnprocessableEntity, "parent_code_invalid", "the code is invalid or expired").WithField("code")

type handlers struct {
	feature.Environment
	mailer                   mail.Mailer
	codeLimiter              *ratelimit.Limiter
	mailLimiter              *ratelimit.Limiter
	parentRedemptionLimiter  *ratelimit.Limiter
	addressRedemptionLimiter *ratelimit.Limiter
}

// Mount adds the routes, the mail worker and the cleanup task. mailer is nil when mail is disabled.
func Mount(environment feature.Environment, mailer mail.Mailer) {
	h := handlers{
		Environment:              environment,
		mailer:                   mailer,
		codeLimiter:              environment.Limits.NewLimiter(codesPerStudent),
		mailLimiter:              environment.Limits.NewLimiter(mailsPerStudent),
		parentRedemptionLimiter:  environment.Limits.NewLimiter(redemptionsPerParent),
		addressRedemptionLimiter: environment.Limits.NewLimiter(redemptionsPerAddress),
	}
	student, parent := h.Auth.RequireRole(apitypes.RoleStudent), h.Auth.RequireRole(apitypes.RoleParent)

	h.Router.GET("/parent-links", h.listLinks, student)
	h.Router.POST("/parent-links", h.createLink, student)
	h.Router.DELETE("/parent-links/:id", h.revokeLink, h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleParent))
	h.Router.POST("/parent-links/:id/mail", h.mailLink, student)
	h.Router.POST("/parent-links/redeem", h.redeemLink, parent)
	h.Router.GET("/linked-students", h.listLinkedStudents, parent)
	h.Router.GET("/me/parent-summary", h.getOwnSummary, student)

	river.AddWorker(h.Jobs.Workers, river.WorkFunc(h.sendCodeMail))
	h.Jobs.AddCronTask("delete_ended_parent_links", "35 3 * * *", h.deleteEndedLinks)
}

func (h handlers) deleteEndedLinks(ctx context.Context) error {
	db, now := h.DB.WithContext(ctx), h.Now()
	// A mail that failed every attempt has left its address behind.
	if err := db.Delete(&model.ParentLinkMail{}, "link_id IN (SELECT id FROM parent_links WHERE expires_at < ?)", now).Error; err != nil {
		return err
	}
	return db.Delete(&model.ParentLink{}, "status <> 'linked' AND expires_at < ?", now.Add(-endedLinkRetention)).Error
}

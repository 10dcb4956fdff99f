// Package account signs students and parents up and in, and manages their profile and their data.
package account

import (
	"time"

	"github.com/riverqueue/river"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
	"buvard/server/internal/mail"
	"buvard/server/internal/media"
	"buvard/server/internal/ratelimit"
)

// The rules for an address let a whole school sign up or in from one network.
var (
	signUpsPerAddress = ratelimit.Rule{Count: 200, Window: time.Hour}
	logInsPerAddress  = ratelimit.Rule{Count: 600, Window: 10 * time.Minute}
	// guessesPerAddress is for one login. It is stricter than guessesPerLogin, so that a classmate
	// who guesses from one address cannot lock the owner out of the others.
	guessesPerAddress = ratelimit.Rule{Count: 10, Window: 15 * time.Minute}
	guessesPerLogin   = ratelimit.Rule{Count: 100, Window: time.Hour}
	resetsPerAddress  = ratelimit.Rule{Count: 60, Window: time.Hour}
	resetsPerLogin    = ratelimit.Rule{Count: 5, Window: time.Hour}
	exportsPerAccount = ratelimit.Rule{Count: 10, Window: time.Hour}
)

// Options holds what the account feature needs besides the shared environment.
type Options struct {
	BcryptCost int
	Media      *media.Store
	// Mailer is nil when mail is disabled.
	Mailer mail.Mailer
}

type handlers struct {
	feature.Environment
	Options
	signUpLimiter       *ratelimit.Limiter
	logInLimiter        *ratelimit.Limiter
	addressGuessLimiter *ratelimit.Limiter
	loginGuessLimiter   *ratelimit.Limiter
	addressResetLimiter *ratelimit.Limiter
	loginResetLimiter   *ratelimit.Limiter
	exportLimiter       *ratelimit.Limiter
}

// Mount adds the account routes, the mail worker and the purge.
func Mount(environment feature.Environment, options Options) {
	h := handlers{
		Environment:         environment,
		Options:             options,
		signUpLimiter:       environment.Limits.NewLimiter(signUpsPerAddress),
		logInLimiter:        environment.Limits.NewLimiter(logInsPerAddress),
		addressGuessLimiter: environment.Limits.NewLimiter(guessesPerAddress),
		loginGuessLimiter:   environment.Limits.NewLimiter(guessesPerLogin),
		addressResetLimiter: environment.Limits.NewLimiter(resetsPerAddress),
		loginResetLimiter:   environment.Limits.NewLimiter(resetsPerLogin),
		exportLimiter:       environment.Limits.NewLimiter(exportsPerAccount),
	}
	anyRole := h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleParent, apitypes.RoleModerator)

	h.Router.POST("/auth/signup", h.signUp)
	h.Router.POST("/auth/login", h.logIn)
	h.Router.POST("/auth/logout", h.logOut, anyRole)
	h.Router.POST("/auth/password-reset", h.requestPasswordReset)
	h.Router.POST("/auth/password-reset/confirm", h.confirmPasswordReset)
	h.Router.GET("/me", h.getProfile, anyRole)
	h.Router.PATCH("/me", h.updateProfile, anyRole)
	h.Router.POST("/me/password", h.changePassword, anyRole)
	h.Router.GET("/me/export", h.exportData, anyRole)
	h.Router.POST("/me/deletion", h.requestDeletion, h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleParent))

	river.AddWorker(h.Jobs.Workers, river.WorkFunc(h.sendResetMail))
	h.Jobs.AddCronTask(CronPurge, "40 * * * *", h.purgeAccounts)
}

// Package account signs students and parents up and in, and manages their profile and their data.
package account

import (
	"time"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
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
)

// Options holds what the account feature needs besides the shared environment.
type Options struct {
	BcryptCost int
}

type handlers struct {
	feature.Environment
	Options
	signUpLimiter       *ratelimit.Limiter
	logInLimiter        *ratelimit.Limiter
	addressGuessLimiter *ratelimit.Limiter
	loginGuessLimiter   *ratelimit.Limiter
}

// Mount adds the account routes.
func Mount(environment feature.Environment, options Options) {
	h := handlers{
		Environment:         environment,
		Options:             options,
		signUpLimiter:       environment.Limits.NewLimiter(signUpsPerAddress),
		logInLimiter:        environment.Limits.NewLimiter(logInsPerAddress),
		addressGuessLimiter: environment.Limits.NewLimiter(guessesPerAddress),
		loginGuessLimiter:   environment.Limits.NewLimiter(guessesPerLogin),
	}
	anyRole := h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleParent, apitypes.RoleModerator)

	h.Router.POST("/auth/signup", h.signUp)
	h.Router.POST("/auth/login", h.logIn)
	h.Router.POST("/auth/logout", h.logOut, anyRole)
	h.Router.GET("/me", h.getProfile, anyRole)
	h.Router.PATCH("/me", h.updateProfile, anyRole)
}

package account

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

var errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "the login or the password is wrong")

func (h handlers) signUp(c echo.Context) error {
	if err := h.signUpLimiter.Allow(c.RealIP()); err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.SignUpRequest](c)
	if err != nil {
		return err
	}
	profile, err := buildProfile(body)
	if err != nil {
		return err
	}
	if profile.PasswordHash, err = hashPassword("password", body.Password, h.BcryptCost); err != nil {
		return err
	}

	var token string
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if err := insertProfile(tx, &profile); err != nil {
			return err
		}
		token, err = h.Auth.StartSession(tx, profile)
		return err
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, apitypes.AuthReply{Token: token, Profile: convertProfile(profile)})
}

func buildProfile(body apitypes.SignUpRequest) (model.Profile, error) {
	role := apitypes.Role(body.Role)
	displayName, err := cleanDisplayName(body.DisplayName)
	if err != nil {
		return model.Profile{}, err
	}
	if err := checkTimeZone(body.TimeZone); err != nil {
		return model.Profile{}, err
	}

	profile := model.NewProfile(role, normalizeLogin(body.Login), displayName, body.TimeZone)
	profile.RecoveryEmail = body.RecoveryEmail
	if role != apitypes.RoleStudent {
		return profile, nil
	}
	if body.Grade == nil {
		return model.Profile{}, apierror.Invalid("grade", "grade is required for a student")
	}
	profile.Grade = body.Grade
	if body.Subjects != nil {
		profile.Subjects = *body.Subjects
	}
	return profile, nil
}

func (h handlers) logIn(c echo.Context) error {
	if err := h.logInLimiter.Allow(c.RealIP()); err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.LogInRequest](c)
	if err != nil {
		return err
	}
	if err := checkPasswordSize("password", body.Password); err != nil {
		return err
	}
	login := normalizeLogin(body.Login)
	if err := h.countGuess(c, login); err != nil {
		return err
	}
	// Sign-up already tells whether a login exists, so an unknown one need not take bcrypt's time.
	profile, exists, err := findProfileByLogin(h.GetDB(c), login)
	if err != nil {
		return err
	}
	if !exists || !matchesHash(profile.PasswordHash, body.Password) {
		return errInvalidCredentials
	}
	h.forgetGuesses(c, login)

	token, err := h.startSessionUnlessPasswordChanged(h.GetDB(c), profile)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.AuthReply{Token: token, Profile: convertProfile(profile)})
}

// startSessionUnlessPasswordChanged keeps a login from outliving a reset that ran during bcrypt.
func (h handlers) startSessionUnlessPasswordChanged(db *gorm.DB, verified model.Profile) (token string, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		current, err := model.LockProfile(tx, verified.ID)
		if err != nil {
			return err
		}
		if current.PasswordHash != verified.PasswordHash {
			return errInvalidCredentials
		}
		token, err = h.Auth.StartSession(tx, current)
		return err
	})
	return token, err
}

func (h handlers) countGuess(c echo.Context, login string) error {
	if err := h.addressGuessLimiter.Allow(c.RealIP() + " " + login); err != nil {
		return err
	}
	return h.loginGuessLimiter.Allow(login)
}

func (h handlers) forgetGuesses(c echo.Context, login string) {
	h.addressGuessLimiter.Reset(c.RealIP() + " " + login)
	h.loginGuessLimiter.Reset(login)
}

func (h handlers) logOut(c echo.Context) error {
	if err := h.GetDB(c).Delete(&model.AuthSession{}, "id = ?", auth.GetSessionID(c)).Error; err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

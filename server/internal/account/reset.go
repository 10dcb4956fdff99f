package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/riverqueue/river"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/mail"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const (
	resetCodeAlphabet    = "0123456789"
	resetCodeLength      = 8
	resetCodeLifetime    = 30 * time.Minute
	maxResetAttemptCount = 5
)

// resetMailBody addresses nobody as "tu" or "vous", since a family may share the address.
const resetMailBody = `Bonjour,

Un nouveau mot de passe a été demandé pour le compte Buvard « %s ».

Code à saisir dans l’application : %s

Ce code est valable 30 minutes. Sans lui, le mot de passe actuel ne change pas.
`

var errResetCodeInvalid = apierror.New(http.StatusUnprocessableEntity, "reset_code_invalid", "the code is invalid or expired").WithField("code")

type resetMailArgs struct {
	ResetID uuid.UUID `json:"reset_id"`
}

func (resetMailArgs) Kind() string { return "password_reset_mail" }

func (resetMailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: mail.MaxAttempts}
}

func (h handlers) requestPasswordReset(c echo.Context) error {
	body, err := request.BindJSON[apitypes.PasswordResetRequest](c)
	if err != nil {
		return err
	}
	if h.Mailer == nil {
		return mail.ErrUnavailable
	}
	login := normalizeLogin(body.Login)
	if err := h.addressResetLimiter.Allow(c.RealIP()); err != nil {
		return err
	}
	if err := h.loginResetLimiter.Allow(login); err != nil {
		return err
	}
	profile, exists, err := findProfileByLogin(h.GetDB(c), login)
	if err != nil {
		return err
	}
	if exists && getRecoveryAddress(profile) != "" {
		if err := h.GetDB(c).Transaction(func(tx *gorm.DB) error { return h.startReset(tx, profile.ID) }); err != nil {
			return err
		}
	}
	return c.NoContent(http.StatusAccepted)
}

// startReset cancels the account's previous code, and queues the mail of a new one.
func (h handlers) startReset(tx *gorm.DB, profileID uuid.UUID) error {
	reset := model.PasswordReset{ID: uuid.New(), OwnerID: profileID, ExpiresAt: h.Now().Add(resetCodeLifetime)}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "owner_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "code_hash", "attempt_count", "expires_at"}),
	}).Create(&reset).Error
	if err != nil {
		return err
	}
	return h.Jobs.Enqueue(tx, resetMailArgs{ResetID: reset.ID})
}

// sendResetMail draws the code itself, so that the database only ever holds its hash.
func (h handlers) sendResetMail(ctx context.Context, job *river.Job[resetMailArgs]) error {
	db := h.DB.WithContext(ctx)
	code := auth.GenerateCode(resetCodeAlphabet, resetCodeLength)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), h.BcryptCost)
	if err != nil {
		return err
	}
	reset := model.PasswordReset{ID: job.Args.ResetID}
	updated := db.Model(&reset).Clauses(clause.Returning{}).
		Updates(map[string]any{"code_hash": string(codeHash), "expires_at": h.Now().Add(resetCodeLifetime)})
	if updated.Error != nil || updated.RowsAffected == 0 {
		return updated.Error
	}
	var profile model.Profile
	if err := db.Take(&profile, "id = ?", reset.OwnerID).Error; err != nil {
		return err
	}
	address := getRecoveryAddress(profile)
	if h.Mailer == nil || address == "" {
		return nil
	}
	return h.Mailer.SendMessage(ctx, mail.Message{
		To:      address,
		Subject: "Code pour changer le mot de passe Buvard",
		Body:    fmt.Sprintf(resetMailBody, profile.Login, code),
	})
}

func (h handlers) confirmPasswordReset(c echo.Context) error {
	if err := h.logInLimiter.Allow(c.RealIP()); err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.PasswordResetConfirmation](c)
	if err != nil {
		return err
	}
	passwordHash, err := hashPassword("new_password", body.NewPassword, h.BcryptCost)
	if err != nil {
		return err
	}
	profile, exists, err := findProfileByLogin(h.GetDB(c), normalizeLogin(body.Login))
	if err != nil {
		return err
	}
	if !exists {
		return errResetCodeInvalid
	}
	resetID, err := h.verifyResetCode(h.GetDB(c), profile.ID, strings.Join(strings.Fields(body.Code), ""))
	if err != nil {
		return err
	}

	var token string
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if err := applyReset(tx, profile.ID, resetID, passwordHash); err != nil {
			return err
		}
		token, err = h.Auth.StartSession(tx, profile)
		return err
	})
	if err != nil {
		return err
	}
	h.forgetGuesses(c, profile.Login)
	return c.JSON(http.StatusOK, apitypes.AuthReply{Token: token, Profile: convertProfile(profile)})
}

// verifyResetCode counts the attempt before it compares, so that parallel guesses are counted too.
func (h handlers) verifyResetCode(db *gorm.DB, profileID uuid.UUID, code string) (resetID uuid.UUID, err error) {
	var reset model.PasswordReset
	counted := db.Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE owner_id = ? AND attempt_count < ? AND expires_at > ? RETURNING *`,
		profileID, maxResetAttemptCount, h.Now()).Scan(&reset)
	if counted.Error != nil {
		return uuid.Nil, counted.Error
	}
	if counted.RowsAffected == 0 || !matchesHash(reset.CodeHash, code) {
		return uuid.Nil, errResetCodeInvalid
	}
	return reset.ID, nil
}

// applyReset uses up the verified code, unless another request has just done so.
func applyReset(tx *gorm.DB, profileID, resetID uuid.UUID, passwordHash string) error {
	if _, err := model.LockProfile(tx, profileID); err != nil {
		return err
	}
	used := tx.Delete(&model.PasswordReset{}, "id = ?", resetID)
	if used.Error != nil {
		return used.Error
	}
	if used.RowsAffected == 0 {
		return errResetCodeInvalid
	}
	return replacePassword(tx, profileID, passwordHash, uuid.Nil)
}

// getRecoveryAddress returns "" for an account that no mail can reach.
func getRecoveryAddress(profile model.Profile) string {
	switch {
	case profile.RecoveryEmail != nil:
		return *profile.RecoveryEmail
	case isEmailAddress(profile.Login):
		return profile.Login
	default:
		return ""
	}
}

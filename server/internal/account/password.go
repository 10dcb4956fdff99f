package account

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) changePassword(c echo.Context) error {
	body, err := request.BindJSON[apitypes.PasswordChangeRequest](c)
	if err != nil {
		return err
	}
	if err := h.confirmPassword(c, "current_password", body.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := hashPassword("new_password", body.NewPassword, h.BcryptCost)
	if err != nil {
		return err
	}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, auth.GetCaller(c).ID, passwordHash, auth.GetSessionID(c))
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

// confirmPassword checks the signed-in caller's password, from the request field with that name.
// A wrong one is a 403, because a 401 would sign the phone out.
func (h handlers) confirmPassword(c echo.Context, field, password string) error {
	caller := auth.GetCaller(c)
	if err := checkPasswordSize(field, password); err != nil {
		return err
	}
	if err := h.countGuess(c, caller.Login); err != nil {
		return err
	}
	if !matchesHash(caller.PasswordHash, password) {
		return apierror.New(http.StatusForbidden, "wrong_password", "%s is wrong", field).WithField(field)
	}
	h.forgetGuesses(c, caller.Login)
	return nil
}

func replacePassword(tx *gorm.DB, profileID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&model.Profile{}).Where("id = ?", profileID).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return revokeAccess(tx, profileID, keptSessionID)
}

// revokeAccess ends an account's reset code, and its sessions but for keptSessionID, which may be uuid.Nil.
func revokeAccess(tx *gorm.DB, profileID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&model.PasswordReset{}, "owner_id = ?", profileID).Error; err != nil {
		return err
	}
	return tx.Delete(&model.AuthSession{}, "owner_id = ? AND id <> ?", profileID, keptSessionID).Error
}

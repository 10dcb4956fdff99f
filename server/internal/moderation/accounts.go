package moderation

import (
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

// suspendAccount also takes the account's pending sheets out of the queue, back to drafts.
func (h handlers) suspendAccount(c echo.Context) error {
	return h.recordDecision(c, "suspend_account", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		if err := setSuspended(tx, id, true); err != nil {
			return uuid.Nil, err
		}
		return id, tx.Model(&model.Sheet{}).Where("author_id = ? AND status = 'pending'", id).
			Update("status", apitypes.SheetStatusDraft).Error
	})
}

func (h handlers) reinstateAccount(c echo.Context) error {
	return h.recordDecision(c, "reinstate_account", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		return id, setSuspended(tx, id, false)
	})
}

func setSuspended(tx *gorm.DB, id uuid.UUID, isSuspended bool) error {
	updated := tx.Model(&model.Profile{}).Where("id = ? AND role = ?", id, apitypes.RoleStudent).Update("suspended", isSuspended)
	if updated.Error == nil && updated.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return updated.Error
}

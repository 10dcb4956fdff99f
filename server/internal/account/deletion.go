package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// CronPurge names the cron task that purges the accounts whose deletion was requested.
const CronPurge = "purge_deleted_accounts"

// purgeDelay lets the account's running requests and jobs end, so that none writes after the purge.
const purgeDelay = 24 * time.Hour

func (h handlers) requestDeletion(c echo.Context) error {
	body, err := request.BindJSON[apitypes.DeletionRequest](c)
	if err != nil {
		return err
	}
	if err := h.confirmPassword(c, "password", body.Password); err != nil {
		return err
	}
	if err := h.GetDB(c).Transaction(func(tx *gorm.DB) error { return closeAccount(tx, auth.GetCaller(c).ID, h.Now()) }); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func closeAccount(tx *gorm.DB, profileID uuid.UUID, now time.Time) error {
	err := tx.Model(&model.Profile{}).Where("id = ?", profileID).Updates(map[string]any{
		"deletion_requested_at": now,
		// The login is free again at once. Sign-up refuses a colon, so this one collides with none.
		"login":          "deleted:" + profileID.String(),
		"recovery_email": nil,
	}).Error
	if err != nil {
		return err
	}
	if err := revokeAccess(tx, profileID, uuid.Nil); err != nil {
		return err
	}
	return tx.Delete(&model.ParentLink{}, "student_id = ? OR parent_id = ?", profileID, profileID).Error
}

// purgeAccounts goes on past an account that fails; the next run tries that one again.
func (h handlers) purgeAccounts(ctx context.Context) error {
	db := h.DB.WithContext(ctx)
	var profileIDs []uuid.UUID
	err := db.Model(&model.Profile{}).Where("deletion_requested_at <= ?", h.Now().Add(-purgeDelay)).Pluck("id", &profileIDs).Error
	if err != nil {
		return fmt.Errorf("list the accounts to purge: %w", err)
	}
	if len(profileIDs) == 0 {
		return nil
	}

	// No foreign key leads to the jobs that name the accounts' rows.
	failures := []error{h.Jobs.DeleteFinishedJobs(ctx)}
	for _, id := range profileIDs {
		if err := h.purgeAccount(db, id); err != nil {
			failures = append(failures, fmt.Errorf("purge account %s: %w", id, err))
		}
	}
	return errors.Join(failures...)
}

// purgeAccount removes the files first, since only the profile row leads to them. Foreign keys
// cascade from that row to every other row of the account.
func (h handlers) purgeAccount(db *gorm.DB, profileID uuid.UUID) error {
	if err := h.Media.DeleteAccountFiles(profileID); err != nil {
		return err
	}
	return db.Delete(&model.Profile{}, "id = ?", profileID).Error
}

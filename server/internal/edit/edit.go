// Package edit applies the edits that phones queue while offline. A replayed edit changes nothing,
// the later edit of a field wins, and no edit brings a deleted row back.
package edit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/auth"
	"buvard/server/internal/calendar"
	"buvard/server/internal/model"
)

// The request headers of a queued edit. Both are optional.
const (
	HeaderEditID   = "Edit-Id"
	HeaderEditedAt = "Edited-At"
)

// editIDRetention is how long a replay is recognised. It equals the idle timeout of a session.
const editIDRetention = 180 * 24 * time.Hour

var earliestEditedAt = time.Date(calendar.MinYear, time.January, 1, 0, 0, 0, 0, time.UTC)

// Edit is one edit while it is being applied.
type Edit struct {
	// Tx is the edit's transaction.
	Tx *gorm.DB
	// Owner is the caller's profile, which is locked until Tx ends.
	Owner model.Profile
	// EditedAt is when the edit was made on the phone. It is never in the future.
	EditedAt time.Time
}

// Applier applies edits to one database.
type Applier struct {
	db  *gorm.DB
	now func() time.Time
}

// NewApplier returns an Applier that clamps edit times to now.
func NewApplier(db *gorm.DB, now func() time.Time) *Applier {
	return &Applier{db: db, now: now}
}

// Apply runs change in a transaction, unless the request's Edit-Id was already applied.
// Either way, the handler then reads the current state and replies it.
func (applier *Applier) Apply(c echo.Context, change func(Edit) error) error {
	editID := uuid.Nil
	if header := c.Request().Header.Get(HeaderEditID); header != "" {
		var err error
		if editID, err = uuid.Parse(header); err != nil {
			return apierror.Malformed("header %s is not a UUID", HeaderEditID)
		}
	}
	return applier.ApplyWithID(c, editID, change)
}

// ApplyWithID is Apply for a request whose body holds its id. It never skips for uuid.Nil.
func (applier *Applier) ApplyWithID(c echo.Context, editID uuid.UUID, change func(Edit) error) error {
	now := applier.now()
	editedAt, err := parseEditedAt(c.Request().Header.Get(HeaderEditedAt), now)
	if err != nil {
		return err
	}
	return applier.db.WithContext(c.Request().Context()).Transaction(func(tx *gorm.DB) error {
		owner, err := model.LockProfile(tx, auth.GetCaller(c).ID)
		if err != nil {
			return fmt.Errorf("lock the caller's profile: %w", err)
		}
		if editID != uuid.Nil {
			recorded := tx.Clauses(clause.OnConflict{DoNothing: true}).
				Create(&model.AppliedEdit{OwnerID: owner.ID, EditID: editID, AppliedAt: now})
			if recorded.Error != nil || recorded.RowsAffected == 0 {
				return recorded.Error
			}
		}
		return change(Edit{Tx: tx, Owner: owner, EditedAt: editedAt})
	})
}

// DeleteOldEditIDs forgets the edits that are too old to be replayed.
func (applier *Applier) DeleteOldEditIDs(ctx context.Context) error {
	return applier.db.WithContext(ctx).
		Delete(&model.AppliedEdit{}, "applied_at < ?", applier.now().Add(-editIDRetention)).Error
}

func parseEditedAt(header string, now time.Time) (time.Time, error) {
	if header == "" {
		return now, nil
	}
	editedAt, err := time.Parse(time.RFC3339, header)
	switch {
	case err != nil:
		return time.Time{}, apierror.Malformed("header %s is not an RFC 3339 instant", HeaderEditedAt)
	case editedAt.After(now):
		return now, nil
	case editedAt.Before(earliestEditedAt):
		return earliestEditedAt, nil
	default:
		return editedAt.UTC(), nil
	}
}

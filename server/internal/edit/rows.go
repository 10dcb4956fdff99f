package edit

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/model"
)

// ErrRowDeleted is the reply to an edit of a row that has a tombstone.
var ErrRowDeleted = apierror.New(http.StatusGone, "row_deleted", "the row was deleted")

// In this file, row points to a GORM model whose table has the columns id and owner_id.

// FindRow reads the owner's row, or returns the error of ExplainMissingRow.
func FindRow(db *gorm.DB, ownerID, id uuid.UUID, row any) error {
	err := db.Take(row, "id = ? AND owner_id = ?", id, ownerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ExplainMissingRow(db, ownerID, id)
	}
	return err
}

// ExplainMissingRow returns ErrRowDeleted if the row has a tombstone, and not_found otherwise.
func ExplainMissingRow(db *gorm.DB, ownerID, id uuid.UUID) error {
	if _, err := loadVersion(db, ownerID, id); err != nil {
		return err
	}
	return apierror.NotFound("row %s does not exist", id)
}

// CreateRow inserts row, whose id was made on the phone. It reports false, and changes nothing, when
// the owner already has that row.
func (edit Edit) CreateRow(id uuid.UUID, row any) (bool, error) {
	if _, err := loadVersion(edit.Tx, edit.Owner.ID, id); err != nil {
		return false, err
	}
	inserted := edit.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if inserted.Error != nil || inserted.RowsAffected > 0 {
		return inserted.Error == nil, inserted.Error
	}
	isForeign, err := edit.belongsToAnother(id, row)
	if isForeign {
		return false, NewIDConflict(id)
	}
	return false, err
}

// UpdateRow applies the changes that win, and returns them. It leaves the updated row in row.
func (edit Edit) UpdateRow(id uuid.UUID, row any, changes Changes) (Changes, error) {
	if err := FindRow(edit.Tx, edit.Owner.ID, id, row); err != nil {
		return nil, err
	}
	winners, err := edit.SelectWinners(id, changes)
	if err != nil || len(winners) == 0 {
		return winners, err
	}
	return winners, edit.Tx.Model(row).Clauses(clause.Returning{}).Updates(map[string]any(winners)).Error
}

// SelectWinners returns the changes that no later edit of row id has overtaken, and records their
// edit time. Use it instead of UpdateRow when a change is not a plain column update.
func (edit Edit) SelectWinners(id uuid.UUID, changes Changes) (Changes, error) {
	version, err := loadVersion(edit.Tx, edit.Owner.ID, id)
	if err != nil {
		return nil, err
	}
	winners := Changes{}
	for field, value := range changes {
		if !edit.EditedAt.Before(version.FieldEditedAt[field]) {
			winners[field] = value
			version.FieldEditedAt[field] = edit.EditedAt
		}
	}
	if len(winners) == 0 {
		return winners, nil
	}
	return winners, edit.Tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&version).Error
}

// DeleteRow deletes the owner's row and leaves a tombstone, even if the row never arrived.
func (edit Edit) DeleteRow(id uuid.UUID, row any) error {
	isForeign, err := edit.belongsToAnother(id, row)
	if err != nil {
		return err
	}
	if isForeign {
		return apierror.NotFound("row %s does not exist", id)
	}
	if err := edit.Tx.Delete(row, "id = ? AND owner_id = ?", id, edit.Owner.ID).Error; err != nil {
		return fmt.Errorf("delete row %s: %w", id, err)
	}
	return edit.AddTombstones([]uuid.UUID{id})
}

// AddTombstones marks rows as deleted. Use it for rows deleted in bulk or by a cascade.
func (edit Edit) AddTombstones(ids []uuid.UUID) error {
	const batchSize = 1000
	tombstones := make([]model.RowVersion, len(ids))
	for index, id := range ids {
		tombstones[index] = model.RowVersion{OwnerID: edit.Owner.ID, RowID: id, FieldEditedAt: map[string]time.Time{}, Deleted: true}
	}
	return edit.Tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(tombstones, batchSize).Error
}

// CheckRowLimit fails when the owner has more than limit rows in row's table. Call it after inserting.
func (edit Edit) CheckRowLimit(row any, resources string, limit int) error {
	var rowCount int64
	if err := edit.Tx.Model(row).Where("owner_id = ?", edit.Owner.ID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s: %w", resources, err)
	}
	if rowCount > int64(limit) {
		return apierror.LimitReached(resources, limit)
	}
	return nil
}

// NewIDConflict reports an id, made on a phone, that already names another row.
func NewIDConflict(id uuid.UUID) error {
	return apierror.New(http.StatusConflict, "id_conflict", "id %s is already in use", id)
}

func (edit Edit) belongsToAnother(id uuid.UUID, row any) (bool, error) {
	var rowCount int64
	err := edit.Tx.Model(row).Where("id = ? AND owner_id <> ?", id, edit.Owner.ID).Count(&rowCount).Error
	return rowCount > 0, err
}

// loadVersion returns an empty version for a row that was never edited, and ErrRowDeleted for a
// deleted one.
func loadVersion(db *gorm.DB, ownerID, id uuid.UUID) (model.RowVersion, error) {
	var version model.RowVersion
	err := db.Take(&version, "owner_id = ? AND row_id = ?", ownerID, id).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return model.RowVersion{OwnerID: ownerID, RowID: id, FieldEditedAt: map[string]time.Time{}}, nil
	case err != nil:
		return version, fmt.Errorf("load the version of row %s: %w", id, err)
	case version.Deleted:
		return version, ErrRowDeleted
	default:
		return version, nil
	}
}

package edit

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/model"
)

var errConcurrentIDConflict = apierror.New(http.StatusConflict, "id_conflict", "another account has just used one of the ids")

// CreateRows is CreateRow for a list, in a fixed number of queries. It skips each row that the owner
// has or has deleted, and each repeated id. It returns the rows that it inserted.
func CreateRows[Row any](edit Edit, rows []Row, getID func(Row) uuid.UUID) ([]Row, error) {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = getID(row)
	}
	isSkipped, err := edit.FindDeletedIDs(ids)
	if err != nil {
		return nil, err
	}
	var existing []struct{ ID, OwnerID uuid.UUID }
	if err := edit.Tx.Model(new(Row)).Find(&existing, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("find the existing rows: %w", err)
	}
	for _, row := range existing {
		if row.OwnerID != edit.Owner.ID && !isSkipped[row.ID] {
			return nil, NewIDConflict(row.ID)
		}
		isSkipped[row.ID] = true
	}

	var newRows []Row
	for index, id := range ids {
		if !isSkipped[id] {
			newRows = append(newRows, rows[index])
			isSkipped[id] = true
		}
	}
	if len(newRows) == 0 {
		return nil, nil
	}
	inserted := edit.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newRows)
	if inserted.Error == nil && inserted.RowsAffected < int64(len(newRows)) {
		return nil, errConcurrentIDConflict
	}
	return newRows, inserted.Error
}

// FindDeletedIDs returns the set of those ids for which the owner has a tombstone.
func (edit Edit) FindDeletedIDs(ids []uuid.UUID) (map[uuid.UUID]bool, error) {
	var deletedIDs []uuid.UUID
	err := edit.Tx.Model(&model.RowVersion{}).
		Where("owner_id = ? AND row_id IN ? AND deleted", edit.Owner.ID, ids).Pluck("row_id", &deletedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find tombstones: %w", err)
	}
	isDeleted := make(map[uuid.UUID]bool, len(deletedIDs))
	for _, id := range deletedIDs {
		isDeleted[id] = true
	}
	return isDeleted, nil
}

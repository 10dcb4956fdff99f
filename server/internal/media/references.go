package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/model"
)

const (
	referencesTable = "media_references"
	// unusedLifetime is how long after its upload media may stay without a reference.
	unusedLifetime   = 24 * time.Hour
	cleanupBatchSize = 500
)

// Referrer is a row that uses media.
type Referrer struct {
	// Column is the foreign key that the feature's migration added to media_references.
	Column string
	ID     uuid.UUID
}

// Reference is one use of one media.
type Reference struct {
	Referrer Referrer
	MediaID  uuid.UUID
}

// SetReferences records that referrer uses exactly these media, which FindOwned returned. That keeps
// them from the cleanup. Deleting the referrer's row releases them.
func SetReferences(tx *gorm.DB, referrer Referrer, used []model.Media) error {
	err := tx.Exec("DELETE FROM ? WHERE ? = ?", clause.Table{Name: referencesTable}, clause.Column{Name: referrer.Column}, referrer.ID).Error
	if err != nil {
		return err
	}
	references := make([]Reference, len(used))
	for index, media := range used {
		references[index] = Reference{Referrer: referrer, MediaID: media.ID}
	}
	return AddReferences(tx, references)
}

// AddReferences stores the references of new rows, which must all be of one table, in one query.
func AddReferences(tx *gorm.DB, references []Reference) error {
	if len(references) == 0 {
		return nil
	}
	rows := make([]map[string]any, len(references))
	for index, reference := range references {
		rows[index] = map[string]any{"media_id": reference.MediaID, reference.Referrer.Column: reference.Referrer.ID}
	}
	return tx.Table(referencesTable).Create(rows).Error
}

// deleteUnused removes the media uploaded before cutoff that nothing refers to.
func (store *Store) deleteUnused(ctx context.Context, cutoff time.Time) error {
	for {
		var batch []model.Media
		err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Raw(`
				DELETE FROM media WHERE id IN (
					SELECT id FROM media
					WHERE created_at <= ? AND NOT EXISTS (SELECT FROM media_references WHERE media_id = media.id)
					LIMIT ? FOR UPDATE SKIP LOCKED)
				RETURNING *`, cutoff, cleanupBatchSize).Scan(&batch).Error
			if err != nil {
				return fmt.Errorf("delete unused media rows: %w", err)
			}
			for _, media := range batch {
				if err := store.deleteFile(media); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil || len(batch) < cleanupBatchSize {
			return err
		}
	}
}

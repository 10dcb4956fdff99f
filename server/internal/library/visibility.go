package library

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

// visibleAuthor is the condition on author_id that hides deleted accounts and the authors whom a
// reader, its one argument, has blocked.
const visibleAuthor = `author_id NOT IN (SELECT id FROM profiles WHERE deletion_requested_at IS NOT NULL)
	AND author_id NOT IN (SELECT blocked_id FROM author_blocks WHERE owner_id = ?)`

// selectPublishedSheets selects what the library shows to a reader. The status is a literal so that
// PostgreSQL can use the partial indexes.
func selectPublishedSheets(db *gorm.DB, readerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Sheet{}).Where("status = 'published' AND "+visibleAuthor, readerID)
}

// selectReadableSheets adds the reader's own sheets or, for a moderator, the pending ones.
func selectReadableSheets(db *gorm.DB, reader model.Profile) *gorm.DB {
	sheets := db.Model(&model.Sheet{}).Where(visibleAuthor, reader.ID)
	if reader.Role == apitypes.RoleModerator {
		return sheets.Where("status IN ('published', 'pending')")
	}
	return sheets.Where("(status = 'published' OR author_id = ?)", reader.ID)
}

func selectVisibleComments(db *gorm.DB, readerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Comment{}).Where("NOT hidden AND "+visibleAuthor, readerID)
}

// lockRows keeps the selected rows from changing or going away until the transaction ends.
func lockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

func lockPublishedSheet(tx *gorm.DB, readerID, sheetID uuid.UUID) (model.Sheet, error) {
	var sheet model.Sheet
	err := lockRows(selectPublishedSheets(tx, readerID)).Select("id, author_id").Take(&sheet, "id = ?", sheetID).Error
	return sheet, err
}

func checkSheetPublished(db *gorm.DB, readerID, sheetID uuid.UUID) error {
	return selectPublishedSheets(db, readerID).Select("id").Take(&model.Sheet{}, "id = ?", sheetID).Error
}

func isSheetImageReadable(db *gorm.DB, reader model.Profile, mediaID uuid.UUID) (bool, error) {
	var sheetCount int64
	err := selectReadableSheets(db, reader).
		Where("id IN (SELECT sheet_id FROM media_references WHERE media_id = ?)", mediaID).
		Count(&sheetCount).Error
	return sheetCount > 0, err
}

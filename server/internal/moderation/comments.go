package moderation

import (
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/model"
)

func (h handlers) hideComment(c echo.Context) error {
	return h.recordDecision(c, "hide_comment", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		return updateComment(tx, id, map[string]any{"hidden": true, "hidden_at": h.Now()})
	})
}

func (h handlers) restoreComment(c echo.Context) error {
	return h.recordDecision(c, "restore_comment", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		authorID, err := updateComment(tx, id, map[string]any{"hidden": false, "hidden_at": nil})
		if err != nil {
			return uuid.Nil, err
		}
		return authorID, tx.Delete(&model.Report{}, "comment_id = ?", id).Error
	})
}

func updateComment(tx *gorm.DB, id uuid.UUID, changes map[string]any) (authorID uuid.UUID, err error) {
	var comment model.Comment
	if err := tx.Take(&comment, "id = ?", id).Error; err != nil {
		return uuid.Nil, err
	}
	return comment.AuthorID, tx.Model(&comment).Updates(changes).Error
}

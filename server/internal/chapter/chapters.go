package chapter

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) listChapters(c echo.Context) error {
	var chapters []model.Chapter
	err := h.GetDB(c).Omit("dismissed_source_keys").Order("created_at DESC, id").
		Find(&chapters, "owner_id = ?", auth.GetCaller(c).ID).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.ChapterList{Chapters: convertAll(chapters, convertChapter)})
}

func (h handlers) getChapter(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusOK, id, convertChapter)
}

func (h handlers) createChapter(c echo.Context) error {
	body, err := request.BindJSON[apitypes.ChapterCreate](c)
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		chapter := model.Chapter{
			ID:                  body.ID,
			OwnerID:             e.Owner.ID,
			Subject:             body.Subject,
			Title:               body.Title,
			Status:              apitypes.ChapterStatusReady,
			DismissedSourceKeys: []string{},
		}
		if isNew, err := e.CreateRow(chapter.ID, &chapter); err != nil || !isNew {
			return err
		}
		if err := e.CheckRowLimit(&model.Chapter{}, "chapters", maxChapterCount); err != nil {
			return err
		}
		if len(body.Pages) == 0 {
			return nil
		}
		if err := insertPages(e, chapter.ID, body.Pages); err != nil {
			return err
		}
		return h.startGeneration(e, chapter)
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusAccepted, body.ID, convertChapter)
}

func (h handlers) updateChapter(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ChapterPatch](c)
	if err != nil {
		return err
	}
	changes := edit.Changes{}
	edit.Set(changes, "subject", body.Subject)
	edit.Set(changes, "title", body.Title)
	edit.Set(changes, "is_archived", body.IsArchived)

	err = h.Edits.Apply(c, func(e edit.Edit) error {
		winners, err := e.UpdateRow(id, &model.Chapter{}, changes)
		if err != nil || !winners.Has("subject") {
			return err
		}
		// A chapter filed under the wrong subject takes its quiz scores along when it is moved.
		return e.Tx.Model(&model.QuizAttempt{}).Where("chapter_id = ?", id).Update("subject", body.Subject).Error
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusOK, id, convertChapter)
}

func (h handlers) deleteChapter(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		// The tombstones tell another phone that its queued edits of these rows are obsolete.
		for _, row := range []any{&model.Flashcard{}, &model.QuizQuestion{}, &model.Exercise{}} {
			var ids []uuid.UUID
			if err := e.Tx.Model(row).Where("chapter_id = ? AND owner_id = ?", id, e.Owner.ID).Pluck("id", &ids).Error; err != nil {
				return err
			}
			if err := e.AddTombstones(ids); err != nil {
				return err
			}
		}
		return e.DeleteRow(id, &model.Chapter{})
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

// replyRow replies the caller's row with that id, as convert presents it.
func replyRow[Row, Reply any](c echo.Context, db *gorm.DB, status int, id uuid.UUID, convert func(Row) Reply) error {
	var row Row
	if err := edit.FindRow(db, auth.GetCaller(c).ID, id, &row); err != nil {
		return err
	}
	return c.JSON(status, convert(row))
}

func findChapter(e edit.Edit, id uuid.UUID) (model.Chapter, error) {
	var chapter model.Chapter
	err := edit.FindRow(e.Tx, e.Owner.ID, id, &chapter)
	return chapter, err
}

// incrementRevision records that the chapter's study set has changed.
func incrementRevision(tx *gorm.DB, chapterID uuid.UUID) error {
	return tx.Model(&model.Chapter{ID: chapterID}).Update("revision", gorm.Expr("revision + 1")).Error
}

// dismissSourceKey keeps later generations from bringing a deleted card or question back.
func dismissSourceKey(tx *gorm.DB, chapterID uuid.UUID, sourceKey string) error {
	appended := gorm.Expr("dismissed_source_keys || to_jsonb(?::text)", sourceKey)
	return tx.Model(&model.Chapter{ID: chapterID}).Update("dismissed_source_keys", appended).Error
}

// findNextPosition returns the position after the chapter's last row in row's table.
func findNextPosition(tx *gorm.DB, row any, chapterID uuid.UUID) (int, error) {
	var position int
	err := tx.Model(row).Where("chapter_id = ?", chapterID).Select("coalesce(max(position) + 1, 0)").Scan(&position).Error
	if err != nil {
		return 0, fmt.Errorf("find the last position in chapter %s: %w", chapterID, err)
	}
	return position, nil
}

package chapter

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

var (
	errTooManyPages  = apierror.New(http.StatusUnprocessableEntity, "too_many_pages", "a lesson has at most %d pages", maxPageCount)
	errLessonTooLong = apierror.New(http.StatusUnprocessableEntity, failureLessonTooLong, "a lesson has at most %d characters", maxLessonLength)
)

func (h handlers) addPages(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ChapterPagesCreate](c)
	if err != nil {
		return err
	}
	return h.regenerateAfter(c, id, func(e edit.Edit) error { return insertPages(e, id, body.Pages) })
}

func (h handlers) correctLines(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.LineCorrectionList](c)
	if err != nil {
		return err
	}
	return h.regenerateAfter(c, id, func(e edit.Edit) error {
		var pages []model.ChapterPage
		if err := e.Tx.Find(&pages, "chapter_id = ? AND uncertain_lines <> '[]'", id).Error; err != nil {
			return err
		}
		for _, page := range pages {
			if err := savePageText(e.Tx, applyCorrections(page, body.Corrections)); err != nil {
				return err
			}
		}
		return checkLessonSize(e.Tx, id)
	})
}

func (h handlers) replacePageText(c echo.Context) error {
	page, err := h.findRequestedPage(c)
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ChapterPageText](c)
	if err != nil {
		return err
	}
	page.Status, page.Text, page.UncertainLines = model.PageReady, body.Text, []apitypes.UncertainLine{}
	return h.regenerateAfter(c, page.ChapterID, func(e edit.Edit) error {
		if err := savePageText(e.Tx, page); err != nil {
			return err
		}
		return checkLessonSize(e.Tx, page.ChapterID)
	})
}

func (h handlers) deletePage(c echo.Context) error {
	page, err := h.findRequestedPage(c)
	if err != nil {
		return err
	}
	return h.regenerateAfter(c, page.ChapterID, func(e edit.Edit) error { return e.DeleteRow(page.ID, &page) })
}

func (h handlers) findRequestedPage(c echo.Context) (model.ChapterPage, error) {
	var page model.ChapterPage
	id, err := request.ParseID(c, "id")
	if err == nil {
		err = edit.FindRow(h.GetDB(c), auth.GetCaller(c).ID, id, &page)
	}
	return page, err
}

func insertPages(e edit.Edit, chapterID uuid.UUID, newPages []apitypes.NewChapterPage) error {
	firstPosition, err := findNextPosition(e.Tx, &model.ChapterPage{}, chapterID)
	if err != nil {
		return err
	}
	for index, newPage := range newPages {
		if newPage.Text == nil && newPage.ImageURL == nil {
			return apierror.Invalid(fmt.Sprintf("pages[%d]", index), "page %s has neither text nor image_url", newPage.ID)
		}
		if err := insertPage(e, chapterID, firstPosition+index, newPage); err != nil {
			return err
		}
	}
	return checkLessonSize(e.Tx, chapterID)
}

func insertPage(e edit.Edit, chapterID uuid.UUID, position int, newPage apitypes.NewChapterPage) error {
	page := model.ChapterPage{
		ID:             newPage.ID,
		OwnerID:        e.Owner.ID,
		ChapterID:      chapterID,
		Position:       position,
		Status:         model.PageUnread,
		UncertainLines: []apitypes.UncertainLine{},
	}
	if newPage.Text != nil {
		page.Status, page.Text = model.PageReady, *newPage.Text
	}
	var images []model.Media
	if newPage.ImageURL != nil {
		var err error
		if images, err = media.FindOwnedImages(e.Tx, e.Owner.ID, []string{*newPage.ImageURL}); err != nil {
			return err
		}
		page.MediaID = &images[0].ID
	}
	if isNew, err := e.CreateRow(page.ID, &page); err != nil || !isNew {
		return err
	}
	return media.SetReferences(e.Tx, media.Referrer{Column: "chapter_page_id", ID: page.ID}, images)
}

func savePageText(db *gorm.DB, page model.ChapterPage) error {
	return db.Select("status", "text", "uncertain_lines").Updates(&page).Error
}

func checkLessonSize(tx *gorm.DB, chapterID uuid.UUID) error {
	var size struct{ PageCount, Length int }
	err := tx.Model(&model.ChapterPage{}).Where("chapter_id = ?", chapterID).
		Select("count(*) AS page_count, coalesce(sum(char_length(text)), 0) AS length").Scan(&size).Error
	switch {
	case err != nil:
		return fmt.Errorf("measure the lesson of chapter %s: %w", chapterID, err)
	case size.PageCount > maxPageCount:
		return errTooManyPages
	case size.Length > maxLessonLength:
		return errLessonTooLong
	default:
		return nil
	}
}

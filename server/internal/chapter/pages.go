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
		corrected := convertAll(pages, func(page model.ChapterPage) model.ChapterPage { return applyCorrections(page, body.Corrections) })
		if err := savePageTexts(e, corrected); err != nil {
			return err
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
	pages, err := buildPages(e, chapterID, newPages)
	if err != nil {
		return err
	}
	created, err := edit.CreateRows(e, pages, func(page model.ChapterPage) uuid.UUID { return page.ID })
	if err != nil {
		return err
	}
	var references []media.Reference
	for _, page := range created {
		if page.MediaID != nil {
			references = append(references, media.Reference{Referrer: media.Referrer{Column: "chapter_page_id", ID: page.ID}, MediaID: *page.MediaID})
		}
	}
	if err := media.AddReferences(e.Tx, references); err != nil {
		return err
	}
	return checkLessonSize(e.Tx, chapterID)
}

// buildPages places newPages after the chapter's last page, and checks that the owner has their images.
func buildPages(e edit.Edit, chapterID uuid.UUID, newPages []apitypes.NewChapterPage) ([]model.ChapterPage, error) {
	firstPosition, err := findNextPosition(e.Tx, &model.ChapterPage{}, chapterID)
	if err != nil {
		return nil, err
	}
	mediaIDsByURL, err := findPageImages(e, newPages)
	if err != nil {
		return nil, err
	}
	pages := make([]model.ChapterPage, len(newPages))
	for index, newPage := range newPages {
		if newPage.Text == nil && newPage.ImageURL == nil {
			return nil, apierror.Invalid(fmt.Sprintf("pages[%d]", index), "page %s has neither text nor image_url", newPage.ID)
		}
		page := model.ChapterPage{
			ID:             newPage.ID,
			OwnerID:        e.Owner.ID,
			ChapterID:      chapterID,
			Position:       firstPosition + index,
			Status:         model.PageUnread,
			UncertainLines: []apitypes.UncertainLine{},
		}
		if newPage.Text != nil {
			page.Status, page.Text = model.PageReady, *newPage.Text
		}
		if newPage.ImageURL != nil {
			page.MediaID = new(mediaIDsByURL[*newPage.ImageURL])
		}
		pages[index] = page
	}
	return pages, nil
}

func findPageImages(e edit.Edit, newPages []apitypes.NewChapterPage) (mediaIDsByURL map[string]uuid.UUID, err error) {
	var urls []string
	for _, newPage := range newPages {
		if newPage.ImageURL != nil {
			urls = append(urls, *newPage.ImageURL)
		}
	}
	images, err := media.FindOwnedImages(e.Tx, e.Owner.ID, urls)
	mediaIDsByURL = make(map[string]uuid.UUID, len(images))
	for index, image := range images {
		mediaIDsByURL[urls[index]] = image.ID
	}
	return mediaIDsByURL, err
}

// savePageTexts is savePageText for pages that were read in e, whose lock keeps them from deletion.
func savePageTexts(e edit.Edit, pages []model.ChapterPage) error {
	if len(pages) == 0 {
		return nil
	}
	return e.Tx.Save(&pages).Error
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

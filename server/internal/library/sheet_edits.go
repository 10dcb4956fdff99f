package library

import (
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
	"buvard/server/internal/subject"
)

const maxSheetsPerAuthor = 300

var subjectMatcher = subject.NewMatcher(nil)

func (h handlers) createSheet(c echo.Context) error {
	body, err := request.BindJSON[apitypes.SheetCreation](c)
	if err != nil {
		return err
	}
	patch := apitypes.SheetPatch{
		Title: &body.Title, Subject: &body.Subject, Grade: &body.Grade, BodyHTML: &body.BodyHTML, Submit: body.Submit,
	}
	if err := h.saveSheet(c, body.ID, patch, lockOrInsertSheet); err != nil {
		return err
	}
	return h.replySheet(c, http.StatusCreated, body.ID)
}

func (h handlers) updateSheet(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	patch, err := request.BindJSON[apitypes.SheetPatch](c)
	if err != nil {
		return err
	}
	if err := h.saveSheet(c, id, patch, lockOwnSheet); err != nil {
		return err
	}
	return h.replySheet(c, http.StatusOK, id)
}

func (h handlers) deleteSheet(c echo.Context) error {
	return h.deleteOwnRow(c, &model.Sheet{})
}

// deleteOwnRow deletes the caller's row of table, a sheet or a comment, that the path names.
func (h handlers) deleteOwnRow(c echo.Context, table any) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	deleted := h.GetDB(c).Delete(table, "id = ? AND author_id = ?", id, auth.GetCaller(c).ID)
	if deleted.Error != nil {
		return deleted.Error
	}
	if deleted.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return c.NoContent(http.StatusNoContent)
}

type sheetLocker func(tx *gorm.DB, authorID, sheetID uuid.UUID) (model.Sheet, error)

func (h handlers) saveSheet(c echo.Context, id uuid.UUID, patch apitypes.SheetPatch, lockSheet sheetLocker) error {
	authorID := auth.GetCaller(c).ID
	if err := h.saveLimiter.Allow(authorID.String()); err != nil {
		return err
	}
	return h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		author, err := model.LockProfile(tx, authorID)
		if err != nil {
			return err
		}
		sheet, err := lockSheet(tx, authorID, id)
		if err != nil {
			return err
		}
		return storeVersion(tx, author, applyPatch(sheet, patch))
	})
}

func lockOwnSheet(tx *gorm.DB, authorID, sheetID uuid.UUID) (model.Sheet, error) {
	var sheet model.Sheet
	err := lockRows(tx).Take(&sheet, "id = ? AND author_id = ?", sheetID, authorID).Error
	return sheet, err
}

func lockOrInsertSheet(tx *gorm.DB, authorID, sheetID uuid.UUID) (model.Sheet, error) {
	sheet, err := lockOwnSheet(tx, authorID, sheetID)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return sheet, err
	}
	var sheetCount int64
	if err := tx.Model(&model.Sheet{}).Where("author_id = ?", authorID).Count(&sheetCount).Error; err != nil {
		return sheet, err
	}
	if sheetCount >= maxSheetsPerAuthor {
		return sheet, apierror.LimitReached("sheets", maxSheetsPerAuthor)
	}
	sheet = model.Sheet{ID: sheetID, AuthorID: authorID, Status: apitypes.SheetStatusDraft}
	err = tx.Create(&sheet).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return sheet, newIDConflictError()
	}
	return sheet, err
}

// applyPatch returns the next version of sheet, which no moderator has seen.
func applyPatch(sheet model.Sheet, patch apitypes.SheetPatch) model.Sheet {
	if patch.Title != nil {
		sheet.Title = strings.TrimSpace(*patch.Title)
	}
	if patch.Subject != nil {
		sheet.Subject = canonicalizeSubject(*patch.Subject)
	}
	if patch.Grade != nil {
		sheet.Grade = *patch.Grade
	}
	if patch.BodyHTML != nil {
		sheet.BodyHTML = *patch.BodyHTML
	}
	sheet.Status = apitypes.SheetStatusDraft
	if patch.Submit {
		sheet.Status = apitypes.SheetStatusPending
	}
	sheet.Version++
	sheet.PublishedAt, sheet.RejectReason = nil, nil
	return sheet
}

// canonicalizeSubject makes "maths" and "Mathématiques" one filter.
func canonicalizeSubject(text string) string {
	if match, isFound := subjectMatcher.MatchWhole(text); isFound && match.IsLesson && match.Score == 1 {
		return match.Name
	}
	return strings.TrimSpace(text)
}

func storeVersion(tx *gorm.DB, author model.Profile, sheet model.Sheet) error {
	body, err := sanitizeBody(sheet.BodyHTML)
	if err != nil {
		return err
	}
	if sheet.Status == apitypes.SheetStatusPending {
		if err := checkSubmission(author, body); err != nil {
			return err
		}
	}
	images, err := media.FindOwnedImages(tx, author.ID, body.imageURLs)
	if err != nil {
		return err
	}

	sheet.BodyHTML, sheet.Excerpt, sheet.SavedAt = body.html, body.formatExcerpt(), tx.NowFunc()
	if err := tx.Save(&sheet).Error; err != nil {
		return err
	}
	if err := media.SetReferences(tx, media.Referrer{Column: "sheet_id", ID: sheet.ID}, images); err != nil {
		return err
	}
	return indexSheet(tx, sheet.ID, strings.Join([]string{sheet.Title, sheet.Subject, body.text}, " "))
}

func checkSubmission(author model.Profile, body sheetBody) error {
	if body.isEmpty() {
		return apierror.New(http.StatusUnprocessableEntity, "sheet_empty", "body_html holds no text and no image").WithField("body_html")
	}
	return checkNotSuspended(author)
}

package library

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// hidingReportCount is how many accounts must report a comment to hide it until it is reviewed.
const hidingReportCount = 3

type reportSaver func(tx *gorm.DB, targetID uuid.UUID, report model.Report) error

func (h handlers) reportSheet(c echo.Context) error {
	return h.handleReport(c, saveSheetReport)
}

func (h handlers) reportComment(c echo.Context) error {
	return h.handleReport(c, saveCommentReport)
}

func (h handlers) handleReport(c echo.Context, saveReport reportSaver) error {
	targetID, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ReportRequest](c)
	if err != nil {
		return err
	}
	report := model.Report{ID: uuid.New(), OwnerID: auth.GetCaller(c).ID, Reason: body.Reason}
	if err := h.reportLimiter.Allow(report.OwnerID.String()); err != nil {
		return err
	}
	if err := h.GetDB(c).Transaction(func(tx *gorm.DB) error { return saveReport(tx, targetID, report) }); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func saveSheetReport(tx *gorm.DB, sheetID uuid.UUID, report model.Report) error {
	sheet, err := lockPublishedSheet(tx, report.OwnerID, sheetID)
	if err != nil {
		return err
	}
	report.SheetID = &sheetID
	return insertReport(tx, report, sheet.AuthorID)
}

// saveCommentReport accepts a comment that was just hidden, which the reporter may still see.
func saveCommentReport(tx *gorm.DB, commentID uuid.UUID, report model.Report) error {
	var comment model.Comment
	if err := lockRows(tx).Take(&comment, "id = ?", commentID).Error; err != nil {
		return err
	}
	if err := checkSheetPublished(tx, report.OwnerID, comment.SheetID); err != nil {
		return err
	}
	report.CommentID = &commentID
	if err := insertReport(tx, report, comment.AuthorID); err != nil {
		return err
	}
	return tx.Model(&model.Comment{}).Where("id = ? AND reports >= ?", commentID, hidingReportCount).Update("hidden", true).Error
}

func insertReport(tx *gorm.DB, report model.Report, authorID uuid.UUID) error {
	if report.OwnerID == authorID {
		return apierror.Forbidden("an author may not report their own content")
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report).Error
}

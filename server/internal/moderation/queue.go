package moderation

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

const (
	queueLength = 50
	// activeAuthor leaves out the content of accounts that await their purge.
	activeAuthor = "author_id NOT IN (SELECT id FROM profiles WHERE deletion_requested_at IS NOT NULL)"
	// reportedSheet uses an array, because PostgreSQL would turn IN into a scan of every sheet.
	reportedSheet = "status = 'published' AND id = ANY (ARRAY(SELECT sheet_id FROM reports WHERE sheet_id IS NOT NULL))"
)

type queuedSheetRow struct {
	model.Sheet
	AuthorName    string
	ReportReasons []apitypes.ReportReason `gorm:"serializer:json"`
}

type queuedCommentRow struct {
	model.Comment
	AuthorName    string
	SheetTitle    string
	ReportReasons []apitypes.ReportReason `gorm:"serializer:json"`
}

func (h handlers) getQueue(c echo.Context) error {
	db := h.GetDB(c)
	queue := apitypes.ModerationQueue{SuspendedAccounts: []apitypes.Author{}}
	err := errors.Join(
		findSheets(db.Where("status = 'pending'"), &queue.PendingSheets),
		db.Model(&model.Sheet{}).Select("count(*)").Where("status = 'pending' AND "+activeAuthor).Scan(&queue.PendingSheetCount).Error,
		findSheets(db.Where(reportedSheet), &queue.ReportedSheets),
		findComments(db.Where("(reports > 0 OR hidden) AND hidden_at IS NULL").Order("created_at"), &queue.ReportedComments),
		findComments(db.Where("hidden_at IS NOT NULL").Order("hidden_at DESC"), &queue.HiddenComments),
		db.Model(&model.Profile{}).Where("suspended AND deletion_requested_at IS NULL").Order("display_name").Find(&queue.SuspendedAccounts).Error,
	)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, queue)
}

func findSheets(query *gorm.DB, sheets *[]apitypes.QueuedSheet) error {
	var rows []queuedSheetRow
	err := query.Table("sheets").Select(`id, author_id, title, subject, grade, excerpt, saved_at,
		(SELECT display_name FROM profiles WHERE id = sheets.author_id) AS author_name,
		to_json(ARRAY(SELECT reason FROM reports WHERE sheet_id = sheets.id ORDER BY reason)) AS report_reasons`).
		Where(activeAuthor).Order("saved_at, id").Limit(queueLength).Find(&rows).Error
	*sheets = make([]apitypes.QueuedSheet, len(rows))
	for index, row := range rows {
		(*sheets)[index] = apitypes.QueuedSheet{
			ID:            row.ID,
			Author:        apitypes.Author{ID: row.AuthorID, DisplayName: row.AuthorName},
			Title:         row.Title,
			Subject:       row.Subject,
			Grade:         row.Grade,
			Excerpt:       row.Excerpt,
			SavedAt:       row.SavedAt,
			ReportReasons: row.ReportReasons,
		}
	}
	return err
}

func findComments(query *gorm.DB, comments *[]apitypes.QueuedComment) error {
	var rows []queuedCommentRow
	// A draft's title is its author's alone, even for a moderator.
	err := query.Table("comments").Select(`comments.*,
		(SELECT display_name FROM profiles WHERE id = comments.author_id) AS author_name,
		coalesce((SELECT title FROM sheets WHERE id = comments.sheet_id AND status <> 'draft'), '') AS sheet_title,
		to_json(ARRAY(SELECT reason FROM reports WHERE comment_id = comments.id ORDER BY reason)) AS report_reasons`).
		Where(activeAuthor).Limit(queueLength).Find(&rows).Error
	*comments = make([]apitypes.QueuedComment, len(rows))
	for index, row := range rows {
		(*comments)[index] = apitypes.QueuedComment{
			ID:            row.ID,
			Author:        apitypes.Author{ID: row.AuthorID, DisplayName: row.AuthorName},
			SheetTitle:    row.SheetTitle,
			Text:          row.Text,
			Hidden:        row.Hidden,
			CreatedAt:     row.CreatedAt,
			ReportReasons: row.ReportReasons,
		}
	}
	return err
}

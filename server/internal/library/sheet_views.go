package library

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// summaryColumns is what a list needs of a sheet, which leaves out its body.
const summaryColumns = "id, author_id, title, subject, grade, excerpt, status, reject_reason, likes, saved_at, published_at"

// sheetRow is a sheet as one reader sees it.
type sheetRow struct {
	model.Sheet
	AuthorName   string
	Liked        bool
	Reported     bool
	CommentCount int
}

// selectSheetRows adds the reader's view to each row of sheets, a query that is already limited.
func selectSheetRows(db, sheets *gorm.DB, readerID uuid.UUID) *gorm.DB {
	comments := selectVisibleComments(db, readerID).Select("count(*)").Where("sheet_id = sheets.id")
	return db.Table("(?) AS sheets", sheets).Select(`sheets.*,
		(SELECT display_name FROM profiles WHERE id = sheets.author_id) AS author_name,
		EXISTS (SELECT FROM sheet_likes WHERE sheet_id = sheets.id AND owner_id = ?) AS liked,
		EXISTS (SELECT FROM reports WHERE sheet_id = sheets.id AND owner_id = ?) AS reported,
		(?) AS comment_count`, readerID, readerID, comments)
}

func (row sheetRow) toSummary() apitypes.SheetSummary {
	return apitypes.SheetSummary{
		ID:           row.ID,
		Author:       apitypes.Author{ID: row.AuthorID, DisplayName: row.AuthorName},
		Title:        row.Title,
		Subject:      row.Subject,
		Grade:        row.Grade,
		Excerpt:      row.Excerpt,
		Status:       row.Status,
		RejectReason: apitypes.ToNullable(row.RejectReason),
		Likes:        row.Likes,
		Liked:        row.Liked,
		CommentCount: row.CommentCount,
		SavedAt:      row.SavedAt,
		PublishedAt:  apitypes.ToNullable(row.PublishedAt),
	}
}

func toSummaries(rows []sheetRow) []apitypes.SheetSummary {
	summaries := make([]apitypes.SheetSummary, len(rows))
	for index, row := range rows {
		summaries[index] = row.toSummary()
	}
	return summaries
}

func (h handlers) replySheet(c echo.Context, status int, id uuid.UUID) error {
	db, reader := h.GetDB(c), auth.GetCaller(c)
	var row sheetRow
	sheet := selectReadableSheets(db, reader).Where("id = ?", id)
	if err := selectSheetRows(db, sheet, reader.ID).Take(&row).Error; err != nil {
		return err
	}
	return c.JSON(status, apitypes.Sheet{
		Summary:  row.toSummary(),
		BodyHTML: row.BodyHTML,
		BodyText: parseBody(row.BodyHTML).text,
		Version:  row.Version,
		Reported: row.Reported,
	})
}

func (h handlers) getSheet(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	return h.replySheet(c, http.StatusOK, id)
}

func (h handlers) listOwnSheets(c echo.Context) error {
	db, author := h.GetDB(c), auth.GetCaller(c)
	var rows []sheetRow
	sheets := db.Model(&model.Sheet{}).Select(summaryColumns).Where("author_id = ?", author.ID)
	if err := selectSheetRows(db, sheets, author.ID).Order("saved_at DESC, id").Find(&rows).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.SheetList{Sheets: toSummaries(rows)})
}

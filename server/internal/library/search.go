package library

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/request"
)

const (
	sheetPageSize = 20
	// orderedScanLimit is how many sheets are tried in sort order before the GIN index takes over.
	// It fills a page for any word that about one sheet in twenty-five holds.
	orderedScanLimit = 500
)

// sheetSearch is one reader's request for a page of the library.
type sheetSearch struct {
	db       *gorm.DB
	readerID uuid.UUID
	filters  apitypes.SearchSheetsParams
	after    *cursor
}

func (h handlers) searchSheets(c echo.Context) error {
	parameters, err := request.BindQuery[apitypes.SearchSheetsParams](c)
	if err != nil {
		return err
	}
	after, err := decodeCursor(parameters.Cursor)
	if err != nil {
		return err
	}
	rows, err := sheetSearch{db: h.GetDB(c), readerID: auth.GetCaller(c).ID, filters: parameters, after: after}.findRows()
	if err != nil {
		return err
	}
	rows, nextCursor, err := cutPage(rows, sheetPageSize, func(row sheetRow) cursor {
		return cursor{Likes: int32(row.Likes), Time: *row.PublishedAt, ID: row.ID}
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.SheetPage{Sheets: toSummaries(rows), NextCursor: nextCursor})
}

// findRows chooses the plan itself, because PostgreSQL cannot estimate a prefix. An ordered scan is
// quick for a common word and slow for a rare one, and the GIN index is the reverse.
func (search sheetSearch) findRows() ([]sheetRow, error) {
	if search.filters.Q == nil {
		return search.readPage(search.selectCandidates())
	}
	textQuery, err := buildTextQuery(search.db, *search.filters.Q)
	if err != nil {
		return nil, err
	}
	if textQuery == "" {
		return search.readPage(search.selectCandidates())
	}

	firstCandidates := search.selectCandidates().Order(search.getOrder()).Limit(orderedScanLimit)
	rows, err := search.readPage(search.db.Table("(?) AS sheets", firstCandidates).
		Where("(SELECT terms @@ ?::tsquery FROM sheet_documents WHERE sheet_id = sheets.id)", textQuery))
	if err != nil || len(rows) > sheetPageSize {
		return rows, err
	}

	// OFFSET 0 keeps the outer ORDER BY and LIMIT from turning this into an ordered scan.
	matches := search.selectCandidates().
		Where("id = ANY (ARRAY(SELECT sheet_id FROM sheet_documents WHERE terms @@ ?::tsquery))", textQuery)
	return search.readPage(search.db.Table("(? OFFSET 0) AS sheets", matches))
}

func (search sheetSearch) isSortedByLikes() bool {
	return search.filters.Sort != nil && *search.filters.Sort == apitypes.SheetSortMostLiked
}

func (search sheetSearch) getOrder() string {
	if search.isSortedByLikes() {
		return "likes DESC, published_at DESC, id DESC"
	}
	return "published_at DESC, id DESC"
}

// selectCandidates applies everything but the words.
func (search sheetSearch) selectCandidates() *gorm.DB {
	sheets := selectPublishedSheets(search.db, search.readerID).Select(summaryColumns)
	if search.filters.Grade != nil {
		sheets = sheets.Where("grade = ?", *search.filters.Grade)
	}
	if search.filters.Subject != nil {
		sheets = sheets.Where("subject = ?", canonicalizeSubject(*search.filters.Subject))
	}
	switch after := search.after; {
	case after == nil:
		return sheets
	case search.isSortedByLikes():
		return sheets.Where("(likes, published_at, id) < (?, ?, ?)", after.Likes, after.Time, after.ID)
	default:
		return sheets.Where("(published_at, id) < (?, ?)", after.Time, after.ID)
	}
}

func (search sheetSearch) readPage(sheets *gorm.DB) ([]sheetRow, error) {
	var rows []sheetRow
	page := sheets.Order(search.getOrder()).Limit(sheetPageSize + 1)
	err := selectSheetRows(search.db, page, search.readerID).Order(search.getOrder()).Find(&rows).Error
	return rows, err
}

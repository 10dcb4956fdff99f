package library

import (
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/contentfilter"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const commentPageSize = 30

// commentRow is a comment as one reader sees it.
type commentRow struct {
	model.Comment
	AuthorName string
	Reported   bool
}

func (row commentRow) toComment() apitypes.Comment {
	return apitypes.Comment{
		ID:        row.ID,
		Author:    apitypes.Author{ID: row.AuthorID, DisplayName: row.AuthorName},
		Text:      row.Text,
		Reported:  row.Reported,
		CreatedAt: row.CreatedAt,
	}
}

func (h handlers) listComments(c echo.Context) error {
	parameters, err := request.BindQuery[apitypes.ListCommentsParams](c)
	if err != nil {
		return err
	}
	after, err := decodeCursor(parameters.Cursor)
	if err != nil {
		return err
	}
	rows, err := findCommentRows(h.GetDB(c), auth.GetCaller(c).ID, parameters.SheetID, after)
	if err != nil {
		return err
	}
	rows, nextCursor, err := cutPage(rows, commentPageSize, func(row commentRow) cursor {
		return cursor{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return err
	}
	comments := make([]apitypes.Comment, len(rows))
	for index, row := range rows {
		comments[index] = row.toComment()
	}
	return c.JSON(http.StatusOK, apitypes.CommentPage{Comments: comments, NextCursor: nextCursor})
}

func findCommentRows(db *gorm.DB, readerID, sheetID uuid.UUID, after *cursor) ([]commentRow, error) {
	if err := checkSheetPublished(db, readerID, sheetID); err != nil {
		return nil, err
	}
	query := selectVisibleComments(db, readerID).Where("sheet_id = ?", sheetID).Select(`comments.*,
		(SELECT display_name FROM profiles WHERE id = comments.author_id) AS author_name,
		EXISTS (SELECT FROM reports WHERE comment_id = comments.id AND owner_id = ?) AS reported`, readerID)
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.Time, after.ID)
	}
	var rows []commentRow
	err := query.Order("created_at DESC, id DESC").Limit(commentPageSize + 1).Find(&rows).Error
	return rows, err
}

func (h handlers) createComment(c echo.Context) error {
	body, err := request.BindJSON[apitypes.CommentCreation](c)
	if err != nil {
		return err
	}
	author := auth.GetCaller(c)
	if err := h.checkCommentAllowed(author, body.Text); err != nil {
		return err
	}
	row := commentRow{AuthorName: author.DisplayName}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if _, err := lockPublishedSheet(tx, author.ID, body.SheetID); err != nil {
			return err
		}
		comment := model.Comment{ID: body.ID, SheetID: body.SheetID, AuthorID: author.ID, Text: strings.TrimSpace(body.Text)}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&comment).Error; err != nil {
			return err
		}
		stored := tx.Find(&row.Comment, "id = ? AND author_id = ? AND sheet_id = ?", body.ID, author.ID, body.SheetID)
		if stored.Error == nil && stored.RowsAffected == 0 {
			return newIDConflictError()
		}
		return stored.Error
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, row.toComment())
}

func (h handlers) updateComment(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.CommentPatch](c)
	if err != nil {
		return err
	}
	author := auth.GetCaller(c)
	if err := h.checkCommentAllowed(author, body.Text); err != nil {
		return err
	}
	row := commentRow{AuthorName: author.DisplayName}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if err := lockRows(tx).Take(&row.Comment, "id = ? AND author_id = ?", id, author.ID).Error; err != nil {
			return err
		}
		if err := checkSheetPublished(tx, author.ID, row.SheetID); err != nil {
			return err
		}
		if row.Hidden || row.Reports > 0 {
			return apierror.New(http.StatusConflict, "comment_reported", "a reported comment keeps the text that was reported")
		}
		return tx.Model(&row.Comment).Update("text", strings.TrimSpace(body.Text)).Error
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, row.toComment())
}

func (h handlers) deleteComment(c echo.Context) error {
	return h.deleteOwnRow(c, &model.Comment{})
}

func (h handlers) checkCommentAllowed(author model.Profile, text string) error {
	if err := checkNotSuspended(author); err != nil {
		return err
	}
	if err := h.commentLimiter.Allow(author.ID.String()); err != nil {
		return err
	}
	if contentfilter.ContainsContactDetails(text) {
		return apierror.New(http.StatusUnprocessableEntity, "comment_has_contact_details",
			"text holds a phone number, an e-mail address or a link").WithField("text")
	}
	if contentfilter.ContainsInsult(text) {
		return apierror.New(http.StatusUnprocessableEntity, "comment_has_insult", "text holds an insult").WithField("text")
	}
	return nil
}

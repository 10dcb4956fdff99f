package library

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) listBlockedAuthors(c echo.Context) error {
	authors := []apitypes.Author{}
	err := h.GetDB(c).Model(&model.Profile{}).
		Where("id IN (SELECT blocked_id FROM author_blocks WHERE owner_id = ?)", auth.GetCaller(c).ID).
		Where("deletion_requested_at IS NULL").Order("display_name").Find(&authors).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.AuthorList{Authors: authors})
}

func (h handlers) blockAuthor(c echo.Context) error {
	authorID, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	db, block := h.GetDB(c), model.AuthorBlock{OwnerID: auth.GetCaller(c).ID, BlockedID: authorID}
	if block.OwnerID == authorID {
		return apierror.Forbidden("an account may not block itself")
	}
	if err := db.Take(&model.Profile{}, "id = ? AND role = ?", authorID, apitypes.RoleStudent).Error; err != nil {
		return err
	}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h handlers) unblockAuthor(c echo.Context) error {
	authorID, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.GetDB(c).Delete(&model.AuthorBlock{}, "owner_id = ? AND blocked_id = ?", auth.GetCaller(c).ID, authorID).Error
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

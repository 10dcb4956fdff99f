package library

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) likeSheet(c echo.Context) error {
	return h.setLiked(c, true)
}

func (h handlers) unlikeSheet(c echo.Context) error {
	return h.setLiked(c, false)
}

func (h handlers) setLiked(c echo.Context, isLiked bool) error {
	sheetID, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	like := model.SheetLike{SheetID: sheetID, OwnerID: auth.GetCaller(c).ID}
	reply := apitypes.SheetLikes{Liked: isLiked}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		sheet, err := lockPublishedSheet(tx, like.OwnerID, sheetID)
		if err != nil {
			return err
		}
		if sheet.AuthorID == like.OwnerID {
			return apierror.Forbidden("an author may not like their own sheet")
		}
		if err := storeLike(tx, like, isLiked); err != nil {
			return err
		}
		return tx.Model(&model.Sheet{}).Select("likes").Where("id = ?", sheetID).Scan(&reply.Likes).Error
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, reply)
}

func storeLike(tx *gorm.DB, like model.SheetLike, isLiked bool) error {
	if isLiked {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&like).Error
	}
	return tx.Delete(&model.SheetLike{}, "sheet_id = ? AND owner_id = ?", like.SheetID, like.OwnerID).Error
}

package moderation

import (
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/request"
)

// seenSheet is the state in which the moderator read a sheet.
type seenSheet struct {
	status  apitypes.SheetStatus
	version int
}

func (h handlers) approveSheet(c echo.Context) error {
	body, err := request.BindJSON[apitypes.SheetApproval](c)
	if err != nil {
		return err
	}
	seen := seenSheet{status: apitypes.SheetStatusPending, version: body.Version}
	return h.recordDecision(c, "approve_sheet", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		sheet, err := settleSheet(tx, id, seen, map[string]any{"status": apitypes.SheetStatusPublished, "published_at": h.Now()})
		if err != nil {
			return uuid.Nil, err
		}
		_, err = points.AwardPoints(tx, points.Work{
			OwnerID: sheet.AuthorID, Kind: model.PointSheetPublished, ItemID: id, Subject: sheet.Subject, DoneAt: h.Now(),
		})
		return sheet.AuthorID, err
	})
}

func (h handlers) keepSheet(c echo.Context) error {
	body, err := request.BindJSON[apitypes.SheetApproval](c)
	if err != nil {
		return err
	}
	seen := seenSheet{status: apitypes.SheetStatusPublished, version: body.Version}
	return h.recordDecision(c, "keep_sheet", nil, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		sheet, err := settleSheet(tx, id, seen, map[string]any{"status": apitypes.SheetStatusPublished})
		return sheet.AuthorID, err
	})
}

func (h handlers) rejectSheet(c echo.Context) error {
	return h.returnSheet(c, "reject_sheet", apitypes.SheetStatusPending)
}

func (h handlers) unpublishSheet(c echo.Context) error {
	return h.returnSheet(c, "unpublish_sheet", apitypes.SheetStatusPublished)
}

// returnSheet gives a sheet back to its author, with the reason.
func (h handlers) returnSheet(c echo.Context, action string, seenStatus apitypes.SheetStatus) error {
	body, err := request.BindJSON[apitypes.SheetRejection](c)
	if err != nil {
		return err
	}
	reason := strings.TrimSpace(body.Reason)
	changes := map[string]any{"status": apitypes.SheetStatusRejected, "reject_reason": reason, "published_at": nil}
	return h.recordDecision(c, action, &reason, func(tx *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
		sheet, err := settleSheet(tx, id, seenSheet{status: seenStatus, version: body.Version}, changes)
		return sheet.AuthorID, err
	})
}

// settleSheet applies changes to a sheet that is still as the moderator saw it, and clears its reports.
func settleSheet(tx *gorm.DB, id uuid.UUID, seen seenSheet, changes map[string]any) (model.Sheet, error) {
	var sheet model.Sheet
	if err := tx.Where(activeAuthor).Take(&sheet, "id = ?", id).Error; err != nil {
		return sheet, err
	}
	// A save locks the author before the sheet. The same order here prevents a deadlock with the award.
	if _, err := model.LockProfile(tx, sheet.AuthorID); err != nil {
		return sheet, err
	}
	updated := tx.Model(&model.Sheet{}).Where("id = ? AND status = ? AND version = ?", id, seen.status, seen.version).Updates(changes)
	if updated.Error != nil {
		return sheet, updated.Error
	}
	if updated.RowsAffected == 0 {
		return sheet, apierror.New(http.StatusConflict, "sheet_changed", "the sheet is no longer %s at version %d", seen.status, seen.version)
	}
	return sheet, tx.Delete(&model.Report{}, "sheet_id = ?", id).Error
}

// Package moderation lets moderators review sheets, reported comments and accounts.
package moderation

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/feature"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

type handlers struct {
	feature.Environment
}

// Mount adds the moderators' routes.
func Mount(environment feature.Environment) {
	h := handlers{environment}
	moderator := h.Auth.RequireRole(apitypes.RoleModerator)
	h.Router.GET("/moderation/queue", h.getQueue, moderator)
	h.Router.POST("/moderation/sheets/:id/approve", h.approveSheet, moderator)
	h.Router.POST("/moderation/sheets/:id/reject", h.rejectSheet, moderator)
	h.Router.POST("/moderation/sheets/:id/unpublish", h.unpublishSheet, moderator)
	h.Router.POST("/moderation/sheets/:id/keep", h.keepSheet, moderator)
	h.Router.POST("/moderation/comments/:id/hide", h.hideComment, moderator)
	h.Router.POST("/moderation/comments/:id/restore", h.restoreComment, moderator)
	h.Router.POST("/moderation/accounts/:id/suspend", h.suspendAccount, moderator)
	h.Router.POST("/moderation/accounts/:id/reinstate", h.reinstateAccount, moderator)
}

// decisionEffect changes the target of a decision, and returns the student whom it concerns.
type decisionEffect func(tx *gorm.DB, targetID uuid.UUID) (accountID uuid.UUID, err error)

// recordDecision applies effect to the target that the path names, and records it with its author.
func (h handlers) recordDecision(c echo.Context, action string, reason *string, effect decisionEffect) error {
	targetID, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		accountID, err := effect(tx, targetID)
		if err != nil {
			return err
		}
		return tx.Create(&model.ModerationDecision{
			ID:          uuid.New(),
			ModeratorID: auth.GetCaller(c).ID,
			AccountID:   accountID,
			Action:      action,
			TargetID:    targetID,
			Reason:      reason,
		}).Error
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

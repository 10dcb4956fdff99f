// Package planner stores a student's timetable, homework, tests and review sessions. The app
// computes when sessions take place; the server validates and keeps them.
package planner

import (
	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
)

// CronMarkMissed names the cron task that marks overdue sessions as missed.
const CronMarkMissed = "mark_missed_sessions"

// The limits of one account. A school year has about 1,500 items and 40 slots.
const (
	maxItemCount           = 20_000
	maxSlotCount           = 300
	maxSessionCountPerTest = 500
)

type handlers struct {
	feature.Environment
}

// Mount adds the planner's routes and cron tasks.
func Mount(environment feature.Environment) {
	h := handlers{Environment: environment}
	student := h.Auth.RequireRole(apitypes.RoleStudent)

	h.Router.GET("/items", h.listItems, student)
	h.Router.POST("/items", h.createItem, student)
	h.Router.GET("/items/:id", h.getItem, student)
	h.Router.PATCH("/items/:id", h.updateItem, student)
	h.Router.DELETE("/items/:id", h.deleteItem, student)
	h.Router.POST("/review-sessions", h.createReviewSession, student)
	h.Router.PATCH("/review-sessions/:id", h.updateReviewSession, student)
	h.Router.GET("/slots", h.listSlots, student)
	h.Router.POST("/slots", h.createSlot, student)
	h.Router.PATCH("/slots/:id", h.updateSlot, student)
	h.Router.DELETE("/slots/:id", h.deleteSlot, student)
	h.Router.POST("/scan/confirm", h.confirmScan, student)

	h.Jobs.AddCronTask(CronMarkMissed, "*/5 * * * *", h.markMissedSessions)
	h.Jobs.AddCronTask("delete_replaced_sessions", "25 3 * * *", h.deleteReplacedSessions)
}

package model

import (
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
)

// ReviewSessionReplaced is the status of a planned session that a newer set has replaced. The API
// never shows such a session; it is kept in case an offline phone has completed it.
const ReviewSessionReplaced apitypes.ReviewSessionStatus = "replaced"

// TimetableSlot is a weekly class. Its times are wall-clock times, "HH:MM".
type TimetableSlot struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	Subject      string
	Weekday      int
	StartTime    string
	EndTime      string
	Room         *string
	WeekRotation *apitypes.WeekRotation
}

// PlannerItem is a homework or a test.
type PlannerItem struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	Type       apitypes.PlannerItemType
	Subject    string
	Title      string
	DueDate    time.Time
	Done       bool
	Source     apitypes.PlannerItemSource
	Confidence *float64
	ChapterID  *uuid.UUID
	// The scanned fields are as the scan first read them, before any correction.
	ScannedTitle   *string
	ScannedSubject *string
	ScannedDueDate *time.Time
	CreatedAt      time.Time
}

// ReviewSession is a period of revision for a test.
type ReviewSession struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	TestID      uuid.UUID
	ScheduledAt time.Time
	DurationMin int
	Status      apitypes.ReviewSessionStatus
}

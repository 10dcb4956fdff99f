package model

import (
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
)

// PointKind names the work that earned points.
type PointKind string

// The kinds of work that earn points.
const (
	PointSessionDone    PointKind = "session_done"
	PointQuizDone       PointKind = "quiz_done"
	PointFlashcardsDone PointKind = "flashcards_done"
	PointSheetPublished PointKind = "sheet_published"
	PointPredictiveDone PointKind = "predictive_done"
)

// PointEvent is one award. It is unique on OwnerID, Kind and Item.
type PointEvent struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Kind    PointKind
	Item    string
	Subject string
	Points  int
	// EarnedOn is the student's local date when the work was done.
	EarnedOn  time.Time
	CreatedAt time.Time
}

// WeeklyTotal is the sum of a student's events in one week, under the grade that they were in.
type WeeklyTotal struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	WeekStart time.Time `gorm:"primaryKey"`
	Grade     apitypes.Grade
	Points    int
}

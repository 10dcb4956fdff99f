package model

import (
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
)

// PredictiveTest is a practice paper on a chapter, in the style of some past tests.
type PredictiveTest struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	ChapterID    uuid.UUID
	PastTestURLs []string `gorm:"column:past_test_urls;serializer:json"`
	Status       apitypes.PredictiveTestStatus
	FailureCode  *string
	// GenerationStartedAt is when the test was created or last retried.
	GenerationStartedAt time.Time
	Questions           []apitypes.PredictiveQuestion `gorm:"serializer:json"`
	Answers             []apitypes.PredictiveAnswer   `gorm:"serializer:json"`
	// Marks holds one entry for each revealed answer.
	Marks       []apitypes.PredictiveMark `gorm:"serializer:json"`
	DurationMin int
	StyleNotes  []string `gorm:"serializer:json"`
	CreatedAt   time.Time
}

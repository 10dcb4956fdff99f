package model

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
)

// Chapter is a lesson, held in its pages, and the owner of a study set.
type Chapter struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	Subject     string
	Title       string
	Status      apitypes.ChapterStatus
	FailureCode *string
	IsArchived  bool
	// Revision increases whenever the study set changes, which tells a phone to fetch it again.
	Revision int
	// GenerationNumber identifies the latest generation. The job of an earlier one saves nothing.
	GenerationNumber    int
	GenerationStartedAt *time.Time
	// DismissedSourceKeys name the generated cards and questions that the student has deleted.
	DismissedSourceKeys []string `gorm:"serializer:json"`
	CreatedAt           time.Time
}

// PageStatus says whether a page's text can be generated from.
type PageStatus string

// The statuses of a page. A ready page may still have uncertain lines that the student left aside.
const (
	PageUnread          PageStatus = "unread"
	PageNeedsCorrection PageStatus = "needs_correction"
	PageReady           PageStatus = "ready"
)

// ChapterPage is a photo, a page of a PDF or a typed text.
type ChapterPage struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	ChapterID uuid.UUID
	Position  int
	MediaID   *uuid.UUID
	Status    PageStatus
	// Text has an empty line in place of each uncertain line, so it holds no doubtful reading.
	Text           string
	UncertainLines []apitypes.UncertainLine `gorm:"serializer:json"`
}

// ReadLessonText returns the text of a chapter's pages, in order. The caller checks the owner.
func ReadLessonText(db *gorm.DB, chapterID uuid.UUID) (string, error) {
	var texts []string
	err := db.Model(&ChapterPage{}).Where("chapter_id = ?", chapterID).Order("position").Pluck("text", &texts).Error
	return strings.Join(texts, "\n"), err
}

// Flashcard is a card and its place in the five boxes.
type Flashcard struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	ChapterID      uuid.UUID
	Position       int
	Front          string
	Back           string
	Box            int
	NextDue        time.Time
	LastAnsweredOn *time.Time
	// SourceKey recognises a generated card in later generations. It is nil for the student's own.
	SourceKey *string
	IsEdited  bool
	// RetiredAt hides a card that a generation dropped. An offline edit may still bring it back.
	RetiredAt *time.Time
}

// QuizQuestion is a generated multiple-choice question.
type QuizQuestion struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	ChapterID    uuid.UUID
	Position     int
	Prompt       string
	Options      []string `gorm:"serializer:json"`
	CorrectIndex int
	Explanation  string
	// SourceKey recognises the question in later generations.
	SourceKey string
	IsEdited  bool
	// RetiredAt hides a deleted or replaced question, which still scores an attempt made offline.
	RetiredAt *time.Time
}

// QuizAttempt is a finished quiz, as the server scored it.
type QuizAttempt struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// ChapterID is nil once the chapter is deleted.
	ChapterID *uuid.UUID
	Subject   string
	Score     int
	Total     int
	// IsRetry marks a second try of the mistakes, which averages must leave out.
	IsRetry bool
	Answers []apitypes.QuizAnswer `gorm:"serializer:json"`
	// CreatedAt is when the quiz was finished on the phone.
	CreatedAt time.Time
}

// Exercise is a statement and its worked answer.
type Exercise struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	ChapterID uuid.UUID
	Position  int
	Statement string
	Answer    string
	// Topic is the computed topic that can produce a variant, or empty.
	Topic string
	// IsVariant marks an exercise that the student asked for, which a generation leaves alone.
	IsVariant bool
	Status    apitypes.ExerciseStatus
}

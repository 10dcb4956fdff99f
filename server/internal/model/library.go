package model

import (
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
)

// Sheet is a revision sheet that a student writes for the library.
type Sheet struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	Title    string
	Subject  string
	Grade    apitypes.Grade
	BodyHTML string
	Excerpt  string
	Status   apitypes.SheetStatus
	// RejectReason is set only while the sheet is rejected, and PublishedAt while it is published.
	RejectReason *string
	PublishedAt  *time.Time
	// Version rises with each save, so that a decision applies only to what the moderator read.
	Version int
	// Likes is kept by a trigger on sheet_likes.
	Likes     int
	CreatedAt time.Time
	SavedAt   time.Time
}

// SheetLike is one account's like of one sheet.
type SheetLike struct {
	SheetID uuid.UUID `gorm:"primaryKey"`
	OwnerID uuid.UUID `gorm:"primaryKey"`
}

// Comment is a remark on a published sheet.
type Comment struct {
	ID       uuid.UUID
	SheetID  uuid.UUID
	AuthorID uuid.UUID
	Text     string
	Hidden   bool
	// Reports is kept by a trigger on reports.
	Reports int
	// HiddenAt is set when a moderator, not the report count, hid the comment.
	HiddenAt  *time.Time
	CreatedAt time.Time
}

// Report is one account's complaint about either a sheet or a comment.
type Report struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	SheetID   *uuid.UUID
	CommentID *uuid.UUID
	Reason    apitypes.ReportReason
	CreatedAt time.Time
}

// AuthorBlock hides one author's sheets and comments from its owner.
type AuthorBlock struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
}

// ModerationDecision records who decided what.
type ModerationDecision struct {
	ID          uuid.UUID
	ModeratorID uuid.UUID
	// AccountID is the student whose sheet, comment or account TargetID names.
	AccountID uuid.UUID
	Action    string
	TargetID  uuid.UUID
	Reason    *string
	CreatedAt time.Time
}

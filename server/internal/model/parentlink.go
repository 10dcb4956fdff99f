package model

import (
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
)

// ParentLink is a code while it is open, then a parent's access to a student's aggregates.
type ParentLink struct {
	ID        uuid.UUID
	StudentID uuid.UUID
	ParentID  *uuid.UUID
	Code      string
	// ExpiresAt ends an open code. It has no effect on a linked parent.
	ExpiresAt time.Time
	Status    apitypes.ParentLinkStatus
	LinkedAt  *time.Time
	CreatedAt time.Time
}

// ParentLinkMail is a code that waits to be mailed.
type ParentLinkMail struct {
	ID        uuid.UUID
	LinkID    uuid.UUID
	Recipient string
}

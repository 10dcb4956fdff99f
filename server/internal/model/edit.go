package model

import (
	"time"

	"github.com/google/uuid"
)

// AppliedEdit records that the edit with this Edit-Id was applied.
type AppliedEdit struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	EditID    uuid.UUID `gorm:"primaryKey"`
	AppliedAt time.Time
}

// RowVersion holds when each field of a row was last edited, or the tombstone of a deleted row.
type RowVersion struct {
	OwnerID       uuid.UUID            `gorm:"primaryKey"`
	RowID         uuid.UUID            `gorm:"primaryKey"`
	FieldEditedAt map[string]time.Time `gorm:"serializer:json"`
	Deleted       bool
}

package model

import (
	"time"

	"github.com/google/uuid"
)

// Media describes an uploaded file. Its bytes are in the media directory.
type Media struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	ContentType string
	ByteCount   int64
	CreatedAt   time.Time
}

// TableName overrides GORM's pluralisation.
func (Media) TableName() string { return "media" }

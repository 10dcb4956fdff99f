// Package model holds the GORM models, one file for each feature. The schema is in migrations/.
package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/calendar"
)

const (
	pointsPerLevel    = 200
	defaultReviewTime = "18:00"
)

// Profile is an account.
type Profile struct {
	ID uuid.UUID
	// AuthSubject is the subject of the account's tokens. Unlike ID, no other account ever sees it.
	AuthSubject   string
	Role          apitypes.Role
	Login         string
	PasswordHash  string
	RecoveryEmail *string
	DisplayName   string
	// Grade is set for students only.
	Grade            *apitypes.Grade
	Subjects         []string `gorm:"serializer:json"`
	TimeZone         string
	Points           int
	ReviewTime       string
	RemindersEnabled bool
	VisibleInRanking bool
	WeekAMonday      *time.Time         `gorm:"column:week_a_monday"`
	Holidays         []apitypes.Holiday `gorm:"serializer:json"`
	// Suspended bars the account from publishing and commenting.
	Suspended bool
	// DeletionRequestedAt is set while the account awaits its purge. Its content must be hidden.
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// NewProfile returns an unsaved profile with the default settings.
func NewProfile(role apitypes.Role, login, displayName, timeZone string) Profile {
	return Profile{
		ID:               uuid.New(),
		AuthSubject:      uuid.NewString(),
		Role:             role,
		Login:            login,
		DisplayName:      displayName,
		Subjects:         []string{},
		TimeZone:         timeZone,
		ReviewTime:       defaultReviewTime,
		RemindersEnabled: true,
		VisibleInRanking: true,
		Holidays:         []apitypes.Holiday{},
	}
}

// LockProfile reads a profile and locks it until tx ends, which serialises that account's writes.
// Take this lock before any lock on the account's other rows.
func LockProfile(tx *gorm.DB, id uuid.UUID) (Profile, error) {
	var profile Profile
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&profile, "id = ?", id).Error
	return profile, err
}

// Level is 1 for a new account and rises every 200 points.
func (profile Profile) Level() int {
	return profile.Points/pointsPerLevel + 1
}

// LevelPoints returns the points earned within the current level, and those that a level takes.
func (profile Profile) LevelPoints() (earned, required int) {
	return profile.Points % pointsPerLevel, pointsPerLevel
}

// Location is the profile's time zone. It is UTC if the host's zone data no longer has that name.
func (profile Profile) Location() *time.Location {
	location, err := calendar.LoadLocation(profile.TimeZone)
	if err != nil {
		return time.UTC
	}
	return location
}

// LocalDate returns the calendar date that instant falls on for this account, at midnight UTC.
func (profile Profile) LocalDate(instant time.Time) time.Time {
	return calendar.ToDate(instant, profile.Location())
}

// AuthSession is one sign-in. Deleting it ends the token that names it.
type AuthSession struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// PasswordReset is the mailed code that an account may currently use.
type PasswordReset struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// CodeHash is empty until the code is mailed.
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

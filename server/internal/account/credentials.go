package account

import (
	"errors"
	"fmt"
	"net/http"
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/model"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit. It would ignore the rest of a longer password.
	maxPasswordBytes = 72
)

var usernamePattern = regexp.MustCompile(`^[\p{L}\p{N}._-]{3,30}$`)

// normalizeLogin undoes what a phone's keyboard adds: a capital, a trailing space, a split accent.
func normalizeLogin(login string) string {
	return norm.NFC.String(strings.ToLower(strings.TrimSpace(login)))
}

func isEmailAddress(login string) bool {
	address, err := netmail.ParseAddress(login)
	return err == nil && address.Address == login
}

// insertProfile saves a new profile, whose login is normalised.
func insertProfile(tx *gorm.DB, profile *model.Profile) error {
	if !usernamePattern.MatchString(profile.Login) && !isEmailAddress(profile.Login) {
		return apierror.New(http.StatusUnprocessableEntity, "login_invalid", "login is neither an e-mail address nor a username").WithField("login")
	}
	err := tx.Create(profile).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.New(http.StatusConflict, "login_taken", "another account has this login").WithField("login")
	}
	return err
}

// findProfileByLogin ignores an account that awaits its purge.
func findProfileByLogin(db *gorm.DB, login string) (profile model.Profile, exists bool, err error) {
	result := db.Find(&profile, "login = ? AND deletion_requested_at IS NULL", login)
	return profile, result.RowsAffected > 0, result.Error
}

// hashPassword checks and hashes the new password in the request field with that name.
func hashPassword(field, password string, cost int) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apierror.Invalid(field, "%s has fewer than %d characters", field, minPasswordLength)
	}
	if err := checkPasswordSize(field, password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash %s: %w", field, err)
	}
	return string(hash), nil
}

func checkPasswordSize(field, password string) error {
	if len(password) > maxPasswordBytes {
		return apierror.New(http.StatusUnprocessableEntity, "password_too_long", "%s exceeds %d bytes", field, maxPasswordBytes).WithField(field)
	}
	return nil
}

func matchesHash(hash, secret string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}

package account

import (
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/contentfilter"
)

const (
	minDisplayNameLength = 2
	maxDisplayNameLength = 30
	// zeroWidthJoiner is invisible, but it composes emoji.
	zeroWidthJoiner = '\u200d'
)

// cleanDisplayName returns the nickname to store, unless it is one that students may not use.
func cleanDisplayName(input string) (string, error) {
	name, err := normalizeDisplayName(input)
	if err != nil {
		return "", err
	}
	if !contentfilter.IsNicknameAllowed(name) {
		return "", apierror.New(http.StatusUnprocessableEntity, "display_name_not_allowed", "display_name holds an insult or contact details").WithField("display_name")
	}
	return name, nil
}

// normalizeDisplayName drops invisible characters and extra spaces, then checks the length.
func normalizeDisplayName(input string) (string, error) {
	visible := strings.Map(func(character rune) rune {
		if unicode.IsGraphic(character) || unicode.IsSpace(character) || character == zeroWidthJoiner {
			return character
		}
		return -1
	}, norm.NFC.String(input))
	name := strings.Trim(strings.Join(strings.Fields(visible), " "), " "+string(zeroWidthJoiner))

	if length := utf8.RuneCountInString(name); length < minDisplayNameLength || length > maxDisplayNameLength {
		return "", apierror.Invalid("display_name", "display_name has %d characters, expected %d to %d", length, minDisplayNameLength, maxDisplayNameLength)
	}
	return name, nil
}

// Package frenchtext compares French text regardless of case, accents and reading errors.
package frenchtext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var letterReplacer = strings.NewReplacer(
	"œ", "oe", "æ", "ae", "ß", "ss", "’", "'", "‘", "'", "ʼ", "'", "`", "'",
)

// Fold lower-cases text, strips its accents, expands ligatures, writes every apostrophe as "'"
// and reduces white space to single spaces. Other punctuation is kept.
func Fold(text string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return strings.Join(strings.Fields(letterReplacer.Replace(unaccented)), " ")
}

// FoldWords folds text and splits it into runs of letters and digits.
func FoldWords(text string) []string {
	// A lower-case ASCII word is already folded and needs no Unicode normalisation.
	if text != "" && !strings.ContainsFunc(text, func(character rune) bool { return character < 'a' || character > 'z' }) {
		return []string{text}
	}
	return strings.FieldsFunc(Fold(text), func(character rune) bool {
		return !IsWordCharacter(character)
	})
}

// IsWordCharacter reports whether character is a letter, a digit or a combining accent.
func IsWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character) || unicode.Is(unicode.Mn, character)
}

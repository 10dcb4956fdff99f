package parentlink

import (
	"strings"
	"unicode"

	"buvard/server/internal/auth"
)

const (
	codeLength = 8
	// codeAlphabet leaves out the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
	codeAlphabet = "34679ACDEFGHJKMNPRTWXY"
)

func generateCode() string {
	return auth.GenerateCode(codeAlphabet, codeLength)
}

// normalizeCode accepts a code as a parent may type or paste it.
func normalizeCode(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typed)
}

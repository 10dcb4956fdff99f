package auth

import (
	"crypto/rand"
	"math"
)

// GenerateCode returns an unguessable code of length characters, each drawn uniformly from alphabet,
// which is ASCII.
func GenerateCode(alphabet string, length int) string {
	// Random bytes from this limit up are skipped, as they would favour the first characters.
	limit := (math.MaxUint8 + 1) / len(alphabet) * len(alphabet)
	code := make([]byte, 0, length)
	for len(code) < length {
		var random [1]byte
		_, _ = rand.Read(random[:]) // crypto/rand.Read never returns an error.
		if int(random[0]) < limit {
			code = append(code, alphabet[int(random[0])%len(alphabet)])
		}
	}
	return string(code)
}

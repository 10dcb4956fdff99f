package subject

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
)

const (
	// minFuzzyLength is the shortest alias that tolerates a wrong letter: SVT and SNT differ by one.
	minFuzzyLength = 5
	minSimilarity  = 0.7
	// minClippedLength is the shortest text that counts as the start of a longer alias.
	minClippedLength = 4

	// minCroppedLength is the shortest text that may be both clipped and misread.
	minCroppedLength = 8

	croppedScore   = 0.75
	lookalikeScore = 0.9
	clippedScore   = 0.85
)

// qualifierPattern matches the words that refine a subject without changing it.
var qualifierPattern = regexp.MustCompile(
	`^([l1i]v[1-3abcil]?|spe|specialite|opt|option|tp|td|gr|grp|groupe|g[1-4]|bilangue|section|[1-3])$`,
)

var stopWords = []string{"de", "des", "du", "la", "le", "l", "d", "et"}

// lookalikeReplacer merges the characters that recognisers confuse.
var lookalikeReplacer = strings.NewReplacer("0", "o", "1", "i", "l", "i", "5", "s", "8", "b", "rn", "m")

// phrase is text reduced to what identifies a subject.
type phrase struct {
	// words omits stop words.
	words []string
	// key is every word joined, so that a lost or an extra space is harmless.
	key          string
	lookalikeKey string
}

func parsePhrase(text string) phrase {
	words := slices.DeleteFunc(frenchtext.FoldWords(text), qualifierPattern.MatchString)
	key := strings.Join(words, "")
	words = slices.DeleteFunc(words, func(word string) bool { return slices.Contains(stopWords, word) })
	return phrase{words: words, key: key, lookalikeKey: lookalikeReplacer.Replace(key)}
}

// scorePhrase rates text as a whole spelling of alias, from 0 (no match) to 1 (exact).
func scorePhrase(text, alias phrase) float64 {
	switch {
	case text.key == alias.key:
		return 1
	case text.lookalikeKey == alias.lookalikeKey:
		return lookalikeScore
	case isClipped(text, alias):
		return clippedScore
	case isCroppedOrMisreadClip(text, alias):
		return croppedScore
	case len(alias.key) < minFuzzyLength || len(text.key) > 2*len(alias.key):
		return 0
	}
	similarity := frenchtext.ComputeSimilarity(text.lookalikeKey, alias.lookalikeKey)
	if similarity < minSimilarity {
		return 0
	}
	return similarity
}

// isClipped reports whether text is alias cut short, at its end or in each of its words.
func isClipped(text, alias phrase) bool {
	if len(text.key) < minClippedLength {
		return false
	}
	if strings.HasPrefix(alias.key, text.key) {
		endsOnWord := len(text.words) == 1 && len(alias.words) > 1 && text.words[0] == alias.words[0]
		return !endsOnWord
	}
	return len(text.words) > 1 && slices.EqualFunc(alias.words, text.words, strings.HasPrefix)
}

// isCroppedOrMisreadClip reports whether text is the middle of a much longer alias, as in a narrow
// cell of centred text, or its start with one wrong letter.
func isCroppedOrMisreadClip(text, alias phrase) bool {
	length := len(text.lookalikeKey)
	if length < minCroppedLength || 4*length > 3*len(alias.lookalikeKey) {
		return false
	}
	return strings.Contains(alias.lookalikeKey, text.lookalikeKey) ||
		frenchtext.ComputeEditDistance(text.lookalikeKey, alias.lookalikeKey[:length]) <= 1
}

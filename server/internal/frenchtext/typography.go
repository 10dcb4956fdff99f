package frenchtext

import (
	"regexp"
	"strings"
)

// These match an elision, and not the prime of f'(x), u'v or C'D'.
var (
	lowerCaseElision = regexp.MustCompile(`(\b[cdjlmnst]|[qQ]u|ujourd)'(\pL)`)
	upperCaseElision = regexp.MustCompile(`(\b[CDJLMNST])'(\p{Ll}|\p{Lu}\pL)`)
)

var noBreakSpacer = strings.NewReplacer(
	"« ", "«\u00a0", " »", "\u00a0»", " ?", "\u00a0?", " !", "\u00a0!", " :", "\u00a0:", " ;", "\u00a0;", " %", "\u00a0%",
)

// ApplyTypography prepares text for display: it curls the apostrophes of elisions, and keeps a
// line from breaking between a word and its punctuation.
func ApplyTypography(text string) string {
	text = lowerCaseElision.ReplaceAllString(text, "$1’$2")
	text = upperCaseElision.ReplaceAllString(text, "$1’$2")
	return noBreakSpacer.Replace(text)
}

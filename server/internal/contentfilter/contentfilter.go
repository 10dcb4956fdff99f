// Package contentfilter finds insults and contact details in text that other students will read.
// It is a first barrier: reports and moderators handle what it misses.
package contentfilter

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
)

var contactPatterns = []*regexp.Regexp{
	// An e-mail address, also spelled out.
	regexp.MustCompile(`[\w.+-] ?(@|\(at\)|\[at\]| arobase ) ?[\w-]+ ?(\.| point ) ?[a-z]{2,}`),
	// A link, or a bare domain name.
	regexp.MustCompile(`https?://|\bwww\.|\b[a-z0-9-]{2,}\.(com|fr|net|org|be|ch|io|gg|tv|app|xyz)\b|\w\.[a-z]{2}/\w`),
	// A national number of 10 digits. Digits after a decimal separator are a calculation instead.
	regexp.MustCompile(`(^|[^\d,.]|\D[,.])0[1-9]([ ./-]?\d){8}($|\D)`),
	// An international number.
	regexp.MustCompile(`(\+|\b00)[1-9]\d{0,2}[ .-]?(\(0\))?[1-9](\d{7,9}|([ .-]\d{2}){4}|\d{1,2}([ .-]\d{2}){3})\b`),
	// A North American number.
	regexp.MustCompile(`(\(\d{3}\) ?|\b\d{3}[ .-])\d{3}[.-]\d{4}\b`),
	// A handle on a social network.
	regexp.MustCompile(`(^|\s)@[\w.]{3,}|\b(mon|ton|son|sur) (snap|snapchat|insta|discord|whatsapp)\b`),
	regexp.MustCompile(`\b(snap|snapchat|insta|instagram|tiktok|discord|whatsapp|telegram) ?[:=_]`),
}

// longNumberPattern matches enough digits for a local phone number, which no nickname needs.
var longNumberPattern = regexp.MustCompile(`(\d[ ._-]?){6,}`)

// ContainsContactDetails reports whether text holds a phone number, an e-mail address, a link or a
// social network handle.
func ContainsContactDetails(text string) bool {
	folded := foldVisible(text)
	return slices.ContainsFunc(contactPatterns, func(pattern *regexp.Regexp) bool { return pattern.MatchString(folded) })
}

// ContainsInsult reports whether text holds an insult, whatever its case, its accents, its repeated
// letters or the digits that stand for letters.
func ContainsInsult(text string) bool {
	return insultPattern.MatchString(normalizeWords(text))
}

// IsNicknameAllowed is stricter than the checks of running text: it also refuses words that are
// harmless in a sentence, and insults glued to other letters.
func IsNicknameAllowed(nickname string) bool {
	words := normalizeWords(nickname)
	return !ContainsContactDetails(nickname) &&
		!longNumberPattern.MatchString(foldVisible(nickname)) &&
		!insultPattern.MatchString(words) &&
		!nicknameWordPattern.MatchString(words) &&
		!nicknameFragmentPattern.MatchString(strings.ReplaceAll(words, " ", ""))
}

func foldVisible(text string) string {
	return frenchtext.Fold(strings.Map(dropFormatCharacter, text))
}

package outline

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var characterReplacer = strings.NewReplacer(
	"\r\n", "\n", "\r", "\n", "\f", "\n\n", "\v", "\n", "\u2028", "\n", "\u2029", "\n\n", "\u0085", "\n",
	"’", "'", "‘", "'", "ʼ", "'", "´", "'", "“", `"`, "”", `"`, "…", "...", "‑", "-", "−", "-", "–", "-", "—", "-",
	"ᵉ", "e", "ʳ", "r", "ﬁ", "fi", "ﬂ", "fl", "ﬀ", "ff", "ﬃ", "ffi", "ﬄ", "ffl", "**", "", "__", "", "`", "",
)

// speller corrects the hurried typing of the words and the marks that the rules rely on.
var speller = strings.NewReplacer(
	" aout ", " août ", " fevrier ", " février ", " decembre ", " décembre ", "'est à dire", "'est-à-dire", "'est a dire", "'est-à-dire",
	"'est-à- dire", "'est-à-dire", "'est à-dire", "'est-à-dire", "'est-à dire", "'est-à-dire",
	"Etat", "État", "Eglise", "Église", "( ", "(", " )", ")",
)

var (
	spaceRunPattern        = regexp.MustCompile(` {2,}`)
	tabPattern             = regexp.MustCompile(` *\t *`)
	centuryPattern         = regexp.MustCompile(`\b([IVX]+e) s\.([\t),]| [^\p{Lu}])`)
	approximateYearPattern = regexp.MustCompile(`~ ?(\d{3,4} av)`)
	gluedMarkPattern       = regexp.MustCompile(`([\pL)»])([:;?!])( |$)`)
	gluedAsidePattern      = regexp.MustCompile(`(\pL{4})\((\pL{3})`)
	gluedSentencePattern   = regexp.MustCompile(`(\p{Ll}{3}\.)(\p{Lu}\p{Ll})`)
	hashtagPattern         = regexp.MustCompile(`([ '])#(\pL)`)
	spacedMarkPattern      = regexp.MustCompile(`([\pL)\d]) ([,.])( |$)`)
	openingQuotePattern    = regexp.MustCompile(`« ?`)
	closingQuotePattern    = regexp.MustCompile(` ?»`)
	italicsPattern         = regexp.MustCompile(`(^|[ ('«"])\*([\pL«][^*]*[^ *])\*($|[ ,.;:)»"])`)
	markdownRulePattern    = regexp.MustCompile(`^[-|:= _*]{3,}$`)
)

// NormalizeText returns text on one line, spelt as Parse spells a lesson.
func NormalizeText(text string) string {
	return strings.TrimSpace(strings.Join(splitLines(text), " "))
}

// splitLines returns the lines of text with one spelling for each space, apostrophe, dash and
// accent, and with French spacing around punctuation. Tabs separate table cells.
func splitLines(text string) []string {
	text = characterReplacer.Replace(norm.NFC.String(strings.ToValidUTF8(text, "")))
	var lines []string
	for line := range strings.SplitSeq(strings.Map(normalizeCharacter, text), "\n") {
		line = strings.TrimSpace(spaceRunPattern.ReplaceAllString(line, " "))
		if !markdownRulePattern.MatchString(line) {
			lines = append(lines, normalizeLine(line))
		}
	}
	return lines
}

func normalizeCharacter(character rune) rune {
	const firstEmoji = 0x1F000
	switch {
	case character == '\n' || character == '\t':
		return character
	case unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Co):
		return '•' // Word processors export their bullets as private-use characters.
	case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector), character >= firstEmoji &&
		unicode.IsSymbol(character):
		return -1
	}
	return character
}

func normalizeLine(line string) string {
	if strings.HasPrefix(line, "|") && strings.HasSuffix(line, "|") {
		line = strings.ReplaceAll(strings.Trim(line, "| "), "|", "\t")
	}
	line = italicsPattern.ReplaceAllString(line, "$1$2$3")
	line = hashtagPattern.ReplaceAllString(speller.Replace(line), "$1$2")
	line = centuryPattern.ReplaceAllString(line, "$1 siècle$2")
	line = approximateYearPattern.ReplaceAllString(line, "vers $1")
	line = tabPattern.ReplaceAllString(line, "\t")
	line = gluedMarkPattern.ReplaceAllString(line, "$1 $2$3")
	line = gluedAsidePattern.ReplaceAllString(line, "$1 ($2")
	line = gluedSentencePattern.ReplaceAllString(line, "$1 $2")
	line = spacedMarkPattern.ReplaceAllString(line, "$1$2$3")
	line = openingQuotePattern.ReplaceAllString(line, "« ")
	return strings.TrimSpace(closingQuotePattern.ReplaceAllString(line, " »"))
}

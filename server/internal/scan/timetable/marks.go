package timetable

import (
	"regexp"
	"strings"

	"buvard/server/internal/frenchtext"
)

const (
	weekA = "A"
	weekB = "B"
)

// weekPatterns match a week rotation in a line as written. Their first group names the week.
var weekPatterns = []*regexp.Regexp{
	regexp.MustCompile(`(?i)[(\[]?\b(?:sem(?:aines?)?\.?\s*)?(imp[ao]{1,2}i?re?s?|p[ao]ire?s?)\b[)\]]?`),
	regexp.MustCompile(`(?i)[(\[]?\b(?:se[mr]\pL{0,5}|quinz\pL*)[.,]?\s*([AB812])\b[)\]]?`),
	regexp.MustCompile(`[(\[]?\b[Qq]\.?\s?([12AB])\b[)\]]?`),
	regexp.MustCompile(`[(\[{]\s*(?:[Ss]\.?\s?)?([ABab48])\s*(?:[)\]}]|$)`),
	regexp.MustCompile(`^\W*(?:S\.?\s?)?([AB])(?:\s*[:)'’‘]|\s\.|$)`),
	regexp.MustCompile(`^\S?([AB])\)$`),
	regexp.MustCompile(`^(8)\s*:\s`),
	regexp.MustCompile(`^\S?[eo]m\.?\s*([AB8])$`),
}

// These patterns match the folded reading of a corner mark. A frame reads as "l", "i" or "t".
var (
	letterAPattern         = regexp.MustCompile(`^[lit]?(?:a[lit]?)+$`)
	letterBPattern         = regexp.MustCompile(`^[lit]?(?:[b8][lit]?)+$`)
	firstFortnightPattern  = regexp.MustCompile(`q[1il]|^(?:[o0][1il]|sa)+$`)
	secondFortnightPattern = regexp.MustCompile(`q[2z]|^(?:[o0a]2|sb)+$`)
)

var (
	// groupPattern matches "[4B_GR1]", even without one of its brackets, "Groupe 2" and "G1".
	groupPattern = regexp.MustCompile(`(?i)[\[<][^\]>]*[\]>]?|\S*_\S+|^.{0,4}\bG[RA]\S?[\])]|` +
		`\(?\b(?:groupe|grp?|gpe)\.?\s*(?:\d|[A-C]\b)\)?|\(?\bG[1-4]\b\)?$`)
	// noticePattern matches, in folded text, what school software prints over a lesson.
	noticePattern = regexp.MustCompile(
		`absent|annul|changement|modifi|deplac|remplac|exceptionn|maintenu|dispens|de salle|^controle$|^evaluation$`,
	)
	cancellationPattern = regexp.MustCompile(`annul`)
	// teacherPattern matches "Mme Durand", "M. DURAND", "J. Durand" and "DURAND J.".
	teacherPattern = regexp.MustCompile(`^(?:(?i:mme|mlle|mr)\b|M\s|\p{Lu}\.\s?\pL{3})|\pL{3}\s\p{Lu}[.,]?$`)

	roomWordPattern   = regexp.MustCompile(`(?i)(?:^|\s)(?:sa[l1itñ]{1,2}e\s*:?\s*(\S.*)|s\.\s*(\pL?\d.*))$`)
	roomNumberPattern = regexp.MustCompile(`^[\pL$§]{0,6}[ .-]?\d{1,4}(?:[ .-]?(?:\pL|\d{1,3}|bis))?$`)
	roomNamePattern   = regexp.MustCompile(
		`^(?:gymnase|stade|piscine|dojo|plateau|terrain|cdi|amphi|labo|atelier \d|foyer|polyvalente|auditorium)`,
	)
	// misreadRoomPattern matches a room such as "S107" whose letter was read as a sign, or twice.
	misreadRoomPattern = regexp.MustCompile(`^(?:[$§]S?|S[$§5])(\d{3})$`)

	// loneTimePattern is stricter than timePattern, since "1.12" and "B8H" are rooms.
	loneTimePattern     = regexp.MustCompile(`(?i)^\W*\d{1,2} ?(?:h|:\d\d)`)
	writtenTimesPattern = regexp.MustCompile(`(?i)(?:de )?\d{1,2} ?[h:.] ?(?:\d\d)?(?: ?[-–à/>] ?)?`)
)

// cutWeek returns the week rotation that text names, or "", and text without it. The first
// fortnight (Q1) and even weeks are A.
func cutWeek(text string) (week, rest string) {
	text = strings.ReplaceAll(text, "À", "A") // Tesseract reads a lone A as the French preposition.
	for _, pattern := range weekPatterns {
		if groups := pattern.FindStringSubmatchIndex(text); groups != nil {
			week = weekB
			if strings.ContainsAny(text[groups[2]:groups[2]+1], "Aa14Pp") {
				week = weekA
			}
			return week, text[:groups[0]] + text[groups[1]:]
		}
	}
	if week = matchMisreadParity(text); week != "" {
		return week, ""
	}
	return "", text
}

// matchMisreadParity returns the week of a misread "semaine paire" or "semaine impaire", or "".
func matchMisreadParity(text string) string {
	const minSimilarity = 0.65
	key := strings.Join(frenchtext.FoldWords(text), "")
	even, odd := frenchtext.ComputeSimilarity(key, "semainepaire"), frenchtext.ComputeSimilarity(key, "semaineimpaire")
	switch {
	case max(even, odd) < minSimilarity || !strings.Contains(key, "p"):
		return ""
	case even > odd && !strings.Contains(key, "mp"):
		return weekA
	default:
		return weekB
	}
}

// parseCornerMark returns the week that a corner mark shows, or "". Its reading may repeat it.
func parseCornerMark(mark line) string {
	text := strings.Join(frenchtext.FoldWords(mark.Text), "")
	patternA, patternB := letterAPattern, letterBPattern
	if isTwoCharacters := 4*mark.Bounds.Dx() > 5*mark.Bounds.Dy(); isTwoCharacters {
		patternA, patternB = firstFortnightPattern, secondFortnightPattern
	}
	switch isA, isB := patternA.MatchString(text), patternB.MatchString(text); {
	case isA && !isB:
		return weekA
	case isB && !isA:
		return weekB
	default:
		return ""
	}
}

// isBannerText reports whether text is a notice or the times of a lesson.
func isBannerText(text string) bool {
	return noticePattern.MatchString(frenchtext.Fold(text)) || len(parseTimes(text)) > 1
}

// parseRoom returns the room that a line names, without the word "Salle", or "".
func parseRoom(text string) string {
	text = strings.Trim(text, " .,;:-_|'‘’()")
	if groups := roomWordPattern.FindStringSubmatch(text); groups != nil {
		text = groups[1] + groups[2]
	} else if !roomNumberPattern.MatchString(text) && !misreadRoomPattern.MatchString(text) &&
		!roomNamePattern.MatchString(frenchtext.Fold(text)) {
		return ""
	}
	return misreadRoomPattern.ReplaceAllString(text, "S$1")
}

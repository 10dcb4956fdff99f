package timetable

import (
	"slices"
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/subject"
)

// phrase is a line of a cell, split into its marks and its remaining text.
type phrase struct {
	line
	rest       string
	week       string
	times      []clockTime
	hasGroup   bool
	isCanceled bool
}

// parsePhrase is parseMarks, with a second look at a handwritten week mark.
func parsePhrase(written line) phrase {
	parsed := parseMarks(written)
	if !written.isSmall() && !parsed.hasGroup && (parsed.week == "" || written.IsHandwritten) {
		if week, room, isMark := readHandwrittenWeek(written); isMark {
			parsed.week, parsed.rest = week, room
		}
	}
	return parsed
}

// parseMarks takes the week, the group, the times and any notice out of a line's text.
func parseMarks(written line) phrase {
	parsed := phrase{line: written}
	if written.IsCornerMark {
		parsed.week = parseCornerMark(written)
		return parsed
	}
	if folded := frenchtext.Fold(written.Text); noticePattern.MatchString(folded) {
		parsed.isCanceled = cancellationPattern.MatchString(folded)
		return parsed
	}
	parsed.week, parsed.rest = cutWeek(written.Text)
	parsed.hasGroup = groupPattern.MatchString(parsed.rest)
	parsed.rest = groupPattern.ReplaceAllString(parsed.rest, "")
	if times := parseTimes(parsed.rest); len(times) > 1 || len(times) == 1 && loneTimePattern.MatchString(parsed.rest) {
		parsed.times, parsed.rest = times, writtenTimesPattern.ReplaceAllString(parsed.rest, "")
		if countLetters(parsed.rest) == 0 && len(times) > 1 {
			parsed.rest = ""
		}
	}
	parsed.rest = strings.Trim(parsed.rest, " :-|")
	return parsed
}

// isDoubtfulWeek is true for a lone letter, and for illegible handwriting that only resembles a mark.
func (p phrase) isDoubtfulWeek() bool {
	isIllegibleMark := p.week != "" && p.rest == "" && p.IsHandwritten && p.Confidence < minLegibleConfidence
	return !p.IsCornerMark && (len(p.Text) == 1 || isIllegibleMark)
}

// splitAlternatives cuts "Anglais / Espagnol" or "SVT (A) / Techno (B)" into one phrase a subject.
func splitAlternatives(whole phrase, matcher *subject.Matcher) []phrase {
	var parts []phrase
	var names []string
	for text := range strings.SplitSeq(strings.ReplaceAll(whole.Text, " ou ", "/"), "/") {
		part := whole.line
		part.Text, part.Handwriting = text, nil
		parsed := parsePhrase(part)
		match, _ := matcher.MatchWhole(parsed.rest)
		if match.Score < minLaterSubjectScore || slices.Contains(names, match.Name) {
			return []phrase{whole}
		}
		parts, names = append(parts, parsed), append(names, match.Name)
	}
	if len(parts) == 1 {
		return []phrase{whole}
	}
	return parts
}

func countLetters(text string) int {
	count := 0
	for _, character := range text {
		if unicode.IsLetter(character) {
			count++
		}
	}
	return count
}

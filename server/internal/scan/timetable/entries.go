package timetable

import (
	"image"
	"math"
	"slices"
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/subject"
)

const (
	// maxSubjectLineCount is the number of lines over which a subject may wrap.
	maxSubjectLineCount = 3
	// minLaterSubjectScore applies below a cell's first line, where a teacher's name is likelier.
	minLaterSubjectScore = 0.84
	// wrapBonus, per line, prefers "ED.PHYSIQUE & / SPORT." whole to its exact first line.
	wrapBonus = 0.08
	// minUnknownConfidence is the reading confidence from which an unknown subject is not flagged.
	minUnknownConfidence = 0.9
	unknownConfidence    = 0.65
	minUnknownLength     = 2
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

// entry is what a cell says about one lesson.
type entry struct {
	// subject has no Name when the writing is unreadable.
	subject subject.Match
	// area bounds the writing, in the table's frame.
	area image.Rectangle
	room string
	// teacher is folded. It is never returned, but tells which lessons share a subject.
	teacher string
	week    string
	times   []clockTime
	// hasUnreadMark is true when a mark is there, in a corner or on a line of its own, but names no week.
	hasUnreadMark bool
	isHandwritten bool
	hasGroup      bool
	isCanceled    bool
}

// subjectSpan is a subject and the phrases, from first to before end, that spell it.
type subjectSpan struct {
	match      subject.Match
	first, end int
}

func parsePhrase(written line) phrase {
	parsed := phrase{line: written}
	folded := frenchtext.Fold(written.Text)
	switch {
	case written.IsCornerMark:
		parsed.week = parseCornerMark(written)
	case noticePattern.MatchString(folded):
		parsed.isCanceled = cancellationPattern.MatchString(folded)
	default:
		parsed.week, parsed.rest = cutWeek(written.Text)
		if parsed.week == "" || written.IsHandwritten {
			parsed.week, parsed.rest = cutHandwrittenWeek(written, parsed.week, parsed.rest)
		}
		parsed.hasGroup = groupPattern.MatchString(parsed.rest)
		parsed.rest = groupPattern.ReplaceAllString(parsed.rest, "")
		if times := parseTimes(parsed.rest); len(times) > 1 || len(times) == 1 && loneTimePattern.MatchString(parsed.rest) {
			parsed.times, parsed.rest = times, writtenTimesPattern.ReplaceAllString(parsed.rest, "")
			if countLetters(parsed.rest) == 0 && len(times) > 1 {
				parsed.rest = ""
			}
		}
		parsed.rest = strings.Trim(parsed.rest, " :-|")
	}
	return parsed
}

// readEntries returns the lessons written in a cell: usually one, several when weeks or groups
// share the cell or a border is missing, none when it holds no writing of note.
func readEntries(lines []line, matcher *subject.Matcher) []entry {
	var phrases []phrase
	for _, written := range lines {
		phrases = append(phrases, splitAlternatives(parsePhrase(written), matcher)...)
	}
	spans := findSubjectSpans(phrases, matcher)
	if len(spans) == 0 {
		spans = findUnknownSubject(phrases, matcher)
	}
	entries := make([]entry, len(spans))
	for index, span := range spans {
		entries[index].subject = span.match
	}
	for index, current := range phrases {
		if len(spans) > 0 {
			owner := findOwner(spans, phrases, index)
			entries[owner].addPhrase(current, index >= spans[owner].first && index < spans[owner].end, matcher)
		}
	}
	return entries
}

// splitAlternatives cuts "Anglais / Espagnol" or "SVT (A) / Techno (B)" into one phrase a subject.
func splitAlternatives(whole phrase, matcher *subject.Matcher) []phrase {
	var parts []phrase
	var names []string
	for text := range strings.SplitSeq(strings.ReplaceAll(whole.Text, " ou ", "/"), "/") {
		part := whole.line
		part.Reading.Text, part.Handwriting = text, nil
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

// findSubjectSpans returns the known subjects of a cell. A subject right under another one is that
// lesson's room ("Techno 2") or teacher, unless each has its own week or group.
func findSubjectSpans(phrases []phrase, matcher *subject.Matcher) []subjectSpan {
	var spans []subjectSpan
	isFirstText := true
	for index := 0; index < len(phrases); index++ {
		span := matchSubjectAt(phrases, index, matcher)
		if span.match.Score == 0 && startsWeekAlternative(phrases, index) {
			span.match = describeUnknownSubject(phrases[index].rest, phrases[index].line, matcher)
		}
		isAccepted := startsWeekAlternative(phrases, index) || span.match.Score >= minLaterSubjectScore || isFirstText && span.match.Score > 0
		if isAccepted && (len(spans) == 0 || startsAnotherLesson(phrases, spans[len(spans)-1], index)) {
			spans, index = append(spans, span), span.end-1
		}
		isFirstText = isFirstText && countLetters(phrases[index].rest) < minUnknownLength && len(spans) == 0
	}
	return spans
}

// startsWeekAlternative reports whether a phrase is one of "Sem. A : Latin" and "Sem. B : Grec".
func startsWeekAlternative(phrases []phrase, index int) bool {
	isMarkedSubject := func(candidate phrase) bool {
		return candidate.week != "" && countLetters(candidate.rest) >= minUnknownLength &&
			parseRoom(candidate.rest) == "" && !teacherPattern.MatchString(candidate.rest)
	}
	return isMarkedSubject(phrases[index]) && slices.ContainsFunc(phrases, func(other phrase) bool {
		return isMarkedSubject(other) && other.week != phrases[index].week
	})
}

func startsAnotherLesson(phrases []phrase, previous subjectSpan, index int) bool {
	current, above := phrases[index], phrases[index-1]
	isApart := current.Bounds.Min.Y-above.Bounds.Max.Y > min(current.Bounds.Dy(), above.Bounds.Dy())
	isBeside := isOnSameRow(current.Bounds.Inset(current.Bounds.Dy()/3), phrases[previous.first].Bounds)
	isMarked := func(candidate phrase) bool { return candidate.week != "" || len(candidate.times) > 0 }
	hasOwnMark := slices.ContainsFunc(phrases[:index], isMarked) && slices.ContainsFunc(phrases[previous.end:], isMarked) &&
		len(slices.DeleteFunc(slices.Clone(phrases), func(other phrase) bool { return !isMarked(other) })) > 1
	return isApart || isBeside || hasOwnMark || current.hasGroup
}

// matchSubjectAt returns the best subject that starts at a phrase, with a score of 0 if none does.
func matchSubjectAt(phrases []phrase, first int, matcher *subject.Matcher) subjectSpan {
	best := subjectSpan{first: first, end: first + 1}
	text, bestRank := "", 0.0
	for index := first; index < min(first+maxSubjectLineCount, len(phrases)) && countLetters(phrases[index].rest) > 0; index++ {
		if index > first && (parseRoom(phrases[index].rest) != "" || startsWeekAlternative(phrases, index)) {
			break
		}
		text += " " + phrases[index].rest
		match, isKnown := matcher.MatchWhole(text)
		if rank := match.Score + wrapBonus*float64(index-first); isKnown && rank > bestRank {
			best.match, best.end, bestRank = match, index+1, rank
		}
	}
	if match, rest, isFound := matcher.MatchPrefix(phrases[first].rest); isFound && match.Score > best.match.Score+wrapBonus &&
		(parseRoom(rest) != "" || teacherPattern.MatchString(rest)) {
		best.match, best.end = match, first+1
	}
	if best.end == first+1 || best.match.Score < minLaterSubjectScore {
		if revised := reviseSubject(best.match, phrases[first], matcher); revised.Name != best.match.Name {
			best.match, best.end = revised, first+1
		} else {
			best.match = revised
		}
	}
	return best
}

// findUnknownSubject takes the first line that is neither a room nor a mark as the subject.
func findUnknownSubject(phrases []phrase, matcher *subject.Matcher) []subjectSpan {
	for index, candidate := range phrases {
		isUnreadWord := candidate.Text == "" && !candidate.IsCornerMark && candidate.Bounds.Dx() > 2*candidate.Bounds.Dy()
		if !isUnreadWord && (countLetters(candidate.rest) < minUnknownLength || parseRoom(candidate.rest) != "") {
			continue
		}
		span := subjectSpan{first: index, end: index + 1}
		text := candidate.rest
		if next := index + 1; next+1 < len(phrases) && continuesSubject(phrases[next], phrases[next+1]) {
			text, span.end = text+" "+phrases[next].rest, next+1
		}
		span.match = describeUnknownSubject(text, candidate.line, matcher)
		return []subjectSpan{span}
	}
	return nil
}

// continuesSubject reports whether a phrase is the second line of a subject, given what follows it.
func continuesSubject(candidate, next phrase) bool {
	return candidate.rest != "" && !teacherPattern.MatchString(candidate.rest) && parseRoom(candidate.rest) == "" &&
		teacherPattern.MatchString(next.rest)
}

func describeUnknownSubject(text string, written line, matcher *subject.Matcher) subject.Match {
	if match, isKnown := matcher.Match(text); isKnown {
		match.Score = min(match.Score, guessedConfidence)
		return match
	}
	match := subject.Match{IsLesson: true, Score: min(written.Confidence, guessedConfidence)}
	if !teacherPattern.MatchString(text) {
		match.Name = subject.FormatUnknown(text)
		if written.Confidence >= minUnknownConfidence && !written.IsHandwritten && countLetters(text) > 3 {
			match.Score = unknownConfidence
		}
	}
	return match
}

// findOwner returns the index of the span that a phrase belongs to: the nearest subject above it,
// or the one just below for the times and week that introduce a lesson.
func findOwner(spans []subjectSpan, phrases []phrase, phraseIndex int) int {
	owner, minCost := 0, math.MaxInt
	centre := findCentre(phrases[phraseIndex].Bounds)
	isHeading := len(phrases[0].times) > 0 || phrases[0].week != ""
	isHeading = isHeading && phrases[0].rest == "" && phrases[phraseIndex].rest == ""
	for index, span := range spans {
		if phraseIndex >= span.first && phraseIndex < span.end {
			return index
		}
		subjectBounds := phrases[span.first].Bounds
		cost := computeDistance(centre.Y, findCentre(subjectBounds).Y) + 2*max(subjectBounds.Min.X-centre.X, centre.X-subjectBounds.Max.X, 0)
		if isExpectedSide := (span.first > phraseIndex) == isHeading; isExpectedSide && cost < minCost {
			owner, minCost = index, cost
		}
	}
	return owner
}

func (e *entry) addPhrase(added phrase, isSubject bool, matcher *subject.Matcher) {
	e.area = e.area.Union(added.area)
	e.times = append(e.times, added.times...)
	e.isHandwritten = e.isHandwritten || isSubject && added.IsHandwritten
	e.hasGroup = e.hasGroup || added.hasGroup
	e.hasUnreadMark = e.hasUnreadMark || added.IsCornerMark && added.week == ""
	e.isCanceled = e.isCanceled || added.isCanceled || isSubject && added.IsStruckThrough
	if added.week != "" && (e.week == "" || !added.IsCornerMark) {
		e.week = added.week
	}
	roomText := added.rest
	if _, rest, isFound := matcher.MatchPrefix(added.rest); isSubject && (isFound || e.subject.Name != "") {
		roomText = rest
	}
	if room := parseRoom(roomText); room != "" {
		e.room = room
	} else if teacherPattern.MatchString(roomText) {
		e.teacher = strings.Join(frenchtext.FoldWords(roomText), " ")
	} else if !isSubject && added.rest != "" && added.Bounds.Dx() < 2*added.Bounds.Dy() {
		e.hasUnreadMark = true
	}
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

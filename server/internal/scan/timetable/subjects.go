package timetable

import (
	"slices"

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
	// minLegibleConfidence is the reading confidence under which text is not worth showing.
	minLegibleConfidence = 0.35
	unknownConfidence    = 0.65
	minSureUnknownLength = 4
	minUnknownLength     = 2
)

// subjectSpan is a subject and the phrases, from first to before end, that spell it.
type subjectSpan struct {
	match      subject.Match
	first, end int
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
		isAccepted := startsWeekAlternative(phrases, index) ||
			span.match.Score >= minLaterSubjectScore || isFirstText && span.match.Score > 0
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
	markCount := len(slices.DeleteFunc(slices.Clone(phrases), func(other phrase) bool { return !isMarked(other) }))
	hasOwnMark := markCount > 1 && slices.ContainsFunc(phrases[:index], isMarked) && slices.ContainsFunc(phrases[previous.end:], isMarked)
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
		if !mayBeSubject(candidate) {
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

// mayBeSubject reports whether a phrase holds words, or has the shape of a word that was not read.
func mayBeSubject(candidate phrase) bool {
	width, height := candidate.Bounds.Dx(), candidate.Bounds.Dy()
	isWordShaped := width > 2*height || width > height && !candidate.isSmall()
	isMark := candidate.IsCornerMark || candidate.rest == "" && candidate.Text != ""
	return !isMark && parseRoom(candidate.rest) == "" && (countLetters(candidate.rest) >= minUnknownLength || isWordShaped)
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
	if !teacherPattern.MatchString(text) && countLetters(text) >= minUnknownLength && written.Confidence >= minLegibleConfidence {
		match.Name = subject.FormatUnknown(text)
		if written.Confidence >= minUnknownConfidence && (written.isSmall() || !written.IsHandwritten) &&
			countLetters(text) >= minSureUnknownLength {
			match.Score = unknownConfidence
		}
	}
	return match
}

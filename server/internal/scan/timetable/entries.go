package timetable

import (
	"image"
	"math"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/subject"
)

// minSureWeekConfidence is the confidence under which a small week mark must fit its position.
const minSureWeekConfidence = 0.7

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
	hasUnreadMark  bool
	isWeekDoubtful bool
	isWeekInCorner bool
	// hasUnreadText is true when a line is neither the subject, the teacher, the room nor a mark.
	hasUnreadText bool
	hasGroup      bool
	isCanceled    bool
}

// readEntries returns the lessons written in a cell: usually one, several when weeks or groups
// share the cell or a border is missing, none when it holds no writing of note.
func readEntries(lines []line, matcher *subject.Matcher) []entry {
	var phrases []phrase
	for _, written := range lines {
		phrases = append(phrases, splitAlternatives(parsePhrase(written), matcher)...)
	}
	if len(phrases) == 1 && phrases[0].isDoubtfulWeek() {
		// Alone in its cell, it is what is left of a subject and not a week.
		phrases[0].week, phrases[0].rest = "", phrases[0].Text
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
	e.hasGroup = e.hasGroup || added.hasGroup
	e.hasUnreadMark = e.hasUnreadMark || added.IsCornerMark && added.week == ""
	e.isCanceled = e.isCanceled || added.isCanceled || isSubject && added.IsStruckThrough
	if added.week != "" && (e.week == "" || e.isWeekInCorner) {
		e.week = added.week
		e.isWeekDoubtful = added.isSmall() && added.Confidence < minSureWeekConfidence
		e.isWeekInCorner = added.IsCornerMark
	}
	roomText := added.rest
	if _, rest, isFound := matcher.MatchPrefix(added.rest); isSubject && (isFound || e.subject.Name != "") {
		roomText = rest
	}
	if room := parseRoom(roomText); room != "" {
		e.room = room
	} else if teacherPattern.MatchString(roomText) {
		e.teacher = strings.Join(frenchtext.FoldWords(roomText), " ")
	} else if !isSubject && !added.IsCornerMark && !added.hasGroup && (added.rest != "" || added.Text == "") {
		e.hasUnreadText = true
		e.hasUnreadMark = e.hasUnreadMark || added.Bounds.Dx() < 2*added.Bounds.Dy() && !added.isSmall()
	}
}

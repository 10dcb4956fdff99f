package timetable

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/subject"
)

const (
	// unexpectedPenalty decides between SVT and SNT by the subjects that the student takes.
	unexpectedPenalty = 3.0
	// minChoiceProbability is the probability under which the best candidate is not even proposed.
	minChoiceProbability   = 0.2
	minSureProbability     = 0.6
	minSureMarkProbability = 0.9
)

var leadingRoomPattern = regexp.MustCompile(`^\d{2,3}`)

// chooseValue is ocr.ChooseValue for a whole line, whichever recogniser's reading was kept.
func chooseValue[Value comparable](written line, choices []ocr.Choice[Value]) (best Value, probability float64) {
	if written.Handwriting == nil || written.Handwriting.Text == "" {
		return best, 0
	}
	wholeLine := []ocr.Word{{Text: strings.Join(frenchtext.FoldWords(written.Handwriting.Text), "")}}
	return ocr.ChooseValue(ocr.Reading{Words: wholeLine, Handwriting: written.Handwriting}, wholeLine, choices)
}

func readHandwrittenWeekday(header line) (time.Weekday, bool) {
	var choices []ocr.Choice[time.Weekday]
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		choices = append(choices, ocr.Choice[time.Weekday]{Value: weekday, Text: frenchtext.FormatWeekday(weekday)})
	}
	weekday, probability := chooseValue(header, choices)
	return weekday, probability >= minSureProbability
}

// reviseSubject weighs the subject matched in a line's text against the recogniser's choice among
// the known spellings. Two readers that agree are sure, and two that disagree are not.
func reviseSubject(fromText subject.Match, written phrase, matcher *subject.Matcher) subject.Match {
	const minReliableLength = 4
	isReliableText := fromText.Score >= minLaterSubjectScore && countLetters(written.rest) >= minReliableLength &&
		(written.isSmall() || fromText.Score == 1 || countLetters(written.rest) > minReliableLength)
	isOtherField := parseRoom(written.rest) != "" && written.Confidence >= minSureProbability || written.rest == "" && written.Text != ""
	if written.Handwriting == nil || written.IsCornerMark || isReliableText && !written.IsHandwritten || isOtherField {
		return fromText
	}
	var choices []ocr.Choice[subject.Match]
	for _, spelling := range matcher.ListSpellings() {
		listed := ocr.Choice[subject.Match]{Value: spelling.Match, Text: spelling.Text}
		if !spelling.IsExpected {
			listed.Penalty = unexpectedPenalty
		}
		choices = append(choices, listed)
		if written.week != "" {
			listed.Text += written.week
			choices = append(choices, listed)
		}
	}
	chosen, probability := chooseValue(written.line, choices)
	switch {
	case !chosen.IsLesson && probability < minSureProbability:
		return fromText // A guess must not remove the row.
	case chosen.Name == fromText.Name && written.IsHandwritten && !isReliableText:
		chosen.Score = probability
	case chosen.Name == fromText.Name:
		chosen.Score = max(probability, fromText.Score)
	case fromText.Name == "" && probability >= minChoiceProbability && !written.isSmall():
		chosen.Score = probability
	case probability >= max(fromText.Score/2, minChoiceProbability) && !isReliableText:
		if probability < fromText.Score*written.Confidence || written.isSmall() && fromText.Name != "" {
			chosen = fromText
		}
		chosen.Score = min(probability, guessedConfidence)
	default:
		return fromText
	}
	return chosen
}

// readHandwrittenWeek reads a short line as "(A)" or "sem. B", alone or after a room number.
func readHandwrittenWeek(written line) (week, room string, isMark bool) {
	const minWordMarkLength, maxMarkLength = 4, 10
	if written.Handwriting == nil || len(written.Handwriting.Text) > maxMarkLength {
		return "", "", false
	}
	room = leadingRoomPattern.FindString(written.Handwriting.Text)
	var choices []ocr.Choice[string]
	prefixes := []string{"sem", "semaine"}
	hasBracket := strings.ContainsAny(written.Text+written.Handwriting.Text, "()")
	if hasBracket {
		prefixes = append(prefixes, room)
	}
	for _, prefix := range prefixes {
		choices = append(choices, ocr.Choice[string]{Value: weekA, Text: prefix + weekA}, ocr.Choice[string]{Value: weekB, Text: prefix + weekB})
	}
	week, probability := chooseValue(written, choices)
	isWordMark := countLetters(written.Handwriting.Text) >= minWordMarkLength && probability >= minSureMarkProbability
	return week, room, probability >= minSureProbability && hasBracket || isWordMark
}

// readTimeLabel returns the times of a label of the time axis. A doubtful label is chosen among the
// times of a school day.
func readTimeLabel(label line) []clockTime {
	const maxLabelLength = 16
	times := parseTimeLabel(label.Text)
	if label.Handwriting == nil || label.Handwriting.Text == "" || len(label.Handwriting.Text) > maxLabelLength {
		return times
	}
	choices := listTimeChoices(times, parseTimeLabel(label.Handwriting.Text))
	chosen, probability := chooseValue(label, choices)
	isPrintReliable := !label.IsHandwritten && label.Confidence >= minLegibleConfidence && len(times) > 0
	if probability < minSureProbability || isPrintReliable && len(times) >= len(chosen.listTimes()) && times[0]%timeStep == 0 {
		return times
	}
	return chosen.listTimes()
}

// period is a time label's value. Its end is noTime for a single time.
type period struct {
	start, end clockTime
}

func (p period) listTimes() []clockTime {
	if p.end == noTime {
		return []clockTime{p.start}
	}
	return []clockTime{p.start, p.end}
}

// listTimeChoices returns every round time, and the periods that start or end at a time read.
func listTimeChoices(readings ...[]clockTime) []ocr.Choice[period] {
	const firstTime, lastTime = 7*minutesPerHour + 30, 19 * minutesPerHour
	durations := []clockTime{50, 55, 60, 90, 120}
	var periods []period
	for time := clockTime(firstTime); time <= lastTime; time += timeStep {
		periods = append(periods, period{start: time})
		if time%(minutesPerHour/2) == 0 {
			periods = append(periods, period{time, time + minutesPerHour})
		}
	}
	for _, times := range readings {
		if len(times) > 1 && times[0] < times[1] {
			periods = append(periods, period{times[0], times[1]})
		}
		for _, time := range times {
			for _, duration := range durations {
				periods = append(periods, period{time, time + duration}, period{time - duration, time})
			}
		}
	}
	var choices []ocr.Choice[period]
	for _, listed := range periods {
		for _, text := range spellTimes(listed.listTimes()) {
			choices = append(choices, ocr.Choice[period]{Value: listed, Text: text})
		}
	}
	return choices
}

// spellTimes returns the usual ways to write times, without the punctuation that scoring ignores.
func spellTimes(times []clockTime) []string {
	formats := []string{"%dh%02d", "%02dh%02d", "%02d%02d", "%d%02d"}
	spellings := make([]string, len(formats)+1)
	for _, time := range times {
		for index, format := range formats {
			spellings[index] += fmt.Sprintf(format, time/minutesPerHour, time%minutesPerHour)
		}
		spellings[len(formats)] += strings.TrimSuffix(fmt.Sprintf(formats[0], time/minutesPerHour, time%minutesPerHour), "00")
	}
	slices.Sort(spellings)
	return slices.Compact(spellings)
}

package timetable

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/subject"
)

// The recogniser scores a candidate as a log-likelihood relative to its own free reading.
const (
	// A line is taken for something outside the list once every candidate scores below
	// -(unlistedPenalty + unlistedPenaltyPerLetter × letters).
	unlistedPenalty          = 5.0
	unlistedPenaltyPerLetter = 1.0
	// scoreTemperature softens the recogniser's scores, which are overconfident on unseen hands.
	scoreTemperature = 1.5
	// unexpectedPenalty decides between SVT and SNT by the subjects that the student takes.
	unexpectedPenalty = 3.0
	// minChoiceProbability is the probability under which the best candidate is not even proposed.
	minChoiceProbability   = 0.2
	minSureProbability     = 0.6
	minSureMarkProbability = 0.9
)

var leadingRoomPattern = regexp.MustCompile(`^\d{2,3}`)

// choice is one value of a closed list, and a way to write it.
type choice[Value comparable] struct {
	value Value
	text  string
	// penalty lowers the score of a value that is unlikely whatever the writing.
	penalty float64
}

// chooseValue returns the value that a handwritten line most probably shows, with that probability.
// The probability is 0 for a line that was read as print.
func chooseValue[Value comparable](written line, choices []choice[Value]) (best Value, probability float64) {
	if written.Handwriting == nil || written.Handwriting.Text == "" {
		return best, 0
	}
	weights := map[Value]float64{}
	letterCount := len(strings.Join(frenchtext.FoldWords(written.Handwriting.Text), ""))
	total := math.Exp(-(unlistedPenalty + unlistedPenaltyPerLetter*float64(letterCount)) / scoreTemperature)
	bestWeight := 0.0
	for _, candidate := range choices {
		weight := math.Exp((written.Handwriting.ScoreText(candidate.text) - candidate.penalty) / scoreTemperature)
		total += max(weight-weights[candidate.value], 0)
		weights[candidate.value] = max(weight, weights[candidate.value])
		if weight > bestWeight {
			best, bestWeight = candidate.value, weight
		}
	}
	return best, bestWeight / total
}

func readHandwrittenWeekday(header line) (time.Weekday, bool) {
	var choices []choice[time.Weekday]
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		choices = append(choices, choice[time.Weekday]{value: weekday, text: frenchtext.FormatWeekday(weekday)})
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
	var choices []choice[subject.Match]
	for _, spelling := range matcher.ListSpellings() {
		listed := choice[subject.Match]{value: spelling.Match, text: spelling.Text}
		if !spelling.IsExpected {
			listed.penalty = unexpectedPenalty
		}
		choices = append(choices, listed)
		if written.week != "" {
			listed.text += written.week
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
	var choices []choice[string]
	prefixes := []string{"sem", "semaine"}
	hasBracket := strings.ContainsAny(written.Text+written.Handwriting.Text, "()")
	if hasBracket {
		prefixes = append(prefixes, room)
	}
	for _, prefix := range prefixes {
		choices = append(choices, choice[string]{value: weekA, text: prefix + weekA}, choice[string]{value: weekB, text: prefix + weekB})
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
func listTimeChoices(readings ...[]clockTime) []choice[period] {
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
	var choices []choice[period]
	for _, listed := range periods {
		for _, text := range spellTimes(listed.listTimes()) {
			choices = append(choices, choice[period]{value: listed, text: text})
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

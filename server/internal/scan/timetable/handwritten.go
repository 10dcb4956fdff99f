package timetable

import (
	"math"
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
	// minChoiceProbability is the probability under which the best candidate is not even proposed.
	minChoiceProbability = 0.1
	minSureProbability   = 0.6
)

// choice is one value of a closed list, and a way to write it.
type choice[Value comparable] struct {
	value Value
	text  string
}

// chooseValue returns the value that a handwritten line most probably shows, with that probability.
// The probability is 0 for a line that was read as print.
func chooseValue[Value comparable](written line, choices []choice[Value]) (best Value, probability float64) {
	if written.Handwriting == nil {
		return best, 0
	}
	weights := map[Value]float64{}
	letterCount := len(strings.Join(frenchtext.FoldWords(written.Text), ""))
	total := math.Exp(-(unlistedPenalty + unlistedPenaltyPerLetter*float64(letterCount)) / scoreTemperature)
	bestWeight := 0.0
	for _, candidate := range choices {
		weight := math.Exp(written.Handwriting.ScoreText(candidate.text) / scoreTemperature)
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
		choices = append(choices, choice[time.Weekday]{weekday, frenchtext.FormatWeekday(weekday)})
	}
	weekday, probability := chooseValue(header, choices)
	return weekday, probability >= minSureProbability
}

// readHandwrittenSubject chooses among the known spellings, followed by the phrase's week or room.
func readHandwrittenSubject(written phrase, matcher *subject.Matcher) (subject.Match, bool) {
	if written.Handwriting == nil || written.rest == "" {
		return subject.Match{}, false
	}
	var choices []choice[subject.Match]
	for _, spelling := range matcher.ListSpellings() {
		choices = append(choices, choice[subject.Match]{spelling.Match, spelling.Text})
		if written.week != "" {
			choices = append(choices, choice[subject.Match]{spelling.Match, spelling.Text + written.week})
		}
	}
	match, probability := chooseValue(written.line, choices)
	match.Score = probability
	return match, probability >= minChoiceProbability
}

// cutHandwrittenWeek is cutWeek for a line that holds a misread week mark and nothing else.
func cutHandwrittenWeek(written line) (week, rest string) {
	return "", written.Text
}

// readTimeLabel returns the times of a label of the time axis.
func readTimeLabel(label line) []clockTime {
	return parseTimeLabel(label.Text)
}

package homework

import (
	"fmt"
	"slices"
	"time"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
)

const (
	// A handwritten heading is compared with the dates of this range around today.
	headingPastDays   = 14
	headingFutureDays = 45
	// headingPenaltyPerDay favours near dates, as a natural logarithm.
	headingPenaltyPerDay  = 0.03
	maxHeadingWordCount   = 6
	minHeadingProbability = 0.4
	// minHeadingScore is the log-likelihood under which the ink is not that date, whatever the others.
	minHeadingScore = -12
)

// correctHeading reads a handwritten heading again as a whole date. The weekday, the number and the
// month then check each other, and a misread digit alone no longer decides.
func correctHeading(fragment ocr.Fragment, today time.Time) ocr.Fragment {
	if fragment.Handwriting == nil || len(fragment.Words) > maxHeadingWordCount || !mayBeHeading(fragment, today) {
		return fragment
	}
	choices := listHeadingChoices(today)
	date, probability := ocr.ChooseValue(fragment.Reading, fragment.Words, choices)
	if probability < minHeadingProbability {
		return fragment
	}
	text, bestScore := "", float64(minHeadingScore)
	for _, choice := range slices.DeleteFunc(choices, func(choice ocr.Choice[time.Time]) bool { return !choice.Value.Equal(date) }) {
		if score := fragment.ScoreWords(choice.Text, fragment.Words); score > bestScore {
			text, bestScore = choice.Text, score
		}
	}
	if text == "" {
		return fragment
	}
	fragment.Reading = ocr.NewReading([]ocr.Word{{Text: text, Confidence: probability, Right: fragment.Bounds.Dx()}}, fragment.IsHandwritten)
	return fragment
}

// mayBeHeading reports whether a fragment starts like a date, and is not a sure one without digits,
// such as "pour jeudi", or a printed one whose parts already agree.
func mayBeHeading(fragment ocr.Fragment, today time.Time) bool {
	const minOpeningScore = -8
	parsed, isHeading := parseHeading(fragment.Text)
	isPrintedInFull := !fragment.IsHandwritten && parsed.date.hasWeekday && !(calendar{today: today}).resolve(parsed.date, "").isGuessed
	if isHeading && parsed.rest == "" && ((parsed.date.day == 0 && fragment.Confidence >= maxDoubtfulConfidence) || isPrintedInFull) {
		return false
	}
	if (len(fragment.Words) < 2 && !isHeading) || hasTaskWord(fragment.Text) || parsed.date.relative != notRelative {
		return false
	}
	openings := []string{"pour"}
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		openings = append(openings, frenchtext.FormatWeekday(weekday))
	}
	return isHeading || slices.ContainsFunc(openings, func(opening string) bool {
		return fragment.ScoreWords(opening, fragment.Words[:1]) > minOpeningScore
	})
}

func listHeadingChoices(today time.Time) []ocr.Choice[time.Time] {
	var choices []ocr.Choice[time.Time]
	for offset := -headingPastDays; offset <= headingFutureDays; offset++ {
		date := today.AddDate(0, 0, offset)
		weekday, day := frenchtext.FormatWeekday(date.Weekday()), fmt.Sprint(date.Day())
		if offset > 0 && offset <= daysPerWeek {
			choices = append(choices, ocr.Choice[time.Time]{Value: date, Text: weekday}, ocr.Choice[time.Time]{Value: date, Text: "pour " + weekday})
		}
		for _, written := range []string{day, day + " " + monthNames[date.Month()-1], date.Format("02/01"), date.Format("2/01")} {
			for _, opening := range []string{weekday, "pour " + weekday, "pour le " + weekday, "pour le"} {
				penalty := headingPenaltyPerDay * float64(max(offset, -3*offset))
				choices = append(choices, ocr.Choice[time.Time]{Value: date, Text: opening + " " + written, Penalty: penalty})
			}
		}
	}
	return choices
}

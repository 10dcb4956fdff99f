package homework

import (
	"strings"
	"unicode"

	"buvard/server/internal/ocr"
)

const (
	// guessConfidence is the confidence of a row with a guessed field.
	guessConfidence = 0.5
	// missingConfidence is the confidence of a row with an absent or unreadable field.
	missingConfidence = 0.3
	// checkedDateConfidence is the confidence of a date whose weekday confirms its number.
	checkedDateConfidence = 0.9
)

// measureDateConfidence rates the reading of a heading. A misread number contradicts the weekday,
// which the calendar detects, so a date with both needs no help from the recogniser.
func measureDateConfidence(line textLine, parsed heading) float64 {
	if parsed.date.hasWeekday && parsed.date.day != 0 {
		return checkedDateConfidence
	}
	return measureTextConfidence([]textLine{line}, strings.TrimSuffix(line.text, parsed.rest))
}

// measureTextConfidence rates the words of lines that appear in text. A doubtful number weighs on
// the whole, since no context lets the student guess a page or an exercise.
func measureTextConfidence(lines []textLine, text string) float64 {
	const numberTolerance = 0.15
	var sum, length float64
	lowestNumber := 1.0
	for _, line := range lines {
		for _, word := range line.Words {
			if !isWordOf(word, text) {
				continue
			}
			sum, length = sum+word.Confidence*float64(len(word.Text)), length+float64(len(word.Text))
			if strings.ContainsFunc(word.Text, unicode.IsDigit) {
				lowestNumber = min(lowestNumber, word.Confidence)
			}
		}
	}
	if length == 0 {
		return missingConfidence
	}
	return min(sum/length, lowestNumber+numberTolerance)
}

func isWordOf(word ocr.Word, text string) bool {
	trimmed := strings.Trim(word.Text, separators+".()")
	return trimmed != "" && strings.Contains(text, trimmed)
}

package homework

import (
	"math"
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
)

const (
	// guessConfidence is the confidence of a row with a guessed field.
	guessConfidence = 0.5
	// missingConfidence is the confidence of a row with an absent or unreadable field.
	missingConfidence = 0.3
	// checkedDateConfidence is the confidence of a date whose weekday confirms its number.
	checkedDateConfidence = 0.9

	// A text's confidence exceeds that of its numbers, and of its first word, by these at most.
	numberTolerance  = 0.15
	openingTolerance = 0.1
	// handwritingExponent puts the flag threshold where handwritten titles start to be wrong, at a
	// word confidence of about 0.7.
	handwritingExponent = 1.4
)

// measureDateConfidence rates the reading of a heading. A misread number contradicts the weekday,
// which the calendar detects, so a printed date with both needs no help from the recogniser.
func measureDateConfidence(line textLine, parsed heading) float64 {
	// A number left over after the date is a part of it that could not be read.
	if hasStrayNumber := parsed.date.day == 0 && !hasTaskWord(parsed.rest) && strings.ContainsFunc(parsed.rest, unicode.IsDigit); hasStrayNumber {
		return guessConfidence
	}
	if parsed.date.hasWeekday && parsed.date.day != 0 && !line.IsHandwritten {
		return checkedDateConfidence
	}
	return measureTextConfidence([]textLine{line}, strings.TrimSuffix(line.text, parsed.rest))
}

// measureTextConfidence rates the words of lines that appear in text. A doubtful number weighs on
// the whole, since no context lets the student guess a page or an exercise. So does a doubtful
// first word, which decides between homework and a test.
func measureTextConfidence(lines []textLine, text string) float64 {
	var sum, length float64
	ceiling := 1.0
	for _, line := range lines {
		for _, word := range line.Words {
			if !isWordOf(word, text) {
				continue
			}
			if strings.ContainsFunc(word.Text, unicode.IsDigit) {
				ceiling = min(ceiling, word.Confidence+numberTolerance)
			} else if length == 0 && line.IsHandwritten && !hasTaskWord(word.Text) {
				ceiling = min(ceiling, word.Confidence+openingTolerance)
			}
			confidence := word.Confidence
			if line.IsHandwritten {
				confidence = math.Pow(confidence, handwritingExponent)
			}
			sum, length = sum+confidence*float64(len(word.Text)), length+float64(len(word.Text))
		}
	}
	if length == 0 {
		return missingConfidence
	}
	return min(sum/length, ceiling)
}

func isWordOf(word ocr.Word, text string) bool {
	key := strings.Join(frenchtext.FoldWords(word.Text), " ")
	return key != "" && strings.Contains(" "+strings.Join(frenchtext.FoldWords(text), " ")+" ", " "+key+" ")
}

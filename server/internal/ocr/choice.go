package ocr

import (
	"math"
	"unicode/utf8"
)

const (
	// Words are taken for something outside the list once every choice has a log-likelihood under
	// -(unlistedPenalty + unlistedPenaltyPerLetter × letters).
	unlistedPenalty          = 5.0
	unlistedPenaltyPerLetter = 1.0
	// scoreTemperature softens the recogniser's scores, which are overconfident on unseen hands.
	scoreTemperature = 1.5
)

// Choice is one value of a closed list, and one way to write it.
type Choice[Value comparable] struct {
	Value Value
	Text  string
	// Penalty is how much less likely the choice is before looking, as a natural logarithm.
	Penalty float64
}

// ChooseValue returns the value that words, a run of reading.Words, most probably show, with that
// probability. The probability is 0 when the handwriting recogniser did not read the line.
func ChooseValue[Value comparable](reading Reading, words []Word, choices []Choice[Value]) (best Value, probability float64) {
	if reading.Handwriting == nil || len(words) == 0 {
		return best, 0
	}
	letterCount := 0
	for _, word := range words {
		letterCount += utf8.RuneCountInString(word.Text)
	}
	total := math.Exp(-(unlistedPenalty + unlistedPenaltyPerLetter*float64(letterCount)) / scoreTemperature)
	weights := map[Value]float64{}
	bestWeight := 0.0
	for _, choice := range choices {
		weight := math.Exp((reading.ScoreWords(choice.Text, words) - choice.Penalty) / scoreTemperature)
		total += max(weight-weights[choice.Value], 0)
		weights[choice.Value] = max(weight, weights[choice.Value])
		if weight > bestWeight {
			best, bestWeight = choice.Value, weight
		}
	}
	return best, bestWeight / total
}

// ScoreWords returns the log-likelihood, at most 0, that a run of reading.Words shows text.
// reading.Handwriting must not be nil, and its crop must start at column 0.
func (reading Reading) ScoreWords(text string, words []Word) float64 {
	// A letter that the reading missed lies just outside its word, so take half of each gap too.
	left, right := math.MinInt32, math.MaxInt32
	first, last := words[0], words[len(words)-1]
	for _, other := range reading.Words {
		if other.Left < first.Left {
			left = (other.Right + first.Left) / 2
		} else if other.Left > last.Left {
			right = min(right, (last.Right+other.Left)/2)
		}
	}
	return reading.Handwriting.ScoreSpan(text, left, right)
}

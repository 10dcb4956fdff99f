package handwriting

import (
	"math"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Coefficients of a logistic regression of "the word is right", fitted on the validation lines.
const (
	confidenceIntercept = -0.15
	posteriorWeight     = 0.6
	unknownWordWeight   = -1.7
	digitWeight         = -1.5
)

// minRivalShare keeps the log-odds of the posterior finite.
const minRivalShare = 1e-4

// wordEvidence holds the features of the regression.
type wordEvidence struct {
	// posteriorLogOdds compares the word with the other readings of its frames.
	posteriorLogOdds float64
	hasDigit         bool
	isKnown          bool
}

// measureEvidence decodes the frames of one word alone, so that the whole beam holds its rivals.
func (r *Recognizer) measureEvidence(frames [][]float64, classIndices []int) wordEvidence {
	key := r.alphabet.foldText(classIndices)
	var matching, total float64
	for _, reading := range searchReadings(frames, r.alphabet, r.model) {
		total += reading.getProbability()
		if r.alphabet.foldText(reading.listClasses()) == key {
			matching += reading.getProbability()
		}
	}
	posterior := min(max(matching/total, minRivalShare), 1-minRivalShare)
	return wordEvidence{
		posteriorLogOdds: math.Log(posterior / (1 - posterior)),
		hasDigit:         strings.ContainsFunc(key, unicode.IsDigit),
		isKnown:          r.model.containsWords(r.alphabet.formatText(classIndices)),
	}
}

func (e wordEvidence) computeConfidence() float64 {
	logOdds := confidenceIntercept + posteriorWeight*e.posteriorLogOdds
	if e.hasDigit {
		logOdds += digitWeight
	} else if !e.isKnown {
		logOdds += unknownWordWeight
	}
	return 1 / (1 + math.Exp(-logOdds))
}

// averageConfidence weights each word by its length.
func averageConfidence(words []Word) float64 {
	sum, characterCount := 0.0, 0
	for _, word := range words {
		length := utf8.RuneCountInString(word.Text)
		sum += word.Confidence * float64(length)
		characterCount += length
	}
	return sum / float64(max(characterCount, 1))
}

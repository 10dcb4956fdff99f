package ocr

import (
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/handwriting"
)

const (
	// Tesseract's reading stands alone when it reaches both of these confidences.
	certainLineConfidence = 0.93
	certainWordConfidence = 0.85
	// minCertainLength excludes subjects and dates, where one character changes the meaning.
	minCertainLength = 18
	// printConfidence is the confidence that Tesseract seldom reaches on handwriting.
	printConfidence = 0.75
	// scriptMargin is the lead in confidence that handwriting is granted over a reading under
	// printConfidence, and that print is granted on a page with no clear handwriting.
	scriptMargin = 0.2
	// minSymbolScore is the log-likelihood that keeps a printed "/3" from becoming "13".
	minSymbolScore = -7
	// clearEvidence is the sum of weighHandwriting from which a page has handwriting.
	clearEvidence = 2
	// minAgreementScore is the log-likelihood from which both recognisers read the same text.
	minAgreementScore = -1
)

func isCertain(printed Reading) bool {
	return len(printed.Text) >= minCertainLength && printed.Confidence >= certainLineConfidence &&
		!slices.ContainsFunc(printed.Words, func(word Word) bool { return word.Confidence < certainWordConfidence })
}

// weighHandwriting rates one line as evidence that its page has handwriting. The handwriting
// recogniser must read it well, and as something else than Tesseract does.
func weighHandwriting(printed Reading, result *handwriting.Result) int {
	const minLength, minLead, maxScore = 5, 0.15, -3
	switch {
	case len(result.Text) < minLength || result.ScoreText(printed.Text) > maxScore:
		return 0
	case printed.Confidence < printConfidence && result.Confidence >= max(printed.Confidence+minLead, printConfidence-minLead):
		return clearEvidence
	case result.Confidence > max(printed.Confidence, certainWordConfidence):
		return 1
	}
	return 0
}

// chooseReading returns the more credible of two readings of one crop. cropLeft is the first column
// of the crop, from which Word.Left counts.
func chooseReading(printed Reading, result *handwriting.Result, cropLeft int, pageHasHandwriting bool) Reading {
	if len(result.Words) == 0 {
		return printed
	}
	words := make([]Word, len(result.Words))
	for index, word := range result.Words {
		words[index] = Word{Text: word.Text, Confidence: word.Confidence, Left: word.Left - cropLeft, Right: word.Right - cropLeft}
	}
	written := NewReading(words, true)
	looksPrinted := printed.Confidence >= printConfidence
	advantage := 0.0
	if !looksPrinted {
		advantage += scriptMargin
	}
	if !pageHasHandwriting {
		advantage -= scriptMargin
	}
	chosen := mergeWords(printed, written)
	score := result.ScoreText(printed.Text)
	isSameText := looksPrinted && score >= minAgreementScore
	isMark := strings.HasPrefix(printed.Text, "/") && score >= minSymbolScore
	if !isSameText && !isMark && written.Confidence+advantage > printed.Confidence {
		chosen = written
	}
	chosen.Handwriting = result
	return chosen
}

// mergeWords returns the printed reading, with each word confirmed by the handwriting recogniser's
// word at the same place, or replaced by it when that one is all but certain.
func mergeWords(printed, written Reading) Reading {
	const minReplacementConfidence = 0.97
	words := slices.Clone(printed.Words)
	for index := range words {
		// Tesseract's word boxes can be off by a letter, which matters to ScoreWords.
		if len(written.Words) == len(words) {
			words[index].Left, words[index].Right = written.Words[index].Left, written.Words[index].Right
		}
		word := words[index]
		otherIndex := slices.IndexFunc(written.Words, word.coincidesWith)
		if otherIndex < 0 {
			continue
		}
		other := written.Words[otherIndex]
		if slices.Equal(frenchtext.FoldWords(word.Text), frenchtext.FoldWords(other.Text)) {
			words[index].Confidence = max(word.Confidence, other.Confidence)
		} else if other.Confidence >= minReplacementConfidence && word.Confidence < certainLineConfidence && !hasSymbol(word.Text) {
			words[index].Text = other.Text
		}
	}
	return NewReading(words, false)
}

// hasSymbol reports whether text holds a sign of a mark or a formula, which the handwriting
// recogniser takes for a digit or a letter.
func hasSymbol(text string) bool {
	return strings.ContainsAny(text, "/=<>%°²³×÷[]")
}

// coincidesWith reports whether two words cover mostly the same columns.
func (word Word) coincidesWith(other Word) bool {
	overlap := min(word.Right, other.Right) - max(word.Left, other.Left)
	return 3*overlap > 2*max(word.Right-word.Left, other.Right-other.Left)
}

package handwriting

import (
	"math"
	"unicode"
)

// Tuned on the validation lines. Scores are natural logarithms.
const (
	languageModelWeight = 0.5
	unknownWordShare    = 0.08
	// letterBonus offsets the mean cost of a letter, which would otherwise favour deletions.
	letterBonus      = 1.4
	digitScore       = -0.5
	punctuationScore = -1.0
	spaceScore       = 0.5
	// These penalise "leÇon" and "l0i" without forbidding "McDo" and "8h30".
	caseChangeScore  = -2.0
	digitChangeScore = -1.5
)

const (
	// Letters are the symbols 1 to 26, and 0 is a word boundary.
	symbolCount    = 27
	boundarySymbol = 0
	// A context is the last three symbols, as a number in base symbolCount.
	contextCount = symbolCount * symbolCount * symbolCount
	// Pseudo-counts that smooth a 4-gram towards its bigram.
	backoffCount = 8
)

// languageModel gives a word the probability of a mixture: its frequency in the lexicon, and a
// letter 4-gram model that lets unknown words through.
type languageModel struct {
	*lexicon
	fourGrams []symbolCounts
	bigrams   [symbolCount]symbolCounts
}

type symbolCounts struct {
	bySymbol [symbolCount]uint16
	total    int32
}

func (c *symbolCounts) addSymbol(symbol int) {
	if c.bySymbol[symbol] < math.MaxUint16 {
		c.bySymbol[symbol]++
		c.total++
	}
}

// wordState describes the letters read since the last word boundary.
type wordState struct {
	keys    keyRange
	length  int
	context int
	// spellingProbability is the probability of these letters under the 4-gram model.
	spellingProbability float64
}

func newLanguageModel(words *lexicon) *languageModel {
	model := &languageModel{lexicon: words, fourGrams: make([]symbolCounts, contextCount)}
	for _, key := range words.keys {
		context := 0
		for index := range len(key) + 1 {
			symbol := boundarySymbol
			if index < len(key) {
				symbol = convertToSymbol(key[index])
			}
			model.fourGrams[context].addSymbol(symbol)
			model.bigrams[context%symbolCount].addSymbol(symbol)
			context = shiftContext(context, symbol)
		}
	}
	return model
}

func convertToSymbol(letter byte) int { return int(letter-'a') + 1 }

func shiftContext(context, symbol int) int { return (context*symbolCount + symbol) % contextCount }

func (m *languageModel) getSymbolProbability(context, symbol int) float64 {
	bigram, fourGram := &m.bigrams[context%symbolCount], &m.fourGrams[context]
	backoff := (float64(bigram.bySymbol[symbol]) + 1) / float64(bigram.total+symbolCount)
	return (float64(fourGram.bySymbol[symbol]) + backoffCount*backoff) / float64(fourGram.total+backoffCount)
}

func (m *languageModel) startWord() wordState {
	return wordState{keys: keyRange{0, len(m.keys)}, spellingProbability: 1}
}

// scoreState returns the weighted log-probability that a word starts with the letters of state.
func (m *languageModel) scoreState(state wordState) float64 {
	probability := (1-unknownWordShare)*m.getProbability(state.keys) + unknownWordShare*state.spellingProbability
	return languageModelWeight * math.Log(probability+math.SmallestNonzeroFloat64)
}

// scoreWordEnd returns the score of ending the word after the letters of state.
func (m *languageModel) scoreWordEnd(state wordState) float64 {
	if state.length == 0 {
		return 0
	}
	ended := wordState{
		spellingProbability: state.spellingProbability * m.getSymbolProbability(state.context, boundarySymbol),
	}
	if first := state.keys.start; first < state.keys.end && len(m.keys[first]) == state.length {
		ended.keys = keyRange{first, first + 1}
	}
	return m.scoreState(ended) - m.scoreState(state)
}

// scoreClass returns the state after next, and the score of reading next after previous.
func (m *languageModel) scoreClass(state wordState, previous, next class) (wordState, float64) {
	score := scoreTransition(previous, next)
	if !next.isLetter() {
		return m.startWord(), score + m.scoreWordEnd(state)
	}
	score -= m.scoreState(state)
	for _, letter := range []byte(next.folded) {
		symbol := convertToSymbol(letter)
		state = wordState{
			keys:                m.narrowRange(state.keys, state.length, letter),
			length:              state.length + 1,
			context:             shiftContext(state.context, symbol),
			spellingProbability: state.spellingProbability * m.getSymbolProbability(state.context, symbol),
		}
	}
	return state, score + m.scoreState(state)
}

func scoreTransition(previous, next class) float64 {
	switch {
	case next.isDigit() && previous.isLetter():
		return digitScore + digitChangeScore
	case next.isDigit():
		return digitScore
	case next.character == ' ':
		return spaceScore
	case !next.isLetter():
		return punctuationScore
	case previous.isDigit():
		return letterBonus + digitChangeScore
	case unicode.IsLower(previous.character) && unicode.IsUpper(next.character):
		return letterBonus + caseChangeScore
	default:
		return letterBonus
	}
}

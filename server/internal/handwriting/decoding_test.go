package handwriting

import (
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// createFrames returns one frame per space-separated group of description, and a blank after each.
// The characters of a group are equally probable.
func createFrames(classes alphabet, description string) [][]float64 {
	var frames [][]float64
	for group := range strings.FieldsSeq(description) {
		frame, blank := make([]float64, len(classes)), make([]float64, len(classes))
		for _, character := range group {
			index := slices.IndexFunc(classes, func(current class) bool { return current.character == character })
			frame[index] = 1 / float64(len([]rune(group)))
		}
		blank[blankClass] = 1
		frames = append(frames, frame, blank)
	}
	return frames
}

func decodeDescription(t *testing.T, description string) string {
	t.Helper()
	recognizer := loadRecognizer(t)
	readings := searchReadings(createFrames(recognizer.alphabet, description), recognizer.alphabet, recognizer.model)
	return recognizer.alphabet.formatText(readings[0].listClasses())
}

func TestLexiconDecidesBetweenEquallyProbableLetters(t *testing.T) {
	assert.Equal(t, "cahier", decodeDescription(t, "c oa kh i e nr"))
}

func TestDoubledLettersAreKept(t *testing.T) {
	assert.Equal(t, "allemand", decodeDescription(t, "a l l e m a n d"))
}

func TestAmbiguousCharacterInsideANumberIsADigit(t *testing.T) {
	assert.Equal(t, "205", decodeDescription(t, "2 O0 5"))
}

func TestAmbiguousCaseInsideAWordIsLowerCase(t *testing.T) {
	assert.Equal(t, "lecture", decodeDescription(t, "l e Cc t u r e"))
}

func TestAccentsAreRestoredOnlyWhenNoKnownFormHasThem(t *testing.T) {
	words, err := parseLexicon("a 9 à a\neleve 5 élève élevé\nle 9\n")
	require.NoError(t, err)
	assert.Equal(t, "L'Élève a élevé le zèbre", words.restoreAccents("L'Eleve a élevé lé zèbre"))
}

func TestLexiconLineWithoutACountIsRefused(t *testing.T) {
	_, err := parseLexicon("cahier\n")
	assert.ErrorContains(t, err, `"cahier"`)
}

func TestLikelihoodSumsEveryPathOfAText(t *testing.T) {
	frames := [][]float64{{0.6, 0.4}, {0.7, 0.3}}
	expected := 0.4*0.7 + 0.6*0.3 + 0.4*0.3
	assert.InDelta(t, math.Log(expected), computeLogLikelihood(frames, []int{1}), 1e-9)
}

func TestAlignmentFindsTheFirstFrameOfEachCharacter(t *testing.T) {
	frames := [][]float64{{0.9, 0.1}, {0.1, 0.9}, {0.2, 0.8}, {0.9, 0.1}, {0.1, 0.9}}
	assert.Equal(t, []int{1, 4}, alignClasses(frames, []int{1, 1}))
}

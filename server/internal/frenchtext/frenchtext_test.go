package frenchtext_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"buvard/server/internal/frenchtext"
)

func TestFoldRemovesCaseAccentsAndExtraSpaces(t *testing.T) {
	assert.Equal(t, "l'oeuvre d'ete : ca", frenchtext.Fold("  L’Œuvre d'ÉTÉ\u00a0:\nça "))
}

func TestFoldWordsSplitsOnPunctuation(t *testing.T) {
	assert.Equal(t, []string{"ed", "physique", "sport"}, frenchtext.FoldWords("ÉD.PHYSIQUE & SPORT."))
}

func TestEditDistanceCountsRunes(t *testing.T) {
	assert.Equal(t, 2, frenchtext.ComputeEditDistance("élève", "eleve"))
}

func TestEditDistanceIsSymmetric(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringMatching(`[aéb]{0,8}`)
		left, right := text.Draw(t, "left"), text.Draw(t, "right")
		assert.Equal(t, frenchtext.ComputeEditDistance(left, right), frenchtext.ComputeEditDistance(right, left))
	})
}

func TestSimilarityOfEmptyStringsIsOne(t *testing.T) {
	assert.InDelta(t, 1, frenchtext.ComputeSimilarity("", ""), 0)
}

func TestWeekdayMatchesNamesAbbreviationsAndMisreadings(t *testing.T) {
	for word, expected := range map[string]string{"MARDI": "mardi", "mer.": "mercredi", "Lundl": "lundi"} {
		weekday, _ := frenchtext.MatchWeekday(word)
		assert.Equal(t, expected, frenchtext.FormatWeekday(weekday), word)
	}
}

func TestOtherWordsAreNotWeekdays(t *testing.T) {
	for _, word := range []string{"", "ma", "mars", "midi", "maths"} {
		_, score := frenchtext.MatchWeekday(word)
		assert.Zero(t, score, word)
	}
}

func TestSundayIsDimanche(t *testing.T) {
	assert.Equal(t, "dimanche", frenchtext.FormatWeekday(time.Sunday))
}

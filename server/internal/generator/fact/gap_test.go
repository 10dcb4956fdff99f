package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

func listGaps(text string) []fact.Fact {
	return fact.Analyze(generator.Lesson{Subject: "Histoire", Text: text}).FilterByKind(fact.Gap)
}

func TestGapAsksForANotion(t *testing.T) {
	for name, testCase := range map[string]struct{ text, expected string }{
		"introduced name": {"Les paysans cultivent une région appelée le Croissant fertile.", "Croissant fertile"},
		"cited term":      {"Les machines privent de travail les jeunes paysans pauvres et accélèrent l'exode rural.", "exode rural"},
		"before a gerund": {"Certains patrons pratiquent le paternalisme en offrant des logements à leurs ouvriers.", "paternalisme"},
	} {
		gaps := listGaps(testCase.text)

		require.Len(t, gaps, 1, name)
		assert.Equal(t, testCase.expected, gaps[0].Answer, name)
		assert.GreaterOrEqual(t, gaps[0].Priority, fact.LowPriority, name)
	}
}

func TestSentenceThatManyPhrasesCouldCompleteGivesNoGap(t *testing.T) {
	for name, text := range map[string]string{
		"comment":         "Le milieu naturel joue un rôle important dans la répartition des hommes.",
		"some":            "Certains souverains prudents refusent toujours la tolérance religieuse.",
		"denial":          "Le pouvoir royal ne contrôle pas les provinces éloignées du centre.",
		"everyday word":   "Les gens se réunissent chaque soir pour lire les journaux.",
		"terse predicate": "La production industrielle diminue, les exportations chutent et les faillites se multiplient.",
		"half a phrase":   "Les gens subissent chaque jour la domination économique et symbolique.",
		"too few clues":   "Les députés élus siègent chaque jour dans le palais Bourbon.",
		"list item":       "Les gens quittent en masse la Chine, l'Arabie saoudite, la Russie et l'Inde.",
	} {
		assert.Empty(t, listGaps(text), name)
	}
}

func TestSecondGapOnAPhraseIsInReserve(t *testing.T) {
	gaps := listGaps("Les machines privent de travail les jeunes paysans pauvres et accélèrent l'exode rural. " +
		"Les grandes villes gagnent chaque année de nouveaux habitants avec l'exode rural.")

	require.Len(t, gaps, 2)
	assert.Equal(t, fact.ReservePriority, gaps[1].Priority)
}

func TestGapOnATopicIsForTheQuizOnly(t *testing.T) {
	gaps := listGaps("L'exode rural vide les campagnes de leurs jeunes habitants.")

	require.Len(t, gaps, 1)
	assert.Equal(t, fact.QuizOnlyPriority, gaps[0].Priority)
}

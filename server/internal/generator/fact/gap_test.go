package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator/fact"
)

const (
	exodusSentence      = "L'exode rural vide les campagnes de leurs habitants, partis chercher du travail en ville."
	otherExodusSentence = "Les villes gagnent chaque année des habitants venus des campagnes avec l'exode rural, faute de travail."
)

func TestGapAsksForANameThatItsSentenceGives(t *testing.T) {
	gaps := listFacts("Histoire", "Les paysans bretons cultivent une terre pauvre appelée la garenne.", fact.Gap)

	require.Len(t, gaps, 1)
	assert.Equal(t, "Les paysans bretons cultivent une terre pauvre appelée la _____.", gaps[0].GapSentence)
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
		"only cited":      "Les machines à vapeur bruyantes effraient les chevaux et accélèrent l'exode rural.",
	} {
		assert.Empty(t, listFacts("Histoire", text, fact.Gap), name)
	}
}

func TestGapOnTheSentenceThatADefinitionQuotesIsForTheQuizOnly(t *testing.T) {
	gaps := listFacts("Histoire", exodusSentence, fact.Gap)

	require.Len(t, gaps, 1)
	assert.Equal(t, fact.QuizOnlyPriority, gaps[0].Priority)
}

func TestGapOnASecondSentenceAboutANotionIsInReserve(t *testing.T) {
	gaps := listFacts("Histoire", exodusSentence+"\n"+otherExodusSentence, fact.Gap)

	require.Len(t, gaps, 2)
	assert.Equal(t, fact.ReservePriority, gaps[1].Priority)
}

func TestSentenceWithAPronounIsShownAfterItsAntecedent(t *testing.T) {
	events := listFacts("Histoire", "Les Ottomans assiègent Constantinople avec des canons. Cette ville tombe en 1453.", fact.Event)

	assert.Equal(t, "Les Ottomans assiègent Constantinople avec des canons. Cette ville tombe en _____.", events[0].GapSentence)
}

func TestCompoundSentenceIsShownWholeRatherThanCutForAQuestion(t *testing.T) {
	events := listFacts("Histoire", "En 1598, Henri IV signe l'édit de Nantes et met fin aux guerres de Religion.", fact.Event)

	assert.Equal(t, "En _____, Henri IV signe l'édit de Nantes et met fin aux guerres de Religion.", events[0].GapSentence)
}

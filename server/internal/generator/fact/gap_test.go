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
		"subject":            {"L'exode rural vide les campagnes de leurs jeunes habitants.", "exode rural"},
		"name":               {"Les députés élus siègent chaque jour dans le palais Bourbon.", "palais Bourbon"},
		"introduced name":    {"Les paysans cultivent une région appelée le Croissant fertile.", "Croissant fertile"},
		"quoted term":        {"Ce tourisme entraîne une « muséification » des centres : les vieux quartiers deviennent des décors.", "muséification"},
		"record":             {"La France est la première destination touristique mondiale des étrangers.", "France"},
		"holder of a record": {"Le premier animal domestiqué par les chasseurs est le chien.", "chien"},
		"before a colon":     {"Le roi tire profit du mercantilisme : il exporte des produits de luxe.", "mercantilisme"},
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
		"list item":       "Les gens quittent en masse la Chine, l'Arabie saoudite, la Russie et l'Inde.",
	} {
		assert.Empty(t, listGaps(text), name)
	}
}

func TestSecondGapOnAPhraseIsInReserve(t *testing.T) {
	gaps := listGaps("L'exode rural vide les campagnes de leurs jeunes habitants. L'exode rural gonfle vite les faubourgs des grandes villes.")

	require.Len(t, gaps, 2)
	assert.Equal(t, fact.ReservePriority, gaps[1].Priority)
}

package grammar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator/grammar"
)

func TestFaultyProseIsNotWellFormed(t *testing.T) {
	for name, text := range map[string]string{
		"shorthand":     "La crise → le chômage monte",
		"run-on":        "Le roi perd son pouvoir La république naît",
		"disagreement":  "Les savants créent des concept",
		"misspelt verb": "Les rois ont fonder des villes",
		"open aside":    "Le roi (qui fuit part",
	} {
		assert.False(t, grammar.IsWellFormed(text), name)
	}
}

func TestEditedProseIsWellFormed(t *testing.T) {
	assert.True(t, grammar.IsWellFormed("Zola publie La Curée (1871), qui dénonce des fortunes trop rapides."))
}

func TestVerbOfARelativeClauseMakesNoSentence(t *testing.T) {
	assert.False(t, grammar.IsSentence("une règle qui s'impose à tous"))
}

func TestTextThatStopsInsideAClauseIsUnfinished(t *testing.T) {
	assert.True(t, grammar.HasUnfinishedClause("Marx prévoit qu'une société"))
}

func TestPronounNeedsAnAntecedentThatAgrees(t *testing.T) {
	for _, sentence := range []string{"Perrault publie les siens", "Durkheim cherche leur origine", "L'État peut les recapitaliser", "La république qui lui succède tombe", "En les ajoutant, on obtient le revenu"} {
		assert.False(t, grammar.IsSelfContained(sentence), sentence)
	}
}

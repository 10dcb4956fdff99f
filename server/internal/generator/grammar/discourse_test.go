package grammar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator/grammar"
)

func TestSentenceThatContinuesAnotherMayReferBack(t *testing.T) {
	for name, sentence := range map[string]string{
		"opening":              "D'où l'idée de taxer le pollueur",
		"linking adverb":       "Gorbatchev fait aussi savoir qu'il renonce",
		"same":                 "Nantes et Londres connaissent la même fièvre",
		"other":                "Roosevelt choisit une autre voie",
		"rank":                 "Le second défi est écologique",
		"comparative":          "Freud est plus indulgent",
		"superlative":          "Uruk, la plus grande, domine",
		"relational adjective": "Une taxe produit un effet comparable",
		"en":                   "Karl Popper en tire un critère",
		"object pronoun":       "Aristote loue la vertu qui la corrige",
		"quantifier":           "La plupart étaient vendus aux enchères",
		"date without a year":  "Les accords Matignon sont signés le 7 juin",
	} {
		assert.True(t, grammar.MayReferBack(sentence), name)
	}
}

func TestSentenceThatCompletesItsComparisonsDoesNotReferBack(t *testing.T) {
	for _, sentence := range []string{
		"L'Inde est plus peuplée que la Chine", "Les femmes ont les mêmes droits que les hommes", "Shanghai est le premier port du monde",
		"Dans les villes, on y trouve des emplois", "Les risques sont plus ou moins élevés", "Kant écrit « fais la même chose »",
	} {
		assert.False(t, grammar.MayReferBack(sentence), sentence)
	}
}

func TestBareDefiniteNounIsFoundUnlessGenericOrCompleted(t *testing.T) {
	nouns := grammar.FindBareDefiniteNouns("La crise prive de la liberté les paysans de la ville de Lyon et les survivants")

	var words []string
	for _, noun := range nouns {
		words = append(words, noun.Text)
	}
	assert.Equal(t, []string{"crise", "survivants"}, words)
}

func TestConnectorThatInvertsItsSentenceIsKept(t *testing.T) {
	const sentence = "Ainsi naît la route de la soie"

	assert.Equal(t, sentence, grammar.RemoveConnectors(sentence))
}

func TestConnectorOfALaterClauseIsKept(t *testing.T) {
	const sentence = "L'eau coûte cher : elle manque donc aux pauvres."

	assert.Equal(t, sentence, grammar.RemoveConnectors(sentence))
}

func TestSentenceInParenthesesIsSplitOff(t *testing.T) {
	assert.Len(t, grammar.SplitSentences("La ville s'étale. (L'Insee la mesure.) Elle grandit."), 3)
}

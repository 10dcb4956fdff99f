package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

func listTopics(subject, text string) []fact.Fact {
	return fact.Analyze(generator.Lesson{Subject: subject, Title: "L'âge industriel", Text: text}).FilterByKind(fact.Topic)
}

func TestSentenceThatIntroducesANotionAnswersForIt(t *testing.T) {
	const sentence = "Un oligopole réunit un petit nombre de vendeurs face à de nombreux acheteurs."

	topic := listTopics("SES", sentence)[0]

	assert.Equal(t, "L'âge industriel : que faut-il retenir sur l'oligopole ?", topic.PrependContext(topic.Question))
	assert.Equal(t, sentence, topic.FormatAnswer())
}

func TestNotionThatAColonExplainsIsATopic(t *testing.T) {
	topics := listTopics("Histoire", "Le roi tire profit du mercantilisme : il exporte des produits de luxe.")

	assert.Equal(t, "le mercantilisme", topics[0].Term)
}

func TestOnlyTheFirstSentenceAboutATopicGetsACard(t *testing.T) {
	topics := listTopics("SES", "Un oligopole réunit quelques vendeurs face à de nombreux acheteurs. Un oligopole surveille sans cesse les tarifs de la concurrence.")

	assert.Len(t, topics, 1)
}

func TestDefinedTermIsNotAlsoATopic(t *testing.T) {
	assert.Empty(t, listTopics("SES", "Un oligopole est un marché dominé par quelques vendeurs. Un oligopole réunit souvent les opérateurs de téléphonie mobile."))
}

func TestEverydayNounIsNotATopic(t *testing.T) {
	assert.Empty(t, listTopics("Histoire", "La ville abrite les sièges de grandes entreprises électroniques."))
}

func TestSentenceThatOnlyRatesItsSubjectIsNotATopic(t *testing.T) {
	assert.Empty(t, listTopics("Histoire", "La sédentarisation s'accompagne d'innovations techniques majeures."))
}

func TestHistoryIsNotAttributedToAPhilosopherNamedBefore(t *testing.T) {
	text := "Karl Marx publie un manifeste en 1848. En France, les ouvriers obtiennent le droit de grève en 1864."

	for _, found := range fact.Analyze(generator.Lesson{Subject: "Histoire", Text: text}).Facts {
		assert.NotContains(t, found.Context, "Marx")
	}
}

func TestSubjectWithAComplementIsATopic(t *testing.T) {
	topics := listTopics("Histoire", "La diagonale des faibles densités traverse le pays des Ardennes aux Landes.")

	assert.Equal(t, "la diagonale des faibles densités", topics[0].Term)
}

func TestSentenceThatLeansOnThePreviousOneIsShownAfterIt(t *testing.T) {
	const text = "Des citadins partent vivre dans les campagnes. Le télétravail favorise leur arrivée dans les villages isolés."

	assert.Equal(t, text, listTopics("Histoire", text)[0].FormatAnswer())
}

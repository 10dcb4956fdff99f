package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

// formatFirstPrompt returns the question of the first fact of text as a card shows it.
func formatFirstPrompt(title, text string) string {
	analysis := fact.Analyze(generator.Lesson{Title: title, Text: text})
	first := analysis.Facts[0]
	return analysis.FormatPrompt(first, first.Question, first.Answer)
}

func TestQuestionFromASentenceIsShownUnderTheTitleWithoutItsNumber(t *testing.T) {
	prompt := formatFirstPrompt("Chapitre 6 : La monarchie absolue", "Colbert crée des manufactures royales.")

	assert.Equal(t, "La monarchie absolue\nQui crée des manufactures royales ?", prompt)
}

func TestTitleThatRevealsTheAnswerIsLeftOut(t *testing.T) {
	prompt := formatFirstPrompt("La crise de 1929", "En 1929, Wall Street ruine des millions d'Américains.")

	assert.Equal(t, "En quelle année est-ce que Wall Street ruine des millions d'Américains ?", prompt)
}

func TestDefinitionOfAKeyTermNeedsNoTitle(t *testing.T) {
	prompt := formatFirstPrompt("Les marchés", "Un oligopole est un marché où quelques vendeurs font face à de nombreux acheteurs.")

	assert.Equal(t, "Qu'est-ce qu'un oligopole ?", prompt)
}

func TestCommonWordDefinedInAListGetsItsHeading(t *testing.T) {
	prompt := formatFirstPrompt("", "I. La cité grecque\n- La campagne : le territoire agricole autour de la ville.")

	assert.Equal(t, "La cité grecque : qu'est-ce que la campagne ?", prompt)
}

func TestMeaningThatAnAuthorGivesIsAttributed(t *testing.T) {
	prompt := formatFirstPrompt("", "La vertu : chez Aristote, excellence morale et intellectuelle.")

	assert.Equal(t, "Chez Aristote, qu'est-ce que la vertu ?", prompt)
}

func TestDefinitionIsNotAttributedToThePersonOfAnotherSentence(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Text: "Aristote étudie les échanges. Les économistes appellent inflation la hausse durable des prix."})

	assert.Empty(t, analysis.FilterByKind(fact.Definition)[0].Context)
}

package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

// formatLastQuestion returns the question, with its context, of the last fact of text that would become a card.
func formatLastQuestion(title, text string) string {
	question := ""
	for _, current := range fact.Analyze(generator.Lesson{Title: title, Text: text}).Facts {
		if current.Priority > fact.LowPriority {
			question = current.PrependContext(current.Question)
		}
	}
	return question
}

const taxSentence = "Les impôts augmentent car les guerres coûtent cher."

func TestQuestionThatNamesNothingGetsItsHeading(t *testing.T) {
	question := formatLastQuestion("L'État", "I. Le règne de Louis XIV\n"+taxSentence)

	assert.Equal(t, "Le règne de Louis XIV : pourquoi les impôts augmentent-ils ?", question)
}

func TestTitleReplacesAHeadingThatNamesNoSubject(t *testing.T) {
	question := formatLastQuestion("Chapitre 6 : La monarchie absolue", "I. Un royaume épuisé\n"+taxSentence)

	assert.Equal(t, "La monarchie absolue : pourquoi les impôts augmentent-ils ?", question)
}

func TestContextDoesNotRevealTheAnswer(t *testing.T) {
	question := formatLastQuestion("La monarchie", "I. La politique de Colbert\nColbert crée des manufactures royales.")

	assert.Equal(t, "La monarchie : qui crée des manufactures royales ?", question)
}

func TestQuestionWithANameGetsNoContext(t *testing.T) {
	question := formatLastQuestion("La monarchie", "En 1685, Louis XIV révoque l'édit de Nantes.")

	assert.Equal(t, "En quelle année Louis XIV révoque-t-il l'édit de Nantes ?", question)
}

func TestViewThatFollowsAPhilosopherIsAttributed(t *testing.T) {
	question := formatLastQuestion("", "Alain distingue l'art du travail. L'art est une activité qui ne suit pas de règles.")

	assert.Equal(t, "La pensée d'Alain : qu'est-ce que l'art ?", question)
}

func TestCommonWordDefinedInAListGetsItsHeading(t *testing.T) {
	question := formatLastQuestion("", "I. La cité grecque\n- La campagne : le territoire agricole autour de la ville.")

	assert.Equal(t, "La cité grecque : qu'est-ce que la campagne ?", question)
}

func TestMeaningThatAnAuthorGivesIsAttributed(t *testing.T) {
	question := formatLastQuestion("", "La vertu : chez Aristote, excellence morale et intellectuelle.")

	assert.Equal(t, "La pensée d'Aristote : qu'est-ce que la vertu ?", question)
}

func TestSchoolOfThoughtIsNotAttributedToThePhilosopherBeforeIt(t *testing.T) {
	question := formatLastQuestion("", "Platon compare le désir à un tonneau. Pour les stoïciens, la liberté consiste à accepter le destin.")

	assert.NotContains(t, question, "Platon")
}

func TestViewOfOtherScholarsIsNotAttributedToThePhilosopherBeforeThem(t *testing.T) {
	question := formatLastQuestion("", "Aristote étudie les échanges. Les économistes appellent inflation la hausse durable des prix.")

	assert.Equal(t, "Qu'est-ce que l'inflation ?", question)
}

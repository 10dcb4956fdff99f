package paper

import (
	"fmt"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

func (source *itemSource) writeFactChoice(current fact.Fact) (item, bool) {
	questions := source.quiz.WriteQuestions(current)
	if len(questions) == 0 {
		return item{}, false
	}
	question := questions[0]
	// The paper's heading already names the chapter.
	question.Prompt = question.Prompt[strings.LastIndex(question.Prompt, "\n")+1:]
	question.Prompt = strings.Replace(question.Prompt, fact.CompletionVerb, source.conjugate("compléter"), 1)
	return source.formatChoice(question, formatCitation(current)), true
}

func (source *itemSource) formatChoice(question generator.QuizQuestion, explanation string) item {
	letter := 'A' + rune(question.CorrectIndex)
	instruction := source.conjugate(source.chooseVerb("", "choisir", "entourer", "cocher")) + " la bonne réponse."
	return item{
		prompt:       instruction + "\n" + question.Prompt + "\n" + formatOptions(question.Options),
		workedAnswer: fmt.Sprintf("Réponse %c : %s\n%s", letter, question.Options[question.CorrectIndex], explanation),
		criteria:     []string{fmt.Sprintf("Seule la réponse %c est choisie", letter)},
	}
}

func (source *itemSource) writeFactClaim(current fact.Fact) (item, bool) {
	trueClaim, falseClaim, isWritten := source.quiz.WriteClaims(current)
	if !isWritten {
		return item{}, false
	}
	return source.formatClaim(trueClaim, falseClaim, formatCitation(current)), true
}

const trueOrFalseInstruction = "Vrai ou faux ?"

// formatClaim asks about one of the two claims, at random.
func (source *itemSource) formatClaim(trueClaim, falseClaim, explanation string) item {
	claim, verdict := trueClaim, "Vrai"
	if source.random.IntN(2) == 0 {
		claim, verdict = falseClaim, "Faux"
	}
	criteria := []string{"La réponse est « " + verdict + " »"}
	if source.format.AsksForJustification {
		criteria = append(criteria, "La justification est correcte")
	}
	return item{
		prompt:       trueOrFalseInstruction + source.formatJustificationRequest() + "\n" + claim,
		workedAnswer: verdict + ".\n" + explanation,
		criteria:     criteria,
	}
}

package paper

import (
	"strings"

	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/quiz"
)

func isComputedKind(kind examformat.Kind) bool {
	return kind == examformat.Calculation || kind == examformat.Problem
}

// maxDrawCount bounds the search for an exercise of a given kind, which a topic may lack.
const maxDrawCount = 30

// drawExercise returns a new exercise that isSuitable accepts. The chapter's main topic comes up most.
func (source *itemSource) drawExercise(isSuitable func(computed.Exercise) bool) (computed.Exercise, bool) {
	topics := source.material.Topics
	if len(topics) == 0 {
		return computed.Exercise{}, false
	}
	var repeated []computed.Exercise
	for range maxDrawCount {
		topic := topics[min(source.random.IntN(len(topics)), source.random.IntN(len(topics)))]
		exercise := computed.GenerateExercise(topic, source.material.Grade, source.random)
		if !isSuitable(exercise) || source.usedKeys[exercise.Statement()] {
			continue
		}
		// An exercise that differs from an earlier one by its numbers alone is a last resort.
		if shape := getShape(exercise); !source.usedKeys[shape] {
			source.usedKeys[shape], source.usedKeys[exercise.Statement()] = true, true
			return exercise, true
		}
		repeated = append(repeated, exercise)
	}
	if len(repeated) == 0 {
		return computed.Exercise{}, false
	}
	source.usedKeys[repeated[0].Statement()] = true
	return repeated[0], true
}

func getShape(exercise computed.Exercise) string {
	return strings.Map(func(character rune) rune {
		if strings.ContainsRune("0123456789,−+() ", character) || character >= 'A' && character <= 'Z' {
			return -1
		}
		return character
	}, exercise.Statement())
}

func acceptAny(computed.Exercise) bool { return true }

func (source *itemSource) formatStatement(exercise computed.Exercise, plannedVerb string) string {
	verb := exercise.Verb
	// "Calculer" and "déterminer" are interchangeable before a named quantity, not before an expression.
	if article, _ := grammar.SplitArticle(strings.ReplaceAll(exercise.Object, "’", "'")); article != "" && verb == "calculer" {
		verb = source.chooseVerb(plannedVerb, "calculer", "déterminer", "trouver")
	}
	return strings.TrimSpace(exercise.Context + " " + source.conjugate(verb) + " " + exercise.Object + ".")
}

func (source *itemSource) writeComputation(kind examformat.Kind, plannedVerb string) (item, bool) {
	exercise, isDrawn := source.drawExercise(func(candidate computed.Exercise) bool {
		return (candidate.Kind == computed.Problem) == (kind == examformat.Problem)
	})
	if !isDrawn {
		return item{}, false
	}
	written := item{
		prompt:       source.formatStatement(exercise, plannedVerb),
		workedAnswer: quiz.FormatSolution(exercise),
		criteria:     []string{"Le résultat est exact : " + exercise.Result, "La méthode est juste et les étapes sont écrites"},
	}
	if kind == examformat.Problem {
		written.prompt += source.formatJustificationRequest()
		written.criteria = append(written.criteria, "La conclusion est rédigée")
	}
	return written, true
}

func (source *itemSource) writeComputedChoice() (item, bool) {
	exercise, isDrawn := source.drawExercise(acceptAny)
	if !isDrawn {
		return item{}, false
	}
	question, isComplete := quiz.NewQuestion(source.formatStatement(exercise, ""), exercise.Result, exercise.WrongResults, source.random)
	if !isComplete {
		return item{}, false
	}
	return source.formatChoice(question, strings.Join(exercise.Steps, "\n")), true
}

func (source *itemSource) writeComputedClaim() (item, bool) {
	exercise, isDrawn := source.drawExercise(acceptAny)
	if !isDrawn {
		return item{}, false
	}
	opening := strings.TrimSpace(exercise.Context + " Si l'on doit " + exercise.Verb + " " + exercise.Object + ", on trouve : ")
	return source.formatClaim(opening+" "+exercise.Result+".", opening+" "+exercise.WrongResults[0]+".", quiz.FormatSolution(exercise)), true
}

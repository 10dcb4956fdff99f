// Package computed generates maths and physics exercises with new numbers and worked answers.
package computed

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
)

const wrongResultCount = 3

// Kind tells a bare calculation from a word problem.
type Kind string

// The kinds of exercise.
const (
	Calculation Kind = "calculation"
	Problem     Kind = "problem"
)

// Exercise is one question with its worked answer. Context and Object address nobody, so that
// callers can conjugate Verb as they wish.
type Exercise struct {
	Kind Kind
	// Context states the givens in whole sentences. It may be empty.
	Context string
	// Verb is a lower-case infinitive, such as "calculer".
	Verb string
	// Object is the rest of the instruction, without a final period.
	Object string
	Steps  []string
	Result string
	// WrongResults holds three distinct results of common mistakes, written like Result.
	WrongResults []string
}

// Statement returns the givens and the instruction, in the imperative with "tu".
func (e Exercise) Statement() string {
	imperative := strings.TrimSuffix(e.Verb, "r")
	if e.Verb == "résoudre" {
		imperative = "résous"
	}
	letters := []rune(imperative)
	instruction := strings.ToUpper(string(letters[:1])) + string(letters[1:]) + " " + e.Object + "."
	return strings.TrimSpace(e.Context + " " + instruction)
}

// GenerateExercise draws an exercise on topic that suits grade ("6e" to "Tle"). The same
// state of random gives the same exercise. topic must come from DetectTopics or ParseTopic.
func GenerateExercise(topic Topic, grade string, random *rand.Rand) Exercise {
	definition, isKnown := findDefinition(topic)
	if !isKnown {
		panic(fmt.Sprintf("computed: unknown topic %q", topic))
	}
	return drawItem(random, definition.selectShapes(parseGrade(grade))...).generateExercise(random)
}

// shape is a family of exercises that differ only by their numbers.
type shape struct {
	// grade is the first one whose curriculum covers the shape.
	grade gradeLevel
	// draw may return any number of wrong results, with repeats.
	draw func(random *rand.Rand) Exercise
}

// generateExercise draws again when the numbers make too many mistakes coincide.
func (s shape) generateExercise(random *rand.Rand) Exercise {
	for {
		exercise := s.draw(random)
		var distinct []string
		for _, wrongResult := range exercise.WrongResults {
			if wrongResult != exercise.Result && !slices.Contains(distinct, wrongResult) {
				distinct = append(distinct, wrongResult)
			}
		}
		if len(distinct) >= wrongResultCount {
			exercise.WrongResults = distinct[:wrongResultCount]
			return exercise
		}
	}
}

func (e Exercise) withTexts(result string, mistakes ...string) Exercise {
	e.Result, e.WrongResults = result, mistakes
	return e
}

func (e Exercise) withFormatted(format func(number) string, result number, mistakes ...number) Exercise {
	e.Result = format(result)
	for _, mistake := range mistakes {
		e.WrongResults = append(e.WrongResults, format(mistake))
	}
	return e
}

// withNumbers writes each result into template, which has one %v. A mistake without a decimal form
// is rounded, so that its look does not give it away.
func (e Exercise) withNumbers(template string, result number, mistakes ...number) Exercise {
	return e.withFormatted(func(value number) string {
		return fmt.Sprintf(template, roundMistake(value, result))
	}, result, mistakes...)
}

// withQuantities is withNumbers for a positive quantity: it drops the mistakes that are not.
func (e Exercise) withQuantities(template string, result number, mistakes ...number) Exercise {
	isImplausible := func(mistake number) bool { return roundMistake(mistake, result).sign() <= 0 }
	return e.withNumbers(template, result, slices.DeleteFunc(mistakes, isImplausible)...)
}

// roundMistake keeps the decimal places of result, and at least two.
func roundMistake(mistake, result number) number {
	places, _ := result.value.FloatPrec()
	return mistake.round(max(places, 2))
}

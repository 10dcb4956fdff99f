// Package paper composes a practice test on a chapter in the format of a teacher's past tests.
package paper

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/fact"
)

// Material is what a chapter offers to ask about.
type Material struct {
	Analysis fact.Analysis
	Topics   []computed.Topic
	Grade    string
}

// item is a question before it is given its points.
type item struct {
	kind         examformat.Kind
	prompt       string
	workedAnswer string
	// criteria are what earns the points, most important first.
	criteria []string
	// weight is the share of its exercise's points that the question deserves.
	weight float64
}

// exercise is a group of items and the share of the total that it deserves.
type exercise struct {
	items    []item
	weight   float64
	hasTitle bool
}

// Compose returns a paper on material with the layout, kinds, wording and scale of format. The
// error is generator.ErrMaterialTooThin when material cannot fill the shortest paper.
func Compose(material Material, format examformat.ExamFormat, random *rand.Rand) (generator.PredictiveTest, error) {
	source := newItemSource(material, format, random)
	var exercises []exercise
	var replacedKinds []examformat.Kind
	questionCount := 0
	for _, planned := range planExercises(format) {
		written := exercise{weight: planned.Points, hasTitle: planned.HasTitle}
		for _, question := range planned.Questions {
			next, isWritten := source.writeItem(question)
			if !isWritten || next.kind != question.Kind {
				replacedKinds = append(replacedKinds, question.Kind)
			}
			if isWritten {
				next.weight = question.Points
				written.items = append(written.items, next)
			}
		}
		if len(written.items) > 0 {
			exercises, questionCount = append(exercises, written), questionCount+len(written.items)
		}
	}
	if questionCount < generator.MinPredictiveQuestionCount {
		return generator.PredictiveTest{}, generator.ErrMaterialTooThin
	}
	return generator.PredictiveTest{
		Questions:       markExercises(exercises, format),
		TotalPoints:     format.TotalPoints,
		DurationMinutes: format.DurationMinutes,
		StyleNotes:      writeStyleNotes(format, listMissingKinds(replacedKinds, exercises)),
	}, nil
}

// listMissingKinds returns the replaced kinds of which the paper has no question at all.
func listMissingKinds(replacedKinds []examformat.Kind, exercises []exercise) []examformat.Kind {
	slices.Sort(replacedKinds)
	return slices.DeleteFunc(slices.Compact(replacedKinds), func(kind examformat.Kind) bool {
		return slices.ContainsFunc(exercises, func(written exercise) bool {
			return slices.ContainsFunc(written.items, func(current item) bool { return current.kind == kind })
		})
	})
}

// markExercises shares the total between the exercises, then between their questions.
func markExercises(exercises []exercise, format examformat.ExamFormat) []generator.PredictiveQuestion {
	var shares []share
	for _, current := range exercises {
		shares = append(shares, share{weight: current.weight, partCount: len(current.items)})
	}
	var questions []generator.PredictiveQuestion
	for exerciseIndex, exercisePoints := range splitPoints(format.TotalPoints, shares, format.UsesHalfPoints) {
		current := exercises[exerciseIndex]
		heading := formatHeading(format.HeadingWord, exerciseIndex+1, current)
		var itemShares []share
		for _, next := range current.items {
			itemShares = append(itemShares, share{weight: next.weight, partCount: 1})
		}
		for itemIndex, points := range splitPoints(exercisePoints, itemShares, format.UsesHalfPoints) {
			next := current.items[itemIndex]
			question := generator.PredictiveQuestion{
				Prompt: next.prompt, Points: points, WorkedAnswer: next.workedAnswer, MarkingScheme: writeMarkingScheme(next.criteria, points),
			}
			if itemIndex == 0 {
				question.Heading = heading
			}
			if strings.HasSuffix(heading, kindDescriptions[examformat.TrueOrFalse].title) {
				question.Prompt = strings.TrimSpace(strings.TrimPrefix(question.Prompt, trueOrFalseInstruction))
			}
			questions = append(questions, question)
		}
	}
	return questions
}

func formatHeading(headingWord string, number int, current exercise) string {
	if headingWord == "" {
		return ""
	}
	heading := fmt.Sprintf("%s %d", headingWord, number)
	if !current.hasTitle {
		return heading
	}
	kind := current.items[0].kind
	if slices.ContainsFunc(current.items, func(other item) bool { return other.kind != kind }) {
		kind = examformat.CourseQuestion
		if slices.ContainsFunc(current.items, func(other item) bool { return isComputedKind(other.kind) }) {
			return heading + " : Applications"
		}
	}
	return heading + " : " + kindDescriptions[kind].title
}

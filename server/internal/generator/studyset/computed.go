package studyset

import (
	"math/rand/v2"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/quiz"
)

const (
	computedExerciseCount = 6
	// A chapter with computed topics gets at least this many calculation questions, and more when its facts give few.
	minComputedQuestionCount = 5
	computedQuizTarget       = 14
	// drawsPerExercise allows for draws that repeat an earlier one.
	drawsPerExercise = 4
)

// computedDrawer draws exercises on a chapter's topics in turn, never the same one twice.
type computedDrawer struct {
	topics         []computed.Topic
	grade          string
	random         *rand.Rand
	seenStatements map[string]bool
}

type topicExercise struct {
	computed.Exercise
	topic computed.Topic
}

// draw returns up to count exercises, and none for a chapter without topics.
func (drawer computedDrawer) draw(count int) []topicExercise {
	var exercises []topicExercise
	for attempt := 0; len(drawer.topics) > 0 && len(exercises) < count && attempt < count*drawsPerExercise; attempt++ {
		// Every other draw is on the main topic.
		topic := drawer.topics[attempt%2*((attempt+1)/2%len(drawer.topics))]
		exercise := computed.GenerateExercise(topic, drawer.grade, drawer.random)
		if !drawer.seenStatements[exercise.Statement()] {
			drawer.seenStatements[exercise.Statement()] = true
			exercises = append(exercises, topicExercise{exercise, topic})
		}
	}
	return exercises
}

func (drawer computedDrawer) writeExercises() []generator.Exercise {
	var exercises []generator.Exercise
	for _, drawn := range drawer.draw(computedExerciseCount) {
		exercises = append(exercises, generator.Exercise{
			Statement: drawn.Statement(), Answer: quiz.FormatSolution(drawn.Exercise), Topic: string(drawn.topic),
		})
	}
	return exercises
}

// writeQuestions completes a quiz that has factQuestionCount questions on the lesson's text.
func (drawer computedDrawer) writeQuestions(factQuestionCount int) []generator.QuizQuestion {
	var questions []generator.QuizQuestion
	for _, drawn := range drawer.draw(max(minComputedQuestionCount, computedQuizTarget-factQuestionCount)) {
		if question, isComplete := quiz.NewQuestion(drawn.Statement(), drawn.Result, drawn.WrongResults, drawer.random); isComplete {
			question.Explanation = quiz.FormatSolution(drawn.Exercise)
			questions = append(questions, question)
		}
	}
	return questions
}

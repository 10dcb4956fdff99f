// Package generator turns a chapter's text into study material.
package generator

import (
	"context"
	"errors"
)

// ErrMaterialTooThin reports a lesson with too few facts to generate from.
var ErrMaterialTooThin = errors.New("lesson text holds too few facts")

// ErrPastTestsUnreadable reports past tests from which no exam format could be read.
var ErrPastTestsUnreadable = errors.New("past tests hold no readable question")

// Generator writes study material. Its output depends only on its arguments.
type Generator interface {
	GenerateStudySet(ctx context.Context, lesson Lesson) (StudySet, error)
	GeneratePredictiveTest(ctx context.Context, request PredictiveTestRequest) (PredictiveTest, error)
}

// Lesson is a chapter's material.
type Lesson struct {
	// Subject is in the student's own spelling.
	Subject string
	// Grade is one of 6e, 5e, 4e, 3e, 2nde, 1re, Tle.
	Grade string
	Title string
	Text  string
	// Seed selects the shuffles and the numbers of computed exercises.
	Seed uint64
}

// StudySet is a chapter's cards, questions and exercises.
type StudySet struct {
	Flashcards    []Flashcard    `json:"flashcards"`
	QuizQuestions []QuizQuestion `json:"quiz_questions"`
	Exercises     []Exercise     `json:"exercises"`
}

// Flashcard is one question and its answer.
type Flashcard struct {
	Front string `json:"front"`
	Back  string `json:"back"`
}

// QuizQuestion has four options, of which exactly one is correct.
type QuizQuestion struct {
	Prompt       string   `json:"prompt"`
	Options      []string `json:"options"`
	CorrectIndex int      `json:"correct_index"`
	// Explanation is an optional remark, then the lesson's sentence between « and » on the last line.
	Explanation string `json:"explanation"`
}

// Exercise is a statement and its worked answer.
type Exercise struct {
	Statement string `json:"statement"`
	// Answer holds one step per line.
	Answer string `json:"answer"`
	// Topic identifies the computed topic that can produce another exercise. It is empty otherwise.
	Topic string `json:"topic,omitempty"`
}

// PredictiveTestRequest is a lesson and the recognised text of each past-test photo.
type PredictiveTestRequest struct {
	Lesson    Lesson
	PastTests []string
}

// PredictiveTest is a practice paper of 5 to 12 questions whose points add up to TotalPoints.
type PredictiveTest struct {
	Questions   []PredictiveQuestion
	TotalPoints float64
	// DurationMinutes is 0 when the past tests state no duration.
	DurationMinutes int
	// StyleNotes are French sentences that tell the student what was noticed about the teacher.
	StyleNotes []string
}

// PredictiveQuestion is one numbered question of a PredictiveTest.
type PredictiveQuestion struct {
	// Heading is the title of the exercise that this question opens, or empty inside an exercise.
	Heading string
	// Prompt may span several lines, such as the options of a multiple-choice question.
	Prompt string
	// Points is a multiple of 0.5.
	Points float64
	// WorkedAnswer holds one step per line.
	WorkedAnswer string
	// MarkingScheme says what earns the points, one criterion per entry.
	MarkingScheme []string
}

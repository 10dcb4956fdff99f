package generator

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
	"unicode/utf8"
)

// Limits on the output of every Generator. Lengths are in runes.
const (
	OptionCount                = 4
	MinFlashcardCount          = 3
	MaxFlashcardCount          = 150
	MaxQuizQuestionCount       = 40
	MaxExerciseCount           = 20
	MaxShortTextLength         = 500
	MaxOptionLength            = 200
	MaxExplanationLength       = 1000
	MaxLongTextLength          = 2000
	MinPredictiveQuestionCount = 5
	MaxPredictiveQuestionCount = 12
	// PointStep is the smallest unit of a mark.
	PointStep = 0.5
)

// ErrInvalidPredictiveTest reports a generated paper that breaks the PredictiveTest contract.
var ErrInvalidPredictiveTest = errors.New("invalid predictive test")

// WithValidation returns a Generator that passes the output of inner through ValidateStudySet
// and ValidatePredictiveTest.
func WithValidation(inner Generator) Generator {
	return validatingGenerator{inner: inner}
}

type validatingGenerator struct {
	inner Generator
}

func (validating validatingGenerator) GenerateStudySet(ctx context.Context, lesson Lesson) (StudySet, error) {
	studySet, err := validating.inner.GenerateStudySet(ctx, lesson)
	if err != nil {
		return StudySet{}, err
	}
	return ValidateStudySet(studySet)
}

func (validating validatingGenerator) GeneratePredictiveTest(
	ctx context.Context, request PredictiveTestRequest,
) (PredictiveTest, error) {
	test, err := validating.inner.GeneratePredictiveTest(ctx, request)
	if err == nil {
		err = ValidatePredictiveTest(test)
	}
	if err != nil {
		return PredictiveTest{}, err
	}
	return test, nil
}

// ValidateStudySet returns studySet without its malformed, repeated and surplus items. Its slices
// are never nil. The error is ErrMaterialTooThin when fewer than MinFlashcardCount cards remain
// and no exercise is computed.
func ValidateStudySet(studySet StudySet) (StudySet, error) {
	validated := StudySet{
		Flashcards:    keepValidItems(studySet.Flashcards, MaxFlashcardCount),
		QuizQuestions: keepValidItems(studySet.QuizQuestions, MaxQuizQuestionCount),
		Exercises:     keepValidItems(studySet.Exercises, MaxExerciseCount),
	}
	hasComputedExercise := slices.ContainsFunc(validated.Exercises, func(exercise Exercise) bool {
		return exercise.Topic != ""
	})
	if len(validated.Flashcards) < MinFlashcardCount && !hasComputedExercise {
		return StudySet{}, ErrMaterialTooThin
	}
	return validated, nil
}

// ValidatePredictiveTest returns an error that wraps ErrInvalidPredictiveTest when test has too
// few or too many questions, a malformed question, or points that miss TotalPoints.
func ValidatePredictiveTest(test PredictiveTest) error {
	questionCount := len(test.Questions)
	if questionCount < MinPredictiveQuestionCount || questionCount > MaxPredictiveQuestionCount {
		return fmt.Errorf("%w: question count %d is outside %d to %d",
			ErrInvalidPredictiveTest, questionCount, MinPredictiveQuestionCount, MaxPredictiveQuestionCount)
	}
	pointSum := 0.0
	for index, question := range test.Questions {
		if !isValidText(question.Prompt, MaxLongTextLength) || !isValidText(question.WorkedAnswer, MaxLongTextLength) {
			return fmt.Errorf("%w: question %d has an empty or oversized text", ErrInvalidPredictiveTest, index+1)
		}
		if question.Points <= 0 || math.Mod(question.Points, PointStep) != 0 {
			return fmt.Errorf("%w: question %d has %g points, not a positive multiple of %g",
				ErrInvalidPredictiveTest, index+1, question.Points, PointStep)
		}
		pointSum += question.Points
	}
	if pointSum != test.TotalPoints {
		return fmt.Errorf("%w: points add up to %g, not to TotalPoints %g",
			ErrInvalidPredictiveTest, pointSum, test.TotalPoints)
	}
	return nil
}

type studyItem interface {
	isValid() bool
	// getPrompt returns the text that must be unique among the items of one type.
	getPrompt() string
}

func keepValidItems[Item studyItem](items []Item, maxCount int) []Item {
	validItems := []Item{}
	seenPrompts := map[string]bool{}
	for _, item := range items {
		prompt := normalizeForComparison(item.getPrompt())
		if len(validItems) < maxCount && item.isValid() && !seenPrompts[prompt] {
			seenPrompts[prompt] = true
			validItems = append(validItems, item)
		}
	}
	return validItems
}

func (card Flashcard) getPrompt() string        { return card.Front }
func (question QuizQuestion) getPrompt() string { return question.Prompt }
func (exercise Exercise) getPrompt() string     { return exercise.Statement }

func (card Flashcard) isValid() bool {
	return isValidText(card.Front, MaxShortTextLength) && isValidText(card.Back, MaxShortTextLength) &&
		normalizeForComparison(card.Front) != normalizeForComparison(card.Back)
}

func (question QuizQuestion) isValid() bool {
	distinctOptions := map[string]bool{}
	for _, option := range question.Options {
		if isValidText(option, MaxOptionLength) {
			distinctOptions[normalizeForComparison(option)] = true
		}
	}
	return len(question.Options) == OptionCount && len(distinctOptions) == OptionCount &&
		question.CorrectIndex >= 0 && question.CorrectIndex < OptionCount &&
		isValidText(question.Prompt, MaxShortTextLength) && isValidText(question.Explanation, MaxExplanationLength)
}

func (exercise Exercise) isValid() bool {
	return isValidText(exercise.Statement, MaxLongTextLength) && isValidText(exercise.Answer, MaxLongTextLength)
}

// isValidText also refuses what PostgreSQL cannot store: NUL and invalid UTF-8.
func isValidText(text string, maxLength int) bool {
	return strings.TrimSpace(text) != "" && utf8.ValidString(text) && !strings.ContainsRune(text, 0) &&
		utf8.RuneCountInString(text) <= maxLength
}

func normalizeForComparison(text string) string {
	return strings.ToLower(strings.Join(strings.Fields(text), " "))
}

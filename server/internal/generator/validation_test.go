package generator_test

import (
	"context"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
)

func createStudySet() generator.StudySet {
	return generator.StudySet{Flashcards: []generator.Flashcard{
		{Front: "dog", Back: "chien"}, {Front: "cat", Back: "chat"}, {Front: "bird", Back: "oiseau"},
	}}
}

func createPredictiveTest() generator.PredictiveTest {
	question := generator.PredictiveQuestion{Prompt: "Calcule 1 + 1.", WorkedAnswer: "2", Points: 4}
	return generator.PredictiveTest{Questions: slices.Repeat([]generator.PredictiveQuestion{question}, 5), TotalPoints: 20}
}

func TestInvalidFlashcardIsDropped(t *testing.T) {
	for name, card := range map[string]generator.Flashcard{
		"repeated front": {Front: " DOG ", Back: "toutou"},
		"empty back":     {Front: "fish", Back: " "},
		"equal sides":    {Front: "orange", Back: "Orange"},
		"NUL":            {Front: "fish\x00", Back: "poisson"},
		"oversized":      {Front: "fish", Back: strings.Repeat("a", generator.MaxShortTextLength+1)},
	} {
		t.Run(name, func(t *testing.T) {
			studySet := createStudySet()
			studySet.Flashcards = append(studySet.Flashcards, card)

			validated, err := generator.ValidateStudySet(studySet)

			require.NoError(t, err)
			require.Equal(t, createStudySet().Flashcards, validated.Flashcards)
		})
	}
}

func TestInvalidQuizQuestionIsDropped(t *testing.T) {
	options := []string{"a", "b", "c", "d"}
	for name, question := range map[string]generator.QuizQuestion{
		"three options":      {Prompt: "?", Options: options[:3], Explanation: "x"},
		"repeated option":    {Prompt: "?", Options: []string{"a", "A", "c", "d"}, Explanation: "x"},
		"index out of range": {Prompt: "?", Options: options, CorrectIndex: 4, Explanation: "x"},
		"no explanation":     {Prompt: "?", Options: options},
	} {
		t.Run(name, func(t *testing.T) {
			studySet := createStudySet()
			studySet.QuizQuestions = []generator.QuizQuestion{question}

			validated, err := generator.ValidateStudySet(studySet)

			require.NoError(t, err)
			require.Equal(t, []generator.QuizQuestion{}, validated.QuizQuestions)
		})
	}
}

func TestTwoCardsAreTooThin(t *testing.T) {
	_, err := generator.ValidateStudySet(generator.StudySet{Flashcards: createStudySet().Flashcards[:2]})

	require.ErrorIs(t, err, generator.ErrMaterialTooThin)
}

func TestComputedExercisesNeedNoCard(t *testing.T) {
	exercise := generator.Exercise{Statement: "Calcule 1/2 + 1/2.", Answer: "1", Topic: "fractions"}

	_, err := generator.ValidateStudySet(generator.StudySet{Exercises: []generator.Exercise{exercise}})

	require.NoError(t, err)
}

func TestWellFormedPredictiveTestIsAccepted(t *testing.T) {
	require.NoError(t, generator.ValidatePredictiveTest(createPredictiveTest()))
}

func TestMalformedPredictiveTestIsRefused(t *testing.T) {
	for name, corrupt := range map[string]func(*generator.PredictiveTest){
		"four questions": func(test *generator.PredictiveTest) { test.Questions, test.TotalPoints = test.Questions[:4], 16 },
		"wrong total":    func(test *generator.PredictiveTest) { test.TotalPoints = 10 },
		"no answer":      func(test *generator.PredictiveTest) { test.Questions[0].WorkedAnswer = "" },
		"quarter points": func(test *generator.PredictiveTest) { test.Questions[0].Points, test.TotalPoints = 4.25, 20.25 },
	} {
		t.Run(name, func(t *testing.T) {
			test := createPredictiveTest()
			corrupt(&test)

			require.ErrorIs(t, generator.ValidatePredictiveTest(test), generator.ErrInvalidPredictiveTest)
		})
	}
}

type emptyGenerator struct{}

func (emptyGenerator) GenerateStudySet(context.Context, generator.Lesson) (generator.StudySet, error) {
	return generator.StudySet{}, nil
}

func (emptyGenerator) GeneratePredictiveTest(context.Context, generator.PredictiveTestRequest) (generator.PredictiveTest, error) {
	return generator.PredictiveTest{}, nil
}

func TestWithValidationChecksBothOutputs(t *testing.T) {
	validating := generator.WithValidation(emptyGenerator{})

	_, studySetError := validating.GenerateStudySet(t.Context(), generator.Lesson{})
	_, testError := validating.GeneratePredictiveTest(t.Context(), generator.PredictiveTestRequest{})

	require.ErrorIs(t, studySetError, generator.ErrMaterialTooThin)
	require.ErrorIs(t, testError, generator.ErrInvalidPredictiveTest)
}

package modelserver_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/modelserver"
	"buvard/server/internal/llm/llmtest"
)

var (
	lesson        = generator.Lesson{Text: strings.Repeat("Le magma est une roche en fusion.\n", 10)}
	fallbackCards = []generator.Flashcard{{Front: "a", Back: "1"}, {Front: "b", Back: "2"}, {Front: "c", Back: "3"}}
)

type fallbackGenerator struct{ generator.Generator }

func (fallbackGenerator) GenerateStudySet(context.Context, generator.Lesson) (generator.StudySet, error) {
	return generator.StudySet{Flashcards: fallbackCards}, nil
}

func startGenerator(t *testing.T, content string) generator.Generator {
	return modelserver.NewGenerator(llmtest.StartClient(t, llmtest.ReplyCompletion(content, "stop"), time.Minute), fallbackGenerator{})
}

func TestEachFailureFallsBackForAStudySet(t *testing.T) {
	for name, handler := range llmtest.Failures {
		modelGenerator := modelserver.NewGenerator(llmtest.StartClient(t, handler, llmtest.FailureTimeout), fallbackGenerator{})

		studySet, err := modelGenerator.GenerateStudySet(t.Context(), lesson)

		require.NoError(t, err, name)
		assert.Equal(t, fallbackCards, studySet.Flashcards, name)
	}
}

func TestOnlyWellFormedQuestionsThatQuoteTheLessonAreKept(t *testing.T) {
	modelGenerator := startGenerator(t, `{"exercises": [],
		"flashcards": [{"front": "x", "back": "1"}, {"front": "y", "back": "2"}, {"front": "z", "back": "3"}],
		"questions": [
			{"prompt": "Quoted", "right_answer": "magma", "wrong_answers": ["a", "b", "c"], "quote": "Le magma est une roche en fusion."},
			{"prompt": "Invented", "right_answer": "lave", "wrong_answers": ["a", "b", "c"], "quote": "La lave coule."},
			{"prompt": "Three options", "right_answer": "magma", "wrong_answers": ["a", "b"], "quote": "Le magma"}]}`)

	studySet, err := modelGenerator.GenerateStudySet(t.Context(), lesson)

	require.NoError(t, err)
	require.Len(t, studySet.QuizQuestions, 1)
	question := studySet.QuizQuestions[0]
	assert.Equal(t, "Quoted", question.Prompt)
	assert.Equal(t, "magma", question.Options[question.CorrectIndex])
}

func TestModelsPointsAreScaledToTheTeachersTotal(t *testing.T) {
	question := `{"heading": "", "prompt": "Définis le magma.", "points": 7, "worked_answer": "Une roche en fusion.", "marking_scheme": []}`
	modelGenerator := startGenerator(t, `{"style_notes": [], "questions": [`+strings.Repeat(question+",", 4)+question+`]}`)
	pastTest := "Contrôle /10\nExercice 1 (4 points)\n1. Définis un séisme.\n2. Cite deux plaques.\nExercice 2 (6 points)\nExplique une faille."

	test, err := modelGenerator.GeneratePredictiveTest(t.Context(), generator.PredictiveTestRequest{Lesson: lesson, PastTests: []string{pastTest}})

	require.NoError(t, err)
	assert.Equal(t, 10.0, test.TotalPoints)
	assert.Equal(t, 2.0, test.Questions[0].Points)
}

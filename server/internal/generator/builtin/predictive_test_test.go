package builtin_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/builtin"
)

var historyPageNames = []string{"histoire-vous-page-1", "histoire-vous-page-2"}

func readPastTests(t *testing.T, pageNames ...string) []string {
	t.Helper()
	var pages []string
	for _, name := range pageNames {
		page, err := os.ReadFile(filepath.Join("..", "examformat", "testdata", name+".txt"))
		require.NoError(t, err)
		pages = append(pages, string(page))
	}
	return pages
}

func generatePaper(t *testing.T, lesson generator.Lesson, pageNames ...string) generator.PredictiveTest {
	t.Helper()
	request := generator.PredictiveTestRequest{Lesson: lesson, PastTests: readPastTests(t, pageNames...)}
	paper, err := builtin.NewGenerator().GeneratePredictiveTest(t.Context(), request)
	require.NoError(t, err, lesson.Title, pageNames)
	return paper
}

func joinPrompts(paper generator.PredictiveTest) string {
	var prompts []string
	for _, question := range paper.Questions {
		prompts = append(prompts, question.Prompt)
	}
	return strings.Join(prompts, "\n")
}

func TestEveryLessonFillsEveryFormatWithDistinctMarkedQuestions(t *testing.T) {
	for _, lessonName := range []string{"histoire-revolution", "francais-romantisme", "maths-pythagore"} {
		for _, pageName := range []string{
			"maths-infinitive", "maths-quiz-tu", "svt-noisy", "histoire-vous-page-1", "francais-no-scale", "physique-slash-scale", "philosophie-essay",
		} {
			prompts := map[string]bool{}
			for _, question := range generatePaper(t, readLesson(t, lessonName), pageName).Questions {
				assert.NotContains(t, prompts, question.Prompt)
				assert.NotEmpty(t, question.MarkingScheme)
				prompts[question.Prompt] = true
			}
		}
	}
}

func TestPaperTakesTheTeachersTotalAndDuration(t *testing.T) {
	paper := generatePaper(t, readLesson(t, "histoire-revolution"), historyPageNames...)

	assert.InDelta(t, 40, paper.TotalPoints, 0)
	assert.Equal(t, 120, paper.DurationMinutes)
}

func TestExercisesKeepTheTeachersPoints(t *testing.T) {
	var exercisePoints []float64
	for _, question := range generatePaper(t, readLesson(t, "maths-pythagore"), "maths-infinitive").Questions {
		if question.Heading != "" {
			exercisePoints = append(exercisePoints, 0)
		}
		exercisePoints[len(exercisePoints)-1] += question.Points
	}

	assert.Equal(t, []float64{6, 5.5, 8.5}, exercisePoints)
}

func TestUnlikeTeachersGiveUnlikeVerbsOnOneChapter(t *testing.T) {
	lesson := readLesson(t, "histoire-revolution")

	vousPrompts := joinPrompts(generatePaper(t, lesson, historyPageNames...))
	tuPrompts := joinPrompts(generatePaper(t, lesson, "svt-noisy"))

	assert.Regexp(t, `(?s)^Datez .*Définissez .*Remettez .*Rédigez `, vousPrompts)
	assert.Regexp(t, `(?s)^Définis .*Complète .*Justifie ta réponse.*Rédige `, tuPrompts)
	assert.NotRegexp(t, `(?m)^\pL+ez `, tuPrompts)
}

func TestUnlikeTeachersGiveUnlikeKindsOnOneChapter(t *testing.T) {
	lesson := readLesson(t, "maths-pythagore")

	quizPrompts := joinPrompts(generatePaper(t, lesson, "maths-quiz-tu"))
	calculationPrompts := joinPrompts(generatePaper(t, lesson, "maths-infinitive"))

	assert.Equal(t, 4, strings.Count(quizPrompts, "Entoure la bonne réponse."))
	assert.NotContains(t, calculationPrompts, "bonne réponse")
}

func TestTrueOrFalseHeadingIsNotRepeatedInItsQuestions(t *testing.T) {
	paper := generatePaper(t, readLesson(t, "ses-socialisation"), "maths-quiz-tu")

	assert.Equal(t, "Exercice 2 : Vrai ou faux", paper.Questions[4].Heading)
	assert.NotContains(t, joinPrompts(paper), "Vrai ou faux")
}

func TestTeachersExplanationStaysAnExplanation(t *testing.T) {
	paper := generatePaper(t, readLesson(t, "geographie-metropoles"), historyPageNames...)

	assert.Regexp(t, `^Expliquez `, paper.Questions[3].Prompt)
}

func TestTeacherWhoAsksDirectQuestionsGetsDirectQuestions(t *testing.T) {
	for _, question := range generatePaper(t, readLesson(t, "francais-romantisme"), "francais-no-scale").Questions {
		assert.Contains(t, question.Prompt, "?")
	}
}

func TestAnotherSeedGivesAnotherPaper(t *testing.T) {
	lesson := readLesson(t, "histoire-revolution")
	first := joinPrompts(generatePaper(t, lesson, historyPageNames...))
	lesson.Seed++

	assert.NotEqual(t, first, joinPrompts(generatePaper(t, lesson, historyPageNames...)))
}

func TestStyleNotesSayWhichKindsCouldNotBeImitated(t *testing.T) {
	notes := generatePaper(t, readLesson(t, "histoire-revolution"), "maths-infinitive").StyleNotes

	assert.Contains(t, notes, "Ce chapitre ne permet pas d'écrire des calculs et des problèmes : d'autres questions les remplacent.")
}

func TestStyleNotesDoNotPresentTheDefaultScaleAsTheTeachers(t *testing.T) {
	notes := generatePaper(t, readLesson(t, "francais-romantisme"), "francais-no-scale").StyleNotes

	assert.Contains(t, notes, "Aucun barème n'est lisible : ce contrôle blanc est noté sur 20 points.")
}

func TestUnreadablePhotosGiveNoPaper(t *testing.T) {
	request := generator.PredictiveTestRequest{Lesson: readLesson(t, "histoire-revolution"), PastTests: []string{"", "~ ;; lI"}}

	_, err := builtin.NewGenerator().GeneratePredictiveTest(t.Context(), request)

	assert.ErrorIs(t, err, generator.ErrPastTestsUnreadable)
}

func TestThinChapterGivesNoPaper(t *testing.T) {
	lesson := generator.Lesson{Subject: "Histoire", Text: "En 1685, Louis XIV révoque l'édit de Nantes."}
	request := generator.PredictiveTestRequest{Lesson: lesson, PastTests: readPastTests(t, historyPageNames...)}

	_, err := builtin.NewGenerator().GeneratePredictiveTest(t.Context(), request)

	assert.ErrorIs(t, err, generator.ErrMaterialTooThin)
}

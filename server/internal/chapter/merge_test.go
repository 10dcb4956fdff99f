package chapter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/chapter"
)

func (f fixture) changeDistractor() {
	f.generator.configure(func() { f.generator.distractor = "other" })
}

func TestRegeneratingAnUnchangedLessonChangesNothing(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter(buildLesson(3))
	expected := f.getStudySet(id)

	f.regenerate(id)

	actual := f.getStudySet(id)
	actual.Revision = expected.Revision
	assert.Equal(t, expected, actual)
}

func TestRegenerationFollowsTheCorrectedLesson(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("kept: 1\ndropped: 2")

	f.replaceLesson(id, "added: 3\nkept: corrected")

	studySet := f.getStudySet(id)
	assert.Equal(t, []string{"added: 3", "kept: corrected"}, f.listCardTexts(id))
	assert.Len(t, studySet.QuizQuestions, 2)
	assert.Len(t, studySet.Exercises, 2)
}

func TestRegenerationKeepsTheStudentsOwnCards(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.student.Post("/flashcards", buildCards(id, "own")).RequireStatus(http.StatusCreated)

	f.replaceLesson(id, "b: 2")

	assert.Equal(t, []string{"b: 2", "own: mine"}, f.listCardTexts(id))
}

func TestRegenerationKeepsAnEditedCardWithoutDuplicatingIt(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.student.Patch(getPath("flashcards", f.getStudySet(id).Flashcards[0].ID), object{"front": "edited"})

	f.regenerate(id)

	assert.Equal(t, []string{"edited: 1"}, f.listCardTexts(id))
}

func TestRegenerationKeepsBoxesEvenOfCardsNoLongerGenerated(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1\nb: 2")
	for _, card := range f.getStudySet(id).Flashcards {
		f.student.Patch(getPath("flashcards", card.ID), object{"box": 3, "next_due": "2027-01-15"})
	}
	expected := f.getStudySet(id).Flashcards

	f.replaceLesson(id, "a: 1")

	assert.Equal(t, expected, f.getStudySet(id).Flashcards)
}

func TestRegenerationDoesNotRestoreDeletedCardsOrQuestions(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	studySet := f.getStudySet(id)
	f.student.Delete(getPath("flashcards", studySet.Flashcards[0].ID)).RequireStatus(http.StatusNoContent)
	f.student.Delete(getPath("quiz-questions", studySet.QuizQuestions[0].ID)).RequireStatus(http.StatusNoContent)
	f.changeDistractor()

	f.regenerate(id)

	assert.Empty(t, f.getStudySet(id).Flashcards)
	assert.Empty(t, f.getStudySet(id).QuizQuestions)
}

func TestRegenerationKeepsAnEditedQuestion(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.student.Patch(getPath("quiz-questions", f.getStudySet(id).QuizQuestions[0].ID), object{"prompt": "edited"})
	expected := f.getStudySet(id).QuizQuestions
	f.changeDistractor()

	f.regenerate(id)

	assert.Equal(t, expected, f.getStudySet(id).QuizQuestions)
}

func TestRegenerationKeepsAnExercisesStatus(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.student.Patch(getPath("exercises", f.getStudySet(id).Exercises[0].ID), object{"status": "solved"})

	f.replaceLesson(id, "b: 2\na: 1")

	assert.Equal(t, apitypes.ExerciseStatusSolved, f.getStudySet(id).Exercises[1].Status)
}

func TestOfflineAnswerRestoresACardRetiredMeanwhile(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	card := f.getStudySet(id).Flashcards[0]
	f.replaceLesson(id, "b: 2")

	f.student.Patch(getPath("flashcards", card.ID), object{"box": 2}).RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []string{"a: 1", "b: 2"}, f.listCardTexts(id))
}

func TestOfflineEditOfAQuestionWinsOverItsReplacement(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	question := f.getStudySet(id).QuizQuestions[0]
	f.changeDistractor()
	f.regenerate(id)

	f.student.Patch(getPath("quiz-questions", question.ID), object{"prompt": "edited"}).RequireStatus(http.StatusOK)

	questions := f.getStudySet(id).QuizQuestions
	require.Len(t, questions, 1)
	assert.Equal(t, "edited", questions[0].Prompt)
}

func TestOfflineMarkOfADroppedExerciseIsObsolete(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	exercise := f.getStudySet(id).Exercises[0]

	f.replaceLesson(id, "b: 2")

	f.student.Patch(getPath("exercises", exercise.ID), object{"status": "solved"}).RequireError(http.StatusGone, "row_deleted")
}

func TestRetiredRowsAreDeletedAfterSixMonths(t *testing.T) {
	f := startFixture(t)
	f.replaceLesson(f.createChapter("a: 1"), "b: 2")
	countRows := func() int { return f.CountRows("flashcards", "true") + f.CountRows("quiz_questions", "true") }

	f.Clock.Advance(179 * 24 * time.Hour)
	f.RunCronTask(chapter.CronDeleteRetiredRows)
	require.Equal(t, 4, countRows())
	f.Clock.Advance(2 * 24 * time.Hour)
	f.RunCronTask(chapter.CronDeleteRetiredRows)

	assert.Equal(t, 2, countRows())
}

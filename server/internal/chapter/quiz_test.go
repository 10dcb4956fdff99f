package chapter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func (f fixture) createQuestions(count int) []apitypes.QuizQuestion {
	return f.getStudySet(f.createChapter(buildLesson(count))).QuizQuestions
}

func TestSevenRightOfTenScoresSevenAndEarnsTwelvePoints(t *testing.T) {
	f := startFixture(t)

	reply := f.postAttempt(buildAttempt(f.createQuestions(10), 7))

	assert.Equal(t, []int{7, 10}, []int{reply.Attempt.Score, reply.Attempt.Total})
	assert.Equal(t, 12, reply.Award.MustGet().Points)
	assert.Equal(t, 12, f.student.LoadProfile().Points)
}

func TestSecondQuizOfTheDayIsStoredButEarnsNothing(t *testing.T) {
	f := startFixture(t)
	questions := f.createQuestions(2)
	f.postAttempt(buildAttempt(questions, 0))
	f.Clock.Advance(time.Minute)

	reply := f.postAttempt(buildAttempt(questions, 2))

	assert.True(t, reply.Award.IsNull())
	assert.Equal(t, reply.Attempt, f.getStudySet(questions[0].ChapterID).QuizAttempts[0])
}

func TestReplayedAttemptIsStoredOnce(t *testing.T) {
	f := startFixture(t)
	attempt := buildAttempt(f.createQuestions(1), 1)
	f.postAttempt(attempt)
	f.Clock.Advance(24 * time.Hour)

	f.postAttempt(attempt)

	assert.Equal(t, 1, f.CountRows("quiz_attempts", "true"))
	assert.Equal(t, 6, f.student.LoadProfile().Points)
}

func TestRetryOfMistakesEarnsNothing(t *testing.T) {
	f := startFixture(t)
	attempt := buildAttempt(f.createQuestions(1), 1)
	attempt["is_retry"] = true

	reply := f.postAttempt(attempt)

	assert.True(t, reply.Attempt.IsRetry)
	assert.Zero(t, f.student.LoadProfile().Points)
}

func TestOfflineAttemptCountsOnItsOwnDay(t *testing.T) {
	f := startFixture(t)
	yesterday := f.Clock.Now().Add(-24 * time.Hour)

	reply := f.postAttempt(buildAttempt(f.createQuestions(1), 1), servertest.WithEditedAt(yesterday))

	assert.True(t, yesterday.Equal(reply.Attempt.CreatedAt))
	assert.Equal(t, 1, f.CountRows("point_events", "earned_on = '2027-01-10'"))
}

func TestOfflineAttemptOnReplacedOrDeletedQuestionsStillCounts(t *testing.T) {
	f := startFixture(t)
	questions := f.createQuestions(3)
	f.student.Delete(getPath("quiz-questions", questions[0].ID)).RequireStatus(http.StatusNoContent)
	f.replaceLesson(questions[0].ChapterID, "term 1: corrected")

	reply := f.postAttempt(buildAttempt(questions, 3))

	assert.Equal(t, 8, reply.Award.MustGet().Points)
}

func TestAttemptThatRepeatsAQuestionIsRefused(t *testing.T) {
	f := startFixture(t)
	questions := f.createQuestions(1)

	response := f.student.Post("/quiz-attempts", buildAttempt(append(questions, questions[0]), 2))

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestAttemptWithAnotherChaptersQuestionIsRefused(t *testing.T) {
	f := startFixture(t)

	response := f.student.Post("/quiz-attempts", buildAttempt(append(f.createQuestions(1), f.createQuestions(1)...), 2))

	response.RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestEditedQuestionIsScoredWithItsNewAnswer(t *testing.T) {
	f := startFixture(t)
	path := getPath("quiz-questions", f.createQuestions(1)[0].ID)
	patch := object{"options": []string{"a", "b", "c", "d"}, "correct_index": 2}
	question := servertest.Decode[apitypes.QuizQuestion](f.student.Patch(path, patch), http.StatusOK)
	require.Equal(t, "c", question.Options[question.CorrectIndex])

	assert.Equal(t, 1, f.postAttempt(buildAttempt([]apitypes.QuizQuestion{question}, 1)).Attempt.Score)
}

func TestQuestionWithAmbiguousOptionsIsRefused(t *testing.T) {
	f := startFixture(t)
	path := getPath("quiz-questions", f.createQuestions(1)[0].ID)

	for _, patch := range []object{
		{"options": []string{"a", "b", "c", "d"}},
		{"options": []string{"a", "a", "c", "d"}, "correct_index": 0},
		{"options": []string{"a", "b", "c"}, "correct_index": 0},
	} {
		f.student.Patch(path, patch).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestLateEditDoesNotRestoreADeletedQuestion(t *testing.T) {
	f := startFixture(t)
	path := getPath("quiz-questions", f.createQuestions(1)[0].ID)
	for range 2 {
		f.student.Delete(path).RequireStatus(http.StatusNoContent)
	}

	f.student.Patch(path, object{"prompt": "edited"}).RequireError(http.StatusGone, "row_deleted")
}

package chapter_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/chapter"
	"buvard/server/internal/generator"
	"buvard/server/internal/servertest"
)

// startBlockedChapter returns a chapter whose job waits inside the generator until release is called.
func (f fixture) startBlockedChapter(text string) (created apitypes.Chapter, release func()) {
	started, released := make(chan struct{}), make(chan struct{})
	f.generator.configure(func() {
		f.generator.beforeGeneration = func(lesson generator.Lesson) error {
			if lesson.Text == text {
				close(started)
				<-released
			}
			return nil
		}
	})
	created = servertest.Decode[apitypes.Chapter](f.student.Post("/chapters", buildChapter(buildTextPage(text))), http.StatusAccepted)
	<-started
	return created, func() {
		close(released)
		f.WaitForJobs()
	}
}

func TestChapterIsGeneratingUntilItsJobEnds(t *testing.T) {
	f := startFixture(t)

	created, release := f.startBlockedChapter("a: 1")
	release()

	assert.Equal(t, apitypes.ChapterStatusGenerating, created.Status)
	assert.Equal(t, apitypes.ChapterStatusReady, f.getChapter(created.ID).Status)
}

func TestGenerationStoresCardsQuestionsAndExercisesInOrder(t *testing.T) {
	f := startFixture(t)

	id := f.createChapterWithPages(buildTextPage("b: 2"), buildTextPage("a: 1"))

	studySet := f.getStudySet(id)
	assert.Equal(t, []string{"b: 2", "a: 1"}, f.listCardTexts(id))
	assert.Equal(t, []string{"2", "x", "y", "z"}, studySet.QuizQuestions[0].Options)
	assert.Equal(t, "Define a", studySet.Exercises[1].Statement)
}

func TestNewCardIsInBoxOneAndDueOnTheStudentsToday(t *testing.T) {
	f := startFixture(t)
	f.Clock.Set(time.Date(2027, time.January, 11, 23, 30, 0, 0, time.UTC))

	card := f.getStudySet(f.createChapter("a: 1")).Flashcards[0]

	assert.Equal(t, 1, card.Box)
	assert.Equal(t, "2027-01-12", card.NextDue.String())
}

func TestThinLessonFailsWithItsCause(t *testing.T) {
	f := startFixture(t)

	failed := f.getChapter(f.createChapter("Bonjour"))

	assert.Equal(t, apitypes.ChapterStatusFailed, failed.Status)
	assert.Equal(t, "material_too_thin", failed.FailureCode.MustGet())
}

func TestGenerationFailsAfterItsLastAttempt(t *testing.T) {
	f := startFixture(t)
	f.failGenerations()

	failed := f.getChapter(f.createChapter("a: 1"))

	assert.Equal(t, apitypes.ChapterStatusFailed, failed.Status)
	assert.Equal(t, "generation_failed", failed.FailureCode.MustGet())
}

func TestGeneratorPanicFailsTheChapter(t *testing.T) {
	f := startFixture(t)
	f.generator.configure(func() {
		f.generator.beforeGeneration = func(generator.Lesson) error { panic("generator bug") }
	})

	assert.Equal(t, apitypes.ChapterStatusFailed, f.getChapter(f.createChapter("a: 1")).Status)
}

func TestRetryRecoversAFailedChapter(t *testing.T) {
	f := startFixture(t)
	f.failGenerations()
	id := f.createChapter("a: 1")
	f.generator.configure(func() { f.generator.beforeGeneration = nil })

	f.regenerate(id)

	assert.Equal(t, apitypes.ChapterStatusReady, f.getChapter(id).Status)
	assert.True(t, f.getChapter(id).FailureCode.IsNull())
}

func TestFailedRegenerationKeepsTheCards(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.failGenerations()

	f.regenerate(id)

	assert.Equal(t, []string{"a: 1"}, f.listCardTexts(id))
}

func TestSupersededJobSavesNothing(t *testing.T) {
	f := startFixture(t)
	created, release := f.startBlockedChapter("old: 1")
	pagePath := getPath("chapter-pages", f.getStudySet(created.ID).Pages[0].ID)

	f.student.Send(http.MethodPut, pagePath, object{"text": "new: 2"}).RequireStatus(http.StatusAccepted)
	release()

	assert.Equal(t, []string{"new: 2"}, f.listCardTexts(created.ID))
	assert.Equal(t, 1, f.CountRows("flashcards", "true"))
}

func TestChapterDeletedDuringItsJobStaysDeleted(t *testing.T) {
	f := startFixture(t)
	created, release := f.startBlockedChapter("a: 1")

	f.student.Delete(getPath("chapters", created.ID)).RequireStatus(http.StatusNoContent)
	release()

	assert.Zero(t, f.CountRows("chapters", "true")+f.CountRows("flashcards", "true"))
}

func TestStalledGenerationFailsAfterAnHour(t *testing.T) {
	f := startFixture(t)
	created, release := f.startBlockedChapter("a: 1")
	defer release()

	f.RunCronTask(chapter.CronFailStalledGenerations)
	require.Equal(t, apitypes.ChapterStatusGenerating, f.getChapter(created.ID).Status)
	f.Clock.Advance(61 * time.Minute)
	f.RunCronTask(chapter.CronFailStalledGenerations)

	assert.Equal(t, apitypes.ChapterStatusFailed, f.getChapter(created.ID).Status)
}

func TestGenerationsAreLimitedToSixtyAnHour(t *testing.T) {
	f := startFixture(t)
	path := getPath("chapters", f.createChapterWithPages(), "generations")

	for range 60 {
		f.student.Post(path, nil).RequireStatus(http.StatusAccepted)
	}

	f.student.Post(path, nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestGeneratedTextGetsFrenchTypography(t *testing.T) {
	f := startFixture(t)

	id := f.createChapter("Qu'est-ce ?: l'onde")

	assert.Equal(t, []string{"Qu’est-ce\u00a0?: l’onde"}, f.listCardTexts(id))
}

package chapter_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func TestChapterWithoutPagesIsReadyAtOnce(t *testing.T) {
	f := startFixture(t)

	chapter := servertest.Decode[apitypes.Chapter](f.student.Post("/chapters", buildChapter()), http.StatusAccepted)

	assert.Equal(t, apitypes.ChapterStatusReady, chapter.Status)
}

func TestRepeatedCreationAddsNothing(t *testing.T) {
	f := startFixture(t)
	body := buildChapter(buildTextPage("a: 1"))

	for range 2 {
		f.student.Post("/chapters", body).RequireStatus(http.StatusAccepted)
		f.WaitForJobs()
	}

	assert.Equal(t, 1, f.CountRows("chapters", "generation_number = 1"))
	assert.Equal(t, 1, f.CountRows("chapter_pages", "true"))
}

func TestChaptersAreListedNewestFirst(t *testing.T) {
	f := startFixture(t)
	older := f.createChapterWithPages()
	f.Clock.Advance(time.Minute)
	newer := f.createChapterWithPages()

	chapters := servertest.Decode[apitypes.ChapterList](f.student.Get("/chapters"), http.StatusOK).Chapters

	require.Len(t, chapters, 2)
	assert.Equal(t, []uuid.UUID{newer, older}, []uuid.UUID{chapters[0].ID, chapters[1].ID})
}

func TestArchivingCanBeUndone(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages()

	for _, isArchived := range []bool{true, false} {
		f.student.Patch(getPath("chapters", id), object{"is_archived": isArchived}).RequireStatus(http.StatusOK)
		assert.Equal(t, isArchived, f.getChapter(id).IsArchived)
	}
}

func TestOlderEditOfATitleLoses(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages()
	earlier := servertest.WithEditedAt(f.Clock.Now().Add(-time.Hour))

	f.student.Patch(getPath("chapters", id), object{"title": "Later"}).RequireStatus(http.StatusOK)
	f.student.Patch(getPath("chapters", id), object{"title": "Earlier"}, earlier).RequireStatus(http.StatusOK)

	assert.Equal(t, "Later", f.getChapter(id).Title)
}

func TestChangingTheSubjectMovesTheQuizScores(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.postAttempt(buildAttempt(f.getStudySet(id).QuizQuestions, 1))

	f.student.Patch(getPath("chapters", id), object{"subject": "Physique"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.CountRows("quiz_attempts", "subject = 'Physique'"))
}

func TestDeletedChapterLeavesItsScoresAndPoints(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	f.postAttempt(buildAttempt(f.getStudySet(id).QuizQuestions, 1))

	f.student.Delete(getPath("chapters", id)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.CountRows("quiz_attempts", "subject = 'SVT'"))
	assert.Equal(t, 6, f.student.LoadProfile().Points)
}

func TestDeletedChapterIsUnlinkedFromItsTest(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages()
	test := object{"id": uuid.New(), "type": "test", "subject": "SVT", "title": "Séismes", "due_date": "2027-01-18", "chapter_id": id}
	f.student.Post("/items", test).RequireStatus(http.StatusCreated)

	f.student.Delete(getPath("chapters", id)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.CountRows("planner_items", "chapter_id IS NULL"))
}

func TestLateEditOfADeletedChaptersCardIsObsolete(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	card := f.getStudySet(id).Flashcards[0]

	f.student.Delete(getPath("chapters", id)).RequireStatus(http.StatusNoContent)

	f.student.Patch(getPath("flashcards", card.ID), object{"box": 2}).RequireError(http.StatusGone, "row_deleted")
}

func TestInvalidChapterIsRefusedAndNothingIsSaved(t *testing.T) {
	f := startFixture(t)
	halfLesson := strings.Repeat("é", 30_001)
	foreignPhoto := object{"id": uuid.New(), "image_url": f.CreateStudent().UploadPhoto()}
	pagesByCode := map[string][]object{
		"validation_failed": {{"id": uuid.New()}},
		"lesson_too_long":   {buildTextPage(halfLesson), buildTextPage(halfLesson)},
		"media_not_found":   {buildTextPage("a: 1"), foreignPhoto},
	}

	for expectedCode, pages := range pagesByCode {
		f.student.Post("/chapters", buildChapter(pages...)).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}

	assert.Zero(t, f.CountRows("chapters", "true"))
}

func TestAnotherStudentReachesNothingOfAChapter(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("topic: fractions")
	studySet := f.getStudySet(id)
	other := f.CreateStudent()
	pagePath := getPath("chapter-pages", studySet.Pages[0].ID)
	cardPath := getPath("flashcards", studySet.Flashcards[0].ID)
	questionPath := getPath("quiz-questions", studySet.QuizQuestions[0].ID)
	exercisePath := getPath("exercises", studySet.Exercises[0].ID)

	for _, response := range []*servertest.Response{
		other.Get(getPath("chapters", id)),
		other.Get(getPath("chapters", id, "study-set")),
		other.Patch(getPath("chapters", id), object{"title": "Mine"}),
		other.Delete(getPath("chapters", id)),
		other.Post(getPath("chapters", id, "generations"), nil),
		other.Post(getPath("chapters", id, "pages"), object{"pages": []object{buildTextPage("a: 1")}}),
		other.Post(getPath("chapters", id, "corrections"), object{"corrections": []object{}}),
		other.Send(http.MethodPut, pagePath, object{"text": "a: 1"}),
		other.Delete(pagePath),
		other.Post("/flashcards", buildCards(id, "a")),
		other.Patch(cardPath, object{"box": 5}),
		other.Delete(cardPath),
		other.Post("/flashcard-sessions", object{"chapter_id": id}),
		other.Patch(questionPath, object{"prompt": "Mine"}),
		other.Delete(questionPath),
		other.Post("/quiz-attempts", buildAttempt(studySet.QuizQuestions, 1)),
		other.Patch(exercisePath, object{"status": "solved"}),
		other.Post(exercisePath+"/variants", nil),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}

	assert.Empty(t, servertest.Decode[apitypes.ChapterList](other.Get("/chapters"), http.StatusOK).Chapters)
	assert.Equal(t, studySet, f.getStudySet(id))
}

func TestEveryChangeOfAStudySetIncreasesTheRevision(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("topic: fractions")
	studySet := f.getStudySet(id)
	cardPath := getPath("flashcards", studySet.Flashcards[0].ID)
	questionPath := getPath("quiz-questions", studySet.QuizQuestions[0].ID)
	exercisePath := getPath("exercises", studySet.Exercises[0].ID)

	for index, change := range []func(){
		func() { f.student.Post("/flashcards", buildCards(id, "a")) },
		func() { f.student.Patch(cardPath, object{"box": 2}) },
		func() { f.student.Delete(cardPath) },
		func() { f.postAttempt(buildAttempt(studySet.QuizQuestions, 1)) },
		func() { f.student.Patch(questionPath, object{"prompt": "b"}) },
		func() { f.student.Delete(questionPath) },
		func() { f.student.Patch(exercisePath, object{"status": "redo"}) },
		func() { f.student.Post(exercisePath+"/variants", nil) },
		func() { f.regenerate(id) },
	} {
		previousRevision := f.getChapter(id).Revision
		change()
		assert.Greater(t, f.getChapter(id).Revision, previousRevision, "change %d", index)
	}
}

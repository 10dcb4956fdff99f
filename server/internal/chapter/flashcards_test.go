package chapter_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func (f fixture) completeSession(id uuid.UUID, options ...servertest.RequestOption) {
	f.student.Post("/flashcard-sessions", object{"chapter_id": id}, options...).RequireStatus(http.StatusOK)
}

func TestPastedCardsAreAddedOnceInTheirOrder(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages()
	body := buildCards(id, "b", "a")

	for range 2 {
		f.student.Post("/flashcards", body).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{"b: mine", "a: mine"}, f.listCardTexts(id))
}

func TestCardDeletedBeforeItsListArrivesStaysDeleted(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages()
	body := buildCards(id, "a", "b")
	f.student.Delete(getPath("flashcards", body["flashcards"].([]object)[1]["id"].(uuid.UUID))).RequireStatus(http.StatusNoContent)

	f.student.Post("/flashcards", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"a: mine"}, f.listCardTexts(id))
}

func TestListPastTheCardLimitIsRefusedWhole(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")

	response := f.student.Post("/flashcards", buildCards(id, slices.Repeat([]string{"b"}, 500)...))

	response.RequireError(http.StatusConflict, "limit_reached")
	assert.Len(t, f.listCardTexts(id), 1)
}

func TestScheduleComputedOnThePhoneIsStored(t *testing.T) {
	f := startFixture(t)
	path := getPath("flashcards", f.getStudySet(f.createChapter("a: 1")).Flashcards[0].ID)

	response := f.student.Patch(path, object{"box": 3, "next_due": "2027-01-15", "last_answered_on": "2027-01-11"})

	card := servertest.Decode[apitypes.Flashcard](response, http.StatusOK)
	assert.Equal(t, []any{3, "2027-01-15", "2027-01-11"}, []any{card.Box, card.NextDue.String(), card.LastAnsweredOn.MustGet().String()})
}

func TestUndoClearsTheFirstAnswer(t *testing.T) {
	f := startFixture(t)
	path := getPath("flashcards", f.getStudySet(f.createChapter("a: 1")).Flashcards[0].ID)
	f.student.Patch(path, object{"last_answered_on": "2027-01-11"}).RequireStatus(http.StatusOK)

	card := servertest.Decode[apitypes.Flashcard](f.student.Patch(path, object{"last_answered_on": nil}), http.StatusOK)

	assert.True(t, card.LastAnsweredOn.IsNull())
}

func TestBoxOutsideOneToFiveIsRefused(t *testing.T) {
	f := startFixture(t)
	path := getPath("flashcards", f.getStudySet(f.createChapter("a: 1")).Flashcards[0].ID)

	for _, box := range []int{0, 6} {
		f.student.Patch(path, object{"box": box}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestTextEditAndAnswerFromTwoPhonesBothSurvive(t *testing.T) {
	f := startFixture(t)
	path := getPath("flashcards", f.getStudySet(f.createChapter("a: 1")).Flashcards[0].ID)
	f.student.Patch(path, object{"box": 2}).RequireStatus(http.StatusOK)

	response := f.student.Patch(path, object{"back": "edited"}, servertest.WithEditedAt(f.Clock.Now().Add(-time.Hour)))

	card := servertest.Decode[apitypes.Flashcard](response, http.StatusOK)
	assert.Equal(t, []any{2, "edited"}, []any{card.Box, card.Back})
}

func TestFlashcardSessionEarnsFivePointsOncePerChapterAndDay(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")

	f.completeSession(id)
	f.completeSession(id)

	assert.Equal(t, 5, f.student.LoadProfile().Points)
}

func TestOfflineFlashcardSessionCountsOnItsOwnDay(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")

	f.completeSession(id, servertest.WithEditedAt(f.Clock.Now().Add(-24*time.Hour)))

	assert.Equal(t, 1, f.CountRows("point_events", "earned_on = '2027-01-10' AND subject = 'SVT'"))
}

func TestSessionOfAChapterWithoutCardsEarnsNothing(t *testing.T) {
	f := startFixture(t)

	f.completeSession(f.createChapterWithPages())

	assert.Zero(t, f.student.LoadProfile().Points)
}

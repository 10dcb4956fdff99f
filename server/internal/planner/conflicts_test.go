package planner_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"buvard/server/internal/servertest"
)

func TestLaterEditOfAFieldWinsEvenWhenItArrivesFirst(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	item := createItem(student, nil)

	patchItem(student, item.ID, object{"title": "later"}, editedMinutesAgo(1))
	result := patchItem(student, item.ID, object{"title": "earlier"}, editedMinutesAgo(2))

	assert.Equal(t, "later", result.Title)
}

func TestLaterArrivalWinsATie(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	item := createItem(student, nil)

	patchItem(student, item.ID, object{"title": "first"}, editedMinutesAgo(1))
	result := patchItem(student, item.ID, object{"title": "second"}, editedMinutesAgo(1))

	assert.Equal(t, "second", result.Title)
}

func TestEditsOfDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	item := createItem(student, nil)

	patchItem(student, item.ID, object{"title": "Thalès"}, editedMinutesAgo(1))
	result := patchItem(student, item.ID, object{"subject": "Géométrie"}, editedMinutesAgo(2))

	assert.Equal(t, "Thalès", result.Title)
	assert.Equal(t, "Géométrie", result.Subject)
}

func TestEditFromAFastClockDoesNotBlockLaterEdits(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	item := createItem(student, nil)

	patchItem(student, item.ID, object{"title": "fast clock"}, servertest.WithEditedAt(servertest.StartTime.AddDate(1, 0, 0)))
	server.Clock.Advance(time.Minute)

	assert.Equal(t, "right clock", patchItem(student, item.ID, object{"title": "right clock"}).Title)
}

func TestReplayedEditRepliesTheCurrentState(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	item := createItem(student, nil)
	editID := servertest.WithEditID(uuid.New())
	patchItem(student, item.ID, object{"title": "replayed"}, editID)
	patchItem(student, item.ID, object{"title": "current"})

	assert.Equal(t, "current", patchItem(student, item.ID, object{"title": "replayed"}, editID).Title)
}

func TestRefusedEditMayBeSentAgainUnderItsID(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	path := "/slots/" + createSlot(student, nil).ID.String()
	editID := servertest.WithEditID(uuid.New())
	student.Patch(path, object{"end_time": "07:00"}, editID).RequireStatus(http.StatusUnprocessableEntity)

	student.Patch(path, object{"end_time": "10:00"}, editID).RequireStatus(http.StatusOK)

	assert.Equal(t, "10:00", listSlots(student)[0].EndTime)
}

func TestNoEditBringsADeletedItemBack(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13)
	path := "/items/" + test.ID.String()
	student.Delete(path, editedMinutesAgo(5)).RequireStatus(http.StatusNoContent)

	student.Patch(path, object{"title": "late"}).RequireError(http.StatusGone, "row_deleted")
	student.Post("/items", buildItem(object{"id": test.ID})).RequireError(http.StatusGone, "row_deleted")
	student.Patch("/review-sessions/"+test.Sessions[0].ID.String(), object{"status": "done"}).RequireError(http.StatusGone, "row_deleted")
	assert.Empty(t, listItems(student, ""))
}

func TestDeletingTwiceSucceeds(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	path := "/items/" + createItem(student, nil).ID.String()

	student.Delete(path).RequireStatus(http.StatusNoContent)
	student.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestMalformedEditHeadersAreRefused(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	for _, header := range []string{"Edit-Id", "Edited-At"} {
		student.Post("/items", buildItem(nil), servertest.WithHeader(header, "yesterday")).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestOldEditIDsAreForgotten(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	student.Post("/items", buildItem(nil), servertest.WithEditID(uuid.New())).RequireStatus(http.StatusCreated)
	server.Clock.Advance(100 * 24 * time.Hour)
	student.Post("/items", buildItem(nil), servertest.WithEditID(uuid.New())).RequireStatus(http.StatusCreated)
	server.Clock.Advance(100 * 24 * time.Hour)

	server.RunCronTask("delete_old_edit_ids")

	assert.Equal(t, 1, server.CountRows("applied_edits", "true"))
}

func TestLatestMoveOfATestDecidesItsDateAndSessionsInAnyArrivalOrder(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	// The later an edit was made, the later the day that it moves the test to.
	for _, days := range [][]int{{20, 21, 22}, {20, 22, 21}, {21, 20, 22}, {21, 22, 20}, {22, 20, 21}, {22, 21, 20}} {
		test := createTest(student, 12)
		for _, day := range days {
			patch := object{"due_date": getEvening(day).Format(time.DateOnly), "planned_sessions": buildSessions(day - 1)}
			test = patchItem(student, test.ID, patch, editedMinutesAgo(60-day))
		}

		assert.Equal(t, "2027-01-22", test.DueDate.String(), days)
		assert.Equal(t, []string{"21 planned"}, describeSessions(test), days)
	}
}

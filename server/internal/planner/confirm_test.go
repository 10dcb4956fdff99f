package planner_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func buildConfirm(mode string, slots []object, items ...object) object {
	return object{"id": uuid.New(), "timetable_mode": mode, "slots": append([]object{}, slots...), "items": append([]object{}, items...)}
}

func confirmScan(student *servertest.Client, body object) apitypes.ScanConfirmReply {
	return servertest.Decode[apitypes.ScanConfirmReply](student.Post("/scan/confirm", body), http.StatusOK)
}

func TestConfirmSavesItemsAsScannedWithTheirSessions(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	scanned := buildItem(object{
		"confidence": 0.82, "planned_sessions": buildSessions(13),
		"scanned_title": "Fraclions", "scanned_subject": "Malhs", "scanned_due_date": "2027-01-13",
	})

	reply := confirmScan(student, buildConfirm("merge", nil, scanned))

	require.Equal(t, listItems(student, ""), reply.Items)
	item := reply.Items[0]
	assert.Equal(t, apitypes.PlannerItemSourceScan, item.Source)
	assert.Equal(t, "Fraclions", item.ScannedTitle.MustGet())
	assert.Equal(t, "Malhs", item.ScannedSubject.MustGet())
	assert.Equal(t, "2027-01-13", item.ScannedDueDate.MustGet().String())
	assert.InDelta(t, 0.82, item.Confidence.MustGet(), 0)
	assert.Equal(t, []string{"13 planned"}, describeSessions(item))
}

func TestConfirmReplacesTheTimetable(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	old := createSlot(student, nil)

	reply := confirmScan(student, buildConfirm("replace", []object{buildSlot(object{"subject": "SVT"})}))

	require.Len(t, reply.Slots, 1)
	assert.Equal(t, "SVT", reply.Slots[0].Subject)
	student.Patch("/slots/"+old.ID.String(), object{"room": "B12"}).RequireError(http.StatusGone, "row_deleted")
}

func TestConfirmWithoutSlotsKeepsTheTimetable(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	createSlot(student, nil)

	assert.Len(t, confirmScan(student, buildConfirm("replace", nil, buildItem(nil))).Slots, 1)
}

func TestMergeSkipsTheSlotsThatAreAlreadySaved(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	old := createSlot(student, object{"subject": "Français"})
	scanned := []object{buildSlot(object{"subject": "FRANCAIS"}), buildSlot(object{"weekday": 3})}

	slots := confirmScan(student, buildConfirm("merge", scanned)).Slots

	require.Len(t, slots, 2)
	assert.Equal(t, old, slots[0])
}

func TestRefusedConfirmSavesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	old := createSlot(student, nil)
	conflicting := buildItem(object{"id": createItem(server.CreateStudent(), nil).ID})

	student.Post("/scan/confirm", buildConfirm("replace", []object{buildSlot(nil)}, buildItem(nil), conflicting)).
		RequireError(http.StatusConflict, "id_conflict")

	assert.Equal(t, []apitypes.TimetableSlot{old}, listSlots(student))
	assert.Empty(t, listItems(student, ""))
}

func TestRepeatedConfirmChangesNothing(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	body := buildConfirm("replace", []object{buildSlot(nil)}, buildItem(nil))
	confirmScan(student, body)
	createSlot(student, object{"weekday": 5})

	reply := confirmScan(student, body)

	assert.Len(t, reply.Slots, 2)
	assert.Len(t, listItems(student, ""), 1)
}

func TestConfirmListsTheItemsOfOneDayInTheirScannedOrder(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	expected := []string{"Premier", "Deuxième", "Troisième", "Quatrième", "Cinquième"}
	var scanned []object
	for _, title := range expected {
		scanned = append(scanned, buildItem(object{"title": title}))
	}

	var titles []string
	for _, item := range confirmScan(student, buildConfirm("merge", nil, scanned...)).Items {
		titles = append(titles, item.Title)
	}

	assert.Equal(t, expected, titles)
}

func TestConfirmSavesTheOtherItemsWhenOneWasDeleted(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	deletedID := uuid.New()
	student.Delete("/items/" + deletedID.String()).RequireStatus(http.StatusNoContent)
	deleted := buildItem(object{"id": deletedID, "planned_sessions": buildSessions(12)})

	items := confirmScan(student, buildConfirm("merge", nil, deleted, buildItem(object{"planned_sessions": buildSessions(13)}))).Items

	require.Len(t, items, 1)
	assert.Equal(t, []string{"13 planned"}, describeSessions(items[0]))
}

func TestConfirmRefusesOneSessionIDInTwoTests(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	shared := object{"planned_sessions": buildSessions(13)}

	student.Post("/scan/confirm", buildConfirm("merge", nil, buildItem(shared), buildItem(shared))).
		RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

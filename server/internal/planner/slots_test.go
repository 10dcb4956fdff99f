package planner_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func TestSlotsAreListedByWeekdayThenTime(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	third := createSlot(student, object{"weekday": 6})
	second := createSlot(student, object{"weekday": 1, "start_time": "10:00", "end_time": "11:00"})
	first := createSlot(student, object{"weekday": 1})

	assert.Equal(t, []apitypes.TimetableSlot{first, second, third}, listSlots(student))
}

func TestOverlappingSlotsAreAccepted(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	createSlot(student, object{"week_rotation": "A"})
	createSlot(student, object{"week_rotation": "B"})

	assert.Len(t, listSlots(student), 2)
}

func TestSlotMustEndAfterItStarts(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	slot := createSlot(student, nil)

	student.Post("/slots", buildSlot(object{"end_time": "08:00"})).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	student.Patch("/slots/"+slot.ID.String(), object{"start_time": "09:30"}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, []apitypes.TimetableSlot{slot}, listSlots(student))
}

func TestNullClearsAFieldAndAbsenceKeepsIt(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	slot := createSlot(student, object{"room": "B12", "week_rotation": "A"})

	edited := servertest.Decode[apitypes.TimetableSlot](student.Patch("/slots/"+slot.ID.String(), object{"week_rotation": nil}), http.StatusOK)

	assert.True(t, edited.WeekRotation.IsNull())
	assert.Equal(t, "B12", edited.Room.MustGet())
}

func TestDeletedSlotLeavesTheTimetable(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	student.Delete("/slots/" + createSlot(student, nil).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listSlots(student))
}

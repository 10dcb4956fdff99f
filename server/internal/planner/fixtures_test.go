package planner_test

import (
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

type object = servertest.Object

// getEvening returns 18:00 in Paris on a day of January 2027. The clock starts on the 11th.
func getEvening(day int) time.Time {
	return time.Date(2027, time.January, day, 17, 0, 0, 0, time.UTC)
}

func buildSessions(days ...int) []apitypes.PlannedSession {
	sessions := []apitypes.PlannedSession{}
	for _, day := range days {
		sessions = append(sessions, apitypes.PlannedSession{ID: uuid.New(), ScheduledAt: getEvening(day), DurationMin: 30})
	}
	return sessions
}

func buildItem(overrides object) object {
	item := object{"id": uuid.New(), "type": "test", "subject": "Maths", "title": "Fractions", "due_date": "2027-01-18"}
	maps.Copy(item, overrides)
	return item
}

func buildSlot(overrides object) object {
	slot := object{"id": uuid.New(), "subject": "Maths", "weekday": 2, "start_time": "08:00", "end_time": "09:00"}
	maps.Copy(slot, overrides)
	return slot
}

func createItem(student *servertest.Client, overrides object) apitypes.PlannerItem {
	return servertest.Decode[apitypes.PlannerItem](student.Post("/items", buildItem(overrides)), http.StatusCreated)
}

// createTest returns a test with a planned session on each of days.
func createTest(student *servertest.Client, days ...int) apitypes.PlannerItem {
	return createItem(student, object{"planned_sessions": buildSessions(days...)})
}

func createSlot(student *servertest.Client, overrides object) apitypes.TimetableSlot {
	return servertest.Decode[apitypes.TimetableSlot](student.Post("/slots", buildSlot(overrides)), http.StatusCreated)
}

func getItem(student *servertest.Client, id uuid.UUID) apitypes.PlannerItem {
	return servertest.Decode[apitypes.PlannerItem](student.Get("/items/"+id.String()), http.StatusOK)
}

func listItems(student *servertest.Client, query string) []apitypes.PlannerItem {
	return servertest.Decode[apitypes.PlannerItemList](student.Get("/items"+query), http.StatusOK).Items
}

func listSlots(student *servertest.Client) []apitypes.TimetableSlot {
	return servertest.Decode[apitypes.TimetableSlotList](student.Get("/slots"), http.StatusOK).Slots
}

func patchItem(student *servertest.Client, id uuid.UUID, patch object, options ...servertest.RequestOption) apitypes.PlannerItem {
	return servertest.Decode[apitypes.PlannerItem](student.Patch("/items/"+id.String(), patch, options...), http.StatusOK)
}

func patchSession(student *servertest.Client, id uuid.UUID, patch object, options ...servertest.RequestOption) apitypes.ReviewSessionReply {
	return servertest.Decode[apitypes.ReviewSessionReply](student.Patch("/review-sessions/"+id.String(), patch, options...), http.StatusOK)
}

func completeSession(student *servertest.Client, id uuid.UUID, options ...servertest.RequestOption) apitypes.ReviewSessionReply {
	return patchSession(student, id, object{"status": "done"}, options...)
}

// editedMinutesAgo dates an edit before the start of the clock.
func editedMinutesAgo(minutes int) servertest.RequestOption {
	return servertest.WithEditedAt(servertest.StartTime.Add(-time.Duration(minutes) * time.Minute))
}

// describeSessions returns each session as its day of the month and its status, such as "13 planned".
func describeSessions(item apitypes.PlannerItem) []string {
	var descriptions []string
	for _, session := range item.Sessions {
		descriptions = append(descriptions, session.ScheduledAt.Format("2 ")+string(session.Status))
	}
	return descriptions
}

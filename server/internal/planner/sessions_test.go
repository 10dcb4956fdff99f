package planner_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/planner"
	"buvard/server/internal/servertest"
)

func TestNewSessionSetReplacesOnlyPlannedSessions(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	test := createTest(student, 9, 11, 13)
	server.RunCronTask(planner.CronMarkMissed)
	completeSession(student, test.Sessions[1].ID)

	moved := patchItem(student, test.ID, object{"due_date": "2027-01-21", "planned_sessions": buildSessions(20)})

	assert.Equal(t, []string{"9 missed", "11 done", "20 planned"}, describeSessions(moved))
}

func TestEditWithoutSessionsKeepsThem(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13, 15)

	assert.Equal(t, test.Sessions, patchItem(student, test.ID, object{"title": "Thalès"}).Sessions)
}

func TestDoneTestAndHomeworkHaveNoPlannedSessions(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	for _, patch := range []object{{"done": true}, {"type": "homework"}} {
		assert.Empty(t, patchItem(student, createTest(student, 13).ID, patch).Sessions, patch)
	}
}

func TestUntickingATestPlansItsSessionsAgainUnderTheSameIDs(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	sessions := buildSessions(13, 15)
	test := createItem(student, object{"planned_sessions": sessions})
	patchItem(student, test.ID, object{"done": true, "planned_sessions": buildSessions()})

	unticked := patchItem(student, test.ID, object{"done": false, "planned_sessions": sessions})

	assert.Equal(t, test.Sessions, unticked.Sessions)
}

func TestMoveOfATestThatAnotherPhoneTickedPlansNothing(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13)
	patchItem(student, test.ID, object{"done": true, "planned_sessions": buildSessions()}, editedMinutesAgo(2))

	moved := patchItem(student, test.ID, object{"due_date": "2027-01-21", "planned_sessions": buildSessions(20)}, editedMinutesAgo(1))

	assert.Empty(t, moved.Sessions)
}

func TestSessionsOfTheWinningDueDateBeatALaterSetForTheOldDate(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13)
	patchItem(student, test.ID, object{"done": false, "planned_sessions": buildSessions(17)}, editedMinutesAgo(1))

	moved := patchItem(student, test.ID, object{"due_date": "2027-01-13", "planned_sessions": buildSessions(12)}, editedMinutesAgo(2))

	assert.Equal(t, []string{"12 planned"}, describeSessions(moved))
}

func TestSessionSetCannotTakeAnotherTestsSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	sessions := buildSessions(13)
	createItem(server.CreateStudent(), object{"planned_sessions": sessions})

	server.CreateStudent().Post("/items", buildItem(object{"planned_sessions": sessions})).RequireError(http.StatusConflict, "id_conflict")
}

func TestSessionSetWithARepeatedIDIsRefused(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	sessions := buildSessions(13)

	student.Post("/items", buildItem(object{"planned_sessions": append(sessions, sessions...)})).
		RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestCompletedSessionEarnsTenPointsOnce(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	sessionID := createTest(student, 11).Sessions[0].ID

	first, second := completeSession(student, sessionID), completeSession(student, sessionID)

	assert.Equal(t, apitypes.PointAward{Points: 10, TotalPoints: 10, Level: 1}, first.Award.MustGet())
	assert.True(t, second.Award.IsNull())
}

func TestSessionEarnsNothingBeforeItsDay(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	reply := completeSession(student, createTest(student, 12).Sessions[0].ID, servertest.WithEditedAt(getEvening(12)))

	assert.Equal(t, []string{"12 done"}, describeSessions(reply.Item))
	assert.True(t, reply.Award.IsNull())
}

func TestSessionCompletedOfflineCountsOnTheDayItWasDone(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	test := createTest(student, 13)
	server.Clock.Set(getEvening(20))

	completeSession(student, test.Sessions[0].ID, servertest.WithEditedAt(getEvening(13)))

	assert.Equal(t, 1, server.CountRows("point_events", "earned_on = '2027-01-13' AND subject = 'Maths'"))
}

func TestSessionCompletedOfflineSurvivesItsReplacement(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 11, 13)
	patchItem(student, test.ID, object{"due_date": "2027-01-21", "planned_sessions": buildSessions(20)})

	reply := completeSession(student, test.Sessions[0].ID, editedMinutesAgo(5))

	assert.Equal(t, []string{"11 done", "20 planned"}, describeSessions(reply.Item))
	assert.Equal(t, 10, reply.Award.MustGet().Points)
}

func TestCompletedSessionOfALosingSetSurvives(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13)
	patchItem(student, test.ID, object{"due_date": "2027-01-21", "planned_sessions": buildSessions(20)})
	losing := buildSessions(11, 12)
	patchItem(student, test.ID, object{"due_date": "2027-01-13", "planned_sessions": losing}, editedMinutesAgo(40))

	reply := completeSession(student, losing[0].ID, editedMinutesAgo(5))

	assert.Equal(t, []string{"11 done", "20 planned"}, describeSessions(reply.Item))
}

func TestMovingAReplacedSessionMakesNoSecondSet(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	test := createTest(student, 13)
	patchItem(student, test.ID, object{"due_date": "2027-01-21", "planned_sessions": buildSessions(20)})

	reply := patchSession(student, test.Sessions[0].ID, object{"scheduled_at": getEvening(14), "status": "planned"})

	assert.Equal(t, []string{"20 planned"}, describeSessions(reply.Item))
}

func TestLaterMoveDoesNotUndoACompletion(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	sessionID := createTest(student, 11).Sessions[0].ID
	completeSession(student, sessionID, editedMinutesAgo(5))

	reply := patchSession(student, sessionID, object{"scheduled_at": getEvening(14), "status": "planned"})

	assert.Equal(t, []string{"11 done"}, describeSessions(reply.Item))
}

func TestSessionBecomesMissedTwentyFourHoursAfterItsTime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	test := createTest(student, 13)

	server.Clock.Set(getEvening(14).Add(-time.Second))
	server.RunCronTask(planner.CronMarkMissed)
	assert.Equal(t, []string{"13 planned"}, describeSessions(getItem(student, test.ID)))

	server.Clock.Set(getEvening(14))
	server.RunCronTask(planner.CronMarkMissed)
	assert.Equal(t, []string{"13 missed"}, describeSessions(getItem(student, test.ID)))
}

func TestOfflineMoveAndCompletionWinOverMissed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	test := createTest(student, 12, 13)
	server.Clock.Set(getEvening(15))
	server.RunCronTask(planner.CronMarkMissed)
	offline := servertest.WithEditedAt(getEvening(12))

	completeSession(student, test.Sessions[0].ID, offline)
	reply := patchSession(student, test.Sessions[1].ID, object{"scheduled_at": getEvening(16)}, offline)

	assert.Equal(t, []string{"12 done", "16 planned"}, describeSessions(reply.Item))
}

func TestAddedSessionKeepsThePlannedOnes(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	body := object{"id": uuid.New(), "test_id": createTest(student, 13).ID, "scheduled_at": servertest.StartTime, "duration_min": 30}

	reply := servertest.Decode[apitypes.ReviewSessionReply](student.Post("/review-sessions", body), http.StatusCreated)

	assert.Equal(t, []string{"11 planned", "13 planned"}, describeSessions(reply.Item))
}

func TestSessionAddedAsDoneIsPaidOnce(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	body := object{"id": uuid.New(), "test_id": createTest(student).ID, "scheduled_at": servertest.StartTime, "duration_min": 30, "status": "done"}

	student.Post("/review-sessions", body).RequireStatus(http.StatusCreated)
	student.Post("/review-sessions", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, 10, student.LoadProfile().Points)
}

func TestSessionCannotBeAddedToAnotherAccountsTest(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := object{"id": uuid.New(), "test_id": createTest(server.CreateStudent()).ID, "scheduled_at": servertest.StartTime, "duration_min": 30}

	server.CreateStudent().Post("/review-sessions", body).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyReplacedSessionsAreDeletedWithAge(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	patchItem(student, createTest(student, 13).ID, object{"planned_sessions": buildSessions(14)})
	server.Clock.Advance(200 * 24 * time.Hour)

	server.RunCronTask("delete_replaced_sessions")

	assert.Equal(t, 1, server.CountRows("review_sessions", "true"))
	assert.Zero(t, server.CountRows("review_sessions", "status = 'replaced'"))
}

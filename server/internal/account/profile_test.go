package account_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func patchProfile(client *servertest.Client, patch object, options ...servertest.RequestOption) apitypes.Profile {
	return servertest.Decode[apitypes.Profile](client.Patch("/me", patch, options...), http.StatusOK)
}

func TestEveryProfileSettingIsSaved(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	patch := `{
		"display_name": "Loutre", "recovery_email": "parent@family.test", "grade": "Tle", "subjects": ["Philosophie"],
		"time_zone": "Pacific/Noumea", "review_time": "19:30", "reminders_enabled": false, "visible_in_ranking": false,
		"week_a_monday": "2026-12-28", "holidays": [{"name": "Hiver", "start_date": "2027-02-06", "end_date": "2027-02-21"}]
	}`

	student.Patch("/me", []byte(patch)).RequireStatus(http.StatusOK)

	var expected object
	require.NoError(t, json.Unmarshal([]byte(patch), &expected))
	assert.Subset(t, servertest.Decode[object](student.Get("/me"), http.StatusOK), expected)
}

func TestNullRemovesTheRecoveryAddress(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	patchProfile(student, object{"recovery_email": "parent@family.test"})

	assert.True(t, patchProfile(student, object{"recovery_email": nil}).RecoveryEmail.IsNull())
}

func TestProfileEditCannotSetPointsOrRole(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	before := getProfile(student)

	assert.Equal(t, before, patchProfile(student, object{"points": 9000, "role": "moderator", "suspended": true}))
}

func TestEarlierProfileEditLosesOnlyTheFieldsEditedSince(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	patchProfile(student, object{"review_time": "20:00"})

	profile := patchProfile(student, object{"review_time": "17:00", "grade": "3e"}, servertest.WithEditedAt(servertest.StartTime.Add(-time.Hour)))

	assert.Equal(t, "20:00", profile.ReviewTime)
	assert.EqualValues(t, "3e", profile.Grade.MustGet())
}

func TestInconsistentProfileEditIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()

	for _, patch := range []object{
		{"week_a_monday": "2027-01-12"},
		{"time_zone": "Local"},
		{"holidays": []object{{"name": "Hiver", "start_date": "2027-02-21", "end_date": "2027-02-06"}}},
	} {
		student.Patch("/me", patch).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
	server.CreateParent().Patch("/me", object{"grade": "3e"}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestNewNicknameIsFilteredToo(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	student.Patch("/me", object{"display_name": "snap: renard"}).RequireError(http.StatusUnprocessableEntity, "display_name_not_allowed")
}

func TestOnlyPlannedSessionsKeepTheirWallClockTimeInANewTimeZone(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	testID, doneID := uuid.New(), uuid.New()
	student.Post("/items", object{
		"id": testID, "type": "test", "subject": "Maths", "title": "Fractions", "due_date": "2027-03-31",
		"planned_sessions": []object{
			{"id": doneID, "scheduled_at": "2027-01-11T18:00:00+01:00", "duration_min": 30},
			{"id": uuid.New(), "scheduled_at": "2027-03-26T18:00:00+01:00", "duration_min": 30},
			{"id": uuid.New(), "scheduled_at": "2027-03-28T18:00:00+02:00", "duration_min": 30},
		},
	}).RequireStatus(http.StatusCreated)
	student.Patch("/review-sessions/"+doneID.String(), object{"status": "done"}).RequireStatus(http.StatusOK)

	patchProfile(student, object{"time_zone": "America/Montreal"})

	var localTimes []string
	for _, session := range servertest.Decode[apitypes.PlannerItem](student.Get("/items/"+testID.String()), http.StatusOK).Sessions {
		localTimes = append(localTimes, session.ScheduledAt.In(student.LoadProfile().Location()).Format("01-02 15:04"))
	}
	assert.Equal(t, []string{"01-11 12:00", "03-26 18:00", "03-28 18:00"}, localTimes)
}

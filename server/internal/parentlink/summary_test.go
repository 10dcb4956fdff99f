package parentlink_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
	"buvard/server/internal/servertest"
)

func createMathsStudent(server *servertest.Server, options ...servertest.ProfileOption) *servertest.Client {
	return server.CreateStudent(append(options, func(profile *model.Profile) {
		profile.DisplayName, profile.Subjects = "Renard", []string{"Maths"}
	})...)
}

func createItem(student *servertest.Client, overrides servertest.Object) {
	item := servertest.Object{"id": uuid.New(), "type": "test", "subject": "Maths", "title": "Titre privé", "due_date": "2027-01-18"}
	maps.Copy(item, overrides)
	student.Post("/items", item).RequireStatus(http.StatusCreated)
}

func insertAttempt(t *testing.T, server *servertest.Server, student *servertest.Client, score, total int, isRetry bool) {
	require.NoError(t, server.DB.Exec(`
		INSERT INTO quiz_attempts (id, owner_id, subject, score, total, is_retry, answers, created_at)
		VALUES (?, ?, 'Maths', ?, ?, ?, '[]', ?)`, uuid.New(), student.Profile.ID, score, total, isRetry, server.Now()).Error)
}

func TestParentSeesOnlyAggregatesAndNoZeroAverageBeforeAQuiz(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := createMathsStudent(server), server.CreateParent()
	testID := uuid.New()
	createItem(student, servertest.Object{"id": testID})
	student.Post("/review-sessions", servertest.Object{"id": uuid.New(), "test_id": testID, "scheduled_at": server.Now(), "duration_min": 30, "status": "done"}).
		RequireStatus(http.StatusCreated)
	linkID := linkParent(student, parent).LinkID

	assert.JSONEq(t, `{"students": [{"link_id": "`+linkID.String()+`", "student": {"display_name": "Renard", "grade": "4e", "subjects": [
		{"subject": "Maths", "quiz_average": null, "quiz_count": 0, "completed_session_count": 1, "upcoming_test_dates": ["2027-01-18"]}
	]}}]}`, string(parent.Get("/linked-students").Body))
}

func TestQuizAverageWeighsAnswersAndLeavesRetriesOut(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createMathsStudent(server)
	insertAttempt(t, server, student, 7, 10, false)
	insertAttempt(t, server, student, 0, 5, false)
	insertAttempt(t, server, student, 3, 3, true)

	maths := linkParent(student, server.CreateParent()).Student.Subjects[0]

	assert.Equal(t, 47, maths.QuizAverage.MustGet())
	assert.Equal(t, 2, maths.QuizCount)
}

func TestUpcomingTestsStartOnTheStudentsOwnToday(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	// It is still Sunday the 10th in Tahiti.
	student := createMathsStudent(server, func(profile *model.Profile) { profile.TimeZone = "Pacific/Tahiti" })
	for _, overrides := range []servertest.Object{
		{"due_date": "2027-01-20"}, {"due_date": "2027-01-10"}, {"due_date": "2027-01-09"}, {"done": true}, {"type": "homework"},
	} {
		createItem(student, overrides)
	}

	dates := linkParent(student, server.CreateParent()).Student.Subjects[0].UpcomingTestDates

	require.Len(t, dates, 2)
	assert.Equal(t, []string{"2027-01-10", "2027-01-20"}, []string{dates[0].String(), dates[1].String()})
}

func TestSiblingsAggregatesStayApart(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	first, second, parent := createMathsStudent(server), createMathsStudent(server), server.CreateParent()
	insertAttempt(t, server, first, 10, 10, false)
	insertAttempt(t, server, second, 2, 10, false)
	linkParent(first, parent)
	linkParent(second, parent)

	students := listStudents(parent)

	averages := []int{students[0].Student.Subjects[0].QuizAverage.MustGet(), students[1].Student.Subjects[0].QuizAverage.MustGet()}
	assert.ElementsMatch(t, []int{100, 20}, averages)
}

func TestStudentPreviewsExactlyWhatTheParentSees(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createMathsStudent(server)
	createItem(student, servertest.Object{"subject": "Latin"})

	preview := servertest.Decode[apitypes.StudentSummary](student.Get("/me/parent-summary"), http.StatusOK)

	assert.Equal(t, linkParent(student, server.CreateParent()).Student, preview)
}

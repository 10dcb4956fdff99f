package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/servertest"
)

// earning is a quiz worth pointCount, which is at least 5. Without doneAt it is done now.
type earning struct {
	pointCount int
	subject    string
	doneAt     time.Time
}

func earn(t *testing.T, server *servertest.Server, student *servertest.Client, quiz earning) {
	if quiz.doneAt.IsZero() {
		quiz.doneAt = server.Clock.Now()
	}
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		_, err := points.AwardPoints(tx, points.Work{
			OwnerID: student.Profile.ID, Kind: model.PointQuizDone, ItemID: uuid.New(),
			Subject: quiz.subject, CorrectAnswerCount: quiz.pointCount - 5, DoneAt: quiz.doneAt,
		})
		return err
	}))
}

func getProgress(student *servertest.Client) apitypes.Progress {
	return servertest.Decode[apitypes.Progress](student.Get("/progress"), http.StatusOK)
}

func TestNewStudentIsABeginnerWithoutSubjects(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent(func(profile *model.Profile) { profile.Subjects = []string{"Maths"} })

	progress := getProgress(student)

	assert.Equal(t, 1, progress.Level)
	assert.Equal(t, apitypes.LevelStatusBeginner, progress.Status)
	assert.Empty(t, progress.Subjects)
}

func TestStatusChangesAtLevelsFiveTenAndTwenty(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for pointCount, expected := range map[int]apitypes.LevelStatus{
		799: "beginner", 800: "regular", 1799: "regular", 1800: "expert", 3799: "expert", 3800: "master",
	} {
		student := server.CreateStudent(func(profile *model.Profile) { profile.Points = pointCount })
		assert.Equal(t, expected, getProgress(student).Status, pointCount)
	}
}

func TestLevelRingCountsThePointsOfTheCurrentLevel(t *testing.T) {
	t.Parallel()
	progress := getProgress(servertest.Start(t).CreateStudent(func(profile *model.Profile) { profile.Points = 1240 }))

	assert.Equal(t, []int{7, 40, 200}, []int{progress.Level, progress.LevelPoints, progress.PointsPerLevel})
}

func TestWeekChartRunsFromMondayToSunday(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	server.Clock.Set(servertest.StartTime.AddDate(0, 0, 6))
	for dayOffset, pointCount := range map[int]int{-1: 50, 0: 10, 2: 20, 6: 30} {
		earn(t, server, student, earning{pointCount: pointCount, doneAt: servertest.StartTime.AddDate(0, 0, dayOffset)})
	}

	progress := getProgress(student)

	var dayPoints []int
	for _, day := range progress.Week {
		dayPoints = append(dayPoints, day.Points)
	}
	assert.Equal(t, []int{10, 0, 20, 0, 0, 0, 30}, dayPoints)
	assert.Equal(t, "2027-01-11", progress.Week[0].Date.String())
	assert.Equal(t, 30, progress.TodayPoints)
}

func TestSubjectsAreOrderedByPointsAndMergeTheirSpellings(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent(func(profile *model.Profile) { profile.Subjects = []string{"Maths", "Français"} })
	for subject, pointCount := range map[string]int{"Maths": 15, "Français": 10, "francais": 10} {
		earn(t, server, student, earning{pointCount: pointCount, subject: subject})
	}

	subjects := getProgress(student).Subjects

	require.Len(t, subjects, 2)
	assert.Equal(t, "Français", subjects[0].Subject)
	assert.Equal(t, 20, subjects[0].Points)
}

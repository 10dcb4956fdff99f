// Package progress shows a student their points, their level and the weekly ranking of their grade.
package progress

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"buvard/server/internal/activity"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/calendar"
	"buvard/server/internal/feature"
	"buvard/server/internal/points"
)

// CronStoreWeeklyTotals names the cron task that stores the totals of the past week.
const CronStoreWeeklyTotals = "store_weekly_totals"

// The first level of each status after Beginner.
const (
	regularLevel = 5
	expertLevel  = 10
	masterLevel  = 20
)

type handlers struct {
	feature.Environment
}

// Mount adds the progress and ranking routes, and the weekly cron task.
func Mount(environment feature.Environment) {
	h := handlers{Environment: environment}
	student := h.Auth.RequireRole(apitypes.RoleStudent)
	h.Router.GET("/progress", h.getProgress, student)
	h.Router.GET("/rankings", h.getRanking, student)
	// By Monday at 12:30 UTC the past week has ended in every time zone.
	h.Jobs.AddCronTask(CronStoreWeeklyTotals, "30 12 * * MON", h.storeWeeklyTotals)
}

func (h handlers) getProgress(c echo.Context) error {
	student, now := auth.GetCaller(c), h.Now()
	today := student.LocalDate(now)
	week, err := readWeek(h.GetDB(c), student.ID, calendar.FindMonday(today))
	if err != nil {
		return err
	}
	subjects, err := activity.ListSubjects(h.GetDB(c), now, student)
	if err != nil {
		return err
	}

	todayIndex := slices.IndexFunc(week, func(day apitypes.DayPoints) bool { return day.Date.Equal(today) })
	levelPoints, pointsPerLevel := student.LevelPoints()
	return c.JSON(http.StatusOK, apitypes.Progress{
		Points:         student.Points,
		Level:          student.Level(),
		LevelPoints:    levelPoints,
		PointsPerLevel: pointsPerLevel,
		Status:         getLevelStatus(student.Level()),
		TodayPoints:    week[todayIndex].Points,
		DailyCap:       points.DailyCap,
		Week:           week,
		Subjects:       convertStudiedSubjects(subjects[student.ID]),
	})
}

func readWeek(db *gorm.DB, ownerID uuid.UUID, monday time.Time) ([]apitypes.DayPoints, error) {
	var sums []struct{ DayIndex, Points int }
	err := db.Raw(`
		SELECT earned_on - CAST(@monday AS date) AS day_index, sum(points) AS points FROM point_events
		WHERE owner_id = @owner AND earned_on >= @monday AND earned_on < @next_monday GROUP BY earned_on`,
		map[string]any{"owner": ownerID, "monday": monday, "next_monday": monday.AddDate(0, 0, calendar.DaysPerWeek)}).Scan(&sums).Error
	if err != nil {
		return nil, fmt.Errorf("sum the week's points: %w", err)
	}
	week := make([]apitypes.DayPoints, calendar.DaysPerWeek)
	for index := range week {
		week[index].Date = types.Date{Time: monday.AddDate(0, 0, index)}
	}
	for _, sum := range sums {
		week[sum.DayIndex].Points = sum.Points
	}
	return week, nil
}

func getLevelStatus(level int) apitypes.LevelStatus {
	switch {
	case level >= masterLevel:
		return apitypes.LevelStatusMaster
	case level >= expertLevel:
		return apitypes.LevelStatusExpert
	case level >= regularLevel:
		return apitypes.LevelStatusRegular
	default:
		return apitypes.LevelStatusBeginner
	}
}

func convertStudiedSubjects(subjects []*activity.Subject) []apitypes.SubjectProgress {
	studied := []apitypes.SubjectProgress{}
	for _, subject := range subjects {
		if subject.Points == 0 && subject.QuizCount == 0 && subject.CompletedSessionCount == 0 {
			continue
		}
		studied = append(studied, apitypes.SubjectProgress{
			Subject:               subject.Name,
			Points:                subject.Points,
			QuizAverage:           apitypes.ToNullable(subject.QuizAverage()),
			QuizCount:             subject.QuizCount,
			CompletedSessionCount: subject.CompletedSessionCount,
		})
	}
	slices.SortStableFunc(studied, func(first, second apitypes.SubjectProgress) int { return cmp.Compare(second.Points, first.Points) })
	return studied
}

package progress

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/calendar"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const rankingSize = 50

func (h handlers) getRanking(c echo.Context) error {
	student := auth.GetCaller(c)
	parameters, err := request.BindQuery[apitypes.GetRankingParams](c)
	if err != nil {
		return err
	}
	date := student.LocalDate(h.Now())
	if parameters.Week != nil {
		date = parameters.Week.Time
	}
	ranking, err := readRanking(h.GetDB(c), student, calendar.FindMonday(date))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, ranking)
}

func readRanking(db *gorm.DB, student model.Profile, monday time.Time) (apitypes.Ranking, error) {
	// A week in which the student has points is ranked in the grade that they were in then.
	own := model.WeeklyTotal{OwnerID: student.ID, WeekStart: monday, Grade: *student.Grade}
	if err := db.Find(&own, "owner_id = ? AND week_start = ?", student.ID, monday).Error; err != nil {
		return apitypes.Ranking{}, fmt.Errorf("read the caller's total: %w", err)
	}
	entries, err := readTopEntries(db, own)
	if err != nil {
		return apitypes.Ranking{}, err
	}
	var ownRank *int
	if student.VisibleInRanking && own.Points > 0 {
		higherCount, err := countHigherTotals(db, own)
		if err != nil {
			return apitypes.Ranking{}, err
		}
		ownRank = new(higherCount + 1)
	}
	return apitypes.Ranking{
		WeekStart: types.Date{Time: monday},
		Grade:     own.Grade,
		Entries:   entries,
		OwnRank:   apitypes.ToNullable(ownRank),
		OwnPoints: own.Points,
	}, nil
}

func readTopEntries(db *gorm.DB, own model.WeeklyTotal) ([]apitypes.RankingEntry, error) {
	entries := []apitypes.RankingEntry{}
	err := db.Raw(`
		SELECT rank() OVER (ORDER BY points DESC), display_name, points, owner_id = ? AS is_self
		FROM (
			SELECT owner_id, display_name, total.points
			FROM weekly_totals AS total JOIN profiles ON profiles.id = total.owner_id
			WHERE week_start = ? AND total.grade = ? AND total.is_ranked
			ORDER BY total.points DESC, owner_id LIMIT ?
		) AS top
		ORDER BY points DESC, display_name, owner_id`,
		own.OwnerID, own.WeekStart, own.Grade, rankingSize).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("read the top of the ranking: %w", err)
	}
	return entries, nil
}

func countHigherTotals(db *gorm.DB, own model.WeeklyTotal) (int, error) {
	var higherCount int
	err := db.Raw("SELECT count(*) FROM weekly_totals WHERE week_start = ? AND grade = ? AND points > ? AND is_ranked",
		own.WeekStart, own.Grade, own.Points).Scan(&higherCount).Error
	if err != nil {
		return 0, fmt.Errorf("count the higher totals: %w", err)
	}
	return higherCount, nil
}

// storeWeeklyTotals sums the past week's events, which are the record, into weekly_totals.
// AwardPoints keeps that table current, also for points that arrive after this task. A total only
// ever grows, so a lower sum was read before such an award and is ignored.
func (h handlers) storeWeeklyTotals(ctx context.Context) error {
	end := calendar.FindMonday(calendar.ToDate(h.Now(), time.UTC))
	return h.DB.WithContext(ctx).Exec(`
		INSERT INTO weekly_totals (owner_id, week_start, grade, points, is_ranked)
		SELECT owner_id, CAST(@start AS date), profiles.grade, sum(event.points), profiles.is_ranked
		FROM point_events AS event JOIN profiles ON profiles.id = event.owner_id
		WHERE earned_on >= @start AND earned_on < @end AND event.points > 0
		GROUP BY owner_id, profiles.grade, profiles.is_ranked
		ON CONFLICT (owner_id, week_start) DO UPDATE SET points = excluded.points
		WHERE weekly_totals.points < excluded.points`,
		map[string]any{"start": end.AddDate(0, 0, -calendar.DaysPerWeek), "end": end}).Error
}

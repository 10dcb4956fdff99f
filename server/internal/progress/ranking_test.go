package progress_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/model"
	"buvard/server/internal/progress"
	"buvard/server/internal/servertest"
)

const lastWeek = "?week=2027-01-06"

var lastSunday = servertest.StartTime.AddDate(0, 0, -1)

func createRankedStudent(t *testing.T, server *servertest.Server, displayName string, pointCount int) *servertest.Client {
	student := server.CreateStudent(func(profile *model.Profile) { profile.DisplayName = displayName })
	earn(t, server, student, earning{pointCount: pointCount})
	return student
}

func getRanking(student *servertest.Client, query string) apitypes.Ranking {
	return servertest.Decode[apitypes.Ranking](student.Get("/rankings"+query), http.StatusOK)
}

// describeEntries returns each entry as its rank and its name, such as "1 Renard".
func describeEntries(ranking apitypes.Ranking) []string {
	var descriptions []string
	for _, entry := range ranking.Entries {
		descriptions = append(descriptions, fmt.Sprintf("%d %s", entry.Rank, entry.DisplayName))
	}
	return descriptions
}

func TestStudentWithoutPointsHasNoRank(t *testing.T) {
	t.Parallel()
	ranking := getRanking(servertest.Start(t).CreateStudent(), "")

	assert.Empty(t, ranking.Entries)
	assert.True(t, ranking.OwnRank.IsNull())
}

func TestTiesShareARank(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRankedStudent(t, server, "Aigle", 30)
	createRankedStudent(t, server, "Biche", 20)
	student := createRankedStudent(t, server, "Castor", 20)
	createRankedStudent(t, server, "Daim", 10)

	ranking := getRanking(student, "")

	assert.Equal(t, []string{"1 Aigle", "2 Biche", "2 Castor", "4 Daim"}, describeEntries(ranking))
	assert.Equal(t, 2, ranking.OwnRank.MustGet())
}

func TestEntryShowsOnlyADisplayName(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRankedStudent(t, server, "Aigle", 30)

	response := createRankedStudent(t, server, "Biche", 20).Get("/rankings")

	assert.JSONEq(t, `{"week_start": "2027-01-11", "grade": "4e", "own_rank": 2, "own_points": 20, "entries": [
		{"rank": 1, "display_name": "Aigle", "points": 30, "is_self": false},
		{"rank": 2, "display_name": "Biche", "points": 20, "is_self": true}
	]}`, string(response.Body))
}

func TestStudentBelowTheTopFiftyStillHasARank(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for index := range 52 {
		createRankedStudent(t, server, "Camarade", 10+index)
	}

	ranking := getRanking(createRankedStudent(t, server, "Tortue", 5), "")

	assert.Len(t, ranking.Entries, 50)
	assert.Equal(t, 53, ranking.OwnRank.MustGet())
}

func TestStudentWhoLeavesTheRankingIsNeitherShownNorCounted(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	hidden, deleted := createRankedStudent(t, server, "Aigle", 30), createRankedStudent(t, server, "Biche", 20)
	student := createRankedStudent(t, server, "Castor", 10)

	hidden.Patch("/me", servertest.Object{"visible_in_ranking": false}).RequireStatus(http.StatusOK)
	deleted.Post("/me/deletion", servertest.Object{"password": servertest.Password}).RequireStatus(http.StatusNoContent)

	ranking := getRanking(student, "")
	assert.Equal(t, []string{"1 Castor"}, describeEntries(ranking))
	assert.Equal(t, 1, ranking.OwnRank.MustGet())
	assert.True(t, getRanking(hidden, "").OwnRank.IsNull())
}

func TestStudentWhoReturnsToTheRankingCountsWithThePointsEarnedMeanwhile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createRankedStudent(t, server, "Biche", 20)
	returning := server.CreateStudent(func(profile *model.Profile) { profile.VisibleInRanking = false })
	earn(t, server, returning, earning{pointCount: 30})
	require.Equal(t, 1, getRanking(student, "").OwnRank.MustGet())

	returning.Patch("/me", servertest.Object{"visible_in_ranking": true}).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, getRanking(student, "").OwnRank.MustGet())
}

func TestDeletedAccountIsNotCountedInARank(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createRankedStudent(t, server, "Biche", 20)

	createRankedStudent(t, server, "Aigle", 30).Post("/me/deletion", servertest.Object{"password": servertest.Password}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, getRanking(student, "").OwnRank.MustGet())
}

func TestChangeOfGradeMovesOnlyTheCurrentWeek(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	classmate, student := createRankedStudent(t, server, "Aigle", 30), createRankedStudent(t, server, "Biche", 20)
	earn(t, server, student, earning{pointCount: 10, doneAt: lastSunday})

	student.Patch("/me", servertest.Object{"grade": "3e"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"1 Biche"}, describeEntries(getRanking(student, "")))
	assert.Equal(t, []string{"1 Aigle"}, describeEntries(getRanking(classmate, "")))
	assert.EqualValues(t, "4e", getRanking(student, lastWeek).Grade)
}

func TestWeekEndsAtTheStudentsOwnMidnight(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for _, zone := range []string{"Europe/Paris", "Pacific/Noumea", "America/Martinique", "Pacific/Tahiti", "America/Montreal"} {
		student := server.CreateStudent(func(profile *model.Profile) { profile.TimeZone = zone })
		server.Clock.Set(time.Date(2027, time.January, 10, 23, 30, 0, 0, student.Profile.Location()))
		earn(t, server, student, earning{pointCount: 10})
		server.Clock.Advance(time.Hour)
		earn(t, server, student, earning{pointCount: 20})

		assert.Equal(t, 10, getRanking(student, lastWeek).OwnPoints, zone)
		assert.Equal(t, 20, getRanking(student, "").OwnPoints, zone)
	}
}

func TestCronStoresThePastWeeksTotalsFromItsEvents(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createRankedStudent(t, server, "Aigle", 30)
	earn(t, server, student, earning{pointCount: 10, doneAt: lastSunday})
	earn(t, server, student, earning{pointCount: 15, doneAt: lastSunday.AddDate(0, 0, -6)})
	require.NoError(t, server.DB.Exec("DELETE FROM weekly_totals").Error)

	server.RunCronTask(progress.CronStoreWeeklyTotals)

	assert.Equal(t, 25, getRanking(student, lastWeek).OwnPoints)
}

func TestLateOfflinePointsReachAStoredWeek(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	earn(t, server, student, earning{pointCount: 10, doneAt: lastSunday})
	server.RunCronTask(progress.CronStoreWeeklyTotals)

	earn(t, server, student, earning{pointCount: 15, doneAt: lastSunday})

	assert.Equal(t, 25, getRanking(student, lastWeek).OwnPoints)
}

// BenchmarkRanking reads the ranking of 100,000 students, each with points in four weeks. One in
// twenty has left the ranking. The caller is last, which is the costliest rank to count.
func BenchmarkRanking(b *testing.B) {
	for _, gradeCount := range []int{7, 1} {
		b.Run(fmt.Sprintf("grades=%d", gradeCount), func(b *testing.B) {
			server := servertest.Start(b, func(settings *config.Config, _ *app.Dependencies) { settings.RateLimitMultiplier = 1000 })
			student := server.CreateStudent()
			seedRankedStudents(b, server, student.Profile, gradeCount)

			servertest.ReportLatency(b, func() { student.Get("/rankings").RequireStatus(http.StatusOK) })
		})
	}
}

func seedRankedStudents(b *testing.B, server *servertest.Server, last model.Profile, gradeCount int) {
	require.NoError(b, server.DB.Exec(`
		INSERT INTO profiles (id, auth_subject, role, login, password_hash, display_name, grade, subjects, time_zone,
			points, review_time, reminders_enabled, visible_in_ranking, holidays, suspended, created_at)
		SELECT gen_random_uuid(), n, 'student', n, repeat('x', 60), 'Pseudo ' || n,
			(ARRAY['4e', '6e', '5e', '3e', '2nde', '1re', 'Tle'])[1 + n % ?], '[]', 'Europe/Paris',
			n, '18:00', true, n % 20 <> 0, '[]', false, '2027-01-01'
		FROM generate_series(1, 99999) AS n`, gradeCount).Error)
	require.NoError(b, server.DB.Exec(`
		INSERT INTO weekly_totals (owner_id, week_start, grade, points, is_ranked)
		SELECT id, DATE '2027-01-11' - 7 * week, grade, CASE WHEN id = ? THEN 1 ELSE 5 + (points * 31 + week) % 1000 END, is_ranked
		FROM generate_series(3, 0, -1) AS week, profiles`, last.ID).Error)
	require.NoError(b, server.DB.Exec("VACUUM ANALYZE profiles, weekly_totals").Error)
}

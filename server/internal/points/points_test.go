package points_test

import (
	"sync"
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

// student awards work to one account.
type student struct {
	*servertest.Client
	server *servertest.Server
	t      *testing.T
}

func createStudent(t *testing.T, options ...servertest.ProfileOption) student {
	server := servertest.Start(t)
	return student{Client: server.CreateStudent(options...), server: server, t: t}
}

// award completes work with the owner and, where it has none, a new item and the clock's time.
func (s student) award(work points.Work) (award *apitypes.PointAward) {
	work.OwnerID, work.Subject = s.Profile.ID, "Maths"
	if work.ItemID == uuid.Nil {
		work.ItemID = uuid.New()
	}
	if work.DoneAt.IsZero() {
		work.DoneAt = s.server.Clock.Now()
	}
	assert.NoError(s.t, s.server.DB.Transaction(func(tx *gorm.DB) (err error) {
		award, err = points.AwardPoints(tx, work)
		return err
	}))
	return award
}

// earn awards a quiz that is worth pointCount.
func (s student) earn(pointCount int) *apitypes.PointAward {
	return s.award(points.Work{Kind: model.PointQuizDone, CorrectAnswerCount: pointCount - 5})
}

func (s student) sumPoints(table string) (total int) {
	require.NoError(s.t, s.server.DB.Table(table).Select("sum(points)").Scan(&total).Error)
	return total
}

func TestEachKindOfWorkEarnsItsPoints(t *testing.T) {
	t.Parallel()
	student := createStudent(t)

	assert.Equal(t, 10, student.award(points.Work{Kind: model.PointSessionDone}).Points)
	assert.Equal(t, 12, student.award(points.Work{Kind: model.PointQuizDone, CorrectAnswerCount: 7}).Points)
	assert.Equal(t, 5, student.award(points.Work{Kind: model.PointFlashcardsDone}).Points)
	assert.Equal(t, 15, student.award(points.Work{Kind: model.PointPredictiveDone}).Points)
	assert.Equal(t, 20, student.award(points.Work{Kind: model.PointSheetPublished}).Points)
}

func TestSheetIsPaidOnceEver(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	sheet := points.Work{Kind: model.PointSheetPublished, ItemID: uuid.New()}
	student.award(sheet)

	student.server.Clock.Advance(48 * time.Hour)

	assert.Nil(t, student.award(sheet))
}

func TestChapterPaysEachKindOnceADay(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	chapterID := uuid.New()

	for range 2 {
		for _, kind := range []model.PointKind{model.PointQuizDone, model.PointFlashcardsDone} {
			assert.NotNil(t, student.award(points.Work{Kind: kind, ItemID: chapterID}))
			assert.Nil(t, student.award(points.Work{Kind: kind, ItemID: chapterID}))
		}
		student.server.Clock.Advance(24 * time.Hour)
	}
}

func TestAwardThatCrossesTheCapIsCutToWhatFits(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	student.earn(146)

	assert.Equal(t, &apitypes.PointAward{Points: 4, Capped: true, TotalPoints: 150, Level: 1}, student.earn(10))
	assert.Equal(t, &apitypes.PointAward{Points: 0, Capped: true, TotalPoints: 150, Level: 1}, student.earn(10))
}

func TestAwardThatReachesTheCapExactlyIsNotCut(t *testing.T) {
	t.Parallel()
	assert.False(t, createStudent(t).earn(150).Capped)
}

func TestCapResetsAtTheStudentsOwnMidnight(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for _, zone := range []string{"Europe/Paris", "Pacific/Noumea", "America/Martinique", "Pacific/Tahiti", "America/Montreal"} {
		client := server.CreateStudent(func(profile *model.Profile) { profile.TimeZone = zone })
		student, location := student{Client: client, server: server, t: t}, client.Profile.Location()

		// Paris changes its clocks on that day.
		server.Clock.Set(time.Date(2027, time.March, 28, 0, 30, 0, 0, location))
		student.earn(150)
		server.Clock.Set(time.Date(2027, time.March, 28, 23, 30, 0, 0, location))
		assert.Zero(t, student.earn(10).Points, zone)
		server.Clock.Advance(time.Hour)
		assert.Equal(t, 10, student.earn(10).Points, zone)
	}
}

func TestOfflineWorkCountsAgainstTheCapOfItsOwnDay(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	student.earn(150)

	award := student.award(points.Work{Kind: model.PointSessionDone, DoneAt: servertest.StartTime.AddDate(0, 0, -1)})

	assert.Equal(t, 10, award.Points)
}

func TestWorkNeverCountsOnAFutureDay(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	student.earn(150)

	award := student.award(points.Work{Kind: model.PointSessionDone, DoneAt: servertest.StartTime.AddDate(0, 0, 1)})

	assert.Zero(t, award.Points)
}

func TestLevelRisesAtEachTwoHundredPoints(t *testing.T) {
	t.Parallel()
	student := createStudent(t, func(profile *model.Profile) { profile.Points = 190 })

	assert.Equal(t, &apitypes.PointAward{Points: 5, TotalPoints: 195, Level: 1}, student.earn(5))
	assert.Equal(t, &apitypes.PointAward{Points: 5, TotalPoints: 200, Level: 2, LevelIncreased: true}, student.earn(5))
}

func TestFiftyConcurrentAwardsNeverPassTheCap(t *testing.T) {
	t.Parallel()
	student := createStudent(t)

	var group sync.WaitGroup
	for range 50 {
		group.Go(func() { student.earn(7) })
	}
	group.Wait()

	assert.Equal(t, points.DailyCap, student.LoadProfile().Points)
	assert.Equal(t, points.DailyCap, student.sumPoints("point_events"))
	assert.Equal(t, points.DailyCap, student.sumPoints("weekly_totals"))
}

func TestFiftyConcurrentAwardsPayEachItemOnce(t *testing.T) {
	t.Parallel()
	student := createStudent(t)
	itemIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}

	var group sync.WaitGroup
	for index := range 50 {
		group.Go(func() { student.award(points.Work{Kind: model.PointSessionDone, ItemID: itemIDs[index%len(itemIDs)]}) })
	}
	group.Wait()

	assert.Equal(t, 30, student.LoadProfile().Points)
	assert.Equal(t, 30, student.sumPoints("point_events"))
}

package systemtest

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/database"
	"buvard/server/internal/jobs"
	"buvard/server/internal/servertest"
)

// startReplicas returns two servers with one database, one media directory and the first's mailbox.
func startReplicas(t *testing.T) []*servertest.Server {
	first := servertest.Start(t, useFixedReader)
	second := servertest.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		*settings, *dependencies = first.Config, first.Dependencies
	})
	return []*servertest.Server{first, second}
}

func TestReplicaServesWhatAnotherStored(t *testing.T) {
	t.Parallel()
	replicas := startReplicas(t)
	student := replicas[0].CreateStudent()

	replicas[1].NewClient(student.Token).Get(student.UploadPhoto()).RequireStatus(http.StatusOK)
}

func TestEditSentToTwoReplicasAtOnceIsPaidOnce(t *testing.T) {
	t.Parallel()
	replicas := startReplicas(t)
	student, testID := replicas[0].CreateStudent(), uuid.New()
	requireSuccess(t, student.Post("/items", object{"id": testID, "type": "test", "subject": "SVT", "title": "Cellules", "due_date": "2027-01-18"}))

	var group sync.WaitGroup
	for range 10 {
		session := object{"id": uuid.New(), "test_id": testID, "scheduled_at": servertest.StartTime, "duration_min": 30, "status": "done"}
		editID := servertest.WithEditID(uuid.New())
		for _, replica := range replicas {
			group.Go(func() {
				assert.Equal(t, http.StatusCreated, replica.NewClient(student.Token).Post("/review-sessions", session, editID).Status)
			})
		}
	}
	group.Wait()

	assert.Equal(t, 100, student.LoadProfile().Points)
}

func TestEachJobRunsOnceAcrossReplicas(t *testing.T) {
	t.Parallel()
	const mailCount = 30
	replicas := startReplicas(t)
	student := replicas[0].CreateStudent()
	link := servertest.Decode[apitypes.ParentLink](student.Post("/parent-links", nil), http.StatusCreated)

	for index := range mailCount {
		client := replicas[index%len(replicas)].NewClient(student.Token)
		requireSuccess(t, client.Post("/parent-links/"+link.ID.String()+"/mail", object{"email": "parent@family.test"}))
	}
	replicas[0].WaitForJobs()

	assert.Len(t, replicas[0].Mailbox.ListMessages(), mailCount)
	assert.Equal(t, mailCount, replicas[0].CountRows("river_job", "attempt = 1"))
}

func TestEachCronTickRunsOnceAcrossReplicas(t *testing.T) {
	t.Parallel()
	settings := config.Database{URL: servertest.CreateDatabase(t), MaxConnections: 8}
	db, pool, err := database.Open(t.Context(), settings, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { pool.Close() })

	var runCount atomic.Int32
	for range 2 {
		queue := jobs.NewQueue()
		queue.AddCronTask("tick", "@every 1s", func(context.Context) error {
			runCount.Add(1)
			return nil
		})
		require.NoError(t, queue.Start(t.Context(), pool, settings.URL, config.Jobs{Timeout: time.Minute, GenerationConcurrency: 1, CronEnabled: true}))
		t.Cleanup(func() { require.NoError(t, queue.Stop(context.Background())) })
	}
	servertest.WaitUntil(t, "the task has run four times", func() bool { return runCount.Load() >= 4 })

	var mostJobsOfOneTick int
	require.NoError(t, db.Raw("SELECT count(*) FROM river_job GROUP BY date_trunc('second', scheduled_at) ORDER BY 1 DESC LIMIT 1").Scan(&mostJobsOfOneTick).Error)
	assert.Equal(t, 1, mostJobsOfOneTick)
}

func TestEveryCronScheduleOfTheServerIsValid(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(settings *config.Config, _ *app.Dependencies) { settings.Jobs.CronEnabled = true })

	server.NewClient("").Get("/healthz").RequireStatus(http.StatusNoContent)
}

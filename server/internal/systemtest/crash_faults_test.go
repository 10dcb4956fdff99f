//go:build faults

package systemtest

import (
	"context"
	"net/http"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/config"
	"buvard/server/internal/database"
	"buvard/server/internal/servertest"
)

const (
	writerCount = 4
	// roundsBetweenFaults is how many rounds all writers together complete before and after a fault.
	roundsBetweenFaults = 40
	roundsPerChapter    = 20
	sessionPoints       = 10
)

// writeLoad is students who each add a test, complete its session and sometimes add a chapter
// with a predictive test.
type writeLoad struct {
	server *serverProcess
	group  *errgroup.Group
	// ctx ends when a writer fails.
	ctx          context.Context
	isStopping   atomic.Bool
	roundCount   atomic.Int64
	chapterCount atomic.Int64
}

func startWriteLoad(t *testing.T, server *serverProcess) *writeLoad {
	load := &writeLoad{server: server}
	load.group, load.ctx = errgroup.WithContext(t.Context())
	for index := range writerCount {
		token := server.signUp(index)
		pastTestURL := server.uploadPhoto(token, servertest.EncodeBlankPhoto(t))
		load.group.Go(func() error {
			for round := 0; !load.isStopping.Load(); round++ {
				if err := load.writeRound(token, pastTestURL, round); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return load
}

func (load *writeLoad) writeRound(token, pastTestURL string, round int) error {
	// Each round is on a day of its own, so that the daily cap cannot hide a double payment.
	doneAt := time.Date(2025, time.January, 1-round, 12, 0, 0, 0, time.UTC).Format(time.RFC3339)
	sessionID := uuid.New()
	requests := []httpRequest{
		{method: http.MethodPost, path: "/items", body: object{
			"id": uuid.New(), "type": "test", "subject": "SVT", "title": "Cellules", "due_date": "2025-01-02",
			"planned_sessions": []object{{"id": sessionID, "scheduled_at": doneAt, "duration_min": 30}},
		}},
		{method: http.MethodPatch, path: "/review-sessions/" + sessionID.String(), body: object{"status": "done"}},
	}
	if round%roundsPerChapter == 0 {
		requests = append(requests, buildGenerationRequests(pastTestURL)...)
		load.chapterCount.Add(1)
	}
	for _, request := range requests {
		request.token, request.headers = token, map[string]string{"Edit-Id": uuid.NewString(), "Edited-At": doneAt}
		if _, err := load.server.sendUntilAcknowledged(load.ctx, request); err != nil {
			return err
		}
	}
	load.roundCount.Add(1)
	return nil
}

// buildGenerationRequests returns two requests that each start a job.
func buildGenerationRequests(pastTestURL string) []httpRequest {
	chapterID := uuid.New()
	page := object{"id": uuid.New(), "text": strings.Repeat("Une cellule est l’unité de base des êtres vivants.\n", 200)}
	return []httpRequest{
		{method: http.MethodPost, path: "/chapters", body: object{"id": chapterID, "subject": "SVT", "title": "Cellules", "pages": []object{page}}},
		{method: http.MethodPost, path: "/predictive-tests", body: object{"id": uuid.New(), "chapter_id": chapterID, "past_test_urls": []string{pastTestURL}}},
	}
}

func (load *writeLoad) waitForRounds(t *testing.T) {
	goal := load.roundCount.Load() + roundsBetweenFaults
	servertest.WaitUntil(t, "the writers have made progress", func() bool { return load.roundCount.Load() >= goal || load.ctx.Err() != nil })
}

func (load *writeLoad) stop(t *testing.T) {
	load.isStopping.Store(true)
	require.NoError(t, load.group.Wait())
}

func openDatabase(t *testing.T, databaseURL string) *gorm.DB {
	db, pool, err := database.Open(t.Context(), config.Database{URL: databaseURL, MaxConnections: 1}, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { pool.Close() })
	return db
}

func queryNumber(t *testing.T, db *gorm.DB, query string) (number int64) {
	require.NoError(t, db.Raw(query).Scan(&number).Error)
	return number
}

// killDuringAJob kills and restarts the server until a kill has interrupted a predictive test's job.
func killDuringAJob(t *testing.T, server *serverProcess, db *gorm.DB) {
	isJobRunning := func() bool {
		return queryNumber(t, db, "SELECT count(*) FROM river_job WHERE state = 'running' AND kind = 'generate_predictive_test'") > 0
	}
	for isInterrupted := false; !isInterrupted; {
		servertest.WaitUntil(t, "a job is running", isJobRunning)
		server.kill()
		isInterrupted = isJobRunning()
		server.start()
	}
}

func TestCrashesUnderWriteLoadLoseNoEditOrJobAndPayNoPointTwice(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	server := startServerProcess(t, postgres.getURL(), "JOB_TIMEOUT=10s")
	load := startWriteLoad(t, server)

	load.waitForRounds(t)
	killDuringAJob(t, server, openDatabase(t, postgres.getURL()))
	load.waitForRounds(t)
	postgres.crash()
	postgres.start()
	load.waitForRounds(t)
	load.stop(t)

	db, roundCount := openDatabase(t, postgres.getURL()), load.roundCount.Load()
	servertest.WaitUntil(t, "every job has finished", func() bool {
		return queryNumber(t, db, "SELECT count(*) FROM river_job WHERE finalized_at IS NULL") == 0
	})
	assert.Equal(t, roundCount, queryNumber(t, db, "SELECT count(*) FROM planner_items"))
	assert.Equal(t, roundCount, queryNumber(t, db, "SELECT count(*) FROM review_sessions WHERE status = 'done'"))
	for _, table := range []string{"chapters", "predictive_tests"} {
		assert.Equal(t, load.chapterCount.Load(), queryNumber(t, db, "SELECT count(*) FROM "+table+" WHERE status <> 'generating'"), table)
	}
	assert.Zero(t, queryNumber(t, db, "SELECT count(*) FROM river_job WHERE state = 'discarded'"))
	for _, table := range []string{"point_events", "profiles", "weekly_totals"} {
		assert.Equal(t, roundCount*sessionPoints, queryNumber(t, db, "SELECT sum(points) FROM "+table), table)
	}
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	databaseURL := servertest.CreateDatabase(t)
	server := startServerProcess(t, databaseURL)
	token, observer := server.signUp(0), openDatabase(t, databaseURL)
	// This lock holds the request inside its handler until the shutdown has begun.
	blocker := openDatabase(t, databaseURL).Begin()
	require.NoError(t, blocker.Exec("SELECT FROM profiles FOR UPDATE").Error)

	var request errgroup.Group
	var status int
	request.Go(func() (err error) {
		status, _, err = server.send(t.Context(), httpRequest{method: http.MethodPatch, path: "/me", token: token, body: apitypes.ProfilePatch{}})
		return err
	})
	servertest.WaitUntil(t, "the request is blocked", func() bool {
		return queryNumber(t, observer, "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'") > 0
	})
	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	servertest.WaitUntil(t, "the server has stopped listening", func() bool {
		_, _, err := server.send(t.Context(), httpRequest{method: http.MethodGet, path: "/healthz"})
		return err != nil
	})
	require.NoError(t, blocker.Rollback().Error)

	require.NoError(t, request.Wait())
	assert.Equal(t, http.StatusOK, status)
	assert.NoError(t, server.command.Wait())
}

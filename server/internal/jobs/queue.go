// Package jobs runs background jobs and cron tasks through River, in PostgreSQL.
package jobs

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivertype"
	"gorm.io/gorm"

	"buvard/server/internal/config"
)

// GenerationQueue is the River queue for CPU-heavy jobs. It has few workers, so that such jobs
// starve neither requests nor mail.
const GenerationQueue = "generation"

const (
	defaultWorkerCount = 4
	defaultMaxAttempts = 3
	deletionBatchSize  = 1000
	// softStopTimeout is how long running jobs may go on during a shutdown.
	softStopTimeout = 10 * time.Second
)

// Queue collects workers and cron tasks while features are mounted, then runs them.
type Queue struct {
	// Workers is where a feature registers its workers, with river.AddWorker, before Start.
	Workers *river.Workers

	cronTasks    map[string]cronTask
	client       *river.Client[*sql.Tx]
	listenerPool *pgxpool.Pool
}

// NewQueue returns a queue that is not started.
func NewQueue() *Queue {
	queue := &Queue{Workers: river.NewWorkers(), cronTasks: map[string]cronTask{}}
	river.AddWorker(queue.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[cronArgs]) error {
		return queue.RunCronTask(ctx, job.Args.Name)
	}))
	return queue
}

// Start begins to work jobs. It returns at once; the caller must call Stop.
func (queue *Queue) Start(ctx context.Context, pool *sql.DB, databaseURL string, settings config.Jobs) error {
	riverConfig := &river.Config{
		Workers: queue.Workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: defaultWorkerCount},
			GenerationQueue:    {MaxWorkers: settings.GenerationConcurrency},
		},
		MaxAttempts:          defaultMaxAttempts,
		JobTimeout:           settings.Timeout,
		RescueStuckJobsAfter: settings.Timeout,
		SoftStopTimeout:      softStopTimeout,
		Logger:               slog.Default(),
	}
	var err error
	if settings.CronEnabled {
		if riverConfig.PeriodicJobs, err = queue.buildPeriodicJobs(); err != nil {
			return err
		}
	}

	if queue.listenerPool, err = pgxpool.New(ctx, databaseURL); err != nil {
		return fmt.Errorf("create the job listener's pool: %w", err)
	}
	queue.client, err = river.NewClient(riverdatabasesql.NewWithPgxListener(pool, queue.listenerPool), riverConfig)
	if err == nil {
		// Stop ends the client, after the last request that may enqueue a job.
		err = queue.client.Start(context.WithoutCancel(ctx))
	}
	if err != nil {
		queue.listenerPool.Close()
		return fmt.Errorf("start the job queue: %w", err)
	}
	return nil
}

// Stop waits for the running jobs, and cancels those that outlast softStopTimeout.
func (queue *Queue) Stop(ctx context.Context) error {
	defer queue.listenerPool.Close()
	return queue.client.Stop(ctx)
}

// DeleteFinishedJobs forgets the arguments and the errors of every job that will not run again.
func (queue *Queue) DeleteFinishedJobs(ctx context.Context) error {
	finished := river.NewJobDeleteManyParams().First(deletionBatchSize).
		States(rivertype.JobStateCompleted, rivertype.JobStateCancelled, rivertype.JobStateDiscarded)
	for {
		deleted, err := queue.client.JobDeleteMany(ctx, finished)
		if err != nil {
			return fmt.Errorf("delete finished jobs: %w", err)
		}
		if len(deleted.Jobs) < deletionBatchSize {
			return nil
		}
	}
}

// Enqueue inserts a job in the transaction tx, so that it runs only if tx commits. Its arguments
// hold ids only. It gets three attempts, unless args has an InsertOpts method that says otherwise.
func (queue *Queue) Enqueue(tx *gorm.DB, args river.JobArgs) error {
	sqlTx, isTransaction := tx.Statement.ConnPool.(*sql.Tx)
	if !isTransaction {
		return errors.New("enqueue: tx is not a transaction")
	}
	if _, err := queue.client.InsertTx(tx.Statement.Context, sqlTx, args, nil); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

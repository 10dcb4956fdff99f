package jobs

import (
	"context"
	"fmt"

	"github.com/riverqueue/river"
	"github.com/robfig/cron/v3"
)

type cronTask struct {
	schedule string
	run      func(ctx context.Context) error
}

type cronArgs struct {
	Name string `json:"name"`
}

func (cronArgs) Kind() string { return "cron_task" }

// AddCronTask registers run under name, before Start. The schedule is a cron expression in UTC.
// Only the elected replica enqueues the task, and a failed run is retried, so run is idempotent.
func (queue *Queue) AddCronTask(name, schedule string, run func(ctx context.Context) error) {
	queue.cronTasks[name] = cronTask{schedule: schedule, run: run}
}

// RunCronTask runs the task with that name now, in the calling goroutine.
func (queue *Queue) RunCronTask(ctx context.Context, name string) error {
	task, exists := queue.cronTasks[name]
	if !exists {
		return fmt.Errorf("unknown cron task %q", name)
	}
	return task.run(ctx)
}

func (queue *Queue) buildPeriodicJobs() ([]*river.PeriodicJob, error) {
	var periodicJobs []*river.PeriodicJob
	for name, task := range queue.cronTasks {
		schedule, err := cron.ParseStandard("CRON_TZ=UTC " + task.schedule)
		if err != nil {
			return nil, fmt.Errorf("parse the schedule of cron task %q: %w", name, err)
		}
		buildJob := func() (river.JobArgs, *river.InsertOpts) { return cronArgs{Name: name}, nil }
		periodicJobs = append(periodicJobs, river.NewPeriodicJob(schedule, buildJob, &river.PeriodicJobOpts{ID: name}))
	}
	return periodicJobs, nil
}

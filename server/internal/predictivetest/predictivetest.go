// Package predictivetest generates practice papers in a teacher's style, in background jobs.
package predictivetest

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
	"buvard/server/internal/generator"
	"buvard/server/internal/media"
	"buvard/server/internal/ocr"
	"buvard/server/internal/ratelimit"
)

// CronFailStalled names the cron task that fails the tests whose job was lost.
const CronFailStalled = "fail_stalled_predictive_tests"

var generationRule = ratelimit.Rule{Count: 30, Window: time.Hour}

// PageReader reads the lines of a photo of a past test.
type PageReader interface {
	ReadPage(ctx context.Context, photo []byte) ([]ocr.Line, error)
}

// Dependencies are what predictive tests need beyond the shared environment.
type Dependencies struct {
	Media      *media.Store
	Generator  generator.Generator
	PageReader PageReader
}

type handlers struct {
	feature.Environment
	generationLimiter *ratelimit.Limiter
}

// Mount adds the routes, the generation worker and its cron task.
func Mount(environment feature.Environment, dependencies Dependencies) {
	h := handlers{Environment: environment, generationLimiter: environment.Limits.NewLimiter(generationRule)}
	student := h.Auth.RequireRole(apitypes.RoleStudent)
	h.Router.GET("/predictive-tests", h.listTests, student)
	h.Router.POST("/predictive-tests", h.createTest, student)
	h.Router.GET("/predictive-tests/:id", h.getTest, student)
	h.Router.PATCH("/predictive-tests/:id", h.revealAnswer, student)
	h.Router.DELETE("/predictive-tests/:id", h.deleteTest, student)
	h.Router.POST("/predictive-tests/:id/retry", h.retryTest, student)
	h.Router.GET("/past-tests", h.listPastTests, student)

	worker := &generationWorker{Dependencies: dependencies, db: h.DB, now: h.Now}
	river.AddWorker(h.Jobs.Workers, worker)
	h.Jobs.AddCronTask(CronFailStalled, "*/10 * * * *", worker.failStalledTests)
}

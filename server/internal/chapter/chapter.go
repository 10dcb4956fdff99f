// Package chapter stores a student's lessons, generates their study sets in background jobs, and
// records the work done on them.
package chapter

import (
	"context"
	"time"

	"github.com/riverqueue/river"
	"golang.org/x/sync/semaphore"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
	"buvard/server/internal/generator"
	"buvard/server/internal/media"
	"buvard/server/internal/ocr"
	"buvard/server/internal/ratelimit"
)

// The names of the cron tasks.
const (
	CronFailStalledGenerations = "fail_stalled_chapter_generations"
	CronDeleteRetiredRows      = "delete_retired_study_rows"
)

// Limits on one account.
const (
	maxChapterCount = 500
	maxAttemptCount = 50_000
)

// Limits on one chapter. The lesson's length is in runes.
const (
	maxPageCount      = 30
	maxLessonLength   = 60_000
	maxFlashcardCount = 500
	maxExerciseCount  = 100
)

// maxConcurrentImportCount bounds the Poppler processes that requests run at once.
const maxConcurrentImportCount = 2

var (
	generationRule = ratelimit.Rule{Count: 60, Window: time.Hour}
	pdfImportRule  = ratelimit.Rule{Count: 20, Window: time.Hour}
)

// PageReader reads the lines of a photo of a lesson.
type PageReader interface {
	ReadPage(ctx context.Context, photo []byte) ([]ocr.Line, error)
}

// Dependencies are what chapters need beyond the shared environment.
type Dependencies struct {
	Media      *media.Store
	Generator  generator.Generator
	PageReader PageReader
}

type handlers struct {
	feature.Environment
	media             *media.Store
	generationLimiter *ratelimit.Limiter
	pdfImportLimiter  *ratelimit.Limiter
	pdfImportSlots    *semaphore.Weighted
}

// Mount adds the chapter routes, the generation worker and the cron tasks.
func Mount(environment feature.Environment, dependencies Dependencies) {
	h := handlers{
		Environment:       environment,
		media:             dependencies.Media,
		generationLimiter: environment.Limits.NewLimiter(generationRule),
		pdfImportLimiter:  environment.Limits.NewLimiter(pdfImportRule),
		pdfImportSlots:    semaphore.NewWeighted(maxConcurrentImportCount),
	}
	student := h.Auth.RequireRole(apitypes.RoleStudent)

	h.Router.GET("/chapters", h.listChapters, student)
	h.Router.POST("/chapters", h.createChapter, student)
	h.Router.GET("/chapters/:id", h.getChapter, student)
	h.Router.PATCH("/chapters/:id", h.updateChapter, student)
	h.Router.DELETE("/chapters/:id", h.deleteChapter, student)
	h.Router.GET("/chapters/:id/study-set", h.getStudySet, student)
	h.Router.POST("/chapters/:id/generations", h.regenerateChapter, student)

	h.Router.POST("/chapters/:id/pages", h.addPages, student)
	h.Router.POST("/chapters/:id/corrections", h.correctLines, student)
	h.Router.PUT("/chapter-pages/:id", h.replacePageText, student)
	h.Router.DELETE("/chapter-pages/:id", h.deletePage, student)
	h.Router.POST("/pdf-imports", h.importPDF, student)

	h.Router.POST("/flashcards", h.createFlashcards, student)
	h.Router.PATCH("/flashcards/:id", h.updateFlashcard, student)
	h.Router.DELETE("/flashcards/:id", h.deleteFlashcard, student)
	h.Router.POST("/flashcard-sessions", h.completeFlashcardSession, student)

	h.Router.PATCH("/quiz-questions/:id", h.updateQuestion, student)
	h.Router.DELETE("/quiz-questions/:id", h.deleteQuestion, student)
	h.Router.POST("/quiz-attempts", h.createAttempt, student)

	h.Router.PATCH("/exercises/:id", h.updateExercise, student)
	h.Router.POST("/exercises/:id/variants", h.createExerciseVariant, student)

	river.AddWorker(h.Jobs.Workers, &generationWorker{Dependencies: dependencies, db: h.DB, now: h.Now})
	h.Jobs.AddCronTask(CronFailStalledGenerations, "*/10 * * * *", h.failStalledGenerations)
	h.Jobs.AddCronTask(CronDeleteRetiredRows, "40 3 * * *", h.deleteRetiredRows)
}

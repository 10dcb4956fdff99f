package chapter

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// The failure codes of a chapter.
const (
	failureMaterialTooThin = "material_too_thin"
	failureLessonTooLong   = "lesson_too_long"
	failureUnexpected      = "generation_failed"
)

const (
	// stalledGenerationAge is when a generation is taken as lost, as after a crash on its last attempt.
	stalledGenerationAge = time.Hour
	// retiredRowRetention is how long an offline phone may still edit or answer a retired row.
	retiredRowRetention = 180 * 24 * time.Hour
)

func (h handlers) regenerateChapter(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	return h.regenerateAfter(c, id, func(edit.Edit) error { return nil })
}

// regenerateAfter changes the caller's lesson and starts its generation in one transaction, then
// replies the chapter.
func (h handlers) regenerateAfter(c echo.Context, chapterID uuid.UUID, changeLesson func(edit.Edit) error) error {
	err := h.Edits.Apply(c, func(e edit.Edit) error {
		chapter, err := findChapter(e, chapterID)
		if err != nil {
			return err
		}
		if err := changeLesson(e); err != nil {
			return err
		}
		return h.startGeneration(e, chapter)
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusAccepted, chapterID, convertChapter)
}

// startGeneration enqueues a job that supersedes any earlier one of the chapter.
func (h handlers) startGeneration(e edit.Edit, chapter model.Chapter) error {
	if err := h.generationLimiter.Allow(e.Owner.ID.String()); err != nil {
		return err
	}
	args := generationArgs{ChapterID: chapter.ID, OwnerID: e.Owner.ID, GenerationNumber: chapter.GenerationNumber + 1}
	changes := buildStatusChanges(apitypes.ChapterStatusGenerating, nil)
	changes["generation_number"] = args.GenerationNumber
	changes["generation_started_at"] = h.Now()
	if err := e.Tx.Model(&chapter).Updates(changes).Error; err != nil {
		return err
	}
	return h.Jobs.Enqueue(e.Tx, args)
}

func buildStatusChanges(status apitypes.ChapterStatus, failureCode *string) map[string]any {
	return map[string]any{"status": status, "failure_code": failureCode, "revision": gorm.Expr("revision + 1")}
}

func (h handlers) failStalledGenerations(ctx context.Context) error {
	return h.DB.WithContext(ctx).Model(&model.Chapter{}).
		Where("status = 'generating' AND generation_started_at < ?", h.Now().Add(-stalledGenerationAge)).
		Updates(buildStatusChanges(apitypes.ChapterStatusFailed, new(failureUnexpected))).Error
}

func (h handlers) deleteRetiredRows(ctx context.Context) error {
	db, cutoff := h.DB.WithContext(ctx), h.Now().Add(-retiredRowRetention)
	return errors.Join(
		db.Delete(&model.Flashcard{}, "retired_at < ?", cutoff).Error,
		db.Delete(&model.QuizQuestion{}, "retired_at < ?", cutoff).Error,
	)
}

package chapter

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/generator"
	"buvard/server/internal/jobs"
	"buvard/server/internal/model"
)

var errObsoleteJob = errors.New("the chapter was deleted or has a later generation")

type generationArgs struct {
	ChapterID        uuid.UUID `json:"chapter_id"`
	OwnerID          uuid.UUID `json:"owner_id"`
	GenerationNumber int       `json:"generation_number"`
}

func (generationArgs) Kind() string { return "generate_study_set" }

func (generationArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.GenerationQueue}
}

// outcome is how a generation ends.
type outcome struct {
	status      apitypes.ChapterStatus
	failureCode *string
	// studySet is merged into the chapter, unless it is nil.
	studySet *generator.StudySet
}

// generationWorker reads a chapter's new photos, then generates its study set.
type generationWorker struct {
	river.WorkerDefaults[generationArgs]
	Dependencies
	db  *gorm.DB
	now func() time.Time
}

func (worker *generationWorker) Work(ctx context.Context, job *river.Job[generationArgs]) (err error) {
	isFinished := false
	// A deferred call also records a panic, and its own context outlives the job's timeout.
	defer func() {
		if !isFinished && job.Attempt >= job.MaxAttempts {
			failure := outcome{status: apitypes.ChapterStatusFailed, failureCode: new(failureUnexpected)}
			err = errors.Join(err, worker.saveOutcome(context.WithoutCancel(ctx), job.Args, failure))
		}
	}()
	if err := worker.runGeneration(ctx, job.Args); err != nil && !errors.Is(err, errObsoleteJob) {
		return err
	}
	isFinished = true
	return nil
}

func (worker *generationWorker) runGeneration(ctx context.Context, args generationArgs) error {
	chapter, err := findGeneratingChapter(worker.db.WithContext(ctx), args)
	if err != nil {
		return err
	}
	result, err := worker.computeOutcome(ctx, chapter)
	if err != nil {
		return err
	}
	return worker.saveOutcome(ctx, args, result)
}

func (worker *generationWorker) computeOutcome(ctx context.Context, chapter model.Chapter) (outcome, error) {
	pages, err := worker.readPages(ctx, chapter.ID)
	if err != nil {
		return outcome{}, err
	}
	if len(pages) == 0 {
		return outcome{status: apitypes.ChapterStatusReady, studySet: &generator.StudySet{}}, nil
	}
	switch err := checkLessonSize(worker.db.WithContext(ctx), chapter.ID); {
	case errors.Is(err, errLessonTooLong):
		return outcome{status: apitypes.ChapterStatusFailed, failureCode: new(failureLessonTooLong)}, nil
	case err != nil:
		return outcome{}, err
	}
	if slices.ContainsFunc(pages, func(page model.ChapterPage) bool { return page.Status == model.PageNeedsCorrection }) {
		return outcome{status: apitypes.ChapterStatusNeedsCorrection}, nil
	}

	studySet, err := worker.generateStudySet(ctx, chapter)
	if errors.Is(err, generator.ErrMaterialTooThin) {
		return outcome{status: apitypes.ChapterStatusFailed, failureCode: new(failureMaterialTooThin), studySet: &generator.StudySet{}}, nil
	}
	return outcome{status: apitypes.ChapterStatusReady, studySet: new(typesetStudySet(studySet))}, err
}

// readPages returns the chapter's pages, all read. Each reading is saved at once, so that another
// attempt resumes after it.
func (worker *generationWorker) readPages(ctx context.Context, chapterID uuid.UUID) ([]model.ChapterPage, error) {
	db := worker.db.WithContext(ctx)
	var pages []model.ChapterPage
	if err := db.Order("position").Find(&pages, "chapter_id = ?", chapterID).Error; err != nil {
		return nil, err
	}
	for index, page := range pages {
		if page.Status != model.PageUnread {
			continue
		}
		photo, err := worker.Media.ReadFile(model.Media{ID: *page.MediaID, OwnerID: page.OwnerID})
		if err != nil {
			return nil, err
		}
		lines, err := worker.PageReader.ReadPage(ctx, photo)
		if err != nil {
			return nil, fmt.Errorf("read page %s: %w", page.ID, err)
		}
		pages[index] = applyReading(page, lines)
		// The condition keeps a text that the student has typed for this page meanwhile.
		if err := savePageText(db.Where("status = ?", model.PageUnread), pages[index]); err != nil {
			return nil, err
		}
	}
	return pages, nil
}

func (worker *generationWorker) generateStudySet(ctx context.Context, chapter model.Chapter) (generator.StudySet, error) {
	db := worker.db.WithContext(ctx)
	var owner model.Profile
	if err := db.Take(&owner, "id = ?", chapter.OwnerID).Error; err != nil {
		return generator.StudySet{}, err
	}
	text, err := model.ReadLessonText(db, chapter.ID)
	if err != nil {
		return generator.StudySet{}, err
	}
	return worker.Generator.GenerateStudySet(ctx, generator.Lesson{
		Subject: chapter.Subject,
		Grade:   string(*owner.Grade),
		Title:   chapter.Title,
		Text:    text,
		// One seed for the chapter's life keeps the questions that a correction does not touch.
		Seed: binary.BigEndian.Uint64(chapter.ID[:]),
	})
}

func (worker *generationWorker) saveOutcome(ctx context.Context, args generationArgs, result outcome) error {
	return worker.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := model.LockProfile(tx, args.OwnerID)
		if err != nil {
			return err
		}
		chapter, err := findGeneratingChapter(tx, args)
		if err != nil {
			return err
		}
		if result.studySet != nil {
			e := edit.Edit{Tx: tx, Owner: owner, EditedAt: worker.now()}
			if err := saveStudySet(e, chapter, *result.studySet); err != nil {
				return fmt.Errorf("save the study set of chapter %s: %w", chapter.ID, err)
			}
		}
		return tx.Model(&chapter).Updates(buildStatusChanges(result.status, result.failureCode)).Error
	})
}

func findGeneratingChapter(db *gorm.DB, args generationArgs) (model.Chapter, error) {
	var chapter model.Chapter
	err := db.Take(&chapter, "id = ? AND generation_number = ?", args.ChapterID, args.GenerationNumber).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return chapter, errObsoleteJob
	}
	return chapter, err
}

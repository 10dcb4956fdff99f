package predictivetest

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator"
	"buvard/server/internal/jobs"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/ocr"
)

// The failure codes of a predictive test.
const (
	failureUnreadable     = "past_tests_unreadable"
	failureLessonTooShort = "lesson_too_short"
	failureUnexpected     = "paper_generation_failed"
)

const (
	// stalledAge is when a generation is taken as lost, as after a crash on its last attempt.
	stalledAge = time.Hour
	// minPrintedLineCount tells a printed paper from one that the teacher wrote by hand.
	minPrintedLineCount = 4
)

type generationArgs struct {
	PredictiveTestID uuid.UUID `json:"predictive_test_id"`
}

func (generationArgs) Kind() string { return "generate_predictive_test" }

func (generationArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.GenerationQueue}
}

type generationWorker struct {
	river.WorkerDefaults[generationArgs]
	Dependencies
	db  *gorm.DB
	now func() time.Time
}

func (worker *generationWorker) Work(ctx context.Context, job *river.Job[generationArgs]) (err error) {
	id := job.Args.PredictiveTestID
	if job.Attempt >= job.MaxAttempts {
		// It changes only a test that is still generating, as after an error, a panic or a timeout.
		defer func() { err = errors.Join(err, worker.failTest(context.WithoutCancel(ctx), id, failureUnexpected)) }()
	}

	paper, err := worker.generatePaper(ctx, id)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		// The test was deleted, or another job has finished it.
		return nil
	case errors.Is(err, generator.ErrPastTestsUnreadable):
		return worker.failTest(ctx, id, failureUnreadable)
	case errors.Is(err, generator.ErrMaterialTooThin):
		return worker.failTest(ctx, id, failureLessonTooShort)
	case err != nil:
		return err
	default:
		return worker.selectGenerating(ctx).Where("id = ?", id).Updates(convertPaper(paper)).Error
	}
}

func (worker *generationWorker) selectGenerating(ctx context.Context) *gorm.DB {
	return worker.db.WithContext(ctx).Model(&model.PredictiveTest{}).Where("status = 'generating'")
}

func (worker *generationWorker) failTest(ctx context.Context, id uuid.UUID, failureCode string) error {
	return worker.selectGenerating(ctx).Where("id = ?", id).Updates(buildFailure(failureCode)).Error
}

func (worker *generationWorker) failStalledTests(ctx context.Context) error {
	return worker.selectGenerating(ctx).Where("generation_started_at < ?", worker.now().Add(-stalledAge)).
		Updates(buildFailure(failureUnexpected)).Error
}

func buildFailure(failureCode string) map[string]any {
	return map[string]any{"status": apitypes.PredictiveTestStatusFailed, "failure_code": failureCode}
}

func (worker *generationWorker) generatePaper(ctx context.Context, id uuid.UUID) (generator.PredictiveTest, error) {
	var test model.PredictiveTest
	if err := worker.selectGenerating(ctx).Take(&test, "id = ?", id).Error; err != nil {
		return generator.PredictiveTest{}, err
	}
	lesson, err := readLesson(worker.db.WithContext(ctx), test)
	if err != nil {
		return generator.PredictiveTest{}, err
	}
	pastTests, err := worker.readPastTests(ctx, test)
	if err != nil {
		return generator.PredictiveTest{}, err
	}
	return worker.Generator.GeneratePredictiveTest(ctx, generator.PredictiveTestRequest{Lesson: lesson, PastTests: pastTests})
}

func readLesson(db *gorm.DB, test model.PredictiveTest) (generator.Lesson, error) {
	var owner model.Profile
	if err := db.Take(&owner, "id = ?", test.OwnerID).Error; err != nil {
		return generator.Lesson{}, err
	}
	var chapter model.Chapter
	if err := db.Take(&chapter, "id = ?", test.ChapterID).Error; err != nil {
		return generator.Lesson{}, err
	}
	text, err := model.ReadLessonText(db, chapter.ID)
	// Each test has a seed of its own, so that generating again gives another paper.
	seed := binary.BigEndian.Uint64(test.ID[:])
	return generator.Lesson{Subject: chapter.Subject, Grade: string(*owner.Grade), Title: chapter.Title, Text: text, Seed: seed}, err
}

func (worker *generationWorker) readPastTests(ctx context.Context, test model.PredictiveTest) ([]string, error) {
	photos, err := media.FindOwned(worker.db.WithContext(ctx), test.OwnerID, test.PastTestURLs)
	if err != nil {
		return nil, err
	}
	pages := make([]string, len(photos))
	for index, photo := range photos {
		content, err := worker.Media.ReadFile(photo)
		if err != nil {
			return nil, err
		}
		lines, err := worker.PageReader.ReadPage(ctx, content)
		if err != nil {
			return nil, fmt.Errorf("read past test %s: %w", photo.ID, err)
		}
		pages[index] = joinTeacherLines(lines)
	}
	return pages, nil
}

// joinTeacherLines leaves out the handwriting of a printed paper, which is the pupil's.
func joinTeacherLines(lines []ocr.Line) string {
	var allTexts, printedTexts []string
	for _, line := range lines {
		allTexts = append(allTexts, line.Text)
		if !line.IsHandwritten {
			printedTexts = append(printedTexts, line.Text)
		}
	}
	if len(printedTexts) >= minPrintedLineCount {
		return strings.Join(printedTexts, "\n")
	}
	return strings.Join(allTexts, "\n")
}

// convertPaper returns the columns to update. GORM skips the zero ones, which are already stored so.
func convertPaper(paper generator.PredictiveTest) model.PredictiveTest {
	test := model.PredictiveTest{
		Status:      apitypes.PredictiveTestStatusReady,
		DurationMin: paper.DurationMinutes,
		StyleNotes:  applyTypography(paper.StyleNotes),
	}
	for index, question := range paper.Questions {
		test.Questions = append(test.Questions, apitypes.PredictiveQuestion{
			N:       index + 1,
			Heading: frenchtext.ApplyTypography(question.Heading),
			Prompt:  frenchtext.ApplyTypography(question.Prompt),
			Points:  question.Points,
		})
		test.Answers = append(test.Answers, apitypes.PredictiveAnswer{
			N:             index + 1,
			WorkedAnswer:  frenchtext.ApplyTypography(question.WorkedAnswer),
			MarkingScheme: applyTypography(question.MarkingScheme),
		})
	}
	return test
}

func applyTypography(texts []string) []string {
	typesetTexts := make([]string, len(texts))
	for index, text := range texts {
		typesetTexts[index] = frenchtext.ApplyTypography(text)
	}
	return typesetTexts
}

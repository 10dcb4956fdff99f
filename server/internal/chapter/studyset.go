package chapter

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// listedAttemptCount is how many of the latest attempts a study set holds.
const listedAttemptCount = 30

func (h handlers) getStudySet(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	// The revision is read first: if a write slips between the queries, the set looks outdated.
	var chapter model.Chapter
	if err := edit.FindRow(h.GetDB(c), auth.GetCaller(c).ID, id, &chapter); err != nil {
		return err
	}
	studySet, err := readStudySet(h.GetDB(c), chapter)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, studySet)
}

func readStudySet(db *gorm.DB, chapter model.Chapter) (apitypes.StudySet, error) {
	var (
		pages     []model.ChapterPage
		cards     []model.Flashcard
		questions []model.QuizQuestion
		attempts  []model.QuizAttempt
		exercises []model.Exercise
	)
	inChapter := func() *gorm.DB { return db.Where("chapter_id = ?", chapter.ID) }
	err := errors.Join(
		inChapter().Order("position").Find(&pages).Error,
		inChapter().Order("source_key IS NULL, position, id").Find(&cards, "retired_at IS NULL").Error,
		inChapter().Order("position, id").Find(&questions, "retired_at IS NULL").Error,
		inChapter().Order("created_at DESC, id").Limit(listedAttemptCount).Find(&attempts).Error,
		inChapter().Order("is_variant, position").Find(&exercises).Error,
	)
	return apitypes.StudySet{
		Revision:      chapter.Revision,
		Pages:         convertAll(pages, convertPage),
		Flashcards:    convertAll(cards, convertFlashcard),
		QuizQuestions: convertAll(questions, convertQuestion),
		QuizAttempts:  convertAll(attempts, convertAttempt),
		Exercises:     convertAll(exercises, convertExercise),
	}, err
}

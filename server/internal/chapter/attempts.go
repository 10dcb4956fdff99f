package chapter

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/request"
)

func (h handlers) createAttempt(c echo.Context) error {
	body, err := request.BindJSON[apitypes.QuizAttemptCreate](c)
	if err != nil {
		return err
	}
	var award *apitypes.PointAward
	err = h.Edits.Apply(c, func(e edit.Edit) (err error) {
		award, err = recordAttempt(e, body)
		return err
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusCreated, body.ID, func(attempt model.QuizAttempt) apitypes.QuizAttemptReply {
		// A replay may come after the chapter's deletion has cleared the stored id.
		attempt.ChapterID = &body.ChapterID
		return apitypes.QuizAttemptReply{Attempt: convertAttempt(attempt), Award: apitypes.ToNullable(award)}
	})
}

// recordAttempt scores and stores an attempt. It returns the points earned, if any.
func recordAttempt(e edit.Edit, body apitypes.QuizAttemptCreate) (*apitypes.PointAward, error) {
	chapter, err := findChapter(e, body.ChapterID)
	if err != nil {
		return nil, err
	}
	ids := convertAll(body.Answers, func(selection apitypes.QuizSelection) uuid.UUID { return selection.QuestionID })
	var questions []model.QuizQuestion
	if err := e.Tx.Find(&questions, "id IN ? AND chapter_id = ?", ids, chapter.ID).Error; err != nil {
		return nil, err
	}
	answers, score, err := scoreSelections(questions, body.Answers)
	if err != nil {
		return nil, err
	}

	isNew, err := e.CreateRow(body.ID, &model.QuizAttempt{
		ID:        body.ID,
		OwnerID:   e.Owner.ID,
		ChapterID: &chapter.ID,
		Subject:   chapter.Subject,
		Score:     score,
		Total:     len(answers),
		IsRetry:   body.IsRetry,
		Answers:   answers,
		CreatedAt: e.EditedAt,
	})
	if err != nil || !isNew {
		return nil, err
	}
	if err := e.CheckRowLimit(&model.QuizAttempt{}, "quiz attempts", maxAttemptCount); err != nil {
		return nil, err
	}
	if err := incrementRevision(e.Tx, chapter.ID); err != nil || body.IsRetry {
		return nil, err
	}
	return points.AwardPoints(e.Tx, points.Work{
		OwnerID:            e.Owner.ID,
		Kind:               model.PointQuizDone,
		ItemID:             chapter.ID,
		Subject:            chapter.Subject,
		CorrectAnswerCount: score,
		DoneAt:             e.EditedAt,
	})
}

// scoreSelections refuses a selection whose question is not in questions or was already answered.
func scoreSelections(questions []model.QuizQuestion, selections []apitypes.QuizSelection) (answers []apitypes.QuizAnswer, score int, err error) {
	correctIndices := map[uuid.UUID]int{}
	for _, question := range questions {
		correctIndices[question.ID] = question.CorrectIndex
	}
	for index, selection := range selections {
		correctIndex, isOpen := correctIndices[selection.QuestionID]
		if !isOpen {
			field := fmt.Sprintf("answers[%d].question_id", index)
			return nil, 0, apierror.Invalid(field, "question %s is repeated or is not in the chapter", selection.QuestionID)
		}
		delete(correctIndices, selection.QuestionID)
		isCorrect := selection.SelectedIndex == correctIndex
		if isCorrect {
			score++
		}
		answers = append(answers, apitypes.QuizAnswer{
			QuestionID:    selection.QuestionID,
			SelectedIndex: selection.SelectedIndex,
			IsCorrect:     isCorrect,
		})
	}
	return answers, score, nil
}

package chapter

import (
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) updateQuestion(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.QuizQuestionPatch](c)
	if err != nil {
		return err
	}
	if (body.Options == nil) != (body.CorrectIndex == nil) {
		return apierror.Invalid("correct_index", "options and correct_index must be sent together")
	}
	// An edit also restores a question that a generation retired while the phone was offline.
	changes := edit.Changes{"is_edited": true, "retired_at": nil}
	edit.Set(changes, "prompt", body.Prompt)
	edit.SetJSON(changes, "options", body.Options)
	edit.Set(changes, "correct_index", body.CorrectIndex)
	edit.Set(changes, "explanation", body.Explanation)

	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var question model.QuizQuestion
		if _, err := e.UpdateRow(id, &question, changes); err != nil {
			return err
		}
		if err := retireReplacements(e, question); err != nil {
			return err
		}
		return incrementRevision(e.Tx, question.ChapterID)
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusOK, id, convertQuestion)
}

// deleteQuestion retires the row, since an attempt that another phone has yet to send may need it.
func (h handlers) deleteQuestion(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var question model.QuizQuestion
		if err := edit.FindRow(e.Tx, e.Owner.ID, id, &question); err != nil {
			return err
		}
		return errors.Join(
			e.Tx.Model(&question).Update("retired_at", h.Now()).Error,
			retireReplacements(e, question),
			e.AddTombstones([]uuid.UUID{id}),
			dismissSourceKey(e.Tx, question.ChapterID, question.SourceKey),
			incrementRevision(e.Tx, question.ChapterID),
		)
	})
	if err != nil && !errors.Is(err, edit.ErrRowDeleted) {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

// retireReplacements hides the question that a generation put in place of this one before the
// student's edit or deletion arrived.
func retireReplacements(e edit.Edit, question model.QuizQuestion) error {
	return e.Tx.Model(&model.QuizQuestion{}).
		Where("chapter_id = ? AND source_key = ? AND id <> ?", question.ChapterID, question.SourceKey, question.ID).
		Where("retired_at IS NULL AND NOT is_edited").
		Update("retired_at", e.Tx.NowFunc()).Error
}

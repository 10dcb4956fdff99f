package predictivetest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const maxTestsPerChapter = 20

func (h handlers) createTest(c echo.Context) error {
	body, err := request.BindJSON[apitypes.PredictiveTestCreation](c)
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return h.insertTest(e, body) }); err != nil {
		return err
	}
	return h.replyTest(c, http.StatusAccepted, body.ID)
}

func (h handlers) insertTest(e edit.Edit, body apitypes.PredictiveTestCreation) error {
	if err := edit.FindRow(e.Tx, e.Owner.ID, body.ChapterID, &model.Chapter{}); err != nil {
		return err
	}
	photos, err := media.FindOwnedImages(e.Tx, e.Owner.ID, body.PastTestUrls)
	if err != nil {
		return err
	}
	isCreated, err := e.CreateRow(body.ID, &model.PredictiveTest{
		ID:                  body.ID,
		OwnerID:             e.Owner.ID,
		ChapterID:           body.ChapterID,
		PastTestURLs:        body.PastTestUrls,
		Status:              apitypes.PredictiveTestStatusGenerating,
		GenerationStartedAt: h.Now(),
		Questions:           []apitypes.PredictiveQuestion{},
		Answers:             []apitypes.PredictiveAnswer{},
		Marks:               []apitypes.PredictiveMark{},
		StyleNotes:          []string{},
	})
	if err != nil || !isCreated {
		return err
	}

	var testCount int64
	if err := e.Tx.Model(&model.PredictiveTest{}).Where("chapter_id = ?", body.ChapterID).Count(&testCount).Error; err != nil {
		return err
	}
	if testCount > maxTestsPerChapter {
		return apierror.New(http.StatusConflict, "too_many_predictive_tests", "a chapter has at most %d predictive tests", maxTestsPerChapter)
	}
	if err := media.SetReferences(e.Tx, media.Referrer{Column: "predictive_test_id", ID: body.ID}, photos); err != nil {
		return err
	}
	return h.enqueueGeneration(e, body.ID)
}

func (h handlers) enqueueGeneration(e edit.Edit, testID uuid.UUID) error {
	if err := h.generationLimiter.Allow(e.Owner.ID.String()); err != nil {
		return err
	}
	return h.Jobs.Enqueue(e.Tx, generationArgs{PredictiveTestID: testID})
}

func (h handlers) retryTest(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		restarted := e.Tx.Model(&model.PredictiveTest{}).Where("id = ? AND owner_id = ? AND status = 'failed'", id, e.Owner.ID).
			Updates(map[string]any{"status": apitypes.PredictiveTestStatusGenerating, "failure_code": nil, "generation_started_at": h.Now()})
		if restarted.Error != nil || restarted.RowsAffected == 0 {
			return restarted.Error
		}
		return h.enqueueGeneration(e, id)
	})
	if err != nil {
		return err
	}
	return h.replyTest(c, http.StatusAccepted, id)
}

func (h handlers) deleteTest(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return e.DeleteRow(id, &model.PredictiveTest{}) }); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

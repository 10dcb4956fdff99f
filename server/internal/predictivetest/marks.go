package predictivetest

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/request"
)

func (h handlers) revealAnswer(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	mark, err := request.BindJSON[apitypes.PredictiveMark](c)
	if err != nil {
		return err
	}
	var award *apitypes.PointAward
	err = h.Edits.Apply(c, func(e edit.Edit) (err error) {
		award, err = saveMark(e, id, mark)
		return err
	})
	if err != nil {
		return err
	}
	test, err := h.readTest(c, id)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.PredictiveTestReply{PredictiveTest: test, Award: apitypes.ToNullable(award)})
}

func saveMark(e edit.Edit, testID uuid.UUID, mark apitypes.PredictiveMark) (*apitypes.PointAward, error) {
	var test model.PredictiveTest
	if err := edit.FindRow(e.Tx, e.Owner.ID, testID, &test); err != nil {
		return nil, err
	}
	if mark.N > len(test.Questions) {
		return nil, apierror.Invalid("n", "the test has %d questions", len(test.Questions))
	}
	if maxPoints := test.Questions[mark.N-1].Points; mark.Points != nil && *mark.Points > maxPoints {
		return nil, apierror.Invalid("points", "question %d is worth %g points", mark.N, maxPoints)
	}

	isSameQuestion := func(other apitypes.PredictiveMark) bool { return other.N == mark.N }
	isReplacing, err := isLatestMark(e, testID, mark)
	if err != nil || (!isReplacing && slices.ContainsFunc(test.Marks, isSameQuestion)) {
		return nil, err
	}
	test.Marks = append(slices.DeleteFunc(test.Marks, isSameQuestion), mark)
	if err := e.Tx.Model(&test).Select("marks").Updates(test).Error; err != nil {
		return nil, err
	}
	if len(test.Marks) < len(test.Questions) {
		return nil, nil
	}
	return awardCompletion(e, test)
}

// isLatestMark is false for a bare reveal, which must never erase the points of a question.
func isLatestMark(e edit.Edit, testID uuid.UUID, mark apitypes.PredictiveMark) (bool, error) {
	if mark.Points == nil {
		return false, nil
	}
	winners, err := e.SelectWinners(testID, edit.Changes{fmt.Sprintf("mark_%d", mark.N): mark.Points})
	return len(winners) > 0, err
}

func awardCompletion(e edit.Edit, test model.PredictiveTest) (*apitypes.PointAward, error) {
	var chapter model.Chapter
	if err := e.Tx.Take(&chapter, "id = ?", test.ChapterID).Error; err != nil {
		return nil, err
	}
	return points.AwardPoints(e.Tx, points.Work{
		OwnerID: e.Owner.ID, Kind: model.PointPredictiveDone, ItemID: test.ID, Subject: chapter.Subject, DoneAt: e.EditedAt,
	})
}

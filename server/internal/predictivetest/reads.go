package predictivetest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const maxPastTestCount = 10

func convertTest(test model.PredictiveTest) apitypes.PredictiveTest {
	return apitypes.PredictiveTest{
		ID:           test.ID,
		ChapterID:    test.ChapterID,
		PastTestUrls: test.PastTestURLs,
		Status:       test.Status,
		FailureCode:  apitypes.ToNullable(test.FailureCode),
		Questions:    test.Questions,
		Answers:      test.Answers,
		Marks:        test.Marks,
		DurationMin:  test.DurationMin,
		StyleNotes:   test.StyleNotes,
		CreatedAt:    test.CreatedAt,
	}
}

func (h handlers) readTest(c echo.Context, id uuid.UUID) (apitypes.PredictiveTest, error) {
	var test model.PredictiveTest
	err := edit.FindRow(h.GetDB(c), auth.GetCaller(c).ID, id, &test)
	return convertTest(test), err
}

func (h handlers) replyTest(c echo.Context, status int, id uuid.UUID) error {
	test, err := h.readTest(c, id)
	if err != nil {
		return err
	}
	return c.JSON(status, test)
}

func (h handlers) getTest(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	return h.replyTest(c, http.StatusOK, id)
}

func (h handlers) listTests(c echo.Context) error {
	parameters, err := request.BindQuery[apitypes.ListPredictiveTestsParams](c)
	if err != nil {
		return err
	}
	db, ownerID := h.GetDB(c), auth.GetCaller(c).ID
	if err := edit.FindRow(db, ownerID, parameters.ChapterID, &model.Chapter{}); err != nil {
		return err
	}
	var tests []model.PredictiveTest
	err = db.Order("created_at DESC, id").Find(&tests, "owner_id = ? AND chapter_id = ?", ownerID, parameters.ChapterID).Error
	if err != nil {
		return err
	}
	reply := apitypes.PredictiveTestList{PredictiveTests: make([]apitypes.PredictiveTest, len(tests))}
	for index, test := range tests {
		reply.PredictiveTests[index] = convertTest(test)
	}
	return c.JSON(http.StatusOK, reply)
}

// listPastTests keeps the pages of one paper in their order, and leaves out unreadable photos.
func (h handlers) listPastTests(c echo.Context) error {
	parameters, err := request.BindQuery[apitypes.ListPastTestsParams](c)
	if err != nil {
		return err
	}
	urls := []string{}
	err = h.GetDB(c).Raw(`
		SELECT url
		FROM predictive_tests AS test
		JOIN chapters ON chapters.id = test.chapter_id,
			jsonb_array_elements_text(test.past_test_urls) WITH ORDINALITY AS photo (url, position)
		WHERE test.owner_id = ? AND lower(chapters.subject) = lower(?) AND test.failure_code IS DISTINCT FROM ?
		GROUP BY url ORDER BY max(test.created_at) DESC, min(position) LIMIT ?`,
		auth.GetCaller(c).ID, parameters.Subject, failureUnreadable, maxPastTestCount).Scan(&urls).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.PastTestList{Urls: urls})
}

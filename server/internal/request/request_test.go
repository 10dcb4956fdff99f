package request_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/request"
)

func newContext(target, body string) echo.Context {
	return echo.New().NewContext(httptest.NewRequest(http.MethodPost, target, strings.NewReader(body)), httptest.NewRecorder())
}

func bindBody[T any](body string) error {
	_, err := request.BindJSON[T](newContext("/", body))
	return err
}

// describeError returns the code and the field of an API error.
func describeError(err error) string {
	if apiError, isMatch := errors.AsType[*apierror.Error](err); isMatch {
		return strings.TrimSpace(apiError.Code + " " + apiError.Field)
	}
	return "not an API error"
}

func TestLimitsApplyInsideEachKindOfNullable(t *testing.T) {
	item := `"id": "0b9e6c1e-6f0a-4f0b-9a55-3f6d1c2b7a10", "type": "test", "subject": "SVT", "title": "Cellules", "due_date": "2027-01-18"`

	assert.Equal(t, "validation_failed room", describeError(bindBody[apitypes.TimetableSlotPatch](`{"room": "`+strings.Repeat("B", 41)+`"}`)))
	assert.Equal(t, "validation_failed week_rotation", describeError(bindBody[apitypes.TimetableSlotPatch](`{"week_rotation": ""}`)))
	assert.Equal(t, "validation_failed week_a_monday", describeError(bindBody[apitypes.ProfilePatch](`{"week_a_monday": "1999-01-04"}`)))
	assert.Equal(t, "validation_failed confidence", describeError(bindBody[apitypes.PlannerItemCreate](`{`+item+`, "confidence": 1.5}`)))
}

func TestNullAndAbsentNullablesAreValid(t *testing.T) {
	require.NoError(t, bindBody[apitypes.TimetableSlotPatch](`{"room": null, "week_rotation": null}`))
	require.NoError(t, bindBody[apitypes.TimetableSlotPatch](`{}`))
}

func TestEmptyOptionalFieldIsStillValidated(t *testing.T) {
	assert.Equal(t, "validation_failed title", describeError(bindBody[apitypes.PlannerItemPatch](`{"title": ""}`)))
	assert.Equal(t, "validation_failed weekday", describeError(bindBody[apitypes.TimetableSlotPatch](`{"weekday": 0}`)))
}

func TestPatternsOfTheContractApply(t *testing.T) {
	require.NoError(t, bindBody[apitypes.ProfilePatch](`{"review_time": "23:59"}`))
	assert.Equal(t, "validation_failed review_time", describeError(bindBody[apitypes.ProfilePatch](`{"review_time": "24:00"}`)))
	assert.Equal(t, "validation_failed title", describeError(bindBody[apitypes.PlannerItemPatch](`{"title": "  "}`)))
}

func TestErrorNamesThePathOfANestedField(t *testing.T) {
	err := bindBody[apitypes.ProfilePatch](`{"holidays": [{"name": "Noël", "start_date": "2026-12-19"}]}`)

	assert.Equal(t, "validation_failed holidays[0].end_date", describeError(err))
}

func TestWrongJSONTypeNamesItsField(t *testing.T) {
	assert.Equal(t, "invalid_request done", describeError(bindBody[apitypes.PlannerItemPatch](`{"done": "yes"}`)))
}

func TestTextIsRefusedExactlyWhenItHoldsNUL(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOf(rapid.SampledFrom([]string{`\`, "u0000", "\x00", "é", `"`})).Draw(t, "parts"), "")
		body, err := json.Marshal(map[string]string{"password": "x" + text, "login": "camille"})
		require.NoError(t, err)

		isRefused := bindBody[apitypes.LogInRequest](string(body)) != nil

		require.Equal(t, strings.ContainsRune(text, 0), isRefused)
	})
}

func TestBadQueryStringIsRefused(t *testing.T) {
	for query, expected := range map[string]string{
		"from=2027-02-30": "invalid_request",
		"from=%00":        "invalid_request",
		"from=%ff":        "invalid_request",
		"to=9999-01-01":   "validation_failed to",
	} {
		_, err := request.BindQuery[apitypes.ListItemsParams](newContext("/?"+query, ""))
		assert.Equal(t, expected, describeError(err), query)
	}
}

package modelserver_test

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/llm/llmtest"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/modelserver"
)

type fallbackExtractor struct{}

func (fallbackExtractor) ExtractRows(context.Context, scan.Request) ([]scan.Row, error) {
	return []scan.Row{{Type: scan.RowHomework, Title: new("fallback")}}, nil
}

func extractRows(t *testing.T, documentType scan.DocumentType, handler http.HandlerFunc, timeout time.Duration) []scan.Row {
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 64, 64))))
	extractor := scan.WithValidation(modelserver.NewExtractor(llmtest.StartClient(t, handler, timeout), fallbackExtractor{}))
	rows, err := extractor.ExtractRows(t.Context(), scan.Request{Photo: photo.Bytes(), DocumentType: documentType, Subjects: []string{"Maths"}})
	require.NoError(t, err)
	return rows
}

func TestEachFailureFallsBackToTheOtherExtractor(t *testing.T) {
	for name, handler := range llmtest.Failures {
		rows := extractRows(t, scan.DocumentHomework, handler, llmtest.FailureTimeout)

		assert.Equal(t, "fallback", *rows[0].Title, name)
	}
}

func TestModelsLessonsUseTheStudentsSpellingAndSkipLunch(t *testing.T) {
	rows := extractRows(t, scan.DocumentTimetable, llmtest.ReplyCompletion(`{"rows": [
		{"subject": "MATHEMATIQUES", "day": "Lundi", "time": "08:00", "end_time": "09:00", "room": "", "week_rotation": "A", "is_certain": true},
		{"subject": "Repas", "day": "lundi", "time": "12:00", "end_time": "13:00", "room": "", "week_rotation": "", "is_certain": true}
	]}`, "stop"), time.Minute)

	assert.Equal(t, []scan.Row{{
		Type: scan.RowSlot, Subject: new("Maths"), Day: new("lundi"), Time: new("08:00"), EndTime: new("09:00"),
		WeekRotation: new("A"), Confidence: 0.8, BoundingBox: scan.BoundingBox{Width: 1, Height: 1},
	}}, rows)
}

func TestMalformedFieldIsDroppedAndFlagsItsRow(t *testing.T) {
	rows := extractRows(t, scan.DocumentHomework, llmtest.ReplyCompletion(
		`{"rows": [{"type": "test", "subject": "SVT", "title": "Volcans", "due_date": "2027-02-30", "is_certain": true}]}`, "stop"), time.Minute)

	assert.Nil(t, rows[0].DueDate)
	assert.Less(t, rows[0].Confidence, scan.FlagThreshold)
}

package timetable_test

import (
	"bytes"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/timetable"
)

func readTestFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return content
}

func extractRows(t *testing.T, photo []byte) ([]scan.Row, error) {
	t.Helper()
	reader, err := ocr.NewReader()
	require.NoError(t, err)
	return timetable.ExtractRows(t.Context(), reader, scan.Request{Photo: photo, DocumentType: scan.DocumentTimetable})
}

// extractLessons describes each row of photo like a line of the label files.
func extractLessons(t *testing.T, photo []byte) []string {
	t.Helper()
	rows, err := extractRows(t, photo)
	require.NoError(t, err)
	var lessons []string
	for _, row := range rows {
		var fields []string
		for _, field := range []*string{row.Day, row.Time, row.EndTime, row.Subject, row.WeekRotation} {
			if field != nil {
				fields = append(fields, *field)
			}
		}
		lessons = append(lessons, strings.Join(fields, " "))
	}
	return lessons
}

// measureF1 scores the rows of a sample photo against its labels, times to the minute.
func measureF1(t *testing.T, name string) float64 {
	t.Helper()
	expected := strings.Split(strings.TrimSpace(string(readTestFile(t, name+".txt"))), "\n")
	actual := extractLessons(t, readTestFile(t, name+".jpg"))
	correct := slices.DeleteFunc(slices.Clone(actual), func(lesson string) bool { return !slices.Contains(expected, lesson) })
	return 2 * float64(len(correct)) / float64(len(expected)+len(actual))
}

func TestPrintedPhotoReachesTheAccuracyTarget(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureF1(t, "printed"), 0.95)
}

func TestHandFilledPhotoReachesTheAccuracyTarget(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, measureF1(t, "handwritten"), 0.85)
}

func TestQuarterTurnGivesTheSameRows(t *testing.T) {
	t.Parallel()
	photo := readTestFile(t, "handwritten.jpg")
	decoded, err := raster.Decode(photo)
	require.NoError(t, err)
	var turned bytes.Buffer
	require.NoError(t, imaging.Encode(&turned, imaging.Rotate90(decoded), imaging.PNG))
	assert.Equal(t, extractLessons(t, photo), extractLessons(t, turned.Bytes()))
}

func TestUnrelatedPhotoGivesNoRows(t *testing.T) {
	t.Parallel()
	assert.Empty(t, extractLessons(t, readTestFile(t, "unrelated.jpg")))
}

func TestNonImageIsRefused(t *testing.T) {
	_, err := extractRows(t, []byte("not an image"))
	assert.ErrorIs(t, err, raster.ErrUnsupportedFormat)
}

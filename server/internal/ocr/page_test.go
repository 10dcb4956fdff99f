package ocr

import (
	"context"
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/raster"
	"buvard/server/internal/raster/rastertest"
)

var lesson = []string{
	"La cellule est la plus petite unité du vivant.",
	"Son noyau contient les chromosomes.",
	"Une membrane entoure le cytoplasme.",
}

func newTestReader(t *testing.T) *Reader {
	t.Helper()
	reader, err := NewReader()
	require.NoError(t, err)
	return reader
}

func newLessonSheet(t *testing.T) rastertest.Sheet {
	t.Helper()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(80, 200, color.Black, lesson...)
	return sheet
}

func readLines(t *testing.T, photo image.Image) []Line {
	t.Helper()
	lines, err := newTestReader(t).ReadPage(t.Context(), rastertest.EncodePNG(t, photo))
	require.NoError(t, err)
	return lines
}

func readTexts(t *testing.T, photo image.Image) []string {
	t.Helper()
	var texts []string
	for _, line := range readLines(t, photo) {
		texts = append(texts, line.Text)
	}
	return texts
}

func TestPrintedLinesAreReadInOrder(t *testing.T) {
	t.Parallel()
	require.Equal(t, lesson, readTexts(t, newLessonSheet(t).Photograph(-6)))
}

func TestUpsideDownPageIsTurned(t *testing.T) {
	t.Parallel()
	require.Equal(t, lesson, readTexts(t, imaging.Rotate180(newLessonSheet(t))))
}

func TestPrintIsConfidentAndNotHandwritten(t *testing.T) {
	t.Parallel()
	line := readLines(t, newLessonSheet(t))[0]
	assert.False(t, line.IsHandwritten)
	assert.Greater(t, line.Confidence, 0.8)
}

func TestColumnsAreReadOneAfterTheOther(t *testing.T) {
	t.Parallel()
	left := []string{"Le volcan rejette de la lave", "et des cendres très fines", "pendant chaque éruption."}
	right := []string{"Un séisme naît dans une", "faille où les roches cèdent", "après des années de tension."}
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(40, 200, color.Black, left...)
	sheet.Write(380, 200, color.Black, right...)
	require.Equal(t, append(left, right...), readTexts(t, sheet))
}

func TestRightAlignedPointsStayOnTheirLine(t *testing.T) {
	t.Parallel()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(40, 200, color.Black, "Définir une cellule.", "Nommer ses trois parties.", "Dessiner son noyau.")
	sheet.Write(560, 200, color.Black, "2 points", "3 points", "5 points")
	expected := []string{"Définir une cellule. 2 points", "Nommer ses trois parties. 3 points", "Dessiner son noyau. 5 points"}
	require.Equal(t, expected, readTexts(t, sheet))
}

func TestBlankPageHasNoLines(t *testing.T) {
	t.Parallel()
	require.Empty(t, readLines(t, rastertest.NewSheet(t, color.White).Photograph(3)))
}

func TestBadPhotoGivesTheDecodingError(t *testing.T) {
	t.Parallel()
	_, err := newTestReader(t).ReadPage(t.Context(), []byte("text"))
	require.ErrorIs(t, err, raster.ErrUnsupportedFormat)
}

func TestCancelledContextStopsTheReading(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := newTestReader(t).ReadLines(ctx, []*image.Gray{raster.NewBlankImage(image.Rect(0, 0, 80, 20))})
	require.ErrorIs(t, err, context.Canceled)
}

func TestMissingTesseractIsNamed(t *testing.T) {
	t.Setenv("PATH", t.TempDir())
	require.ErrorContains(t, CheckInstalled(), "tesseract-ocr")
}

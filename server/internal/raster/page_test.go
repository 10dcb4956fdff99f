package raster

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/raster/rastertest"
)

const sentence = "Apprendre la leçon sur les volcans et les séismes"

func newWrittenSheet(t *testing.T, paper, ink color.Color) rastertest.Sheet {
	t.Helper()
	sheet := rastertest.NewSheet(t, paper)
	sheet.Write(80, 200, ink, sentence, sentence, sentence)
	return sheet
}

func findLines(page *Page) []TextLine {
	return FindTextLines(RemoveRules(page.Ink))
}

// requireStraightLines checks that page shows the three lines of newWrittenSheet, level and aligned.
func requireStraightLines(t *testing.T, page *Page) {
	t.Helper()
	lines := findLines(page)
	require.Len(t, lines, 3)
	for _, line := range lines {
		assert.InDelta(t, 0, line.Drop, 4)
		assert.InDelta(t, lines[0].Bounds.Min.X, line.Bounds.Min.X, 4)
		assert.InDelta(t, lines[0].Bounds.Max.X, line.Bounds.Max.X, 4)
	}
}

func TestPageIsStraightenedAndCutFromTheDesk(t *testing.T) {
	t.Parallel()
	page := NewPage(newWrittenSheet(t, color.White, color.Black).Photograph(9))
	requireStraightLines(t, page)
	assert.InDelta(t, float64(rastertest.Width)/rastertest.Height, float64(page.Ink.Rect.Dx())/float64(page.Ink.Rect.Dy()), 0.02)
}

func TestPageIsCorrectedForPerspective(t *testing.T) {
	t.Parallel()
	flat := convertToGray(imaging.Clone(newWrittenSheet(t, color.White, color.Black).Photograph(0)))
	keystone := homography{{1, 0.06, -10}, {0, 1.1, 0}, {0.00008, 0.00012, 0.95}}
	requireStraightLines(t, NewPage(warpGray(flat, keystone, flat.Rect.Size())))
}

func TestShadowLeavesNoInk(t *testing.T) {
	t.Parallel()
	sheet := newWrittenSheet(t, color.White, color.Black)
	sheet.Fill(image.Rect(300, 0, rastertest.Width, 600), color.NRGBA{A: 120})
	requireStraightLines(t, NewPage(sheet))
}

func TestInkOfAnyColourIsFound(t *testing.T) {
	t.Parallel()
	inks := map[string]color.Color{
		"red":    color.NRGBA{R: 230, G: 50, B: 50, A: 255},
		"green":  color.NRGBA{G: 170, B: 90, A: 255},
		"pencil": color.Gray{Y: 190},
	}
	for name, ink := range inks {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			requireStraightLines(t, NewPage(newWrittenSheet(t, color.White, ink)))
		})
	}
}

func TestDarkModeBecomesDarkInkOnWhite(t *testing.T) {
	t.Parallel()
	requireStraightLines(t, NewPage(newWrittenSheet(t, color.Gray{Y: 20}, color.White)))
}

func TestWhiteTitleOnABannerBecomesALine(t *testing.T) {
	t.Parallel()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Fill(image.Rect(60, 178, 640, 208), color.NRGBA{R: 30, G: 80, B: 160, A: 255})
	sheet.Write(80, 200, color.White, sentence)
	lines := findLines(NewPage(sheet))
	require.Len(t, lines, 1)
	assert.Greater(t, computeHistogram(lines[0].Image).findQuantile(0.5, white), white/2)
}

func TestSeyesRulingIsRemoved(t *testing.T) {
	t.Parallel()
	sheet := rastertest.NewSheet(t, color.White)
	ruling := color.NRGBA{R: 170, G: 160, B: 220, A: 255}
	for position := 0; position < rastertest.Height; position += 8 {
		sheet.Fill(image.Rect(0, position, rastertest.Width, position+1), ruling)
		sheet.Fill(image.Rect(4*position, 0, 4*position+1, rastertest.Height), ruling)
	}
	sheet.Write(80, 200, color.Black, sentence, sentence, sentence)
	requireStraightLines(t, NewPage(sheet))
}

func TestWideGapSplitsALine(t *testing.T) {
	t.Parallel()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(40, 200, color.Black, "Maths")
	sheet.Write(200, 200, color.Black, sentence)
	require.Len(t, findLines(NewPage(sheet)), 2)
}

func TestTouchingLinesAreSeparated(t *testing.T) {
	t.Parallel()
	sheet := newWrittenSheet(t, color.White, color.Black)
	sheet.Fill(image.Rect(96, 195, 98, 228), color.Black)
	require.Len(t, findLines(NewPage(sheet)), 3)
}

func TestStruckThroughLineHasNoWritingLeft(t *testing.T) {
	t.Parallel()
	sheet := newWrittenSheet(t, color.White, color.Black)
	sheet.Fill(image.Rect(75, 224, 540, 226), color.Black)
	page := NewPage(sheet)
	var hasWriting []bool
	for _, line := range findLines(page) {
		hasWriting = append(hasWriting, EraseStruckWords(page.Ink, line))
	}
	require.Equal(t, []bool{true, false, true}, hasWriting)
}

func TestUnderlineIsNotAStrikeThrough(t *testing.T) {
	t.Parallel()
	sheet := newWrittenSheet(t, color.White, color.Black)
	sheet.Fill(image.Rect(75, 201, 540, 203), color.Black)
	page := NewPage(sheet)
	require.True(t, EraseStruckWords(page.Ink, findLines(page)[0]))
}

func TestSidewaysWritingIsDetected(t *testing.T) {
	t.Parallel()
	ink := NewPage(newWrittenSheet(t, color.White, color.Black)).Ink
	assert.False(t, IsSideways(ink))
	assert.True(t, IsSideways(TransposeGray(ink)))
}

func TestBoundingBoxRefersToThePhotoAsUploaded(t *testing.T) {
	t.Parallel()
	page := NewPage(imaging.Rotate270(newWrittenSheet(t, color.White, color.Black))).Rotate(1)
	box := page.LocateInPhoto(findLines(page)[0].Bounds)
	assert.InDelta(t, 1-195.0/rastertest.Height, box.X+box.Width/2, 0.01)
	assert.InDelta(t, 80.0/rastertest.Width, box.Y, 0.01)
}

func TestDegeneratePhotosHaveNoLines(t *testing.T) {
	t.Parallel()
	for _, size := range []image.Point{{1, 1}, {3000, 2}, {2, 3000}, {40, 40}} {
		assert.Empty(t, findLines(NewPage(NewBlankImage(image.Rectangle{Max: size}))), "size %v", size)
	}
}

func TestDottedAnswerLineIsNotPartOfTheAnswer(t *testing.T) {
	t.Parallel()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(80, 200, color.Black, "la lave")
	for x := 150; x < 600; x += 6 {
		sheet.Fill(image.Rect(x, 199, x+2, 201), color.Black)
	}
	page := NewPage(sheet)
	box := page.LocateInPhoto(findLines(page)[0].Bounds)
	require.Less(t, box.X+box.Width, 148.0/rastertest.Width)
}

package grid_test

import (
	"image"
	"image/color"
	"image/draw"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/scan/timetable/grid"
)

var (
	pageBounds = image.Rect(0, 0, 640, 640)
	cellBounds = image.Rect(100, 100, 400, 220)
	wordBounds = image.Rect(200, 150, 300, 166)
)

func newPage() *image.RGBA {
	page := image.NewRGBA(pageBounds)
	fillArea(page, pageBounds, color.White)
	return page
}

func fillArea(page *image.RGBA, area image.Rectangle, fill color.Color) {
	draw.Draw(page, area, image.NewUniform(fill), image.Point{}, draw.Src)
}

func drawRuledCell(page *image.RGBA) {
	fillArea(page, cellBounds.Inset(-1), color.Black)
	fillArea(page, cellBounds.Inset(1), color.White)
}

// drawWord draws upright strokes, which have the size and the spacing of letters.
func drawWord(page *image.RGBA, area image.Rectangle, ink color.Color) {
	for x := area.Min.X; x < area.Max.X; x += 8 {
		fillArea(page, image.Rect(x, area.Min.Y, x+3, area.Max.Y), ink)
	}
}

func parsePage(page *image.RGBA) (*grid.Borders, []grid.Line) {
	gray := image.NewGray(pageBounds)
	draw.Draw(gray, pageBounds, page, image.Point{}, draw.Src)
	return grid.Parse(gray, page.RGBAAt)
}

func assertCellIsFound(t *testing.T, page *image.RGBA) {
	t.Helper()
	borders, _ := parsePage(page)
	cell := borders.FindCell(wordBounds, pageBounds)
	assert.True(t, cell.In(cellBounds.Inset(-6)) && cellBounds.Inset(6).In(cell), cell.String())
}

func TestRulesBoundACell(t *testing.T) {
	page := newPage()
	drawRuledCell(page)
	assertCellIsFound(t, page)
}

func TestBreakInARuleDoesNotOpenTheCell(t *testing.T) {
	page := newPage()
	drawRuledCell(page)
	fillArea(page, image.Rect(300, 215, 314, 225), color.White)
	assertCellIsFound(t, page)
}

func TestColourAloneBoundsABlock(t *testing.T) {
	page := newPage()
	fillArea(page, pageBounds, color.RGBA{R: 160, G: 220, B: 220, A: 255})
	fillArea(page, cellBounds, color.RGBA{R: 240, G: 187, B: 180, A: 255})
	assertCellIsFound(t, page)
}

func TestSquaredPaperMakesNoCells(t *testing.T) {
	page := newPage()
	for offset := 10; offset < pageBounds.Dx(); offset += 26 {
		fillArea(page, image.Rect(offset, 0, offset+2, pageBounds.Dy()), color.Gray{Y: 200})
		fillArea(page, image.Rect(0, offset, pageBounds.Dx(), offset+2), color.Gray{Y: 200})
	}
	drawRuledCell(page)
	borders, _ := parsePage(page)
	assert.Len(t, borders.ListRows(cellBounds.Min.X, cellBounds.Max.X), 2)
}

func TestLightTextOnADarkBlockIsOneLine(t *testing.T) {
	page := newPage()
	fillArea(page, cellBounds, color.Gray{Y: 60})
	drawWord(page, wordBounds, color.White)
	_, lines := parsePage(page)
	require.Len(t, lines, 1)
	assert.True(t, lines[0].Bounds.In(wordBounds.Inset(-4)), lines[0].Bounds.String())
}

func TestStrokeThroughAWordStrikesItOut(t *testing.T) {
	page := newPage()
	drawRuledCell(page)
	drawWord(page, wordBounds, color.Black)
	fillArea(page, image.Rect(wordBounds.Min.X, 157, wordBounds.Max.X, 159), color.Black)
	_, lines := parsePage(page)
	require.Len(t, lines, 1)
	assert.True(t, lines[0].IsStruckThrough)
}

func TestDiagonalBesideAWordIsErased(t *testing.T) {
	page := newPage()
	drawRuledCell(page)
	drawWord(page, image.Rect(120, 185, 200, 201), color.Black)
	for x := range cellBounds.Dx() {
		fillArea(page, image.Rect(0, 0, 2, 2).Add(cellBounds.Min).Add(image.Pt(x, x*cellBounds.Dy()/cellBounds.Dx())), color.Black)
	}
	_, lines := parsePage(page)
	require.Len(t, lines, 1)
	assert.False(t, lines[0].IsStruckThrough)
}

func TestLetterInACornerIsAMark(t *testing.T) {
	page := newPage()
	drawRuledCell(page)
	drawWord(page, image.Rect(381, 202, 392, 214), color.Black)
	_, lines := parsePage(page)
	require.Len(t, lines, 1)
	assert.True(t, lines[0].IsCornerMark)
}

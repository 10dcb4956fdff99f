package timetable

import (
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"strings"

	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/timetable/grid"
	"buvard/server/internal/subject"
)

// The geometry of a test page, in pixels.
const (
	testLeft       = 160
	testTop        = 120
	testDayWidth   = 240
	testHourHeight = 120
	testLineHeight = 18
)

// testPage is a drawn grid whose text is given, so that the rules are tested without Tesseract.
type testPage struct {
	gray  *image.Gray
	lines []line
}

// newTestPage returns a page headed with dayNames, with labels on the edges of its rows.
func newTestPage(dayNames []string, labels ...string) *testPage {
	page := &testPage{gray: raster.NewBlankImage(image.Rect(0, 0, 1400, 800))}
	for index, name := range dayNames {
		page.addBox(image.Rect(0, -40, testDayWidth, 0).Add(image.Pt(testLeft+index*testDayWidth, testTop)), name)
	}
	for index, label := range labels {
		page.addText(image.Pt(testLeft-50, testTop+index*testHourHeight), label)
	}
	return page
}

func newWeekPage() *testPage {
	return newTestPage([]string{"lundi", "mardi", "mercredi", "jeudi"}, "8h00", "8h55", "10h10", "11h05")
}

// locateCell converts a day index and a row index, which may be fractions, to pixels.
func locateCell(day, row, dayCount, rowCount float64) image.Rectangle {
	return image.Rect(
		testLeft+int(day*testDayWidth), testTop+int(row*testHourHeight),
		testLeft+int((day+dayCount)*testDayWidth), testTop+int((row+rowCount)*testHourHeight),
	)
}

func (page *testPage) addBox(area image.Rectangle, texts ...string) {
	draw.Draw(page.gray, area.Inset(-1), image.Black, image.Point{}, draw.Src)
	draw.Draw(page.gray, area.Inset(1), image.White, image.Point{}, draw.Src)
	for index, text := range texts {
		page.addText(findCentre(area).Add(image.Pt(0, (2*index+1-len(texts))*testLineHeight/2)), text)
	}
}

func (page *testPage) addText(centre image.Point, text string) {
	bounds := image.Rect(-40, -testLineHeight/2, 40, testLineHeight/2).Add(centre)
	page.lines = append(page.lines, line{
		Line:    grid.Line{TextLine: raster.TextLine{Bounds: bounds}},
		Reading: ocr.Reading{Text: text, Confidence: 0.95},
		area:    bounds,
	})
}

// readLessons describes each lesson as "Monday 08:00-08:55 subject room week", with "?" if flagged.
func (page *testPage) readLessons(studentSubjects ...string) []string {
	borders, _ := grid.Parse(page.gray, func(int, int) color.RGBA { return color.RGBA{} })
	upright := &table{bounds: page.gray.Rect, borders: borders, lines: page.lines}
	var descriptions []string
	for _, found := range orientTable(upright).readPage(subject.NewMatcher(studentSubjects)) {
		description := fmt.Sprintf("%s %s-%s %s %s %s",
			found.column.weekday, found.start, found.end, found.subject.Name, found.room, found.week)
		if found.computeConfidence() < scan.FlagThreshold {
			description += " ?"
		}
		descriptions = append(descriptions, strings.Join(strings.Fields(description), " "))
	}
	return descriptions
}

// Package timetable reads the lessons of a weekly timetable from a photo or a screenshot.
package timetable

import (
	"context"
	"fmt"
	"image"
	"math"
	"slices"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/timetable/grid"
	"buvard/server/internal/subject"
)

const (
	// maxLineCount is twice the lines of a dense timetable. A page with more is something else.
	maxLineCount = 700
	// minUntimedDayCount is the number of days that make a timetable of a grid without any time.
	minUntimedDayCount = 4
	// minKnownSubjectShare tells a timetable from another weekly grid, such as a canteen menu.
	minKnownSubjectShare = 0.2
)

// table is a page in the frame where days run along X and time along Y.
type table struct {
	bounds  image.Rectangle
	borders *grid.Borders
	lines   []line
	// isTransposed is true when the days are rows of the page.
	isTransposed bool
}

// ExtractRows returns one slot row for each lesson of the timetable in request.Photo, by day and
// then by time. A photo of anything else gives no rows.
func ExtractRows(ctx context.Context, reader *ocr.Reader, request scan.Request) ([]scan.Row, error) {
	page, err := reader.PreparePage(ctx, request.Photo)
	if err != nil {
		return nil, fmt.Errorf("prepare timetable page: %w", err)
	}
	borders, foundLines := grid.Parse(page)
	rows := []scan.Row{}
	if len(foundLines) > maxLineCount {
		return rows, nil
	}
	lines, err := readLines(ctx, reader, foundLines)
	if err != nil {
		return nil, fmt.Errorf("read %d timetable lines: %w", len(foundLines), err)
	}
	matcher := subject.NewMatcher(request.Subjects)
	if err := rereadDoubtfulLines(ctx, reader, lines, matcher); err != nil {
		return nil, fmt.Errorf("read doubtful timetable lines: %w", err)
	}
	oriented := orientTable(&table{bounds: page.Gray.Rect, borders: borders, lines: lines})
	for _, found := range oriented.readLessons(matcher) {
		rows = append(rows, oriented.buildRow(found, page))
	}
	return rows, nil
}

// orientTable returns upright or its transpose, whichever has more day names in a row.
func orientTable(upright *table) *table {
	transposed := &table{
		bounds:       grid.TransposeRectangle(upright.bounds),
		borders:      upright.borders.Transpose(),
		lines:        transposeLines(upright.lines),
		isTransposed: true,
	}
	if len(findDayHeaders(transposed.lines)) > len(findDayHeaders(upright.lines)) {
		return transposed
	}
	return upright
}

func (t *table) readLessons(matcher *subject.Matcher) []lesson {
	headers := findDayHeaders(t.lines)
	columns := t.findDayColumns(headers)
	if len(columns) == 0 {
		return nil
	}
	axis := t.findTimeAxis(columns)
	var lessons []lesson
	for _, column := range columns {
		lessons = append(lessons, t.findLessons(column, axis, matcher)...)
	}
	hasTimes := slices.ContainsFunc(lessons, func(found lesson) bool { return found.start != noTime })
	if !hasTimes && (len(columns) < minUntimedDayCount || t.isTransposed) || !hasKnownSubjects(lessons, matcher) {
		return nil
	}
	isDated := len(headers) > 0 && !slices.ContainsFunc(headers, func(header dayHeader) bool { return !header.isDated })
	resolveSplitCells(lessons, isDated)
	applyConsensus(lessons, matcher)
	return lessons
}

func hasKnownSubjects(lessons []lesson, matcher *subject.Matcher) bool {
	knownCount := 0
	for _, found := range lessons {
		if _, isKnown := matcher.MatchWhole(found.subject.Name); isKnown {
			knownCount++
		}
	}
	return float64(knownCount) >= minKnownSubjectShare*float64(len(lessons))
}

func (t *table) buildRow(found lesson, page *raster.Page) scan.Row {
	const percent = 100
	area := found.cellArea.Union(found.area)
	if t.isTransposed {
		area = grid.TransposeRectangle(area)
	}
	return scan.Row{
		Type:         scan.RowSlot,
		Subject:      omitEmpty(found.subject.Name),
		Day:          omitEmpty(frenchtext.FormatWeekday(found.column.weekday)),
		Time:         formatTime(found.start),
		EndTime:      formatTime(found.end),
		Room:         omitEmpty(found.room),
		WeekRotation: omitEmpty(found.week),
		Confidence:   math.Round(found.computeConfidence()*percent) / percent,
		BoundingBox:  scan.BoundingBox(page.LocateInPhoto(area)),
	}
}

func omitEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

func formatTime(time clockTime) *string {
	if time == noTime {
		return nil
	}
	return new(time.String())
}

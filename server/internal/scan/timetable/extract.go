// Package timetable reads the lessons of a weekly timetable from a photo or a screenshot.
package timetable

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/handwriting"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/timetable/grid"
	"buvard/server/internal/subject"
)

// maxLineCount is twice the lines of a dense timetable. A page with more is something else.
const maxLineCount = 700

// ExtractRows returns one slot row for each lesson of the timetable in request.Photo, by day and
// then by time. A photo of anything else gives no rows.
func ExtractRows(ctx context.Context, reader *ocr.Reader, request scan.Request) ([]scan.Row, error) {
	page, err := reader.PreparePage(ctx, request.Photo)
	if err != nil {
		return nil, fmt.Errorf("prepare timetable page: %w", err)
	}
	borders, foundLines := grid.Parse(page.Gray, page.ColorAt)
	rows := []scan.Row{}
	if len(foundLines) > maxLineCount {
		return rows, nil
	}
	recognizer, err := handwriting.Load()
	if err != nil {
		return nil, fmt.Errorf("load handwriting recogniser: %w", err)
	}
	matcher := subject.NewMatcher(request.Subjects)
	lines, err := lineReader{reader, recognizer, matcher}.readLines(ctx, foundLines)
	if err != nil {
		return nil, fmt.Errorf("read %d timetable lines: %w", len(foundLines), err)
	}
	oriented := orientTable(&table{bounds: page.Gray.Rect, borders: borders, lines: lines})
	lessons := oriented.readPage(matcher)
	slices.SortStableFunc(lessons, func(left, right lesson) int {
		return cmp.Or(cmp.Compare(left.column.weekday, right.column.weekday), cmp.Compare(left.start, right.start))
	})
	for _, found := range lessons {
		rows = append(rows, oriented.buildRow(found, page))
	}
	return rows, nil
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

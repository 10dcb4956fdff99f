package timetable

import (
	"image"
	"slices"

	"buvard/server/internal/scan/timetable/grid"
	"buvard/server/internal/subject"
)

const (
	// minUntimedDayCount is the number of days that make a timetable of a grid without any time.
	minUntimedDayCount = 4
	// minKnownSubjectShare tells a timetable from another weekly grid, such as a canteen menu.
	minKnownSubjectShare = 0.2
	// minSecondHeaderCount is the number of day names that start another table on the same page.
	minSecondHeaderCount = 3
)

// table is a page, or a part of it, in the frame where days run along X and time along Y.
type table struct {
	bounds  image.Rectangle
	borders *grid.Borders
	lines   []line
	// isTransposed is true when the days are rows of the page.
	isTransposed bool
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

// readPage returns the lessons of a page that holds one table, or one for each week.
func (t *table) readPage(matcher *subject.Matcher) []lesson {
	headers := findDayHeaders(t.lines)
	if len(headers) < minSecondHeaderCount {
		return t.readLessons(headers, matcher)
	}
	otherLines := slices.DeleteFunc(slices.Clone(t.lines), func(other line) bool {
		return slices.ContainsFunc(headers, func(header dayHeader) bool { return header.area == other.area })
	})
	otherHeaders := findDayHeaders(otherLines)
	if len(otherHeaders) < minSecondHeaderCount || isOnSameRow(headers[0].area, otherHeaders[0].area) {
		return t.readLessons(headers, matcher)
	}
	if otherHeaders[0].area.Min.Y < headers[0].area.Min.Y {
		headers, otherHeaders = otherHeaders, headers
	}
	upperWeek, _ := t.findTitleWeek(headers[0].area)
	lowerWeek, lowerTop := t.findTitleWeek(otherHeaders[0].area)
	upper := t.cropRows(t.bounds.Min.Y, lowerTop).readLessons(headers, matcher)
	lower := t.cropRows(lowerTop, t.bounds.Max.Y).readLessons(otherHeaders, matcher)
	if upperWeek == "" || lowerWeek == "" {
		return mergeWeeks(upper, lower, "", "")
	}
	return mergeWeeks(upper, lower, upperWeek, lowerWeek)
}

// findTitleWeek returns the week that a title just above a header names, or "", and the row at
// which that table starts.
func (t *table) findTitleWeek(header image.Rectangle) (week string, top int) {
	const maxTitleDistance = 130
	top = header.Min.Y - borderTolerance
	for _, title := range t.lines {
		distance := header.Max.Y - title.area.Min.Y
		if titleWeek, _ := cutWeek(title.Text); titleWeek != "" && distance > 0 && distance <= maxTitleDistance {
			week, top = titleWeek, min(top, title.area.Min.Y)
		}
	}
	return week, top
}

func (t *table) cropRows(top, bottom int) *table {
	cropped := *t
	cropped.bounds.Min.Y, cropped.bounds.Max.Y = top, bottom
	cropped.lines = slices.DeleteFunc(slices.Clone(t.lines), func(other line) bool {
		return !findCentre(other.area).In(cropped.bounds)
	})
	return &cropped
}

// mergeWeeks joins the lessons of two tables. A lesson that is in both takes place every week.
func mergeWeeks(upper, lower []lesson, upperWeek, lowerWeek string) []lesson {
	var merged []lesson
	for _, current := range upper {
		twin := slices.IndexFunc(lower, func(other lesson) bool {
			return other.column.weekday == current.column.weekday && other.start == current.start &&
				other.end == current.end && other.subject.Name == current.subject.Name
		})
		if twin >= 0 {
			lower = slices.Delete(lower, twin, twin+1)
		} else if upperWeek != "" {
			current.week = upperWeek
		}
		merged = append(merged, current)
	}
	for _, current := range lower {
		if lowerWeek != "" {
			current.week = lowerWeek
		}
		merged = append(merged, current)
	}
	return merged
}

// readLessons returns the lessons under headers, or none when the table is not a timetable.
func (t *table) readLessons(headers []dayHeader, matcher *subject.Matcher) []lesson {
	columns := t.findDayColumns(headers)
	if len(columns) == 0 {
		return nil
	}
	axis := t.findTimeAxis(columns)
	var lessons []lesson
	if len(columns) == 1 {
		lessons = t.readDayList(columns[0], matcher)
	}
	if len(lessons) == 0 {
		for _, column := range columns {
			axis = axis.followBorders(t.borders.ListRows(column.area.Min.X, column.area.Max.X))
			lessons = append(lessons, t.findLessons(column, axis, matcher)...)
		}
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

// readDayList reads a phone's list of one day, where each lesson has its start and end beside it.
// It returns nothing when most lessons have no such pair.
func (t *table) readDayList(column dayColumn, matcher *subject.Matcher) []lesson {
	labels, _ := t.readTimeLabels(image.Rect(0, column.area.Min.Y, column.area.Min.X, column.area.Max.Y))
	var lessons []lesson
	for _, found := range t.findCells(column) {
		for _, listed := range readEntries(found.lines, matcher) {
			for _, label := range labels {
				if isOnSameRow(label.area, listed.area.Inset(-label.area.Dy()/2)) {
					listed.times = append(listed.times, label.start, max(label.start, label.end))
				}
			}
			if listed.times = slices.Compact(listed.times); len(listed.times) > 0 && listed.subject.IsLesson {
				placed := lesson{entry: listed, column: column, cellArea: listed.area}
				placed.cellArea.Min.X, placed.cellArea.Max.X = 0, column.area.Max.X
				placed.resolveTimes(timeAxis{})
				lessons = append(lessons, placed)
			}
		}
	}
	complete := slices.DeleteFunc(slices.Clone(lessons), func(other lesson) bool { return other.end == noTime })
	if 3*len(complete) <= 2*len(lessons) {
		return nil
	}
	return lessons
}

func hasKnownSubjects(lessons []lesson, matcher *subject.Matcher) bool {
	knownCount := 0
	for _, found := range lessons {
		if _, isKnown := matcher.MatchWhole(found.subject.Name); isKnown && found.subject.Score > guessedConfidence {
			knownCount++
		}
	}
	return float64(knownCount) >= minKnownSubjectShare*float64(len(lessons))
}

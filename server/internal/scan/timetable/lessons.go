package timetable

import (
	"image"

	"buvard/server/internal/subject"
)

const (
	// guessedConfidence caps a row that has a guessed field. It is below scan.FlagThreshold.
	guessedConfidence = 0.5
	maxConfidence     = 0.98
	// A duration outside these bounds, in minutes, points to a missed or a false border.
	minLessonDuration = 25
	maxLessonDuration = 4*minutesPerHour + 15
)

// lesson is an entry with its position in the week.
type lesson struct {
	entry
	column dayColumn
	// cellArea is the lesson's box, in the table's frame.
	cellArea   image.Rectangle
	start, end clockTime
	isGuessed  bool
}

// findLessons returns the lessons of one day, from the first to the last.
func (t *table) findLessons(column dayColumn, axis timeAxis, matcher *subject.Matcher) []lesson {
	var lessons []lesson
	var weekHeaders []weekHeader
	for _, found := range mergeBanners(t.findCells(column)) {
		if header, isHeader := readWeekHeader(found, axis); isHeader && len(lessons) == 0 {
			weekHeaders = append(weekHeaders, header)
			continue
		}
		for _, placed := range divideCell(found.area, readEntries(found.lines, matcher), axis) {
			placed.column, placed.isGuessed = column, placed.isGuessed || column.isGuessed
			placed.inheritWeek(weekHeaders)
			placed.resolveTimes(axis)
			if placed.subject.IsLesson && placed.isInsideTable(axis) && !placed.isStrayText() {
				lessons = append(lessons, placed)
			}
		}
	}
	return lessons
}

// divideCell gives each entry its part of a cell. Entries of different periods, whose border is
// missing, are cut at the labelled row between them. The others share the cell's times.
func divideCell(area image.Rectangle, entries []entry, axis timeAxis) []lesson {
	lessons := make([]lesson, len(entries))
	for index, current := range entries {
		lessons[index] = lesson{entry: current, cellArea: area}
		if index == 0 {
			continue
		}
		previous := &lessons[index-1]
		lessons[index].cellArea.Min.Y = previous.cellArea.Min.Y
		top, _, isFound := axis.findPeriod(current.area.Min.Y + borderTolerance)
		isAlternative := current.week != previous.week && current.week != "" && previous.week != ""
		if isFound && top > findCentre(previous.area).Y && !isAlternative {
			previous.cellArea.Max.Y, lessons[index].cellArea.Min.Y = top, top
			_, previous.cellArea.Max.Y, _ = axis.findPeriod(min(previous.area.Max.Y, top) - borderTolerance)
		}
		if !isAlternative && len(current.times) == 0 && !current.hasGroup {
			previous.isGuessed, lessons[index].isGuessed = true, true
		}
	}
	return lessons
}

// resolveTimes takes the times printed in the cell, or else those of its edges.
func (l *lesson) resolveTimes(axis timeAxis) {
	// A week's half of a period, above or below the other week's, lasts the whole period.
	top, bottom, isFound := axis.findPeriod(findCentre(l.cellArea).Y)
	if isFound && l.week != "" && float64(l.cellArea.Dy()) < maxSplitWidth*float64(min(bottom-top, axis.pixelsPerHour)) {
		l.cellArea.Min.Y, l.cellArea.Max.Y = top, bottom
	}
	start, end := axis.findStart(l.cellArea.Min.Y), axis.findEnd(l.cellArea.Max.Y)
	if len(l.times) > 0 {
		start = preferPrintedTime(l.times[0], start)
	}
	if len(l.times) > 1 {
		end = preferPrintedTime(l.times[len(l.times)-1], end)
	}
	l.start, l.end = start.time, end.time
	if l.end <= l.start {
		l.end = noTime
	}
	if isOpenBelow := l.cellArea.Max.Y >= l.column.area.Max.Y; isOpenBelow && len(l.times) < 2 {
		end.isGuessed = true
	}
	l.isGuessed = l.isGuessed || start.isGuessed || end.isGuessed || !l.hasPlausibleTimes()
}

// hasPlausibleTimes is false for a lesson that is too short, too long or runs through lunch.
func (l *lesson) hasPlausibleTimes() bool {
	const noon, afternoonStart = 12 * minutesPerHour, 13*minutesPerHour + 30
	duration := l.end - l.start
	return duration >= minLessonDuration && duration <= maxLessonDuration && (l.start >= noon || l.end < afternoonStart)
}

// preferPrintedTime returns the time printed in a cell, unless the axis shows that it was misread.
func preferPrintedTime(printed clockTime, onAxis axisTime) axisTime {
	const maxDisagreement = 30
	if onAxis.isGuessed || computeDistance(printed, onAxis.time) <= maxDisagreement {
		return axisTime{time: printed}
	}
	return axisTime{time: onAxis.time, isGuessed: true}
}

// isInsideTable is false for a footer or a second header line, which lie beyond the labelled times.
func (l *lesson) isInsideTable(axis timeAxis) bool {
	if len(l.times) > 0 || !axis.isKnown() {
		return true
	}
	y := findCentre(l.area).Y
	distance := max(axis.anchors[0].y-y, y-axis.anchors[len(axis.anchors)-1].y)
	isClosed := l.cellArea.Min.Y > l.column.area.Min.Y && l.cellArea.Max.Y < l.column.area.Max.Y
	return distance < 0 || isClosed && (l.subject.Score > unknownConfidence || l.cellArea.Dy() > 2*axis.pixelsPerHour/3)
}

func (l *lesson) computeConfidence() float64 {
	if l.isGuessed || l.isCanceled {
		return min(l.subject.Score, guessedConfidence)
	}
	return min(l.subject.Score, maxConfidence)
}

// isStrayText is true for unreadable text in a strip too thin for a lesson, such as a break's label.
func (l *lesson) isStrayText() bool {
	return l.end != noTime && l.end-l.start < minLessonDuration && l.subject.Score <= unknownConfidence
}

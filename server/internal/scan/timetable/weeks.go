package timetable

import (
	"image"
	"slices"
)

const (
	// maxSplitWidth is the share of a day's width under which a cell is one part of a split.
	maxSplitWidth = 0.72
	// minHalfWidth is the share under which the parts are more than two, hence groups.
	minHalfWidth = 0.4
)

// weekHeader is a label such as "Sem. A" above one half of a day.
type weekHeader struct {
	week string
	area image.Rectangle
}

// readWeekHeader reads a cell that holds only a week, above the first time of the axis.
func readWeekHeader(found cell, axis timeAxis) (weekHeader, bool) {
	week, rest := cutWeek(found.lines[0].Text)
	isAboveLessons := axis.isKnown() && findCentre(found.area).Y < axis.anchors[0].y
	return weekHeader{week, found.area}, week != "" && countLetters(rest) == 0 && isAboveLessons
}

func (l *lesson) measureWidthShare() float64 {
	return float64(l.cellArea.Dx()) / float64(l.column.area.Dx())
}

// guessWeek returns the week that a half cell usually stands for, or "" for any other cell.
func (l *lesson) guessWeek() string {
	switch share := l.measureWidthShare(); {
	case share > maxSplitWidth || share < minHalfWidth:
		return ""
	case findCentre(l.cellArea).X < findCentre(l.column.area).X:
		return weekA
	default:
		return weekB
	}
}

// inheritWeek gives a half cell without a week that of the header above it.
func (l *lesson) inheritWeek(headers []weekHeader) {
	x := findCentre(l.cellArea).X
	for _, header := range headers {
		if l.week == "" && l.measureWidthShare() <= maxSplitWidth && x >= header.area.Min.X && x < header.area.Max.X {
			l.week = header.week
		}
	}
}

// resolveSplitCells settles the half cells that name no week. isDated is true for the view of one
// given week, which has no rotation.
func resolveSplitCells(lessons []lesson, isDated bool) {
	for index := range lessons {
		current := &lessons[index]
		if isDated && current.isWeekInCorner && current.guessWeek() == "" {
			current.week = "" // An icon, or the rounded corner of a block.
		} else if current.isWeekDoubtful && current.week != current.guessWeek() {
			current.isGuessed = current.isGuessed || current.measureWidthShare() > maxSplitWidth
			current.week, current.hasUnreadMark = "", true
		}
	}
	read := slices.Clone(lessons)
	marksWeeks := slices.ContainsFunc(read, func(other lesson) bool { return other.week != "" })
	for index := range lessons {
		current := &lessons[index]
		if current.week != "" || current.guessWeek() == "" {
			continue
		}
		otherHalf, hasOtherHalf := findOtherHalf(read, index)
		switch {
		case otherHalf.week != "":
			current.week = map[string]string{weekA: weekB, weekB: weekA}[otherHalf.week]
			current.isGuessed = current.isGuessed || !current.hasUnreadMark
		case current.hasUnreadMark && (marksWeeks || otherHalf.hasUnreadMark) && !isDated:
			current.week, current.isGuessed = current.guessWeek(), true
		default:
			// On a page that marks no week at all, two halves may as well be weeks as groups.
			isGroup := current.hasGroup || isDated || marksWeeks && hasOtherHalf && !current.hasUnreadText
			current.isGuessed = current.isGuessed || !isGroup
		}
	}
}

func findOtherHalf(lessons []lesson, index int) (lesson, bool) {
	half := lessons[index]
	for otherIndex, other := range lessons {
		if otherIndex != index && other.column == half.column && other.start == half.start && other.end == half.end {
			return other, true
		}
	}
	return lesson{}, false
}

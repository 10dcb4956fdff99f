package timetable

import (
	"math"
	"slices"
)

const (
	timeStep = 5
	// maxBreak is the longest break, in minutes, that a table draws as a single edge: lunch.
	maxBreak = 135
	// maxLinearError is how far, in minutes, a label may lie from a proportional scale.
	maxLinearError = 6
	// snapMinutes is how far from a label, in minutes, an edge still takes that label's time.
	snapMinutes = 9
	// maxCertainGap is the longest interval, in minutes, inside which a time is surely proportional.
	maxCertainGap = 65
)

// anchor ties a time to a row of the page. Two anchors share a row when a break takes no space.
type anchor struct {
	y    int
	time clockTime
}

// timeAxis converts rows of the page to times. Its zero value knows no time.
type timeAxis struct {
	// anchors increase in both row and time.
	anchors []anchor
	// unreadRows locates the labels that were unreadable or inconsistent.
	unreadRows    []int
	pixelsPerHour int
	// isProportional is true when equal heights are equal durations all along the axis.
	isProportional bool
}

// axisTime is a time taken from the axis.
type axisTime struct {
	time      clockTime
	isGuessed bool
}

func newTimeAxis(anchors []anchor, unreadRows []int) timeAxis {
	slices.SortStableFunc(anchors, func(left, right anchor) int { return left.y - right.y })
	var scales []int
	for index, next := range anchors[1:] {
		if previous := anchors[index]; next.time > previous.time && next.y > previous.y+borderTolerance {
			scales = append(scales, (next.y-previous.y)*minutesPerHour/int(next.time-previous.time))
		}
	}
	axis := timeAxis{unreadRows: unreadRows, pixelsPerHour: computeMedian(scales)}
	if axis.pixelsPerHour == 0 {
		return timeAxis{}
	}
	axis.anchors = axis.selectConsistentAnchors(anchors)
	for _, read := range anchors {
		if !slices.Contains(axis.anchors, read) {
			axis.unreadRows = append(axis.unreadRows, read.y)
		}
	}
	first, last := axis.anchors[0], axis.anchors[len(axis.anchors)-1]
	if last.y == first.y {
		return timeAxis{}
	}
	axis.isProportional = !slices.ContainsFunc(axis.anchors, func(checked anchor) bool {
		return computeDistance(interpolateTime(first, last, checked.y), checked.time) > maxLinearError
	})
	return axis
}

// selectConsistentAnchors returns the best chain of increasing times, which leaves out misread labels.
func (axis timeAxis) selectConsistentAnchors(anchors []anchor) []anchor {
	scores, previousIndexes := make([]float64, len(anchors)), make([]int, len(anchors))
	bestIndex := 0
	for index, current := range anchors {
		scores[index], previousIndexes[index] = 1, -1
		for previousIndex, previous := range anchors[:index] {
			if score := scores[previousIndex] + 1 - axis.rateStep(previous, current); score > scores[index] {
				scores[index], previousIndexes[index] = score, previousIndex
			}
		}
		if scores[index] > scores[bestIndex] {
			bestIndex = index
		}
	}
	var chain []anchor
	for index := bestIndex; index >= 0; index = previousIndexes[index] {
		chain = append(chain, anchors[index])
	}
	slices.Reverse(chain)
	return chain
}

// rateStep returns the implausibility of two consecutive anchors: 0 when the duration fits the
// height, and more than 1 when one of them is better dropped.
func (axis timeAxis) rateStep(previous, next anchor) float64 {
	const lunchStart, lunchEnd, freeMinutes, minutesPerPoint = 11 * minutesPerHour, 14*minutesPerHour + 30, 20, 25
	duration := int(next.time - previous.time)
	expected := (next.y - previous.y) * minutesPerHour / axis.pixelsPerHour
	if duration < 0 || duration == 0 && next.y-previous.y > borderTolerance {
		return math.Inf(1)
	}
	spansLunch := previous.time < lunchEnd-minutesPerHour && next.time > lunchStart+minutesPerHour+freeMinutes
	if spansLunch && duration > expected && duration-expected <= maxBreak {
		return 0
	}
	return float64(max(computeDistance(duration, expected)-freeMinutes, 0)) / minutesPerPoint
}

func interpolateTime(from, to anchor, y int) clockTime {
	return from.time + (to.time-from.time)*clockTime(y-from.y)/clockTime(to.y-from.y)
}

func (axis timeAxis) isKnown() bool {
	return len(axis.anchors) > 0
}

// listTimesAt returns the times of the labelled row nearest to y, if one is near enough.
func (axis timeAxis) listTimesAt(y int) []clockTime {
	row, isFound := findNearest(axis.listRows(), y, max(axis.pixelsPerHour*snapMinutes/minutesPerHour, borderTolerance))
	var times []clockTime
	for _, candidate := range axis.anchors {
		if isFound && computeDistance(candidate.y, row) <= borderTolerance/2 {
			times = append(times, candidate.time)
		}
	}
	return times
}

// findStart returns the time of a lesson's top edge: the end of the break, if one lies there.
func (axis timeAxis) findStart(y int) axisTime {
	if times := axis.listTimesAt(y); len(times) > 0 {
		return axisTime{time: slices.Max(times)}
	}
	return axis.estimateTime(y)
}

// findEnd returns the time of a lesson's bottom edge: the start of the break, if one lies there.
func (axis timeAxis) findEnd(y int) axisTime {
	if times := axis.listTimesAt(y); len(times) > 0 {
		return axisTime{time: slices.Min(times)}
	}
	return axis.estimateTime(y)
}

// estimateTime returns the time of a row that has no label.
func (axis timeAxis) estimateTime(y int) axisTime {
	if !axis.isKnown() {
		return axisTime{isGuessed: true}
	}
	index, _ := slices.BinarySearchFunc(axis.anchors, y, func(candidate anchor, y int) int { return candidate.y - y })
	var from, to anchor
	isCertain := axis.isProportional
	if index == 0 || index == len(axis.anchors) {
		from = axis.anchors[max(index-1, 0)]
		to = anchor{y: from.y + axis.pixelsPerHour, time: from.time + minutesPerHour}
		isCertain = isCertain && computeDistance(y, from.y) <= 5*axis.pixelsPerHour/4
	} else {
		from, to = axis.anchors[index-1], axis.anchors[index]
		isCertain = isCertain || to.time-from.time <= maxCertainGap
	}
	if _, isBesideUnreadLabel := findNearest(axis.unreadRows, y, axis.pixelsPerHour/4); isBesideUnreadLabel {
		// Only a scale of whole and half hours tells what the label said.
		isCertain = axis.isProportional && !slices.ContainsFunc(axis.anchors, func(other anchor) bool {
			return other.time%(minutesPerHour/2) != 0
		})
	}
	time := (interpolateTime(from, to, y) + timeStep/2) / timeStep * timeStep
	if time < earliestHour*minutesPerHour || time > (latestHour+1)*minutesPerHour {
		return axisTime{isGuessed: true}
	}
	return axisTime{time: time, isGuessed: !isCertain}
}

// findPeriod returns the labelled rows just above and just below y.
func (axis timeAxis) findPeriod(y int) (top, bottom int, isFound bool) {
	return findRow(axis.listRows(), y)
}

func (axis timeAxis) listRows() []int {
	rows := make([]int, len(axis.anchors))
	for index, candidate := range axis.anchors {
		rows[index] = candidate.y
	}
	return rows
}

// followBorders returns the axis moved onto the borders of the next day. On a sheet that is not
// flat, rows drift a little from each day to the next.
func (axis timeAxis) followBorders(borderRows []int) timeAxis {
	const minMatchCount, maxDriftMinutes = 3, 12
	var drifts []int
	for _, row := range slices.Compact(axis.listRows()) {
		if border, isFound := findNearest(borderRows, row, axis.pixelsPerHour*maxDriftMinutes/minutesPerHour); isFound {
			drifts = append(drifts, border-row)
		}
	}
	if len(drifts) < minMatchCount {
		return axis
	}
	drift := computeMedian(drifts)
	axis.anchors = slices.Clone(axis.anchors)
	for index := range axis.anchors {
		axis.anchors[index].y += drift
	}
	return axis
}

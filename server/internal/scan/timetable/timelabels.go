package timetable

import (
	"image"
	"slices"
)

const (
	// minLabelCount is the number of times that make an axis.
	minLabelCount = 2
	// borderTolerance is the distance, in page pixels, under which two borders are the same one.
	borderTolerance = 12
	// minCentredShare is the share of labels that must lie mid-row for labels to name rows. Half-hour
	// labels on an hourly grid reach one half.
	minCentredShare = 0.7
)

// timeLabel is one label of the time axis. end is noTime unless the label is a range.
type timeLabel struct {
	area       image.Rectangle
	start, end clockTime
}

// findTimeAxis reads the times in the margin beside the days: the left one, or else the right one.
func (t *table) findTimeAxis(columns []dayColumn) timeAxis {
	first, last := columns[0].area, columns[len(columns)-1].area
	top := first.Min.Y - borderTolerance
	labels, unreadRows := t.readTimeLabels(image.Rect(0, top, first.Min.X, first.Max.Y))
	if len(labels) < minLabelCount {
		labels, unreadRows = t.readTimeLabels(image.Rect(last.Max.X, top, t.bounds.Max.X, last.Max.Y))
	}
	if len(labels) < minLabelCount {
		return timeAxis{}
	}
	var labelColumn image.Rectangle
	for _, label := range labels {
		labelColumn = labelColumn.Union(label.area)
	}
	allEdges, rowEdges := t.listEdges(columns)
	ownEdges := slices.DeleteFunc(t.borders.ListRows(labelColumn.Min.X, labelColumn.Max.X), func(edge int) bool {
		_, isInTable := findNearest(allEdges, edge, borderTolerance)
		return !isInTable
	})
	if isColumnRuled := 3*(len(ownEdges)-1) > len(labels); isColumnRuled {
		rowEdges = ownEdges
	}
	labels = joinStackedLabels(labels, allEdges, rowEdges)
	if areLabelsInsideRows(labels, rowEdges) {
		return newTimeAxis(anchorRowLabels(labels, rowEdges), unreadRows)
	}
	return newTimeAxis(anchorEdgeLabels(labels, allEdges), unreadRows)
}

// readTimeLabels returns the labels of margin from top to bottom, and the rows of its other lines.
func (t *table) readTimeLabels(margin image.Rectangle) (labels []timeLabel, unreadRows []int) {
	for _, candidate := range t.lines {
		if !findCentre(candidate.area).In(margin) {
			continue
		}
		times := readTimeLabel(candidate)
		if len(times) == 0 {
			unreadRows = append(unreadRows, findCentre(candidate.area).Y)
			continue
		}
		label := timeLabel{area: candidate.area, start: times[0]}
		if last := times[len(times)-1]; last > label.start {
			label.end = last
		}
		labels = append(labels, label)
	}
	slices.SortStableFunc(labels, func(left, right timeLabel) int { return findCentre(left.area).Y - findCentre(right.area).Y })
	return labels, unreadRows
}

// listEdges returns the rows of the horizontal borders of any day, and of those that most days share.
func (t *table) listEdges(columns []dayColumn) (allEdges, sharedEdges []int) {
	var rows []int
	for _, column := range columns {
		rows = append(rows, t.borders.ListRows(column.area.Min.X, column.area.Max.X)...)
	}
	slices.Sort(rows)
	for len(rows) > 0 {
		count := 1
		for count < len(rows) && rows[count]-rows[count-1] <= borderTolerance/2 {
			count++
		}
		allEdges = append(allEdges, rows[count/2])
		if 2*count >= len(columns) {
			sharedEdges = append(sharedEdges, rows[count/2])
		}
		rows = rows[count:]
	}
	return allEdges, sharedEdges
}

// joinStackedLabels turns a start and an end, written one above the other in one row, into a range.
func joinStackedLabels(labels []timeLabel, allEdges, rowEdges []int) []timeLabel {
	const minPeriod = 40
	var joined []timeLabel
	for index := 0; index < len(labels); index++ {
		label := labels[index]
		if index+1 < len(labels) && label.end == noTime && labels[index+1].end == noTime {
			next := labels[index+1]
			pair := label.area.Union(next.area)
			top, bottom, isInRow := findRow(rowEdges, findCentre(pair).Y)
			isCentred := isInRow && pair.Min.Y >= top && pair.Max.Y <= bottom &&
				computeDistance(pair.Min.Y-top, bottom-pair.Max.Y) < (bottom-top)/4
			_, isOnEdge := findNearest(allEdges, findCentre(label.area).Y, label.area.Dy())
			_, isAcrossEdge := findNearest(allEdges, findCentre(pair).Y, label.area.Dy()/2)
			isAdjacent := pair.Dy() < 3*label.area.Dy() && (isCentred || !isAcrossEdge)
			if (isAdjacent || isCentred && !isOnEdge) && computeDistance(next.start, label.start) >= minPeriod {
				label = timeLabel{area: pair, start: min(label.start, next.start), end: max(label.start, next.start)}
				index++
			}
		}
		joined = append(joined, label)
	}
	return joined
}

// findRow returns the two edges around y.
func findRow(edges []int, y int) (top, bottom int, isFound bool) {
	index, _ := slices.BinarySearch(edges, y)
	if index == 0 || index == len(edges) {
		return 0, 0, false
	}
	return edges[index-1], edges[index], true
}

// areLabelsInsideRows reports whether each label names a row, and not the edge beside it.
func areLabelsInsideRows(labels []timeLabel, edges []int) bool {
	centredCount, rangeCount := 0, 0
	for _, label := range labels {
		y := findCentre(label.area).Y
		if top, bottom, isFound := findRow(edges, y); isFound && computeDistance(2*y, top+bottom) < (bottom-top)/3 {
			centredCount++
		}
		if label.end != noTime {
			rangeCount++
		}
	}
	return 2*rangeCount > len(labels) || float64(centredCount) >= minCentredShare*float64(len(labels))
}

// anchorRowLabels puts each label's start on the top of its row, and its end on the bottom.
func anchorRowLabels(labels []timeLabel, edges []int) []anchor {
	var spacings []int
	for index, next := range labels[1:] {
		spacings = append(spacings, findCentre(next.area).Y-findCentre(labels[index].area).Y)
	}
	pitch := computeMedian(spacings)
	var anchors []anchor
	for _, label := range labels {
		y := findCentre(label.area).Y
		top, bottom, isFound := findRow(edges, y)
		if !isFound || bottom-top > 7*pitch/4 {
			top, bottom = y-pitch/2, y+pitch/2
		}
		if isLoneEnd := label.end == noTime && label.area.Min.Y >= (top+bottom)/2-borderTolerance/3; isLoneEnd {
			top = bottom // The start above it was unreadable.
		}
		anchors = append(anchors, anchor{y: top, time: label.start})
		if label.end != noTime {
			anchors = append(anchors, anchor{y: bottom, time: label.end})
		}
	}
	return anchors
}

// anchorEdgeLabels puts each label on the nearest edge. A label with no edge beside it keeps the
// offset that the others have from theirs.
func anchorEdgeLabels(labels []timeLabel, edges []int) []anchor {
	findEdge := func(label timeLabel) (int, bool) {
		return findNearest(edges, findCentre(label.area).Y, label.area.Dy()+borderTolerance/2)
	}
	var offsets []int
	for _, label := range labels {
		if edge, isFound := findEdge(label); isFound {
			offsets = append(offsets, edge-findCentre(label.area).Y)
		}
	}
	anchors := make([]anchor, len(labels))
	for index, label := range labels {
		y, isFound := findEdge(label)
		if !isFound {
			y = findCentre(label.area).Y + computeMedian(offsets)
		}
		anchors[index] = anchor{y: y, time: label.start}
	}
	return anchors
}

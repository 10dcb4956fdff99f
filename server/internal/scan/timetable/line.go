package timetable

import (
	"image"
	"slices"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/scan/timetable/grid"
)

// line is a line of writing with its reading.
type line struct {
	grid.Line
	ocr.Reading
	// area is Bounds in the table's frame, where days run along X and time along Y.
	area image.Rectangle
}

// withHandwriting returns the line as the handwriting recogniser read it, empty if that did not run.
func (l line) withHandwriting() line {
	l.Reading = ocr.Reading{Handwriting: l.Handwriting}
	if l.Handwriting != nil {
		l.Text, l.Confidence, l.IsHandwritten = l.Handwriting.Text, l.Handwriting.Confidence, true
	}
	return l
}

func (l line) isSmall() bool {
	return l.Bounds.Dy() <= maxSmallPrintHeight
}

// isSpeck is true for a small blot that reads as no letter and no digit.
func (l line) isSpeck() bool {
	return !l.IsCornerMark && l.isSmall() && l.Bounds.Dx() <= maxSmallPrintHeight && len(frenchtext.FoldWords(l.Text)) == 0
}

func transposeLines(lines []line) []line {
	transposed := slices.Clone(lines)
	for index := range transposed {
		transposed[index].area = grid.TransposeRectangle(lines[index].area)
	}
	return transposed
}

func findCentre(area image.Rectangle) image.Point {
	return area.Min.Add(area.Max).Div(2)
}

func computeDistance[Number ~int](left, right Number) Number {
	return max(left-right, right-left)
}

// findNearest returns the value nearest to target, if one lies within maxDistance.
func findNearest(values []int, target, maxDistance int) (nearest int, isFound bool) {
	for _, value := range values {
		if distance := computeDistance(value, target); distance <= maxDistance {
			nearest, maxDistance, isFound = value, distance, true
		}
	}
	return nearest, isFound
}

// computeMedian returns the upper median of values, or 0 without any.
func computeMedian(values []int) int {
	if len(values) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(values))[len(values)/2]
}

package timetable

import (
	"context"
	"image"
	"image/draw"
	"slices"

	"buvard/server/internal/handwriting"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan/timetable/grid"
)

// markRepeatCount is how often a corner mark is repeated in its crop, since a lone letter is
// often read as nothing.
const markRepeatCount = 3

// line is a line of writing with its reading.
type line struct {
	grid.Line
	ocr.Reading
	Handwriting *handwriting.Result
	// area is Bounds in the table's frame, where days run along X and time along Y.
	area image.Rectangle
}

func readLines(ctx context.Context, reader *ocr.Reader, found []grid.Line) ([]line, error) {
	crops := make([]*image.Gray, len(found))
	for index, foundLine := range found {
		crops[index] = foundLine.Image
		if foundLine.IsCornerMark {
			crops[index] = repeatCrop(foundLine.Image)
		}
	}
	readings, err := reader.ReadLines(ctx, crops)
	if err != nil {
		return nil, err
	}
	lines := make([]line, len(found))
	for index, foundLine := range found {
		lines[index] = line{Line: foundLine, Reading: readings[index], area: foundLine.Bounds}
		addHandwriting(&lines[index])
	}
	return lines, nil
}

func repeatCrop(crop *image.Gray) *image.Gray {
	repeated := raster.NewBlankImage(image.Rect(0, 0, markRepeatCount*crop.Rect.Dx(), crop.Rect.Dy()))
	for index := range markRepeatCount {
		draw.Draw(repeated, crop.Rect.Add(image.Pt(index*crop.Rect.Dx(), 0)), crop, image.Point{}, draw.Src)
	}
	return repeated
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

func addHandwriting(l *line) {
	if l.Confidence >= 0.85 || l.IsCornerMark {
		return
	}
	r, _ := handwriting.Load()
	res := r.RecognizeLine(l.Image)
	l.Handwriting = &res
	if res.Confidence > l.Confidence {
		l.Reading = ocr.Reading{Text: res.Text, Confidence: res.Confidence, IsHandwritten: true}
	}
}

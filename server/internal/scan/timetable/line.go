package timetable

import (
	"context"
	"image"
	"image/draw"
	"slices"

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
	Handwriting interface {
		ScoreText(candidate string) float64
	}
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

// isStruckThrough reports whether a straight stroke runs through the middle of the whole line.
func (l line) isStruckThrough() bool {
	const minElongation, minCoverage, inkLevel = 2, 0.93, 150
	width, height := l.Image.Rect.Dx(), l.Image.Rect.Dy()
	if l.IsHandwritten && l.Confidence > 0.8 || width < minElongation*height {
		return false
	}
	for y := height / 3; y < 2*height/3; y++ {
		inkedCount := 0
		for x := range width {
			if l.Image.GrayAt(x, y).Y < inkLevel {
				inkedCount++
			}
		}
		if float64(inkedCount) >= minCoverage*float64(width-4) {
			return true
		}
	}
	return false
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

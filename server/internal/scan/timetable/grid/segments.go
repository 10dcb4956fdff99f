package grid

import (
	"image"
	"slices"

	"buvard/server/internal/raster"
)

const (
	// maxBreakRadius is half of the longest break that is bridged along a border.
	maxBreakRadius = 9
	// maxThicknessRadius is half of the widest space between the two edges of one border.
	maxThicknessRadius = 3
	// junctionRadius is how far a border may stop from the one that it meets: a rounded corner.
	junctionRadius = 16
	// maxOverhang is the longest stub past the last junction: the tick of a time label.
	maxOverhang      = 60
	minSegmentLength = 34
	// A segment that meets other borders at one end only, or at none, must be this long.
	minHalfJoinedLength = 170
	minUnjoinedLength   = 330
)

// segment is a candidate border. Vertical ones are held transposed, so every segment is horizontal.
type segment struct {
	raster.Component
	start, end image.Point
}

// findSegments joins the horizontal edges of page into segments.
func findSegments(page planes) []segment {
	edges := findHorizontalEdges(page)
	joined := raster.CloseGray(edges, maxBreakRadius, maxThicknessRadius)
	for index, contrast := range joined.Pix {
		joined.Pix[index] = background
		if contrast > 0 {
			joined.Pix[index] = foreground
		}
	}
	var segments []segment
	for _, component := range raster.FindComponents(joined) {
		if component.Bounds.Dx() >= minSegmentLength {
			segments = append(segments, newSegment(component))
		}
	}
	return segments
}

func newSegment(component raster.Component) segment {
	created := segment{Component: component}
	for _, run := range component.Runs {
		if run.Left == component.Bounds.Min.X {
			created.start = image.Pt(run.Left, run.Y)
		}
		if run.Right == component.Bounds.Max.X {
			created.end = image.Pt(run.Right-1, run.Y)
		}
	}
	return created
}

// drawSegments returns a mask with the given bounds, in which segments are the foreground.
func drawSegments(segments []segment, bounds image.Rectangle) *image.Gray {
	mask := raster.NewBlankImage(bounds)
	for _, drawn := range segments {
		for _, run := range drawn.Runs {
			clear(mask.Pix[mask.PixOffset(run.Left, run.Y):][:run.Right-run.Left])
		}
	}
	return mask
}

// findJunction returns the column of the perpendicular border nearest to point.
func findJunction(point image.Point, crossMask *image.Gray) (x int, isFound bool) {
	for distance := range junctionRadius + 1 {
		for _, column := range []int{point.X - distance, point.X + distance} {
			if isCrossed(image.Pt(column, point.Y), crossMask) {
				return column, true
			}
		}
	}
	return 0, false
}

// isCrossed reports whether a perpendicular border runs in the column of point, near its row.
// crossMask is the mask of the other direction, hence transposed.
func isCrossed(point image.Point, crossMask *image.Gray) bool {
	area := image.Rect(point.Y-junctionRadius, point.X, point.Y+junctionRadius+1, point.X+1).Intersect(crossMask.Rect)
	return !area.Empty() && slices.Contains(crossMask.Pix[crossMask.PixOffset(area.Min.X, point.X):][:area.Dx()], foreground)
}

// trimOverhangs cuts the stubs that pass the outermost junctions, which would erase part of a label.
func trimOverhangs(segments []segment, crossMask *image.Gray) {
	findCut := func(tip image.Point, direction int) int {
		for distance := range maxOverhang {
			if x := tip.X + direction*distance; isCrossed(image.Pt(x, tip.Y), crossMask) {
				return x
			}
		}
		return tip.X
	}
	for index := range segments {
		trimmed := &segments[index]
		left, right := findCut(trimmed.start, 1), findCut(trimmed.end, -1)
		if 2*(right-left) < trimmed.Bounds.Dx() {
			continue
		}
		trimmed.start.X, trimmed.end.X = left, right
		for runIndex, run := range trimmed.Runs {
			trimmed.Runs[runIndex].Left, trimmed.Runs[runIndex].Right = max(run.Left, left), min(run.Right, right+1)
		}
		trimmed.Runs = slices.DeleteFunc(trimmed.Runs, func(run raster.Run) bool { return run.Left >= run.Right })
	}
}

// keepJoinedSegments drops the short segments that do not meet perpendicular ones: underlines,
// strike-outs and the strokes of large letters.
func keepJoinedSegments(segments []segment, crossMask *image.Gray) []segment {
	return slices.DeleteFunc(segments, func(candidate segment) bool {
		_, isStartJoined := findJunction(candidate.start, crossMask)
		_, isEndJoined := findJunction(candidate.end, crossMask)
		switch {
		case isStartJoined && isEndJoined:
			return false
		case isStartJoined || isEndJoined:
			return candidate.Bounds.Dx() < minHalfJoinedLength
		default:
			return candidate.Bounds.Dx() < minUnjoinedLength
		}
	})
}

// extendSegments lengthens each segment up to the borders that it almost meets, to close the cells.
func extendSegments(segments []segment, crossMask *image.Gray) {
	for index := range segments {
		extended := &segments[index]
		for _, tip := range []image.Point{extended.start, extended.end} {
			if x, isJoined := findJunction(tip, crossMask); isJoined {
				extended.Runs = append(extended.Runs, raster.Run{Y: tip.Y, Left: min(x, tip.X), Right: max(x, tip.X) + 1})
			}
		}
	}
}

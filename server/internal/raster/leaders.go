package raster

import (
	"image"
	"slices"
)

const (
	maxDotSide = 7
	// maxDotPitch and maxDotOffset bound the horizontal and vertical steps between two dots.
	maxDotPitch  = 18
	maxDotOffset = 2
	// minLeaderDotCount is more than an ellipsis has.
	minLeaderDotCount = 6
	// leaderReach is how far a leader may run under an answer, showing only between its words.
	leaderReach = 500
)

// removeDotLeaders drops the rows of dots on which a worksheet's answers are written. components
// is ordered by top edge.
func removeDotLeaders(components []Component) []Component {
	var dots []image.Rectangle
	for _, component := range components {
		if isDot(component) {
			dots = append(dots, component.Bounds)
		}
	}
	leaders := findLeaders(dots)
	return slices.DeleteFunc(components, func(component Component) bool {
		return isDot(component) && slices.ContainsFunc(leaders, component.Bounds.In)
	})
}

func isDot(component Component) bool {
	return max(component.Bounds.Dx(), component.Bounds.Dy()) <= maxDotSide
}

// findLeaders returns the area that each long row of dots may cover.
func findLeaders(dots []image.Rectangle) []image.Rectangle {
	rows := newDisjointSets(len(dots))
	for index, dot := range dots {
		for other := index + 1; other < len(dots) && dots[other].Min.Y-dot.Min.Y <= maxDotOffset; other++ {
			if abs(dots[other].Min.X-dot.Min.X) <= maxDotPitch {
				rows.join(index, other)
			}
		}
	}
	dotCounts, bounds := make([]int, len(dots)), make([]image.Rectangle, len(dots))
	for index, dot := range dots {
		root := rows.findRoot(index)
		dotCounts[root]++
		bounds[root] = bounds[root].Union(dot)
	}
	var leaders []image.Rectangle
	margin := image.Pt(leaderReach, maxDotOffset)
	for root, dotCount := range dotCounts {
		if dotCount >= minLeaderDotCount {
			leaders = append(leaders, image.Rectangle{Min: bounds[root].Min.Sub(margin), Max: bounds[root].Max.Add(margin)})
		}
	}
	return leaders
}

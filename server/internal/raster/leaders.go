package raster

const (
	maxDotSide = 7
	// maxDotPitch is the largest distance between the starts of two dots of a leader.
	maxDotPitch = 18
	// minLeaderDotCount is more than an ellipsis has.
	minLeaderDotCount = 6
)

// removeDotLeaders drops the rows of dots on which a worksheet's answers are written.
func removeDotLeaders(components []Component) []Component {
	isDot := func(component Component) bool { return max(component.Bounds.Dx(), component.Bounds.Dy()) <= maxDotSide }
	var dots []int
	for index, component := range components {
		if isDot(component) {
			dots = append(dots, index)
		}
	}
	// components is ordered by top edge, so the dots of one leader are near each other in dots.
	leaders := newDisjointSets(len(components))
	for position, index := range dots {
		dot := components[index].Bounds
		for _, otherIndex := range dots[position+1:] {
			other := components[otherIndex].Bounds
			if other.Min.Y-dot.Min.Y > 2 {
				break
			}
			if abs(other.Min.X-dot.Min.X) <= maxDotPitch {
				leaders.join(index, otherIndex)
			}
		}
	}
	dotCounts := make([]int, len(components))
	for _, index := range dots {
		dotCounts[leaders.findRoot(index)]++
	}
	kept := make([]Component, 0, len(components))
	for index, component := range components {
		if dotCounts[leaders.findRoot(index)] < minLeaderDotCount {
			kept = append(kept, component)
		}
	}
	return kept
}

package raster

import (
	"image"
	"math"
)

const (
	// minInkDarkness is above paper noise and writing that shows through from the other side.
	minInkDarkness = 24
	// inkPeakRadius is the distance over which a pixel is compared with the darkest stroke.
	inkPeakRadius = 6
	// minPeakDarkness is the darkness that a stroke must reach somewhere within inkPeakRadius.
	minPeakDarkness = 42
	// minPeakPercent is the share of the nearby peak darkness at which a stroke's edge lies.
	minPeakPercent = 42
)

// Run is a horizontal stretch of ink pixels, from Left included to Right excluded.
type Run struct {
	Y, Left, Right int
}

// Component is a set of ink pixels connected by their sides or corners.
type Component struct {
	Bounds image.Rectangle
	// Area is the number of pixels.
	Area int
	Runs []Run
}

// Binarize returns an image with the bounds of ink, black on strokes and white elsewhere. The
// threshold follows the nearest stroke, so pencil and bold print both keep their shape.
func Binarize(ink *image.Gray) *image.Gray {
	binary := erodeGray(ink, inkPeakRadius, inkPeakRadius)
	for y := range binary.Rect.Dy() {
		row := getRow(binary, y)
		for x, value := range getRow(ink, y) {
			darkness, peak := white-int(value), white-int(row[x])
			row[x] = white
			if darkness >= minInkDarkness && peak >= minPeakDarkness && 100*darkness >= minPeakPercent*peak {
				row[x] = 0
			}
		}
	}
	binary.Rect = ink.Rect
	return binary
}

// FindComponents returns the connected black areas of binary, ordered by their top edge.
func FindComponents(binary *image.Gray) []Component {
	runs := findRuns(binary)
	sets := newDisjointSets(len(runs))
	above := 0
	for index, run := range runs {
		for runs[above].Y < run.Y-1 || (runs[above].Y == run.Y-1 && runs[above].Right < run.Left) {
			above++
		}
		for other := above; runs[other].Y < run.Y && runs[other].Left <= run.Right; other++ {
			sets.join(index, other)
		}
	}
	var components []Component
	componentIndexes := make([]int, len(runs))
	for index, run := range runs {
		root := sets.findRoot(index)
		if root == index {
			componentIndexes[root] = len(components)
			components = append(components, Component{})
		}
		components[componentIndexes[root]].addRun(run)
	}
	return components
}

func findRuns(binary *image.Gray) []Run {
	var runs []Run
	origin := binary.Rect.Min
	for y := range binary.Rect.Dy() {
		row := getRow(binary, y)
		for x := 0; x < len(row); x++ {
			if row[x] != 0 {
				continue
			}
			left := x
			for x < len(row) && row[x] == 0 {
				x++
			}
			runs = append(runs, Run{Y: origin.Y + y, Left: origin.X + left, Right: origin.X + x})
		}
	}
	return runs
}

func (component *Component) addRun(run Run) {
	component.Bounds = component.Bounds.Union(image.Rect(run.Left, run.Y, run.Right, run.Y+1))
	component.Area += run.Right - run.Left
	component.Runs = append(component.Runs, run)
}

// measureRows returns the mean and the standard deviation of the rows of the components' pixels.
func measureRows(components ...Component) (mean, deviation float64) {
	var count, sum, squareSum float64
	for _, component := range components {
		for _, run := range component.Runs {
			length, y := float64(run.Right-run.Left), float64(run.Y)+0.5
			count, sum, squareSum = count+length, sum+length*y, squareSum+length*y*y
		}
	}
	mean = sum / count
	return mean, math.Sqrt(max(squareSum/count-mean*mean, 0))
}

// disjointSets is a union-find structure in which the root of a set is its smallest index.
type disjointSets []int

func newDisjointSets(count int) disjointSets {
	parents := make(disjointSets, count)
	for index := range parents {
		parents[index] = index
	}
	return parents
}

func (parents disjointSets) findRoot(index int) int {
	for parents[index] != index {
		parents[index] = parents[parents[index]]
		index = parents[index]
	}
	return index
}

func (parents disjointSets) join(first, second int) {
	firstRoot, secondRoot := parents.findRoot(first), parents.findRoot(second)
	parents[max(firstRoot, secondRoot)] = min(firstRoot, secondRoot)
}

// Package grid finds the cell borders of a table on a flat page, and the lines of writing between
// them. It knows nothing about what the table means.
package grid

import (
	"image"
	"image/color"
	"slices"
	"sync"

	"buvard/server/internal/raster"
)

// The values of a mask, as raster.FindComponents expects them.
const (
	foreground = 0
	background = 255
)

const (
	// junctionPassCount is 2 because dropping a false segment can leave another one unjoined.
	junctionPassCount = 2
	// rayCount is the number of rays whose median locates one side of a cell.
	rayCount = 9
)

// Borders holds the rules of a table and the outlines of its coloured blocks.
type Borders struct {
	horizontal *image.Gray
	// vertical is transposed: its rows are the columns of the page.
	vertical *image.Gray
}

// Parse returns the borders and the lines of writing of a page whose table is aligned with the axes.
// getColor returns the colour of a pixel of gray.
func Parse(gray *image.Gray, getColor func(x, y int) color.RGBA) (*Borders, []Line) {
	horizontal, vertical, layers := analyzeImage(gray, sampleChroma(gray.Rect, getColor))
	if isSquaredPaper(horizontal, vertical, gray.Rect) {
		noColors := chroma{new(image.Gray), new(image.Gray)}
		horizontal, vertical, layers = analyzeImage(removeRuling(layers.dark, horizontal), noColors)
	}
	borders := joinSegments(horizontal, vertical, gray.Rect)
	return borders, findLines(layers, borders)
}

// analyzeImage runs the three independent passes over the pixels at once.
func analyzeImage(gray *image.Gray, colors chroma) (horizontal, vertical []segment, layers inkLayers) {
	inverted := raster.InvertGray(gray)
	invertedFill := raster.CloseGray(inverted, lightStrokeRadius, lightStrokeRadius)
	var group sync.WaitGroup
	group.Go(func() { horizontal = findSegments(planes{gray, invertedFill, colors}) })
	group.Go(func() {
		vertical = findSegments(planes{raster.TransposeGray(gray), raster.TransposeGray(invertedFill), colors.transpose()})
	})
	layers = inkLayers{gray, raster.DivideByBackground(gray), raster.DivideByBackground(inverted)}
	group.Wait()
	return horizontal, vertical, layers
}

// joinSegments keeps the segments that form cells.
func joinSegments(horizontal, vertical []segment, bounds image.Rectangle) *Borders {
	draw := func() *Borders {
		return &Borders{drawSegments(horizontal, bounds), drawSegments(vertical, TransposeRectangle(bounds))}
	}
	borders := draw()
	for range junctionPassCount {
		horizontal = keepJoinedSegments(horizontal, borders.vertical)
		vertical = keepJoinedSegments(vertical, borders.horizontal)
		borders = draw()
	}
	trimOverhangs(horizontal, borders.vertical)
	trimOverhangs(vertical, borders.horizontal)
	extendSegments(horizontal, borders.vertical)
	extendSegments(vertical, borders.horizontal)
	return draw()
}

// Transpose returns the borders with the axes swapped.
func (borders *Borders) Transpose() *Borders {
	return &Borders{horizontal: borders.vertical, vertical: borders.horizontal}
}

// TransposeRectangle swaps the axes of area.
func TransposeRectangle(area image.Rectangle) image.Rectangle {
	return image.Rect(area.Min.Y, area.Min.X, area.Max.Y, area.Max.X)
}

// FindCell returns the cell around a line of writing. A side without a border is that of limit.
func (borders *Borders) FindCell(line, limit image.Rectangle) image.Rectangle {
	centre := line.Min.Add(line.Max).Div(2)
	cell := line
	// The first pass measures across the line, and the second across the whole cell.
	for range 2 {
		cell.Min.X = castRays(borders.vertical, cell.Min.Y, cell.Max.Y, centre.X, limit.Min.X)
		cell.Max.X = castRays(borders.vertical, cell.Min.Y, cell.Max.Y, centre.X, limit.Max.X)
		cell.Min.Y = castRays(borders.horizontal, cell.Min.X, cell.Max.X, centre.Y, limit.Min.Y)
		cell.Max.Y = castRays(borders.horizontal, cell.Min.X, cell.Max.X, centre.Y, limit.Max.Y)
	}
	return cell
}

// castRays returns the median row at which rays, spread between the columns left and right, meet
// the mask on their way from fromY to limitY. A break in a border therefore does not matter.
func castRays(mask *image.Gray, left, right, fromY, limitY int) int {
	step := 1
	if limitY < fromY {
		step = -1
	}
	var hits [rayCount]int
	for index := range hits {
		x, y := left+(right-left)*(index+1)/(rayCount+1), fromY
		for y != limitY && mask.GrayAt(x, y).Y != foreground {
			y += step
		}
		hits[index] = y
	}
	slices.Sort(hits[:])
	return hits[rayCount/2]
}

// ListRows returns the middle row of each horizontal border that covers most of the columns from
// left to right, from top to bottom.
func (borders *Borders) ListRows(left, right int) []int {
	const tolerance = 4
	var rows []int
	firstRow := -1
	for y := range borders.horizontal.Rect.Dy() + 1 {
		hitCount := 0
		for index := range rayCount {
			x := left + (right-left)*(index+1)/(rayCount+1)
			for offset := -tolerance; offset <= tolerance; offset++ {
				if point := image.Pt(x, y+offset); point.In(borders.horizontal.Rect) && borders.horizontal.GrayAt(x, point.Y).Y == foreground {
					hitCount++
					break
				}
			}
		}
		if isBorder := hitCount > rayCount/2; isBorder && firstRow < 0 {
			firstRow = y
		} else if !isBorder && firstRow >= 0 {
			rows, firstRow = append(rows, (firstRow+y)/2), -1
		}
	}
	return rows
}

package grid

import (
	"image"
	"slices"

	"buvard/server/internal/raster"
)

const (
	// borderMargin covers the blur beside a border, in pixels.
	borderMargin  = 1
	minRegionSide = 12
	// minLineDarkness, out of 255, leaves out noise and writing that shows through the paper.
	minLineDarkness = 50
)

// Line is one line of writing inside one region of the page.
type Line struct {
	raster.TextLine
	// IsCornerMark is true for a small isolated label in a corner of its cell, such as a week letter.
	IsCornerMark bool
	// IsStruckThrough is true when a stroke crosses the line out.
	IsStruckThrough bool
}

// findLines returns the lines of writing of a page. No line crosses a border, and each region between
// borders may be dark on light or light on dark.
func findLines(layers inkLayers, borders *Borders) []Line {
	var lines []Line
	for _, region := range borders.findRegions() {
		ink := layers.extractRegion(region)
		if ink == nil {
			continue
		}
		diagonals := eraseDiagonals(ink)
		if mark, isFound := cutCornerMark(ink, layers.dark); isFound {
			lines = append(lines, Line{TextLine: mark, IsCornerMark: true})
		}
		for _, line := range raster.FindTextLines(ink) {
			if measureDarkness(ink, line.Bounds) >= minLineDarkness {
				lines = append(lines, Line{TextLine: line, IsStruckThrough: isStruckThrough(line, diagonals)})
			}
		}
	}
	return lines
}

// measureDarkness returns the darkness of the darkest pixel of an area of ink.
func measureDarkness(ink *image.Gray, area image.Rectangle) int {
	darkest := uint8(background)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		darkest = min(darkest, slices.Min(getSpan(ink, raster.Run{Y: y, Left: area.Min.X, Right: area.Max.X})))
	}
	return background - int(darkest)
}

// findRegions returns the connected areas between the borders.
func (borders *Borders) findRegions() []raster.Component {
	vertical := raster.TransposeGray(borders.vertical)
	interior := image.NewGray(vertical.Rect)
	for index, value := range vertical.Pix {
		if value == foreground || borders.horizontal.Pix[index] == foreground {
			point := image.Pt(index%interior.Stride, index/interior.Stride)
			fillArea(interior, image.Rectangle{Min: point, Max: point.Add(image.Pt(1, 1))}.Inset(-borderMargin))
		}
	}
	return slices.DeleteFunc(raster.FindComponents(interior), func(region raster.Component) bool {
		return min(region.Bounds.Dx(), region.Bounds.Dy()) < minRegionSide
	})
}

// fillArea paints an area of target with the background.
func fillArea(target *image.Gray, area image.Rectangle) {
	area = area.Intersect(target.Rect)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		row := target.Pix[target.PixOffset(area.Min.X, y):][:area.Dx()]
		for x := range row {
			row[x] = background
		}
	}
}

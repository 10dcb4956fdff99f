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
	// polarityTileSide is small enough for even lighting, and large enough to be mostly background.
	polarityTileSide = 64
	// minStrokeContrast is the difference from the background, in grey levels, that is writing.
	minStrokeContrast = 18
	minStrokeArea     = 20
)

// Line is one line of writing inside one region of the page.
type Line struct {
	raster.TextLine
	// IsCornerMark is true for a small isolated label in a corner of its cell, such as a week letter.
	IsCornerMark bool
}

// findLines returns the lines of writing of gray. No line crosses a border, and each region between
// borders may be dark on light or light on dark.
func findLines(gray *image.Gray, borders *Borders) []Line {
	darkInk := raster.DivideByBackground(gray)
	lightInk := raster.DivideByBackground(raster.InvertGray(gray))
	var lines []Line
	for _, region := range borders.findRegions() {
		skewness, strokeArea := measureStrokes(gray, region)
		if strokeArea < minStrokeArea {
			continue
		}
		ink := darkInk
		if skewness > 0 {
			ink = lightInk
		}
		regionInk := copyRegion(ink, region)
		if mark, isFound := cutCornerMark(regionInk, darkInk); isFound {
			lines = append(lines, Line{TextLine: mark, IsCornerMark: true})
		}
		for _, line := range raster.FindTextLines(regionInk) {
			lines = append(lines, Line{TextLine: line})
		}
	}
	return lines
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

// copyRegion returns the pixels of source that lie in region, on a blank image of its bounds.
func copyRegion(source *image.Gray, region raster.Component) *image.Gray {
	copied := raster.NewBlankImage(region.Bounds)
	for _, run := range region.Runs {
		copy(copied.Pix[copied.PixOffset(run.Left, run.Y):][:run.Right-run.Left], source.Pix[source.PixOffset(run.Left, run.Y):])
	}
	return copied
}

// measureStrokes compares the pixels of region with the median of their tile. The skewness is
// positive when the strokes are lighter than their background.
func measureStrokes(gray *image.Gray, region raster.Component) (skewness, strokeArea int) {
	bounds := region.Bounds
	columnCount, rowCount := max(bounds.Dx()/polarityTileSide, 1), max(bounds.Dy()/polarityTileSide, 1)
	histograms := make([][256]int32, columnCount*rowCount)
	for _, run := range region.Runs {
		tiles := histograms[(run.Y-bounds.Min.Y)*rowCount/bounds.Dy()*columnCount:]
		for offset, value := range gray.Pix[gray.PixOffset(run.Left, run.Y):][:run.Right-run.Left] {
			tiles[(run.Left+offset-bounds.Min.X)*columnCount/bounds.Dx()][value]++
		}
	}
	for index := range histograms {
		median := findMedianLevel(&histograms[index])
		for level, count := range histograms[index] {
			if difference := level - median; max(difference, -difference) >= minStrokeContrast {
				skewness += int(count) * difference
				strokeArea += int(count)
			}
		}
	}
	return skewness, strokeArea
}

func findMedianLevel(histogram *[256]int32) int {
	var total, cumulative int32
	for _, count := range histogram {
		total += count
	}
	for level, count := range histogram {
		if cumulative += count; 2*cumulative >= total {
			return level
		}
	}
	return len(histogram) - 1
}

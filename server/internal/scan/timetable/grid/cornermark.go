package grid

import (
	"image"
	"image/draw"
	"slices"

	"buvard/server/internal/raster"
)

const (
	minMarkHeight = 7
	maxMarkHeight = 26
	maxMarkWidth  = 32
	// maxMarkInset is the widest space between a mark and the two sides of its corner.
	maxMarkInset = 9
	// markClearance is wider than the space between two words of small print.
	markClearance = 6
	// minMarkedCellSide leaves out the cells that hold a single label.
	minMarkedCellSide = 50

	// A frame is wider than a letter, and its top side is inked all along.
	minFrameWidth    = 13
	frameThickness   = 3
	minFrameCoverage = 0.8
)

// cutCornerMark finds a small isolated label in a corner of a cell's ink, and erases it there so
// that it joins no line of text. pageDarkInk supplies the letter of a framed mark, which is dark
// even in a cell of light text.
func cutCornerMark(ink, pageDarkInk *image.Gray) (raster.TextLine, bool) {
	if min(ink.Rect.Dx(), ink.Rect.Dy()) < minMarkedCellSide {
		return raster.TextLine{}, false
	}
	binary := raster.Binarize(ink)
	clusters := clusterComponents(raster.FindComponents(binary), ink.Rect)
	index := slices.IndexFunc(clusters, func(cluster image.Rectangle) bool {
		return cluster.Dx() <= maxMarkWidth && cluster.Dy() <= maxMarkHeight && isInCorner(cluster, ink.Rect) &&
			measureDarkness(ink, cluster) >= minLineDarkness
	})
	if index < 0 {
		return raster.TextLine{}, false
	}
	mark := clusters[index]
	source, area := ink, mark.Inset(-2).Intersect(ink.Rect)
	if isFramed(binary, mark) {
		source, area = pageDarkInk, image.Rectangle{Min: mark.Min.Add(image.Pt(frameThickness, frameThickness)), Max: mark.Max}
	} else if isRoundedCorner(binary, mark) {
		fillArea(ink, area)
		return raster.TextLine{}, false
	}
	crop := image.NewGray(image.Rectangle{Max: area.Size()})
	draw.Draw(crop, crop.Rect, source, area.Min, draw.Src)
	darkness := max(measureDarkness(crop, crop.Rect), 1)
	for index, value := range crop.Pix {
		crop.Pix[index] = uint8(background - int(background-value)*background/darkness)
	}
	fillArea(ink, mark.Inset(-2))
	return raster.TextLine{Bounds: area, Image: crop}, true
}

// clusterComponents returns the bounds of the runs of letters near the top or the bottom of cell.
func clusterComponents(components []raster.Component, cell image.Rectangle) []image.Rectangle {
	slices.SortFunc(components, func(left, right raster.Component) int { return left.Bounds.Min.X - right.Bounds.Min.X })
	var clusters []image.Rectangle
	for _, component := range components {
		bounds := component.Bounds
		if bounds.Dy() < minMarkHeight || min(bounds.Min.Y-cell.Min.Y, cell.Max.Y-bounds.Max.Y) > maxMarkInset {
			continue
		}
		reach := image.Rect(bounds.Min.X-markClearance, bounds.Min.Y, bounds.Max.X, bounds.Max.Y)
		if index := slices.IndexFunc(clusters, reach.Overlaps); index >= 0 {
			clusters[index] = clusters[index].Union(bounds)
		} else {
			clusters = append(clusters, bounds)
		}
	}
	return clusters
}

func isInCorner(mark, cell image.Rectangle) bool {
	isBottomLeft := mark.Min.X-cell.Min.X <= maxMarkInset && cell.Max.Y-mark.Max.Y <= maxMarkInset
	return 2*mark.Dx() >= minMarkHeight && (cell.Max.X-mark.Max.X <= maxMarkInset || isBottomLeft)
}

func isFramed(binary *image.Gray, mark image.Rectangle) bool {
	inkedCount := 0
	for x := mark.Min.X; x < mark.Max.X; x++ {
		if binary.GrayAt(x, mark.Min.Y+1).Y == foreground || binary.GrayAt(x, mark.Min.Y+2).Y == foreground {
			inkedCount++
		}
	}
	return mark.Dx() >= minFrameWidth && float64(inkedCount) >= minFrameCoverage*float64(mark.Dx())
}

// isRoundedCorner reports whether mark is the page's background, seen past the corner of a block.
func isRoundedCorner(binary *image.Gray, mark image.Rectangle) bool {
	cell := binary.Rect
	return (mark.Min.X == cell.Min.X || mark.Max.X == cell.Max.X) && (mark.Min.Y == cell.Min.Y || mark.Max.Y == cell.Max.Y) &&
		mark.Dx() < minFrameWidth
}

package grid

import (
	"image"

	"buvard/server/internal/raster"
)

const (
	// diagonalReach is how far, in rows, a hand-drawn diagonal may stray from the true one.
	diagonalReach = 6
	// minDiagonalCoverage is the share of the diagonal's columns that must hold ink.
	minDiagonalCoverage = 0.88
	diagonalThickness   = 3
	maxStrokeLevel      = 190
)

// eraseDiagonals removes the strokes that join opposite corners of a cell, which split it between
// two weeks or cross it out. It returns the middle pixel of each of their columns.
func eraseDiagonals(ink *image.Gray) []image.Point {
	cell := ink.Rect
	if min(cell.Dx(), cell.Dy()) < minMarkedCellSide {
		return nil
	}
	stroke := append(traceDiagonal(ink, cell.Min.Y, cell.Max.Y), traceDiagonal(ink, cell.Max.Y, cell.Min.Y)...)
	for _, point := range stroke {
		fillArea(ink, image.Rectangle{Min: point, Max: point.Add(image.Pt(1, 1))}.Inset(-diagonalThickness))
	}
	return stroke
}

// traceDiagonal returns the stroke from leftY on the cell's left side to rightY on its right side,
// or nil.
func traceDiagonal(ink *image.Gray, leftY, rightY int) []image.Point {
	cell := ink.Rect
	var stroke []image.Point
	for x := cell.Min.X; x < cell.Max.X; x++ {
		y := leftY + (rightY-leftY)*(x-cell.Min.X)/cell.Dx()
		darkest, darkestLevel := image.Point{}, uint8(maxStrokeLevel)
		for row := max(y-diagonalReach, cell.Min.Y); row <= min(y+diagonalReach, cell.Max.Y-1); row++ {
			if level := ink.GrayAt(x, row).Y; level < darkestLevel {
				darkest, darkestLevel = image.Pt(x, row), level
			}
		}
		if darkestLevel < maxStrokeLevel {
			stroke = append(stroke, darkest)
		}
	}
	if float64(len(stroke)) < minDiagonalCoverage*float64(cell.Dx()) {
		return nil
	}
	return stroke
}

// isStruckThrough reports whether one of a cell's diagonals, or a level stroke, runs through the
// middle of line.
func isStruckThrough(line raster.TextLine, diagonals []image.Point) bool {
	const minElongation, minCoverage, cropMargins = 2, 0.93, 4
	width, height := line.Bounds.Dx(), line.Bounds.Dy()
	middle := image.Rect(width/4, height/3, 3*width/4, 2*height/3)
	for _, point := range diagonals {
		if point.Sub(line.Bounds.Min).In(middle) {
			return true
		}
	}
	for y := middle.Min.Y; y < middle.Max.Y && width >= minElongation*height; y++ {
		inkedCount := 0
		for _, level := range getSpan(line.Image, raster.Run{Y: y, Right: width}) {
			if level < background/2 {
				inkedCount++
			}
		}
		if float64(inkedCount) >= minCoverage*float64(width-cropMargins) {
			return true
		}
	}
	return false
}

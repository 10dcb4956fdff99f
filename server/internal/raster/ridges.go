package raster

import (
	"image"
	"math"
	"slices"
)

// These lengths are multiples of the text scale: the vertical deviation of a typical glyph's ink.
const (
	ridgeCellWidth  = 1.5
	ridgeBlurWidth  = 6.0
	ridgeBlurHeight = 0.9
	// maxRidgeStep is how far a ridge may rise or fall from one cell to the next.
	maxRidgeStep = 0.7
	// minRidgeDensity is the blurred share of ink pixels under which a ridge ends.
	minRidgeDensity = 0.015
)

// ridge is the centre line of a line of writing: a crest of the horizontally blurred ink.
type ridge struct {
	firstCell int
	// rows holds the page row of the crest in each cell from firstCell on.
	rows []int
}

// ridgeMap holds the ridges of an area that is cut into vertical strips, called cells.
type ridgeMap struct {
	left, cellWidth int
	ridges          []ridge
	// ridgesByCell lists the indexes of the ridges that cross each cell.
	ridgesByCell [][]int
}

func traceRidges(components []Component, area image.Rectangle, scale float64) *ridgeMap {
	ridges := &ridgeMap{left: area.Min.X, cellWidth: max(2, int(ridgeCellWidth*scale))}
	density := newGrid(area.Dx()/ridges.cellWidth+1, area.Dy())
	for _, component := range components {
		for _, run := range component.Runs {
			for x := run.Left; x < run.Right; x++ {
				density.values[(run.Y-area.Min.Y)*density.width+ridges.findCell(x)] += 1 / float32(ridges.cellWidth)
			}
		}
	}
	radiusY := max(1, int(math.Round(ridgeBlurHeight*scale)))
	density.blur(ridgeBlurWidth/ridgeCellWidth, radiusY)
	density.blur(ridgeBlurWidth/ridgeCellWidth, radiusY)
	density.blur(0, radiusY/2)

	ridges.ridgesByCell = make([][]int, density.width)
	for cell := range density.width {
		for y := 1; y < density.height-1; y++ {
			index := y*density.width + cell
			value := density.values[index]
			if value >= minRidgeDensity && value > density.values[index-density.width] && value >= density.values[index+density.width] {
				ridges.addCrest(cell, area.Min.Y+y, max(2, int(maxRidgeStep*scale)))
			}
		}
	}
	return ridges
}

// addCrest extends the ridge that ends within maxStep rows in the previous cell, or starts one.
func (m *ridgeMap) addCrest(cell, row, maxStep int) {
	if cell > 0 {
		for _, index := range m.ridgesByCell[cell-1] {
			candidate := &m.ridges[index]
			isOpen := candidate.firstCell+len(candidate.rows) == cell
			if isOpen && abs(candidate.rows[len(candidate.rows)-1]-row) <= maxStep {
				candidate.rows = append(candidate.rows, row)
				m.ridgesByCell[cell] = append(m.ridgesByCell[cell], index)
				return
			}
		}
	}
	m.ridgesByCell[cell] = append(m.ridgesByCell[cell], len(m.ridges))
	m.ridges = append(m.ridges, ridge{firstCell: cell, rows: []int{row}})
}

func (m *ridgeMap) findCell(x int) int {
	return (x - m.left) / m.cellWidth
}

// getRow returns the row of a ridge at column x, extended flat beyond its ends.
func (m *ridgeMap) getRow(ridgeIndex, x int) int {
	target := m.ridges[ridgeIndex]
	return target.rows[min(max(m.findCell(x)-target.firstCell, 0), len(target.rows)-1)]
}

// findCrossingRidges returns the ridges that pass through the middle column of bounds.
func (m *ridgeMap) findCrossingRidges(bounds image.Rectangle) []int {
	var crossing []int
	x := (bounds.Min.X + bounds.Max.X) / 2
	for _, index := range m.ridgesByCell[m.findCell(x)] {
		if row := m.getRow(index, x); row >= bounds.Min.Y && row < bounds.Max.Y {
			crossing = append(crossing, index)
		}
	}
	return crossing
}

// findNearestRidge returns the candidate that is nearest to a pixel. candidates must not be empty.
func (m *ridgeMap) findNearestRidge(candidates []int, x, y int) int {
	nearest := candidates[0]
	for _, index := range candidates[1:] {
		if abs(m.getRow(index, x)-y) < abs(m.getRow(nearest, x)-y) {
			nearest = index
		}
	}
	return nearest
}

// findLineRidges tells the ridges that carry a line from those that only follow its ascenders or
// the top and bottom of large letters. A true line has glyphs of its own, which no other ridge
// crosses.
func (m *ridgeMap) findLineRidges(glyphs []Component) []bool {
	const minOwnShare = 0.25
	ownAreas, crossedAreas := make([]int, len(m.ridges)), make([]int, len(m.ridges))
	for _, glyph := range glyphs {
		crossing := m.findCrossingRidges(glyph.Bounds)
		for _, index := range crossing {
			crossedAreas[index] += glyph.Area
			if len(crossing) == 1 {
				ownAreas[index] += glyph.Area
			}
		}
	}
	isLine := make([]bool, len(m.ridges))
	for index, ownArea := range ownAreas {
		isLine[index] = float64(ownArea) > minOwnShare*float64(crossedAreas[index])
	}
	return isLine
}

// cutTouchingLines returns the glyphs, with those that join two lines of writing cut between them.
func (m *ridgeMap) cutTouchingLines(glyphs []Component) []glyph {
	isLine := m.findLineRidges(glyphs)
	var pieces []glyph
	for _, component := range glyphs {
		lines := slices.DeleteFunc(m.findCrossingRidges(component.Bounds), func(index int) bool { return !isLine[index] })
		if len(lines) == 0 {
			pieces = append(pieces, newGlyph(component))
			continue
		}
		for _, part := range m.splitComponent(component, lines) {
			piece := newGlyph(part.Component)
			piece.centre = float64(m.getRow(part.ridgeIndex, (part.Bounds.Min.X+part.Bounds.Max.X)/2))
			pieces = append(pieces, piece)
		}
	}
	return pieces
}

// ridgePart is the ink of a component that belongs to one ridge.
type ridgePart struct {
	Component
	ridgeIndex int
}

// splitComponent gives each run to the nearest of the ridges. A ridge that would get only the tip
// of an ascender or a descender gets nothing.
func (m *ridgeMap) splitComponent(component Component, ridgeIndexes []int) []ridgePart {
	const minPartShare = 0.2
	parts := make([]ridgePart, len(ridgeIndexes))
	for index, ridgeIndex := range ridgeIndexes {
		parts[index].ridgeIndex = ridgeIndex
	}
	for _, run := range component.Runs {
		nearest := m.findNearestRidge(ridgeIndexes, (run.Left+run.Right)/2, run.Y)
		parts[slices.Index(ridgeIndexes, nearest)].addRun(run)
	}
	smallest := slices.MinFunc(parts, func(left, right ridgePart) int { return left.Area - right.Area })
	if float64(smallest.Area*len(parts)) >= 2*minPartShare*float64(component.Area) {
		return parts
	}
	return m.splitComponent(component, slices.DeleteFunc(ridgeIndexes, func(index int) bool { return index == smallest.ridgeIndex }))
}

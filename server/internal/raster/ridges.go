package raster

import (
	"image"
	"math"
	"slices"
)

// These lengths are multiples of the text scale: the vertical deviation of a typical glyph's ink.
const (
	narrowCellWidth = 1.5
	wideCellWidth   = 5.0
	// minTwoLineHeight is the height from which a component may span two lines.
	minTwoLineHeight = 9.0
	ridgeBlurHeight  = 0.9
	// maxRidgeStep is how far a ridge may rise or fall from one cell to the next.
	maxRidgeStep = 0.7
)

const (
	ridgeBlurCells = 4
	// minRidgeDensity is the blurred share of ink pixels under which a ridge ends.
	minRidgeDensity = 0.015
)

// ridge is the centre line of a line of writing: a crest of the horizontally blurred ink.
type ridge struct {
	firstCell int
	// rows holds the page row of the crest in each cell from firstCell on.
	rows   []int
	isLine bool
}

// ridgeMap holds the ridges of an area that is cut into vertical strips, called cells.
type ridgeMap struct {
	left, cellWidth int
	ridges          []ridge
	// ridgesByCell lists the indexes of the ridges that cross each cell.
	ridgesByCell [][]int
}

// separateLines returns the letters as glyphs, with those that join two lines of writing cut between
// them. Narrow cells follow a sloping line. Wide cells come first for the tallest components,
// because two short words that touch make a single narrow ridge.
func separateLines(letters []Component, area image.Rectangle, scale float64) []glyph {
	var pieces []Component
	var wideRidges *ridgeMap
	for _, letter := range letters {
		if float64(letter.Bounds.Dy()) < minTwoLineHeight*scale {
			pieces = append(pieces, letter)
			continue
		}
		if wideRidges == nil {
			wideRidges = traceRidges(letters, area, scale, wideCellWidth)
		}
		for _, piece := range wideRidges.cutComponent(letter) {
			pieces = append(pieces, piece.Component)
		}
	}
	ridges := traceRidges(pieces, area, scale, narrowCellWidth)
	var glyphs []glyph
	for _, piece := range pieces {
		glyphs = append(glyphs, ridges.cutComponent(piece)...)
	}
	return glyphs
}

func traceRidges(components []Component, area image.Rectangle, scale, cellWidth float64) *ridgeMap {
	ridges := &ridgeMap{left: area.Min.X, cellWidth: max(2, int(cellWidth*scale))}
	density := newGrid(area.Dx()/ridges.cellWidth+1, area.Dy())
	for _, component := range components {
		for _, run := range component.Runs {
			for x := run.Left; x < run.Right; x++ {
				density.values[(run.Y-area.Min.Y)*density.width+ridges.findCell(x)] += 1 / float32(ridges.cellWidth)
			}
		}
	}
	radiusY := max(1, int(math.Round(ridgeBlurHeight*scale)))
	density.blur(ridgeBlurCells, radiusY)
	density.blur(ridgeBlurCells, radiusY)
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
	ridges.markLines(components)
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

// markLines tells the ridges that carry a line from those that only follow its ascenders or
// the top and bottom of large letters. A true line has glyphs of its own, which no other ridge
// crosses.
func (m *ridgeMap) markLines(glyphs []Component) {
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
	for index, ownArea := range ownAreas {
		m.ridges[index].isLine = float64(ownArea) > minOwnShare*float64(crossedAreas[index])
	}
}

// cutComponent returns one glyph for each line that crosses a component, centred on that line.
func (m *ridgeMap) cutComponent(component Component) []glyph {
	lines := slices.DeleteFunc(m.findCrossingRidges(component.Bounds), func(index int) bool { return !m.ridges[index].isLine })
	if len(lines) == 0 {
		return []glyph{newGlyph(component)}
	}
	var pieces []glyph
	for _, part := range m.splitComponent(component, lines) {
		piece := newGlyph(part.Component)
		piece.centre = float64(m.getRow(part.ridgeIndex, (part.Bounds.Min.X+part.Bounds.Max.X)/2))
		pieces = append(pieces, piece)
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

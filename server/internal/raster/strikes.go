package raster

import (
	"image"
	"math"
)

const (
	// minStrikeLength is the shortest strike-through, in text heights: about three letters.
	minStrikeLength = 4
	// minStrikePercent is the darkness of a strike-through relative to the writing. Ruling is fainter.
	minStrikePercent = 55
	// minCrossedShare is the share of a strike-through that has letters above it, and below it.
	minCrossedShare = 0.18
	// minBareShare is the share that has paper on both sides. Blurred small print is dark all along its middle.
	minBareShare = 0.12
	// minSharpTextHeight is the height under which blur greys the paper between letters.
	minSharpTextHeight = 12
	// minCrossedOutShare is the share of a line that strikes must cover to cancel all of it.
	minCrossedOutShare = 0.85
)

var strikeSlopes = []float64{0, -0.015, 0.015, -0.035, 0.035, -0.06, 0.06, -0.1, 0.1}

// EraseStruckWords blanks the words of line.Image that are struck through, and reports whether any
// writing is left. ink is the page with its rules, since RemoveRules erases straight strikes.
func EraseStruckWords(ink *image.Gray, line TextLine) (hasWriting bool) {
	area := ink.SubImage(line.Bounds).(*image.Gray)
	peakDarkness := white - computeHistogram(area).findQuantile(0.1, white-minInkDarkness)
	search := strikeSearch{area: area, minDarkness: peakDarkness * minStrikePercent / 100, textHeight: line.TextHeight}
	isStruck := make([]bool, line.Bounds.Dx())
	for _, slope := range strikeSlopes {
		reach := line.TextHeight/2 + int(math.Abs(slope)*float64(line.Bounds.Dx())/2)
		for row := line.Centre - reach; row <= line.Centre+reach; row++ {
			search.markStrikes(isStruck, float64(row)-slope*float64(line.Bounds.Dx())/2, slope)
		}
	}
	struckCount := 0
	for x, isColumnStruck := range isStruck {
		if isColumnStruck {
			struckCount++
			fillWhite(line.Image, image.Rect(x, 0, x+1, line.Bounds.Dy()))
		}
	}
	return float64(struckCount) < minCrossedOutShare*float64(len(isStruck))
}

// strikeSearch follows straight paths across the ink of one line.
type strikeSearch struct {
	area *image.Gray
	// minDarkness is the darkness that counts as a stroke.
	minDarkness int
	textHeight  int
}

// getDarkness takes a column of the line and a row of the page. It is 0 outside the line.
func (search strikeSearch) getDarkness(x, y int) int {
	bounds := search.area.Rect
	if y < bounds.Min.Y || y >= bounds.Max.Y {
		return 0
	}
	return white - int(search.area.Pix[(y-bounds.Min.Y)*search.area.Stride+x])
}

// markStrikes marks the columns where the path from firstRow follows a strike-through.
func (search strikeSearch) markStrikes(isStruck []bool, firstRow, slope float64) {
	const minLength = 50
	getRow := func(x int) int { return int(firstRow + slope*float64(x)) }
	start := 0
	for x := 0; x <= len(isStruck); x++ {
		if x < len(isStruck) && search.getDarkness(x, getRow(x)) >= search.minDarkness {
			continue
		}
		if x-start >= max(minLength, minStrikeLength*search.textHeight) && search.crossesLetters(start, x, getRow) {
			for column := start; column < x; column++ {
				isStruck[column] = true
			}
		}
		start = x + 1
	}
}

// crossesLetters tells a stroke through the letters from an underline or the joins of cursive.
func (search strikeSearch) crossesLetters(left, right int, getRow func(x int) int) bool {
	const clearance = 3 // Rows that the stroke itself may cover on each side of the path.
	offset := clearance + search.textHeight/8
	maxBareDarkness := search.minDarkness
	if search.textHeight < minSharpTextHeight {
		maxBareDarkness /= 3
	}
	var aboveCount, belowCount, bareCount float64
	for x := left; x < right; x++ {
		above, below := search.getDarkness(x, getRow(x)-offset), search.getDarkness(x, getRow(x)+offset)
		if above >= search.minDarkness {
			aboveCount++
		}
		if below >= search.minDarkness {
			belowCount++
		}
		if max(above, below) < maxBareDarkness {
			bareCount++
		}
	}
	length := float64(right - left)
	return min(aboveCount, belowCount) >= minCrossedShare*length && bareCount >= minBareShare*length
}

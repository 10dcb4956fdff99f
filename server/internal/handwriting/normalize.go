package handwriting

import (
	"image"
	"math"
	"slices"
)

// These constants and the functions below mirror training/normalize.py: the weights are valid
// only for the input that they were trained on.
const (
	lineHeight                  = 32
	marginWidth                 = 8
	frameWidth                  = 4
	backgroundRadius            = 10
	minContrast                 = 0.08
	inkThreshold                = 0.12
	inkRange                    = 0.65
	minColumnMass               = 0.25
	heightInDeviations          = 9
	smoothingRadiusInDeviations = 10
	minDeviation                = 1.0
	maxCenteringPasses          = 4
	convergenceRatio            = 0.9
	pixelsPerCrossing           = 7.3
	crossingGain                = 3
	minStretch, maxStretch      = 0.8, 2.4
	coreTop, coreBottom         = 12, 20
)

// maxLineWidth bounds time and memory. It holds about 450 characters; a longer line is squeezed.
const maxLineWidth = 4096

// normalizedLine is the network's input. Without its margins, it shows the columns from left to
// right of the source image.
type normalizedLine struct {
	plane
	left, right int
}

// getSourceColumn returns the column of the source image at the start of frame.
func (l normalizedLine) getSourceColumn(frame int) int {
	offset := (frame*frameWidth - marginWidth) * (l.right - l.left) / (l.width - 2*marginWidth)
	return min(max(l.left+offset, l.left), l.right)
}

// normalizeLine straightens and scales a line to about 10 pixels a character. It returns false
// when source has no ink.
func normalizeLine(source *image.Gray) (normalizedLine, bool) {
	if source.Rect.Empty() {
		return normalizedLine{}, false
	}
	columns, left := trimColumns(extractInkColumns(convertToPlane(source)))
	if columns.height == 0 {
		return normalizedLine{}, false
	}
	centers, deviation := findCenterLine(columns)
	bandHeight := heightInDeviations * deviation
	band := straightenLine(columns, centers, bandHeight)

	isotropicWidth := float64(band.width) * lineHeight / bandHeight
	stretch := pixelsPerCrossing * countCrossings(band) / isotropicWidth
	scaledWidth := isotropicWidth * min(max(stretch, minStretch), maxStretch)
	width := min((int(scaledWidth/frameWidth)+1)*frameWidth, maxLineWidth)
	line := newPlane(width+2*marginWidth, lineHeight)
	for y := range lineHeight {
		output := line.getRow(y)[marginWidth : marginWidth+width]
		resampleArea(output, band.getRow(y), 0, float64(band.width)/float64(width))
	}
	left += source.Rect.Min.X
	return normalizedLine{line, left, left + band.width}, true
}

// extractInkColumns returns ink coverage in [0, 1], transposed: each row is a column of gray.
func extractInkColumns(gray plane) plane {
	background := gray.filterRows(backgroundRadius, filterMaximum).transpose().
		filterRows(backgroundRadius, filterMaximum, filterMinimum).transpose().
		filterRows(backgroundRadius, filterMinimum, filterMean).transpose().
		filterRows(backgroundRadius, filterMean)
	ink := gray.transpose()
	for index, value := range ink.values {
		ink.values[index] = max(1-(value+1)/(background.values[index]+1), 0)
	}
	peak := slices.Max(ink.values)
	if peak < minContrast {
		return plane{}
	}
	inkLevel := computeMeanBetween(ink.values, peak/2, math.MaxFloat32)
	paperLevel := computeMeanBetween(ink.values, -1, peak/4)
	for index, darkness := range ink.values {
		contrast := (darkness - paperLevel) / (inkLevel - paperLevel)
		ink.values[index] = min(max((contrast-inkThreshold)/inkRange, 0), 1)
	}
	return ink
}

// computeMeanBetween averages the values strictly between low and high.
func computeMeanBetween(values []float32, low, high float32) float32 {
	sum, count := 0.0, 0
	for _, value := range values {
		if value > low && value < high {
			sum += float64(value)
			count++
		}
	}
	return float32(sum / float64(max(count, 1)))
}

// trimColumns drops the blank columns on both sides, and returns the index of the first one kept.
func trimColumns(columns plane) (trimmed plane, left int) {
	isBlank := func(x int) bool {
		var mass float32
		for _, value := range columns.getRow(x) {
			mass += value
		}
		return mass <= minColumnMass
	}
	right := columns.height
	for left < right && isBlank(left) {
		left++
	}
	for left < right && isBlank(right-1) {
		right--
	}
	return plane{columns.width, right - left, columns.values[left*columns.width : right*columns.width]}, left
}

// findCenterLine returns each column's smoothed ink centroid, and the mean absolute deviation of
// the ink from it.
func findCenterLine(columns plane) (centers []float64, deviation float64) {
	masses, moments := newPlane(columns.height, 1), newPlane(columns.height, 1)
	var totalMass, totalMoment float64
	for x := range columns.height {
		for y, value := range columns.getRow(x) {
			masses.values[x] += value * value
			moments.values[x] += value * value * (float32(y) + 0.5)
		}
		totalMass += float64(masses.values[x])
		totalMoment += float64(moments.values[x])
	}
	centers = slices.Repeat([]float64{totalMoment / totalMass}, columns.height)
	deviation = sumDeviations(columns, centers) / totalMass
	// A slope inflates the deviation and hence the radius, so a sloped line needs several passes.
	for range maxCenteringPasses {
		refineCenters(centers, masses, moments, int(smoothingRadiusInDeviations*deviation)+1)
		previousDeviation := deviation
		deviation = sumDeviations(columns, centers) / totalMass
		if deviation > convergenceRatio*previousDeviation {
			break
		}
	}
	return centers, max(deviation, minDeviation)
}

// refineCenters moves each centre by the mean offset of the ink from centers around its column.
func refineCenters(centers []float64, masses, moments plane, radius int) {
	residuals := newPlane(len(centers), 1)
	for x, center := range centers {
		residuals.values[x] = moments.values[x] - masses.values[x]*float32(center)
	}
	residuals = residuals.filterRows(radius, filterSum, filterSum)
	masses = masses.filterRows(radius, filterSum, filterSum)
	for x := range centers {
		// One more unit of mass leaves the centres of wide gaps where they are.
		centers[x] += float64(residuals.values[x] / (masses.values[x] + 1))
	}
}

func sumDeviations(columns plane, centers []float64) float64 {
	sum := 0.0
	for x, center := range centers {
		for y, value := range columns.getRow(x) {
			sum += float64(value*value) * math.Abs(float64(y)+0.5-center)
		}
	}
	return sum
}

// straightenLine resamples the band around centers to lineHeight rows.
func straightenLine(columns plane, centers []float64, bandHeight float64) plane {
	band := newPlane(lineHeight, columns.height)
	for x, center := range centers {
		resampleArea(band.getRow(x), columns.getRow(x), center-bandHeight/2, bandHeight/lineHeight)
	}
	return band.transpose()
}

// countCrossings returns the mean number of strokes that a row near the centre line crosses.
func countCrossings(band plane) float64 {
	sum := 0.0
	for y := coreTop; y < coreBottom; y++ {
		var previous float32
		for _, value := range band.getRow(y) {
			stroke := min(crossingGain*value, 1)
			sum += float64(max(stroke-previous, 0))
			previous = stroke
		}
	}
	return sum / (coreBottom - coreTop)
}

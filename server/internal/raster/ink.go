package raster

import "image"

const (
	// strokeRadius is half of the thickest stroke that counts as ink and not as a fill.
	strokeRadius = 12
	// minBackground keeps sensor noise in black areas from turning into ink.
	minBackground = 48

	// Polarity is measured on one pixel of each block of this side.
	polarityBlockSide = 4
	// medianRadius, in blocks, makes a window in which the background outweighs bold letters.
	medianRadius = 7
	// polarityRadiusX and polarityRadiusY, in blocks, span about one word.
	polarityRadiusX = 14
	polarityRadiusY = 7
	// minPolarityContrast is the difference from the background, in grey levels, that is a stroke.
	minPolarityContrast = 24
	// minLightDominance is how much light strokes must outweigh dark ones to invert an area.
	minLightDominance = 2
	// minLightEnergy ignores specks and glare, as a mean contrast in grey levels.
	minLightEnergy = 0.6
)

// extractInk divides each pixel by its local background, which removes shadows and fills. Areas of
// light text on a dark ground are inverted first.
func extractInk(gray *image.Gray) *image.Gray {
	ink := DivideByBackground(gray)
	if isLight, hasLightText := findLightText(gray); hasLightText {
		lightInk := DivideByBackground(InvertGray(gray))
		for y := range ink.Rect.Dy() {
			row, lightRow := getRow(ink, y), getRow(lightInk, y)
			blocks := getRow(isLight, y/polarityBlockSide)
			for x := range row {
				if blocks[x/polarityBlockSide] != 0 {
					row[x] = lightRow[x]
				}
			}
		}
	}
	return ink
}

// DivideByBackground returns the dark strokes of gray on white, without its shadows and fills.
// gray must have contiguous rows, which a sub-image does not.
func DivideByBackground(gray *image.Gray) *image.Gray {
	var reciprocals [white + 1]int
	for level := range reciprocals {
		reciprocals[level] = white << 16 / max(level, minBackground)
	}
	ink := CloseGray(gray, strokeRadius, strokeRadius)
	for index, background := range ink.Pix {
		ink.Pix[index] = uint8(white - int(background-gray.Pix[index])*reciprocals[background]>>16)
	}
	// The background follows the peaks of the noise, so blank paper is slightly grey until stretched.
	paperLevel := max(computeHistogram(ink).findQuantile(0.35, white), white/2)
	stretchLevels(ink, 0, paperLevel)
	return ink
}

// stretchLevels maps blackLevel to black and whiteLevel to white, in place.
func stretchLevels(target *image.Gray, blackLevel, whiteLevel int) {
	var levels [white + 1]uint8
	for level := range levels {
		levels[level] = uint8(min(max((level-blackLevel)*white/(whiteLevel-blackLevel), 0), white))
	}
	for index, value := range target.Pix {
		target.Pix[index] = levels[value]
	}
}

// findLightText marks the blocks around which strokes are lighter than the local median.
func findLightText(gray *image.Gray) (isLight *image.Gray, hasLightText bool) {
	width := (gray.Rect.Dx() + polarityBlockSide - 1) / polarityBlockSide
	height := (gray.Rect.Dy() + polarityBlockSide - 1) / polarityBlockSide
	samples := newGray(width, height)
	for index := range samples.Pix {
		samples.Pix[index] = gray.Pix[(index/width*gray.Stride+index%width)*polarityBlockSide]
	}
	lightEnergy, darkEnergy := newGrid(width, height), newGrid(width, height)
	// The corner of a fill also differs from the median, but only strokes vanish under a closing.
	const radius = strokeRadius / polarityBlockSide
	withoutDark, withoutLight := CloseGray(samples, radius, radius), InvertGray(CloseGray(InvertGray(samples), radius, radius))
	for index, median := range filterMedian(samples, medianRadius).Pix {
		value := int(samples.Pix[index])
		lightEnergy.values[index] = float32(max(value-int(max(median, withoutLight.Pix[index]))-minPolarityContrast, 0))
		darkEnergy.values[index] = float32(max(int(min(median, withoutDark.Pix[index]))-value-minPolarityContrast, 0))
	}
	lightEnergy.blur(polarityRadiusX, polarityRadiusY)
	darkEnergy.blur(polarityRadiusX, polarityRadiusY)
	isLight = newGray(width, height)
	for index, energy := range lightEnergy.values {
		if energy > minLightEnergy+minLightDominance*darkEnergy.values[index] {
			isLight.Pix[index], hasLightText = white, true
		}
	}
	return isLight, hasLightText
}

// filterMedian gives each pixel the median of its square window, with a sliding histogram.
func filterMedian(source *image.Gray, radius int) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	filtered := newGray(width, height)
	for y := range height {
		var counts histogram
		top, bottom := max(y-radius, 0), min(y+radius+1, height)
		median, belowCount, total := 0, 0, 0
		addColumn := func(x, change int) {
			if x < 0 || x >= width {
				return
			}
			for index := top*width + x; index < bottom*width; index += width {
				value := int(source.Pix[index])
				counts[value] += change
				if value < median {
					belowCount += change
				}
			}
			total += change * (bottom - top)
		}
		for x := -radius; x < width; x++ {
			addColumn(x+radius, 1)
			addColumn(x-radius-1, -1)
			for belowCount > total/2 {
				median--
				belowCount -= counts[median]
			}
			for belowCount+counts[median] <= total/2 {
				belowCount += counts[median]
				median++
			}
			if x >= 0 {
				filtered.Pix[y*width+x] = uint8(median)
			}
		}
	}
	return filtered
}

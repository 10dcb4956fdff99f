package raster

import "image"

const (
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
	// maxDarkGroundLevel is the brightness under which an area with no dark stroke is inverted too.
	// Divided by so dark a ground, its noise and its faint borders would become ink.
	maxDarkGroundLevel = 64

	// A banner is a dark rectangle behind a title. These lengths are in blocks.
	minBannerHeight = 7
	maxBannerHeight = 70
	minBannerWidth  = 24
	// maxBannerPercent is the brightness of a banner relative to the paper around it.
	maxBannerPercent = 75
	// minBannerFill is the share of a banner that its letters leave dark.
	minBannerFill = 0.6
)

// findLightText marks, in white, the blocks of gray whose text is lighter than its background.
func findLightText(gray *image.Gray) *image.Gray {
	width := (gray.Rect.Dx() + polarityBlockSide - 1) / polarityBlockSide
	height := (gray.Rect.Dy() + polarityBlockSide - 1) / polarityBlockSide
	samples := newGray(width, height)
	for index := range samples.Pix {
		samples.Pix[index] = gray.Pix[(index/width*gray.Stride+index%width)*polarityBlockSide]
	}
	isLight := compareStrokesWithMedian(samples)
	for _, banner := range findBanners(samples) {
		if hasLightStrokes(samples.SubImage(banner.Inset(1)).(*image.Gray)) {
			fillWhite(isLight, banner)
		}
	}
	return isLight
}

// compareStrokesWithMedian finds light text on wide dark areas, such as a dark-mode screenshot.
func compareStrokesWithMedian(samples *image.Gray) *image.Gray {
	width, height := samples.Rect.Dx(), samples.Rect.Dy()
	lightEnergy, darkEnergy := newGrid(width, height), newGrid(width, height)
	// The corner of a fill also differs from the median, but only strokes vanish under a closing.
	const radius = strokeRadius / polarityBlockSide
	withoutDark, withoutLight := CloseGray(samples, radius, radius), openGray(samples, radius, radius)
	medians := filterMedian(samples, medianRadius).Pix
	for index, median := range medians {
		value := int(samples.Pix[index])
		lightEnergy.values[index] = float32(max(value-int(max(median, withoutLight.Pix[index]))-minPolarityContrast, 0))
		darkEnergy.values[index] = float32(max(int(min(median, withoutDark.Pix[index]))-value-minPolarityContrast, 0))
	}
	lightEnergy.blur(polarityRadiusX, polarityRadiusY)
	darkEnergy.blur(polarityRadiusX, polarityRadiusY)
	isLight := newGray(width, height)
	for index, energy := range lightEnergy.values {
		isBlankAndDark := medians[index] < maxDarkGroundLevel && darkEnergy.values[index] < minLightEnergy/4
		if isBlankAndDark || energy > minLightEnergy+minLightDominance*darkEnergy.values[index] {
			isLight.Pix[index] = white
		}
	}
	return isLight
}

// findBanners returns the dark rectangles that are too narrow for a local median to notice.
func findBanners(samples *image.Gray) []image.Rectangle {
	binary := CloseGray(samples, 0, maxBannerHeight/2)
	for index, paper := range binary.Pix {
		binary.Pix[index] = white
		if 100*int(samples.Pix[index]) < maxBannerPercent*int(paper) {
			binary.Pix[index] = 0
		}
	}
	var banners []image.Rectangle
	// The closing detaches a table's header from the thin borders below it.
	for _, component := range FindComponents(CloseGray(binary, 1, 0)) {
		width, height := component.Bounds.Dx(), component.Bounds.Dy()
		if height >= minBannerHeight && width >= max(minBannerWidth, 2*height) && float64(component.Area) >= minBannerFill*float64(width*height) {
			banners = append(banners, component.Bounds)
		}
	}
	return banners
}

// hasLightStrokes reports whether the pixels that stand out of an area are mostly lighter than it.
func hasLightStrokes(area *image.Gray) bool {
	counts := computeHistogram(area)
	median := counts.findQuantile(0.5, white)
	lightEnergy, darkEnergy := 0, 0
	for level, count := range counts {
		lightEnergy += count * max(level-median-minPolarityContrast, 0)
		darkEnergy += count * max(median-level-minPolarityContrast, 0)
	}
	return lightEnergy > minLightDominance*darkEnergy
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

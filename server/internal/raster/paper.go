package raster

import "image"

// These lengths are in pixels of the thumbnail.
const (
	borderProbeNear = 3
	borderProbeFar  = 12
	// minBorderStep is the brightness, in grey levels, by which paper exceeds the desk.
	minBorderStep = 10
	// minBorderSupport is the share of a border's length that must show the step.
	minBorderSupport = 0.7
	// maxDeskShare is the widest strip of desk on one side, as a share of the image.
	maxDeskShare = 0.4
	// maxDeskStrokeCount is the number of stroke pixels above which a strip holds writing.
	maxDeskStrokeCount = 40
	minStrokeContrast  = 30
	// minPaperLevel is the brightness of paper in deep shadow. A darker page is a screenshot.
	minPaperLevel = 90
)

// findPaper returns the bounds of the sheet in a thumbnail whose perspective is corrected. A side
// with no visible desk keeps the thumbnail's border.
func findPaper(thumbnail *image.Gray) image.Rectangle {
	width, height := thumbnail.Rect.Dx(), thumbnail.Rect.Dy()
	transposed := TransposeGray(thumbnail)
	top, bottom := measureDesk(thumbnail), measureDesk(RotateHalfTurn(thumbnail))
	left, right := measureDesk(transposed), measureDesk(RotateHalfTurn(transposed))
	isSurrounded := min(top, bottom, left, right) > 0
	paperLevel := measureMedian(thumbnail, image.Rect(width/4, height/4, width-width/4, height-height/4))
	keepIfDesk := func(depth int, strip image.Rectangle) int {
		// A dark strip with strokes is a title banner, unless the desk shows on the other sides too.
		isBanner := !isSurrounded && countStrokePixels(thumbnail, strip) > maxDeskStrokeCount
		if isDarkMode := paperLevel < minPaperLevel; isDarkMode || isBanner {
			return 0
		}
		return depth
	}
	return image.Rect(
		keepIfDesk(left, image.Rect(0, 0, left, height)),
		keepIfDesk(top, image.Rect(0, 0, width, top)),
		width-keepIfDesk(right, image.Rect(width-right, 0, width, height)),
		height-keepIfDesk(bottom, image.Rect(0, height-bottom, width, height)),
	)
}

func measureMedian(source *image.Gray, area image.Rectangle) int {
	return computeHistogram(source.SubImage(area).(*image.Gray)).findQuantile(0.5, white)
}

// measureDesk returns the number of rows above the first long step from dark to bright, or 0.
func measureDesk(source *image.Gray) int {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	left, right := width/4, width-width/4
	for y := borderProbeNear; y < min(int(maxDeskShare*float64(height)), height-borderProbeFar); y++ {
		outside, inside := getRow(source, y-borderProbeNear), getRow(source, y+1)
		farOutside, farInside := getRow(source, max(0, y-borderProbeFar)), getRow(source, y+borderProbeFar)
		support := 0
		for x := left; x < right; x++ {
			if int(inside[x])-int(outside[x]) >= minBorderStep && int(farInside[x])-int(farOutside[x]) >= minBorderStep {
				support++
			}
		}
		if float64(support) > minBorderSupport*float64(right-left) && isBrighterThanAllAbove(source, y+borderProbeFar, y-borderProbeNear) {
			return y + borderProbeNear
		}
	}
	return 0
}

// isBrighterThanAllAbove reports whether paperRow outshines every row down to lastDeskRow. It
// fails under a coloured band that has paper above it.
func isBrighterThanAllAbove(source *image.Gray, paperRow, lastDeskRow int) bool {
	measureBrightness := func(y int) int {
		width := source.Rect.Dx()
		return measureMedian(source, image.Rect(width/4, y, width-width/4, y+1))
	}
	paperBrightness := measureBrightness(paperRow)
	for y := 0; y <= lastDeskRow; y += 2 {
		if measureBrightness(y) > paperBrightness-minBorderStep/2 {
			return false
		}
	}
	return true
}

// countStrokePixels counts the pixels that differ from both horizontal neighbours the same way.
func countStrokePixels(source *image.Gray, area image.Rectangle) int {
	const reach = 3
	count := 0
	for y := area.Min.Y; y < area.Max.Y; y++ {
		row := getRow(source, y)
		for x := area.Min.X + reach; x < area.Max.X-2*reach; x++ {
			before, after := int(row[x])-int(row[x-reach]), int(row[x])-int(row[x+reach])
			if min(before, after) > minStrokeContrast || max(before, after) < -minStrokeContrast {
				count++
			}
		}
	}
	return count
}

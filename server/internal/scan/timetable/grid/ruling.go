package grid

import "image"

const (
	// minRulingCount is more full-length lines, in each direction, than a timetable has in both.
	minRulingCount = 18
	// rulingMarginPercent scales the ruling's median darkness to cover its darker stretches.
	rulingMarginPercent = 140
	// maxRulingDarkness keeps pen strokes when the lines are as dark as ink.
	maxRulingDarkness = 130
)

// isSquaredPaper reports whether the segments are mostly the ruling of squared or Seyès paper.
func isSquaredPaper(horizontal, vertical []segment, bounds image.Rectangle) bool {
	return sumLengths(horizontal) >= minRulingCount*bounds.Dx() && sumLengths(vertical) >= minRulingCount*bounds.Dy()
}

func sumLengths(segments []segment) int {
	total := 0
	for _, summed := range segments {
		total += summed.Bounds.Dx()
	}
	return total
}

// removeRuling erases from ink, in place, everything as faint as the ruling.
func removeRuling(ink *image.Gray, ruling []segment) *image.Gray {
	var histogram [256]int32
	for _, line := range ruling {
		darkness := make([]uint8, line.Bounds.Dx())
		for _, run := range line.Runs {
			for x := run.Left; x < run.Right; x++ {
				darkness[x-line.Bounds.Min.X] = max(darkness[x-line.Bounds.Min.X], background-ink.GrayAt(x, run.Y).Y)
			}
		}
		for _, value := range darkness {
			histogram[value]++
		}
	}
	whiteLevel := background - min(findMedianLevel(&histogram)*rulingMarginPercent/100, maxRulingDarkness)
	for index, value := range ink.Pix {
		ink.Pix[index] = uint8(min(int(value)*background/whiteLevel, background))
	}
	return ink
}

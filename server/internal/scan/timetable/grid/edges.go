package grid

import (
	"image"

	"buvard/server/internal/raster"
)

// Lengths are in page pixels, and contrasts in grey levels.
const (
	// minEdgeLength is longer than any straight stroke of a printed letter.
	minEdgeLength = 26
	// An edge needs minEdgeContrast, plus a share of the brightness since noise grows with it.
	minEdgeContrast    = 4
	brightnessPerLevel = 64
	// A screenshot has no noise, and its pale blocks differ from white by a few levels.
	minScreenshotContrast = 3
	smoothingRadius       = 2
	edgeRadius            = 1
	rampRadius            = 5
	maxContrastVariation  = 2
	// Along a border, neighbouring pixels differ by the noise and a small share of the contrast.
	noiseLevel           = 3
	contrastPerRoughness = 7
	faintEdgeRatio       = 2
	maxFaintContrast     = 16
	minBrightness        = 64

	// A rule is darker, over 2 × ruleRadius columns, than the rows ruleClearance above and below.
	ruleRadius      = 20
	ruleClearance   = 4
	minRuleContrast = 22
	// lightStrokeRadius is half of the thickest stroke of light text.
	lightStrokeRadius = 3
)

// planes holds the views of a page in which edges are sought.
type planes struct {
	gray *image.Gray
	// invertedFill is the negative of gray without its light strokes.
	invertedFill *image.Gray
	colors       chroma
}

// findHorizontalEdges marks the long and even horizontal edges of page: both sides of a rule, and
// the step between two fills. Each marked pixel holds the edge's contrast, the others 0.
func findHorizontalEdges(page planes) *image.Gray {
	gray := page.gray
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	edges := image.NewGray(gray.Rect)
	gradients := computeGradients(gray)
	isScreenshot := isNoiseless(gray)
	strongest := make([]int16, width)
	for y := rampRadius + 1; y < height-rampRadius-1; y++ {
		above, row, below := gradients[(y-1)*width:], gradients[y*width:], gradients[(y+1)*width:]
		for _, sign := range []int16{1, -1} {
			// The neighbouring rows count too, so that a run follows a slightly tilted edge.
			for x := range strongest {
				strongest[x] = max(sign*above[x], sign*row[x], sign*below[x])
			}
			visitEvenRuns(strongest, gray.Pix[y*width:], isScreenshot, func(left, right int) {
				if isRough(gray, y-int(sign), left, right, int(strongest[(left+right)/2])) ||
					isRough(gray, y+int(sign), left, right, int(strongest[(left+right)/2])) {
					return
				}
				for x := left; x < right; x++ {
					if sign*row[x] == strongest[x] {
						edges.Pix[y*width+x] = uint8(strongest[x])
					}
				}
			})
		}
	}
	markRules(edges, page)
	if !isScreenshot {
		eraseFaintEdges(edges, gray)
	}
	markColorSteps(edges, gray, page.colors)
	return edges
}

// eraseFaintEdges removes the edges that are much fainter than the page's typical one: folds,
// shadows and writing that shows through the paper. Contrasts are compared as if on white.
func eraseFaintEdges(edges, gray *image.Gray) {
	var histogram [256]int32
	for index, contrast := range edges.Pix {
		if contrast > 0 {
			edges.Pix[index] = uint8(min(int(contrast)*background/max(int(gray.Pix[index]), minBrightness), background))
			histogram[edges.Pix[index]]++
		}
	}
	minContrast := uint8(min(findMedianLevel(&histogram)/faintEdgeRatio, maxFaintContrast))
	for index, contrast := range edges.Pix {
		if contrast <= minContrast {
			edges.Pix[index] = 0
		}
	}
}

// computeGradients returns the vertical gradient of gray, without the slow ramps of shadows.
func computeGradients(gray *image.Gray) []int16 {
	const windowLength = 2*smoothingRadius + 1
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	sums := make([]int16, len(gray.Pix))
	var windowSum int16
	for index, value := range gray.Pix {
		windowSum += int16(value)
		if index >= windowLength {
			windowSum -= int16(gray.Pix[index-windowLength])
			sums[index-smoothingRadius] = windowSum
		}
	}
	gradients := make([]int16, len(sums))
	for index := rampRadius * width; index < (height-rampRadius)*width; index++ {
		step := sums[index+edgeRadius*width] - sums[index-edgeRadius*width]
		ramp := (sums[index+rampRadius*width] - sums[index-rampRadius*width]) * edgeRadius / rampRadius
		if step > 0 {
			gradients[index] = max(step-max(ramp, 0), 0) / windowLength
		} else {
			gradients[index] = min(step-min(ramp, 0), 0) / windowLength
		}
	}
	return gradients
}

// visitEvenRuns calls visit for each long run of similar contrast. The top of a printed word is
// long too, but its contrast drops between letters.
func visitEvenRuns(contrasts []int16, brightness []uint8, isScreenshot bool, visit func(left, right int)) {
	left, sum := 0, 0
	for x, value := range contrasts {
		contrast, length := int(value), x-left
		isEdge := contrast >= minEdgeContrast+int(brightness[x])/brightnessPerLevel ||
			isScreenshot && contrast >= minScreenshotContrast
		isEven := contrast*length*maxContrastVariation >= sum && contrast*length <= sum*maxContrastVariation
		if isEdge && isEven && x < len(contrasts)-1 {
			sum += contrast
			continue
		}
		if length >= minEdgeLength {
			visit(left, x)
		}
		left, sum = x+1, 0
	}
}

// isRough reports whether the brightness varies along a row as it does through small, blurred text.
func isRough(gray *image.Gray, y, left, right, contrast int) bool {
	const distance = 2
	row := gray.Pix[gray.PixOffset(left, y):][:right-left]
	variation := 0
	for x, value := range row[min(distance, len(row)):] {
		variation += computeDifference(value, row[x])
	}
	return variation > len(row)*(noiseLevel+contrast/contrastPerRoughness)
}

// markRules adds the thin dark rules, whose edges are uneven wherever writing touches them.
func markRules(edges *image.Gray, page planes) {
	gray, invertedFill := page.gray, page.invertedFill.Pix
	closed := raster.CloseGray(gray, ruleRadius, 0).Pix
	width := gray.Stride
	offset := ruleClearance * width
	measureContrast := func(index int) int {
		value := closed[index]
		contrast := int(min(closed[index-offset], closed[index+offset])) - int(value)
		if contrast < minRuleContrast || value > min(closed[index-width], closed[index+width]) {
			return 0
		}
		// The gaps between light letters look like rules, but are no darker than the fill.
		return min(contrast, int(^min(invertedFill[index-offset], invertedFill[index+offset]))-int(value))
	}
	for y := ruleClearance; y < gray.Rect.Dy()-ruleClearance; y++ {
		for left := 0; left < width; left++ {
			if index := y*width + left; int(closed[index-offset])-int(closed[index]) < minRuleContrast {
				continue
			}
			right, contrast := left, measureContrast(y*width+left)
			for right < width && measureContrast(y*width+right) >= minRuleContrast {
				right++
			}
			if right-left >= ruleRadius && !isRough(gray, y, left, right, contrast) {
				for index := y*width + left; index < y*width+right; index++ {
					edges.Pix[index] = max(edges.Pix[index], uint8(contrast))
				}
			}
			left = right
		}
	}
}

// isNoiseless reports whether most pixels equal those near them, as on a screen and on no photo.
func isNoiseless(gray *image.Gray) bool {
	const sampleStep, distance, minEqualShare = 101, 3, 0.65
	equalCount, sampleCount := 0, 0
	for index := 0; index+distance*gray.Stride < len(gray.Pix); index += sampleStep {
		sampleCount++
		value, right, below := gray.Pix[index], gray.Pix[index+distance], gray.Pix[index+distance*gray.Stride]
		if [2]uint8{right, below} == [2]uint8{value, value} {
			equalCount++
		}
	}
	return float64(equalCount) > minEqualShare*float64(sampleCount)
}

package grid

import (
	"image"
	"image/color"

	"buvard/server/internal/raster"
)

const (
	// chromaScale is the side of one colour sample. JPEG stores no finer colour than that.
	chromaScale = 2
	// These lengths are in samples.
	chromaStepRadius = 2
	// minChromaStep is the sum of the blue and red differences that tells two fills apart.
	minChromaStep = 9
	// maxWritingContrast is the change of brightness, along an edge, that betrays writing.
	maxWritingContrast = 14
	writingRadius      = 3
)

// chroma holds the blue and red differences of a page, at a reduced size.
type chroma struct {
	blue, red *image.Gray
}

func sampleChroma(page image.Rectangle, getColor func(x, y int) color.RGBA) chroma {
	bounds := image.Rectangle{Max: page.Size().Div(chromaScale)}
	sampled := chroma{image.NewGray(bounds), image.NewGray(bounds)}
	for index := range sampled.blue.Pix {
		pixel := getColor(index%bounds.Dx()*chromaScale, index/bounds.Dx()*chromaScale)
		_, sampled.blue.Pix[index], sampled.red.Pix[index] = color.RGBToYCbCr(pixel.R, pixel.G, pixel.B)
	}
	return sampled
}

func (c chroma) transpose() chroma {
	return chroma{raster.TransposeGray(c.blue), raster.TransposeGray(c.red)}
}

// measureStep returns the change of colour between the samples at offset before and after index.
func (c chroma) measureStep(index, offset int) int {
	return computeDifference(c.blue.Pix[index-offset], c.blue.Pix[index+offset]) +
		computeDifference(c.red.Pix[index-offset], c.red.Pix[index+offset])
}

func computeDifference(left, right uint8) int {
	return int(max(left, right) - min(left, right))
}

// markColorSteps adds to edges the steps between two fills of the same brightness.
func markColorSteps(edges, gray *image.Gray, colors chroma) {
	width, height := colors.blue.Rect.Dx(), colors.blue.Rect.Dy()
	const margin = 2 * chromaStepRadius
	for y := margin; y < height-margin; y++ {
		left := 0
		for x := range width {
			index := y*width + x
			step := colors.measureStep(index, width)
			isStep := x < width-margin && 2*step >= minChromaStep && colors.measureStep(index, chromaStepRadius*width) >= minChromaStep &&
				step >= max(colors.measureStep(index-width, width), colors.measureStep(index+width, width)) &&
				!isNearWriting(gray, x*chromaScale, y*chromaScale)
			if isStep {
				continue
			}
			if (x-left)*chromaScale >= minEdgeLength && !hasEdgeNear(edges, (left+x)*chromaScale/2, y*chromaScale) {
				fillArea(edges, image.Rect(left*chromaScale, y*chromaScale, x*chromaScale, y*chromaScale+1))
			}
			left = x + 1
		}
	}
}

// isNearWriting reports whether the brightness varies along the rows around a pixel. A line of
// writing blurs into a band of colour, whose sides are not borders.
func isNearWriting(gray *image.Gray, x, y int) bool {
	for _, row := range [...]int{y - 2*writingRadius, y - writingRadius, y + writingRadius, y + 2*writingRadius} {
		if index := gray.PixOffset(x, row); computeDifference(gray.Pix[index], gray.Pix[index+writingRadius]) > maxWritingContrast {
			return true
		}
	}
	return false
}

// hasEdgeNear reports whether the brightness already shows this edge, which it locates better.
func hasEdgeNear(edges *image.Gray, x, y int) bool {
	for row := y - 2*writingRadius; row <= y+2*writingRadius; row++ {
		if edges.GrayAt(x, row).Y > 0 {
			return true
		}
	}
	return false
}

package raster

import (
	"image"
	"math"
)

// homography is a projective transform of the plane, as a matrix on column vectors (x, y, 1).
type homography [3][3]float64

// newScaling returns the transform that scales by factor, then shifts by (shiftX, shiftY).
func newScaling(factor, shiftX, shiftY float64) homography {
	return homography{{factor, 0, shiftX}, {0, factor, shiftY}, {0, 0, 1}}
}

// compose returns the transform that applies first, then h.
func (h homography) compose(first homography) homography {
	var product homography
	for row := range 3 {
		for column := range 3 {
			for index := range 3 {
				product[row][column] += h[row][index] * first[index][column]
			}
		}
	}
	return product
}

// invert returns the adjugate, which is the inverse up to a factor that apply divides out.
func (h homography) invert() homography {
	var adjugate homography
	for row := range 3 {
		for column := range 3 {
			row1, row2, column1, column2 := (row+1)%3, (row+2)%3, (column+1)%3, (column+2)%3
			adjugate[column][row] = h[row1][column1]*h[row2][column2] - h[row1][column2]*h[row2][column1]
		}
	}
	return adjugate
}

func (h *homography) apply(x, y float64) (float64, float64) {
	scale := 1 / (h[2][0]*x + h[2][1]*y + h[2][2])
	return (h[0][0]*x + h[0][1]*y + h[0][2]) * scale, (h[1][0]*x + h[1][1]*y + h[1][2]) * scale
}

// mapRectangle returns the bounds of the transformed corners of rectangle.
func (h homography) mapRectangle(rectangle image.Rectangle) image.Rectangle {
	var bounds image.Rectangle
	for _, cornerX := range []int{rectangle.Min.X, rectangle.Max.X} {
		for _, cornerY := range []int{rectangle.Min.Y, rectangle.Max.Y} {
			x, y := h.apply(float64(cornerX), float64(cornerY))
			corner := image.Pt(int(math.Floor(x)), int(math.Floor(y)))
			bounds = bounds.Union(image.Rectangle{Min: corner, Max: corner.Add(image.Pt(1, 1))})
		}
	}
	return bounds
}

// cubicPhaseCount is the number of sub-pixel positions in cubicWeights.
const cubicPhaseCount = 32

// cubicWeights holds the Catmull-Rom weights of four neighbouring pixels, in 256ths.
var cubicWeights = func() (weights [cubicPhaseCount][4]int) {
	for phase := range weights {
		t := float64(phase) / cubicPhaseCount
		first := int(math.Round(128 * t * (t*(2-t) - 1)))
		third := int(math.Round(128 * t * (t*(4-3*t) + 1)))
		fourth := int(math.Round(128 * t * t * (t - 1)))
		weights[phase] = [4]int{first, 256 - first - third - fourth, third, fourth}
	}
	return weights
}()

// warpGray renders an image of the given size whose pixels come from source through toSource.
// Positions outside source take the nearest border pixel.
func warpGray(source *image.Gray, toSource homography, size image.Point) *image.Gray {
	warped := newGray(size.X, size.Y)
	maxX, maxY := (source.Rect.Dx()-3)*cubicPhaseCount, (source.Rect.Dy()-3)*cubicPhaseCount
	for y := range size.Y {
		row := getRow(warped, y)
		for x := range row {
			sourceX, sourceY := toSource.apply(float64(x)+0.5, float64(y)+0.5)
			fixedX := min(max(int((sourceX-1.5)*cubicPhaseCount), 0), maxX-1)
			fixedY := min(max(int((sourceY-1.5)*cubicPhaseCount), 0), maxY-1)
			weightsX, weightsY := &cubicWeights[fixedX%cubicPhaseCount], &cubicWeights[fixedY%cubicPhaseCount]
			index, sum := fixedY/cubicPhaseCount*source.Stride+fixedX/cubicPhaseCount, 0
			for _, weightY := range weightsY {
				taps := source.Pix[index : index+4]
				sum += weightY * (weightsX[0]*int(taps[0]) + weightsX[1]*int(taps[1]) +
					weightsX[2]*int(taps[2]) + weightsX[3]*int(taps[3]))
				index += source.Stride
			}
			row[x] = uint8(min(max(sum>>16, 0), white))
		}
	}
	return warped
}

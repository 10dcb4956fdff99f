package raster

import (
	"bytes"
	"crypto/subtle"
	"image"
	"slices"
)

const white = 255

func newGray(width, height int) *image.Gray {
	return image.NewGray(image.Rect(0, 0, width, height))
}

// NewBlankImage returns a white image with the given bounds.
func NewBlankImage(bounds image.Rectangle) *image.Gray {
	blank := image.NewGray(bounds)
	fillWhite(blank, bounds)
	return blank
}

func fillWhite(target *image.Gray, area image.Rectangle) {
	area = area.Intersect(target.Rect)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		row := target.Pix[target.PixOffset(area.Min.X, y):][:area.Dx()]
		for x := range row {
			row[x] = white
		}
	}
}

// getRow returns the pixels of a row, counted from the top of the image whatever its origin.
func getRow(source *image.Gray, rowIndex int) []uint8 {
	return source.Pix[rowIndex*source.Stride:][:source.Rect.Dx()]
}

// cloneGray returns a copy of source whose rows are contiguous and whose origin is (0, 0).
func cloneGray(source *image.Gray) *image.Gray {
	clone := newGray(source.Rect.Dx(), source.Rect.Dy())
	for y := range source.Rect.Dy() {
		copy(getRow(clone, y), getRow(source, y))
	}
	return clone
}

// convertToGray returns the luma of photo, with transparent pixels shown on white.
func convertToGray(photo *image.NRGBA) *image.Gray {
	gray := newGray(photo.Rect.Dx(), photo.Rect.Dy())
	for index := range gray.Pix {
		pixel := photo.Pix[4*index:][:4]
		luma := (77*int(pixel[0]) + 150*int(pixel[1]) + 29*int(pixel[2])) >> 8
		gray.Pix[index] = uint8(white - (white-luma)*int(pixel[3])/white)
	}
	return gray
}

// shrinkGray averages blocks of factor × factor pixels.
func shrinkGray(source *image.Gray, factor int) *image.Gray {
	shrunk := newGray(source.Rect.Dx()/factor, source.Rect.Dy()/factor)
	sums := make([]int, shrunk.Rect.Dx())
	for y := range shrunk.Rect.Dy() {
		clear(sums)
		for offset := range factor {
			row := getRow(source, y*factor+offset)
			for x := range sums {
				for _, value := range row[x*factor:][:factor] {
					sums[x] += int(value)
				}
			}
		}
		for x, sum := range sums {
			shrunk.Pix[y*shrunk.Stride+x] = uint8(sum / (factor * factor))
		}
	}
	return shrunk
}

// TransposeGray swaps the axes, so that code written for rows also serves columns.
func TransposeGray(source *image.Gray) *image.Gray {
	const tileHeight = 32 // Keeps the writes of a tile in the processor's cache.
	width, height := source.Rect.Dx(), source.Rect.Dy()
	transposed := newGray(height, width)
	for top := 0; top < height; top += tileHeight {
		rowCount := min(tileHeight, height-top)
		for x := range width {
			column := transposed.Pix[x*height+top:][:rowCount]
			for offset := range column {
				column[offset] = source.Pix[(top+offset)*source.Stride+x]
			}
		}
	}
	return transposed
}

// InvertGray returns the negative of source.
func InvertGray(source *image.Gray) *image.Gray {
	inverted := cloneGray(source)
	invertLevels(inverted.Pix, inverted.Pix)
	return inverted
}

var whiteLevels = bytes.Repeat([]uint8{white}, 4096)

// invertLevels writes the negative of source to target, with the standard library's vectorised XOR.
func invertLevels(target, source []uint8) {
	for len(source) > 0 {
		count := subtle.XORBytes(target, source, whiteLevels)
		target, source = target[count:], source[count:]
	}
}

// RotateHalfTurn returns source upside down.
func RotateHalfTurn(source *image.Gray) *image.Gray {
	rotated := cloneGray(source)
	slices.Reverse(rotated.Pix)
	return rotated
}

// histogram counts the pixels of each grey level.
type histogram [white + 1]int

func computeHistogram(source *image.Gray) *histogram {
	var counts histogram
	for y := range source.Rect.Dy() {
		for _, value := range getRow(source, y) {
			counts[value]++
		}
	}
	return &counts
}

// findQuantile returns the level under which lies the given fraction of the pixels that are at
// most maxLevel.
func (counts *histogram) findQuantile(fraction float64, maxLevel int) int {
	total := 0
	for _, count := range counts[:maxLevel+1] {
		total += count
	}
	remaining := int(fraction * float64(total))
	for level, count := range counts[:maxLevel+1] {
		if remaining -= count; remaining < 0 {
			return level
		}
	}
	return maxLevel
}
